import { LANGUAGE_CODES, type LanguageCode } from '../languages';
import { foldText } from './foldText';
import localeDataJson from './localeData.json';

export type FieldOrder = 'dmy' | 'mdy' | 'ymd';

/** Maps a number to its words, separated by `|`. */
export type WordTable = Partial<Record<string, string>>;

export interface LocaleData {
  decimalSeparator: string;
  fieldOrders: FieldOrder[];
  monthNames: WordTable;
  monthAbbreviations: WordTable;
  persianMonthNames: WordTable;
  /** Keyed by the first of the twelve hours that the period can name: 12 for PM, 20 for night. */
  dayPeriods: WordTable;
  /** Keyed by power of ten. */
  scaleWords: WordTable;
  numberWords: WordTable;
}

interface WordList {
  /** A regular expression source that matches any of the words in folded text. */
  pattern: string;
  /** Returns the numbers that a match of `pattern` can stand for. */
  getNumbers(word: string): number[];
}

/** What the finders know about the language of one text. */
export interface Lexicon {
  /** Null if the language is unknown. */
  language: LanguageCode | null;
  decimalSeparators: string[];
  fieldOrders: FieldOrder[];
  /** The full month names of the language itself. */
  monthNames: WordList;
  /** Adds abbreviations and the names that a translation may keep from another language. */
  anyMonthNames: WordList;
  persianMonthNames: WordList;
  dayPeriods: WordList;
  scaleWords: WordList;
}

const LOCALE_DATA = localeDataJson as Record<LanguageCode, LocaleData>;
const NEVER_MATCHING_PATTERN = '(?!)';

function removeSeparators(word: string): string {
  return word.replace(/[. ]/g, '');
}

function createWordList(tables: WordTable[]): WordList {
  const numbersByWord = new Map<string, number[]>();
  const words = new Set<string>();
  for (const [number, wordText = ''] of tables.flatMap((table) => Object.entries(table))) {
    for (const word of foldText(wordText).text.split('|')) {
      const key = removeSeparators(word);
      numbersByWord.set(key, [...new Set(numbersByWord.get(key)).add(Number(number))]);
      words.add(word);
    }
  }
  const alternatives = [...words]
    .sort((first, second) => second.length - first.length)
    .map((word) => word.replace(/\. ?/g, '\\.?\\s?').replaceAll(' ', '\\s?'));
  return {
    pattern: `(?:${alternatives.join('|') || NEVER_MATCHING_PATTERN})`,
    getNumbers: (word) => numbersByWord.get(removeSeparators(word)) ?? [],
  };
}

export function listLocales(language: LanguageCode | null): LocaleData[] {
  return (language ? [language] : LANGUAGE_CODES).map((code) => LOCALE_DATA[code]);
}

function createLexicon(language: LanguageCode | null, otherLanguage: LanguageCode | null): Lexicon {
  const locales = listLocales(language);
  const foreignLocales = [LOCALE_DATA.en, LOCALE_DATA[otherLanguage ?? 'en']];
  // In German, "am" is a preposition that often follows a time.
  const keptDayPeriods = language === 'de' ? [] : [{ 0: 'a.m', 12: 'p.m' }];
  return {
    language,
    decimalSeparators: [...new Set(locales.map((locale) => locale.decimalSeparator))],
    fieldOrders: [...new Set(locales.flatMap((locale) => locale.fieldOrders))],
    monthNames: createWordList(locales.map((locale) => locale.monthNames)),
    anyMonthNames: createWordList([
      ...[...locales, ...foreignLocales].map((locale) => locale.monthNames),
      ...[...locales, LOCALE_DATA.en].map((locale) => locale.monthAbbreviations),
    ]),
    persianMonthNames: createWordList(
      [...locales, LOCALE_DATA.en].map((locale) => locale.persianMonthNames),
    ),
    dayPeriods: createWordList([...locales.map((locale) => locale.dayPeriods), ...keptDayPeriods]),
    scaleWords: createWordList(locales.map((locale) => locale.scaleWords)),
  };
}

const lexicons = new Map<string, Lexicon>();

export function getLexicon(
  language: LanguageCode | null,
  otherLanguage: LanguageCode | null,
): Lexicon {
  const key = `${language} ${otherLanguage}`;
  const lexicon = lexicons.get(key) ?? createLexicon(language, otherLanguage);
  lexicons.set(key, lexicon);
  return lexicon;
}
