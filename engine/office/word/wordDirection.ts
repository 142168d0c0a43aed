import { getFirstStrongDirection } from '../../../src/domain/direction';
import type { Direction, LanguageCode } from '../../../src/domain/languages';
import {
  cloneElement,
  createElement,
  ensureChild,
  findChild,
  findDescendants,
  getNumber,
  setChild,
  type XmlElement,
} from '../xml/xmlElement';
import { copyPairedProperties, getTranslatedProperties } from './runFormat';
import { getPropertyChain, type WordParagraph } from './wordParagraph';
import {
  createValue,
  isSwitchedOn,
  PARAGRAPH_PROPERTY_ORDER,
  SECTION_PROPERTY_ORDER,
  setSwitch,
  TABLE_PROPERTY_ORDER,
} from './wordSchema';
import { findProperty, findPropertyValue } from './wordStyles';

/** In Word, `left` and `right` mean the start and the end of the line, as in strict files. */
const OPPOSITE_ALIGNMENTS: Record<string, string | undefined> = {
  left: 'right',
  right: 'left',
  start: 'end',
  end: 'start',
};

export function getParagraphDirection(paragraph: WordParagraph): Direction {
  return isSwitchedOn(findProperty(getPropertyChain(paragraph), 'w:bidi')) ? 'rtl' : 'ltr';
}

function getAlignment(paragraph: WordParagraph, isStrict: boolean): string {
  return findPropertyValue(getPropertyChain(paragraph), 'w:jc') ?? (isStrict ? 'start' : 'left');
}

function mirrorAlignment(paragraph: WordParagraph, isStrict: boolean): void {
  const alignment = OPPOSITE_ALIGNMENTS[getAlignment(paragraph, isStrict)];
  if (!alignment) return;
  const properties = ensureChild(paragraph.element, 'w:pPr');
  setChild(properties, createValue('w:jc', alignment), PARAGRAPH_PROPERTY_ORDER);
}

interface DirectionChange {
  /** The direction of the paragraph's new text. */
  textDirection: Direction;
  documentDirection: Direction;
  isStrict: boolean;
}

export function setParagraphDirection(
  paragraph: WordParagraph,
  { textDirection, documentDirection, isStrict }: DirectionChange,
): void {
  const sourceDirection = getParagraphDirection(paragraph);
  if (sourceDirection === textDirection) {
    // Text that runs against its document, such as a code, lines up with its neighbors.
    if (textDirection !== documentDirection) mirrorAlignment(paragraph, isStrict);
    if (textDirection === 'ltr') return;
  } else if (getFirstStrongDirection(paragraph.content.richText.text) === textDirection) {
    // The author aligned such text to the end of the line instead of setting its direction.
    if (/right|end/.test(getAlignment(paragraph, isStrict))) mirrorAlignment(paragraph, isStrict);
  }
  setSwitch(ensureChild(paragraph.element, 'w:pPr'), 'w:bidi', PARAGRAPH_PROPERTY_ORDER, {
    isOn: textDirection === 'rtl',
    isInherited: isSwitchedOn(findProperty(paragraph.inheritedChain, 'w:bidi')),
  });
}

/** Word lays out the number of a list item, such as "1.", in the direction of the paragraph mark. */
export function setListMarkerDirection(
  paragraph: WordParagraph,
  direction: Direction,
  language: LanguageCode,
): void {
  const { listItem, readFormat, element } = paragraph;
  const text = listItem?.marker ?? '';
  if (!/[\p{L}\d]/u.test(text)) return;
  const markFormat = readFormat(ensureChild(element, 'w:pPr'));
  if (markFormat.isComplex === (direction === 'rtl')) return;
  const properties = getTranslatedProperties(markFormat, { text, direction }, language);
  setChild(ensureChild(element, 'w:pPr'), properties, PARAGRAPH_PROPERTY_ORDER);
}

/** Keeps the size of digits and empty lines, which follows the complex properties once they are RTL. */
export function copyComplexProperties({ element, readFormat }: WordParagraph): void {
  for (const owner of [ensureChild(element, 'w:pPr'), ...findDescendants(element, 'w:r')]) {
    const format = readFormat(owner);
    if (format.isComplex) continue;
    // Runs of equal format share their `w:rPr`.
    const properties = cloneElement(findChild(owner, 'w:rPr') ?? createElement('w:rPr'));
    copyPairedProperties(properties, format, true);
    setChild(owner, properties, owner.name === 'w:pPr' ? PARAGRAPH_PROPERTY_ORDER : ['w:rPr']);
  }
}

export function setTableDirection(table: XmlElement, direction: Direction): void {
  const properties = ensureChild(table, 'w:tblPr');
  setSwitch(properties, 'w:bidiVisual', TABLE_PROPERTY_ORDER, { isOn: direction === 'rtl' });
}

/** The direction of a section orders its text columns, so one column needs none. */
export function setSectionDirection(section: XmlElement, direction: Direction): void {
  const columnCount = getNumber(findChild(section, 'w:cols'), 'w:num') ?? 1;
  if (direction === 'rtl' && columnCount === 1) return;
  setSwitch(section, 'w:bidi', SECTION_PROPERTY_ORDER, { isOn: direction === 'rtl' });
}
