import type { Point, Quad } from './geometry';

/** A 3 x 3 projective matrix, row by row. */
type Homography = number[];

/** Returns the homography that maps the unit square onto `quad` (Heckbert, 1989). */
export function createHomography(quad: Quad): Homography {
  const [[x0, y0], [x1, y1], [x2, y2], [x3, y3]] = quad;
  const sumX = x0 - x1 + x2 - x3;
  const sumY = y0 - y1 + y2 - y3;
  const determinant = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2);
  const perspectiveX = (sumX * (y3 - y2) - (x3 - x2) * sumY) / determinant;
  const perspectiveY = ((x1 - x2) * sumY - sumX * (y1 - y2)) / determinant;
  return [
    [x1 - x0 + perspectiveX * x1, x3 - x0 + perspectiveY * x3, x0],
    [y1 - y0 + perspectiveX * y1, y3 - y0 + perspectiveY * y3, y0],
    [perspectiveX, perspectiveY, 1],
  ].flat();
}

export function invertHomography([a, b, c, d, e, f, g, h, i]: Homography): Homography {
  const determinant = a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);
  const adjugate = [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ];
  return adjugate.flat().map((value) => value / determinant);
}

export function projectPoint([a, b, c, d, e, f, g, h, i]: Homography, [x, y]: Point): Point {
  const weight = g * x + h * y + i;
  return [(a * x + b * y + c) / weight, (d * x + e * y + f) / weight];
}
