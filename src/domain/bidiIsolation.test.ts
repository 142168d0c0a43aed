import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addBidiIsolates, findIsolatedRanges } from './bidiIsolation';
import type { Direction } from './languages';

function listIsolatedTexts(text: string, direction: Direction = 'rtl'): string[] {
  return findIsolatedRanges(text, direction).map(({ start, end }) => text.slice(start, end));
}

describe('findIsolatedRanges', () => {
  it.each([
    '14 Harbour Road',
    '+49 30 1234567',
    '(030) 1234567',
    '1 / 3',
    '-5%',
    '(Annex B)',
    '12/03/2024',
    '$1,250.00',
    '1 250,00 €',
    'Acme (UK)',
    'name@example.org',
  ])('isolates %s inside Arabic and Hebrew', (value) => {
    expect(listIsolatedTexts(`قبل ${value} بعد`)).toEqual([value]);
    expect(listIsolatedTexts(`לפני ${value}.`)).toEqual([value]);
  });

  it('leaves a list of plain numbers to read from the right', () => {
    expect(listIsolatedTexts('البنود 10, 20, 30')).toEqual([]);
  });

  it('does not take a Hebrew prefix hyphen for a minus sign', () => {
    expect(listIsolatedTexts('עלייה ב-5% השנה')).toEqual(['5%']);
  });

  it('separates an item number from the phrase after it', () => {
    expect(listIsolatedTexts('1. PDF ملف')).toEqual(['PDF']);
  });

  it('stops at a bracket that closes in the surrounding text', () => {
    expect(listIsolatedTexts('شركة Acme (UK للتجارة)')).toEqual(['Acme', 'UK']);
  });

  it('isolates a right-to-left name from the date after it', () => {
    expect(listIsolatedTexts('Signed by محمد علي 12/03/2024', 'ltr')).toEqual(['محمد علي']);
  });
});

describe('addBidiIsolates', () => {
  it('only adds balanced isolates', () => {
    const fragment = fc.constantFrom(
      'ع',
      'ש',
      'a',
      '1',
      ' ',
      '(',
      ')',
      '-',
      '%',
      '$',
      '.',
      '/',
      '\n',
      '😀',
    );
    const property = fc.property(
      fc.array(fragment, { maxLength: 40 }),
      fc.constantFrom<Direction>('ltr', 'rtl'),
      (fragments, direction) => {
        const text = fragments.join('');
        const isolated = addBidiIsolates(text, direction);
        expect(isolated.replace(/[\u2066\u2067]([^\u2066-\u2069]+)\u2069/g, '$1')).toBe(text);
      },
    );
    fc.assert(property, { seed: 5, numRuns: 1000 });
  });
});
