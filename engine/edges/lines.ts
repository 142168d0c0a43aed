import type { Point, Size } from '../../src/domain/geometry';
import { getDistance } from '../../src/domain/quads';
import type { Gradients } from './planes';

/** The points for which `normalX * x + normalY * y = offset`. The normal has length 1. */
export interface Line {
  normalX: number;
  normalY: number;
  offset: number;
}

/** Weakest edge, as a change of the logarithm of whiteness for each pixel. */
export const MIN_GRADIENT = 0.003;

const ANGLE_COUNT = 180;
const ANGLE_STEP = Math.PI / ANGLE_COUNT;
/** An edge pixel votes for this many angles on each side of its gradient's. */
const VOTE_ANGLE_RADIUS = 6;
const MIN_VOTE_COUNT = 16;
const MAX_LINE_COUNT = 90;
/** A peak this close to a stronger one, in angle steps and in pixels, is the same line. */
const SUPPRESSION = { angleRadius: 4, offsetRadius: 5 };

const COSINES = Float32Array.from({ length: ANGLE_COUNT }, (_, step) =>
  Math.cos(step * ANGLE_STEP),
);
const SINES = Float32Array.from({ length: ANGLE_COUNT }, (_, step) => Math.sin(step * ANGLE_STEP));

interface Peak {
  angle: number;
  /** From the center of the image. */
  offset: number;
  voteCount: number;
}

export function createLine(from: Point, to: Point): Line {
  const length = getDistance(from, to);
  const [normalX, normalY] = [(from[1] - to[1]) / length, (to[0] - from[0]) / length];
  return { normalX, normalY, offset: normalX * from[0] + normalY * from[1] };
}

export function intersectLines(first: Line, second: Line): Point {
  const determinant = first.normalX * second.normalY - first.normalY * second.normalX;
  return [
    (first.offset * second.normalY - second.offset * first.normalY) / determinant,
    (second.offset * first.normalX - first.offset * second.normalX) / determinant,
  ];
}

export function getSignedDistance(line: Line, [x, y]: Point): number {
  return line.normalX * x + line.normalY * y - line.offset;
}

export function getRadius({ width, height }: Size): number {
  return Math.ceil(Math.hypot(width, height) / 2) + 2;
}

/** Returns true if the gradient at `index` is strong enough and the strongest across its edge. */
function isEdgePixel({ x, y, width }: Gradients, index: number): boolean {
  const energy = x[index] * x[index] + y[index] * y[index];
  if (energy < MIN_GRADIENT * MIN_GRADIENT) return false;
  const step = Math.abs(x[index]) > Math.abs(y[index]) ? 1 : width;
  const [before, after] = [index - step, index + step];
  return (
    energy >= x[before] * x[before] + y[before] * y[before] &&
    energy > x[after] * x[after] + y[after] * y[after]
  );
}

/** Hough transform, with one row of offsets for each angle. */
function countVotes(gradients: Gradients): Uint16Array {
  const { width, height } = gradients;
  const radius = getRadius(gradients);
  const votes = new Uint16Array(ANGLE_COUNT * 2 * radius);
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) {
      const index = y * width + x;
      if (!isEdgePixel(gradients, index)) continue;
      const direction = Math.round(Math.atan2(gradients.y[index], gradients.x[index]) / ANGLE_STEP);
      for (let shift = -VOTE_ANGLE_RADIUS; shift <= VOTE_ANGLE_RADIUS; shift++) {
        const angle = (direction + shift + 2 * ANGLE_COUNT) % ANGLE_COUNT;
        const offset = (x - width / 2) * COSINES[angle] + (y - height / 2) * SINES[angle];
        votes[angle * 2 * radius + ((offset + radius + 0.5) | 0)]++;
      }
    }
  }
  return votes;
}

function findPeaks(votes: Uint16Array, radius: number): Peak[] {
  const peaks: Peak[] = [];
  for (let index = 1; index < votes.length - 1; index++) {
    if (votes[index] < votes[index - 1] || votes[index] <= votes[index + 1]) continue;
    const voteCount = votes[index] + (votes[index - 1] + votes[index + 1]) / 2;
    if (voteCount < MIN_VOTE_COUNT) continue;
    const angle = Math.floor(index / (2 * radius));
    peaks.push({ angle, offset: (index % (2 * radius)) - radius, voteCount });
  }
  return peaks.sort((first, second) => second.voteCount - first.voteCount);
}

function isSameLine(first: Peak, second: Peak): boolean {
  const angleDistance = Math.abs(first.angle - second.angle);
  // Past 180 degrees the normal is reversed, and the offset with it.
  const isReversed = angleDistance > ANGLE_COUNT / 2;
  return (
    (isReversed ? ANGLE_COUNT - angleDistance : angleDistance) <= SUPPRESSION.angleRadius &&
    Math.abs(first.offset - (isReversed ? -second.offset : second.offset)) <=
      SUPPRESSION.offsetRadius
  );
}

/** Returns the longest straight edges, with offsets from the center of the image. */
export function findLines(gradients: Gradients): Line[] {
  const strongest: Peak[] = [];
  for (const peak of findPeaks(countVotes(gradients), getRadius(gradients))) {
    if (!strongest.some((other) => isSameLine(peak, other))) strongest.push(peak);
    if (strongest.length === MAX_LINE_COUNT) break;
  }
  return strongest.map(({ angle, offset }) => ({
    normalX: COSINES[angle],
    normalY: SINES[angle],
    offset,
  }));
}
