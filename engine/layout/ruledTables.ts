/** Finds tables from the grids that rules form. */
import {
  containsPoint,
  getBoxArea,
  getBoxCenter,
  getBoxHeight,
  type Box,
} from '../../src/domain/geometry';
import { findGutters, splitIntoBands } from './bands';
import { getLast, groupBy, sliceByRange, sortBy, UnionFind } from './collections';
import { getRulePositions, hasRule, RULE_TOLERANCE_POINTS, type Rule, type Rules } from './rules';
import type { Segment } from './segment';
import { getShare } from './statistics';
import {
  createTable,
  findInterval,
  getCellBox,
  isNumeric,
  type Cell,
  type Grid,
  type Table,
} from './table';

const MIN_OPEN_CELL_POINTS = 8;
/** More slots than this make a drawing or graph paper, not a table. */
const MAX_SLOT_COUNT = 20_000;
/** A grid with a cell this large frames the page. */
const MAX_CELL_PAGE_SHARE = 0.5;
const MIN_NUMERIC_SHARE = 0.8;
const MAX_NESTED_TEXT_SHARE = 0.4;

interface RuledStructures {
  tables: Table[];
  /** The cells of grids that are not tables. */
  frames: Box[];
  /** The segments outside `tables`. */
  remaining: Segment[];
}

function findConnectedRules({ horizontal, vertical }: Rules): Rules[] {
  const sets = new UnionFind(horizontal.length + vertical.length);
  const indexed = vertical.map((rule, index) => ({ rule, index: horizontal.length + index }));
  horizontal.forEach(({ position, start, end }, index) => {
    const range: [number, number] = [start - RULE_TOLERANCE_POINTS, end + RULE_TOLERANCE_POINTS];
    for (const other of sliceByRange(indexed, ({ rule }) => rule.position, range)) {
      const distance = Math.max(other.rule.start - position, position - other.rule.end);
      if (distance <= RULE_TOLERANCE_POINTS) sets.mergeSets(index, other.index);
    }
  });
  const horizontalSet = new Set(horizontal);
  return sets
    .groupItems([...horizontal, ...vertical])
    .map((rules) => ({
      horizontal: rules.filter((rule) => horizontalSet.has(rule)),
      vertical: rules.filter((rule) => !horizontalSet.has(rule)),
    }))
    .filter((rules) => rules.horizontal.length >= 2 && rules.vertical.length >= 1);
}

/** Returns the positions of `rules`, and the ends of `crossingRules` where a side is open. */
function getEdges(rules: Rule[], crossingRules: Rule[]): number[] {
  const edges = getRulePositions(rules);
  const start = Math.min(...crossingRules.map((rule) => rule.start));
  const end = Math.max(...crossingRules.map((rule) => rule.end));
  if (edges[0] - start > MIN_OPEN_CELL_POINTS) edges.unshift(start);
  if (end - getLast(edges) > MIN_OPEN_CELL_POINTS) edges.push(end);
  return edges;
}

function hasRuleAt(rules: Rule[], position: number, start: number, end: number): boolean {
  const range: [number, number] = [
    position - RULE_TOLERANCE_POINTS,
    position + RULE_TOLERANCE_POINTS,
  ];
  return hasRule(rules, range, (start + end) / 2);
}

/** Returns the cell of each slot of the grid, row by row. Cells are rectangles of unruled slots. */
function mergeSlots({ columnEdges: xs, rowEdges: ys }: Grid, rules: Rules): Cell[][] {
  const slots: Cell[][] = ys.slice(1).map(() => []);
  for (let row = 0; row < slots.length; row++) {
    for (let column = 0; column < xs.length - 1;) {
      let end = column + 1;
      while (end < xs.length - 1 && !hasRuleAt(rules.vertical, xs[end], ys[row], ys[row + 1]))
        end++;
      const above: Cell | undefined = slots[row - 1]?.[column];
      const extendsAbove =
        above?.column === column &&
        above.columnSpan === end - column &&
        !hasRuleAt(rules.horizontal, ys[row], xs[column], xs[end]);
      const cell = extendsAbove
        ? above
        : { row, column, rowSpan: 0, columnSpan: end - column, segments: [] };
      cell.rowSpan++;
      for (; column < end; column++) slots[row].push(cell);
    }
  }
  return slots;
}

