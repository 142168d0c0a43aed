import type { Lexicon } from './lexicon';

export interface DateFields {
  year?: number;
  month?: number;
  day?: number;
}

/** What a piece of text can mean. */
export interface Reading {
  type: 'number' | 'date';
  /** Two values are equal if they share a key. The first key is the most specific. */
  keys: string[];
  /** The fields of a date, in each order that its language allows. */
  dates?: DateFields[];
  /** For a date such as 12/03/2024, whose day and month could be swapped: both, as written. */
  ambiguousFields?: string;
  /** Keys of the plain numbers that the text holds if it is not one value after all. */
  partKeys?: string[];
  /** For a number in words: the hours that it can name, without its period of the day. */
  possibleHours?: number[];
  /** True for digits that the other text need not have, such as the 00 of "5 roubles 00 kopecks". */
  isOptional?: boolean;
}

/** Offsets are into the folded text. */
export interface Value extends Reading {
  start: number;
  end: number;
}

export interface Finder {
  /** Has the `g` flag, and is applied to folded text. */
  pattern: RegExp;
  /** Returns null if the match is not a value. */
  read(match: RegExpExecArray, context: FinderContext): Reading | null;
}

export interface FinderContext {
  lexicon: Lexicon;
  isUpperCaseAt(offset: number): boolean;
  /** Returns the few characters before `offset`, with their case and diacritics. */
  getOriginalBefore(offset: number): string;
}

/**
 * The letters of the scripts that put spaces between words. Hebrew is left out, since its
 * prepositions attach to the next word.
 */
const SPACED_LETTER = '[a-zßà-ɏͰ-ԯؠ-ٟٮ-ۓऀ-ॣ]';

export const WORD_START = `(?<!${SPACED_LETTER})`;
export const WORD_END = `(?!${SPACED_LETTER})`;

/** Asserts that the next digit does not continue a number. */
export const NUMBER_START = '(?<!\\d[.,:٫٬]?)';
export const NUMBER_END = '(?![.,:٫٬]?\\d)';

export function getNumberKey(value: number | string): string {
  return `number:${value}`;
}

export function getLiteralKey(text: string): string {
  return `literal:${text.replaceAll('٫', '.').replaceAll('٬', ',')}`;
}

export function getTimeKey(hour: number, minute: number, second: number = 0): string {
  return `time:${hour % 24}:${minute}:${second}`;
}

/** Leading zeros mark an identifier and are kept, except for the padding of one digit. */
export function getIntegerKey(digits: string): string {
  return getNumberKey(digits.replace(/^0(?=\d$)/, ''));
}

export function listPartKeys(text: string): string[] {
  return (text.match(/\d+/g) ?? []).map(getIntegerKey);
}

export interface Surroundings {
  before: string;
  after: string;
}

export const SURROUNDINGS_LENGTH = 12;

export function getSurroundings({ 0: text, index, input }: RegExpExecArray): Surroundings {
  const end = index + text.length;
  return {
    before: input.slice(Math.max(0, index - SURROUNDINGS_LENGTH), index),
    after: input.slice(end, end + SURROUNDINGS_LENGTH),
  };
}
