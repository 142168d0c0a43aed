/** Slides whose shapes have their final boxes. Lengths are in points. */
import type { BlockReport } from '../../../src/domain/exports';
import type { Box, Size } from '../../../src/domain/geometry';
import { getLineHeight, layOutLines } from '../../typesetting/lineLayout';
import type { Typesetter } from '../../typesetting/typesetter';
import {
  sumColumnWidths,
  type OutlineImage,
  type OutlineParagraph,
  type OutlineTable,
} from '../outline/outline';
import { COLORS, getListIndent } from '../pageStyle';
import { shapeOutlineParagraph } from '../typesetParagraph';

export interface TextShape {
  type: 'text';
  box: Box;
  paragraphs: OutlineParagraph[];
  fontSize: number;
  /** In points after each paragraph. */
  spacing: number;
  isTitle: boolean;
}

export interface TableShape {
  type: 'table';
  box: Box;
  table: OutlineTable;
  fontSize: number;
  rowHeights: number[];
}

export type SlideShape =
  TextShape | TableShape | { type: 'image'; box: Box; element: OutlineImage };

export interface Deck extends Size {
  slides: SlideShape[][];
  /** The blocks whose text had to shrink, or did not fit. */
  fitReports: BlockReport[];
}

export const SLIDE_CELL_PADDING = 3;

const SINGLE_LINE_HEIGHT_EM = 1.2;
/** PowerPoint's single spacing is tighter than the 1.3 em of the typesetter's fonts. */
const LINE_HEIGHT_FACTOR = SINGLE_LINE_HEIGHT_EM / 1.3;
const FONT_SCALE_STEP = 0.92;

export async function measureText(
  typesetter: Typesetter,
  paragraphs: OutlineParagraph[],
  width: number,
  fontSize: number,
): Promise<number> {
  let height = 0;
  for (const paragraph of paragraphs) {
    const shaped = await shapeOutlineParagraph(typesetter, paragraph, COLORS.text);
    const lines = layOutLines(shaped, {
      fontSize,
      width: Math.max(width - getListIndent(paragraph), fontSize),
    });
    height += lines.length * getLineHeight(lines, fontSize) * LINE_HEIGHT_FACTOR;
  }
  return height;
}

export async function measureRows(
  typesetter: Typesetter,
  table: OutlineTable,
  width: number,
  fontSize: number,
): Promise<number[]> {
  const rowHeights: number[] = [];
  for (const cells of table.grid) {
    let height = fontSize * SINGLE_LINE_HEIGHT_EM;
    for (const { col, colSpan, rowSpan, paragraphs } of new Set(cells)) {
      const textWidth = sumColumnWidths(table, col, col + colSpan) * width - 2 * SLIDE_CELL_PADDING;
      height = Math.max(
        height,
        (await measureText(typesetter, paragraphs, textWidth, fontSize)) / rowSpan,
      );
    }
    rowHeights.push(height + 2 * SLIDE_CELL_PADDING);
  }
  return rowHeights;
}

/** Returns the largest scale from 1 down to `minScale` at which the height is at most `maxHeight`. */
export async function findFittingScale(
  measureHeight: (scale: number) => Promise<number>,
  maxHeight: number,
  minScale: number,
): Promise<{ scale: number; fits: boolean }> {
  for (let scale = 1; ; scale = Math.max(scale * FONT_SCALE_STEP, minScale)) {
    const fits = (await measureHeight(scale)) <= maxHeight;
    if (fits || scale === minScale) return { scale, fits };
  }
}
