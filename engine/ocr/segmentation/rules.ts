import { getBoxHeight, getBoxWidth, type Box } from '../../../src/domain/geometry';
import { findRuns, getDensity, groupRuns, type Component, type Run } from './components';
import { createGrayImage, WHITE, type GrayImage } from './grayImage';

/** These lengths are multiples of the page's text height. */
const MIN_RUN_LENGTH = 1;
const MIN_RULE_LENGTH = 1.8;
const MIN_SEPARATE_RULE_LENGTH = 3;
const MAX_SEPARATE_RULE_HEIGHT = 0.4;
const MIN_GRID_SIZE = 2.5;
/** Shorter strokes that touch letters are the baselines of Arabic or headlines of Devanagari. */
const MIN_UNDERLINE_LENGTH = 12;

const MAX_GRID_DENSITY = 0.2;
const MIN_RULE_ELONGATION = 15;

/** Also erases the blurred edge of a rule. */
const ERASE_MARGIN_PIXELS = 2;

function mayContainRules(component: Component, textHeight: number): boolean {
  const width = getBoxWidth(component.bbox) / textHeight;
  const height = getBoxHeight(component.bbox) / textHeight;
  if (width >= MIN_UNDERLINE_LENGTH) return true;
  if (width >= MIN_SEPARATE_RULE_LENGTH && height <= MAX_SEPARATE_RULE_HEIGHT) return true;
  if (height < MIN_GRID_SIZE) return false;
  return getDensity(component) <= MAX_GRID_DENSITY || height >= width * MIN_RULE_ELONGATION;
}

/** Returns the runs along the columns of `component`, with x and y swapped. */
function getTransposedRuns({ bbox, runs }: Component): Run[] {
  const mask = createGrayImage({ width: getBoxHeight(bbox), height: getBoxWidth(bbox) }, WHITE);
  for (const { y, left, right } of runs) {
    for (let x = left; x < right; x++) mask.data[(x - bbox[0]) * mask.width + y - bbox[1]] = 0;
  }
  return findRuns(mask, 0).map(({ y, left, right }) => ({
    y: y + bbox[0],
    left: left + bbox[1],
    right: right + bbox[1],
  }));
}

function findStrokes(runs: Run[], textHeight: number): Component[] {
  const longRuns = runs.filter(({ left, right }) => right - left >= MIN_RUN_LENGTH * textHeight);
  return groupRuns(longRuns).filter(({ bbox, area }) => {
    const length = getBoxWidth(bbox);
    const thickness = area / length;
    return (
      length >= MIN_RULE_LENGTH * textHeight &&
      length >= MIN_RULE_ELONGATION * thickness &&
      thickness <= MAX_SEPARATE_RULE_HEIGHT * textHeight
    );
  });
}

function eraseBox(image: GrayImage, [left, top, right, bottom]: Box): void {
  const start = Math.max(0, left - ERASE_MARGIN_PIXELS);
  const end = Math.min(image.width, right + ERASE_MARGIN_PIXELS);
  const lastRow = Math.min(image.height, bottom + ERASE_MARGIN_PIXELS);
  for (let y = Math.max(0, top - ERASE_MARGIN_PIXELS); y < lastRow; y++) {
    image.data.fill(WHITE, y * image.width + start, y * image.width + end);
  }
}

function transposeBox([left, top, right, bottom]: Box): Box {
  return [top, left, bottom, right];
}

/** Finds table grids, separators and underlines, and erases them from `image`. */
export function extractRules(image: GrayImage, components: Component[], textHeight: number): Box[] {
  const rules: Box[] = [];
  for (const component of components.filter((item) => mayContainRules(item, textHeight))) {
    for (const { bbox, runs } of findStrokes(component.runs, textHeight)) {
      rules.push(bbox);
      for (const { y, left, right } of runs) eraseBox(image, [left, y, right, y + 1]);
    }
    for (const { bbox, runs } of findStrokes(getTransposedRuns(component), textHeight)) {
      rules.push(transposeBox(bbox));
      for (const { y, left, right } of runs) eraseBox(image, [y, left, y + 1, right]);
    }
  }
  return rules;
}
