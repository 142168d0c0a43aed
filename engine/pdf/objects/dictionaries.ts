/** Lookups that treat an entry of the wrong type as absent, where pdf-lib would throw. */
import { PDFArray, PDFDict, PDFName, PDFNumber, type PDFObject } from 'pdf-lib';

export function lookUp(dictionary: PDFDict | undefined, key: string): PDFObject | undefined {
  return dictionary?.lookup(PDFName.of(key));
}

export function lookUpDictionary(
  dictionary: PDFDict | undefined,
  key: string,
): PDFDict | undefined {
  const value = lookUp(dictionary, key);
  return value instanceof PDFDict ? value : undefined;
}

export function lookUpName(dictionary: PDFDict | undefined, key: string): string | undefined {
  const value = lookUp(dictionary, key);
  return value instanceof PDFName ? value.decodeText() : undefined;
}

export function lookUpNumber(dictionary: PDFDict | undefined, key: string): number | undefined {
  const value = lookUp(dictionary, key);
  return value instanceof PDFNumber ? value.asNumber() : undefined;
}

/** Returns the resolved elements of `array`, or none if it is not an array. */
export function listElements(array: PDFObject | undefined): (PDFObject | undefined)[] {
  if (!(array instanceof PDFArray)) return [];
  return Array.from({ length: array.size() }, (_, index) => array.lookup(index));
}

export function listNumbers(array: PDFObject | undefined): number[] {
  return listElements(array).map((element) =>
    element instanceof PDFNumber ? element.asNumber() : 0,
  );
}

export function deleteEntries(dictionary: PDFDict | undefined, keys: string[]): void {
  for (const key of keys) dictionary?.delete(PDFName.of(key));
}
