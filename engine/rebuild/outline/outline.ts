/** A document as every rebuilt format receives it: structure and final text. Lengths are in points. */
import type { BlockStyle } from '../../../src/domain/blocks';
import type { Box, Size } from '../../../src/domain/geometry';
import type { EncodedImage } from '../../../src/domain/images';
import type { Direction, LanguageCode } from '../../../src/domain/languages';
import type { InlineStyle } from '../../../src/domain/richText';
import { getSum } from '../../layout/statistics';

export interface OutlineRun extends InlineStyle {
  /** Holds only characters that XML allows. `\n` is a line break. */
  text: string;
}

export interface OutlineParagraph {
  type: 'paragraph';
  runs: OutlineRun[];
  direction: Direction;
  language: LanguageCode | null;
  alignment: NonNullable<BlockStyle['alignment']>;
  /** From 1 to 6. */
  headingLevel: number | null;
  /** The marker is empty for the translation below a list item. */
  list: { marker: string; level: number } | null;
  isTranslation: boolean;
  /** The block that the paragraph shows, with its position and size in the source. */
  origin: { pageIndex: number; anchor: string; container: Box | null; fontSize: number | null };
  bbox: Box | null;
}

export interface OutlineCell {
  row: number;
  col: number;
  rowSpan: number;
  colSpan: number;
  paragraphs: OutlineParagraph[];
}

export interface OutlineTable {
  type: 'table';
  /** `layout` is an invisible table that holds columns, or paragraphs beside their translations. */
  role: 'data' | 'layout';
  direction: Direction;
  /** The cell that covers each position, in reading order. A merged cell appears in each of its own. */
  grid: OutlineCell[][];
  /** Fractions of the table's width. */
  columnWidths: number[];
  hasHeaderRow: boolean;
  /** The typical size of the text, for a table with a source position. */
  sourceFontSize?: number;
  bbox: Box | null;
}

export interface OutlineImage extends Size {
  type: 'image';
  image: EncodedImage;
  isCentered?: boolean;
  bbox: Box | null;
}

export type OutlineElement = OutlineParagraph | OutlineTable | OutlineImage;

/** A page, sheet or slide of the source, or all of a source that has none. */
export interface OutlineSection extends Size {
  label: string | null;
  headers: OutlineParagraph[];
  footers: OutlineParagraph[];
  elements: OutlineElement[];
}

export interface Outline {
  title: string;
  direction: Direction;
  language: LanguageCode | null;
  sourceLanguage: LanguageCode | null;
  /** True if the text runs against the direction of the source. */
  isMirrored: boolean;
  paperScale: number;
  sections: OutlineSection[];
}

export function getParagraphText({ runs }: OutlineParagraph): string {
  return runs.map((run) => run.text).join('');
}

/** Returns the text with its list marker, for formats that have no lists. */
export function getMarkedText(paragraph: OutlineParagraph): string {
  const text = getParagraphText(paragraph);
  return paragraph.list?.marker ? `${paragraph.list.marker} ${text}` : text;
}

export function isCellOrigin(cell: OutlineCell, row: number, col: number): boolean {
  return cell.row === row && cell.col === col;
}

/** Returns the cells that start in `row`. */
export function getRowCells({ grid }: OutlineTable, row: number): OutlineCell[] {
  return grid[row].filter((cell, col) => isCellOrigin(cell, row, col));
}

/** Returns the fraction of the table's width that the columns from `start` up to `end` take. */
export function sumColumnWidths(
  { columnWidths }: OutlineTable,
  start: number,
  end: number,
): number {
  return getSum(columnWidths.slice(start, end));
}

export function listParagraphs(elements: OutlineElement[]): OutlineParagraph[] {
  return elements.flatMap((element) => {
    if (element.type !== 'table') return element.type === 'paragraph' ? [element] : [];
    return element.grid.flatMap((_, row) =>
      getRowCells(element, row).flatMap((cell) => cell.paragraphs),
    );
  });
}

/** Returns the side of the page that the lines of `paragraph` keep to. */
export function getPhysicalAlignment({
  alignment,
  direction,
}: OutlineParagraph): 'left' | 'center' | 'right' | 'justify' {
  if (alignment === 'center' || alignment === 'justify') return alignment;
  return (alignment === 'start') === (direction === 'ltr') ? 'left' : 'right';
}
