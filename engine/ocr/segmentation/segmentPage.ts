import {
  containsPoint,
  getBoxCenter,
  getBoxHeight,
  getBoxWidth,
  type Box,
} from '../../../src/domain/geometry';
import { estimateTextHeight, findComponents, getDensity, type Component } from './components';
import type { GrayImage } from './grayImage';
import { groupLines } from './groupLines';
import { extractRules } from './rules';
import { findSlope } from './slope';
import { createTextLine, type TextLine } from './textLine';

/** The ink of a page, in pixels, before any of it is read. */
export interface SegmentedPage {
  /** Dark text on white, without the rules. */
  image: GrayImage;
  lines: TextLine[];
  rules: Box[];
  graphics: Box[];
  slope: number;
}

/** Multiples of the page's text height. */
const MAX_LETTER_HEIGHT = 7;
const BORDER_WIDTH = 0.25;

/** What lies inside a graphic of this density is part of the picture, not text. */
const MIN_PICTURE_DENSITY = 0.3;

/** Covers a skew of about 7 degrees in either direction. */
const COARSE_SLOPE_STEP = 0.008;
const COARSE_SLOPE_STEP_COUNT = 15;
const FINE_SLOPE_STEP = 0.001;
const FINE_SLOPE_STEP_COUNT = 6;

/** Slivers of the desk remain along the edges of a cropped photo. */
function isBorderSliver({ bbox }: Component, image: GrayImage, textHeight: number): boolean {
  const margin = BORDER_WIDTH * textHeight;
  const touchesSide = bbox[0] === 0 || bbox[2] === image.width;
  const touchesEnd = bbox[1] === 0 || bbox[3] === image.height;
  return (
    (touchesSide && getBoxWidth(bbox) <= margin) || (touchesEnd && getBoxHeight(bbox) <= margin)
  );
}

function findPageSlope(components: Component[]): number {
  const runs = components.flatMap((component) => component.runs);
  const coarseSlope = findSlope(runs, 0, COARSE_SLOPE_STEP, COARSE_SLOPE_STEP_COUNT);
  return findSlope(runs, coarseSlope, FINE_SLOPE_STEP, FINE_SLOPE_STEP_COUNT);
}

/** Finds the horizontal lines of text. `source` is not changed. */
export function segmentPage(source: GrayImage, threshold: number): SegmentedPage {
  const image = { ...source, data: source.data.slice() };
  const allComponents = findComponents(image, threshold);
  const textHeight = estimateTextHeight(allComponents);
  if (textHeight === 0) return { image, lines: [], rules: [], graphics: [], slope: 0 };

  const rules = extractRules(image, allComponents, textHeight);
  const components = (rules.length > 0 ? findComponents(image, threshold) : allComponents).filter(
    (component) => !isBorderSliver(component, image, textHeight),
  );
  const isGraphic = ({ bbox }: Component): boolean =>
    getBoxHeight(bbox) > MAX_LETTER_HEIGHT * textHeight;
  const graphics = components.filter(isGraphic);
  const pictures = graphics.filter((graphic) => getDensity(graphic) >= MIN_PICTURE_DENSITY);
  const glyphs = components.filter(
    (component) =>
      !isGraphic(component) &&
      !pictures.some(({ bbox }) => containsPoint(bbox, getBoxCenter(component.bbox))),
  );

  const slope = findPageSlope(glyphs);
  const lines = groupLines(glyphs, { textHeight, slope, rules })
    .map((lineComponents) => createTextLine(lineComponents, slope))
    .sort((first, second) => first.baseline - second.baseline);
  return { image, lines, rules, graphics: graphics.map(({ bbox }) => bbox), slope };
}
