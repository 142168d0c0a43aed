import { createDateFinders } from './dateFinders';
import { foldText } from './foldText';
import type { Lexicon } from './lexicon';
import { createNumberFinders } from './numberFinders';
import { findNumberWords } from './numberWords';
import { createMonthNameFinder, createNumeralFinders } from './spelledFinders';
import { createHourReader, createTimeFinders, type HourReader } from './timeFinders';
import { SURROUNDINGS_LENGTH, type Finder, type FinderContext, type Value } from './value';

export interface ScannedText {
  /** Values written with digits, in text order. */
  values: Value[];
  /** Month names without a day or a year. */
  monthNames: Value[];
  /** Searches the rest of the text for numbers in words. It is slower, so it runs on demand. */
  findNumberWords(): Value[];
  /** Returns the text of `value` as written, and its offset in the original. */
  getExcerpt(value: Value): { text: string; start: number };
}

interface Finders {
  written: Finder[];
  monthName: Finder;
  numerals: Finder[];
  readHours: HourReader;
}

const findersByLexicon = new Map<Lexicon, Finders>();

function getFinders(lexicon: Lexicon): Finders {
  const finders = findersByLexicon.get(lexicon) ?? {
    written: [createDateFinders, createTimeFinders, createNumberFinders].flatMap((create) =>
      create(lexicon),
    ),
    monthName: createMonthNameFinder(lexicon),
    numerals: createNumeralFinders(lexicon),
    readHours: createHourReader(lexicon),
  };
  findersByLexicon.set(lexicon, finders);
  return finders;
}

/** Each match is overwritten with NUL characters, so that later finders skip it. */
function applyFinders(
  foldedText: string,
  finders: Finder[],
  context: FinderContext,
): { values: Value[]; remainingText: string } {
  const values: Value[] = [];
  let text = foldedText;
  for (const { pattern, read } of finders) {
    let copiedText = '';
    pattern.lastIndex = 0;
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      const reading = read(match, context);
      if (!reading) continue;
      values.push({ ...reading, start: match.index, end: match.index + match[0].length });
      copiedText += text.slice(copiedText.length, match.index) + '\0'.repeat(match[0].length);
    }
    text = copiedText + text.slice(copiedText.length);
  }
  return {
    values: values.sort((first, second) => first.start - second.start),
    remainingText: text,
  };
}

export function scanText(original: string, lexicon: Lexicon): ScannedText {
  const { text, offsets } = foldText(original);
  const finders = getFinders(lexicon);
  const context: FinderContext = {
    lexicon,
    isUpperCaseAt: (offset) => /\p{Lu}/u.test(original[offsets[offset]]),
    getOriginalBefore: (offset) =>
      original.slice(Math.max(0, offsets[offset] - SURROUNDINGS_LENGTH), offsets[offset]),
  };
  const hasWrittenValues = /[\d月¼-¾⅐-⅞]/.test(text);
  const { values, remainingText } = applyFinders(
    text,
    hasWrittenValues ? finders.written : [],
    context,
  );
  return {
    values,
    monthNames: applyFinders(remainingText, [finders.monthName], context).values,
    findNumberWords: () =>
      [
        ...findNumberWords(remainingText, lexicon.language),
        ...applyFinders(remainingText, finders.numerals, context).values,
      ].map((word) => finders.readHours(word, remainingText)),
    getExcerpt: (value) => {
      // A dash that is not a minus sign belongs to the surrounding text.
      const hasJoiningDash = /[-–]/.test(text[value.start]) && !value.keys[0].includes(':-');
      const start = offsets[hasJoiningDash ? value.start + 1 : value.start];
      return { text: original.slice(start, offsets[value.end - 1] + 1), start };
    },
  };
}
