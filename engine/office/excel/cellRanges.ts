import { addA1RangeBounds, parseA1Range, type RangeA1 } from '@borgar/fx';

import { groupBy, sortBy } from '../../layout/collections';

export const COLUMN_COUNT = 16_384;

/** Zero-based and inclusive. */
export interface CellRange {
  top: number;
  left: number;
  bottom: number;
  right: number;
}

export interface CellPosition {
  row: number;
  column: number;
}

export function toCellRange(range: RangeA1): CellRange {
  const { top, left, bottom, right } = addA1RangeBounds({ ...range });
  return { top: top ?? 0, left: left ?? 0, bottom: bottom ?? top ?? 0, right: right ?? left ?? 0 };
}

/** Parses a space-separated list such as `A1:B2 D4`. Invalid entries are left out. */
export function parseCellRanges(references: string | undefined): CellRange[] {
  return (references ?? '').split(' ').flatMap((reference) => {
    const range = reference === '' ? undefined : parseA1Range(reference);
    return range ? toCellRange(range) : [];
  });
}

/** Returns the `cells` that lie in any of `ranges`, in one sweep down each column. */
export function findCellsInRanges<Cell extends CellPosition>(
  cells: Cell[],
  ranges: CellRange[],
): Cell[] {
  if (ranges.length === 0) return [];
  const rangesByColumn = new Map<number, CellRange[]>();
  const cellsByColumn = groupBy(cells, ({ column }) => column);
  for (const column of cellsByColumn.keys()) rangesByColumn.set(column, []);
  for (const range of sortBy(ranges, ({ top }) => top)) {
    const columns = range.left === range.right ? [range.left] : cellsByColumn.keys();
    for (const column of columns) {
      if (column >= range.left && column <= range.right) rangesByColumn.get(column)?.push(range);
    }
  }
  return [...cellsByColumn].flatMap(([column, columnCells]) => {
    const columnRanges = rangesByColumn.get(column) ?? [];
    let rangeIndex = 0;
    let lastCoveredRow = -1;
    return sortBy(columnCells, ({ row }) => row).filter(({ row }) => {
      for (; columnRanges[rangeIndex]?.top <= row; rangeIndex += 1) {
        lastCoveredRow = Math.max(lastCoveredRow, columnRanges[rangeIndex].bottom);
      }
      return row <= lastCoveredRow;
    });
  });
}
