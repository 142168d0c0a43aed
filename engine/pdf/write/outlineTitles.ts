/** Outline titles are not sent for translation. Most repeat a heading, whose translation they take. */
import { PDFHexString, PDFName, PDFString, type PDFDict, type PDFDocument } from 'pdf-lib';

import type { BlockPair } from '../../../src/domain/blocks';
import { sortBy } from '../../layout/collections';
import { lookUp, lookUpDictionary } from '../objects/dictionaries';

/** Either the title or its heading may lack the section number. */
const SECTION_NUMBER_PATTERN = /^\s*\p{Nd}{1,3}(?:\.\p{Nd}{1,3})*[.)]?\s+/u;

function getMatchKey(text: string): string {
  return text
    .replace(SECTION_NUMBER_PATTERN, '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{C}]/gu, '');
}

/** Returns the translations without their section numbers. Of blocks with one key, a heading wins. */
function indexTranslations(pairs: BlockPair[]): Map<string, string> {
  const translations = new Map<string, string>();
  const headingsLast = sortBy(pairs, ({ source }) => Number(source.kind === 'heading'));
  for (const { source, translation } of headingsLast) {
    const text = translation?.text.replace(/\s+/g, ' ').trim();
    if (!text || source.continuesPrevious) continue;
    const isNumbered = SECTION_NUMBER_PATTERN.test(source.text);
    translations.set(
      getMatchKey(source.text),
      isNumbered ? text.replace(SECTION_NUMBER_PATTERN, '') : text,
    );
  }
  return translations;
}

function listOutlineItems(root: PDFDict): PDFDict[] {
  const items = new Set([root]);
  // The iterator also visits the items that the loop adds, and a cycle adds nothing.
  for (const item of items) {
    for (const key of ['First', 'Next']) items.add(lookUpDictionary(item, key) ?? item);
  }
  return [...items];
}

export function translateOutlineTitles({ catalog }: PDFDocument, pairs: BlockPair[]): void {
  const root = lookUpDictionary(catalog, 'Outlines');
  if (!root) return;
  const translations = indexTranslations(pairs);
  for (const item of listOutlineItems(root)) {
    const encodedTitle = lookUp(item, 'Title');
    if (!(encodedTitle instanceof PDFString || encodedTitle instanceof PDFHexString)) continue;
    const title = encodedTitle.decodeText();
    const translation = translations.get(getMatchKey(title));
    if (!translation) continue;
    const sectionNumber = SECTION_NUMBER_PATTERN.exec(title)?.[0] ?? '';
    item.set(PDFName.of('Title'), PDFHexString.fromText(sectionNumber + translation));
  }
}
