/** Number words are looked up: a pattern of all their forms takes over 100 ms to compile. */
import type { LanguageCode } from '../languages';
import { foldText } from './foldText';
import { listLocales, type WordTable } from './lexicon';
import { WORD_END } from './value';

/** Offsets are into the folded text. */
export interface AmountWord {
  start: number;
  end: number;
  /** What it means as a number word. Empty for a scale word such as "million". */
  numbers: number[];
  /** The powers of ten that it means as a scale word. */
  exponents: number[];
}

/** Has every prefix of every word, so that a search stops early. A mere prefix maps to null. */
type WordDictionary = Map<string, Pick<AmountWord, 'numbers' | 'exponents'> | null>;

/** Scale words such as the M of 5M, which would be found at the end of "am". */
const ABBREVIATION_PATTERN = /(?<![^|])[A-Za-z]{1,2}(?![^|])/g;
const WORD_END_PATTERN = new RegExp(`^${WORD_END}`);

const dictionaries = new Map<LanguageCode | null, WordDictionary>();

function addWords(
  dictionary: WordDictionary,
  table: WordTable,
  field: 'numbers' | 'exponents',
): void {
  for (const [number, wordText = ''] of Object.entries(table)) {
    const text = field === 'exponents' ? wordText.replace(ABBREVIATION_PATTERN, '') : wordText;
    for (const word of foldText(text).text.replaceAll('-', ' ').split('|').filter(Boolean)) {
      const entry = dictionary.get(word) ?? { numbers: [], exponents: [] };
      entry[field].push(Number(number));
      dictionary.set(word, entry);
      let prefix = word.slice(0, -1);
      for (; prefix && !dictionary.has(prefix); prefix = prefix.slice(0, -1))
        dictionary.set(prefix, null);
    }
  }
}

export function getWordDictionary(language: LanguageCode | null): WordDictionary {
  const cachedDictionary = dictionaries.get(language);
  if (cachedDictionary) return cachedDictionary;
  const dictionary: WordDictionary = new Map();
  for (const locale of listLocales(language)) {
    addWords(dictionary, locale.numberWords, 'numbers');
    addWords(dictionary, locale.scaleWords, 'exponents');
  }
  dictionaries.set(language, dictionary);
  return dictionary;
}

export function isWordEnd(text: string, offset: number): boolean {
  return WORD_END_PATTERN.test(text.charAt(offset));
}

/** Returns the longest whole word at `start`, or else the longest first part of a compound. */
export function findAmountWord(
  text: string,
  start: number,
  dictionary: WordDictionary,
): AmountWord | null {
  let wholeWord: AmountWord | null = null;
  let firstPart: AmountWord | null = null;
  for (let end = start + 1; end <= text.length; end++) {
    const entry = dictionary.get(text.slice(start, end));
    if (entry === undefined) break;
    if (entry === null) continue;
    if (isWordEnd(text, end)) wholeWord = { ...entry, start, end };
    else firstPart = { ...entry, start, end };
  }
  return wholeWord ?? firstPart;
}
