import { hasUtf16BOM, pdfDocEncodingDecode, utf16Decode } from 'pdf-lib';

import { readBytes, readInteger, withMemory, type Pdfium, type Pointer } from './pdfium';

const BUFFER_BYTES = 256;
const LENGTH_BYTES = 8;

/** Returns the marked-content sequences that enclose `object`, outermost first. */
export function listMarks(pdfium: Pdfium, object: Pointer): Pointer[] {
  return Array.from({ length: pdfium.FPDFPageObj_CountMarks(object) }, (_, index) =>
    pdfium.FPDFPageObj_GetMark(object, index),
  );
}

/** Returns the string property `key` of `mark`, or '' if it is absent or exceeds the buffer. */
export function readMarkText(pdfium: Pdfium, mark: Pointer, key: string): string {
  return withMemory(pdfium, BUFFER_BYTES, (buffer) => {
    const text = buffer + LENGTH_BYTES;
    const capacity = BUFFER_BYTES - LENGTH_BYTES;
    // The getter for strings misreads UTF-16, so the raw bytes are decoded here.
    if (!pdfium.FPDFPageObjMark_GetParamBlobValue(mark, key, text, capacity, buffer)) return '';
    const byteCount = readInteger(pdfium, buffer);
    if (byteCount > capacity) return '';
    const bytes = readBytes(pdfium, text, byteCount);
    return hasUtf16BOM(bytes) ? utf16Decode(bytes) : pdfDocEncodingDecode(bytes);
  });
}

/** Returns the names of the optional content groups that enclose `object`. */
export function listLayerNames(pdfium: Pdfium, object: Pointer): string[] {
  return listMarks(pdfium, object)
    .map((mark) => readMarkText(pdfium, mark, 'Name'))
    .filter((name) => name !== '');
}
