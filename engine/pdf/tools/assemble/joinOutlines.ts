import { PDFName, PDFNumber, type PDFDict, type PDFDocument, type PDFRef } from 'pdf-lib';

import { MAX_MARKUP_NESTING_DEPTH } from '../../../../src/domain/limits';
import { lookUpDictionary, lookUpNumber } from '../../objects/dictionaries';
import { pickEntries } from '../pdfCollections';
import type { PageImport } from './pageImport';

const ITEM_KEYS = ['Title', 'Dest', 'A', 'C', 'F'];

interface OutlineItem {
  /** In the target, without its links to other items. */
  dictionary: PDFDict;
  isOpen: boolean;
  children: OutlineItem[];
}

/** A title is text of its page, so it goes with the page, and its children move up a level. */
function copyChildren(
  pageImport: PageImport,
  parent: PDFDict | undefined,
  visited = new Set<PDFDict>(),
  depth = 0,
): OutlineItem[] {
  const items: OutlineItem[] = [];
  let item = depth < MAX_MARKUP_NESTING_DEPTH ? lookUpDictionary(parent, 'First') : undefined;
  for (; item && !visited.has(item); item = lookUpDictionary(item, 'Next')) {
    visited.add(item);
    const children = copyChildren(pageImport, item, visited, depth + 1);
    const page = pageImport.source.destinations.findPage(item);
    const isRemoved = page ? pageImport.isRemovedPage(page) : children.length === 0;
    if (pageImport.removesPages && isRemoved) {
      items.push(...children);
      continue;
    }
    const dictionary = pageImport.copier.copyDictionary(pickEntries(item, ITEM_KEYS));
    items.push({ dictionary, children, isOpen: (lookUpNumber(item, 'Count') ?? 0) > 0 });
  }
  return items;
}

/** Links `item` with its descendants, and returns how many of them are visible. */
function linkChildren({ dictionary, children, isOpen }: OutlineItem, ref: PDFRef): number {
  if (children.length === 0) return 0;
  const refs = children.map((child) => dictionary.context.register(child.dictionary));
  let count = children.length;
  for (const [index, child] of children.entries()) {
    const links = { Parent: ref, Prev: refs[index - 1], Next: refs[index + 1] };
    for (const [key, link] of Object.entries(links)) {
      if (link) child.dictionary.set(PDFName.of(key), link);
    }
    count += linkChildren(child, refs[index]);
  }
  dictionary.set(PDFName.of('First'), refs[0]);
  dictionary.set(PDFName.of('Last'), refs[refs.length - 1]);
  dictionary.set(PDFName.of('Count'), PDFNumber.of(isOpen ? count : -count));
  return isOpen ? count : 0;
}

export function joinOutlines({ context, catalog }: PDFDocument, imports: PageImport[]): void {
  const children = imports.flatMap((pageImport) =>
    copyChildren(pageImport, lookUpDictionary(pageImport.source.document.catalog, 'Outlines')),
  );
  if (children.length === 0) return;
  const dictionary = context.obj({ Type: 'Outlines' });
  const ref = context.register(dictionary);
  linkChildren({ dictionary, children, isOpen: true }, ref);
  catalog.set(PDFName.of('Outlines'), ref);
}
