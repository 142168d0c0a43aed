/**
 * Groups translations into stacks: blocks that follow each other in a column with nothing between
 * or beside them, so that a longer one can push the next ones down. All boxes are in frame space.
 */
import {
  getBoxCenter,
  getBoxHeight,
  mergeBoxes,
  padBox,
  type Box,
} from '../../../../src/domain/geometry';
import { containsBox, getBounds, getOverlapX, getOverlapY } from '../../../layout/boxes';
import { sortBy } from '../../../layout/collections';
import { getBoxWithMarker } from '../textFrame';
import { widenFrame, type Obstacle } from './freeWidth';
import type { TextFlow } from './textFlow';

/** The space that is available to one translation. */
export interface Slot {
  flow: TextFlow;
  /** The source's box, widened. */
  area: Box;
  /** The limits of the ink, set by everything outside the stack. */
  top: number;
  bottom: number;
  /** The bounds of the stack, in which the text changes sides if it is not mirrored. */
  column: Box;
}

export interface Stack {
  slots: Slot[];
  /** Returns the slots that the blocks have if each must stay in its own position. */
  getSeparateSlots(): Slot[];
}

export interface Surroundings {
  /** What keeps its size and position. */
  fixedBoxes: Box[];
  /** The page without its margins. */
  bounds: Box;
  /** The part of `bounds` above the footer. */
  bodyBounds: Box;
  /** Columns of running text. Lines of different columns need not stay level. */
  columns: Box[];
}

/** A translation as an obstacle: `box` is its area and its list marker. */
interface Member extends Obstacle {
  flow: TextFlow;
  area: Box;
}

interface GapPortion {
  share: number;
  maxEm: number;
}

const TOLERANCE_POINTS = 1;
/** An obstacle that overlaps the box of a text by up to this much is still above or below it. */
const MAX_TOP_OVERLAP_EM = 0.5;
const MAX_BOTTOM_OVERLAP_EM = 1 / 3;
const MIN_ROW_OVERLAP_EM = 0.25;
const COLUMN_TOLERANCE_EM = 0.5;
/** Text that already lies in the page's margin may extend this much further. */
const MARGIN_OVERHANG_EM = 0.25;
const MAX_COLUMN_RISE_EM = 1 / 3;
/** A frame or a margin rule that is this much taller than a block does not belong to its row. */
const MIN_FRAME_OVERHANG_POINTS = 20;
/** Of the gap between two blocks, the upper may take most, the lower a little, and the rest stays. */
const DOWNWARD_RESERVE: GapPortion = { share: 0.45, maxEm: 1 };
const UPWARD_GROWTH: GapPortion = { share: 0.25, maxEm: 0.4 };
const FIXED_RESERVE: GapPortion = { share: 0.2, maxEm: 0.4 };

function getPortion(gap: number, { share, maxEm }: GapPortion, fontSize: number): number {
  return Math.max(0, Math.min(gap * share, maxEm * fontSize));
}

function isAbove({ box }: Obstacle, { box: memberBox, flow }: Member): boolean {
  const endsBeforeText = box[3] <= memberBox[1] + MAX_TOP_OVERLAP_EM * flow.frame.fontSize;
  return endsBeforeText && getOverlapX(box, memberBox) >= TOLERANCE_POINTS;
}

function isBelow({ box }: Obstacle, { box: memberBox, flow }: Member): boolean {
  const startsAfterText = box[1] >= memberBox[3] - MAX_BOTTOM_OVERLAP_EM * flow.frame.fontSize;
  return startsAfterText && getOverlapX(box, memberBox) >= TOLERANCE_POINTS;
}

function isInMargin({ frame: { block } }: TextFlow): boolean {
  return block.kind === 'header' || block.kind === 'footer';
}

/** A label stays level with its value, and a caption with its picture. */
function isAlignedWithRow(
  member: Member,
  obstacles: Obstacle[],
  { columns, bounds }: Surroundings,
): boolean {
  const { box, flow } = member;
  const textColumn = columns.find((column) =>
    containsBox(padBox(column, COLUMN_TOLERANCE_EM * flow.frame.fontSize), flow.frame.box),
  );
  const row = flow.frame.block.tableRef ? flow.frame.container : (textColumn ?? bounds);
  return obstacles.some((other) => {
    const isBeside =
      getOverlapY(other.box, box) > MIN_ROW_OVERLAP_EM * flow.frame.fontSize &&
      getOverlapX(other.box, row) > TOLERANCE_POINTS;
    const isFrame =
      !other.flow && getBoxHeight(other.box) > getBoxHeight(box) + 2 * MIN_FRAME_OVERHANG_POINTS;
    return other !== member && isBeside && !isFrame;
  });
}

