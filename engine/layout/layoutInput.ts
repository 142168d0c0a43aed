import type { OcrSource } from '../../src/domain/blocks';
import type { Box, Size } from '../../src/domain/geometry';
import type { InlineStyle } from '../../src/domain/richText';

export interface InputWord {
  /** In logical order. */
  text: string;
  bbox: Box;
  /** False where no space separates it from the next word: CJK, Thai, a style change. */
  hasSpaceAfter: boolean;
  /** In points. OCR estimates it from the height of the line. */
  fontSize: number;
  style: InlineStyle;
  /** From 0 to 100; null for PDF text and ML Kit. */
  confidence: number | null;
  /** True for a number that OCR may have misread. */
  isUncertain?: boolean;
  /** Set for PDF fonts that suggest code or a formula. */
  fontClass?: 'monospace' | 'math';
}

/** Words on one baseline. A line may cross table cells or columns; the analysis splits it. */
export interface InputLine {
  /** In logical order. */
  words: InputWord[];
  bbox: Box;
  /** Distance from the top of the text, in its own orientation, to the baseline. */
  ascent: number;
  /** Clockwise, in degrees. */
  angle: number;
}

/** What OCR or a PDF's text layer found on a page. Everything is in points, in any order. */
export interface LayoutInput extends Size {
  lines: InputLine[];
  /** Thin horizontal and vertical strokes. */
  rules: Box[];
  /** Filled rectangles, such as the shading of table cells. */
  fills: Box[];
  /** Images, drawings, stamps and signatures. */
  graphics: Box[];
  ocrSource: OcrSource;
}
