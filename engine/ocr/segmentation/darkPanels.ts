/** Light text on a dark band, as in letterheads and table headers, is made dark on light. */
import { getBoxHeight, getBoxWidth, type Box } from '../../../src/domain/geometry';
import { groupBy, splitBefore } from '../../layout/collections';
import { getMedian, getShare, getSum } from '../../layout/statistics';
import type { Component, Run } from './components';
import { WHITE, type GrayImage } from './grayImage';
import { findBest } from './statistics';

/** Multiples of the page's text height. */
const MIN_PANEL_WIDTH = 6;
const MIN_PANEL_HEIGHT = 1.3;

const MIN_ROW_COVERAGE = 0.4;

/** A photo is dark too, but not of one level. */
const MAX_LEVEL_DEVIATION = 20;
const MIN_UNIFORM_SHARE = 0.7;
/** Where the level is sampled, as fractions of a row's longest run. */
const SAMPLE_POSITIONS = [0.2, 0.5, 0.8];

/** The band's blurred edge would invert to ink, so it is left dark and becomes a rule. */
const BORDER_PIXELS = 3;

function getRowBox(runs: Run[]): Box {
  return [runs[0].left, runs[0].y, runs[runs.length - 1].right, runs[0].y + 1];
}

/** Returns each series of rows that `component` mostly fills. A band can be part of a table grid. */
function findBands(component: Component, textHeight: number): Run[][][] {
  const minInkWidth = MIN_ROW_COVERAGE * getBoxWidth(component.bbox);
  const filledRows = [...groupBy(component.runs, ({ y }) => y).values()].filter(
    (runs) => getSum(runs.map(({ left, right }) => right - left)) >= minInkWidth,
  );
  return splitBefore(filledRows, (row, previous) => row[0].y > previous[0].y + 1).filter(
    (rows) => rows.length >= MIN_PANEL_HEIGHT * textHeight,
  );
}

/** Returns the level of a band of one color, or null. */
function findUniformLevel(image: GrayImage, rows: Run[][]): number | null {
  const levels = rows.flatMap((runs) => {
    const { y, left, right } = findBest(runs, (run) => run.right - run.left);
    return SAMPLE_POSITIONS.map(
      (share) => image.data[y * image.width + Math.floor(left + share * (right - left))],
    );
  });
  const level = getMedian(levels);
  const uniformShare = getShare(levels, (value) => Math.abs(value - level) <= MAX_LEVEL_DEVIATION);
  return uniformShare >= MIN_UNIFORM_SHARE ? level : null;
}

function invertBand(image: GrayImage, rowBoxes: Box[], level: number): void {
  const gain = WHITE / (WHITE - level - MAX_LEVEL_DEVIATION);
  rowBoxes.forEach(([left, y, right], index) => {
    const isBorderRow = index < BORDER_PIXELS || index >= rowBoxes.length - BORDER_PIXELS;
    if (isBorderRow) return;
    const end = y * image.width + right - BORDER_PIXELS;
    for (let offset = y * image.width + left + BORDER_PIXELS; offset < end; offset++) {
      const lightness = Math.max(0, image.data[offset] - level - MAX_LEVEL_DEVIATION);
      image.data[offset] = WHITE - lightness * gain;
    }
  });
}

/** Inverts the dark bands of `image` in place. Returns true if it has any. */
export function invertDarkPanels(
  image: GrayImage,
  components: Component[],
  textHeight: number,
): boolean {
  const candidates = components.filter(
    ({ bbox }) =>
      getBoxWidth(bbox) >= MIN_PANEL_WIDTH * textHeight &&
      getBoxHeight(bbox) >= MIN_PANEL_HEIGHT * textHeight,
  );
  let hasPanels = false;
  for (const rows of candidates.flatMap((component) => findBands(component, textHeight))) {
    const level = findUniformLevel(image, rows);
    const hasLightContent = rows.some((runs) => runs.length > 2);
    if (level === null || !hasLightContent) continue;
    invertBand(image, rows.map(getRowBox), level);
    hasPanels = true;
  }
  return hasPanels;
}
