import type { Block } from '../../../src/domain/blocks';
import { getBoxHeight, getBoxWidth, padBox, type Box } from '../../../src/domain/geometry';
import { containsBox } from '../../layout/boxes';
import { transformBox } from '../read/matrix';
import { getBlockBox } from './pageBackground';
import { createTextFrame, type TextFrame } from './textFrame';

const MAX_STROKE_THICKNESS_EM = 0.15;
/** The box of a scanned rule also spans its slope and its blur. */
const MAX_SCANNED_STROKE_THICKNESS_EM = 0.7;
const MIN_STROKE_THICKNESS_POINTS = 2;
const MAX_UNDERLINE_OFFSET_EM = 0.35;
const MAX_HIGHLIGHT_HEIGHT_EM = 1.8;
const MAX_OVERHANG_EM = 0.6;
const X_HEIGHT_EM = 0.5;

function isDecorationOf(
  { block, displayToFrame, lines, fontSize }: TextFrame,
  shape: Box,
): boolean {
  const box = transformBox(displayToFrame, shape);
  const overhang = MAX_OVERHANG_EM * fontSize;
  const line = lines.find(({ left, right, baseline }) => {
    const isOnLine =
      box[3] >= baseline - X_HEIGHT_EM * fontSize &&
      box[1] <= baseline + MAX_UNDERLINE_OFFSET_EM * fontSize;
    return isOnLine && box[0] >= left - overhang && box[2] <= right + overhang;
  });
  if (!line) return false;
  const maxThicknessEm =
    block.ocrSource === 'native' ? MAX_STROKE_THICKNESS_EM : MAX_SCANNED_STROKE_THICKNESS_EM;
  const isStroke =
    getBoxHeight(box) <= Math.max(MIN_STROKE_THICKNESS_POINTS, maxThicknessEm * fontSize);
  if (!isStroke) {
    const isHighlighted = block.codes.some(({ style }) => style?.highlight);
    return (
      isHighlighted &&
      getBoxWidth(box) > overhang / 2 &&
      getBoxHeight(box) <= MAX_HIGHLIGHT_HEIGHT_EM * fontSize
    );
  }
  // TeX draws an underscore as a short rule on the baseline.
  const isUnderscore =
    getBoxWidth(box) < fontSize &&
    box[0] > line.left &&
    box[2] < line.right &&
    box[3] <= line.baseline + 1;
  return isUnderscore || block.codes.some(({ style }) => style?.underline || style?.linkUrl);
}

/** Returns a test for the underlines and highlights of `blocks`, which go away with their text. */
export function createDecorationTest(blocks: Iterable<Block>): (shape: Box) => boolean {
  const frames = [...blocks].flatMap((block) => createTextFrame(block) ?? []);
  const entries = frames.map((frame) => ({
    frame,
    searchBox: padBox(getBlockBox(frame.block), frame.fontSize),
  }));
  return (shape) =>
    entries.some(
      ({ frame, searchBox }) => containsBox(searchBox, shape) && isDecorationOf(frame, shape),
    );
}
