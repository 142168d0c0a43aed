import type { Matrix } from '../read/matrix';

export const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];

const MATRIX_TOLERANCE = 1e-6;

export function createTranslation(x: number, y: number): Matrix {
  return [1, 0, 0, 1, x, y];
}

export function isSameMatrix(first: Matrix, second: Matrix): boolean {
  return first.every((value, index) => Math.abs(value - second[index]) < MATRIX_TOLERANCE);
}

export function toMatrix(values: unknown[]): Matrix {
  const isMatrix = values.length === 6 && values.every((value) => typeof value === 'number');
  return isMatrix ? (values as Matrix) : IDENTITY;
}

/** Returns the difference between two angles in degrees, from 0 to 180. */
export function getAngleDifference(first: number, second: number): number {
  const difference = Math.abs(first - second) % 360;
  return Math.min(difference, 360 - difference);
}
