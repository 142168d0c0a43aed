import type { Block, Figure } from './blocks';

interface FlowPair {
  source: Pick<Block, 'tableRef'>;
}

export interface FlowCell<Pair> {
  pairs: Pair[];
  columnSpan: number;
}

export type FlowItem<Pair> =
  | { type: 'block'; pair: Pair }
  | { type: 'figure'; figure: Figure }
  | { type: 'row'; table: number; cells: FlowCell<Pair>[]; isFirstRow: boolean };

interface Row<Pair> {
  table: number;
  row: number;
  pairs: Pair[];
}

/** Returns, for each table, the columns in which a cell starts. Empty columns are left out. */
function listUsedColumns(pairs: FlowPair[]): Map<number, number[]> {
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

function createCells<Pair extends FlowPair>(pairs: Pair[], columns: number[]): FlowCell<Pair>[] {
  const cells: FlowCell<Pair>[] = [];
  const pairsByColumn = new Map<number | undefined, Pair[]>();
  for (const pair of pairs) {
    const column = pair.source.tableRef?.col;
    pairsByColumn.set(column, [...(pairsByColumn.get(column) ?? []), pair]);
  }
  let nextFreeColumn = 0;
  for (const column of columns) {
    if (column < nextFreeColumn) {
      cells[cells.length - 1].columnSpan += 1;
      continue;
    }
    const cellPairs = pairsByColumn.get(column) ?? [];
    cells.push({ pairs: cellPairs, columnSpan: 1 });
    nextFreeColumn = column + (cellPairs[0]?.source.tableRef?.colSpan ?? 1);
  }
  return cells;
}

/** Groups a page's blocks into list items: paragraphs, pictures and table rows. */
export function createFlowItems<Pair extends FlowPair>(
  pairs: Pair[],
  figures: Figure[],
): FlowItem<Pair>[] {
  const columnsByTable = listUsedColumns(pairs);
  const items: FlowItem<Pair>[] = [];
  let openRow: Row<Pair> | null = null;
  let previousTable: number | null = null;
  let figureIndex = 0;

  function closeRow(): void {
    if (!openRow) return;
    const cells = createCells(openRow.pairs, columnsByTable.get(openRow.table) ?? []);
    const { table } = openRow;
    items.push({ type: 'row', table, cells, isFirstRow: table !== previousTable });
    previousTable = table;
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

export function getItemPairs<Pair>(item: FlowItem<Pair>): Pair[] {
  if (item.type === 'row') return item.cells.flatMap((cell) => cell.pairs);
  return item.type === 'block' ? [item.pair] : [];
}
