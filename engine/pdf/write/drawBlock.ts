import { concatTransformationMatrix, popGraphicsState, pushGraphicsState } from 'pdf-lib';

import { getBoxCenter, getBoxWidth, mergeBoxes, type Box } from '../../../src/domain/geometry';
import { layOutLines, type TextLine } from '../../typesetting/lineLayout';
import { getLineRuns } from '../../typesetting/lineRuns';
import type { TextPainter } from '../../typesetting/textPainter';
import type { TextFace } from '../../typesetting/typesetter';
import { multiplyMatrices, transformBox, type Matrix } from '../read/matrix';
import type { FittedBlock } from './fitting/fitBlocks';
import type { SourcePage } from './sourcePage';
import { NOMINAL_ASCENT_EM, NOMINAL_DESCENT_EM, type TextFrame } from './textFrame';

/** A line in frame space; `left` is the edge that its own `x` counts from. */
export interface PositionedLine {
  line: TextLine;
  left: number;
  baseline: number;
}

/** Where a piece of a translation was drawn, in display space. */
export interface DrawnRun {
  face: TextFace;
  box: Box;
}

const FLIP_Y: Matrix = [1, 0, 0, -1, 0, 0];
const MARKER_GAP_EM = 0.25;

/** Runs `draw` in a user space that equals frame space, with y negated. */
export function withFrameSpace(page: SourcePage, frameToDisplay: Matrix, draw: () => void): void {
  const matrix = multiplyMatrices(multiplyMatrices(FLIP_Y, frameToDisplay), page.displayToUser);
  const rounded = matrix.map((value) => Number(value.toFixed(6))) as Matrix;
  page.pdfPage.pushOperators(pushGraphicsState(), concatTransformationMatrix(...rounded));
  draw();
  page.pdfPage.pushOperators(popGraphicsState());
}

/** The marker stands before the start of the text, as far from it as in the source. */
function positionMarker({ slot, lines, firstBaseline }: FittedBlock, area: Box): PositionedLine[] {
  const { marker, frame, paragraph } = slot.flow;
  if (!marker || !frame.markerBox) return [];
  const { fontSize } = lines[0];
  const [line] = layOutLines(marker, { fontSize, width: Infinity });
  if (!line) return [];
  const isMarkerLeft = frame.markerBox[0] < frame.lines[0].left;
  const sourceDistance = isMarkerLeft
    ? frame.lines[0].left - frame.markerBox[0]
    : frame.markerBox[2] - frame.lines[0].right;
  const distance = Math.max(sourceDistance, line.width + MARKER_GAP_EM * fontSize);
  const textLeft = area[0] + lines[0].x;
  const left =
    paragraph.direction === 'ltr'
      ? textLeft - distance
      : textLeft + lines[0].width + distance - line.width;
  return [{ line, left, baseline: firstBaseline }];
}

function moveArea(
  { frameToDisplay, displayToFrame }: TextFrame,
  area: Box,
  transform: Matrix,
): Box {
  const frameTransform = multiplyMatrices(
    multiplyMatrices(frameToDisplay, transform),
    displayToFrame,
  );
  return transformBox(frameTransform, area);
}

/** Returns the lines of `block`, its marker first, after `transform` has moved its area. */
export function positionLines(block: FittedBlock, transform: Matrix): PositionedLine[] {
  const { slot, lines, firstBaseline, lineHeight } = block;
  const { frame } = slot.flow;
  const [left, , right] = slot.area;
  const lastBaseline = firstBaseline + (lines.length - 1) * lineHeight;
  const top = firstBaseline - NOMINAL_ASCENT_EM * lines[0].fontSize;
  const sourceArea: Box = [left, top, right, lastBaseline + NOMINAL_DESCENT_EM * lines[0].fontSize];
  const [x, y] = getBoxCenter(moveArea(frame, sourceArea, transform));
  const halfWidth = getBoxWidth(sourceArea) / 2;
  const area: Box = [x - halfWidth, 0, x + halfWidth, 0];
  const moved = { ...block, firstBaseline: firstBaseline + y - getBoxCenter(sourceArea)[1] };
  const positioned = lines.map((line, index) => ({
    line,
    left: area[0],
    baseline: moved.firstBaseline + index * lineHeight,
  }));
  return [...positionMarker(moved, area), ...positioned];
}

export function drawLines(
  painter: TextPainter,
  page: SourcePage,
  frameToDisplay: Matrix,
  lines: PositionedLine[],
): DrawnRun[] {
  withFrameSpace(page, frameToDisplay, () => {
    for (const { line, left, baseline } of lines)
      painter.drawLine(page.pdfPage, line, { x: left, y: -baseline });
  });
  return lines.flatMap(({ line, left, baseline }) => {
    const top = baseline - Math.max(line.ascent, NOMINAL_ASCENT_EM * line.fontSize);
    const bottom = baseline + Math.max(line.descent, NOMINAL_DESCENT_EM * line.fontSize);
    return getLineRuns(line).map(({ face, x, width }) => ({
      face,
      box: transformBox(frameToDisplay, [left + x, top, left + x + width, bottom]),
    }));
  });
}

export function getRunBounds(runs: DrawnRun[]): Box {
  return mergeBoxes(runs.map((run) => run.box));
}
