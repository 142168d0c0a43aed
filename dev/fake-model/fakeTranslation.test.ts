import { describe, expect, it, vi } from 'vitest';

import { LANGUAGE_CODES } from '../../src/domain/languages';
import { alterDates, translateMarkup } from './fakeTranslation';

vi.mock('../samples/translations', () => ({
  sampleTranslations: { 'Terms & final amount': { es: 'Términos & importe final' } },
}));

const SENTENCE = 'The client shall send each signed report to the office before the payment';

function listWords(text: string): string[] {
  return text.toLowerCase().match(/\p{L}+/gu) ?? [];
}

describe('translateMarkup', () => {
  it.each(LANGUAGE_CODES)('keeps values, punctuation, line breaks and codes in %s', (language) => {
    const markup = '<g1>Invoice</g1> of 12/03/2024:\n€1,234.50 &amp; tax<x2/>.';
    expect(translateMarkup(markup, language)).toMatch(
      /^<g1>\D+<\/g1> \D+ 12\/03\/2024:\n€1,234\.50 &amp; \D+<x2\/>\.$/,
    );
  });

  it.each(LANGUAGE_CODES)('leaves no source word in %s', (language) => {
    const sourceWords = listWords(SENTENCE);
    const words = listWords(translateMarkup(SENTENCE, language));
    expect(words.filter((word) => sourceWords.includes(word))).toEqual([]);
  });

  it('is about 30% longer', () => {
    expect(translateMarkup(SENTENCE, 'de').length / SENTENCE.length).toBeCloseTo(1.3, 1);
  });

  it('translates a written date by value', () => {
    expect(translateMarkup('March 5, 2024', 'es')).toBe('5 de marzo de 2024');
  });

  it('uses the written translation of a sample, with its codes at word boundaries', () => {
    expect(translateMarkup('<g1>Terms </g1>&amp; final amount', 'es')).toBe(
      '<g1>Términos </g1>&amp; importe final',
    );
  });
});

describe('alterDates', () => {
  it('changes the second field of a date and no other number', () => {
    expect(alterDates('12/03/2024, 1,234.50')).toBe('12/04/2024, 1,234.50');
  });
});
