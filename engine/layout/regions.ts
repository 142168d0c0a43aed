/** Divides a region recursively into flows: single columns of text, in reading order. */
import type { TableRef } from '../../src/domain/blocks';
import { intersectsBox, mergeBoxes, padBox, type Box } from '../../src/domain/geometry';
import { splitAtGaps, splitIntoBands, type Band } from './bands';
import { containsBox, getBounds, getOverlapX } from './boxes';
import { groupBy, sortBy, splitBefore } from './collections';
import type { PageContext } from './pageContext';
import { findSection, isSegment, isTextBand, type Item, type Section } from './sections';
import { getDominantDirection, getWords, type Segment } from './segment';
import { getCellBox, type Cell, type Table } from './table';
import { buildUnruledTable, chooseColumnEdge } from './unruledTables';
import { isVerbatim } from './verbatim';

const MAX_CELL_PADDING_POINTS = 4;
const CELL_BORDER_POINTS = 0.75;
/** The height above a line to write on within which it counts as beside the text. */
const BLANK_HEIGHT_POINTS = 2;
const COLUMN_PADDING_EM = 0.25;

export interface Flow {
  /** From top to bottom. */
  lines: Segment[];
  container: Box;
  tableRef: TableRef | null;
  /** For a cell, the lines of its table column, which show how it is aligned. */
  columnLines: Segment[] | null;
  /** True if the text of the previous flow may run on into this one. */
  isNextColumn: boolean;
}

export interface Regions {
  flows: Flow[];
  tables: Table[];
  columnGroups: Box[][];
}

interface Scope extends Pick<Flow, 'tableRef' | 'columnLines'> {
  context: PageContext;
  output: Regions;
}

function getTableRef(context: PageContext, table: Table, cell: Cell, index: number): TableRef {
  const { row, column, rowSpan, columnSpan } = cell;
  const columnFromRight = table.columnEdges.length - 1 - column - columnSpan;
  return {
    table: index,
    row,
    col: context.direction === 'rtl' ? columnFromRight : column,
    ...(rowSpan > 1 && { rowSpan }),
    ...(columnSpan > 1 && { colSpan: columnSpan }),
  };
}

function getCellContainer(table: Table, cell: Cell): Box {
  const box = padBox(getCellBox(table, cell), -CELL_BORDER_POINTS);
  const text = getBounds(cell.segments);
  const padding = Math.min(MAX_CELL_PADDING_POINTS, text[0] - box[0], box[2] - text[2]);
  const inset = Math.max(0, padding);
  return mergeBoxes([[box[0] + inset, box[1], box[2] - inset, box[3]], text]);
}

/** Without `isListed`, the cells serve only as containers. */
function addTable(scope: Scope, table: Table, isListed: boolean): void {
  const { context, output } = scope;
  const tableIndex = output.tables.length;
  if (isListed) output.tables.push(table);
  const columns = groupBy(table.cells, (cell) => cell.column);
  const columnLines = new Map(
    [...columns].map(([column, cells]) => [column, cells.flatMap((cell) => cell.segments)]),
  );
  const sign = context.direction === 'rtl' ? -1 : 1;
  const getReadingIndex = (cell: Cell): number =>
    cell.row * table.columnEdges.length + sign * cell.column;
  for (const cell of sortBy(table.cells, getReadingIndex)) {
    const cellScope = {
      ...scope,
      tableRef: isListed ? getTableRef(context, table, cell, tableIndex) : scope.tableRef,
      columnLines: columnLines.get(cell.column) ?? null,
    };
    addRegion(cellScope, cell.segments, getCellContainer(table, cell));
  }
}

/** Returns the part of `bounds` between the bands before `start` and those from `end`. */
function getBoundsBetween(bands: Band<Item>[], start: number, end: number, bounds: Box): Box {
  const top = bands[start - 1]?.box[3] ?? bounds[1];
  const bottom = bands[end]?.box[1] ?? bounds[3];
  return [bounds[0], top, bounds[2], bottom];
}

