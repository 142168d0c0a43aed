/** Sorts the parts of a path object into rules, filled rectangles and drawings. */
import {
  getBoxHeight,
  getBoxWidth,
  intersectBoxes,
  mergeBoxes,
  padBox,
  type Box,
  type Point,
} from '../../../src/domain/geometry';
import { formatColor } from './colors';
import { BULLET_SYMBOLS, type BulletShape } from './drawnBullets';
import { transformPoint, type Matrix } from './matrix';
import { readFloat, readInteger, type Pdfium, type Pointer } from './pdfium';

const FPDF_SEGMENT_BEZIERTO = 1;
const FPDF_SEGMENT_MOVETO = 2;
const MAX_RULE_THICKNESS_POINTS = 3;
const AXIS_TOLERANCE_POINTS = 0.5;
const MIN_WHITE_LEVEL = 250;
const STROKE_RADIUS_POINTS = 0.25;
/** Stands for a gradient or a tiling, which has no single color. */
const PATTERN_COLOR = '#cccccc';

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

export interface Clip {
  box: Box;
  isRectangle: boolean;
}

interface PathDescription {
  shapes: Shapes;
  fillColor: string | null;
  /** Set if the path is one rectangle that is filled in any color, white included. */
  filledRectangle: Box | null;
  bulletShape: BulletShape | null;
}

interface Subpath {
  bounds: Box;
  edges: Box[];
  /** True if all of its edges are straight, and horizontal or vertical. */
  isRectilinear: boolean;
  isCurved: boolean;
}

function createSubpath(points: Point[], isCurved: boolean): Subpath {
  const pointBoxes = points.map(([x, y]): Box => [x, y, x, y]);
  const edges = pointBoxes.slice(1).map((box, index) => mergeBoxes([box, pointBoxes[index]]));
  const isRectilinear =
    !isCurved && edges.every((edge) => getThickness(edge) <= AXIS_TOLERANCE_POINTS);
  return { bounds: mergeBoxes(pointBoxes), edges, isRectilinear, isCurved };
}

function readSubpaths(
  { pdfium, buffer }: ObjectReader,
  segmentCount: number,
  getSegment: (index: number) => Pointer,
  matrix: Matrix,
): Subpath[] {
  const drafts: { points: Point[]; isCurved: boolean }[] = [];
  for (let index = 0; index < segmentCount; index++) {
    const segment = getSegment(index);
    const type = pdfium.FPDFPathSegment_GetType(segment);
    if (type === FPDF_SEGMENT_MOVETO || index === 0) drafts.push({ points: [], isCurved: false });
    const draft = drafts[drafts.length - 1];
    pdfium.FPDFPathSegment_GetPoint(segment, buffer, buffer + 4);
    draft.points.push(
      transformPoint(matrix, [readFloat(pdfium, buffer, 0), readFloat(pdfium, buffer, 1)]),
    );
    draft.isCurved ||= type === FPDF_SEGMENT_BEZIERTO;
  }
  return drafts
    .filter(({ points }) => points.length > 1)
    .map(({ points, isCurved }) => createSubpath(points, isCurved));
}

function isSingleRectangle(subpaths: Subpath[]): boolean {
  return subpaths.length === 1 && subpaths[0].isRectilinear && subpaths[0].edges.length <= 4;
}

/** Intersects `outer` with the clipping paths of `object`. `matrix` is that of its page or form. */
export function readClip(reader: ObjectReader, object: Pointer, matrix: Matrix, outer: Clip): Clip {
  const { pdfium } = reader;
  const clipPath = pdfium.FPDFPageObj_GetClipPath(object);
  const pathCount = pdfium.FPDFClipPath_CountPaths(clipPath);
  let clip = outer;
  for (let pathIndex = 0; pathIndex < pathCount; pathIndex++) {
    const segmentCount = pdfium.FPDFClipPath_CountPathSegments(clipPath, pathIndex);
    const getSegment = (index: number): Pointer =>
      pdfium.FPDFClipPath_GetPathSegment(clipPath, pathIndex, index);
    const subpaths = readSubpaths(reader, segmentCount, getSegment, matrix);
    if (subpaths.length === 0) continue;
    clip = {
      box: intersectBoxes(clip.box, mergeBoxes(subpaths.map(({ bounds }) => bounds))),
      isRectangle: clip.isRectangle && isSingleRectangle(subpaths),
    };
  }
  return clip;
}

