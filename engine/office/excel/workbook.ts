import { AppError } from '../../../src/domain/errors';
import type { Size } from '../../../src/domain/geometry';
import { getLanguageDirection } from '../../../src/domain/languages';
import { fitTextFrame, type TextFrame } from '../drawing/textFit';
import type { OfficeContent, OfficePage, TextUnit, WriteResult } from '../officeContent';
import { MAX_CELL_COUNT } from '../package/limits';
import { readPartById, readPartByType, readPartsByType, type Part } from '../package/relationships';
import { reportSharedUnits } from '../text/bilingualUnits';
import { findChild, getChildren, isTrue } from '../xml/xmlElement';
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

/** A sheet has no size, so its page is A4, in points. */
const PORTRAIT_SIZE: Size = { width: 595, height: 842 };
const LANDSCAPE_SIZE: Size = { width: 842, height: 595 };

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
    ...(isLandscape ? LANDSCAPE_SIZE : PORTRAIT_SIZE),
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

export function readWorkbook(workbookPart: Part): OfficeContent {
  const sharedStrings = new SharedStrings(readPartByType(workbookPart, 'sharedStrings'));
  const uses1904Epoch = isTrue(findChild(workbookPart.root, 'x:workbookPr')?.attributes.date1904);
  const styles = new CellStyles(readPartByType(workbookPart, 'styles'), uses1904Epoch);
  const writer = new CellWriter(sharedStrings);
  const sheets = readSheets(workbookPart, sharedStrings);
  const keptText = findKeptText(workbookPart, sheets);
  const pages = sheets.map((sheet) => readSheetPage(sheet, { styles, writer, keptText }));
  attachChartLabels(pages);

  async function finishTranslation(result: WriteResult): Promise<void> {
    const translatedPages = pages.filter((page) => result.translatedPages.has(page));
    const translatedSheets = translatedPages.map(({ sheet }) => sheet);
    writer.writeCells(translatedSheets, result);
    for (const { sheet, frames, cellUnits } of translatedPages) {
      setSheetDirection(sheet, getLanguageDirection(result.targetLanguage), styles);
      for (const frame of frames) await fitTextFrame(frame, result);
      for (const unit of cellUnits.filter(({ cell }) => writer.rejectedCells.has(cell))) {
        Object.assign(result.outcomes.get(unit) ?? {}, { outcome: 'untranslated' });
      }
    }
    if (result.content === 'translated') return;
    const sharedPartNames = [sharedStrings.part, styles.part].flatMap((part) => part?.name ?? []);
    const pairing = { sheets, translatedSheets, sharedPartNames, language: result.targetLanguage };
    reportSharedUnits(await pairSheets(workbookPart, pairing), result);
  }

  return { pages, finishTranslation };
}
