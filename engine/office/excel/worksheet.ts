import { fromCol } from '@borgar/fx';

import { readPartsByType, type Part } from '../package/relationships';
import {
  findChild,
  getChildren,
  getNumber,
  getText,
  isTrue,
  type XmlElement,
} from '../xml/xmlElement';
import { parseCellRanges, type CellPosition, type CellRange } from './cellRanges';
import { readCellText, type CellText } from './cellText';
import type { SharedStrings } from './sharedStrings';

/** A cell that holds a value. */
export interface Cell extends CellPosition {
  element: XmlElement;
  rowElement: XmlElement;
  formula: XmlElement | undefined;
  /** Set for text, whether typed in or the result of a formula. */
  text: CellText | undefined;
  sharedIndex: number | undefined;
}

export interface SheetTable {
  part: Part;
  range: CellRange;
  columns: XmlElement[];
  hasHeaderRow: boolean;
  hasTotalsRow: boolean;
}

export interface Worksheet {
  name: string;
  part: Part;
  cells: Cell[];
  tables: SheetTable[];
  isRtl: boolean;
}

const CELL_REFERENCE_PATTERN = /^\$?([A-Za-z]{1,3})/;

function readCell(
  element: XmlElement,
  { row, column, rowElement }: Pick<Cell, 'row' | 'column' | 'rowElement'>,
  sharedStrings: SharedStrings,
): Cell | undefined {
  const type = element.attributes.t;
  const value = findChild(element, type === 'inlineStr' ? 'x:is' : 'x:v');
  const formula = findChild(element, 'x:f');
  if (!value && !formula) return undefined;
  const indexText = type === 's' ? getText(value) : '';
  const sharedIndex = indexText === '' ? undefined : Number(indexText);
  let text: CellText | undefined;
  if (sharedIndex !== undefined) text = sharedStrings.addReference(sharedIndex);
  else if (type === 'inlineStr' && value) text = readCellText(value);
  else if (type === 'str') text = readCellText(element);
  return { row, column, rowElement, element, formula, text, sharedIndex };
}

/** Rows and cells may omit their reference, and then follow the previous one. */
function readCells(sheetRoot: XmlElement, sharedStrings: SharedStrings): Cell[] {
  const cells: Cell[] = [];
  let row = -1;
  for (const rowElement of getChildren(findChild(sheetRoot, 'x:sheetData'))) {
    row = (getNumber(rowElement, 'r') ?? row + 2) - 1;
    let column = -1;
    for (const element of getChildren(rowElement, 'x:c')) {
      const letters = CELL_REFERENCE_PATTERN.exec(element.attributes.r ?? '')?.[1];
      column = letters ? fromCol(letters) : column + 1;
      const cell = readCell(element, { row, column, rowElement }, sharedStrings);
      if (cell) cells.push(cell);
    }
  }
  return cells;
}

function readTables(sheetPart: Part): SheetTable[] {
  return readPartsByType(sheetPart, 'table').flatMap((part) =>
    parseCellRanges(part.root.attributes.ref).map((range) => ({
      part,
      range,
      columns: getChildren(findChild(part.root, 'x:tableColumns')),
      hasHeaderRow: getNumber(part.root, 'headerRowCount') !== 0,
      hasTotalsRow: (getNumber(part.root, 'totalsRowCount') ?? 0) > 0,
    })),
  );
}

export function readWorksheet(name: string, part: Part, sharedStrings: SharedStrings): Worksheet {
  return {
    name,
    part,
    cells: readCells(part.root, sharedStrings),
    tables: readTables(part),
    isRtl: isTrue(findChild(part.root, 'x:sheetViews', 'x:sheetView')?.attributes.rightToLeft),
  };
}
