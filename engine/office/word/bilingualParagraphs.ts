import { isTextItem } from '../text/inlineContent';
import {
  cloneElement,
  createElement,
  ensureChild,
  findChild,
  findDescendants,
  getChildren,
  removeChildren,
  setChild,
  type XmlElement,
  type XmlNode,
} from '../xml/xmlElement';
import type { WordItem } from './fields';
import { getPropertyChain, type WordParagraph } from './wordParagraph';
import { createValue, isSwitchedOn, PARAGRAPH_PROPERTY_ORDER, setSwitch } from './wordSchema';
import { isPageBreak } from './wordSections';
import { findProperty } from './wordStyles';

interface ParagraphPair {
  source: XmlElement;
  translation: XmlElement;
}

/** Content that belongs to the page or spans paragraphs, and would break inside a table cell. */
const FULL_WIDTH_ELEMENTS = [
  'w:sectPr',
  'w:framePr',
  'w:pageBreakBefore',
  'w:drawing',
  'w:pict',
  'w:object',
];

const PAGE_FIELD_PATTERN = /^\s*(PAGE|NUMPAGES|PAGEREF|SECTIONPAGES)\b/i;

function isPageField(elements: XmlElement[]): boolean {
  const fields = findDescendants(createElement('w:p', {}, elements), 'w:fldSimple', 'w:instrText');
  return fields.some((field) =>
    PAGE_FIELD_PATTERN.test(field.attributes['w:instr'] ?? field.children.join('')),
  );
}

/**
 * Pictures, notes, bookmarks and controls stay with the source paragraph alone, since their ids
 * must be unique. Links and page numbers work in both paragraphs.
 */
export function removeUniqueContent(items: WordItem[], paragraph: WordParagraph): WordItem[] {
  const plainFormat = { ...paragraph.content.baseFormat, wrappers: [] };
  return items.flatMap((item): WordItem[] => {
    if (isTextItem(item)) {
      const wrappers = item.format.wrappers.filter(({ linkUrl }) => linkUrl !== undefined);
      return [{ ...item, format: { ...item.format, wrappers } }];
    }
    const elements = item.contents.map(({ element }) => element);
    if (item.displayText !== undefined && isPageField(elements)) {
      return [{ ...item, contents: elements.map((element) => ({ element, wrappers: [] })) }];
    }
    const isNoteReference = elements.some((element) =>
      getChildren(element).some(({ name }) => name.endsWith('noteReference')),
    );
    if (!item.displayText || isNoteReference) return [];
    return [{ type: 'text', text: item.displayText, format: plainFormat }];
  });
}

/** Returns an empty paragraph with the properties of `source`, except numbering and page breaks. */
export function createTranslationParagraph(source: WordParagraph): WordParagraph {
  const properties = cloneElement(findChild(source.element, 'w:pPr') ?? createElement('w:pPr'));
  removeChildren(properties, 'w:sectPr', 'w:pPrChange', 'w:rPr');
  setSwitch(properties, 'w:pageBreakBefore', PARAGRAPH_PROPERTY_ORDER, {
    isOn: false,
    isInherited: isSwitchedOn(findProperty(source.inheritedChain, 'w:pageBreakBefore')),
  });
  if (source.listItem) {
    const noNumbering = createElement('w:numPr', {}, [createValue('w:numId', 0)]);
    setChild(properties, noNumbering, PARAGRAPH_PROPERTY_ORDER);
    const indentation = ensureChild(properties, 'w:ind', PARAGRAPH_PROPERTY_ORDER);
    indentation.attributes = {
      ...findProperty(getPropertyChain(source), 'w:ind')?.attributes,
      ...source.listItem.indentation?.attributes,
      ...indentation.attributes,
      'w:hanging': undefined,
      'w:hangingChars': undefined,
      'w:firstLine': '0',
    };
  }
  // Comment threads refer to the id of a comment's last paragraph, which is now the translation.
  const element = createElement('w:p', source.element.attributes, [properties]);
  source.element.attributes = {
    ...element.attributes,
    'w14:paraId': undefined,
    'w14:textId': undefined,
  };
  return { ...source, element };
}

