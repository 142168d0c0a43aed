import type { Box } from '../../src/domain/geometry';
import type { Direction } from '../../src/domain/languages';
import type { Rules } from './rules';

/** What the steps of the analysis know about a page, in the coordinates of one frame. */
export interface PageContext {
  pageBox: Box;
  direction: Direction;
  bodyFontSize: number;
  /** True if sizes and positions are estimates, which need wider tolerances. */
  isOcr: boolean;
  /** True if the page's monospace text is source code. */
  hasCode: boolean;
  rules: Rules;
  /** Shaded or framed areas that hold text, the smallest first. */
  panels: Box[];
  /** Graphics that hold no text. */
  obstacles: Box[];
}

const NATIVE_SIZE_RATIO = 1.08;
const OCR_SIZE_RATIO = 1.35;
const NATIVE_EDGE_TOLERANCE_EM = 0.2;
const OCR_EDGE_TOLERANCE_EM = 0.45;

export function isSameFontSize({ isOcr }: PageContext, first: number, second: number): boolean {
  const ratio = Math.max(first, second) / Math.min(first, second);
  return ratio <= (isOcr ? OCR_SIZE_RATIO : NATIVE_SIZE_RATIO);
}

/** Returns the distance in points up to which two edges of text count as aligned. */
export function getEdgeTolerance({ isOcr }: PageContext, fontSize: number): number {
  return fontSize * (isOcr ? OCR_EDGE_TOLERANCE_EM : NATIVE_EDGE_TOLERANCE_EM);
}
