import { describe, expect, it } from 'vitest';

import { createGlossaryCheck } from '../../domain/glossaryCheck';
import type { ReviewPair } from '../../storage/reviewRepository';
import {
  createReviewBlocks,
  createReviewItems,
  estimateHeightFraction,
  findItemIndex,
  type ReviewBlock,
} from './reviewItems';

const checkGlossary = createGlossaryCheck([{ source: 'rent', target: 'renta' }]);

function createPair(
  text: string,
  translatedText: string | null,
  source: Partial<ReviewPair['source']> = {},
): ReviewPair {
  return {
    pageIndex: 0,
    blockIndex: 1,
    pageLabel: null,
    source: {
      id: text,
      text,
      codes: [],
      kind: 'paragraph',
      tableRef: null,
      style: {},
      isTranslatable: true,
      continuesPrevious: false,
      ...source,
    },
    translation:
      translatedText === null
        ? null
        : { text: translatedText, codes: [], warnings: [], edited: false },
  };
}

function createTable(rowCount: number): ReviewBlock[] {
  const pairs = Array.from({ length: rowCount }, (_, row) =>
    [0, 1].map((col) =>
      createPair(`r${row}c${col}`, 'celda', { tableRef: { table: 0, row, col } }),
    ),
  );
  return createReviewBlocks(pairs.flat(), checkGlossary);
}

function describeItems(blocks: ReviewBlock[], activeBlockId: string | null = null): string[] {
  return createReviewItems(blocks, activeBlockId).map((item) =>
    item.type === 'table' ? `${item.rows.length} rows` : item.key,
  );
}

describe('createReviewBlocks', () => {
  it('marks missing words as untranslated, but not amounts, addresses or formulas', () => {
    const pairs = [
      createPair('Pets', null),
      createPair('1,200.00', null),
      createPair('mail@example.com', null),
      createPair('SUM', null, { isTranslatable: false }),
    ];

    const blocks = createReviewBlocks(pairs, checkGlossary);

    expect(blocks.map(({ isUntranslated }) => isUntranslated)).toEqual([true, false, false, false]);
  });

  it('accepts a glossary term that moved into the next block of its paragraph', () => {
    const pairs = [
      createPair('The rent', 'Vence la'),
      createPair('is due.', 'renta.', { continuesPrevious: true }),
      createPair('No rent.', 'Sin alquiler.'),
    ];

    const blocks = createReviewBlocks(pairs, checkGlossary);

    expect(blocks.map(({ ignoredTerms }) => ignoredTerms.length)).toEqual([0, 0, 1]);
  });
});

describe('createReviewItems', () => {
  it('puts a heading only before the first block of a page', () => {
    const pairs = [createPair('a', 'x'), { ...createPair('b', 'y'), pageIndex: 1, blockIndex: 0 }];

    expect(describeItems(createReviewBlocks(pairs, checkGlossary))).toEqual(['a', 'page:1', 'b']);
  });

  it('splits a long table', () => {
    expect(describeItems(createTable(23))).toEqual(['10 rows', '10 rows', '3 rows']);
  });

  it('gives the items of one table the same columns, each as wide as its longest word needs', () => {
    const blocks = createTable(12);
    blocks[23].source.text = 'Haftpflichtschaden';

    const widths = createReviewItems(blocks, null).map((item) =>
      item.type === 'table' ? item.columnWidths : [],
    );

    expect(widths[0]).toEqual(widths[1]);
    expect(widths[0][1]).toBeGreaterThan(2 * widths[0][0]);
  });

  it('shows the edited cell as a pair below its row', () => {
    expect(describeItems(createTable(3), 'r1c0')).toEqual(['2 rows', 'r1c0', '1 rows']);
  });
});

describe('estimateHeightFraction', () => {
  it('gives the share of a paragraph up to the end of a match', () => {
    const blocks = createReviewBlocks([createPair('a'.repeat(100), null)], checkGlossary);
    const match = { pageIndex: 0, blockId: '', side: 'original', start: 20, end: 25 } as const;

    expect(estimateHeightFraction(createReviewItems(blocks, null)[0], '', match)).toBe(0.25);
  });

  it('gives the share of a table up to the row of a cell', () => {
    expect(estimateHeightFraction(createReviewItems(createTable(4), null)[0], 'r2c0')).toBe(0.75);
  });
});

describe('findItemIndex', () => {
  it.each([
    ['r1c0', 1],
    ['r2c1', 2],
    ['absent', -1],
  ])('finds %s at index %i', (blockId, expectedIndex) => {
    expect(findItemIndex(createReviewItems(createTable(3), 'r1c0'), blockId)).toBe(expectedIndex);
  });
});
