import {
  concatTransformationMatrix,
  popGraphicsState,
  pushGraphicsState,
  setGraphicsState,
  type PDFPage,
} from 'pdf-lib';

import {
  getBoxCenter,
  getBoxWidth,
  mergeBoxes,
  type Box,
  type Point,
} from '../../../src/domain/geometry';
import { layOutLines, type TextLine } from '../../typesetting/lineLayout';
import { getLineRuns } from '../../typesetting/lineRuns';
import type { TextPainter } from '../../typesetting/textPainter';
import type { TextFace } from '../../typesetting/typesetter';
import { multiplyMatrices, transformBox, transformPoint, type Matrix } from '../read/matrix';
import type { FittedBlock } from './fitting/fitBlocks';
import { getParagraphWidth, type TextFlow } from './fitting/textFlow';
import type { SourcePage } from './sourcePage';
import { NOMINAL_ASCENT_EM, NOMINAL_DESCENT_EM } from './textFrame';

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
function positionMarker(
  { marker, frame, paragraph }: TextFlow,
  first: PositionedLine,
): PositionedLine[] {
  const { markerBox, lines } = frame;
  if (!marker || !markerBox) return [];
  const { fontSize } = first.line;
  return layOutLines(marker, { fontSize, width: Infinity }).map((line) => {
    const sourceDistance = Math.max(lines[0].left - markerBox[0], markerBox[2] - lines[0].right);
    const distance = Math.max(sourceDistance, line.width + MARKER_GAP_EM * fontSize);
    const textLeft = first.left + first.line.x;
    const left =
      paragraph.direction === 'ltr'
        ? textLeft - distance
        : textLeft + first.line.width + distance - line.width;
    return { line, left, baseline: first.baseline };
  });
}

/** Fills the rest of the last line with dots. */
function positionLeader(
  { leader }: TextFlow,
  last: PositionedLine,
  width: number,
): PositionedLine[] {
  if (!leader) return [];
  const { fontSize } = last.line;
  const dotCount = Math.floor((width - last.line.width) / getParagraphWidth(leader, fontSize));
  const clusters = Array.from({ length: dotCount }, () => leader.clusters).flat();
  return layOutLines({ ...leader, clusters }, { fontSize, width, alignment: 'end' }).map(
    (line) => ({ ...last, line }),
  );
}

/** Returns the box of the text after `transform`, a reflection or translation of display space. */
function moveTextBox(
  { slot, lines, firstBaseline, lineHeight }: FittedBlock,
  transform: Matrix,
): Box {
  const { flow, area, column } = slot;
  const { frameToDisplay, displayToFrame, direction } = flow.frame;
  const frameTransform = multiplyMatrices(
    multiplyMatrices(frameToDisplay, transform),
    displayToFrame,
  );
  const { fontSize } = lines[0];
  const top = firstBaseline - NOMINAL_ASCENT_EM * fontSize;
  const bottom = firstBaseline + (lines.length - 1) * lineHeight + NOMINAL_DESCENT_EM * fontSize;
  const isReflected =
    frameTransform[0] * frameTransform[3] - frameTransform[1] * frameTransform[2] < 0;
  const changesSides = !isReflected && direction !== flow.paragraph.direction;
  const [centerX] = getBoxCenter(area);
  const center: Point = [
    changesSides ? column[0] + column[2] - centerX : centerX,
    (top + bottom) / 2,
  ];
  const [x, y] = transformPoint(frameTransform, center);
  const [halfWidth, halfHeight] = [getBoxWidth(area) / 2, (bottom - top) / 2];
  return [x - halfWidth, y - halfHeight, x + halfWidth, y + halfHeight];
}

/** Returns the lines of `block`, with its marker and leader, after `transform` has moved it. */
export function positionLines(block: FittedBlock, transform: Matrix): PositionedLine[] {
  const { slot, lines, lineHeight } = block;
  const box = moveTextBox(block, transform);
  const firstBaseline = box[1] + NOMINAL_ASCENT_EM * lines[0].fontSize;
  const positioned = lines.map((line, index) => ({
    line,
    left: box[0],
    baseline: firstBaseline + index * lineHeight,
  }));
  return [
    ...positionMarker(slot.flow, positioned[0]),
    ...positioned,
    ...positionLeader(slot.flow, positioned[positioned.length - 1], getBoxWidth(box)),
  ];
}

function setOpacity(pdfPage: PDFPage, opacity: number): void {
  const parameters = pdfPage.doc.context.obj({ ca: opacity, CA: opacity });
  pdfPage.pushOperators(setGraphicsState(pdfPage.node.newExtGState('Opacity', parameters)));
}

export function drawLines(
  painter: TextPainter,
  page: SourcePage,
  frameToDisplay: Matrix,
  lines: PositionedLine[],
  opacity: number | undefined,
): DrawnRun[] {
  withFrameSpace(page, frameToDisplay, () => {
    if (opacity !== undefined) setOpacity(page.pdfPage, opacity);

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
