import { hasLetters } from '../../../src/domain/direction';
import { sortBy } from '../../layout/collections';
import { findBest, getOverlap } from '../segmentation/statistics';
import type { TextLine } from '../segmentation/textLine';
import { hasDigits, type LineWord } from './lineWord';

type Interval = [number, number];

/** A gap away from the reported boundary must be this much wider to be taken instead. */
const DISTANT_GAP_WIDTH_RATIO = 1.5;
/** Pixels of a gap's width that one pixel of distance from the reported boundary cancels. */
const DISTANCE_PENALTY = 0.25;
const MIN_INK_WIDTH_PIXELS = 3;

/** Returns the ranges of columns without ink between the first and last ink of `line`. */
function findGaps({ components, bbox }: TextLine): Interval[] {
  const gaps: Interval[] = [];
  let inkEnd = bbox[0];
  for (const component of sortBy(components, (item) => item.bbox[0])) {
    if (component.bbox[0] > inkEnd) gaps.push([inkEnd, component.bbox[0]]);
    inkEnd = Math.max(inkEnd, component.bbox[2]);
  }
  return gaps;
}

/** Returns the gap between two words: a wide one, near the position that the recognizer reports. */
function findBoundary(gaps: Interval[], first: LineWord, second: LineWord): Interval {
  // A reported right edge sometimes runs on to the end of the line.
  const reportedStart = Math.min(first.right, second.left);
  const candidates = gaps.filter(([left, right]) => left > first.left && right < second.right);
  if (candidates.length === 0) return [reportedStart, second.left];
  return findBest(candidates, ([left, right]) => {
    const width = right - left;
    const distance = Math.max(0, -getOverlap(left, right, reportedStart, second.left));
    if (!first.hasSpaceAfter) return -distance;
    // The models skip digits, so a number often reaches into the reported box of its neighbor.
    const [outerWord, innerWord] = left < reportedStart ? [first, second] : [second, first];
    if (hasDigits(innerWord.text) && !hasDigits(outerWord.text)) return width;
    return Math.max(width - DISTANCE_PENALTY * distance, width / DISTANT_GAP_WIDTH_RATIO);
  });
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
  const inkedWords = words.filter(
    (word, index) =>
      (index > 0 && index < words.length - 1) || hasLetters(word.text) || hasInk(line, word),
  );
  const gaps = findGaps(line);
  let left = line.bbox[0];
  return inkedWords.map((word, index) => {
    const next = inkedWords[index + 1];
    const [right, nextLeft] = next
      ? findBoundary(gaps, { ...word, left }, next)
      : [line.bbox[2], 0];
    const fitted = { ...word, left, right: Math.max(right, left + 1) };
    left = nextLeft;
    return fitted;
  });
}