/** Moves the section or page break that ends the source paragraph to after its translation. */
function moveTrailingBreaks({ source, translation }: ParagraphPair): void {
  const section = findChild(source, 'w:pPr', 'w:sectPr');
  if (section) {
    removeChildren(findChild(source, 'w:pPr'), 'w:sectPr');
    setChild(ensureChild(translation, 'w:pPr'), section, PARAGRAPH_PROPERTY_ORDER);
  }
  const lastRun = getChildren(source, 'w:r').at(-1);
  const lastContent = getChildren(lastRun).at(-1);
  if (lastRun && lastContent && isPageBreak(lastContent)) {
    lastRun.children = lastRun.children.filter((child) => child !== lastContent);
    translation.children.push(createElement('w:r', {}, [lastContent]));
  }
}

function fitsInCell(paragraph: XmlElement): boolean {
  const fieldTypes = findDescendants(paragraph, 'w:fldChar').map(
    ({ attributes }) => attributes['w:fldCharType'],
  );
  const countFields = (type: string): number => fieldTypes.filter((value) => value === type).length;
  return (
    countFields('begin') === countFields('end') &&
    !findDescendants(paragraph, 'w:br').some(isPageBreak) &&
    findDescendants(paragraph, ...FULL_WIDTH_ELEMENTS).length === 0
  );
}

/** The width of a side-by-side table, in twips, and the order of its columns. */
export interface TableOptions {
  width: number;
  isRtl: boolean;
}

function createPairTable({ width, isRtl }: TableOptions): XmlElement {
  const column = createElement('w:gridCol', { 'w:w': String(Math.round(width / 2)) });
  const divider = createElement('w:insideV', {
    'w:val': 'single',
    'w:sz': '4',
    'w:color': 'BFBFBF',
  });
  const properties = createElement('w:tblPr', {}, [
    ...(isRtl ? [createElement('w:bidiVisual')] : []),
    createElement('w:tblW', { 'w:w': String(width), 'w:type': 'dxa' }),
    createElement('w:tblBorders', {}, [divider]),
    createElement('w:tblLayout', { 'w:type': 'fixed' }),
  ]);
  return createElement('w:tbl', {}, [properties, createElement('w:tblGrid', {}, [column, column])]);
}

function createPairRow({ source, translation }: ParagraphPair): XmlElement {
  const cells = [source, translation].map((paragraph) => createElement('w:tc', {}, [paragraph]));
  return createElement('w:tr', {}, cells);
}

/** Word joins adjacent tables, and a body must end with a paragraph. */
function separateTables(elements: XmlElement[]): XmlElement[] {
  return elements.flatMap((element, index) => {
    const nextName = elements.at(index + 1)?.name ?? 'w:sectPr';
    const needsParagraph = element.name === 'w:tbl' && ['w:tbl', 'w:sectPr'].includes(nextName);
    return needsParagraph ? [element, createElement('w:p')] : [element];
  });
}

/**
 * Inserts each of `translations` after its source paragraph among the children of `container`.
 * Where `getTableOptions` returns options, consecutive pairs become rows of a two-column table.
 */
export function insertTranslations(
  container: XmlElement,
  translations: Map<XmlNode, XmlElement>,
  getTableOptions: (paragraph: XmlElement) => TableOptions | undefined,
): void {
  const elements: XmlElement[] = [];
  let table: XmlElement | undefined;
  for (const source of getChildren(container)) {
    const translation = translations.get(source);
    const tableOptions = translation && fitsInCell(source) ? getTableOptions(source) : undefined;
    if (!translation) {
      elements.push(source);
    } else if (tableOptions) {
      if (!table || elements.at(-1) !== table)
        elements.push((table = createPairTable(tableOptions)));
      table.children.push(createPairRow({ source, translation }));
    } else {
      moveTrailingBreaks({ source, translation });
      elements.push(source, translation);
    }
  }
  container.children = table ? separateTables(elements) : elements;
}
