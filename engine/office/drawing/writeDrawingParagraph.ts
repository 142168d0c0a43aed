import { getFirstStrongDirection, getTranslationDirection } from '../../../src/domain/direction';
import {
  getLanguageDirection,
  type Direction,
  type LanguageCode,
} from '../../../src/domain/languages';
import type { RichText } from '../../../src/domain/richText';
import { splitByDirection } from '../text/directionRuns';
import { decodeInlineItems, isTextItem } from '../text/inlineContent';
import { chooseScriptFont, getOfficeLanguage } from '../text/officeLanguages';
import {
  cloneElement,
  createElement,
  defineSchemaOrder,
  ensureChild,
  findChild,
  getChildren,
  isTrue,
  removeChildren,
  setChild,
  type XmlElement,
} from '../xml/xmlElement';
import {
  findAttribute,
  getParagraphChain,
  type DrawingFormat,
  type DrawingParagraph,
} from './drawingParagraph';

const RUN_PROPERTY_ORDER = defineSchemaOrder(
  'a',
  `ln noFill solidFill gradFill blipFill pattFill grpFill effectLst effectDag highlight uLnTx uLn
  uFillTx uFill latin ea cs`,
);

/** PowerPoint lays out a run in the direction of its language. */
const EMBEDDED_LANGUAGE_TAGS = { ltr: 'en-US', rtl: 'ar-SA' };

function createRunProperties(
  format: DrawingFormat,
  direction: Direction,
  language: LanguageCode,
): XmlElement {
  const properties = cloneElement(format.properties);
  const { tag, scriptGroup } = getOfficeLanguage(language);
  const lang =
    direction === getLanguageDirection(language) ? tag : EMBEDDED_LANGUAGE_TAGS[direction];
  Object.assign(properties.attributes, { lang, altLang: undefined, err: undefined });
  removeChildren(properties, 'a:rtl');
  const typeface = chooseScriptFont(
    language,
    findChild(properties, 'a:latin')?.attributes.typeface,
  );
  if (typeface) {
    const font = createElement(scriptGroup === 'complex' ? 'a:cs' : 'a:ea', { typeface });
    setChild(properties, font, RUN_PROPERTY_ORDER);
  }
  return properties;
}

function createRuns(text: string, properties: XmlElement): XmlElement[] {
  return text
    .split(/(\n)/)
    .filter((segment) => segment !== '')
    .map((segment) =>
      segment === '\n'
        ? createElement('a:br', {}, [cloneElement(properties)])
        : createElement('a:r', {}, [cloneElement(properties), createElement('a:t', {}, [segment])]),
    );
}

/** Unlike Word's, these alignments are physical: `l` is the left edge in either direction. */
function mirrorAlignment(paragraph: DrawingParagraph, documentDirection: Direction): void {
  const chain = getParagraphChain(paragraph);
  const alignment = findAttribute(chain, 'algn');
  const hasRtlProperty = isTrue(findAttribute(chain, 'rtl'));
  const hasRtlText = getFirstStrongDirection(paragraph.content.richText.text) === 'rtl';
  if ((hasRtlProperty || hasRtlText) === (documentDirection === 'rtl')) return;
  // Text with only one of the two signs of RTL is left-aligned by default, not by choice.
  if (alignment === 'l' && hasRtlProperty !== hasRtlText) return;
  if (alignment === 'l' || alignment === 'r') {
    ensureChild(paragraph.element, 'a:pPr').attributes.algn = alignment === 'l' ? 'r' : 'l';
    paragraph.unmirroredAlignment = alignment;
  }
}

/** Returns mirrored paragraphs to the side of their shape that they had in the source. */
export function restoreAlignments(paragraphs: DrawingParagraph[]): void {
  for (const { element, unmirroredAlignment } of paragraphs) {
    if (unmirroredAlignment) ensureChild(element, 'a:pPr').attributes.algn = unmirroredAlignment;
  }
}

export function setDrawingDirection(
  paragraph: DrawingParagraph,
  textDirection: Direction,
  documentDirection: Direction,
): void {
  mirrorAlignment(paragraph, documentDirection);
  if (textDirection === 'rtl' || isTrue(findAttribute(getParagraphChain(paragraph), 'rtl'))) {
    ensureChild(paragraph.element, 'a:pPr').attributes.rtl = textDirection === 'rtl' ? '1' : '0';
  }
}

export function writeDrawingParagraph(
  paragraph: DrawingParagraph,
  translation: RichText,
  language: LanguageCode,
): void {
  const { element, content } = paragraph;
  const direction = getTranslationDirection(translation.text, language);
  const items = decodeInlineItems(content, translation);
  const texts = items.map((item) => (isTextItem(item) ? item.text : ''));
  const directionRuns = splitByDirection(texts, direction);
  const runs = items.flatMap((item, index) => {
    if (!isTextItem(item)) return item.contents;
    return directionRuns[index].flatMap((run) =>
      createRuns(run.text, createRunProperties(item.format, run.direction, language)),
    );
  });
  element.children = [
    ...getChildren(element, 'a:pPr'),
    ...runs,
    ...getChildren(element, 'a:endParaRPr'),
  ];
  setDrawingDirection(paragraph, direction, getLanguageDirection(language));
  paragraph.translation = translation;
}
