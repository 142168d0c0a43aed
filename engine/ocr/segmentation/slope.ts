import type { Run } from './components';
import { findBest } from './statistics';

const MAX_SAMPLED_RUN_COUNT = 20_000;

/** The amount of ink in each row, after the shear `y - slope * x`. Index 0 is row `top`. */
export interface RowProfile {
  top: number;
  counts: Float64Array;
}

function getShearedRow({ y, left, right }: Run, slope: number): number {
  return Math.round(y - (slope * (left + right)) / 2);
}

/** `runs` must not be empty. */
export function getRowProfile(runs: Run[], slope: number): RowProfile {
  let top = Infinity;
  let bottom = -Infinity;
  for (const run of runs) {
    top = Math.min(top, getShearedRow(run, slope));
    bottom = Math.max(bottom, getShearedRow(run, slope));
  }
  const counts = new Float64Array(bottom - top + 1);
  for (const run of runs) counts[getShearedRow(run, slope) - top] += run.right - run.left;
  return { top, counts };
}

/** Returns the slope within `center ± stepCount * step` at which the rows of ink are sharpest. */
export function findSlope(runs: Run[], center: number, step: number, stepCount: number): number {
  if (runs.length === 0) return center;
  const stride = Math.ceil(runs.length / MAX_SAMPLED_RUN_COUNT);
  const sample = runs.filter((_, index) => index % stride === 0);
  const slopes = [center];
  for (let index = 1; index <= stepCount; index++) {
    slopes.push(center + index * step, center - index * step);
  }
  return findBest(slopes, (slope) =>
    getRowProfile(sample, slope).counts.reduce((sum, count) => sum + count * count, 0),
  );
}
