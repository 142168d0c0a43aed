import type { Point } from '../../domain/geometry';
import type { Direction } from '../../domain/languages';

/** Lengths are in dp. */
export interface GridLayout {
  columnCount: number;
  cellWidth: number;
  cellHeight: number;
  direction: Direction;
}

export const GRID_GUTTER = 10;

const PHONE_COLUMN_COUNT = 3;
const MIN_CELL_WIDTH = 100;
const MAX_CELL_WIDTH = 150;
const CELL_HEIGHT_PER_WIDTH = 1.45;

export function createGridLayout(width: number, direction: Direction): GridLayout {
  const innerWidth = Math.max(MIN_CELL_WIDTH, width - 2 * GRID_GUTTER);
  const columnCount = Math.max(
    Math.ceil(innerWidth / MAX_CELL_WIDTH),
    Math.min(PHONE_COLUMN_COUNT, Math.floor(innerWidth / MIN_CELL_WIDTH)),
  );
  const cellWidth = innerWidth / columnCount;
  return {
    columnCount,
    cellWidth,
    cellHeight: Math.round(cellWidth * CELL_HEIGHT_PER_WIDTH),
    direction,
  };
}

/** `x` is from the grid's left edge and `y` from its first row. The result can be past either end. */
export function findCellIndex(
  { columnCount, cellWidth, cellHeight, direction }: GridLayout,
  [x, y]: Point,
): number {
  const leftColumn = Math.min(
    columnCount - 1,
    Math.max(0, Math.floor((x - GRID_GUTTER) / cellWidth)),
  );
  const column = direction === 'rtl' ? columnCount - 1 - leftColumn : leftColumn;
  return Math.floor(y / cellHeight) * columnCount + column;
}
