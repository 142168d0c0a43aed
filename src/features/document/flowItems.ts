import type { Figure } from '../../domain/blocks';
import type { StoredPair } from './pageView';

export interface FlowCell {
  pairs: StoredPair[];
  columnSpan: number;
}

export type FlowItem =
  | { type: 'block'; pair: StoredPair }
  | { type: 'figure'; figure: Figure }
  | { type: 'row'; cells: FlowCell[]; isFirstRow: boolean };

interface Row {
  table: number;
  row: number;
  pairs: StoredPair[];
}

/** Returns, for each table, the columns in which a cell starts. Empty columns are left out. */
function listUsedColumns(pairs: StoredPair[]): Map<number, number[]> {
  const columnSets = new Map<number, Set<number>>();
  for (const { tableRef } of pairs.map(({ source }) => source)) {
    if (tableRef)
      columnSets.set(
        tableRef.table,
        (columnSets.get(tableRef.table) ?? new Set<number>()).add(tableRef.col),
      );
  }
  return new Map(
    [...columnSets].map(([table, columns]) => [
      table,
      [...columns].sort((first, second) => first - second),
    ]),
  );
}

function createCells(pairs: StoredPair[], columns: number[]): FlowCell[] {
  const cells: FlowCell[] = [];
  let nextFreeColumn = 0;
  for (const column of columns) {
    if (column < nextFreeColumn) {
      cells[cells.length - 1].columnSpan += 1;
      continue;
    }
    const cellPairs = pairs.filter(({ source }) => source.tableRef?.col === column);
    cells.push({ pairs: cellPairs, columnSpan: 1 });
    nextFreeColumn = column + (cellPairs[0]?.source.tableRef?.colSpan ?? 1);
  }
  return cells;
}

/** Groups a page's blocks into list items: paragraphs, pictures and table rows. */
export function createFlowItems(pairs: StoredPair[], figures: Figure[]): FlowItem[] {
  const columnsByTable = listUsedColumns(pairs);
  const items: FlowItem[] = [];
  let openRow: Row | null = null;
  let previousTable: number | null = null;
  let figureIndex = 0;

  function closeRow(): void {
    if (!openRow) return;
    const cells = createCells(openRow.pairs, columnsByTable.get(openRow.table) ?? []);
    items.push({ type: 'row', cells, isFirstRow: openRow.table !== previousTable });
    previousTable = openRow.table;
    openRow = null;
  }

  function appendFigures(blockIndex: number): void {
    while (figures[figureIndex]?.blockIndex <= blockIndex)
      items.push({ type: 'figure', figure: figures[figureIndex++] });
  }

  for (const [blockIndex, pair] of pairs.entries()) {
    const { tableRef } = pair.source;
    if (openRow && (tableRef?.table !== openRow.table || tableRef.row !== openRow.row)) closeRow();
    if (!openRow) appendFigures(blockIndex);
    if (tableRef) {
      openRow ??= { table: tableRef.table, row: tableRef.row, pairs: [] };
      openRow.pairs.push(pair);
    } else {
      items.push({ type: 'block', pair });
    }
  }
  closeRow();
  appendFigures(Infinity);
  return items;
}

export function getItemPairs(item: FlowItem): StoredPair[] {
  if (item.type === 'row') return item.cells.flatMap((cell) => cell.pairs);
  return item.type === 'block' ? [item.pair] : [];
}
