import { hasLetters, hasRtlLetters } from '../../src/domain/direction';
import type { Box } from '../../src/domain/geometry';
import type { Direction } from '../../src/domain/languages';
import { getBounds } from './boxes';
import type { InputWord } from './layoutInput';
import { getSum, getWeightedMode } from './statistics';

const ASCENT_EM = 0.72;
const DESCENT_EM = 0.15;

/** A word in the coordinates of its frame, where the text is upright. */
export interface Word extends InputWord {
  box: Box;
  baseline: number;
  /** Its line in the input, and its logical position in that line. */
  lineIndex: number;
  wordIndex: number;
  /** True for the dots before a page number, which are not part of the text. */
  isLeader?: boolean;
}

/** Words on one baseline that belong to the same column or cell. */
export interface Segment {
  /** In logical order. */
  words: Word[];
  /** Its height comes from the font size, so that the boxes of tightly set lines stay apart. */
  box: Box;
  baseline: number;
  fontSize: number;
  text: string;
}

function getLength(word: InputWord): number {
  return word.text.length;
}

export function getDominantFontSize(words: InputWord[]): number {
  return getWeightedMode(words, (word) => Math.round(word.fontSize * 10) / 10, getLength);
}

export function createSegment(words: Word[]): Segment {
  const [left, , right] = getBounds(words);
  const fontSize = getDominantFontSize(words);
  const baseline = getWeightedMode(words, (word) => word.baseline, getLength);
  const text = words
    .filter((word) => !word.isLeader)
    .map((word) => (word.hasSpaceAfter ? `${word.text} ` : word.text))
    .join('');
  return {
    words,
    box: [left, baseline - ASCENT_EM * fontSize, right, baseline + DESCENT_EM * fontSize],
    baseline,
    fontSize,
    text: text.trimEnd(),
  };
}

export function getWords(segments: Segment[]): Word[] {
  return segments.flatMap((segment) => segment.words);
}

/** Returns the direction of the majority of the letters, or `fallback` if there are none. */
export function getDominantDirection(words: { text: string }[], fallback: Direction): Direction {
  const letterWords = words.filter((word) => hasLetters(word.text));
  if (letterWords.length === 0) return fallback;
  const balance = getSum(
    letterWords.map(({ text }) => (hasRtlLetters(text) ? text.length : -text.length)),
  );
  return balance > 0 ? 'rtl' : 'ltr';
}

/** On a right-to-left page, one right-to-left word makes the text right to left. */
export function getBaseDirection(words: { text: string }[], pageDirection: Direction): Direction {
  if (pageDirection === 'rtl' && words.some((word) => hasRtlLetters(word.text))) return 'rtl';
  return getDominantDirection(words, pageDirection);
}
