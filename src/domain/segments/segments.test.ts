import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';

import type { LanguageCode } from '../languages';
import { parseMarkup } from '../markup';
import type { InlineCode } from '../richText';
import type { LanguagePair } from '../values/checkValues';
import { countCharacters, estimateTranslation } from './estimate';
import { findFittingRange, planRequest, type TranslationRange } from './requestPlan';
import {
  assembleTranslation,
  checkSegmentValues,
  createSegments,
  type SourceBlock,
} from './segments';

type PagedBlock = SourceBlock & { pageIndex: number };

interface EstimateVector {
  name: string;
  sourceLang: LanguageCode | 'auto';
  targetLang: LanguageCode;
  blocks: { markup: string; repeatCount: number }[];
  characterCount: number;
  unitSize: number;
  operationCount: number;
}

const LANGUAGES: LanguagePair = { sourceLanguage: 'en', targetLanguage: 'es' };
const ALL_PAGES: TranslationRange = { firstPageIndex: 0, lastPageIndex: 99 };

function createBlock(text: string, overrides: Partial<PagedBlock> = {}): PagedBlock {
  return {
    text,
    codes: [],
    pageIndex: 0,
    kind: 'paragraph',
    style: {},
    isTranslatable: true,
    continuesPrevious: false,
    ...overrides,
  };
}

function listSentMarkup(blocks: PagedBlock[], memory = new Map<string, string>()): string[] {
  const plan = planRequest(createSegments(blocks), memory, ALL_PAGES, LANGUAGES);
  return plan.pieces.map((piece) => piece.markup);
}

function translateBlocks(blocks: PagedBlock[], translate: (markup: string) => string) {
  const memory = new Map(listSentMarkup(blocks).map((markup) => [markup, translate(markup)]));
  return createSegments(blocks).flatMap((segment) => assembleTranslation(segment, memory, 'es')!);
}

describe('estimateTranslation', () => {
  const vectors: EstimateVector[] = JSON.parse(
    readFileSync('server/tests/vectors/operation_estimates.json', 'utf8'),
  );

  it.each(vectors)('agrees with the server: $name', (vector) => {
    const texts = vector.blocks.map(({ markup, repeatCount }) => {
      const plainText = parseMarkup(markup.repeat(repeatCount), []).text;
      return { plainText, characterCount: countCharacters(plainText) };
    });
    const sourceLanguage = vector.sourceLang === 'auto' ? null : vector.sourceLang;
    expect(vector).toMatchObject(estimateTranslation(texts, sourceLanguage, vector.targetLang));
  });
});

describe('what is sent', () => {
  it('leaves out blocks without letters and blocks that are not translatable', () => {
    const blocks = [
      createBlock('1,250.00'),
      createBlock('SUM', { isTranslatable: false }),
      createBlock('anna@example.com'),
      createBlock('Rent'),
    ];
    expect(listSentMarkup(blocks)).toEqual(['Rent']);
  });

  it('sends a repeated block once', () => {
    expect(listSentMarkup([createBlock('Page'), createBlock('Page')])).toEqual(['Page']);
  });

  it('leaves out what the memory holds', () => {
    const memory = new Map([['Rent', 'Alquiler']]);
    expect(listSentMarkup([createBlock('Rent'), createBlock('Fee')], memory)).toEqual(['Fee']);
  });
});

