/** Builds a table from bands of text that gutters divide. */
import { startsWithLowercase } from '../../src/domain/continuation';
import { getBoxCenter, mergeBoxes, type Box } from '../../src/domain/geometry';
import { findGaps, findGutters, type Band, type Gap } from './bands';
import { getBounds, getOverlapX, getOverlapY } from './boxes';
import { getLast, sliceByRange, sortBy, splitBefore } from './collections';
import { getEdgeTolerance, type PageContext } from './pageContext';
import { findRules, hasRule } from './rules';
import type { Segment } from './segment';
import { getShare } from './statistics';
import { createTable, findInterval, isNumeric, type Cell, type Table } from './table';

const CELL_PADDING_EM = 0.4;
const MAX_WRAP_GAP_EM = 0.7;
const MIN_FLUSH_SHARE = 0.7;
/** A gutter that a spanning cell interrupts still divides columns if it passes this many rows. */
const MIN_GUTTER_ROW_SHARE = 0.5;

/** Returns the x of the vertical rules and panel edges that run through `gap` beside `text`. */
function findBorders({ rules, panels }: PageContext, gap: Gap, text: Box): number[] {
  const ruleEdges = sliceByRange(rules.vertical, (rule) => rule.position, [gap.left, gap.right])
    .filter(({ start, end }) => start < text[3] && end > text[1])
    .map((rule) => rule.position);
  if (ruleEdges.length > 0) return ruleEdges;
  return panels
    .filter((panel) => getOverlapY(panel, text) > 0)
    .flatMap((panel) => [panel[0], panel[2]])
    .filter((x) => x > gap.left && x < gap.right);
}

/** Returns where to divide `gap`: the blank goes to the side whose text can grow into it. */
export function chooseColumnEdge(
  context: PageContext,
  gap: Gap,
  bands: Band<{ box: Box }>[],
): number {
  const borders = findBorders(context, gap, getBounds(bands));
  if (borders.length > 0) return (Math.min(...borders) + Math.max(...borders)) / 2;
  const middle = (gap.left + gap.right) / 2;
  const tolerance = getEdgeTolerance(context, context.bodyFontSize);
  const leftDistances: number[] = [];
  const rightDistances: number[] = [];
  for (const { items } of bands) {
    leftDistances.push(Math.min(...items.map(({ box }) => Math.abs(gap.left - box[2]))));
    rightDistances.push(Math.min(...items.map(({ box }) => Math.abs(box[0] - gap.right))));
  }
  const [isLeftFlush, isRightFlush] = [leftDistances, rightDistances].map(
    (distances) => getShare(distances, (distance) => distance <= tolerance) >= MIN_FLUSH_SHARE,
  );
  const padding = CELL_PADDING_EM * context.bodyFontSize;
  if (isLeftFlush === isRightFlush) return middle;
  return isRightFlush
    ? Math.max(middle, gap.right - padding)
    : Math.min(middle, gap.left + padding);
}

function isLabelAndValue({ items }: Band<Segment>): boolean {
  return new Set(items.map(({ words }) => Boolean(words[0].style.bold))).size > 1;
}

/** Returns true if `band` holds only the wrapped lines of cells that begin in `previous`. */
export function continuesRow(
  context: PageContext,
  band: Band<Segment>,
  previous: Band<Segment>,
): boolean {
  const { fontSize } = band.items[0];
  const range: [number, number] = [previous.box[3], band.box[1]];
  if (range[1] - range[0] > MAX_WRAP_GAP_EM * fontSize) return false;
  if (hasRule(context.rules.horizontal, range, getBoxCenter(band.box)[0])) return false;
  const isBelowText = (segment: Segment): boolean =>
    previous.items.some(
      (above) => !isNumeric(above.text) && getOverlapX(above.box, segment.box) > 0,
    );
  if (!band.items.every((segment) => !isNumeric(segment.text) && isBelowText(segment)))
    return false;
  const sign = context.direction === 'rtl' ? -1 : 1;
  const [firstCell] = sortBy(previous.items, ({ box }) => sign * box[0]);
  const skipsFirstCell = getOverlapX(firstCell.box, band.box) <= 0;
  const isSingleLine = band.items.length === 1 && previous.items.length === 1;

  const startsInLowercase = band.items.every((segment) => startsWithLowercase(segment.text));
  return (
    (skipsFirstCell && !isLabelAndValue(band)) ||
    (startsInLowercase && !previous.items.every(({ text }) => startsWithLowercase(text))) ||
    (startsInLowercase && isSingleLine)
  );
}

