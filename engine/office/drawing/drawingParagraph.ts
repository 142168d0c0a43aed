/** DrawingML paragraphs hold the text of slides, shapes, charts and SmartArt in all three formats. */
import type { BlockStyle } from '../../../src/domain/blocks';
import type { Size } from '../../../src/domain/geometry';
import type { RichText } from '../../../src/domain/richText';
import { getExternalUrl, type Part } from '../package/relationships';
import {
  encodeInlineItems,
  findDominantFormat,
  isTextItem,
  type InlineContent,
  type InlineItem,
  type RunFormat,
} from '../text/inlineContent';
import { isSymbolFont } from '../text/officeLanguages';
import { toTextColor } from '../text/textColors';
import {
  createElement,
  findChild,
  findDescendants,
  getChildren,
  getElementKey,
  getNumber,
  getText,
  isTrue,
  type XmlElement,
} from '../xml/xmlElement';

export const EMU_PER_POINT = 12_700;
export const FONT_SIZE_UNITS_PER_POINT = 100;
/** In points. */
export const DEFAULT_FONT_SIZE = 18;

export interface DrawingFormat extends RunFormat {
  properties: XmlElement;
  /** In points. */
  fontSize: number | undefined;
}

export interface DrawingParagraph {
  element: XmlElement;
  /** The `a:lvlNpPr` elements that the paragraph inherits from, in order of precedence. */
  inheritedChain: XmlElement[];
  level: number;
  content: InlineContent<DrawingFormat, XmlElement>;
  /** Set once the translation is written. */
  translation?: RichText;
  /** The alignment in the source. Set once the paragraph has moved to the other side of its shape. */
  unmirroredAlignment?: 'l' | 'r';
}

/** Proofing state and the fonts of other scripts do not set two runs apart. */
const COMPARED_ATTRIBUTES = ['u', 'strike', 'cap', 'baseline'];
const UNCOMPARED_CHILD_PATTERN = /^a:(ea|cs|sym|rtl|extLst)$/;

const ALIGNMENTS: Record<string, BlockStyle['alignment']> = { ctr: 'center', just: 'justify' };

/** Returns the size in points that `element` gives in its `cx` and `cy`, or else zero. */
export function readExtent(element: XmlElement | undefined): Size {
  return {
    width: (getNumber(element, 'cx') ?? 0) / EMU_PER_POINT,
    height: (getNumber(element, 'cy') ?? 0) / EMU_PER_POINT,
  };
}

export function getParagraphChain(
  paragraph: Pick<DrawingParagraph, 'element' | 'inheritedChain'>,
): XmlElement[] {
  return [...getChildren(paragraph.element, 'a:pPr'), ...paragraph.inheritedChain];
}

export function findAttribute(chain: XmlElement[], attribute: string): string | undefined {
  return chain.find(({ attributes }) => attributes[attribute] !== undefined)?.attributes[attribute];
}

/** Returns the first child of `chain` that has one of `names`. */
export function findInheritedChild(
  chain: XmlElement[],
  ...names: string[]
): XmlElement | undefined {
  return chain.flatMap((element) => getChildren(element)).find(({ name }) => names.includes(name));
}

function readFormat(
  run: XmlElement | undefined,
  defaults: XmlElement[],
  part: Part,
): DrawingFormat {
  const properties = findChild(run, 'a:rPr') ?? createElement('a:rPr');
  const chain = [properties, ...defaults];
  const link = findChild(properties, 'a:hlinkClick');
  const style = {
    bold: isTrue(findAttribute(chain, 'b')),
    italic: isTrue(findAttribute(chain, 'i')),
    underline: (findAttribute(chain, 'u') ?? 'none') !== 'none',
    superscript: (getNumber(properties, 'baseline') ?? 0) > 0,
    color: toTextColor(findChild(properties, 'a:solidFill', 'a:srgbClr')?.attributes.val),
    linkUrl: link && (getExternalUrl(part, link.attributes['r:id']) ?? ''),
  };
  const fontSize = Number(findAttribute(chain, 'sz')) / FONT_SIZE_UNITS_PER_POINT || undefined;
  const key = [
    properties.attributes.b,
    properties.attributes.i,
    fontSize,
    ...COMPARED_ATTRIBUTES.map((attribute) => properties.attributes[attribute]),
    ...getChildren(properties)
      .filter(({ name }) => !UNCOMPARED_CHILD_PATTERN.test(name))
      .map(getElementKey),
  ].join();
  return { key, style, properties, fontSize };
}

function isSymbolRun(run: XmlElement): boolean {
  const text = getText(findChild(run, 'a:t')).trim();
  const font = findChild(run, 'a:rPr', 'a:latin')?.attributes.typeface;
  return /^\p{Co}$/u.test(text) || (text.length === 1 && isSymbolFont(font));
}

/** `listStyles` are the `a:lstStyle` and master text styles that apply, in order of precedence. */
export function readDrawingParagraph(
  element: XmlElement,
  part: Part,
  listStyles: XmlElement[],
): DrawingParagraph {
  const level = getNumber(findChild(element, 'a:pPr'), 'lvl') ?? 0;
  const inheritedChain = listStyles.flatMap(
    (style) => findChild(style, `a:lvl${level + 1}pPr`) ?? [],
  );
  const defaults = getParagraphChain({ element, inheritedChain }).flatMap(
    (properties) => findChild(properties, 'a:defRPr') ?? [],
  );
  const items: InlineItem<DrawingFormat, XmlElement>[] = [];
  for (const child of getChildren(element)) {
    if (child.name === 'a:pPr' || child.name === 'a:endParaRPr') continue;
    if (child.name === 'a:r' && !isSymbolRun(child)) {
      const text = getText(findChild(child, 'a:t'));
      items.push({ type: 'text', text, format: readFormat(child, defaults, part) });
    } else if (child.name === 'a:br') {
      const previous = items.at(-1);
      const format =
        previous?.type === 'text' ? previous.format : readFormat(child, defaults, part);
      items.push({ type: 'text', text: '\n', format });
    } else {
      const texts = child.name === 'a:r' ? [] : findDescendants(child, 'a:t', 'm:t').map(getText);
      items.push({ type: 'object', contents: [child], displayText: texts.join('') });
    }
  }
  const textItems = items.filter(isTextItem);
  const endProperties = findChild(element, 'a:endParaRPr')?.attributes;
  const emptyRun = createElement('a:r', {}, [createElement('a:rPr', endProperties)]);
  const unlinkedItems = textItems.filter(
    ({ text, format }) => format.style.linkUrl === undefined && text.trim() !== '',
  );
  const baseFormat =
    findDominantFormat(unlinkedItems.length > 0 ? unlinkedItems : textItems) ??
    readFormat(emptyRun, defaults, part);
  return { element, inheritedChain, level, content: encodeInlineItems(items, baseFormat) };
}

export function getDrawingBlockStyle(paragraph: DrawingParagraph): BlockStyle {
  const { style, fontSize } = paragraph.content.baseFormat;
  const chain = getParagraphChain(paragraph);
  const alignment = findAttribute(chain, 'algn') ?? '';
  const endAlignment = isTrue(findAttribute(chain, 'rtl')) ? 'l' : 'r';
  return {
    fontSize,
    bold: style.bold,
    italic: style.italic,
    color: style.color,
    alignment: alignment === endAlignment ? 'end' : ALIGNMENTS[alignment],
  };
}
