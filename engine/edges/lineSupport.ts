import type { Point, Size } from '../../src/domain/geometry';
import { getRadius, MIN_GRADIENT, type Line } from './lines';
import type { Gradients } from './planes';

/** Cosine of the largest angle between a supporting gradient and the line's normal. */
const MIN_ALIGNMENT = 0.94;
/** The filters leave false edges this close to the border of the image. */
const MARGIN_PIXELS = 4;
/** The texture of a desk aligns with any line by chance, but only for a few pixels. */
const MIN_RUN_PIXELS = 12;
/** A gradient above `maxGradient` at `depthPixels` beside a line marks `extentPixels` as textured. */
const PAGE_MARGIN = { depthPixels: 6, maxGradient: 0.022, extentPixels: 16 };
/** A line beside a strong edge has a high ambient gradient and none of its own. */
const MIN_OWN_GRADIENT_SHARE = 1 / 3;
const MAX_GAP_PIXELS = 2;
const WEAK_EDGE_WEIGHT = 0.6;
const WEIGHT_PER_GRADIENT = 10;

/** A line with prefix sums, along it, of the pixels that lie in the image and of those on an edge. */
export interface SupportedLine extends Line {
  /** True for a border of the image, which replaces a side of the page that is out of view. */
  isBorder: boolean;
  visible: Float32Array;
  /** The side that the normal points to is the brighter one. */
  rising: Float32Array;
  falling: Float32Array;
  /** Other edges lie beside the line, on the side that the normal points to. A page has a margin. */
  texturedAhead: Float32Array;
  texturedBehind: Float32Array;
}

/** Returns the index into the prefix sums of `line` for `point`, measured from the image center. */
export function getPosition(line: SupportedLine, [x, y]: Point): number {
  return Math.round(line.normalX * y - line.normalY * x + (line.visible.length - 1) / 2);
}

export function countBetween(sums: Float32Array, start: number, end: number): number {
  const last = sums.length - 1;
  return sums[Math.max(0, Math.min(end, last))] - sums[Math.max(0, Math.min(start, last))];
}

function getIndex({ width }: Size, line: Line, x: number, y: number, shift: number): number {
  return ((y + shift * line.normalY + 0.5) | 0) * width + ((x + shift * line.normalX + 0.5) | 0);
}

/**
 * Returns the strongest gradient along the normal within a pixel of the point, or 0. The gradient
 * on both sides is subtracted, which cancels the soft edge of a shadow.
 */
function measureEdge(gradients: Gradients, line: Line, x: number, y: number): number {
  const before = getIndex(gradients, line, x, y, -MARGIN_PIXELS);
  const after = getIndex(gradients, line, x, y, MARGIN_PIXELS);
  const ambientX = (gradients.x[before] + gradients.x[after]) / 2;
  const ambientY = (gradients.y[before] + gradients.y[after]) / 2;
  let strongest = 0;
  for (let shift = -1; shift <= 1; shift++) {
    const index = getIndex(gradients, line, x, y, shift);
    const raw = gradients.x[index] * line.normalX + gradients.y[index] * line.normalY;
    const gradientX = gradients.x[index] - ambientX;
    const gradientY = gradients.y[index] - ambientY;
    const across = gradientX * line.normalX + gradientY * line.normalY;
    const energy = gradientX * gradientX + gradientY * gradientY;
    const isEdge = raw * across > 0 && Math.abs(raw) > MIN_OWN_GRADIENT_SHARE * Math.abs(across);
    const isAligned = across * across > MIN_ALIGNMENT * MIN_ALIGNMENT * energy;
    if (isEdge && isAligned && Math.abs(across) > Math.abs(strongest)) strongest = across;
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
      const isShortRun = runEnd > runStart && runEnd - runStart < MIN_RUN_PIXELS;
      if (isShortRun) weights.fill(0, runStart + 1, runEnd + 1);
      runStart = runEnd = position + 1;
    }
  }
  for (let position = 1; position < weights.length; position++) {
    weights[position] += weights[position - 1];
  }
  return weights;
}

function sumTexturedPixels(
  gradients: Gradients,
  line: Line,
  radius: number,
  shift: number,
): Float32Array {
  const { width, height } = gradients;
  const sums = new Float32Array(2 * radius + 1);
  let lastTexturedPosition = -Infinity;
  for (let position = 0; position < 2 * radius; position++) {
    const x = width / 2 + line.normalX * (line.offset + shift) - line.normalY * (position - radius);
    const y =
      height / 2 + line.normalY * (line.offset + shift) + line.normalX * (position - radius);
    if (x >= 0 && y >= 0 && x < width && y < height) {
      const index = (y | 0) * width + (x | 0);
      const gradient = Math.abs(gradients.x[index]) + Math.abs(gradients.y[index]);
      if (gradient > PAGE_MARGIN.maxGradient) lastTexturedPosition = position;
    }
    const isTextured = position - lastTexturedPosition < PAGE_MARGIN.extentPixels;
    sums[position + 1] = sums[position] + Number(isTextured);
  }
  return sums;
}

/** Returns the length of edge along `line` that has a plain margin, on the side where it is longer. */
export function measureLengthWithMargin({
  rising,
  falling,
  texturedAhead,
  texturedBehind,
}: SupportedLine): number {
  let [ahead, behind] = [0, 0];
  for (let position = 1; position < rising.length; position++) {
    const edge =
      rising[position] - rising[position - 1] + falling[position] - falling[position - 1];
    if (texturedAhead[position] === texturedAhead[position - 1]) ahead += edge;
    if (texturedBehind[position] === texturedBehind[position - 1]) behind += edge;
  }
  return Math.max(ahead, behind);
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
  const texturedAhead = sumTexturedPixels(gradients, line, radius, PAGE_MARGIN.depthPixels);
  const texturedBehind = sumTexturedPixels(gradients, line, radius, -PAGE_MARGIN.depthPixels);
  return {
    normalX,
    normalY,
    offset,
    isBorder,
    visible,
    rising,
    falling,
    texturedAhead,
    texturedBehind,
  };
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
