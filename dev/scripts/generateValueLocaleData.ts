/**
 * Writes the CLDR data of the value check. Hermes implements only part of Intl, so the app cannot
 * read it at run time. Usage: npm run generate:value-data
 */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';

import { LANGUAGE_CODES, type LanguageCode } from '../../src/domain/languages';
import type { FieldOrder, LocaleData, WordTable } from '../../src/domain/values/lexicon';
import {
  EXTRA_DAY_PERIODS,
  EXTRA_MONTH_NAMES,
  EXTRA_NUMBER_WORDS,
  EXTRA_SCALE_WORDS,
} from './valueLocaleExtras';

const OUTPUT_PATH = 'src/domain/values/localeData.json';
const RBNF_DIRECTORY = path.join(path.dirname(require.resolve('cldr-rbnf/package.json')), 'rbnf');
const MILLISECONDS_PER_DAY = 86_400_000;

/** Han numerals are parsed, not looked up, and CLDR has no spell-out rules for Urdu. */
const LANGUAGES_WITHOUT_NUMBER_WORDS: LanguageCode[] = ['zh-Hans', 'zh-Hant', 'ja', 'ur'];

/** Regional locales whose words differ from those of the default locale of their language. */
const REGIONAL_LOCALES: Partial<Record<LanguageCode, string[]>> = {
  en: ['en-GB', 'en-IN', 'en-CA'],
  es: ['es-MX', 'es-PE'],
  fr: ['fr-CA'],
  de: ['de-AT'],
  pt: ['pt-PT'],
  ar: ['ar-SY', 'ar-MA', 'ar-DZ'],
  fa: ['fa-AF'],
  ur: ['ur-IN'],
};

/** CLDR has only the nominative and genitive of month names. These endings give the other cases. */
const CASE_ENDINGS: Partial<Record<LanguageCode, string[]>> = {
  ru: ['е', 'у', 'ю', 'ом', 'ем'],
  uk: ['і', 'ю', 'ем', 'ому'],
  pl: ['u', 'em', 'ym', 'zie'],
};

type Entry = [key: number | string, word: string];
type RuleSets = Record<string, [base: string, rule: string][]>;

function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function createWordTable(entries: Entry[], extraWords: WordTable = {}): WordTable {
  const wordsByKey: Record<string, Set<string>> = {};
  const extraEntries = Object.entries(extraWords).flatMap(([key, words]) =>
    (words ?? '').split('|').map((word): Entry => [key, word]),
  );
  for (const [key, word] of [...entries, ...extraEntries]) {
    // Names with a digit, such as 3月, are parsed by pattern.
    if (/^\D+$/.test(word)) (wordsByKey[key] ??= new Set()).add(word.replace(/[.॰׳]$/, ''));
  }
  return Object.fromEntries(
    Object.entries(wordsByKey).map(([key, words]) => [key, [...words].join('|')]),
  );
}

function formatPart(
  locale: string,
  options: Intl.DateTimeFormatOptions,
  time: number,
  type: Intl.DateTimeFormatPartTypes,
): string {
  const formatter = new Intl.DateTimeFormat(locale, {
    calendar: 'gregory',
    numberingSystem: 'latn',
    timeZone: 'UTC',
    ...options,
  });
  return formatter.formatToParts(time).find((part) => part.type === type)?.value ?? '';
}

function inflectMonthName(language: LanguageCode, genitive: string): string[] {
  if (language === 'el') return ['ος', 'ο'].map((ending) => genitive.replace(/ου$/, ending));
  const stem = genitive.replace(/(ego|ого|.)$/, '');
  return (CASE_ENDINGS[language] ?? []).map((ending) => stem + ending);
}

function listMonthNames(language: LanguageCode, locale: string, width: 'long' | 'short'): Entry[] {
  return createRange(1, 12).flatMap((month) => {
    const time = Date.UTC(2024, month - 1, 15);
    const standalone = formatPart(locale, { month: width }, time, 'month');
    const inDate = formatPart(locale, { month: width, day: 'numeric' }, time, 'month');
    const inflected = width === 'long' ? inflectMonthName(language, inDate) : [];
    return [standalone, inDate, ...inflected].map((name): Entry => [month, name]);
  });
}

function listPersianMonthNames(locale: string): Entry[] {
  return createRange(1, 12).map((month) => {
    const time = Date.UTC(2024, 3, 1) + (month - 1) * 30.5 * MILLISECONDS_PER_DAY;
    return [month, formatPart(locale, { month: 'long', calendar: 'persian' }, time, 'month')];
  });
}

function listDayPeriodsAt(locale: string, hour: number): string[] {
  return ([undefined, 'short', 'long'] as const).map((dayPeriod) => {
    const options = { hour: 'numeric', hourCycle: 'h12', dayPeriod } as const;
    return formatPart(locale, options, Date.UTC(2024, 0, 1, hour, 30), 'dayPeriod');
  });
}

/** Returns the first hour of the twelve that a word can name, from the hours that CLDR gives it. */
function getPeriodStartHour(hours: number[]): number {
  const isNight = hours[0] <= 1 && !hours.includes(9);
  if (isNight) return 20;
  if (hours[0] >= 12) return 12;
  return hours.includes(12) ? 6 : 0;
}