describe('masking', () => {
  it.each([
    'anna.müller+rent@mail.example.co.uk',
    'https://example.com/a?b=1&c=2',
    'www.example.de/kontakt',
    'example.org',
    'DE89 3704 0044 0532 0130 00',
    'GB29NWBK60161331926819',
    'FR14 2004 1010 0505 0001 3M02 606',
    '4111 1111 1111 1111',
    '4111-1111-1111-1111',
    '3782 822463 10005',
    '٤١١١١١١١١١١١١١١١',
    'de89 3704 0044 0532 0130 00',
    'DE89 3704 0044\n0532 0130 00',
    'DE89  3704  0044  0532  0130  00',
    'DE89\u20093704\u20090044\u20090532\u20090130\u200900',
    'DE89 37O4 0044 0532 0130 0',
    'ES91 2100 0418 45 0200051332',
    'IT 60 X 05428 11101 000000123456',
    'FR76 30006 00001 12345678901 89',
    'NL91.ABNA.0417.1643.00',
    '61 1090 1014 0000 0712 1981 2874',
    '4111 1111\n1111 1111',
    '4111 – 1111 – 1111 – 1111',
    'anna@www.example.com',
    'anna @ example.com',
    'anna@example. com',
    'anna [at] example.de',
    'anna@exam\u00adple.com',
    'anna＠example.jp',
    'δοκιμή@παράδειγμα.ελ',
    'Example.com',
    'muster-gmbh.de',
    'example.co.uk',
    'https://example.org/wiki/Rent_(law)',
  ])('hides %s and restores it', (value) => {
    const blocks = [createBlock(`Use (${value}), BIC later.`)];
    expect(listSentMarkup(blocks)).toEqual(['Use (<x1/>), BIC later.']);
    expect(translateBlocks(blocks, () => 'Usa <x1/>.')[0].text).toBe(`Usa ${value}.`);
  });

  it.each([
    'Pay 1 250 000.50 by 2024-03-12, i.e. in full.',
    'The term is 12 months from 2024 to 2025 at 10 percent.',
    'Buy 10 @ 4.50 and see report.pdf.It is short.',
    'Sales\t1200\t1300\t1400\t1500',
  ])('leaves %s as text', (text) => {
    expect(listSentMarkup([createBlock(text)])).toEqual([text]);
  });

  it('ends an IBAN at the length of its country', () => {
    const blocks = [createBlock('IBANES91 2100 0418 4502 0005 1332 12 March')];
    expect(listSentMarkup(blocks)).toEqual(['IBAN<x1/> 12 March']);
  });

  it('hides a value whose formatting changes midway behind one placeholder', () => {
    const codes = [{ id: 1, type: 'span' as const, start: 5, end: 9 }];
    const blocks = [createBlock('Mail anna@b.com now', { codes })];
    expect(listSentMarkup(blocks)).toEqual(['Mail <x2/> now']);
    expect(translateBlocks(blocks, () => 'A <x2/>')).toEqual([
      { text: 'A anna@b.com', codes: [{ id: 1, type: 'span', start: 2, end: 6 }] },
    ]);
  });

  it('ends a span that reaches into a value before that value', () => {
    const codes = [{ id: 1, type: 'span' as const, start: 0, end: 9 }];
    const blocks = [createBlock('Mail anna@b.com now', { codes })];
    expect(listSentMarkup(blocks)).toEqual(['<g1>Mail </g1><x2/> now']);
  });

  it.each([
    ['See https://example.com/my-', 'page', 'See https://example.com/my-page'],
    ['Ask anna-', 'maria@example.com', 'Ask anna-maria@example.com'],
  ])('keeps the hyphen of an address that a page break splits: %s', (first, second, expected) => {
    const blocks = [createBlock(first), createBlock(second, { continuesPrevious: true })];
    const texts = translateBlocks(blocks, (markup) => markup).map(({ text }) => text);
    expect(texts.join(' ').trim()).toBe(expected);
  });

  it('keeps the link that covers a hidden address', () => {
    const codes = [{ id: 1, type: 'span' as const, start: 5, end: 12 }];
    const blocks = [createBlock('Mail a@b.com now', { codes })];
    expect(listSentMarkup(blocks)).toEqual(['Mail <g1><x2/></g1> now']);
    expect(translateBlocks(blocks, () => 'Escribe a <g1><x2/></g1>')).toEqual([
      { text: 'Escribe a a@b.com', codes: [{ id: 1, type: 'span', start: 10, end: 17 }] },
    ]);
  });

  it('appends a value whose placeholder the translation lacks', () => {
    const [translation] = translateBlocks([createBlock('Mail a@b.com')], () => 'Escribe');
    expect(translation.text).toBe('Escribe a@b.com');
  });

  it('returns any text unchanged when the translation is the identity', () => {
    const unit = fc.constantFrom(
      ...'ab <&>\n😀',
      'a@b.com',
      'www.a.de',
      'DE89 3704 0044 0532 0130 00',
      '4111 ',
      'One more sentence. '.repeat(40),
    );
    const property = fc.property(fc.string({ unit }), (rest) => {
      const text = `Text ${rest}`;
      expect(translateBlocks([createBlock(text)], (markup) => markup)[0].text).toBe(text);
    });
    fc.assert(property, { seed: 7, numRuns: 300 });
  });
});

