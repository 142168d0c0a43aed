/** Finds the run of bands that columns divide, and decides whether it is a table. */
import { hasLetters } from '../../src/domain/direction';
import { getBoxCenter, getBoxWidth } from '../../src/domain/geometry';
import { findGaps, findGutters, getGapAbove, type Band, type Gap, type Gutter } from './bands';
import { getOverlapY } from './boxes';
import { getLast, sortBy } from './collections';
import type { PageContext } from './pageContext';
import { findRules } from './rules';
import type { Segment } from './segment';
import { getShare } from './statistics';
import type { Table } from './table';
import { continuesRow } from './unruledTables';

const MIN_PROSE_WIDTH_EM = 9;
const MIN_PROSE_LINE_COUNT = 3;
const MIN_PROSE_SHARE = 0.5;
/** Wrapped lines are about as wide as the widest one; the cells of a table vary. */
const FULL_LINE_SHARE = 0.75;
const PARAGRAPH_GAP_EM = 1;
const MAX_LEADING_GAP_EM = 2;
const MIN_TITLE_RATIO = 1.3;
const BASELINE_TOLERANCE_EM = 1 / 3;
const GUTTER_TOLERANCE_EM = 0.25;
const MIN_ALIGNED_ROW_SHARE = 0.6;

export type Item = Segment | Table;

export interface Section {
  /** `prose` is text that flows from one column to the next; `split` is any other arrangement. */
  type: 'prose' | 'table' | 'split';
  startBand: number;
  endBand: number;
  gaps: Gap[];
}

export function isSegment(item: Item): item is Segment {
  return 'words' in item;
}

export function isTextBand(band: Band<Item>): band is Band<Segment> {
  return band.items.every(isSegment);
}

/** Returns the lines on one side of `gap` that have nothing between them and it. */
function findBorderingLines(bands: Band<Item>[], gap: Gap, side: 'left' | 'right'): Segment[] {
  return bands.flatMap(({ items }) => {
    const lines = items
      .filter(isSegment)
      .filter(({ box }) => (side === 'left' ? box[2] <= gap.left : box[0] >= gap.right));
    const bordering: Segment[] = [];
    for (const line of sortBy(lines, ({ box }) => (side === 'left' ? -box[2] : box[0]))) {
      if (bordering.every(({ box }) => getOverlapY(box, line.box) <= 0)) bordering.push(line);
    }
    return bordering;
  });
}

function isProse(lines: Segment[]): boolean {
  const maxWidth = Math.max(...lines.map(({ box }) => getBoxWidth(box)));
  const fullLines = lines.filter(
    ({ box, fontSize, text }) =>
      getBoxWidth(box) >= Math.max(MIN_PROSE_WIDTH_EM * fontSize, FULL_LINE_SHARE * maxWidth) &&
      hasLetters(text),
  );
  return fullLines.length >= Math.max(MIN_PROSE_LINE_COUNT, MIN_PROSE_SHARE * lines.length);
}

function dividesProse(bands: Band<Item>[], gap: Gap): boolean {
  const sides = [findBorderingLines(bands, gap, 'left'), findBorderingLines(bands, gap, 'right')];
  return sides.every(isProse);
}

function hasAlignedRows(bands: Band<Item>[], gap: Gap): boolean {
  const [shorter, longer] = sortBy(
    [findBorderingLines(bands, gap, 'left'), findBorderingLines(bands, gap, 'right')],
    (lines) => lines.length,
  );
  const isAligned = ({ baseline, fontSize }: Segment): boolean =>
    longer.some((other) => Math.abs(other.baseline - baseline) < BASELINE_TOLERANCE_EM * fontSize);
  return getShare(shorter, isAligned) >= MIN_ALIGNED_ROW_SHARE;
}

/** Returns true if the gutter runs between two boxes, such as those of a seller and a buyer. */
function dividesFrames({ rules }: PageContext, bands: Band<Item>[], gutter: Gutter): boolean {
  const isBetweenBorders = (index: number): boolean =>
    findRules(rules.vertical, [gutter.left, gutter.right], getBoxCenter(bands[index].box)[1])
      .length >= 2;
  return getShare(gutter.dividedBands, isBetweenBorders) >= MIN_ALIGNED_ROW_SHARE;
}

