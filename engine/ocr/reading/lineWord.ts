import { getSum } from '../../layout/statistics';
import { getOverlap } from '../segmentation/statistics';
import type { TextLine } from '../segmentation/textLine';

export interface LineWord {
  /** In logical order. */
  text: string;
  /** Page columns, in pixels. */
  left: number;
  right: number;
  /** From 0 to 100. */
  confidence: number;
  hasSpaceAfter: boolean;
  /** Set where a second reading confirmed or contradicted a number. */
  isUncertain?: boolean;
}

export interface RecognizedLine {
  line: TextLine;
  /** In logical order. */
  words: LineWord[];
}

const DIGIT_PATTERN = /\p{Nd}/u;

export function hasDigits(text: string): boolean {
  return DIGIT_PATTERN.test(text);
}

/** Each word counts by its width. Returns 0 without words. */
export function getMeanConfidence(words: LineWord[]): number {
  const totalWidth = getSum(words.map(({ left, right }) => right - left));
  const total = getSum(words.map(({ left, right, confidence }) => (right - left) * confidence));
  return totalWidth > 0 ? total / totalWidth : 0;
}

/** Returns those of `words` that share most of the narrower word's columns with the given one. */
export function findOverlappedWords(words: LineWord[], { left, right }: LineWord): LineWord[] {
  return words.filter(
    (word) =>
      getOverlap(word.left, word.right, left, right) >
      Math.min(word.right - word.left, right - left) / 2,
  );
}

export function joinWords(words: LineWord[]): string {
  return words.map(({ text }) => text).join(' ');
}
