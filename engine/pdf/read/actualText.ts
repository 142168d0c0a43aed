/**
 * Browsers and LibreOffice give the text of a shaped cluster as `/ActualText`. PDFium locates only
 * the cluster's first text object, and may repeat or reverse its text, so it is read here instead.
 */
import { hasUtf16BOM, pdfDocEncodingDecode, utf16Decode } from 'pdf-lib';

import { getBoxHeight, getBoxWidth, mergeBoxes, type Box } from '../../../src/domain/geometry';
import { readBytes, readInteger, withMemory, type Pdfium, type Pointer } from './pdfium';
import type { PdfCharacter } from './readCharacters';
import type { PlacedObject } from './readGraphics';

const BUFFER_BYTES = 256;
const LENGTH_BYTES = 8;
/** A larger span replaces whole lines, whose own characters are better located. */
const MAX_CLUSTER_SIZE_EM = 4;
const MAX_CLUSTER_LENGTH = 16;

interface Span {
  text: string;
  boxes: Box[];
}

function readMarkText(pdfium: Pdfium, buffer: Pointer, mark: Pointer): string {
  const text = buffer + LENGTH_BYTES;
  const capacity = BUFFER_BYTES - LENGTH_BYTES;
  // The getter for strings misreads UTF-16, so the raw bytes are decoded here.
  if (!pdfium.FPDFPageObjMark_GetParamBlobValue(mark, 'ActualText', text, capacity, buffer))
    return '';
  const byteCount = readInteger(pdfium, buffer);
  if (byteCount > capacity) return '';
  const bytes = readBytes(pdfium, text, byteCount);
  return hasUtf16BOM(bytes) ? utf16Decode(bytes) : pdfDocEncodingDecode(bytes);
}

/** Returns the span of each text object that has one. */
function readSpans(pdfium: Pdfium, buffer: Pointer, objects: PlacedObject[]): Map<Pointer, Span> {
  const spansByMark = new Map<Pointer, Span>();
  const spans = new Map<Pointer, Span>();
  for (const object of objects) {
    const markCount = pdfium.FPDFPageObj_CountMarks(object.pointer);
    if (markCount <= 0) continue;
    const mark = pdfium.FPDFPageObj_GetMark(object.pointer, markCount - 1);
    const span = spansByMark.get(mark) ?? { text: readMarkText(pdfium, buffer, mark), boxes: [] };
    spansByMark.set(mark, span);
    if (span.text.trim() === '' || span.text.length > MAX_CLUSTER_LENGTH) continue;
    span.boxes.push(object.bounds);
    spans.set(object.pointer, span);
  }
  return spans;
}

/** Replaces the characters of each cluster by one character that has `actualText`. */
export function applyActualText(
  pdfium: Pdfium,
  objects: PlacedObject[],
  characters: PdfCharacter[],
): PdfCharacter[] {
  const spans = withMemory(pdfium, BUFFER_BYTES, (buffer) => readSpans(pdfium, buffer, objects));
  if (spans.size === 0) return characters;
  const appliedSpans = new Set<Span>();
  return characters.flatMap((character) => {
    const span = spans.get(character.textObject.pointer);
    if (!span) return [character];
    if (appliedSpans.has(span)) return [];
    const box = mergeBoxes(span.boxes);
    const size = Math.max(getBoxWidth(box), getBoxHeight(box));
    if (size > MAX_CLUSTER_SIZE_EM * character.textObject.fontSize) return [character];
    appliedSpans.add(span);
    return [{ ...character, box, advanceBox: box, isUnmapped: false, actualText: span.text }];
  });
}