/** One column may run on alone, but a heading over the text that follows is not part of it. */
function findColumnsEnd(bands: Band<Item>[], gutter: Gutter, fontSize: number): number {
  if (gutter.endBand === bands.length) return gutter.endBand;
  for (let index = gutter.endBand; index > getLast(gutter.dividedBands); index--) {
    if (getGapAbove(bands, index) > PARAGRAPH_GAP_EM * fontSize) return index;
  }
  return getLast(gutter.dividedBands) + 1;
}

/** One column may begin higher than the other. */
function findColumnsStart(bands: Band<Item>[], gutter: Gutter, fontSize: number): number {
  const tolerance = GUTTER_TOLERANCE_EM * fontSize;
  const isOutsideGutter = ({ box }: Item): boolean =>
    box[2] <= gutter.left + tolerance || box[0] >= gutter.right - tolerance;
  const isTitle = (item: Item): boolean =>
    isSegment(item) && item.fontSize > MIN_TITLE_RATIO * fontSize;
  let start = gutter.dividedBands[0];
  while (
    start > 0 &&
    getGapAbove(bands, start) < MAX_LEADING_GAP_EM * fontSize &&
    bands[start - 1].items.every((item) => isOutsideGutter(item) && !isTitle(item))
  ) {
    start--;
  }
  const isTailOfParagraph = start > 0 && getGapAbove(bands, start) < PARAGRAPH_GAP_EM * fontSize;
  const isSingleLine = gutter.dividedBands[0] - start === 1;
  return isTailOfParagraph || isSingleLine ? gutter.dividedBands[0] : start;
}

function findTableEnd(context: PageContext, bands: Band<Item>[], gutter: Gutter): number {
  let end = getLast(gutter.dividedBands) + 1;
  for (; end < gutter.endBand; end++) {
    const [previous, band] = [bands[end - 1], bands[end]];
    if (!isTextBand(previous) || !isTextBand(band) || !continuesRow(context, band, previous)) break;
  }
  return end;
}

function getDividedRange(bands: Band<Item>[], { dividedBands }: Gutter): Band<Item>[] {
  return bands.slice(dividedBands[0], getLast(dividedBands) + 1);
}

function getGapsBetween(bands: Band<Item>[], start: number, end: number, fontSize: number): Gap[] {
  const items = bands.slice(start, end).flatMap((band) => band.items);
  return findGaps(items, fontSize);
}

function createProseSection(bands: Band<Item>[], gutter: Gutter, fontSize: number): Section {
  const startBand = findColumnsStart(bands, gutter, fontSize);
  const endBand = findColumnsEnd(bands, gutter, fontSize);
  const gaps = getGapsBetween(bands, startBand, endBand, fontSize).filter(
    (gap) =>
      (gap.left < gutter.right && gutter.left < gap.right) ||
      dividesProse(bands.slice(startBand, endBand), gap),
  );
  return { type: 'prose', startBand, endBand, gaps };
}

/** Returns the tallest section of `bands` that has several columns, or null if there is none. */
export function findSection(context: PageContext, bands: Band<Item>[]): Section | null {
  const fontSize = context.bodyFontSize;
  const gutters = sortBy(
    findGutters(bands, fontSize),
    ({ dividedBands }) => bands[dividedBands[0]].box[1] - bands[getLast(dividedBands)].box[3],
  );
  const proseGutter = gutters.find((gutter) =>
    dividesProse(getDividedRange(bands, gutter), gutter),
  );
  const proseSection = proseGutter && createProseSection(bands, proseGutter, fontSize);
  if (proseSection?.gaps.length) return proseSection;
  if (gutters.length === 0) return null;

  const [gutter] = gutters;
  const range = getDividedRange(bands, gutter);
  const isTable =
    gutter.dividedBands.length >= 2 &&
    range.every(isTextBand) &&
    hasAlignedRows(range, gutter) &&
    !dividesFrames(context, bands, gutter);
  const startBand = gutter.dividedBands[0];
  const endBand = findTableEnd(context, bands, gutter);
  const gaps = getGapsBetween(bands, startBand, endBand, fontSize);
  return gaps.length > 0 ? { type: isTable ? 'table' : 'split', startBand, endBand, gaps } : null;
}
