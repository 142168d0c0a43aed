import type { Point, Size } from '../../src/domain/geometry';
import { getRadius, MIN_GRADIENT, type Line } from './lines';
import type { Gradients } from './planes';

/** Cosine of the largest angle between a supporting gradient and the line's normal. */
const MIN_ALIGNMENT = 0.94;
/** The filters leave false edges this close to the border of the image. */
const MARGIN_PIXELS = 4;
/** The grain of a desk lines up with any line by chance, but only for a few pixels. */
const MIN_RUN_PIXELS = 12;
const MAX_GAP_PIXELS = 2;
const WEAK_EDGE_WEIGHT = 0.6;
const WEIGHT_PER_GRADIENT = 10;

/** A line with prefix sums, along it, of the pixels that lie in the image and of those on an edge. */
export interface SupportedLine extends Line {
  /** True for a border of the image, which stands in for a side of the page that is out of view. */
  isBorder: boolean;
  visible: Float32Array;
  /** The side that the normal points to is the brighter one. */
  rising: Float32Array;
  falling: Float32Array;
}

/** Returns the index into the prefix sums of `line` for `point`, measured from the image center. */
export function getPosition(line: SupportedLine, [x, y]: Point): number {
  return Math.round(line.normalX * y - line.normalY * x + (line.visible.length - 1) / 2);
}

export function countBetween(sums: Float32Array, start: number, end: number): number {
  const last = sums.length - 1;
  return sums[Math.max(0, Math.min(end, last))] - sums[Math.max(0, Math.min(start, last))];
}

/** Returns the strongest gradient along the normal within a pixel of the point, or 0. */
function measureEdge(gradients: Gradients, line: Line, x: number, y: number): number {
  let strongest = 0;
  for (let shift = -1; shift <= 1; shift++) {
    const row = Math.round(y + shift * line.normalY);
    const index = row * gradients.width + Math.round(x + shift * line.normalX);
    const gradientX = gradients.x[index];
    const gradientY = gradients.y[index];
    const across = gradientX * line.normalX + gradientY * line.normalY;
    const isAligned = across ** 2 > MIN_ALIGNMENT ** 2 * (gradientX ** 2 + gradientY ** 2);
    if (isAligned && Math.abs(across) > Math.abs(strongest)) strongest = across;
  }
  return strongest;
}

/** Returns prefix sums of the support of edges with the given `sign`, without the short runs. */
function sumRuns(edges: Float32Array, sign: 1 | -1): Float32Array {
  const weights = new Float32Array(edges.length + 1);
  let [runStart, runEnd] = [0, 0];
  for (let position = 0; position < edges.length; position++) {
    const strength = edges[position] * sign;
    if (strength > MIN_GRADIENT) {
      weights[position + 1] = Math.min(1, WEAK_EDGE_WEIGHT + strength * WEIGHT_PER_GRADIENT);
      runEnd = position + 1;
    } else if (strength < -MIN_GRADIENT || position - runEnd >= MAX_GAP_PIXELS) {
      if (runEnd - runStart < MIN_RUN_PIXELS) weights.fill(0, runStart + 1, runEnd + 1);
      runStart = runEnd = position + 1;
    }
  }
  for (let position = 1; position < weights.length; position++) {
    weights[position] += weights[position - 1];
  }
  return weights;
}

export function measureSupport(gradients: Gradients, line: Line, isBorder: boolean): SupportedLine {
  const { width, height } = gradients;
  const { normalX, normalY, offset } = line;
  const radius = getRadius(gradients);
  const visible = new Float32Array(2 * radius + 1);
  const edges = new Float32Array(2 * radius);
  for (let position = 0; position < 2 * radius; position++) {
    const x = width / 2 + normalX * offset - normalY * (position - radius);
    const y = height / 2 + normalY * offset + normalX * (position - radius);
    const isVisible = Math.min(x, y, width - 1 - x, height - 1 - y) >= MARGIN_PIXELS;
    visible[position + 1] = visible[position] + Number(isVisible);
    if (isVisible) edges[position] = measureEdge(gradients, line, x, y);
  }
  const [rising, falling] = [sumRuns(edges, 1), sumRuns(edges, -1)];
  return { normalX, normalY, offset, isBorder, visible, rising, falling };
}

/** Pixel centers are at whole coordinates, so the borders lie half a pixel outside them. */
export function listBorderLines({ width, height }: Size): Line[] {
  return [
    { normalX: 1, normalY: 0, offset: -width / 2 - 0.5 },
    { normalX: 1, normalY: 0, offset: width / 2 - 0.5 },
    { normalX: 0, normalY: 1, offset: -height / 2 - 0.5 },
    { normalX: 0, normalY: 1, offset: height / 2 - 0.5 },
  ];
}
