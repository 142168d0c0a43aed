import { PDFArray, PDFDict, PDFName, PDFNumber, type PDFDocument, type PDFObject } from 'pdf-lib';

import { lookUp, lookUpDictionary, lookUpName } from '../../objects/dictionaries';
import { decodeText, readTree } from '../pdfCollections';

/** Resolves the targets of a file's links, bookmarks and actions. */
export class Destinations {
  readonly named = new Map<string, PDFArray>();

  constructor(private readonly document: PDFDocument) {
    const { catalog, context } = document;
    const legacyEntries = lookUpDictionary(catalog, 'Dests')?.entries() ?? [];
    const tree = lookUpDictionary(lookUpDictionary(catalog, 'Names'), 'Dests');
    for (const [key, value] of [...legacyEntries, ...readTree(tree, 'Names')]) {
      const name = decodeText(key);
      const resolved = context.lookup(value);
      const array = resolved instanceof PDFDict ? lookUp(resolved, 'D') : resolved;
      if (name !== undefined && array instanceof PDFArray) this.named.set(name, array);
    }
  }

  /** Returns the key under which a link, bookmark or action holds a destination in this file. */
  findKey(dictionary: PDFDict): 'Dest' | 'D' | null {
    if (lookUp(dictionary, 'Dest')) return 'Dest';
    return lookUp(dictionary, 'S') === PDFName.of('GoTo') ? 'D' : null;
  }

  /** Returns the explicit form of `destination`, which begins with a reference to its page. */
  resolveDestination(destination: PDFObject | undefined): PDFArray | undefined {
    const array =
      destination instanceof PDFArray ? destination : this.named.get(decodeText(destination) ?? '');
    const page = array?.lookup(0);
    if (!array || !(page instanceof PDFNumber)) return array;
    // Some producers write a page index, which would name another page after an edit.
    const pageRef = this.document.getPages()[page.asNumber()]?.ref;
    return pageRef && this.document.context.obj([pageRef, ...array.asArray().slice(1)]);
  }

  /** Returns the page that a link, bookmark or action leads to, if it leads to one of this file. */
  findPage(dictionary: PDFDict): PDFObject | undefined {
    const isLink = lookUpName(dictionary, 'Subtype') === 'Link' || lookUp(dictionary, 'Title');
    const holder = (isLink && lookUpDictionary(dictionary, 'A')) || dictionary;
    const key = this.findKey(holder);
    return key ? this.resolveDestination(lookUp(holder, key))?.lookup(0) : undefined;
  }
}
