import type { Box, Point, Rotation } from '../../../src/domain/geometry';

/** A PDF matrix `[a b c d e f]`, which maps (x, y) to (ax + cy + e, bx + dy + f). */
export type Matrix = [number, number, number, number, number, number];

/** The space in which an image is drawn. */
export const UNIT_SQUARE: Box = [0, 0, 1, 1];

export function transformPoint([a, b, c, d, e, f]: Matrix, [x, y]: Point): Point {
  return [a * x + c * y + e, b * x + d * y + f];
}

/** Returns the bounds of the transformed `box`, as minimum x and y, then maximum x and y. */
export function transformBox([a, b, c, d, e, f]: Matrix, [x0, y0, x1, y1]: Box): Box {
  return [
    Math.min(a * x0, a * x1) + Math.min(c * y0, c * y1) + e,
    Math.min(b * x0, b * x1) + Math.min(d * y0, d * y1) + f,
    Math.max(a * x0, a * x1) + Math.max(c * y0, c * y1) + e,
    Math.max(b * x0, b * x1) + Math.max(d * y0, d * y1) + f,
  ];
}

/** Returns the matrix that applies `first`, then `second`. */
export function multiplyMatrices(first: Matrix, second: Matrix): Matrix {
  const [a, b, c, d, e, f] = first;
  return [
    a * second[0] + b * second[2],
    a * second[1] + b * second[3],
    c * second[0] + d * second[2],
    c * second[1] + d * second[3],
    ...transformPoint(second, [e, f]),
  ];
}

export function invertMatrix([a, b, c, d, e, f]: Matrix): Matrix {
  const determinant = a * d - b * c;
  return [
    d / determinant,
    -b / determinant,
    -c / determinant,
    a / determinant,
    (c * f - d * e) / determinant,
    (b * e - a * f) / determinant,
  ];
}

/**
 * Returns the matrix from user space to display space, whose origin is the top left corner of the
 * rotated page. `cropBox` is `[minX, minY, maxX, maxY]` in user space.
 */
export function createDisplayMatrix(cropBox: Box, rotation: Rotation): Matrix {
  const [minX, minY, maxX, maxY] = cropBox;
  switch (rotation) {
    case 0:
      return [1, 0, 0, -1, -minX, maxY];
    case 90:
      return [0, 1, 1, 0, -minY, -minX];
    case 180:
      return [-1, 0, 0, 1, maxX, -minY];
    case 270:
      return [0, -1, -1, 0, maxY, maxX];
  }
}

/** Clockwise in display space, where y points down. */
export function createRotation(degrees: number): Matrix {
  const radians = (degrees * Math.PI) / 180;
  return [Math.cos(radians), Math.sin(radians), -Math.sin(radians), Math.cos(radians), 0, 0];
}
