import { describe, expect, it } from 'vitest';

import type { TableRef } from './blocks';
import { createFlowItems, type FlowItem } from './flowItems';

interface Pair {
  source: { text: string; tableRef: TableRef | null };
}

function createPair(text: string, tableRef: Omit<TableRef, 'table'> | null = null): Pair {
  return {
    source: { text, tableRef: tableRef && { table: 0, ...tableRef } },
  };
}

function describeItem(item: FlowItem<Pair>) {
  if (item.type !== 'row') return item.type;
  return item.cells.map(
    ({ pairs, columnSpan }) => `${pairs.map(({ source }) => source.text).join('+')}:${columnSpan}`,
  );
}

describe('createFlowItems', () => {
  it('keeps an empty cell in its column', () => {
    const pairs = [
      createPair('a', { row: 0, col: 0 }),
      createPair('b', { row: 0, col: 1 }),
      createPair('d', { row: 1, col: 1 }),
    ];

    expect(createFlowItems(pairs, []).map(describeItem)).toEqual([
      ['a:1', 'b:1'],
      [':1', 'd:1'],
    ]);
  });

  it('widens a merged cell', () => {
    const pairs = [
      createPair('a', { row: 0, col: 0, colSpan: 2 }),
      createPair('c', { row: 1, col: 0 }),
      createPair('d', { row: 1, col: 1 }),
    ];

    expect(describeItem(createFlowItems(pairs, [])[0])).toEqual(['a:2']);
  });

  it('puts the paragraphs of one cell together', () => {
    const pairs = [createPair('a', { row: 0, col: 0 }), createPair('b', { row: 0, col: 0 })];

    expect(createFlowItems(pairs, []).map(describeItem)).toEqual([['a+b:1']]);
  });

  it('places pictures before their blocks and after the last one', () => {
    const figures = [1, 2].map((blockIndex) => ({ anchor: '', blockIndex, width: 1, height: 1 }));

    expect(createFlowItems([createPair('a'), createPair('b')], figures).map(describeItem)).toEqual([
      'block',
      'figure',
      'block',
      'figure',
    ]);
  });
});
