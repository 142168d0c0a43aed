/** Arrays, name trees and number trees of a PDF, tolerant of entries of the wrong type. */
import { PDFArray, PDFDict, PDFHexString, PDFName, PDFString, type PDFObject } from 'pdf-lib';

import { listElements, lookUp, lookUpDictionary } from '../objects/dictionaries';

/** Returns the elements of the array at `key` without resolving references. */
export function listRawElements(dictionary: PDFDict | undefined, key: string): PDFObject[] {
  const array = lookUp(dictionary, key);
  return array instanceof PDFArray ? array.asArray() : [];
}

export function listDictionaries(dictionary: PDFDict | undefined, key: string): PDFDict[] {
  return listElements(lookUp(dictionary, key)).filter((element) => element instanceof PDFDict);
}

/** Returns the text of a string or a name. */
export function decodeText(object: PDFObject | undefined): string | undefined {
  const isText =
    object instanceof PDFString || object instanceof PDFHexString || object instanceof PDFName;
  return isText ? object.decodeText() : undefined;
}

/** Returns `roots` and their descendants through `Kids`, each parent before its children. */
export function listWithDescendants(roots: PDFDict[]): PDFDict[] {
  const nodes = new Set(roots);
  // The iterator also visits the nodes that the loop adds, and a cycle adds nothing.
  for (const node of nodes) listDictionaries(node, 'Kids').forEach((child) => nodes.add(child));
  return [...nodes];
}

/** Returns `leaves` and their ancestors through `Parent`. */
export function listWithAncestors(leaves: PDFDict[]): PDFDict[] {
  const nodes = new Set(leaves);
  for (const node of nodes) {
    const parent = lookUpDictionary(node, 'Parent');
    if (parent) nodes.add(parent);
  }
  return [...nodes];
}

/** Returns the resolved keys and unresolved values of a name tree or number tree. */
export function readTree(
  root: PDFDict | undefined,
  leafKey: 'Names' | 'Nums',
): [PDFObject | undefined, PDFObject][] {
  const pairs: [PDFObject | undefined, PDFObject][] = [];
  for (const node of listWithDescendants(root ? [root] : [])) {
    const elements = listRawElements(node, leafKey);
    for (let index = 0; index + 1 < elements.length; index += 2) {
      pairs.push([node.context.lookup(elements[index]), elements[index + 1]]);
    }
  }
  return pairs;
}

/** Returns `name`, with a number appended if `takenNames` has it already. */
export function createUniqueName(name: string, takenNames: { has(name: string): boolean }): string {
  let uniqueName = name;
  for (let number = 2; takenNames.has(uniqueName); number++) uniqueName = `${name}_${number}`;
  return uniqueName;
}

/** Viewers compare names byte by byte, so an ASCII name must not become UTF-16. */
export function encodeText(text: string): PDFString | PDFHexString {
  const isPlain = /^[ -~]*$/.test(text) && !/[()\\]/.test(text);
  return isPlain ? PDFString.of(text) : PDFHexString.fromText(text);
}

/** Gives `target` the entries of `source` whose keys it lacks. */
export function addMissingEntries(target: PDFDict, source: PDFDict | undefined): void {
  for (const [key, value] of source?.entries() ?? []) {
    if (!target.has(key)) target.set(key, value);
  }
}

/** Returns a new dictionary with the entries of `dictionary` that have one of `keys`. */
export function pickEntries(dictionary: PDFDict, keys: string[]): PDFDict {
  const entries = dictionary.entries().filter(([key]) => keys.includes(key.decodeText()));
  return PDFDict.fromMapWithContext(new Map(entries), dictionary.context);
}
