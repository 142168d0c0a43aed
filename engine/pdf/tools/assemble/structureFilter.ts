/** Decides which tags stay when pages are removed. Tags can hold a page's text. */
import { PDFArray, PDFDict, PDFName, PDFNumber, type PDFObject } from 'pdf-lib';

import { listElements, lookUp, lookUpDictionary } from '../../objects/dictionaries';
import type { Entries } from './objectCopier';

const TEXT_KEYS = ['T', 'Alt', 'E', 'ActualText'];

function isElement(dictionary: PDFDict): boolean {
  return lookUp(dictionary, 'S') instanceof PDFName && lookUp(dictionary, 'P') instanceof PDFDict;
}

function listAsArray(value: PDFObject | undefined): (PDFObject | undefined)[] {
  if (value instanceof PDFArray) return listElements(value);
  return value ? [value] : [];
}

export class StructureFilter {
  private readonly keptElements = new Set<PDFDict>();

  constructor(private readonly keptPages: Set<PDFObject>) {}

  /** Keeps the elements in `parents`, a resolved value of the parent tree, and their ancestors. */
  keepElements(parents: PDFObject | undefined): void {
    for (let element of listAsArray(parents)) {
      while (element instanceof PDFDict && !this.keptElements.has(element)) {
        this.keptElements.add(element);
        element = lookUp(element, 'P');
      }
    }
  }

  isExcluded(dictionary: PDFDict): boolean {
    if (this.keptElements.has(dictionary)) return false;
    if (isElement(dictionary)) return !this.isEmptyCell(dictionary);
    return this.isOnRemovedPage(dictionary);
  }

  /** Cuts an element that spans a kept and a removed page down to the kept one. */
  editEntries(entries: Entries, element: PDFDict): void {
    if (!this.keptElements.has(element)) return;
    if (this.isOnRemovedPage(element)) {
      const value = lookUp(element, 'K');
      const children = value instanceof PDFArray ? value.asArray() : [element.get(PDFName.of('K'))];
      const keptChildren = children.filter((child) => child && !(child instanceof PDFNumber));
      entries.set(PDFName.of('K'), element.context.obj(keptChildren));
    }
    const hasText = TEXT_KEYS.some((key) => lookUp(element, key));
    if (hasText && this.hasRemovedContent(element)) {
      for (const key of TEXT_KEYS) entries.delete(PDFName.of(key));
    }
  }

  private isOnRemovedPage(dictionary: PDFDict): boolean {
    const page = lookUpDictionary(dictionary, 'Pg');
    return page !== undefined && !this.keptPages.has(page);
  }

  /** An element without content keeps the columns of its table aligned. */
  private isEmptyCell(element: PDFDict): boolean {
    const isEmpty = listAsArray(lookUp(element, 'K')).length === 0;
    return isEmpty && !TEXT_KEYS.some((key) => lookUp(element, key));
  }

  private hasRemovedContent(element: PDFDict): boolean {
    const nodes = new Set([element]);
    for (const node of nodes) {
      if (this.isOnRemovedPage(node)) return true;
      for (const child of listAsArray(lookUp(node, 'K'))) {
        if (child instanceof PDFDict) nodes.add(child);
      }
    }
    return false;
  }
}
