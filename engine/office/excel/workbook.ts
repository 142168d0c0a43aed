import { AppError } from '../../../src/domain/errors';
import { A4_PAGE_SIZE, rotateSize } from '../../../src/domain/geometry';
import { getLanguageDirection } from '../../../src/domain/languages';
import { fitTextFrame, type TextFrame } from '../drawing/textFit';
import type { OfficeContent, OfficePage, TextUnit, WriteResult } from '../officeContent';
import { MAX_CELL_COUNT } from '../package/limits';
import { readPartById, readPartByType, readPartsByType, type Part } from '../package/relationships';
import { reportSharedUnits } from '../text/bilingualUnits';
import { findChild, getChildren, isTrue } from '../xml/xmlElement';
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

function readSheetPage(sheet: Worksheet, context: CellContext): SheetPage {
  const { part } = sheet;
  const cellUnits = createCellUnits(sheet, context);
  const drawings = readPartsByType(part, 'drawing');
  const graphics = drawings.map(readDrawingText);
  const isLandscape = findChild(part.root, 'x:pageSetup')?.attributes.orientation === 'landscape';
  return {
    ...rotateSize(A4_PAGE_SIZE, isLandscape ? 90 : 0),
    label: sheet.name,
    units: [
      ...cellUnits,
      ...graphics.flatMap(({ units }) => units),
      ...readComments(part),
      ...readThreadedComments(part),
    ],
    figures: drawings.flatMap((drawing) => readFigures(drawing, cellUnits.length)),
    sheet,
    cellUnits,
    chartLabels: graphics.flatMap(({ cachedLabels }) => cachedLabels),
    frames: graphics.flatMap(({ frames }) => frames),
  };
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
  const pages = sheets.map((sheet) => readSheetPage(sheet, context));
  attachChartLabels(pages);

  async function finishTranslation(result: WriteResult): Promise<void> {
    const translatedPages = pages.filter((page) => result.translatedPages.has(page));
    const translatedSheets = translatedPages.map(({ sheet }) => sheet);
    writer.writeCells(translatedSheets, result);
    for (const page of translatedPages) {
      const { sheet, frames } = page;
      fitCells(page, context, result);
      setSheetDirection(sheet, getLanguageDirection(result.targetLanguage), styles);
      for (const frame of frames) await fitTextFrame(frame, result);
    }
    if (result.content === 'translated') return;
    const sharedPartNames = [sharedStrings.part, styles.part].flatMap((part) => part?.name ?? []);
    const pairing = { sheets, translatedSheets, sharedPartNames, language: result.targetLanguage };
    reportSharedUnits(await pairSheets(workbookPart, pairing), result);
  }

  return { pages, finishTranslation };
}
