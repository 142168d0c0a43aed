import { findBest, getOverlap } from '../segmentation/statistics';
import type { TextLine } from '../segmentation/textLine';
import type { LineWord } from './lineWord';

type Interval = [number, number];

/** How far a word's reported edge may lie from the real one, in line heights. */
const EDGE_TOLERANCE = 0.45;
const MIN_INK_WIDTH_PIXELS = 3;

/** Returns the ranges of columns without ink between the first and last ink of `line`. */
function findGaps({ components, bbox }: TextLine): Interval[] {
  const gaps: Interval[] = [];
  let inkEnd = bbox[0];
  for (const component of [...components].sort((a, b) => a.bbox[0] - b.bbox[0])) {
    if (component.bbox[0] > inkEnd) gaps.push([inkEnd, component.bbox[0]]);
    inkEnd = Math.max(inkEnd, component.bbox[2]);
  }
  return gaps;
}

function findBoundary(
  gaps: Interval[],
  first: LineWord,
  second: LineWord,
  tolerance: number,
): Interval {
  const start = Math.max(first.right - tolerance, (first.left + first.right) / 2);
  const end = Math.min(second.left + tolerance, (second.left + second.right) / 2);
  const candidates = gaps.filter(([left, right]) => getOverlap(left, right, start, end) > 0);
  if (candidates.length > 0) return findBest(candidates, ([left, right]) => right - left);
  const middle = (first.right + second.left) / 2;
  return [middle, middle];
}

/** Tesseract sometimes reports a quote or a period in the empty margin of a line. */
function hasInk({ components }: TextLine, { left, right }: LineWord): boolean {
  return components.some(
    ({ bbox }) => getOverlap(bbox[0], bbox[2], left, right) >= MIN_INK_WIDTH_PIXELS,
  );
}

/**
 * Moves the edges of `words`, ordered from left to right, to the gaps in the ink. A recognizer's
 * edges are approximate, and leave out the characters that it skipped.
 */
export function fitWordsToInk(line: TextLine, words: LineWord[]): LineWord[] {
  const inkedWords = words.filter((word) => hasInk(line, word));
  const gaps = findGaps(line);
  const tolerance = EDGE_TOLERANCE * (line.bottom - line.top);
  const boundaries = inkedWords
    .slice(1)
    .map((word, index) => findBoundary(gaps, inkedWords[index], word, tolerance));
  return inkedWords.map((word, index) => {
    const left = boundaries[index - 1]?.[1] ?? line.bbox[0];
    const right = boundaries[index]?.[0] ?? line.bbox[2];
    return left < right ? { ...word, left, right } : word;
  });
}
