/** Gives the table cells of a page their widths, in dp. */
import type { BlockPair } from '../../domain/blocks';
import { estimateColumnWidths, sumWidths } from '../../domain/columnWidths';
import { hasLetters } from '../../domain/direction';
import type { FlowCell, FlowItem } from '../../domain/flowItems';

type FlowRow<Pair> = Extract<FlowItem<Pair>, { type: 'row' }>;

export interface FlowLayout<Pair> {
  items: FlowItem<Pair>[];
  columnWidthsByTable: Map<number, number[]>;
  /** More than the available width if a table needs it. */
  width: number;
}

interface LayoutOptions {
  availableWidth: number;
  fontScale: number;
  isSheet: boolean;
}

/** Text in a sheet takes one more empty cell for each this many characters. */
const CHARACTERS_PER_SPILLED_CELL = 12;

/** Lets long text run over the empty cells that follow it, as a spreadsheet does. */
function spillText<Pair extends BlockPair>(cells: FlowCell<Pair>[]): FlowCell<Pair>[] {
  const spilledCells: FlowCell<Pair>[] = [];
  for (const cell of cells) {
    const previous = spilledCells.at(-1);
    const text = previous?.pairs.at(0)?.source.text ?? '';
    const needsCell =
      previous &&
      cell.pairs.length === 0 &&
      hasLetters(text) &&
      text.length > previous.columnSpan * CHARACTERS_PER_SPILLED_CELL;
    if (needsCell) previous.columnSpan += cell.columnSpan;
    else spilledCells.push({ ...cell });
  }
  return spilledCells;
}

/** A table fills the available width. Only a sheet, or a word that would break, makes it wider. */
function fitColumns<Pair extends BlockPair>(
  rows: FlowRow<Pair>[],
  { availableWidth, fontScale, isSheet }: LayoutOptions,
): number[] {
  const scaleWidths = (widths: number[], scale: number): number[] =>
    widths.map((width) => width * scale);
  const preferredWidths = scaleWidths(estimateColumnWidths(rows), fontScale);
  const preferredSum = sumWidths(preferredWidths);
  if (preferredSum <= availableWidth)
    return scaleWidths(preferredWidths, availableWidth / preferredSum);

  const minWidths = scaleWidths(estimateColumnWidths(rows, Infinity), fontScale);
  const minSum = sumWidths(minWidths);
  if (minSum >= availableWidth) return isSheet ? preferredWidths : minWidths;
  const extraFraction = (availableWidth - minSum) / (preferredSum - minSum);
  return minWidths.map((width, index) => width + extraFraction * (preferredWidths[index] - width));
}

export function layOutFlowItems<Pair extends BlockPair>(
  sourceItems: FlowItem<Pair>[],
  options: LayoutOptions,
): FlowLayout<Pair> {
  const items = sourceItems.map((item) =>
    item.type === 'row' && options.isSheet ? { ...item, cells: spillText(item.cells) } : item,
  );
  const rows = items.filter((item) => item.type === 'row');
  const columnWidthsByTable = new Map(
    [...new Set(rows.map(({ table }) => table))].map((table) => {
      const tableRows = rows.filter((row) => row.table === table);
      return [table, fitColumns(tableRows, options)];
    }),
  );
  const tableWidths = [...columnWidthsByTable.values()].map(sumWidths);
  const width = Math.round(Math.max(options.availableWidth, ...tableWidths));
  return { items, columnWidthsByTable, width };
}

export function getCellWidths(cells: FlowCell<unknown>[], columnWidths: number[]): number[] {
  let columnIndex = 0;
  return cells.map(({ columnSpan }) => {
    columnIndex += columnSpan;
    return sumWidths(columnWidths.slice(columnIndex - columnSpan, columnIndex));
  });
}
