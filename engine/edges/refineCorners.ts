import type { Point, Quad } from '../../src/domain/geometry';
import type { RgbaImage } from '../../src/domain/images';
import { mapQuad } from '../../src/domain/quads';
import { createLine, getSignedDistance, intersectLines, type Line } from './lines';

const SAMPLE_COUNT = 40;
/** Pixels averaged along the side at each sample, against noise. */
const SAMPLE_LENGTH_PIXELS = 5;
const MIN_STEP_LEVELS = 3;
const MIN_INLIER_COUNT = 12;
/** The fit is repeated with these tolerances, as fractions of the search radius. */
const INLIER_TOLERANCES = [0.6, 0.35, 0.25];

/** Returns the mean whiteness along `side` at `depth` pixels inside `point`; NaN out of view. */
function sampleWhiteness(image: RgbaImage, side: Line, point: Point, depth: number): number {
  let sum = 0;
  for (let step = 0; step < SAMPLE_LENGTH_PIXELS; step++) {
    const along = step - (SAMPLE_LENGTH_PIXELS - 1) / 2;
    const x = Math.floor(point[0] + side.normalX * depth - side.normalY * along);
    const y = Math.floor(point[1] + side.normalY * depth + side.normalX * along);
    if (x < 0 || y < 0 || x >= image.width || y >= image.height) return NaN;
    const offset = (y * image.width + x) * 4;
    sum += Math.min(image.data[offset], image.data[offset + 1], image.data[offset + 2]);
  }
  return sum / SAMPLE_LENGTH_PIXELS;
}

function findEdgePoint(image: RgbaImage, side: Line, point: Point, radius: number): Point | null {
  let strongestStep = MIN_STEP_LEVELS;
  let edgePoint: Point | null = null;
  for (let depth = -radius; depth <= radius; depth++) {
    const step = Math.abs(
      sampleWhiteness(image, side, point, depth + 1) -
        sampleWhiteness(image, side, point, depth - 1),
    );
    if (step > strongestStep) {
      strongestStep = step;
      edgePoint = [point[0] + side.normalX * depth, point[1] + side.normalY * depth];
    }
  }
  return edgePoint;
}

/** Total least squares. */
function fitLine(points: Point[]): Line {
  const meanX = points.reduce((sum, [x]) => sum + x, 0) / points.length;
  const meanY = points.reduce((sum, [, y]) => sum + y, 0) / points.length;
  let [covariance, varianceDifference] = [0, 0];
  for (const [x, y] of points) {
    covariance += (x - meanX) * (y - meanY);
    varianceDifference += (x - meanX) ** 2 - (y - meanY) ** 2;
  }
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  return createLine([meanX, meanY], [meanX + Math.cos(angle), meanY + Math.sin(angle)]);
}

function refineSide(image: RgbaImage, from: Point, to: Point, radius: number): Line {
  const side = createLine(from, to);
  const points = Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const fraction = (index + 0.5) / SAMPLE_COUNT;
    const x = from[0] + (to[0] - from[0]) * fraction;
    return findEdgePoint(image, side, [x, from[1] + (to[1] - from[1]) * fraction], radius);
  }).filter((point) => point !== null);
  if (points.length < MIN_INLIER_COUNT) return side;

  // Samples on a finger or on a pattern of the desk become outliers as the tolerance narrows.
  let line = fitLine(points);
  for (const tolerance of INLIER_TOLERANCES) {
    const inliers = points.filter(
      (point) => Math.abs(getSignedDistance(line, point)) <= tolerance * radius,
    );
    if (inliers.length < MIN_INLIER_COUNT) return side;
    line = fitLine(inliers);
  }
  return line;
}

/** Fits each side to the edge within `radius` pixels of it, at the full resolution of `image`. */
export function refineCorners(image: RgbaImage, corners: Quad, radius: number): Quad {
  const sides = corners.map((from, index) =>
    refineSide(image, from, corners[(index + 1) % 4], radius),
  );
  return mapQuad(corners, (_, index) => intersectLines(sides[(index + 3) % 4], sides[index]));
}
