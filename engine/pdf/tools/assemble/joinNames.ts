import { PDFName, type PDFDocument, type PDFObject } from 'pdf-lib';

import { lookUpDictionary } from '../../objects/dictionaries';
import { createUniqueName, decodeText, encodeText, readTree } from '../pdfCollections';
import type { PageImport } from './pageImport';

type NamedObjects = [string, PDFObject | undefined][];

function listDestinations(pageImport: PageImport): NamedObjects {
  const { destinations } = pageImport.source;
  const entries: NamedObjects = [];
  for (const [name, array] of destinations.named) {
    const destination = destinations.resolveDestination(array);
    const page = destination?.lookup(0);
    if (page && !pageImport.isRemovedPage(page)) entries.push([name, destination]);
  }
  return entries;
}

function listSourceTree({ source }: PageImport, key: string): NamedObjects {
  const tree = lookUpDictionary(lookUpDictionary(source.document.catalog, 'Names'), key);
  return readTree(tree, 'Names').map(([name, value]) => [decodeText(name) ?? '', value]);
}

/** An attachment of the whole document, such as its source file, can hold any of its pages. */
function listAttachments(pageImport: PageImport, key: string): NamedObjects {
  return pageImport.removesPages ? [] : listSourceTree(pageImport, key);
}

const TREE_READERS: Record<string, (pageImport: PageImport, key: string) => NamedObjects> = {
  Dests: listDestinations,
  EmbeddedFiles: listAttachments,
  JavaScript: listSourceTree,
};

/** A name tree is sorted by the bytes of its keys. */
function getSortKey(name: string): string {
  return String.fromCharCode(...encodeText(name).asBytes());
}

/** Joins named destinations, attachments and the scripts that forms call. */
export function joinNames({ context, catalog }: PDFDocument, imports: PageImport[]): void {
  const trees = context.obj({});
  for (const [key, listEntries] of Object.entries(TREE_READERS)) {
    const copies = new Map<string, PDFObject>();
    for (const pageImport of imports) {
      for (const [name, value] of listEntries(pageImport, key)) {
        const copy = pageImport.copier.copyObject(value);
        if (copy) copies.set(createUniqueName(name, copies), copy);
      }
    }
    const pairs = [...copies]
      .map(([name, copy]) => ({ sortKey: getSortKey(name), pair: [encodeText(name), copy] }))
      .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
      .flatMap(({ pair }) => pair);
    if (pairs.length > 0)
      trees.set(PDFName.of(key), context.register(context.obj({ Names: pairs })));
  }
  if (trees.keys().length > 0) catalog.set(PDFName.of('Names'), trees);
}
