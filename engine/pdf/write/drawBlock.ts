import {
  concatTransformationMatrix,
  popGraphicsState,
  pushGraphicsState,
  setGraphicsState,
  type PDFPage,
} from 'pdf-lib';

import type { DrawnLine } from '../../../src/domain/engine/pdfWriterApi';
import { mergeBoxes, type Box } from '../../../src/domain/geometry';
import { getLineRuns } from '../../typesetting/lineRuns';
import type { TextPainter } from '../../typesetting/textPainter';
import type { TextFace } from '../../typesetting/typesetter';
import { multiplyMatrices, transformBox, type Matrix } from '../read/matrix';
import type { PositionedLine } from './positionLines';
import type { SourcePage } from './sourcePage';
import { NOMINAL_ASCENT_EM, NOMINAL_DESCENT_EM } from './textFrame';

/** Where a piece of a translation was drawn, in display space. */
export interface DrawnRun {
  face: TextFace;
  box: Box;
}

export interface DrawnBlock {
  /** The translation. */
  text: string;
  runs: DrawnRun[];
  /** Measures the words on demand, since an export needs them only for some links. */
  getLines(): DrawnLine[];
}

const FLIP_Y: Matrix = [1, 0, 0, -1, 0, 0];

/** Runs `draw` in a user space that equals frame space, with y negated. */
export function withFrameSpace(page: SourcePage, frameToDisplay: Matrix, draw: () => void): void {
  const matrix = multiplyMatrices(multiplyMatrices(FLIP_Y, frameToDisplay), page.displayToUser);
  const rounded = matrix.map((value) => Number(value.toFixed(6))) as Matrix;
  page.pdfPage.pushOperators(pushGraphicsState(), concatTransformationMatrix(...rounded));
  draw();
  page.pdfPage.pushOperators(popGraphicsState());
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
  opacity: number,
): DrawnRun[] {
  withFrameSpace(page, frameToDisplay, () => {
    if (opacity < 1) setOpacity(page.pdfPage, opacity);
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
