import writeXlsxFile, { type CellObject, type Row } from 'write-excel-file/universal-single-thread';

import { AppError } from '../../../src/domain/errors';
import type { Direction } from '../../../src/domain/languages';
import { markLineDirection } from '../../text/txt/plainText';
import { measureColumn } from '../outline/buildTables';
import {
  getMarkedText,
  getParagraphText,
  getPhysicalAlignment,
  isCellOrigin,
  type Outline,
  type OutlineCell,
  type OutlineParagraph,
  type OutlineTable,
} from '../outline/outline';
import { COLORS, FONT_NAME, getFontSize } from '../pageStyle';
import { findDecimalSeparator, isIdentifierColumn, parseCellNumber } from './cellNumbers';
import { createSheetNames } from './sheetNames';

interface SheetContent {
  name: string;
  data: Row[];
  /** In characters. */
  columnWidths: number[];
  direction: Direction;
  hasHeaderRow: boolean;
}

const FONT_SIZE = 10;
const TEXT_SHEET_WIDTH_CHARACTERS = 120;
/** Bold letters and capitals are wider than average. */
const COLUMN_WIDTH_FACTOR = 1.15;
/** Excel refuses a file with more characters in one cell. */
const MAX_CELL_LENGTH = 32767;
const TEXT_FORMAT = '@';
/** Excel shows a longer value in the text format as a row of # signs. */
const MAX_TEXT_FORMAT_LENGTH = 255;

function getCellText({ paragraphs }: Pick<OutlineCell, 'paragraphs'>): string {
  return paragraphs
    .map((paragraph) => markLineDirection(getMarkedText(paragraph), paragraph.direction))
    .join('\n');
}

function getCellStyle([paragraph]: OutlineParagraph[]): CellObject {
  if (!paragraph) return {};
  const alignment = getPhysicalAlignment(paragraph);
  const startSide = paragraph.direction === 'rtl' ? 'right' : 'left';
  const isBold = paragraph.headingLevel !== null || paragraph.runs.every((run) => run.bold);
  return {
    wrap: true,
    alignVertical: 'top',
    align: alignment === 'justify' ? startSide : alignment,
    fontWeight: isBold ? 'bold' : undefined,
    fontSize: Math.round(getFontSize(paragraph, FONT_SIZE)),
  };
}

/** The text format keeps `=1+1` and `007` as they are, also after the cell is edited. */
function createTextValue(text: string): CellObject {
  if (!text) return {};
  if (text.length > MAX_CELL_LENGTH) {
    throw new AppError('file_too_complex', `cellLength=${text.length} exceeds ${MAX_CELL_LENGTH}`);
  }
  return {
    type: String,
    value: text,
    format: text.length <= MAX_TEXT_FORMAT_LENGTH ? TEXT_FORMAT : undefined,
  };
}

function createTableSheet(table: OutlineTable, name: string, outline: Outline): SheetContent {
  const { grid, direction, hasHeaderRow } = table;
  const texts = grid.map((cells) => cells.map(getCellText));
  const separator = findDecimalSeparator(texts.flat(), outline.sourceLanguage);
  const identifierColumns = grid[0].map((_, col) =>
    isIdentifierColumn(texts.map((rowTexts) => rowTexts[col])),
  );

  function createCell(cell: OutlineCell, row: number, col: number): CellObject | null {
    if (!isCellOrigin(cell, row, col)) return null;
    const number = identifierColumns[col] ? null : parseCellNumber(texts[row][col], separator);
    return {
      ...getCellStyle(cell.paragraphs),
      borderStyle: 'thin',
      borderColor: COLORS.border,
      backgroundColor: hasHeaderRow && row === 0 ? COLORS.headerRowFill : undefined,
      rowSpan: cell.rowSpan > 1 ? cell.rowSpan : undefined,
      columnSpan: cell.colSpan > 1 ? cell.colSpan : undefined,
      ...(number ? { ...number, type: Number, align: 'right' } : createTextValue(texts[row][col])),
    } as CellObject;
  }

  const data = grid.map((cells, row) => cells.map((cell, col) => createCell(cell, row, col)));
  const columnWidths = grid[0].map((_, col) =>
    Math.ceil(measureColumn(grid, col).preferred * COLUMN_WIDTH_FACTOR),
  );
  return { name, data, columnWidths, direction, hasHeaderRow };
}

/** Holds all text outside tables: a row for each paragraph, and a column for each language. */
function createTextSheet(rows: OutlineParagraph[][], { title, direction }: Outline): SheetContent {
  const columnCount = rows.some((row) => row.length > 1) ? 2 : 1;
  const data = rows.map((row) =>
    row.map(
      (paragraph) =>
        ({
          ...getCellStyle([paragraph]),
          ...createTextValue(getCellText({ paragraphs: [paragraph] })),
        }) as CellObject,
    ),
  );
  const columnWidths = Array<number>(columnCount).fill(TEXT_SHEET_WIDTH_CHARACTERS / columnCount);
  return { name: title, data, columnWidths, direction, hasHeaderRow: false };
}

function createSheets(outline: Outline): SheetContent[] {
  const tableSheets: SheetContent[] = [];
  const textRows: OutlineParagraph[][] = [];
  let heading: string | null = null;

  function addTextRow(paragraphs: OutlineParagraph[]): void {
    if (paragraphs[0].headingLevel) heading = getParagraphText(paragraphs[0]);
    textRows.push(paragraphs);
  }

  for (const { label, headers, elements, footers } of outline.sections) {
    for (const element of [...headers, ...elements, ...footers]) {
      if (element.type === 'paragraph') addTextRow([element]);
      if (element.type !== 'table') continue;
      if (element.role === 'data')
        tableSheets.push(createTableSheet(element, label ?? heading ?? outline.title, outline));
      else for (const cells of element.grid) addTextRow(cells.flatMap((cell) => cell.paragraphs));
    }
  }
  const needsTextSheet = textRows.length > 0 || tableSheets.length === 0;
  return needsTextSheet ? [...tableSheets, createTextSheet(textRows, outline)] : tableSheets;
}

export async function writeXlsx(outline: Outline): Promise<Uint8Array> {
  const contents = createSheets(outline);
  const names = createSheetNames(contents.map(({ name }) => name));
  const sheets = contents.map(({ data, columnWidths, direction, hasHeaderRow }, index) => ({
    sheet: names[index],
    data,
    columns: columnWidths.map((width) => ({ width })),
    rightToLeft: direction === 'rtl',
    stickyRowsCount: hasHeaderRow ? 1 : undefined,
  }));
  const file = writeXlsxFile(sheets, { fontFamily: FONT_NAME, fontSize: FONT_SIZE });
  return new Uint8Array(await file.toArrayBuffer());
}