function listDayPeriods(locale: string): Entry[] {
  const wordsByHour = createRange(0, 23).map((hour) => listDayPeriodsAt(locale, hour));
  return [...new Set(wordsByHour.flat())].map((word): Entry => {
    const hours = createRange(0, 23).filter((hour) => wordsByHour[hour].includes(word));
    return [getPeriodStartHour(hours), word];
  });
}

/** Keys are powers of ten. The factors reach every plural form. */
function listScaleWords(locale: string): Entry[] {
  const amounts = createRange(3, 12).flatMap((exponent) =>
    [1, 1.5, 2, 5].map((factor) => factor * 10 ** exponent),
  );
  return (['long', 'short'] as const).flatMap((compactDisplay) => {
    const options = { notation: 'compact', compactDisplay, numberingSystem: 'latn' } as const;
    const formatter = new Intl.NumberFormat(locale, options);
    return amounts.flatMap((amount): Entry[] => {
      const parts = formatter.formatToParts(amount);
      const joinParts = (type: string, separator: string): string =>
        parts.flatMap((part) => (part.type === type ? [part.value] : [])).join(separator);
      const mantissa = Number(`${joinParts('integer', '')}.${joinParts('fraction', '')}`);
      return mantissa
        ? [[Math.round(Math.log10(amount / mantissa)), joinParts('compact', ' ')]]
        : [];
    });
  });
}

/** Evaluates the subset of the rule-based number format syntax that integers below 1,000 use. */
function spellNumber(ruleSets: RuleSets, ruleSetName: string, value: number): string {
  const rules = ruleSets[ruleSetName].filter(([base]) => /^\d+$/.test(base) && +base <= value);
  const [base, rule] = rules[rules.length - 1];
  const divisor = 10 ** (base.length - 1);
  const operands = { '←': Math.floor(value / divisor), '→': value % divisor, '=': value };
  return rule
    .replace(/\[(.*?)(?:\|(.*?))?\]/, value % divisor === 0 ? '$2' : '$1')
    .replace(/([←→=])(%[\w%-]+)?\1/g, (_, operator: keyof typeof operands, name = ruleSetName) =>
      spellNumber(ruleSets, name, operands[operator]),
    )
    .replace(/^'|[;\u00ad\u200b]/g, '');
}

function isOftenSpelled(value: number): boolean {
  if (value > 100) return value % 100 === 0;
  return value <= 31 || value % 5 === 0 || value % 12 === 0;
}

/** Numbers up to 20 and the tens come in every gender and case; others in their counting form. */
function listNumberWords(language: LanguageCode): Entry[] {
  if (LANGUAGES_WITHOUT_NUMBER_WORDS.includes(language)) return [];
  const file = JSON.parse(readFileSync(`${RBNF_DIRECTORY}/${language}.json`, 'utf8'));
  const ruleSets: RuleSets = file.rbnf.rbnf.SpelloutRules;
  const inflectedValues = createRange(1, 100).filter((value) => value <= 20 || value % 10 === 0);
  const inflectedNumbers = Object.keys(ruleSets)
    .filter((name) => /^%spellout-(cardinal|ordinal)/.test(name))
    .flatMap((name) =>
      inflectedValues.map((value): Entry => [value, spellNumber(ruleSets, name, value)]),
    );
  const countingNumbers = createRange(0, 900)
    .filter(isOftenSpelled)
    .map((value): Entry => [value, spellNumber(ruleSets, '%spellout-numbering', value)]);
  return [...inflectedNumbers, ...countingNumbers].filter(([, word]) => !/[=$]/.test(word));
}

function getFieldOrder(locale: string): FieldOrder {
  const parts = new Intl.DateTimeFormat(locale, { calendar: 'gregory' }).formatToParts(0);
  const fields = parts.filter((part) => part.type !== 'literal');
  return fields.map((part) => part.type[0]).join('') as FieldOrder;
}

function createLocaleData(language: LanguageCode): LocaleData {
  const locales = [language, ...(REGIONAL_LOCALES[language] ?? [])];
  const decimalText = new Intl.NumberFormat(language, { numberingSystem: 'latn' }).format(1.5);
  return {
    decimalSeparator: decimalText[1],
    // English is the one language whose large regions disagree on the order.
    fieldOrders: (language === 'en' ? ['en', 'en-GB'] : [language]).map(getFieldOrder),
    monthNames: createWordTable(
      locales.flatMap((locale) => listMonthNames(language, locale, 'long')),
      EXTRA_MONTH_NAMES[language],
    ),
    monthAbbreviations: createWordTable(
      locales.flatMap((locale) => listMonthNames(language, locale, 'short')),
    ),
    persianMonthNames: createWordTable(
      language === 'fa' || language === 'en' ? listPersianMonthNames(language) : [],
    ),
    dayPeriods: createWordTable(locales.flatMap(listDayPeriods), EXTRA_DAY_PERIODS[language]),
    scaleWords: createWordTable(locales.flatMap(listScaleWords), EXTRA_SCALE_WORDS[language]),
    numberWords: createWordTable(listNumberWords(language), EXTRA_NUMBER_WORDS[language]),
  };
}

async function writeLocaleData(): Promise<void> {
  const data = Object.fromEntries(LANGUAGE_CODES.map((code) => [code, createLocaleData(code)]));
  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  writeFileSync(OUTPUT_PATH, await format(JSON.stringify(data), options));
}

void writeLocaleData();
