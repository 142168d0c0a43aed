import type { TableLayout, TableRef } from '../../../src/domain/blocks';
import { hasLetters } from '../../../src/domain/direction';
import { mergeBoxes } from '../../../src/domain/geometry';
import type { Direction } from '../../../src/domain/languages';
import { groupBy } from '../../layout/collections';
import { getMedian, getSum } from '../../layout/statistics';
import { MAX_PORTRAIT_COLUMN_COUNT } from '../pageStyle';
import {
  getParagraphText,
  type OutlineCell,
  type OutlineParagraph,
  type OutlineTable,
} from './outline';

interface CellContent {
  tableRef: TableRef;
  paragraphs: OutlineParagraph[];
}

interface TableOptions {
  direction: Direction;
  sourceDirection: Direction;
  layout: TableLayout | undefined;
  maxColumnCount: number;
}

/** Bounds on the number of characters that a column's width is in proportion to. */
const MIN_COLUMN_CHARACTERS = 4;
const MAX_COLUMN_CHARACTERS = 50;
const MAX_WORD_CHARACTERS = 20;
const PADDING_CHARACTERS = 3;
const LINE_CHARACTERS = { portrait: 95, landscape: 140 };

function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** Maps the distinct `indexes` to 0, 1, 2 and so on, which drops empty rows or columns. */
function rankIndexes(indexes: number[]): Map<number, number> {
  const sorted = [...new Set(indexes)].sort((first, second) => first - second);
  return new Map(sorted.map((index, rank) => [index, rank]));
}

/** Returns how many of the `sortedIndexes` a span covers, starting at the one at `rank`. */
function countSpanned(sortedIndexes: number[], rank: number, span = 1): number {
  let count = 1;
  while (sortedIndexes[rank + count] < sortedIndexes[rank] + span) count++;
  return count;
}

/** Lets `cell` cover its neighbors, unless one of them has content or is covered already. */
function mergeCell(grid: (OutlineCell | undefined)[][], cell: OutlineCell): void {
  const rows = grid.slice(cell.row, cell.row + cell.rowSpan);
  const end = cell.col + cell.colSpan;
  const isFree = rows.every((row) =>
    row.slice(cell.col, end).every((other) => !other || other === cell),
  );
  if (isFree) rows.forEach((row) => row.fill(cell, cell.col, end));
  else Object.assign(cell, { rowSpan: 1, colSpan: 1 });
}

function buildGrid(
  contents: CellContent[],
  rowIndexes: number[],
  columnIndexes: number[],
): OutlineCell[][] {
  const [rowRanks, columnRanks] = [rowIndexes, columnIndexes].map(rankIndexes);
  const [sortedRows, sortedColumns] = [[...rowRanks.keys()], [...columnRanks.keys()]];
  const grid = sortedRows.map(() => sortedColumns.map((): OutlineCell | undefined => undefined));
  const cells = new Set<OutlineCell>();
  for (const { tableRef, paragraphs } of contents) {
    const [row, col] = [rowRanks.get(tableRef.row)!, columnRanks.get(tableRef.col)!];
    const rowSpan = countSpanned(sortedRows, row, tableRef.rowSpan);
    const colSpan = countSpanned(sortedColumns, col, tableRef.colSpan);
    const cell = (grid[row][col] ??= { row, col, rowSpan, colSpan, paragraphs: [] });
    cell.paragraphs.push(...paragraphs);
    cells.add(cell);
  }
  for (const cell of cells) mergeCell(grid, cell);
  return grid.map((rowCells, row) =>
    rowCells.map((cell, col) => cell ?? { row, col, rowSpan: 1, colSpan: 1, paragraphs: [] }),
  );
}

/** Returns the width of column `col` in characters: with no word broken, and with few lines wrapped. */
export function measureColumn(
  grid: OutlineCell[][],
  col: number,
): { minimum: number; preferred: number } {
  const texts = grid
    .filter((row) => row[col].colSpan === 1)
    .flatMap((row) => row[col].paragraphs.map(getParagraphText));
  const measureLongest = (parts: string[], limit: number): number =>
    PADDING_CHARACTERS +
    Math.min(
      parts.reduce((length, part) => Math.max(length, part.length), MIN_COLUMN_CHARACTERS),
      limit,
    );
  return {
    minimum: measureLongest(
      texts.flatMap((text) => text.split(/\s/)),
      MAX_WORD_CHARACTERS,
    ),
    preferred: measureLongest(texts, MAX_COLUMN_CHARACTERS),
  };
}