/** Returns null for white and transparent paint, which draws nothing on a white page. */
function readVisibleColor(
  { pdfium, buffer }: ObjectReader,
  path: Pointer,
  getColor: Pdfium['FPDFPageObj_GetFillColor'],
): string | null {
  if (!getColor(path, buffer, buffer + 4, buffer + 8, buffer + 12)) return PATTERN_COLOR;
  const [red, green, blue, alpha] = [0, 1, 2, 3].map((index) => readInteger(pdfium, buffer, index));
  if (alpha === 0 || Math.min(red, green, blue) >= MIN_WHITE_LEVEL) return null;
  return formatColor(
    [red, green, blue].map((value) => Math.round(255 - ((255 - value) * alpha) / 255)),
  );
}

function getThickness(box: Box): number {
  return Math.min(getBoxWidth(box), getBoxHeight(box));
}

function addSubpath(shapes: Shapes, subpath: Subpath, isFilled: boolean, isStroked: boolean): void {
  const { bounds, edges, isCurved, isRectilinear } = subpath;
  if (!isCurved && getThickness(bounds) <= MAX_RULE_THICKNESS_POINTS) {
    shapes.rules.push(isStroked ? padBox(bounds, STROKE_RADIUS_POINTS) : bounds);
  } else if (!isRectilinear) {
    shapes.drawings.push(bounds);
  } else {
    if (isFilled) shapes.fills.push(bounds);
    if (isStroked) for (const edge of edges) shapes.rules.push(padBox(edge, STROKE_RADIUS_POINTS));
  }
}

function toBulletShape(subpaths: Subpath[], color: string | null): BulletShape | null {
  if (subpaths.length !== 1) return null;
  const [{ bounds: box, isCurved }] = subpaths;
  if (isCurved) return { box, color, symbol: color ? BULLET_SYMBOLS.disc : BULLET_SYMBOLS.circle };
  return color && isSingleRectangle(subpaths)
    ? { box, color, symbol: BULLET_SYMBOLS.square }
    : null;
}

/** `matrix` maps the path's own coordinates to display space. */
export function readPath(reader: ObjectReader, path: Pointer, matrix: Matrix): PathDescription {
  const { pdfium, buffer } = reader;
  pdfium.FPDFPath_GetDrawMode(path, buffer, buffer + 4);
  const [hasFill, hasStroke] = [0, 1].map((index) => readInteger(pdfium, buffer, index) !== 0);
  const fillColor = hasFill
    ? readVisibleColor(reader, path, pdfium.FPDFPageObj_GetFillColor)
    : null;
  const isFilled = fillColor !== null;
  const isStroked =
    hasStroke && readVisibleColor(reader, path, pdfium.FPDFPageObj_GetStrokeColor) !== null;
  const getSegment = (index: number): Pointer => pdfium.FPDFPath_GetPathSegment(path, index);
  const subpaths = readSubpaths(reader, pdfium.FPDFPath_CountSegments(path), getSegment, matrix);
  const shapes: Shapes = { rules: [], fills: [], drawings: [] };
  if (isFilled || isStroked) {
    for (const subpath of subpaths) addSubpath(shapes, subpath, isFilled, isStroked);
  }
  const isFilledRectangle =
    hasFill &&
    isSingleRectangle(subpaths) &&
    getThickness(subpaths[0].bounds) > MAX_RULE_THICKNESS_POINTS;
  return {
    shapes,
    fillColor,
    filledRectangle: isFilledRectangle ? subpaths[0].bounds : null,
    bulletShape: isFilled || isStroked ? toBulletShape(subpaths, fillColor) : null,
  };
}
