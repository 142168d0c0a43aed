import fc from 'fast-check';
import { expect, it } from 'vitest';

import type { Box } from '../../../src/domain/geometry';
import { findRuns, groupRuns } from './components';
import { createGrayImage, rotateGrayImage, WHITE, type GrayImage } from './grayImage';
import { segmentPage } from './segmentPage';
import { renderLine } from './textLine';

const THRESHOLD = 128;

function drawBoxes(boxes: Box[], width = 400, height = 200): GrayImage {
  const image = createGrayImage({ width, height }, WHITE);
  for (const [left, top, right, bottom] of boxes) {
    for (let y = top; y < Math.min(bottom, height); y++) {
      image.data.fill(0, y * width + Math.min(left, width), y * width + Math.min(right, width));
    }
  }
  return image;
}

function createLetters(left: number, top: number, count: number): Box[] {
  return Array.from({ length: count }, (_, index) => [
    left + index * 16,
    top,
    left + index * 16 + 12,
    top + 20,
  ]);
}

const randomImage = fc
  .array(
    fc.tuple(
      fc.nat(159),
      fc.nat(119),
      fc.integer({ min: 1, max: 90 }),
      fc.integer({ min: 1, max: 30 }),
    ),
    { maxLength: 40 },
  )
  .map((shapes) =>
    drawBoxes(
      shapes.map(([x, y, width, height]) => [x, y, x + width, y + height]),
      160,
      120,
    ),
  );

it('joins pixels that touch only at a corner', () => {
  const image = drawBoxes([
    [0, 0, 2, 2],
    [2, 2, 4, 4],
    [6, 0, 8, 2],
  ]);
  expect(groupRuns(findRuns(image, THRESHOLD)).map(({ bbox }) => bbox)).toEqual([
    [0, 0, 4, 4],
    [6, 0, 8, 2],
  ]);
});

it('gives a dot to the nearer of two lines', () => {
  const image = drawBoxes([
    ...createLetters(20, 20, 8),
    ...createLetters(20, 62, 8),
    [40, 54, 44, 58],
  ]);
  expect(segmentPage(image, THRESHOLD).lines.map(({ components }) => components.length)).toEqual([
    8, 9,
  ]);
});

it('ends a line at a vertical rule', () => {
  const image = drawBoxes([
    ...createLetters(20, 60, 4),
    [88, 10, 90, 150],
    ...createLetters(98, 60, 4),
  ]);
  const { lines, rules } = segmentPage(image, THRESHOLD);
  expect(rules).toEqual([[88, 10, 90, 150]]);
  expect(lines.map(({ components }) => components.length)).toEqual([4, 4]);
});

it('finds the same number of components in every orientation', () => {
  const countComponents = (image: GrayImage): number =>
    groupRuns(findRuns(image, THRESHOLD)).length;
  fc.assert(
    fc.property(
      randomImage,
      fc.constantFrom(90 as const, 180 as const, 270 as const),
      (image, rotation) => {
        expect(countComponents(rotateGrayImage(image, rotation))).toBe(countComponents(image));
      },
    ),
    { seed: 1 },
  );
});

it('puts each component of any image in at most one line, which can be rendered', () => {
  fc.assert(
    fc.property(randomImage, (image) => {
      const page = segmentPage(image, THRESHOLD);
      const components = page.lines.flatMap((line) => line.components);
      expect(new Set(components).size).toBe(components.length);
      for (const line of page.lines)
        expect(renderLine(page.image, line).data.some((level) => level <= THRESHOLD)).toBe(true);
    }),
    { seed: 1, numRuns: 200 },
  );
});
