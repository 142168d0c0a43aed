import { describe, expect, it } from 'vitest';

import { createInput, createLine, createLines, createRows } from '../../dev/testing/layoutInputs';
import type { Box } from '../../src/domain/geometry';
import { analyzeLayout } from './analyzeLayout';
import type { LayoutInput } from './layoutInput';

const PRICES = [
  ['Item', 'Price'],
  ['Desk', '450.00'],
  ['Chair', '85.50'],
];

function createGrid(xs: number[], ys: number[]): Box[] {
  return [
    ...xs.map((x): Box => [x, ys[0], x + 0.5, ys[ys.length - 1]]),
    ...ys.map((y): Box => [xs[0], y, xs[xs.length - 1], y + 0.5]),
  ];
}

/** Returns the text of the cells by row and column. */
function getCellTexts(input: LayoutInput): string[][] {
  const rows: string[][] = [];
  for (const { text, tableRef } of analyzeLayout(input).blocks) {
    if (tableRef) (rows[tableRef.row] ??= [])[tableRef.col] = text;
  }
  return rows;
}

describe('ruled tables', () => {
  const rules = createGrid([100, 200, 300], [195, 215, 235, 255]);

  it('gives each cell its row, column and container', () => {
    const input = createInput(createRows(PRICES, [104, 204], 200), { rules });
    const { blocks, layout } = analyzeLayout(input);
    expect(getCellTexts(input)).toEqual(PRICES);
    expect(blocks[3].geometry?.container.map(Math.round)).toEqual([204, 216, 297, 235]);
    expect(layout?.tables[0].columnEdges.map(Math.round)).toEqual([100, 200, 300]);
  });

  it('splits a line at a rule, however narrow the gap', () => {
    const input = createInput([createLine('Desk 450', 178.5, 200)], { rules });
    expect(getCellTexts(input)).toEqual([['Desk', '450']]);
  });

  it('finds spans where rules are missing', () => {
    const lines = [
      createLine('Prices', 104, 200),
      ...createRows(
        [
          ['Desk', '450'],
          ['', '500'],
        ],
        [104, 204],
        220,
      ),
    ];
    const partialRules: Box[] = [
      ...createGrid([100, 300], [195, 215, 255]),
      [200, 215, 200.5, 255],
      [200, 235, 300, 235.5],
    ];
    const { blocks } = analyzeLayout(createInput(lines, { rules: partialRules }));
    expect(blocks.slice(0, 2).map((block) => block.tableRef)).toEqual([
      { table: 0, row: 0, col: 0, colSpan: 2 },
      { table: 0, row: 1, col: 0, rowSpan: 2 },
    ]);
  });

  it('finds rows that have no rules between them', () => {
    const sparseRules = createGrid([100, 200, 300], [195, 215, 255]);
    expect(
      getCellTexts(createInput(createRows(PRICES, [104, 204], 200), { rules: sparseRules })),
    ).toEqual(PRICES);
  });

  it('counts columns from the right on a right-to-left page', () => {
    const rows = [
      ['פריט', 'מחיר'],
      ['שולחן', 'יקר'],
    ];
    expect(getCellTexts(createInput(createRows(rows, [296, 196], 200), { rules }))).toEqual(rows);
  });

  it('treats a frame around text as a container, not as a table', () => {
    const input = createInput([createLine('Note', 104, 200)], {
      rules: createGrid([100, 300], [195, 255]),
    });
    const [block] = analyzeLayout(input).blocks;
    expect(block.tableRef).toBeNull();
    expect(block.geometry?.container[2]).toBeLessThan(300);
  });
});

describe('unruled tables', () => {
  it('finds rows and columns from blank space', () => {
    expect(getCellTexts(createInput(createRows(PRICES, [100, 300], 200)))).toEqual(PRICES);
  });

  it('keeps a wrapped cell in its row', () => {
    const lines = [
      ...createLines(['Oak desk with three', 'drawers', 'Chair'], 100, 200),
      createLine('450.00', 210, 200),
      createLine('85.50', 210, 224),
    ];
    expect(getCellTexts(createInput(lines))).toEqual([
      ['Oak desk with three drawers', '450.00'],
      ['Chair', '85.50'],
    ]);
  });

  it('reads a table of contents without its leaders, which stay in the word boxes', () => {
    const input = createInput(
      createLines(['Scope . . . . . . . . 3', 'Terms . . . . . . . . 12'], 100, 200),
    );
    expect(getCellTexts(input)).toEqual([
      ['Scope', '3'],
      ['Terms', '12'],
    ]);
    expect(analyzeLayout(input).blocks[0].geometry?.lines[0].words).toHaveLength(9);
  });

  it('does not list labels beside form fields as a table, which would be mirrored', () => {
    const lines = createRows(
      [
        ['Name', 'Date'],
        ['Street', 'City'],
      ],
      [100, 350],
      200,
    );
    const { layout } = analyzeLayout(createInput(lines, { graphics: [[150, 198, 330, 212]] }));
    expect(layout).toMatchObject({ tables: [], columnGroups: [] });
  });
});
