/** Sorts the parts of a path object into rules, filled rectangles and drawings. */
import {
  getBoxHeight,
  getBoxWidth,
  mergeBoxes,
  padBox,
  type Box,
  type Point,
} from '../../../src/domain/geometry';
import { transformPoint, type Matrix } from './matrix';
import { readFloat, readInteger, type Pdfium, type Pointer } from './pdfium';

const FPDF_SEGMENT_BEZIERTO = 1;
const FPDF_SEGMENT_MOVETO = 2;
const MAX_RULE_THICKNESS_POINTS = 3;
const AXIS_TOLERANCE_POINTS = 0.5;
const MIN_WHITE_LEVEL = 250;
const STROKE_RADIUS_POINTS = 0.25;

export interface Shapes {
  rules: Box[];
  fills: Box[];
  drawings: Box[];
}

export interface ObjectReader {
  pdfium: Pdfium;
  /** At least 24 bytes of scratch memory. */
  buffer: Pointer;
}

interface Subpath {
  points: Point[];
  isCurved: boolean;
}

function readSubpaths({ pdfium, buffer }: ObjectReader, path: Pointer, matrix: Matrix): Subpath[] {
  const subpaths: Subpath[] = [];
  const segmentCount = pdfium.FPDFPath_CountSegments(path);
  for (let index = 0; index < segmentCount; index++) {
    const segment = pdfium.FPDFPath_GetPathSegment(path, index);
    const type = pdfium.FPDFPathSegment_GetType(segment);
    if (type === FPDF_SEGMENT_MOVETO || index === 0) subpaths.push({ points: [], isCurved: false });
    const subpath = subpaths[subpaths.length - 1];
    pdfium.FPDFPathSegment_GetPoint(segment, buffer, buffer + 4);
    subpath.points.push(
      transformPoint(matrix, [readFloat(pdfium, buffer, 0), readFloat(pdfium, buffer, 1)]),
    );
    subpath.isCurved ||= type === FPDF_SEGMENT_BEZIERTO;
  }
  return subpaths.filter(({ points }) => points.length > 1);
}

/** White and transparent paint draws nothing on a white page. */
function isVisiblePaint(
  { pdfium, buffer }: ObjectReader,
  path: Pointer,
  getColor: Pdfium['FPDFPageObj_GetFillColor'],
): boolean {
  if (!getColor(path, buffer, buffer + 4, buffer + 8, buffer + 12)) return true;
  const [red, green, blue, alpha] = [0, 1, 2, 3].map((index) => readInteger(pdfium, buffer, index));
  return alpha > 0 && Math.min(red, green, blue) < MIN_WHITE_LEVEL;
}

function getThickness(box: Box): number {
  return Math.min(getBoxWidth(box), getBoxHeight(box));
}

function addSubpath(
  shapes: Shapes,
  { points, isCurved }: Subpath,
  isFilled: boolean,
  isStroked: boolean,
): void {
  const pointBoxes = points.map(([x, y]): Box => [x, y, x, y]);
  const bounds = mergeBoxes(pointBoxes);
  const edges = pointBoxes.slice(1).map((box, index) => mergeBoxes([box, pointBoxes[index]]));
  if (!isCurved && getThickness(bounds) <= MAX_RULE_THICKNESS_POINTS) {
    shapes.rules.push(isStroked ? padBox(bounds, STROKE_RADIUS_POINTS) : bounds);
  } else if (isCurved || edges.some((edge) => getThickness(edge) > AXIS_TOLERANCE_POINTS)) {
    shapes.drawings.push(bounds);
  } else {
    if (isFilled) shapes.fills.push(bounds);
    if (isStroked) for (const edge of edges) shapes.rules.push(padBox(edge, STROKE_RADIUS_POINTS));
  }
}

/** `matrix` maps the path's own coordinates to display space. */
export function readPath(
  reader: ObjectReader,
  path: Pointer,
  matrix: Matrix,
  shapes: Shapes,
): void {
  const { pdfium, buffer } = reader;
  pdfium.FPDFPath_GetDrawMode(path, buffer, buffer + 4);
  const [fillMode, strokeMode] = [readInteger(pdfium, buffer, 0), readInteger(pdfium, buffer, 1)];
  const isFilled = fillMode !== 0 && isVisiblePaint(reader, path, pdfium.FPDFPageObj_GetFillColor);
  const isStroked =
    strokeMode !== 0 && isVisiblePaint(reader, path, pdfium.FPDFPageObj_GetStrokeColor);
  if (!isFilled && !isStroked) return;
  for (const subpath of readSubpaths(reader, path, matrix)) {
    addSubpath(shapes, subpath, isFilled, isStroked);
  }
}
