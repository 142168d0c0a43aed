import type { Box } from '../../src/domain/geometry';
import { getLast } from './collections';
import type { Segment } from './segment';

/** `column` counts from the left. */
export interface Cell {
  row: number;
  column: number;
  rowSpan: number;
  columnSpan: number;
  segments: Segment[];
}

export interface Grid {
  columnEdges: number[];
  rowEdges: number[];
}

export interface Table extends Grid {
  box: Box;
  /** Only those that hold text. */
  cells: Cell[];
}

export function createTable({ columnEdges, rowEdges }: Grid, cells: Cell[]): Table {
  const right = getLast(columnEdges);
  const bottom = getLast(rowEdges);
  return { columnEdges, rowEdges, cells, box: [columnEdges[0], rowEdges[0], right, bottom] };
}

export function getCellBox({ columnEdges, rowEdges }: Grid, cell: Cell): Box {
  return [
    columnEdges[cell.column],
    rowEdges[cell.row],
    columnEdges[cell.column + cell.columnSpan],
    rowEdges[cell.row + cell.rowSpan],
  ];
}

/** Returns the index of the interval between `edges` that holds `position`, or the nearest one. */
export function findInterval(edges: number[], position: number): number {
  let index = 0;
  while (index < edges.length - 2 && position >= edges[index + 1]) index++;
  return index;
}

/** Returns true for an amount, a date or a code: text with digits and hardly any letters. */
export function isNumeric(text: string): boolean {
  return /\p{Nd}/u.test(text) && !/\p{L}{4}|\p{L}{2}.*\s\p{L}{2}|\p{Lo}{2}/u.test(text);
}