function addSingleColumn(scope: Scope, bands: Band<Item>[], bounds: Box): void {
  const { tableRef, columnLines, output } = scope;
  const items = sortBy(
    bands.flatMap((band) => band.items),
    ({ box }) => box[1] + box[3],
  );
  const runs = splitBefore(items, (item, previous) => !isSegment(item) || !isSegment(previous));
  const runBands = runs.map((run) => ({ items: run, box: getBounds(run) }));
  runBands.forEach(({ items: run, box }, index) => {
    if (!isSegment(run[0])) return addTable(scope, run[0], true);
    const container = mergeBoxes([getBoundsBetween(runBands, index, index + 1, bounds), box]);
    const lines = run.filter(isSegment);
    output.flows.push({ lines, container, tableRef, columnLines, isNextColumn: false });
  });
}

function getColumnBoxes(
  context: PageContext,
  section: Section,
  bands: Band<Item>[],
  bounds: Box,
): Box[] {
  const padding = COLUMN_PADDING_EM * context.bodyFontSize;
  const gaps = section.gaps.map((gap) => {
    if (section.type === 'prose') return gap;
    const edge = chooseColumnEdge(context, gap, bands);
    return { left: edge - padding, right: edge + padding };
  });
  const lefts = [bounds[0], ...gaps.map((gap) => gap.right)];
  return lefts.map((left, index) => [left, bounds[1], gaps[index]?.left ?? bounds[2], bounds[3]]);
}

/** Text beside a picture, a form field or a line to write on must keep its side of the page. */
function isAnchored({ obstacles, rules }: PageContext, text: Box, bounds: Box): boolean {
  const strip: Box = [bounds[0], text[1], bounds[2], text[3]];
  const hasBlank = rules.horizontal.some(({ position, start, end }) => {
    const isShort = getOverlapX([start, 0, end, 0], strip) < (text[2] - text[0]) / 2;
    return isShort && intersectsBox([start, position - BLANK_HEIGHT_POINTS, end, position], strip);
  });
  return hasBlank || obstacles.some((obstacle) => intersectsBox(obstacle, strip));
}

function addSection(scope: Scope, section: Section, bands: Band<Item>[], bounds: Box): void {
  const { context, output } = scope;
  const isOutsideCell = scope.columnLines === null;
  const isMovable = isOutsideCell && !isAnchored(context, getBounds(bands), bounds);
  const items = bands.flatMap((band) => band.items);
  const lines = items.filter(isSegment);
  const words = getWords(lines);
  if (lines.length === items.length && isVerbatim(context, words)) {
    return addSingleColumn(scope, bands, bounds);
  }
  if (section.type === 'table' && bands.every(isTextBand)) {
    const table = buildUnruledTable(context, bands, bounds);
    if (table.cells.length > 1) return addTable(scope, table, isMovable);
  }
  const boxes = getColumnBoxes(context, section, bands, bounds);
  const hasPanels = context.panels.some(
    (panel) => intersectsBox(panel, bounds) && !containsBox(panel, getBounds(bands)),
  );
  if (section.type === 'prose' ? isOutsideCell : isMovable && !hasPanels)
    output.columnGroups.push(boxes);
  const columns = splitAtGaps(items, section.gaps).map((column, index) => ({ column, index }));
  const direction =
    section.type === 'prose' ? getDominantDirection(words, context.direction) : context.direction;
  if (direction === 'rtl') columns.reverse();
  columns.forEach(({ column, index }, readingIndex) => {
    const firstFlowIndex = output.flows.length;
    addRegion(scope, column, boxes[index]);
    output.flows[firstFlowIndex].isNextColumn = section.type === 'prose' && readingIndex > 0;
  });
}

function addBands(scope: Scope, bands: Band<Item>[], bounds: Box): void {
  if (bands.length === 0) return;
  const section = findSection(scope.context, bands);
  if (!section) return addSingleColumn(scope, bands, bounds);
  const { startBand, endBand } = section;
  const getPartBounds = (start: number, end: number): Box =>
    getBoundsBetween(bands, start, end, bounds);
  addBands(scope, bands.slice(0, startBand), getPartBounds(0, startBand));
  addSection(scope, section, bands.slice(startBand, endBand), getPartBounds(startBand, endBand));
  addBands(scope, bands.slice(endBand), getPartBounds(endBand, bands.length));
}

function addRegion(scope: Scope, items: Item[], bounds: Box): void {
  addBands(scope, splitIntoBands(items), bounds);
}

/** Appends the flows, tables and column groups of `items` to `output`. */
export function divideRegion(
  context: PageContext,
  items: Item[],
  bounds: Box,
  output: Regions,
): void {
  addRegion({ context, output, tableRef: null, columnLines: null }, items, bounds);
}
