/**
 * Groups translations into stacks: blocks that follow each other in a column with nothing between
 * or beside them, so that a longer one can push the next ones down. All boxes are in frame space.
 */
import { getBoxCenter, mergeBoxes, type Box } from '../../../../src/domain/geometry';
import { containsBox, getOverlapX, getOverlapY } from '../../../layout/boxes';
import { sortBy } from '../../../layout/collections';
import { createFlowObstacle, widenFrame, type Obstacle } from './freeWidth';
import type { TextFlow } from './textFlow';

/** The room of one translation. */
export interface Slot {
  flow: TextFlow;
  /** The source's box, widened. */
  area: Box;
  /** The limits of the ink, set by everything outside the stack. */
  top: number;
  bottom: number;
}

export interface Surroundings {
  /** What keeps its size and position. */
  fixedBoxes: Box[];
  /** The page without its margins. */
  bounds: Box;
  /** Columns of running text. Lines of different columns need not stay level. */
  columns: Box[];
}

interface PlacedObstacle extends Obstacle {
  flow: TextFlow | null;
}

const MIN_SHARED_WIDTH_POINTS = 1;
/** Of the gap between two blocks, the upper may take most, the lower a little, and the rest stays. */
const DOWNWARD_RESERVE = { share: 0.35, maxEm: 0.8 };
const UPWARD_GROWTH = { share: 0.25, maxEm: 0.4 };
const FIXED_RESERVE = { share: 0.2, maxEm: 0.4 };

function getPortion(gap: number, { share, maxEm }: typeof FIXED_RESERVE, fontSize: number): number {
  return Math.min(gap * share, maxEm * fontSize);
}

function listObstaclesInLine(
  area: Box,
  obstacles: PlacedObstacle[],
  side: 'above' | 'below',
): PlacedObstacle[] {
  const [, middle] = getBoxCenter(area);
  const tolerance = Math.min((area[3] - area[1]) / 3, 4);
  return obstacles.filter(({ box }) => {
    if (getOverlapX(box, area) < MIN_SHARED_WIDTH_POINTS) return false;
    return side === 'below'
      ? box[1] >= Math.max(middle, area[3] - tolerance)
      : box[3] <= Math.min(middle, area[1] + tolerance);
  });
}

/** A label stays level with its value, and a caption with its picture. */
function isTiedToRow(
  { box, flow }: PlacedObstacle,
  obstacles: PlacedObstacle[],
  { columns, bounds }: Surroundings,
): boolean {
  const textBox = flow?.frame.box ?? box;
  const column = columns.find((candidate) =>
    containsBox([candidate[0] - 2, candidate[1] - 2, candidate[2] + 2, candidate[3] + 2], textBox),
  );
  const row = column ?? bounds;
  return obstacles.some((other) => {
    const isBeside =
      other.flow !== flow && getOverlapY(other.box, box) > 1 && getOverlapX(other.box, row) > 1;
    const spansBlock = other.box[1] < box[1] - 20 && other.box[3] > box[3] + 20;
    return isBeside && !spansBlock;
  });
}

function isStackable({ frame: { block } }: TextFlow): boolean {
  return block.kind !== 'header' && block.kind !== 'footer';
}

function isInSameCell({ frame: first }: TextFlow, { frame: second }: TextFlow): boolean {
  return JSON.stringify(first.block.tableRef) === JSON.stringify(second.block.tableRef);
}

function groupIntoStacks(
  placed: PlacedObstacle[],
  obstacles: PlacedObstacle[],
  surroundings: Surroundings,
): PlacedObstacle[][] {
  const stacks: PlacedObstacle[][] = [];
  for (const entry of sortBy(placed, ({ box }) => box[1])) {
    const flow = entry.flow!;
    const nearest = sortBy(
      listObstaclesInLine(entry.box, obstacles, 'above'),
      ({ box }) => -box[3],
    )[0];
    const stack = nearest?.flow && stacks.find((candidate) => candidate.at(-1) === nearest);
    const scope = flow.frame.block.tableRef
      ? { ...surroundings, columns: [], bounds: flow.frame.container }
      : surroundings;
    const follows =
      stack &&
      [flow, nearest.flow!].every(isStackable) &&
      isInSameCell(flow, nearest.flow!) &&
      !isTiedToRow(entry, obstacles, scope);
    if (follows) stack.push(entry);
    else stacks.push([entry]);
  }
  return stacks;
}

function createSlot(
  entry: PlacedObstacle,
  area: Box,
  stack: PlacedObstacle[],
  obstacles: PlacedObstacle[],
  bounds: Box,
): Slot {
  const flow = entry.flow!;
  const { fontSize, block, container } = flow.frame;
  const outer = mergeBoxes([block.tableRef && stack.length === 1 ? container : bounds, area]);
  const outsiders = obstacles.filter((obstacle) => !stack.includes(obstacle));
  let [, top, , bottom] = outer;
  for (const { box, flow: neighbor } of listObstaclesInLine(entry.box, outsiders, 'below')) {
    const gap = box[1] - area[3];
    bottom = Math.min(
      bottom,
      box[1] - getPortion(gap, neighbor ? DOWNWARD_RESERVE : FIXED_RESERVE, fontSize),
    );
  }
  for (const { box, flow: neighbor } of listObstaclesInLine(entry.box, outsiders, 'above')) {
    // The blocks above it in the stack already keep it clear of what lies above the stack.
    if (
      entry !== stack[0] &&
      listObstaclesInLine(stack[0].box, [{ box, flow: neighbor }], 'above').length > 0
    )
      continue;
    const gap = area[1] - box[3];
    top = Math.max(
      top,
      neighbor
        ? area[1] - getPortion(gap, UPWARD_GROWTH, fontSize)
        : box[3] + getPortion(gap, FIXED_RESERVE, fontSize),
    );
  }
  if (entry === stack[0] && !block.tableRef) top = Math.max(top, area[1] - fontSize);
  return { flow, area, top, bottom };
}

/** A stack, and the slots that its blocks have when each must stay in its own place. */
export interface Stack {
  slots: Slot[];
  getSeparateSlots(): Slot[];
}

export function createStacks(flows: TextFlow[], surroundings: Surroundings): Stack[] {
  const fixed = surroundings.fixedBoxes.map((box) => ({ box, flow: null }));
  const sourceObstacles = [...fixed, ...flows.map(createFlowObstacle)];
  const areas = new Map(flows.map((flow) => [flow, widenFrame(flow, sourceObstacles)]));
  const placed = [...areas].map(([flow, area]) => {
    const { box } = createFlowObstacle(flow);
    return { flow, box: flow.frame.markerBox ? mergeBoxes([area, box]) : area };
  });
  const obstacles = [...fixed, ...placed];

  function toSlot(entry: PlacedObstacle, stack: PlacedObstacle[]): Slot {
    return createSlot(entry, areas.get(entry.flow!)!, stack, obstacles, surroundings.bounds);
  }

  return groupIntoStacks(placed, obstacles, surroundings).map((stack) => ({
    slots: stack.map((entry) => toSlot(entry, stack)),
    getSeparateSlots: () => stack.map((entry) => toSlot(entry, [entry])),
  }));
}
