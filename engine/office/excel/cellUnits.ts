import type { BlockStyle, TableRef } from '../../../src/domain/blocks';
import type { RichText } from '../../../src/domain/richText';
import { splitBefore } from '../../layout/collections';
import type { TextUnit } from '../officeContent';
import { CELLS_PER_PAGE } from '../package/limits';
import { findChild, getChildren, getNumber, getText, isTrue } from '../xml/xmlElement';
import { COLUMN_COUNT, parseCellRanges, type CellRange } from './cellRanges';
import type { CellStyles } from './cellStyles';
import type { CellWriter } from './cellWriter';
import { toComparisonKey } from './dependencyCollector';
import type { Cell, Worksheet } from './worksheet';

export interface CellContext {
  styles: CellStyles;
  writer: CellWriter;
  keptText: Set<string>;
}

/** Numbers the rows or columns that hold a value, so that the table has no empty ones. */
class DenseAxis {
  private readonly positions: number[];
  private readonly indexes: Map<number, number>;

  constructor(positions: number[]) {
    this.positions = [...new Set(positions)].sort((first, second) => first - second);
    this.indexes = new Map(this.positions.map((position, index) => [position, index]));
  }

  getIndex(position: number): number {
    return this.indexes.get(position) ?? 0;
  }

  /** Returns undefined for a span of 1. */
  getSpan(first: number, last: number): number | undefined {
    const start = this.getIndex(first);
    let end = start + 1;
    while (this.positions[end] <= last) end += 1;
    return end - start > 1 ? end - start : undefined;
  }
}

export class CellUnit implements TextUnit {
  readonly kind = 'table_cell';
  readonly partName: string;
  readonly style: BlockStyle;
  writeTranslation?: (translation: RichText) => void;
  duplicates?: TextUnit[];
  private readonly styleIndex: number;

  constructor(
    readonly cell: Cell,
    readonly tableRef: TableRef,
    readonly mergedRange: CellRange | undefined,
    sheet: Worksheet,
    private readonly context: CellContext,
  ) {
    const { text, formula, element } = cell;
    this.partName = sheet.part.name;
    this.styleIndex = getNumber(element, 's') ?? 0;
    this.style = context.styles.getBlockStyle(this.styleIndex, !text, sheet.isRtl);
    if (text && !formula && !context.keptText.has(toComparisonKey(text.richText.text))) {
      this.writeTranslation = (translation) => context.writer.addTranslation(cell, translation);
    }
  }

  /** Computed on demand, since writing a translation never needs the text of a number. */
  get richText(): RichText {
    return this.cell.text?.richText ?? { text: this.formatValue(), codes: [] };
  }

  private formatValue(): string {
    const { element } = this.cell;
    const value = getText(findChild(element, 'x:v'));
    if (element.attributes.t === 'b') return isTrue(value) ? 'TRUE' : 'FALSE';
    if (element.attributes.t === 'd') return value.replace(/T00:00:00(\.0+)?Z?$/, '');
    const number = Number(value);
    if (!Number.isFinite(number)) return value;
    return this.context.styles.formatValue(number, this.styleIndex) || value;
  }
}

function hasValue({ text, element }: Cell): boolean {
  return (text ? text.richText.text : getText(findChild(element, 'x:v'))) !== '';
}

/** Each key is `row * COLUMN_COUNT + column` of the range's first cell. */
function readMergedRanges(sheet: Worksheet): Map<number, CellRange> {
  const ranges = getChildren(findChild(sheet.part.root, 'x:mergeCells')).flatMap(({ attributes }) =>
    parseCellRanges(attributes.ref),
  );
  return new Map(ranges.map((range) => [range.top * COLUMN_COUNT + range.left, range]));
}

/** Splits `cells` between rows, into groups of about `CELLS_PER_PAGE`. */
function splitIntoPages(cells: Cell[]): Cell[][] {
  if (cells.length === 0) return [[]];
  return splitBefore(
    cells,
    (cell, previous, page) => page.length >= CELLS_PER_PAGE && cell.row !== previous.row,
  );
}

/** Returns the units of each page of `sheet`. An empty sheet has one page without units. */
export function createCellUnits(sheet: Worksheet, context: CellContext): CellUnit[][] {
  const sheetCells = sheet.cells.filter(hasValue);
  const columns = new DenseAxis(sheetCells.map(({ column }) => column));
  const mergedRanges = readMergedRanges(sheet);
  return splitIntoPages(sheetCells).map((cells) => {
    const rows = new DenseAxis(cells.map(({ row }) => row));
    return cells.map((cell) => {
      const tableRef: TableRef = {
        table: 0,
        row: rows.getIndex(cell.row),
        col: columns.getIndex(cell.column),
      };
      const merge = mergedRanges.get(cell.row * COLUMN_COUNT + cell.column);
      if (merge) {
        tableRef.rowSpan = rows.getSpan(merge.top, merge.bottom);
        tableRef.colSpan = columns.getSpan(merge.left, merge.right);
      }
      return new CellUnit(cell, tableRef, merge, sheet, context);
    });
  });
}
