import { getBoxHeight, getBoxWidth, type Box } from '../../../src/domain/geometry';
import type { Component } from './components';
import { getOverlap, getWeightedQuantile } from './statistics';

const MAX_SAMPLE_COUNT = 300;
const MIN_LETTER_COUNT = 8;

/** Multiples of the typical letter size. */
const MIN_LETTER_SIZE = 0.6;
const MAX_GAP = 10;

/** Above the median, because parts of one CJK letter are close to each other on both axes. */
const GAP_QUANTILE = 0.65;

/** Returns the distance to the nearest box that follows `box` along `axis` (0 is x, 1 is y). */
function getGapAlong(axis: number, box: Box, boxes: Box[]): number {
  const across = 1 - axis;
  let gap = Infinity;
  for (const other of boxes) {
    const isAhead = other[axis] > box[axis] && other[axis + 2] > box[axis + 2];
    if (isAhead && getOverlap(box[across], box[across + 2], other[across], other[across + 2]) > 0) {
      gap = Math.min(gap, other[axis] - box[axis + 2]);
    }
  }
  return gap;
}

/** Letters are closer to their neighbors in the line than to the next line. */
export function hasVerticalLines(components: Component[]): boolean {
  const getLongSide = ({ bbox }: Component): number =>
    Math.max(getBoxWidth(bbox), getBoxHeight(bbox));
  const letterSize = getWeightedQuantile(components, 0.5, getLongSide, ({ area }) => area ** 0.5);
  const boxes = components
    .filter((component) => getLongSide(component) >= MIN_LETTER_SIZE * letterSize)
    .map(({ bbox }) => bbox);
  if (boxes.length < MIN_LETTER_COUNT) return false;
  const stride = Math.ceil(boxes.length / MAX_SAMPLE_COUNT);
  const sample = boxes.filter((_, index) => index % stride === 0);
  const [horizontalGap, verticalGap] = [0, 1].map((axis) => {
    const gaps = sample.map((box) => Math.min(getGapAlong(axis, box, boxes), MAX_GAP * letterSize));
    return getWeightedQuantile(gaps, GAP_QUANTILE, Number, () => 1);
  });
  return verticalGap < horizontalGap;
}
