import type { Block, BlockGeometry, BlockLine } from '../../../src/domain/blocks';
import {
  getBoxCenter,
  getBoxHeight,
  getBoxWidth,
  mergeBoxes,
  type Box,
} from '../../../src/domain/geometry';
import type { Direction } from '../../../src/domain/languages';
import { isQuarterTurn } from '../../layout/frames';
import { getBaseDirection } from '../../layout/segment';
import { getMedian } from '../../layout/statistics';
import { createRotation, transformBox, transformPoint, type Matrix } from '../read/matrix';

export interface FrameLine {
  left: number;
  right: number;
  baseline: number;
}

/** The geometry of a block in frame space: display space, rotated so that the text is upright. */
export interface TextFrame {
  block: Block;
  angle: number;
  frameToDisplay: Matrix;
  displayToFrame: Matrix;
  direction: Direction;
  fontSize: number;
  lines: FrameLine[];
  /** From the first line's ascenders to the last line's descenders, without the list marker. */
  box: Box;
  markerBox: Box | null;
  container: Box;
  /** True if a row of dots follows the text, as in a table of contents. */
  hasLeader: boolean;
}

export const NOMINAL_ASCENT_EM = 0.75;
export const NOMINAL_DESCENT_EM = 0.2;
const FONT_SIZE_PER_LINE_HEIGHT = 0.85;
const MIN_FONT_SIZE_POINTS = 1;

/** The box of a tilted line is only its bounds, so its length is derived from the font size. */
function toFrameLine(line: BlockLine, angle: number, fontSize: number): FrameLine {
  const displayToFrame = createRotation(-angle);
  if (isQuarterTurn(angle)) {
    const [left, top, right] = transformBox(displayToFrame, line.bbox);
    return { left, right, baseline: top + line.ascent };
  }
  const [x, y] = transformPoint(displayToFrame, getBoxCenter(line.bbox));
  const [cosine, sine] = displayToFrame.map(Math.abs);
  const length = (getBoxWidth(line.bbox) + getBoxHeight(line.bbox)) / (cosine + sine) - fontSize;
  const halfLength = Math.max(length, fontSize) / 2;
  const baseline = y + ((NOMINAL_ASCENT_EM - NOMINAL_DESCENT_EM) / 2) * fontSize;
  return { left: x - halfLength, right: x + halfLength, baseline };
}

function estimateFontSize({ lines, angle }: BlockGeometry): number {
  const heights = lines.map(({ bbox }) => getBoxHeight(transformBox(createRotation(-angle), bbox)));
  return getMedian(heights) * FONT_SIZE_PER_LINE_HEIGHT;
}

export function splitIntoWords(block: Block): { text: string }[] {
  return block.text.split(' ').map((text) => ({ text }));
}

/** The dots of a leader are words without text. */
export function hasLeader({ geometry }: Block): boolean {
  const lastWord = geometry?.lines.at(-1)?.words.at(-1);
  return lastWord !== undefined && lastWord.start === lastWord.end;
}

/** Returns null for a block without a position. */
export function createTextFrame(block: Block, pageDirection: Direction = 'ltr'): TextFrame | null {
  const { geometry } = block;
  if (!geometry || geometry.lines.length === 0) return null;
  const { angle } = geometry;
  const displayToFrame = createRotation(-angle);
  const fontSize = Math.max(
    MIN_FONT_SIZE_POINTS,
    block.style.fontSize ?? estimateFontSize(geometry),
  );
  const lines = geometry.lines.map((line) => toFrameLine(line, angle, fontSize));
  const box = mergeBoxes(
    lines.map(({ left, right, baseline }) => [
      left,
      baseline - NOMINAL_ASCENT_EM * fontSize,
      right,
      baseline + NOMINAL_DESCENT_EM * fontSize,
    ]),
  );
  return {
    block,
    angle,
    displayToFrame,
    frameToDisplay: createRotation(angle),
    direction: getBaseDirection(splitIntoWords(block), pageDirection),
    fontSize,
    lines,
    box,
    markerBox: geometry.markerBox ? transformBox(displayToFrame, geometry.markerBox) : null,
    container: isQuarterTurn(angle) ? transformBox(displayToFrame, geometry.container) : box,
    hasLeader: hasLeader(block),
  };
}

export function getBoxWithMarker({ box, markerBox }: TextFrame): Box {
  return markerBox
    ? [Math.min(box[0], markerBox[0]), box[1], Math.max(box[2], markerBox[2]), box[3]]
    : box;
}
