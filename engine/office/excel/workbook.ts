import { AppError } from '../../../src/domain/errors';
import { A4_PAGE_SIZE, rotateSize } from '../../../src/domain/geometry';
import { getLanguageDirection } from '../../../src/domain/languages';
import { fitTextFrame, type TextFrame } from '../drawing/textFit';
import type { OfficeContent, OfficePage, TextUnit, WriteResult } from '../officeContent';
import { MAX_CELL_COUNT } from '../package/limits';
import { readPartById, readPartByType, readPartsByType, type Part } from '../package/relationships';
import { reportSharedUnits } from '../text/bilingualUnits';
import { findChild, getNumber, getChildren, isTrue } from '../xml/xmlElement';
import { CellFitter } from './cellFit';
import { CellStyles } from './cellStyles';
import { createCellUnits, type CellContext, type CellUnit } from './cellUnits';
import { CellWriter } from './cellWriter';
import { findKeptText } from './keptText';
import { pairSheets } from './pairSheets';
import { SharedStrings } from './sharedStrings';
import {
  readComments,
  readDrawingText,
  readFigures,
  readThreadedComments,
} from './sheetAnnotations';
import { setSheetDirection } from './sheetDirection';
import { readWorksheet, type Worksheet } from './worksheet';

interface SheetPage extends OfficePage {
  sheet: Worksheet;
  cellUnits: CellUnit[];
  chartLabels: TextUnit[];
  frames: TextFrame[];
}

function readSheets(workbookPart: Part, sharedStrings: SharedStrings): Worksheet[] {
  let cellCount = 0;
  return getChildren(findChild(workbookPart.root, 'x:sheets')).flatMap((entry) => {
    const id = entry.attributes['r:id'];
    // Hidden macro modules are listed as sheets without a part.
    if (!id) return [];
    const part = readPartById(workbookPart, id);
    if (!part) throw new AppError('damaged_file', `The sheet with r:id=${id} does not exist`);
    const sheet = readWorksheet(entry.attributes.name ?? '', part, sharedStrings);
    cellCount += sheet.cells.length;
    if (cellCount > MAX_CELL_COUNT) {
      throw new AppError('file_too_complex', `cellCount=${cellCount} exceeds ${MAX_CELL_COUNT}`);
    }
    return sheet;
  });
}

/** Names a part of a long sheet by its row numbers, such as `Orders (1001–2000)`. */
function getRowRangeLabel({ name }: Worksheet, cellUnits: CellUnit[]): string {
  const [first, last] = [cellUnits[0], cellUnits[cellUnits.length - 1]];
  return `${name} (${first.cell.row + 1}–${last.cell.row + 1})`;
}

/** Shapes, charts, pictures and comments follow the cells of the sheet's last page. */
function addAnnotations(page: SheetPage): void {
  const { part } = page.sheet;
  const drawings = readPartsByType(part, 'drawing');
  const graphics = drawings.map(readDrawingText);
  page.figures = drawings.flatMap((drawing) => readFigures(drawing, page.units.length));
  page.units = page.units.concat(
    graphics.flatMap(({ units }) => units),
    readComments(part),
    readThreadedComments(part),
  );
  page.chartLabels = graphics.flatMap(({ cachedLabels }) => cachedLabels);
  page.frames = graphics.flatMap(({ frames }) => frames);
}

function readSheetPages(sheet: Worksheet, context: CellContext): SheetPage[] {
  const orientation = findChild(sheet.part.root, 'x:pageSetup')?.attributes.orientation;
  const unitsByPage = createCellUnits(sheet, context);
  const pages = unitsByPage.map((cellUnits) => ({
    ...rotateSize(A4_PAGE_SIZE, orientation === 'landscape' ? 90 : 0),
    label: unitsByPage.length > 1 ? getRowRangeLabel(sheet, cellUnits) : sheet.name,
    units: cellUnits,
    figures: [],
    sheet,
    cellUnits,
    chartLabels: [],
    frames: [],
  }));
  addAnnotations(pages[pages.length - 1]);
  return pages;
}

/** A chart label follows the cell that it was copied from. One without a cell is a block. */
function attachChartLabels(pages: SheetPage[]): void {
  if (pages.every(({ chartLabels }) => chartLabels.length === 0)) return;
  const textUnits = pages.flatMap(({ cellUnits }) => cellUnits).filter(({ cell }) => cell.text);
  const unitsByText = new Map(textUnits.reverse().map((unit) => [unit.richText.text, unit]));
  for (const page of pages) {
    for (const label of page.chartLabels) {
      const cellUnit = unitsByText.get(label.richText.text);
      if (cellUnit) (cellUnit.duplicates ??= []).push(label);
      else page.units.push(label);
    }
  }
}

function setScriptFonts(
  { cellUnits }: SheetPage,
  { styles, writer }: CellContext,
  { targetLanguage }: WriteResult,
): void {
  for (const { cell } of cellUnits) {
    if (!writer.getTranslation(cell)) continue;
    const styleIndex = getNumber(cell.element, 's') ?? 0;
    const newIndex = styles.deriveScriptFont(styleIndex, targetLanguage);
    if (newIndex !== styleIndex) cell.element.attributes.s = String(newIndex);
  }
}

function fitCells(
  { sheet, cellUnits }: SheetPage,
  { styles, writer }: CellContext,
  result: WriteResult,
): void {
  const fitter = new CellFitter(sheet, styles);
  cellUnits.forEach((unit, index) => {
    const outcome = result.outcomes.get(unit);
    if (!outcome) return;
    const translation = writer.getTranslation(unit.cell);
    if (translation)
      Object.assign(outcome, fitter.fitCell(unit, cellUnits[index + 1], translation.text));
    else outcome.outcome = 'untranslated';
  });
}

export function readWorkbook(workbookPart: Part): OfficeContent {
  const sharedStrings = new SharedStrings(readPartByType(workbookPart, 'sharedStrings'));
  const uses1904Epoch = isTrue(findChild(workbookPart.root, 'x:workbookPr')?.attributes.date1904);
  const styles = new CellStyles(readPartByType(workbookPart, 'styles'), uses1904Epoch);
  const writer = new CellWriter(sharedStrings);
  const sheets = readSheets(workbookPart, sharedStrings);
  const context = { styles, writer, keptText: findKeptText(workbookPart, sheets) };
  const pages = sheets.flatMap((sheet) => readSheetPages(sheet, context));
  attachChartLabels(pages);

  async function finishTranslation(result: WriteResult): Promise<void> {
    const translatedPages = pages.filter((page) => result.translatedPages.has(page));
    const translatedSheets = [...new Set(translatedPages.map(({ sheet }) => sheet))];
    writer.writeCells(translatedSheets, result);
    for (const page of translatedPages) {
      setScriptFonts(page, context, result);
      fitCells(page, context, result);
      for (const frame of page.frames) await fitTextFrame(frame, result);
    }
    for (const sheet of translatedSheets) {
      setSheetDirection(sheet, getLanguageDirection(result.targetLanguage), context);
    }
    if (result.content === 'translated') return;
    const sharedPartNames = [sharedStrings.part, styles.part].flatMap((part) => part?.name ?? []);
    const pairing = { sheets, translatedSheets, sharedPartNames, language: result.targetLanguage };
    reportSharedUnits(await pairSheets(workbookPart, pairing), result);
  }

  return { pages, sheetCount: sheets.length, finishTranslation };
}
