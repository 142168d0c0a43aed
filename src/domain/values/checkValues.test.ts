import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';

import { LANGUAGE_CODES, type LanguageCode } from '../languages';
import { checkValues, type LanguagePair } from './checkValues';

interface ValueCase extends LanguagePair {
  name: string;
  source: string;
  target: string;
  expectedWarningTypes: string[];
}

const CASES = readFileSync(new URL('valueCheckCases.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line) as ValueCase);

const ENGLISH_TO_GERMAN: LanguagePair = { sourceLanguage: 'en', targetLanguage: 'de' };
const PROPERTY_OPTIONS = { seed: 20240312, numRuns: 1500 };
const MILLISECONDS_PER_DAY = 86_400_000;

const NATIVE_DIGITS: Partial<Record<LanguageCode, string>> = {
  ar: 'arab',
  ur: 'arabext',
  hi: 'deva',
  th: 'thai',
  ja: 'fullwide',
};

interface Locale {
  language: LanguageCode;
  tag: string;
}

const localeArbitrary = fc
  .tuple(fc.constantFrom(...LANGUAGE_CODES), fc.boolean())
  .map(([language, hasNativeDigits]): Locale => {
    const digits = hasNativeDigits && NATIVE_DIGITS[language];
    return { language, tag: digits ? `${language}-u-nu-${digits}` : language };
  });

/** Checks two values that `format` writes in the two locales, each inside a sentence. */
function checkFormatted(
  [source, target]: Locale[],
  [sourceValue, targetValue]: number[],
  format: (tag: string, value: number, side: number) => string,
): string[] {
  const texts = [format(source.tag, sourceValue, 0), format(target.tag, targetValue, 1)];
  const languages = { sourceLanguage: source.language, targetLanguage: target.language };
  const warnings = checkValues(`Xx: ${texts[0]} xx.`, `Yy: ${texts[1]} yy.`, languages);
  return warnings.map((warning) => `${warning.type}: ${texts.join(' → ')}`);
}

function formatAmount(tag: string, cents: number): string {
  return new Intl.NumberFormat(tag, { style: 'currency', currency: 'EUR' }).format(cents / 100);
}

function formatTime(tag: string, minutes: number): string {
  return new Intl.DateTimeFormat(tag, { timeStyle: 'short', timeZone: 'UTC' }).format(
    minutes * 60_000,
  );
}

describe('checkValues', () => {
  it.each(CASES)('$name', ({ source, target, expectedWarningTypes, ...languages }) => {
    const types = checkValues(source, target, languages).map((warning) => warning.type);
    expect([...new Set(types)]).toEqual(expectedWarningTypes);
  });

  it('locates both values in the original texts', () => {
    const languages: LanguagePair = { sourceLanguage: 'en', targetLanguage: 'ar' };
    expect(checkValues('Due 12 March 2024.', '\u200fفي ١٣ مارس ٢٠٢٤.', languages)).toEqual([
      {
        type: 'date',
        source: '12 March 2024',
        target: '١٣ مارس ٢٠٢٤',
        sourceStart: 4,
        targetStart: 4,
      },
    ]);
  });

  it('leaves the dash of a range out of a changed value', () => {
    const [warning] = checkValues('Pages 10-12', 'Seiten 10–13', ENGLISH_TO_GERMAN);
    expect(warning).toMatchObject({ source: '12', target: '13' });
  });

  it('pairs changed values by resemblance when their order differs', () => {
    const warnings = checkValues('4500 for 18', '19 für 4600', ENGLISH_TO_GERMAN);
    expect(warnings.map(({ source, target }) => [source, target])).toEqual([
      ['4500', '4600'],
      ['18', '19'],
    ]);
  });

  it('accepts the conventions of any language when the source language is unknown', () => {
    const languages: LanguagePair = { sourceLanguage: null, targetLanguage: 'en' };
    expect(checkValues('1.500 am 3. März 2024', '1,500 on 3 March 2024', languages)).toEqual([]);
  });

  it('gives no warning for any text that is kept verbatim', () => {
    const unit = fc.constantFrom(...'0123456789 .,:/-年月万', 'March', 'pm', 'million');
    const property = fc.property(fc.string({ unit }), localeArbitrary, (text, { language }) => {
      const languages = { sourceLanguage: language, targetLanguage: language };
      expect(checkValues(text, text, languages)).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('checkValues across all locales', () => {
  const localePair = fc.tuple(localeArbitrary, localeArbitrary);
  const cents = fc.integer({ min: -2_000_000_000, max: 2_000_000_000 });
  const day = fc.integer({ min: 0, max: 25_000 });
  const minute = fc.integer({ min: 0, max: 1439 });
  // One side names the month, since a swap between two numeric dates is always reported.
  const dateStyles = fc.tuple(
    fc.constantFrom('long' as const),
    fc.constantFrom('full' as const, 'long' as const, 'medium' as const, 'short' as const),
  );

  function createDateFormat(styles: Intl.DateTimeFormatOptions['dateStyle'][]) {
    return (tag: string, days: number, side: number): string =>
      new Intl.DateTimeFormat(tag, { dateStyle: styles[side], timeZone: 'UTC' }).format(
        days * MILLISECONDS_PER_DAY,
      );
  }

  it('accepts a reformatted amount', () => {
    const property = fc.property(localePair, cents, (locales, value) => {
      expect(checkFormatted(locales, [value, value], formatAmount)).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reports an amount with any digit changed', () => {
    const change = fc.tuple(fc.integer({ min: 1, max: 9 }), fc.nat(8));
    const property = fc.property(localePair, cents, change, (locales, value, [step, exponent]) => {
      const values = [value, value + step * 10 ** exponent];
      expect(checkFormatted(locales, values, formatAmount)).toHaveLength(1);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('accepts a reformatted date', () => {
    const property = fc.property(localePair, day, dateStyles, (locales, value, styles) => {
      expect(checkFormatted(locales, [value, value], createDateFormat(styles))).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reports a date with another day, month or year', () => {
    const shift = fc.constantFrom(1, 10, 31, 366, 3653);
    const property = fc.property(
      localePair,
      day,
      dateStyles,
      shift,
      (locales, value, styles, days) => {
        const warnings = checkFormatted(locales, [value, value + days], createDateFormat(styles));
        expect(warnings).not.toEqual([]);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('accepts a reformatted time', () => {
    const property = fc.property(localePair, minute, (locales, value) => {
      expect(checkFormatted(locales, [value, value], formatTime)).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reports another time', () => {
    const shift = fc.constantFrom(1, 10, 60, 720);
    const property = fc.property(localePair, minute, shift, (locales, value, minutes) => {
      expect(checkFormatted(locales, [value, value + minutes], formatTime)).not.toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
