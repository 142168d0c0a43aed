/** A cell cuts its text off at the next cell with a value, so longer text shrinks or wraps. */
import type { Outcome } from '../officeContent';
import { findChild, getChildren, getNumber, type XmlElement } from '../xml/xmlElement';
import { COLUMN_COUNT } from './cellRanges';
import type { CellStyles } from './cellStyles';
import type { CellUnit } from './cellUnits';
import type { Worksheet } from './worksheet';

/** Column widths count digits of the default font, which is 11 points in size. */
const DEFAULT_COLUMN_WIDTH = 8.43;
const DEFAULT_FONT_SIZE = 11;

/** Text that can spill over more empty cells than this needs no fitting. */
const MAX_SPILL_COLUMN_COUNT = 32;
const MIN_SHRINK_SCALE = 0.7;

/** In points. */
const MAX_ROW_HEIGHT = 409;
const LINE_HEIGHT_EM = 1.35;
/** Wrapped lines end at a word, before the edge of the cell. */
const LINE_FILL_FRACTION = 0.85;

/** In digit widths. */
const AVERAGE_CHARACTER_WIDTH = 0.95;
const WIDE_CHARACTER_WIDTH = 2;
const WIDE_CHARACTER_PATTERN = /[\u2e80-\ud7af\uff00-\uff60]/g;

/** An estimate is enough: Excel measures the text itself when it shrinks or wraps it. */
function estimateWidth(text: string, fontSize: number): number {
  const wideCount = text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0;
  const width =
    (text.length - wideCount) * AVERAGE_CHARACTER_WIDTH + wideCount * WIDE_CHARACTER_WIDTH;
  return (width * fontSize) / DEFAULT_FONT_SIZE;
}

/** Not every program measures a row when it opens the file, so `height` is written, in points. */
function growRow(row: XmlElement, height: number): void {
  const newHeight = Math.min(Math.ceil(height), MAX_ROW_HEIGHT);
  if (newHeight > (getNumber(row, 'ht') ?? 0)) row.attributes.ht = String(newHeight);
}

export class CellFitter {
  private readonly columnWidths: number[] = [];
  private readonly defaultColumnWidth: number;

  constructor(
    sheet: Worksheet,
    private readonly styles: CellStyles,
  ) {
    const { root } = sheet.part;
    this.defaultColumnWidth =
      getNumber(findChild(root, 'x:sheetFormatPr'), 'defaultColWidth') ?? DEFAULT_COLUMN_WIDTH;
    for (const columns of getChildren(findChild(root, 'x:cols'))) {
      const end = Math.min(getNumber(columns, 'max') ?? 0, COLUMN_COUNT);
      for (
        let column = Math.max(getNumber(columns, 'min') ?? 1, 1) - 1;
        column < end;
        column += 1
      ) {
        this.columnWidths[column] = getNumber(columns, 'width') ?? this.defaultColumnWidth;
      }
    }
  }

  /** Restyles the cell of `unit` if `text` would be cut off. `next` is the unit after it. */
  fitCell(
    { cell, mergedRange, richText }: CellUnit,
    next: CellUnit | undefined,
    text: string,
  ): Outcome | undefined {
    const nextColumn = next?.cell.row === cell.row ? next.cell.column : Infinity;
    const lastColumn = mergedRange?.right ?? nextColumn - 1;
    if (lastColumn - cell.column > MAX_SPILL_COLUMN_COUNT) return undefined;
    const styleIndex = getNumber(cell.element, 's') ?? 0;
    const { fontSize = DEFAULT_FONT_SIZE, isFitted } = this.styles.getTextLayout(styleIndex);
    const availableWidth = Math.max(
      this.getWidth(cell.column, lastColumn),
      estimateWidth(richText.text, fontSize),
    );
    const textWidth = estimateWidth(text, fontSize);
    const scale = availableWidth / textWidth;
    const cellWidth = this.getWidth(cell.column, cell.column);
    // A hidden column has no width.
    if (isFitted || scale >= 1 || cellWidth === 0) return undefined;

    const isSpilling = !mergedRange && lastColumn > cell.column;
    // The row of a merged cell never grows, and a run with properties ignores the font of its cell.
    const hasRunFonts = richText.codes.length > 0 || cell.text?.baseFormat.properties !== undefined;
    const canShrink =
      mergedRange !== undefined || (scale >= MIN_SHRINK_SCALE && !(isSpilling && hasRunFonts));
    // Both alignments confine the text to its own cell, so text that spills gets a smaller font.
    const newIndex =
      canShrink && isSpilling
        ? this.styles.deriveFontSize(styleIndex, Math.max(1, Math.floor(fontSize * scale)))
        : this.styles.deriveStyle(styleIndex, canShrink ? { shrinkToFit: '1' } : { wrapText: '1' });
    if (newIndex === styleIndex) return { outcome: 'overflowed', scale: 1 };
    cell.element.attributes.s = String(newIndex);
    if (canShrink) return { outcome: 'scaled', scale: Math.round(scale * 100) / 100 };
    const lineCount = Math.ceil(textWidth / (cellWidth * LINE_FILL_FRACTION));
    growRow(cell.rowElement, lineCount * fontSize * LINE_HEIGHT_EM);
    return undefined;
  }

  private getWidth(firstColumn: number, lastColumn: number): number {
    let width = 0;
    for (let column = firstColumn; column <= lastColumn; column += 1) {
      width += this.columnWidths[column] ?? this.defaultColumnWidth;
    }
    return width;
  }
}
