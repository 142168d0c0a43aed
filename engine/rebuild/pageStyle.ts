/** The style that all rebuilt documents share. Lengths are in points. */
import { A4_PAGE_SIZE, rotateSize, type Size } from '../../src/domain/geometry';
import { HALF_POINTS_PER_POINT, TWIPS_PER_POINT } from '../office/word/wordSchema';
import type { OutlineParagraph, OutlineSection, OutlineTable } from './outline/outline';

/** The author in the metadata, which would otherwise be the name of a library. */
export const APPLICATION_NAME = 'Twinleaf';

/** Office installs it everywhere, with Latin, Cyrillic, Greek, Arabic and Hebrew letters. */
export const FONT_NAME = 'Arial';

export const COLORS = {
  text: '#1b1f24',
  secondaryText: '#5a626c',
  /** Sets an interleaved translation apart from its source. */
  translation: '#1d4f91',
  link: '#0b57d0',
  border: '#c4cad1',
  headerRowFill: '#eef1f4',
};

export const BODY_FONT_SIZE = 10.5;
export const TABLE_FONT_SIZE = 9;
const MIN_TABLE_FONT_SIZE = 7;
export const MARGIN_FONT_SIZE = 8.5;
export const HEADING_FONT_SIZES = [20, 15, 12.5, 11.5, 10.5, 10.5];

export const PAGE_MARGIN = 54;
/** From the edge of the paper to a header or footer. */
export const MARGIN_TEXT_OFFSET = 28;
export const PARAGRAPH_SPACING = 6;
export const LIST_ITEM_SPACING = 3;
export const HEADING_SPACING = 12;
export const LIST_INDENT = 22;
export const CELL_PADDING = { horizontal: 5, vertical: 3 };
export const BORDER_WIDTH = 0.5;

/** A wider table continues in a further table, since its columns would be unreadable. */
export const MAX_PAGE_COLUMN_COUNT = 14;
export const MAX_PORTRAIT_COLUMN_COUNT = 7;
const LETTER_PAGE_SIZE: Size = { width: 612, height: 792 };

export function getPaperSize(section: OutlineSection): Size {
  const isLetter = Math.round(Math.min(section.width, section.height)) === LETTER_PAGE_SIZE.width;
  const hasWideTable = section.elements.some(
    (element) =>
      element.type === 'table' &&
      !element.bbox &&
      element.columnWidths.length > MAX_PORTRAIT_COLUMN_COUNT,
  );
  const isLandscape = hasWideTable || section.width > section.height;
  return rotateSize(isLetter ? LETTER_PAGE_SIZE : A4_PAGE_SIZE, isLandscape ? 90 : 0);
}

export function getTextArea({ width, height }: Size): Size {
  return { width: width - 2 * PAGE_MARGIN, height: height - 2 * PAGE_MARGIN };
}

export function getFontSize({ headingLevel }: OutlineParagraph, bodyFontSize: number): number {
  if (!headingLevel) return bodyFontSize;
  return (HEADING_FONT_SIZES[headingLevel - 1] * bodyFontSize) / BODY_FONT_SIZE;
}

/** A table from a page keeps its small print, which its columns were made for. */
export function getTableFontSize({ role, sourceFontSize }: OutlineTable): number {
  if (role === 'layout') return BODY_FONT_SIZE;
  return Math.min(
    Math.max(Math.floor(sourceFontSize ?? Infinity), MIN_TABLE_FONT_SIZE),
    TABLE_FONT_SIZE,
  );
}

export function getListIndent({ list }: OutlineParagraph): number {
  return list ? (list.level + 1) * LIST_INDENT : 0;
}

/** Scales `size` down, never up, to fit `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(1, bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

export function toHalfPoints(points: number): number {
  return Math.round(points * HALF_POINTS_PER_POINT);
}

export function toTwips(points: number): number {
  return Math.round(points * TWIPS_PER_POINT);
}
