/** Finds the drawings that must not be flipped, together with the axes and labels that explain them. */
import type { Block } from '../../../src/domain/blocks';
import {
  containsPoint,
  getBoxCenter,
  getBoxHeight,
  getBoxWidth,
  intersectsBox,
  mergeBoxes,
  padBox,
  type Box,
} from '../../../src/domain/geometry';
import { containsBox } from '../../layout/boxes';
import { getSum } from '../../layout/statistics';
import { clusterBoxes } from './clusterBoxes';
import type { PathItem } from './content/contentItems';
import { getBlockBox } from './pageBackground';

const MAX_RULE_THICKNESS_POINTS = 3;
const MAX_ARROW_SLANT_COUNT = 4;
const TOLERANCE_PER_HEIGHT = 0.6;
const MAX_TOLERANCE_POINTS = 6;
/** A QR code, a bar code or a bitmap drawn as rectangles. */
const MIN_MOSAIC_TILE_COUNT = 30;
const MAX_MOSAIC_SIZE_POINTS = 200;
const MIN_CHART_SIZE_POINTS = 45;
/** Axes and frames are at most this much larger than what they hold. */
const MAX_PART_SIZE_RATIO = 2.5;
const PART_TOLERANCE_POINTS = 3;
const GROWTH_ROUND_COUNT = 3;
const LABEL_TOLERANCE_POINTS = 20;
const MAX_EDGE_OFFSET_POINTS = 1;
const MAX_LABEL_LENGTH = 40;
const MAX_LABEL_LINE_COUNT = 2;

export function isThin(box: Box): boolean {
  return Math.min(getBoxWidth(box), getBoxHeight(box)) <= MAX_RULE_THICKNESS_POINTS;
}

/** Rectangles, connectors, arrowheads and rounded corners follow the layout, and flip with it. */
function isSimpleShape({ box, outline: { curveCount, slantCount }, operation }: PathItem): boolean {
  if (isThin(box)) return true;
  const isStroke = operation.operator.toLowerCase() === 's';
  return isStroke
    ? curveCount + slantCount <= 1
    : curveCount === 0 && slantCount <= MAX_ARROW_SLANT_COUNT;
}

function findMosaics(paths: PathItem[]): Box[] {
  const isSmall = (box: Box): boolean =>
    Math.max(getBoxWidth(box), getBoxHeight(box)) <= MAX_MOSAIC_SIZE_POINTS;
  const tiles = paths.filter(({ box, paint }) => paint === 'visible' && isSmall(box));
  return clusterBoxes(
    tiles.map(({ box }) => box),
    () => MAX_RULE_THICKNESS_POINTS + 1,
  ).filter((cluster) => {
    if (!isSmall(cluster) || isThin(cluster)) return false;
    const parts = tiles.filter(({ box }) => containsBox(cluster, box));
    return getSum(parts.map(({ outline }) => outline.subpathCount)) >= MIN_MOSAIC_TILE_COUNT;
  });
}

/** Logos, icons, plots, codes and outlined text. A shape that holds text is a panel instead. */
export function findDrawings(paths: PathItem[], containsText: (box: Box) => boolean): Box[] {
  const shapes = paths.filter((path) => !isSimpleShape(path)).map(({ box }) => box);
  const boxes = [...shapes, ...findMosaics(paths)].filter((box) => !containsText(box));
  return clusterBoxes(boxes, (box) =>
    Math.min(MAX_TOLERANCE_POINTS, getBoxHeight(box) * TOLERANCE_PER_HEIGHT),
  );
}

function isLabel({ kind, text, geometry }: Block): boolean {
  const isShort =
    text.length <= MAX_LABEL_LENGTH && (geometry?.lines.length ?? 0) <= MAX_LABEL_LINE_COUNT;
  return isShort && (kind === 'paragraph' || kind === 'table_cell');
}

/** The first line of an address under a logo stays with the other lines, not with the logo. */
function isNextLine(lower: Box, upper: Box): boolean {
  const gap = lower[1] - upper[3];
  const isAligned = [0, 2].some(
    (side) => Math.abs(lower[side] - upper[side]) <= MAX_EDGE_OFFSET_POINTS,
  );
  return isAligned && lower[1] > upper[1] && gap < getBoxHeight(upper);
}

function addTouchingParts(figure: Box, parts: Box[]): Box {
  const maxSize = MAX_PART_SIZE_RATIO * Math.max(getBoxWidth(figure), getBoxHeight(figure));
  const searchBox = padBox(figure, PART_TOLERANCE_POINTS);
  const touching = parts.filter(
    (part) =>
      intersectsBox(part, searchBox) && Math.max(getBoxWidth(part), getBoxHeight(part)) <= maxSize,
  );
  return mergeBoxes([figure, ...touching]);
}

/**
 * Extends each large drawing over the `parts` that touch it and the labels beside it. A plot that
 * moved without its axes would show other values.
 */
export function extendFigures(drawings: Box[], parts: Box[], blocks: Block[]): Box[] {
  const labelBoxes = blocks.filter(isLabel).map(getBlockBox);
  const blockBoxes = blocks.map(getBlockBox);
  const proseCenters = blocks
    .filter((block) => !isLabel(block))
    .map((block) => getBoxCenter(getBlockBox(block)));
  const countProse = (box: Box): number =>
    proseCenters.filter((center) => containsPoint(box, center)).length;
  return drawings.map((drawing) => {
    if (Math.max(getBoxWidth(drawing), getBoxHeight(drawing)) < MIN_CHART_SIZE_POINTS)
      return drawing;
    let figure = drawing;
    for (let round = 0; round < GROWTH_ROUND_COUNT; round++) {
      const grown = addTouchingParts(figure, parts);
      // One long text may be the chart's title; more are the page around it.
      if (countProse(grown) <= 1) figure = grown;
    }
    if (Math.min(getBoxWidth(figure), getBoxHeight(figure)) < MIN_CHART_SIZE_POINTS) return drawing;
    const [left, , right, bottom] = padBox(figure, LABEL_TOLERANCE_POINTS);
    // A short line above is more often the end of the text before the figure.
    const searchBox: Box = [left, figure[1] - PART_TOLERANCE_POINTS, right, bottom];
    const distantBoxes = blockBoxes.filter((box) => !intersectsBox(box, searchBox));
    const labels = labelBoxes.filter(
      (box) =>
        intersectsBox(box, searchBox) && !distantBoxes.some((other) => isNextLine(other, box)),
    );
    return mergeBoxes([figure, ...labels]);
  });
}