function canFollow(upper: TextFlow, lower: TextFlow): boolean {
  const [upperCell, lowerCell] = [upper, lower].map(({ frame }) =>
    JSON.stringify(frame.block.tableRef),
  );
  return upperCell === lowerCell && !isInMargin(upper) && !isInMargin(lower);
}

function groupIntoStacks(
  members: Member[],
  obstacles: Obstacle[],
  surroundings: Surroundings,
): Member[][] {
  const stacks: Member[][] = [];
  for (const member of sortBy(members, ({ box }) => getBoxCenter(box)[1])) {
    const [nearest] = sortBy(
      obstacles.filter((obstacle) => isAbove(obstacle, member)),
      ({ box }) => -box[3],
    );
    const stack = stacks.find((candidate) => candidate.at(-1) === nearest);
    const isFollower =
      stack &&
      canFollow(stack[0].flow, member.flow) &&
      !isAlignedWithRow(member, obstacles, surroundings);
    if (isFollower) stack.push(member);
    else stacks.push([member]);
  }
  return stacks;
}

function getOuterLimits({ flow, area }: Member, { bounds, bodyBounds }: Surroundings): Box {
  if (flow.frame.block.tableRef) return flow.frame.container;
  return mergeBoxes([
    isInMargin(flow) ? bounds : bodyBounds,
    padBox(area, MARGIN_OVERHANG_EM * flow.frame.fontSize),
  ]);
}

function createSlot(
  member: Member,
  stack: Member[],
  obstacles: Obstacle[],
  surroundings: Surroundings,
): Slot {
  const { flow, area } = member;
  const { fontSize, block } = flow.frame;
  const stackMembers = new Set<Obstacle>(stack);
  const isFirst = member === stack[0];
  let [, top, , bottom] = getOuterLimits(member, surroundings);
  // A column keeps its top edge, while a lone label may rise by a line to center on its row.
  const maxRise =
    stack.length > 1 || flow.frame.lines.length > 1 ? MAX_COLUMN_RISE_EM * fontSize : fontSize;
  if (isFirst && !block.tableRef) top = Math.max(top, area[1] - maxRise);
  for (const obstacle of obstacles) {
    const { box, flow: neighbor } = obstacle;
    if (isBelow(obstacle, member) && !stackMembers.has(obstacle)) {
      const reserve = getPortion(
        box[1] - area[3],
        neighbor ? DOWNWARD_RESERVE : FIXED_RESERVE,
        fontSize,
      );
      bottom = Math.min(bottom, box[1] - reserve);
    }
    // What lies above the whole stack limits only its first block.
    if (
      !isAbove(obstacle, member) ||
      stackMembers.has(obstacle) ||
      (!isFirst && isAbove(obstacle, stack[0]))
    )
      continue;
    const portion = getPortion(
      area[1] - box[3],
      neighbor ? UPWARD_GROWTH : FIXED_RESERVE,
      fontSize,
    );
    top = Math.max(top, neighbor ? area[1] - portion : box[3] + portion);
  }
  return { flow, area, top, bottom, column: getBounds(stack) };
}

export function createStacks(flows: TextFlow[], surroundings: Surroundings): Stack[] {
  const fixed = surroundings.fixedBoxes.map((box) => ({ box, flow: null }));
  const sourceObstacles = [
    ...fixed,
    ...flows.map((flow) => ({ flow, box: getBoxWithMarker(flow.frame) })),
  ];
  const members = flows.map((flow): Member => {
    const area = widenFrame(flow, sourceObstacles);
    return { flow, area, box: getBoxWithMarker({ ...flow.frame, box: area }) };
  });
  const obstacles = [...fixed, ...members];
  return groupIntoStacks(members, obstacles, surroundings).map((stack) => ({
    slots: stack.map((member) => createSlot(member, stack, obstacles, surroundings)),
    getSeparateSlots: () =>
      stack.map((member) => ({
        ...createSlot(member, [member], obstacles, surroundings),
        column: getBounds(stack),
      })),
  }));
}