/** Gives each column its minimum, and distributes the rest of the line among those that wrap. */
function distributeColumns(grid: OutlineCell[][]): number[] {
  const columns = grid[0].map((_, col) => measureColumn(grid, col));
  const minimum = getSum(columns.map((column) => column.minimum));
  const preferred = getSum(columns.map((column) => column.preferred));
  const capacity =
    columns.length > MAX_PORTRAIT_COLUMN_COUNT
      ? LINE_CHARACTERS.landscape
      : LINE_CHARACTERS.portrait;
  const fraction = Math.min(Math.max(capacity - minimum, 0) / Math.max(preferred - minimum, 1), 1);
  return columns.map((column) => column.minimum + fraction * (column.preferred - column.minimum));
}

function getColumnWidths(
  grid: OutlineCell[][],
  { layout, sourceDirection }: TableOptions,
): number[] {
  const edges = layout?.columnEdges ?? [];
  const layoutWidths = edges.slice(1).map((edge, index) => edge - edges[index]);
  if (sourceDirection === 'rtl') layoutWidths.reverse();
  const widths = layoutWidths.length === grid[0].length ? layoutWidths : distributeColumns(grid);
  const totalWidth = getSum(widths);
  return widths.map((width) => width / totalWidth);
}

function isBoldRow(row: OutlineCell[]): boolean {
  const runs = row.flatMap((cell) => cell.paragraphs).flatMap((paragraph) => paragraph.runs);
  return (
    runs.some((run) => hasLetters(run.text)) && runs.every((run) => run.bold || !run.text.trim())
  );
}

function buildTable(contents: CellContent[], options: TableOptions): OutlineTable {
  const { layout, direction } = options;
  // A drawn table keeps its blank rows and columns, which are the fields of a form.
  const rowIndexes = [
    ...contents.map(({ tableRef }) => tableRef.row),
    ...listIndexes((layout?.rowEdges.length ?? 1) - 1),
  ];
  const columnIndexes = [
    ...contents.map(({ tableRef }) => tableRef.col),
    ...listIndexes((layout?.columnEdges.length ?? 1) - 1),
  ];
  const grid = buildGrid(contents, rowIndexes, columnIndexes);
  const paragraphs = contents.flatMap((content) => content.paragraphs);
  const boxes = paragraphs.flatMap(({ bbox }) => (bbox ? [bbox] : []));
  const fontSizes = paragraphs.flatMap(({ bbox, origin }) => (bbox && origin.fontSize) || []);
  return {
    type: 'table',
    role: 'data',
    direction,
    grid,
    columnWidths: getColumnWidths(grid, options),
    hasHeaderRow: grid.length > 1 && isBoldRow(grid[0]) && !isBoldRow(grid[1]),
    sourceFontSize: fontSizes.length > 0 ? getMedian(fontSizes) : undefined,
    bbox: layout?.bbox ?? (boxes.length > 0 ? mergeBoxes(boxes) : null),
  };
}

/** Returns one table, or several that share the columns if there are over `maxColumnCount`. */
export function buildTables(contents: CellContent[], options: TableOptions): OutlineTable[] {
  const { maxColumnCount, layout } = options;
  const columnRanks = rankIndexes(contents.map(({ tableRef }) => tableRef.col));
  const columnCount = Math.max(columnRanks.size, (layout?.columnEdges.length ?? 1) - 1);
  if (columnCount <= maxColumnCount) return [buildTable(contents, options)];
  const partWidth = Math.ceil(columnRanks.size / Math.ceil(columnRanks.size / maxColumnCount));
  const parts = groupBy(contents, ({ tableRef }) =>
    Math.floor(columnRanks.get(tableRef.col)! / partWidth),
  );
  return [...parts]
    .sort(([first], [second]) => first - second)
    .map(([, part]) => buildTable(part, { ...options, layout: undefined }));
}

/** Returns an invisible table with one row for each source paragraph and its translation. */
export function buildParallelTable(rows: OutlineParagraph[][], direction: Direction): OutlineTable {
  const grid = rows.map((paragraphs, row) =>
    paragraphs.map((paragraph, col) => ({
      row,
      col,
      rowSpan: 1,
      colSpan: 1,
      paragraphs: [paragraph],
    })),
  );
  return {
    type: 'table',
    role: 'layout',
    direction,
    grid,
    columnWidths: [0.5, 0.5],
    hasHeaderRow: false,
    bbox: null,
  };
}
