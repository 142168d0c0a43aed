/** A page is deskewed before segmentation, and the resulting boxes are rotated back. */
import { getBoxCenter, getBoxWidth, type Box, type Size } from '../../../src/domain/geometry';
import type { Component } from './components';
import { createGrayImage, WHITE, type GrayImage } from './grayImage';
import { findSlope } from './slope';

/** Covers about 7 degrees in either direction. */
const COARSE_SLOPE_STEP = 0.008;
const COARSE_SLOPE_STEP_COUNT = 15;
const FINE_SLOPE_STEP = 0.001;
const FINE_SLOPE_STEP_COUNT = 6;

/** Less than this is not worth the blur of resampling; each line has its own slope anyway. */
const MIN_SKEW_RADIANS = 0.005;
const MIN_GLYPH_COUNT = 12;

/** In text heights. A run counts at its center, so the long runs of rules and panels bias the slope. */
const MAX_GLYPH_WIDTH = 8;

/** Returns the clockwise angle of the lines in radians, or 0 if it is negligible. */
export function findSkew(components: Component[], textHeight: number): number {
  const glyphs = components.filter(({ bbox }) => getBoxWidth(bbox) <= MAX_GLYPH_WIDTH * textHeight);
  if (glyphs.length < MIN_GLYPH_COUNT) return 0;
  const runs = glyphs.flatMap((component) => component.runs);
  const coarseSlope = findSlope(runs, 0, COARSE_SLOPE_STEP, COARSE_SLOPE_STEP_COUNT);
  const skew = Math.atan(findSlope(runs, coarseSlope, FINE_SLOPE_STEP, FINE_SLOPE_STEP_COUNT));
  return Math.abs(skew) < MIN_SKEW_RADIANS ? 0 : skew;
}

/** Rotates the center of `box` clockwise about the center of the page. Its size stays. */
export function skewBox(box: Box, { width, height }: Size, radians: number): Box {
  const [centerX, centerY] = getBoxCenter(box);
  const [x, y] = [centerX - width / 2, centerY - height / 2];
  const shiftX = x * Math.cos(radians) - y * Math.sin(radians) - x;
  const shiftY = x * Math.sin(radians) + y * Math.cos(radians) - y;
  return [box[0] + shiftX, box[1] + shiftY, box[2] + shiftX, box[3] + shiftY];
}

/** Returns a copy of `image`, rotated counterclockwise by `skew` with bilinear sampling. */
export function deskewImage({ data, width, height }: GrayImage, skew: number): GrayImage {
  if (skew === 0) return { data: data.slice(), width, height };
  const deskewed = createGrayImage({ width, height }, WHITE);
  const [cosine, sine] = [Math.cos(skew), Math.sin(skew)];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const sourceX = width / 2 + (x - width / 2) * cosine - (y - height / 2) * sine;
      const sourceY = height / 2 + (x - width / 2) * sine + (y - height / 2) * cosine;
      if (sourceX < 0 || sourceY < 0 || sourceX >= width - 1 || sourceY >= height - 1) continue;
      const offset = Math.floor(sourceY) * width + Math.floor(sourceX);
      const weightX = sourceX - Math.floor(sourceX);
      const upper = data[offset] + (data[offset + 1] - data[offset]) * weightX;
      const lower =
        data[offset + width] + (data[offset + width + 1] - data[offset + width]) * weightX;
      deskewed.data[y * width + x] = upper + (lower - upper) * (sourceY - Math.floor(sourceY));
    }
  }
  return deskewed;
}
