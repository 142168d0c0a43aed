import { PDFNumber, type PDFDict, type PDFDocument, type PDFObject } from 'pdf-lib';

import { lookUpDictionary } from '../../objects/dictionaries';
import { loadPdf } from '../../objects/pdfFile';
import {
  listDictionaries,
  listWithAncestors,
  listWithDescendants,
  readTree,
} from '../pdfCollections';
import { Destinations } from './destinations';

/** A parsed file that is only read, so that every part of a split can be copied from it. */
export interface SourcePdf {
  document: PDFDocument;
  destinations: Destinations;
  /** Form fields and their widgets, each parent before its children. */
  fields: PDFDict[];
  /** The annotations of every page and all fields, including those that the form does not list. */
  annotations: Set<PDFDict>;
  /** The structure elements for each `StructParents` or `StructParent` number. */
  structureParents: Map<number, PDFObject>;
}

/** pdf-lib slices every stream out of the file. Views instead of copies halve the memory. */
class SharedBytes extends Uint8Array {
  override slice(start?: number, end?: number): Uint8Array<ArrayBuffer> {
    return new Uint8Array(this.buffer, this.byteOffset, this.length).subarray(start, end);
  }
}

function readStructureParents(catalog: PDFDict): Map<number, PDFObject> {
  const tree = lookUpDictionary(lookUpDictionary(catalog, 'StructTreeRoot'), 'ParentTree');
  const parents = new Map<number, PDFObject>();
  for (const [key, value] of readTree(tree, 'Nums')) {
    if (key instanceof PDFNumber) parents.set(key.asNumber(), value);
  }
  return parents;
}

export async function loadSourcePdf(bytes: Uint8Array): Promise<SourcePdf> {
  const sharedBytes = new SharedBytes(bytes.buffer as ArrayBuffer, bytes.byteOffset, bytes.length);
  const document = await loadPdf(sharedBytes);
  const { catalog } = document;
  const fields = listWithDescendants(
    listDictionaries(lookUpDictionary(catalog, 'AcroForm'), 'Fields'),
  );
  const annotations = document.getPages().flatMap(({ node }) => listDictionaries(node, 'Annots'));
  return {
    document,
    destinations: new Destinations(document),
    fields,
    annotations: new Set([...fields, ...listWithDescendants(listWithAncestors(annotations))]),
    structureParents: readStructureParents(catalog),
  };
}
