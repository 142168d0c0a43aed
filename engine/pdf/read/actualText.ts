/**
 * Browsers and LibreOffice give the text of a shaped cluster as `/ActualText`. PDFium locates only
 * the cluster's first text object, and may repeat or reverse its text, so it is read here instead.
 */
import { getBoxHeight, getBoxWidth, mergeBoxes, type Box } from '../../../src/domain/geometry';
import { listMarks, readMarkText } from './markedContent';
import type { Pdfium, Pointer } from './pdfium';
import type { PdfCharacter } from './readCharacters';
import type { TextObjectBounds } from './readGraphics';

/** A larger span replaces whole lines, whose own characters are better located. */
const MAX_CLUSTER_SIZE_EM = 4;
const MAX_CLUSTER_LENGTH = 16;

interface Span {
  text: string;
  boxes: Box[];
}

/** Returns the span of each text object that has one. */
function readSpans(pdfium: Pdfium, objects: TextObjectBounds[]): Map<Pointer, Span> {
  const spansByMark = new Map<Pointer, Span>();
  const spans = new Map<Pointer, Span>();
  for (const object of objects) {
    const mark = listMarks(pdfium, object.pointer).at(-1);
    if (!mark) continue;
    const span = spansByMark.get(mark) ?? {
      text: readMarkText(pdfium, mark, 'ActualText'),
      boxes: [],
    };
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
  objects: TextObjectBounds[],
  characters: PdfCharacter[],
): PdfCharacter[] {
  const spans = readSpans(pdfium, objects);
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
