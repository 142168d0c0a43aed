import { describe, expect, it } from 'vitest';

import { selectEasternNumbers } from './arabicScript';
import { selectLatinWords } from './latinWords';
import type { LineWord } from './lineWord';
import { moveClauseEnd, orderRightToLeft } from './logicalOrder';
import { normalizeWord } from './normalizeWord';
import { selectWesternNumbers } from './westernNumbers';

function createWords(text: string, confidence = 90): LineWord[] {
  return text.split(' ').map((word, index) => ({
    text: word,
    left: index * 100,
    right: index * 100 + 90,
    confidence,
    hasSpaceAfter: true,
  }));
}

describe('selectWesternNumbers', () => {
  it('takes the reading that two of three share, even against a more confident one', () => {
    const numbers = selectWesternNumbers(
      createWords('35,438.42', 70),
      createWords('3543842', 96),
      createWords('35,438.42', 80),
    );
    expect(numbers).toMatchObject([{ text: '35,438.42', isUncertain: false }]);
  });

  it('flags a number on which no two readings agree', () => {
    const numbers = selectWesternNumbers(
      createWords('5', 60),
      createWords('12.50', 96),
      createWords('12.58', 95),
    );
    expect(numbers).toMatchObject([{ text: '12.50', isUncertain: true }]);
  });

  it('keeps the letters in front of a number', () => {
    expect(
      selectWesternNumbers(createWords('ב-1933', 80), createWords('1933-1'), createWords('1933-')),
    ).toEqual([]);
  });
});

describe('selectEasternNumbers', () => {
  it('writes Persian digits on a Persian page, and flags a low-confidence number', () => {
    expect(
      selectEasternNumbers(createWords('17', 20), createWords('١٤٠٣', 60), 'fa'),
    ).toMatchObject([{ text: '۱۴۰۳', isUncertain: true }]);
  });

  it('does not turn a word that resembles two digits into a number', () => {
    expect(selectEasternNumbers(createWords('اه', 70), createWords('٥١', 99), 'ar')).toEqual([]);
  });
});

describe('selectLatinWords', () => {
  it('accepts a single letter only beside a Latin word', () => {
    expect(selectLatinWords(createWords('20016 3', 10), createWords('Annex B'))).toHaveLength(2);
    expect(selectLatinWords(createWords('3', 10), createWords('B'))).toEqual([]);
  });

  it('keeps a Hebrew word that resembles a Latin one', () => {
    expect(selectLatinWords(createWords('אדם', 70), createWords('DTN', 90))).toEqual([]);
  });
});

describe('logical order', () => {
  it('reverses a right-to-left line, but not the Latin run in it', () => {
    const words = orderRightToLeft(createWords('סוף Windows 11 התחלה'));
    expect(words.map(({ text }) => text)).toEqual(['התחלה', 'Windows', '11', 'סוף']);
  });

  it.each([
    ['.2024', '2024.'],
    ['(PDF)', '(PDF)'],
    ['(PDF', 'PDF)'],
    ['12.5', '12.5'],
  ])('turns the visual text %s into %s', (visualText, expected) => {
    expect(moveClauseEnd(visualText)).toBe(expected);
  });
});

it.each([
  ['el', 'καὶ', 'και'],
  ['el', 'εἶναι', 'είναι'],
  ['fa', 'يك,', 'یک،'],
  ['ar', '1,250,', '1,250,'],
] as const)('normalizes the %s word %s to %s', (language, text, expected) => {
  expect(normalizeWord(text, language)).toBe(expected);
});
