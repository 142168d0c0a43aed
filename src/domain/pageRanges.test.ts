import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { hasErrorCode } from './errors';
import { parsePageRanges, splitEvenly } from './pageRanges';

describe('parsePageRanges', () => {
  it.each([
    '1-3, 5',
    '١-٣، ٥',
    '۱–۳ ۵',
    '१-३,५',
    '๑-๓;๕',
    '１～３、５',
    '\u200f1 - 3 , 5,',
    '3-1, 5',
  ])('reads %s', (text) => {
    expect(parsePageRanges(text, 9)).toEqual([[0, 1, 2], [4]]);
  });

  it('reads an open range to the last page', () => {
    expect(parsePageRanges('8-', 9)).toEqual([[7, 8]]);
  });

  it.each(['', ',', '0', '10', '1-10', '-3', '1-2-3', '1.5', 'two', '1-99999999999'])(
    'refuses "%s"',
    (text) => {
      expect(() => parsePageRanges(text, 9)).toThrow(
        expect.objectContaining({ code: 'invalid_page_range' }),
      );
    },
  );

  it('returns existing pages or refuses, for any text', () => {
    const text = fc.string({ unit: fc.constantFrom(...'0129-,. e٣–') });
    const property = fc.property(text, (value) => {
      try {
        return parsePageRanges(value, 12)
          .flat()
          .every((index) => Number.isInteger(index) && index >= 0 && index < 12);
      } catch (error) {
        return hasErrorCode(error, 'invalid_page_range');
      }
    });

    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});

describe('splitEvenly', () => {
  it('puts the remaining pages in a shorter last part', () => {
    expect(splitEvenly(5, 2)).toEqual([[0, 1], [2, 3], [4]]);
  });
});
