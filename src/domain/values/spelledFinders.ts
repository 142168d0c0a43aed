/** Finders of values in words. Such a value can match one in digits, but is never reported as missing. */
import { HAN_NUMERAL, parseCjkNumeral } from './cjkNumerals';
import { getDateKey, isCertainMonthName } from './dateFinders';
import type { Lexicon } from './lexicon';
import {
  getNumberKey,
  WORD_END,
  WORD_START,
  type Finder,
  type FinderContext,
  type Reading,
} from './value';

const ROMAN_DIGITS: Record<string, number> = { i: 1, v: 5, x: 10 };

export function createNumberReading(numbers: number[]): Reading {
  const possibleHours = numbers.filter((value) => value <= 24);
  return { type: 'number', keys: numbers.map(getNumberKey), possibleHours };
}

function readMonthName(match: RegExpExecArray, context: FinderContext): Reading | null {
  if (!isCertainMonthName(match[0], match.index, context)) return null;
  const dates = context.lexicon.monthNames.getNumbers(match[0]).map((month) => ({ month }));
  return { type: 'date', keys: dates.map(getDateKey), dates };
}

function readScaleWord([word]: RegExpExecArray, { lexicon }: FinderContext): Reading {
  return createNumberReading(lexicon.scaleWords.getNumbers(word).map((power) => 10 ** power));
}

function readRomanNumeral(match: RegExpExecArray, context: FinderContext): Reading | null {
  const isPronoun = match[0] === 'i' && context.lexicon.language === 'en';
  if (isPronoun || !context.isUpperCaseAt(match.index)) return null;
  const digits = [...match[0]].map((letter) => ROMAN_DIGITS[letter]);
  const terms = digits.map((digit, index) => (digit < digits[index + 1] ? -digit : digit));
  return createNumberReading([terms.reduce((sum, term) => sum + term)]);
}

export function createMonthNameFinder({ monthNames }: Lexicon): Finder {
  return {
    pattern: new RegExp(`${WORD_START}${monthNames.pattern}${WORD_END}`, 'g'),
    read: readMonthName,
  };
}

export function createNumeralFinders({ scaleWords }: Lexicon): Finder[] {
  const sources: [string, Finder['read']][] = [
    [`${HAN_NUMERAL}{1,20}`, ([numeral]) => createNumberReading([parseCjkNumeral(numeral)])],
    [`${WORD_START}${scaleWords.pattern}${WORD_END}`, readScaleWord],
    [`${WORD_START}[ivx]{1,6}(?=e?${WORD_END})`, readRomanNumeral],
    ['[²³]', ([power]) => createNumberReading([Number(power.normalize('NFKD'))])],
  ];
  return sources.map(([source, read]) => ({ pattern: new RegExp(source, 'g'), read }));
}
