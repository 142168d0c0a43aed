import { getBoxHeight, getBoxWidth, mergeBoxes, type Box } from '../../../src/domain/geometry';
import type { Component } from './components';
import { createGrayImage, WHITE, type GrayImage } from './grayImage';
import { findSlope, getRowProfile } from './slope';

export interface TextLine {
  components: Component[];
  bbox: Box;
  /** Rise of the baseline a pixel. Row `y` at column `x` is the deskewed row `y - slope * x`. */
  slope: number;
  /** Deskewed rows. */
  top: number;
  baseline: number;
  bottom: number;
}

/** A deskewed image of one line, without the ink of its neighbors. */
export interface LineImage extends GrayImage {
  /** The page column of the image's first column. */
  pageLeft: number;
  /** The image without its padding. */
  inkBox: Box;
}

/** Shorter lines are too short to measure, and get a slope of 0. */
const MIN_ELONGATION_FOR_OWN_SLOPE = 8;
const SLOPE_STEP = 0.002;
const SLOPE_STEP_COUNT = 8;

/** Shares of the line's height. */
const VERTICAL_PADDING = 0.12;
const HORIZONTAL_PADDING = 0.06;
/** The models misread a few characters that fill the whole image, such as a single digit in a cell. */
const SHORT_LINE_PADDING = 0.25;
const MAX_SHORT_LINE_WIDTH = 2;
const BLUR_MARGIN = 0.06;
const HAIRLINE_MARGIN = 0.25;

/** Blurred hairlines are too light to be ink. What is darker in a glyph's box is another glyph. */
const MIN_HAIRLINE_LEVEL = 170;

/** The drop in ink is measured over this share of the line's height. */
const BASELINE_SPAN = 1 / 16;

/** The baseline is where the amount of ink drops most, in the lower half of the line. */
function findBaselineIndex(counts: Float64Array): number {
  const span = Math.max(1, Math.round(counts.length * BASELINE_SPAN));
  let baselineIndex = counts.length;
  let largestDrop = 0;
  for (let index = Math.ceil(counts.length / 2); index <= counts.length; index++) {
    const drop = counts[index - span] - (counts[index + span - 1] ?? 0);
    if (drop > largestDrop) [baselineIndex, largestDrop] = [index, drop];
  }
  return baselineIndex;
}

export function createTextLine(components: Component[]): TextLine {
  const bbox = mergeBoxes(components.map((component) => component.bbox));
  const runs = components.flatMap((component) => component.runs);
  const isLong = getBoxWidth(bbox) >= MIN_ELONGATION_FOR_OWN_SLOPE * getBoxHeight(bbox);
  const slope = isLong ? findSlope(runs, 0, SLOPE_STEP, SLOPE_STEP_COUNT) : 0;
  const { top, counts } = getRowProfile(runs, slope);
  const baseline = top + findBaselineIndex(counts);
  return { components, bbox, slope, top, baseline, bottom: top + counts.length };
}

/**
 * Copies the line's ink, with the blurred pixels around it that are above the threshold. `padding`, a
 * share of the line's height, replaces the default on all sides.
 */
export function renderLine(page: GrayImage, line: TextLine, padding?: number): LineImage {
  const height = line.bottom - line.top;
  const isShort = getBoxWidth(line.bbox) <= MAX_SHORT_LINE_WIDTH * height;
  const uniformPadding = padding ?? (isShort ? SHORT_LINE_PADDING : null);
  const paddingX = Math.ceil(height * (uniformPadding ?? HORIZONTAL_PADDING));
  const paddingY = Math.ceil(height * (uniformPadding ?? VERTICAL_PADDING));
  const blurMargin = Math.min(paddingX, paddingY, Math.max(2, Math.round(height * BLUR_MARGIN)));
  const size = { width: getBoxWidth(line.bbox) + 2 * paddingX, height: height + 2 * paddingY };
  const inkBox: Box = [paddingX, paddingY, size.width - paddingX, size.height - paddingY];
  const image = { ...createGrayImage(size, WHITE), pageLeft: line.bbox[0] - paddingX, inkBox };

  function copyPixels([left, top, right, bottom]: Box, minLevel: number): void {
    const endX = Math.min(page.width, right + blurMargin);
    const endY = Math.min(page.height, bottom + blurMargin);
    for (let x = Math.max(0, left - blurMargin); x < endX; x++) {
      const rowShift = paddingY - line.top - Math.round(line.slope * x);
      for (let y = Math.max(0, top - blurMargin); y < endY; y++) {
        const level = page.data[y * page.width + x];
        // A typed array ignores the rare write above or below the image.
        if (level >= minLevel) image.data[(y + rowShift) * size.width + x - image.pageLeft] = level;
      }
    }
  }

  const hairlineMargin = Math.round(height * HAIRLINE_MARGIN);
  for (const { bbox, runs } of line.components) {
    // A whole glyph can be a hairline, such as the slash between two digits.
    const start = Math.max(line.bbox[0], bbox[0] - hairlineMargin);
    const end = Math.min(line.bbox[2], bbox[2] + hairlineMargin);
    copyPixels([start, bbox[1], end, bbox[3]], MIN_HAIRLINE_LEVEL);
    for (const { y, left, right } of runs) copyPixels([left, y, right, y + 1], 0);
  }
  return image;
}

/** Returns the part of `line` whose components have their center in page columns `left..right`. */
export function sliceLine(line: TextLine, left: number, right: number): TextLine | null {
  const components = line.components.filter(({ bbox }) => {
    const center = (bbox[0] + bbox[2]) / 2;
    return center >= left && center < right;
  });
  if (components.length === 0) return null;
  const runs = components.flatMap((component) => component.runs);
  const { top, counts } = getRowProfile(runs, line.slope);
  const bbox = mergeBoxes(components.map((component) => component.bbox));
  return { ...line, components, bbox, top, bottom: top + counts.length };
}
