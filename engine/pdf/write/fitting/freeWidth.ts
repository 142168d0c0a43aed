/** Finds how far each translation may extend sideways. All boxes are in frame space. */
import {
  getBoxCenter,
  getBoxWidth,
  intersectsBox,
  padBox,
  type Box,
} from '../../../../src/domain/geometry';
import { getOverlapY } from '../../../layout/boxes';
import { layOutLines } from '../../../typesetting/lineLayout';
import type { TextFlow } from './textFlow';

export interface Obstacle {
  box: Box;
  /** Null for anything that keeps its size: rules, pictures and untranslated text. */
  flow: TextFlow | null;
}

const CLEARANCE_EM = 0.25;
const CELL_PADDING_POINTS = 3.5;
const PANEL_PADDING_EM = 1.5;
const MAX_NARROW_PANEL_EM = 8;
const SMALL_FONT_SIZE_POINTS = 7;
const MIN_SHARED_HEIGHT_EM = 0.15;
const MIN_WIDTH_SHARE_BESIDE_PICTURE = 0.4;

function getExcessWidth({ naturalWidth, frame }: TextFlow): number {
  return Math.max(0, naturalWidth - getBoxWidth(frame.box));
}

/** Two texts that grow toward each other share the gap in proportion to their needs. */
function getUsableGap(
  flow: TextFlow,
  neighbor: TextFlow | null,
  gap: number,
  neighborSide: 'left' | 'right',
): number {
  const usableGap = Math.max(0, gap - CLEARANCE_EM * flow.frame.fontSize);
  const growsTowardFlow =
    neighbor && neighbor.side !== (neighborSide === 'left' ? 'right' : 'left');
  if (!growsTowardFlow) return usableGap;
  const { box } = neighbor.frame;
  const limits = neighbor.widthLimits;
  const neighborSlack =
    CELL_PADDING_POINTS + (neighborSide === 'left' ? limits[2] - box[2] : box[0] - limits[0]);
  const neighborExcess = getExcessWidth(neighbor);
  const neighborShare =
    neighborExcess > 0 ? (usableGap * neighborExcess) / (neighborExcess + getExcessWidth(flow)) : 0;
  return usableGap - Math.min(neighborShare, neighborExcess, Math.max(0, neighborSlack));
}

function hasOversizedWord({ frame: { fontSize, container }, paragraph }: TextFlow): boolean {
  const lines = layOutLines(paragraph, { fontSize, width: getBoxWidth(container) });
  return lines.some((line) => line.hasBrokenWord);
}

/**
 * Returns the padding, in points, that a cell or a narrow panel gives up before a word is broken.
 * A cell also gives it up if its font is too small to shrink.
 */
function getUsablePadding(flow: TextFlow): number {
  const { block, fontSize, container } = flow.frame;
  if (block.tableRef && fontSize <= SMALL_FONT_SIZE_POINTS) return CELL_PADDING_POINTS;
  if (block.tableRef) return hasOversizedWord(flow) ? CELL_PADDING_POINTS : 0;
  const isNarrow = getBoxWidth(container) < MAX_NARROW_PANEL_EM * fontSize;
  return isNarrow && hasOversizedWord(flow) ? PANEL_PADDING_EM * fontSize : 0;
}

function findSideLimits(flow: TextFlow, obstacles: Obstacle[]): [left: number, right: number] {
  const { box, fontSize } = flow.frame;
  const container = padBox(flow.widthLimits, getUsablePadding(flow));
  const [center] = getBoxCenter(box);
  let left = Math.min(container[0], box[0]);
  let right = Math.max(container[2], box[2]);
  for (const obstacle of obstacles) {
    if (obstacle.flow === flow || getOverlapY(obstacle.box, box) < MIN_SHARED_HEIGHT_EM * fontSize)
      continue;
    if (obstacle.box[0] >= Math.max(center, box[2] - fontSize)) {
      right = Math.min(
        right,
        box[2] + getUsableGap(flow, obstacle.flow, obstacle.box[0] - box[2], 'right'),
      );
    } else if (obstacle.box[2] <= Math.min(center, box[0] + fontSize)) {
      left = Math.max(
        left,
        box[0] - getUsableGap(flow, obstacle.flow, box[0] - obstacle.box[2], 'left'),
      );
    }
  }
  return [left, right];
}

/** Text that was wrapped around a picture is set in the column beside it. */
function avoidWrappedPictures(flow: TextFlow, area: Box, obstacles: Obstacle[]): Box {
  const { lines, fontSize } = flow.frame;
  const lineBoxes = lines.map(({ left, right, baseline }): Box => [
    left,
    baseline - fontSize / 2,
    right,
    baseline,
  ]);
  let narrowed = area;
  for (const { box, flow: owner } of obstacles) {
    if (owner === flow || getOverlapY(box, area) < fontSize || !intersectsBox(box, narrowed))
      continue;
    if (lineBoxes.some((lineBox) => intersectsBox(lineBox, padBox(box, -1)))) continue;
    const [left, top, right, bottom] = narrowed;
    const [boxLeft, , boxRight] = padBox(box, CLEARANCE_EM * fontSize);
    const beside: Box =
      boxLeft - left > right - boxRight
        ? [left, top, boxLeft, bottom]
        : [boxRight, top, right, bottom];
    if (getBoxWidth(beside) >= MIN_WIDTH_SHARE_BESIDE_PICTURE * getBoxWidth(area))
      narrowed = beside;
  }
  return narrowed;
}

/** Returns the source's box, widened from its anchored side as far as needed and possible. */
export function widenFrame(flow: TextFlow, obstacles: Obstacle[]): Box {
  const [left, top, right, bottom] = flow.frame.box;
  const [leftLimit, rightLimit] = findSideLimits(flow, obstacles);
  const excess = getExcessWidth(flow);
  const leftSlack = left - leftLimit;
  const rightSlack = rightLimit - right;
  const centeredGrowth = Math.min(excess / 2, leftSlack, rightSlack);
  const [leftGrowth, rightGrowth] = {
    left: [0, Math.min(excess, rightSlack)],
    right: [Math.min(excess, leftSlack), 0],
    center: [centeredGrowth, centeredGrowth],
  }[flow.side];
  const area: Box = [left - leftGrowth, top, right + rightGrowth, bottom];
  return flow.frame.lines.length > 1 ? avoidWrappedPictures(flow, area, obstacles) : area;
}