function findColumnGaps(bands: Band<Segment>[], fontSize: number): Gap[] {
  const gaps = findGaps(
    bands.flatMap((band) => band.items),
    fontSize,
  );
  for (const gutter of findGutters(bands, fontSize)) {
    const isDistinct = gaps.every((gap) => gap.right < gutter.left || gutter.right < gap.left);
    const rowCount = gutter.dividedBands.length;
    if (isDistinct && rowCount >= Math.max(2, MIN_GUTTER_ROW_SHARE * bands.length))
      gaps.push(gutter);
  }
  return sortBy(gaps, (gap) => gap.left);
}

function createRowCells(segments: Segment[], row: number, columnEdges: number[]): Cell[] {
  const cells: Cell[] = [];
  for (const segment of sortBy(segments, ({ box }) => box[0])) {
    const column = findInterval(columnEdges, segment.box[0]);
    const endColumn = findInterval(columnEdges, segment.box[2]) + 1;
    const cell = cells.at(-1);
    if (cell && column < cell.column + cell.columnSpan) {
      cell.segments.push(segment);
      cell.columnSpan = Math.max(cell.columnSpan, endColumn - cell.column);
    } else {
      cells.push({ row, column, rowSpan: 1, columnSpan: endColumn - column, segments: [segment] });
    }
  }
  return cells;
}

function getRowEdges({ rules, bodyFontSize }: PageContext, rows: Box[], bounds: Box): number[] {
  const [centerX] = getBoxCenter(mergeBoxes(rows));
  const findRuleBetween = (top: number, bottom: number): number[] =>
    findRules(rules.horizontal, [top, bottom], centerX).map((rule) => rule.position);
  const innerEdges = rows.slice(1).map((row, index) => {
    const above = rows[index][3];
    return findRuleBetween(above, row[1])[0] ?? (above + row[1]) / 2;
  });
  const top = rows[0][1];
  const bottom = getLast(rows)[3];
  const padding = CELL_PADDING_EM * bodyFontSize;
  return [
    findRuleBetween(top - bodyFontSize, top).at(-1) ?? Math.max(bounds[1], top - padding),
    ...innerEdges,
    findRuleBetween(bottom, bottom + bodyFontSize)[0] ?? Math.min(bounds[3], bottom + padding),
  ];
}

/** The table is as wide as its horizontal rules, or else as the column that holds it. */
function getOuterEdges({ rules }: PageContext, text: Box, rowEdges: number[], bounds: Box): Gap {
  const range: [number, number] = [rowEdges[0], getLast(rowEdges)];
  const spanning = findRules(rules.horizontal, range, getBoxCenter(text)[0]).filter(
    ({ start, end }) => start <= text[0] + 1 && end >= text[2] - 1,
  );
  if (spanning.length === 0) return { left: bounds[0], right: bounds[2] };
  return { left: Math.min(text[0], spanning[0].start), right: Math.max(text[2], spanning[0].end) };
}

export function buildUnruledTable(
  context: PageContext,
  bands: Band<Segment>[],
  bounds: Box,
): Table {
  const rows = splitBefore(bands, (band, previous) => !continuesRow(context, band, previous));
  const rowEdges = getRowEdges(context, rows.map(getBounds), bounds);
  const { left, right } = getOuterEdges(context, getBounds(bands), rowEdges, bounds);
  const innerEdges = findColumnGaps(bands, context.bodyFontSize).map((gap) =>
    chooseColumnEdge(context, gap, bands),
  );
  const columnEdges = [left, ...innerEdges, right];
  const cells = rows.flatMap((rowBands, row) =>
    createRowCells(
      rowBands.flatMap((band) => band.items),
      row,
      columnEdges,
    ),
  );
  return createTable({ columnEdges, rowEdges }, cells);
}
