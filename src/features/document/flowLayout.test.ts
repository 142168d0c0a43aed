import { describe, expect, it } from 'vitest';

import type { Block, BlockPair } from '../../domain/blocks';
import { createFlowItems } from '../../domain/flowItems';
import { getCellWidths, layOutFlowItems } from './flowLayout';

const AVAILABLE_WIDTH = 320;
const SENTENCE = 'The goods are sent to the address in the order.';

/** An empty string in `rows` is an empty cell. */
function layOutTable(rows: string[][], isSheet = false): { width: number; rows: number[][] } {
  const pairs = rows.flatMap((texts, row) =>
    texts.flatMap((text, col): BlockPair[] =>
      text
        ? [{ source: { text, tableRef: { table: 0, row, col } } as Block, translation: null }]
        : [],
    ),
  );
  const options = { availableWidth: AVAILABLE_WIDTH, fontScale: 1, isSheet };
  const { items, columnWidthsByTable, width } = layOutFlowItems(
    createFlowItems(pairs, []),
    options,
  );
  const columnWidths = columnWidthsByTable.get(0) ?? [];
  return {
    width,
    rows: items.map((item) => (item.type === 'row' ? getCellWidths(item.cells, columnWidths) : [])),
  };
}

describe('layOutFlowItems', () => {
  it('gives a column of sentences more width than a column of numbers', () => {
    const { width, rows } = layOutTable([['1', SENTENCE]]);
    expect(rows[0][1]).toBeGreaterThan(2 * rows[0][0]);
    expect(width).toBe(AVAILABLE_WIDTH);
  });

  it('wraps sentences to keep a table within the available width', () => {
    expect(layOutTable([[SENTENCE, SENTENCE, SENTENCE]]).width).toBe(AVAILABLE_WIDTH);
  });

  it('widens a table whose words would break', () => {
    expect(layOutTable([Array(4).fill('Responsibilities')]).width).toBeGreaterThan(AVAILABLE_WIDTH);
  });

  it('spills a title over the empty cells of a sheet, but not of a table', () => {
    const rows = [[SENTENCE], ['1', '2', '3']];
    expect(layOutTable(rows, true).rows[0]).toHaveLength(1);
    expect(layOutTable(rows).rows[0]).toHaveLength(3);
  });
});
