import type { Point, Quad, Size } from './geometry';

export function mapQuad(quad: Quad, transform: (point: Point, index: number) => Point): Quad {
  return quad.map(transform) as Quad;
}

export function scaleQuad(quad: Quad, scaleX: number, scaleY: number = scaleX): Quad {
  return mapQuad(quad, ([x, y]) => [x * scaleX, y * scaleY]);
}

export function getFullQuad({ width, height }: Size): Quad {
  return [
    [0, 0],
    [width, 0],
    [width, height],
    [0, height],
  ];
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first[0] - second[0], first[1] - second[1]);
}

/** Returns the largest distance between corresponding corners. */
export function getQuadDistance(first: Quad, second: Quad): number {
  return Math.max(...first.map((corner, index) => getDistance(corner, second[index])));
}

export function getQuadArea([topLeft, topRight, bottomRight, bottomLeft]: Quad): number {
  const diagonalCrossProduct =
    (bottomRight[0] - topLeft[0]) * (bottomLeft[1] - topRight[1]) -
    (bottomRight[1] - topLeft[1]) * (bottomLeft[0] - topRight[0]);
  return Math.abs(diagonalCrossProduct) / 2;
}

/** Returns true if the corners run clockwise and each lies `clearance` or more off its diagonal. */
export function isConvexQuad(quad: Quad, clearance: number = 0): boolean {
  return quad.every(([x, y], index) => {
    const previous = quad[(index + 3) % 4];
    const next = quad[(index + 1) % 4];
    const crossProduct = (x - previous[0]) * (next[1] - y) - (y - previous[1]) * (next[0] - x);
    return crossProduct > clearance * getDistance(previous, next);
  });
}