function fillGrid(grid: Grid, rules: Rules, segments: Segment[]): Table {
  const slots = mergeSlots(grid, rules);
  for (const segment of segments) {
    const [x, y] = getBoxCenter(segment.box);
    slots[findInterval(grid.rowEdges, y)][findInterval(grid.columnEdges, x)].segments.push(segment);
  }
  const cells = [...new Set(slots.flat())].filter((cell) => cell.segments.length > 0);
  return createTable(grid, cells);
}

/** Many tables rule their columns but not their rows. A stack of numbers shows where rows begin. */
function inferRowRules(table: Table, rowCells: Cell[]): Rule[] {
  const stacks = rowCells.filter((cell) => splitIntoBands(cell.segments).length >= 2);
  const numbers = stacks
    .filter(
      ({ segments }) => getShare(segments, ({ text }) => isNumeric(text)) >= MIN_NUMERIC_SHARE,
    )
    .flatMap((cell) => cell.segments);
  if (stacks.length < 2 || numbers.length === 0) return [];
  const numberSet = new Set(numbers);
  const bands = splitIntoBands(rowCells.flatMap((cell) => cell.segments));
  return bands.flatMap((band, index) => {
    if (index === 0 || !band.items.some((item) => numberSet.has(item))) return [];
    const gap = Math.min(band.box[1] - bands[index - 1].box[3], getBoxHeight(band.box));
    return [{ position: band.box[1] - gap / 2, start: table.box[0], end: table.box[2] }];
  });
}

function splitUnruledRows(table: Table, rules: Rules, segments: Segment[]): Table {
  const rows = groupBy(table.cells, (cell) => `${cell.row}+${cell.rowSpan}`);
  const inferred = [...rows.values()].flatMap((cells) => inferRowRules(table, cells));
  if (inferred.length === 0) return table;
  const horizontal = sortBy([...rules.horizontal, ...inferred], (rule) => rule.position);
  const grid = { columnEdges: table.columnEdges, rowEdges: getEdges(horizontal, rules.vertical) };
  return fillGrid(grid, { horizontal, vertical: rules.vertical }, segments);
}

function hasOwnColumns({ segments }: Cell): boolean {
  const gutters = findGutters(splitIntoBands(segments), segments[0].fontSize);
  return gutters.some((gutter) => gutter.dividedBands.length >= 2);
}

/** Returns true for a grid that only frames areas, each of which has a layout of its own. */
function isFrameGrid(table: Table, pageBox: Box): boolean {
  const maxCellArea = MAX_CELL_PAGE_SHARE * getBoxArea(pageBox);
  const countSegments = (cells: Cell[]): number => cells.flatMap((cell) => cell.segments).length;
  return (
    table.cells.length < 2 ||
    table.columnEdges.length < 3 ||
    table.cells.some((cell) => getBoxArea(getCellBox(table, cell)) > maxCellArea) ||
    countSegments(table.cells.filter(hasOwnColumns)) >
      MAX_NESTED_TEXT_SHARE * countSegments(table.cells)
  );
}

export function findRuledTables(rules: Rules, pageBox: Box, segments: Segment[]): RuledStructures {
  const candidates = findConnectedRules(rules).map((connected) => {
    const columnEdges = getEdges(connected.vertical, connected.horizontal);
    const rowEdges = getEdges(connected.horizontal, connected.vertical);
    return { connected, grid: createTable({ columnEdges, rowEdges }, []) };
  });
  const result: RuledStructures = { tables: [], frames: [], remaining: segments };
  // The smallest come first, so that a nested table claims its text before the outer one.
  for (const { connected, grid } of sortBy(candidates, ({ grid: { box } }) => getBoxArea(box))) {
    const slotCount = (grid.columnEdges.length - 1) * (grid.rowEdges.length - 1);
    if (slotCount === 0 || slotCount > MAX_SLOT_COUNT) continue;
    const inside = result.remaining.filter(({ box }) => containsPoint(grid.box, getBoxCenter(box)));
    const table = splitUnruledRows(fillGrid(grid, connected, inside), connected, inside);
    const containsTable = result.tables.some(({ box }) =>
      containsPoint(grid.box, getBoxCenter(box)),
    );
    if (containsTable || isFrameGrid(table, pageBox)) {
      result.frames.push(...table.cells.map((cell) => getCellBox(table, cell)));
      continue;
    }
    const claimed = new Set(inside);
    result.tables.push(table);
    result.remaining = result.remaining.filter((segment) => !claimed.has(segment));
  }
  return result;
}
