import type { Point, Size } from '../../src/domain/geometry';
import { getRadius, MIN_GRADIENT, type Line } from './lines';
import type { Gradients } from './planes';

/** Cosine of the largest angle between a supporting gradient and the line's normal. */
const MIN_ALIGNMENT = 0.94;

/** A line with prefix sums, along it, of the pixels that lie in the image and of those on an edge. */
export interface SupportedLine extends Line {
  /** True for a border of the image, which stands in for a side of the page that is out of view. */
  isBorder: boolean;
  visible: Uint16Array;
  /** The side that the normal points to is the brighter one. */
  rising: Uint16Array;
  falling: Uint16Array;
}

/** Returns the index into the prefix sums of `line` for `point`, measured from the image center. */
export function getPosition(line: SupportedLine, [x, y]: Point): number {
  return Math.round(line.normalX * y - line.normalY * x + (line.visible.length - 1) / 2);
}

export function countBetween(sums: Uint16Array, start: number, end: number): number {
  const last = sums.length - 1;
  return sums[Math.max(0, Math.min(end, last))] - sums[Math.max(0, Math.min(start, last))];
}

/** Returns the strongest gradient along the normal within a pixel of the point, or 0. */
function measureEdge(gradients: Gradients, line: Line, x: number, y: number): number {
  let strongest = 0;
  for (let shift = -1; shift <= 1; shift++) {
    const row = Math.round(y + shift * line.normalY);
    const index = row * gradients.width + Math.round(x + shift * line.normalX);
    const [gradientX, gradientY] = [gradients.x[index], gradients.y[index]];
    const across = gradientX * line.normalX + gradientY * line.normalY;
    const isAligned = across ** 2 > MIN_ALIGNMENT ** 2 * (gradientX ** 2 + gradientY ** 2);
    if (isAligned && Math.abs(across) > Math.abs(strongest)) strongest = across;
  }
  return strongest;
}

export function measureSupport(gradients: Gradients, line: Line, isBorder: boolean): SupportedLine {
  const { width, height } = gradients;
  const radius = getRadius(gradients);
  const [visible, rising, falling] = [0, 1, 2].map(() => new Uint16Array(2 * radius + 1));
  for (let position = 0; position < 2 * radius; position++) {
    const x = width / 2 + line.normalX * line.offset - line.normalY * (position - radius);
    const y = height / 2 + line.normalY * line.offset + line.normalX * (position - radius);
    const isVisible = x >= 1 && y >= 1 && x <= width - 2 && y <= height - 2;
    const edge = isVisible ? measureEdge(gradients, line, x, y) : 0;
    visible[position + 1] = visible[position] + Number(isVisible);
    rising[position + 1] = rising[position] + Number(edge > MIN_GRADIENT);
    falling[position + 1] = falling[position] + Number(edge < -MIN_GRADIENT);
  }
  const { normalX, normalY, offset } = line;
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
