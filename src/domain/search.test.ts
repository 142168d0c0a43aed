import { describe, expect, it } from 'vitest';

import { createSnippet, findMatches } from './search';

function listMatchedTexts(text: string, query: string): string[] {
  return findMatches(text, query).map(({ start, end }) => text.slice(start, end));
}

describe('findMatches', () => {
  it.each([
    ['case', 'The LEASE ends', 'lease', 'LEASE'],
    ['accents', 'le résumé', 'resume', 'résumé'],
    ['decomposed accents', 'un cafe\u0301 noir', 'café', 'cafe\u0301'],
    ['Arabic vowel marks', 'هذا عَقْدٌ جديد', 'عقد', 'عَقْدٌ'],
    ['tatweel', 'هذا عقـــد', 'عقد', 'عقـــد'],
    ['alef variants', 'عقد إيجار', 'ايجار', 'إيجار'],
    ['yeh and kaf variants', 'یک کتاب', 'يك', 'یک'],
    ['Hebrew points', 'אמר שָׁלוֹם', 'שלום', 'שָׁלוֹם'],
    ['Arabic-Indic digits', 'رقم ١٢٣', '123', '١٢٣'],
    ['Persian digits in the query', 'No. 123', '۱۲۳', '123'],
    ['full-width digits', '第１２条', '12', '１２'],
    ['a final sigma', 'ΟΔΟΣ 5', 'οδός', 'ΟΔΟΣ'],
    ['a ligature', 'the ﬁnal 😀 fee', 'inal', 'ﬁnal'],
    ['a sharp s', '😀 Straße 5', 'strasse', 'Straße'],
    ['a line break', 'first\nsecond', 'first second', 'first\nsecond'],
  ])('ignores %s', (_difference, text, query, expected) => {
    expect(listMatchedTexts(text, query)).toEqual([expected]);
  });

  it('returns every occurrence', () => {
    expect(findMatches('rent, Rent', 'rent')).toEqual([
      { start: 0, end: 4 },
      { start: 6, end: 10 },
    ]);
  });

  it('treats pattern characters as text', () => {
    expect(listMatchedTexts('fee (5%) .*', '(5%')).toEqual(['(5%']);
  });

  it('finds nothing for a blank query', () => {
    expect(findMatches('a b', ' ')).toEqual([]);
  });
});

describe('createSnippet', () => {
  it('starts at a word shortly before a late match', () => {
    const snippet = createSnippet(`${'word '.repeat(100)}deposit is due`, 'deposit');

    expect(snippet).toBe('…word word word deposit is due');
  });
});