describe('masking with inline codes', () => {
  const text = 'Ask anna@example.com or pay DE89 3704 0044 0532 0130 00 now';

  it('neither sends nor changes a value, wherever spans and placeholders lie', () => {
    const offsets = fc.uniqueArray(fc.nat(text.length), { minLength: 5, maxLength: 5 });
    const property = fc.property(offsets, (unsortedOffsets) => {
      const [first, second, third, fourth, fifth] = unsortedOffsets.sort(
        (left, right) => left - right,
      );
      const codes: InlineCode[] = [
        { id: 1, type: 'span', start: first, end: second },
        { id: 2, type: 'placeholder', start: third, end: third },
        { id: 3, type: 'span', start: fourth, end: fifth },
      ];
      const blocks = [createBlock(text, { codes })];
      expect(parseMarkup(listSentMarkup(blocks)[0], []).text).toBe('Ask  or pay  now');
      const [translation] = translateBlocks(blocks, (markup) => markup);
      expect(translation.text).toBe(text);
      expect(translation.codes).toContainEqual(codes[1]);
    });
    fc.assert(property, { seed: 7, numRuns: 500 });
  });
});

describe('a paragraph across a page break', () => {
  const blocks = [
    createBlock('The tenant pays the de-'),
    createBlock('Page one', { kind: 'footer' }),
    createBlock('posit within 30 days.', {
      pageIndex: 1,
      continuesPrevious: true,
      codes: [{ id: 1, type: 'span', start: 13, end: 20, style: { bold: true } }],
    }),
  ];

  it('is sent whole, without the hyphen of the break', () => {
    expect(listSentMarkup(blocks)[0]).toBe('The tenant pays the deposit within <g1>30 days</g1>.');
  });

  it('is sent whole although a footnote stands between its parts', () => {
    const parts = [
      createBlock('The tenant pays', { style: { fontSize: 10 } }),
      createBlock('See the annex.', { style: { fontSize: 8 } }),
      createBlock('the rent.', { style: { fontSize: 10 }, continuesPrevious: true }),
    ];
    expect(listSentMarkup(parts)).toEqual(['The tenant pays the rent.', 'See the annex.']);
  });

  it('is split between words, and keeps its formatting', () => {
    const [first, second] = translateBlocks(blocks, () => 'En <g1>30 días</g1> paga la fianza.');
    expect([first.text, second.text]).toEqual(['En 30 días paga', 'la fianza.']);
    expect(first.codes).toMatchObject([{ start: 3, end: 10, style: { bold: true } }]);
  });

  it('has no warning for a value that moves to the other block', () => {
    const warnings = checkSegmentValues(['Pay', 'in 30 days'], ['En 30 días', 'pague'], LANGUAGES);
    expect(warnings).toEqual([[], []]);
  });

  it('has its warning on the block that holds the changed value', () => {
    const warnings = checkSegmentValues(['Pay', 'in 30 days'], ['Pague', 'en 3 días'], LANGUAGES);
    expect(warnings).toMatchObject([[], [{ source: '30', sourceStart: 3, targetStart: 3 }]]);
  });
});

describe('findFittingRange', () => {
  function findRange(blocks: PagedBlock[], maxOperationCount: number, languages = LANGUAGES) {
    const plan = planRequest(createSegments(blocks), new Map(), ALL_PAGES, languages);
    return findFittingRange(plan, ALL_PAGES, maxOperationCount, languages);
  }

  function createParagraphs(pageIndexes: number[]): PagedBlock[] {
    return pageIndexes.map((pageIndex, index) =>
      createBlock(`${index} `.padEnd(1000, 'a'), { pageIndex }),
    );
  }

  it('suggests whole pages', () => {
    const range = findRange(createParagraphs([0, 1, 2, 2]), 1);
    expect(range).toEqual({ firstPageIndex: 0, lastPageIndex: 1 });
  });

  it('suggests paragraphs when the first page is too long', () => {
    const range = findRange(createParagraphs([1, 1, 1, 1]), 1);
    expect(range).toEqual({ firstPageIndex: 1, lastPageIndex: 1, paragraphCount: 3 });
  });

  it('fits part of a paragraph that is longer than one operation', () => {
    const text = Array.from({ length: 400 }, (_, index) => `Sentence ${index}.`).join(' ');
    const range = findRange([createBlock(text)], 1, { ...LANGUAGES, targetLanguage: 'ar' });
    expect(range?.paragraphCount).toBe(1);
  });

  it('applies the unit size of the part when the source language is unknown', () => {
    const hebrewBlocks = [0, 1].map((index) => createBlock(`${index}`.padEnd(1000, 'א')));
    const blocks = [...hebrewBlocks, ...createParagraphs([1, 1, 1, 1])];
    const range = findRange(blocks, 1, { ...LANGUAGES, sourceLanguage: null });
    expect(range?.paragraphCount).toBe(1);
  });

  it('returns null when the balance is zero', () => {
    expect(findRange(createParagraphs([0]), 0)).toBeNull();
  });
});
