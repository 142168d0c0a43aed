/**
 * What every reader yields and every writer consumes. Boxes are in points on the page as
 * displayed, that is after its rotation and crop box.
 */
import type { BlockDirection } from './direction';
import type { Box, Size } from './geometry';
import type { RichText } from './richText';

export type BlockKind = 'heading' | 'paragraph' | 'table_cell' | 'header' | 'footer' | 'list_item';

/** `native` is text that the file itself holds. */
export type OcrSource = 'device' | 'cloud' | 'native';

/** `col` 0 is the first column in reading order; `table` is unique within the page. */
export interface TableRef {
  table: number;
  row: number;
  col: number;
  rowSpan?: number;
  colSpan?: number;
}

export interface BlockStyle {
  /** In points. */
  fontSize?: number;
  bold?: boolean;
  italic?: boolean;
  /** `#rrggbb`. */
  color?: string;
  /** Relative to the block's own direction. The default is `start`. */
  alignment?: 'start' | 'center' | 'end' | 'justify';
  /** 1 is the highest. */
  headingLevel?: number;
  /** The bullet or number of a list item, such as `•` or `2.`. It is not part of the text. */
  listMarker?: string;
  /** `#rrggbb`; set if it differs from `color`. */
  listMarkerColor?: string;
  /** 0 is the outermost. */
  listLevel?: number;
}

export interface BlockWord {
  /** Offsets into the block's text. */
  start: number;
  end: number;
  bbox: Box;
  /** True for a number that OCR may have misread. */
  isUncertain?: boolean;
}

export interface BlockLine {
  bbox: Box;
  /** Distance from the top of the text, in its own orientation, to the baseline. */
  ascent: number;
  /** In logical order. */
  words: BlockWord[];
}

/** Where a block of a PDF or a scan lies. */
export interface BlockGeometry {
  lines: BlockLine[];
  /** The column or table cell that holds the block. */
  container: Box;
  /** Clockwise rotation of the text on the displayed page, in degrees. */
  angle: number;
  markerBox?: Box;
}

export interface Block extends RichText {
  /** Identifies the block in its source file. Unique within the page; the reader defines it. */
  anchor: string;
  kind: BlockKind;
  /** Null in formats without fixed positions. */
  bbox: Box | null;
  geometry: BlockGeometry | null;
  tableRef: TableRef | null;
  direction: BlockDirection;
  style: BlockStyle;
  ocrSource: OcrSource;
  /** From 0 to 100; null if the source gives none. */
  confidence: number | null;
  /** False for text that must stay as it is: formulas, code, keys of spreadsheet lookups. */
  isTranslatable: boolean;
  /** True if this continues an earlier paragraph, across a column or page break and footnotes. */
  continuesPrevious: boolean;
}

export interface TableLayout {
  table: number;
  bbox: Box;
  /** Ascending x and y coordinates of the cell boundaries, outer ones included. */
  columnEdges: number[];
  rowEdges: number[];
}

/** The structure of a PDF or scanned page, apart from its text. */
export interface PageLayout {
  /** Groups of text columns that stand side by side, each group from left to right. */
  columnGroups: Box[][];
  tables: TableLayout[];
  rules: Box[];
  /** Images and drawings that text must not cover. */
  graphics: Box[];
}

/** An embedded picture of a format without fixed positions. Its size is in points. */
export interface Figure extends Size {
  anchor: string;
  /** The figure stands before the page's block at this index. */
  blockIndex: number;
}

export interface PageContent {
  /** In reading order. */
  blocks: Block[];
  layout: PageLayout | null;
  figures: Figure[];
}

export interface BlockPair {
  source: Block;
  /** Null if the block has no translation. */
  translation: RichText | null;
}

/** The part of a pair that identifies its text in the source file. */
export interface TextPair {
  source: Pick<Block, 'anchor' | 'text' | 'isTranslatable'>;
  translation: RichText | null;
}

export interface TextPage {
  pageIndex: number;
  pairs: TextPair[];
}

/** One page as the writers receive it. Its size is in points. */
export interface TranslatedPage extends Size {
  pageIndex: number;
  label: string | null;
  layout: PageLayout | null;
  figures: Figure[];
  pairs: BlockPair[];
}
