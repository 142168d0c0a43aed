/** Bands are the horizontal strips of a region; gutters are the blank strips that cross them. */
import { mergeBoxes, type Box } from '../../src/domain/geometry';
import { sortBy } from './collections';

export const MIN_GUTTER_EM = 0.55;
/** A blank strip of this height across the region ends every column. */
const SECTION_GAP_EM = 3.5;

interface Boxed {
  box: Box;
}

export interface Band<Item> extends Boxed {
  items: Item[];
}

export interface Gap {
  left: number;
  right: number;
}

export interface Gutter extends Gap {
  /** The indexes of the bands that have items on both sides of it. */
  dividedBands: number[];
  /** The index after the last band that leaves it blank. */
  endBand: number;
}

export function splitIntoBands<Item extends Boxed>(items: Item[]): Band<Item>[] {
  const bands: Band<Item>[] = [];
  for (const item of sortBy(items, ({ box }) => box[1])) {
    const band = bands.at(-1);
    if (band && item.box[1] < band.box[3]) {
      band.items.push(item);
      band.box = mergeBoxes([band.box, item.box]);
    } else {
      bands.push({ items: [item], box: item.box });
    }
  }
  return bands;
}

/** Returns the blank intervals between `items` along x, from left to right. */
export function findGaps(items: Boxed[], fontSize: number): Gap[] {
  const gaps: Gap[] = [];
  const sorted = sortBy(items, ({ box }) => box[0]);
  let right = sorted[0].box[2];
  for (const { box } of sorted) {
    if (box[0] - right >= MIN_GUTTER_EM * fontSize) gaps.push({ left: right, right: box[0] });
    right = Math.max(right, box[2]);
  }
  return gaps;
}

function getGapWidth({ left, right }: Gap): number {
  return right - left;
}

function intersectGaps(first: Gap, second: Gap): Gap {
  return { left: Math.max(first.left, second.left), right: Math.min(first.right, second.right) };
}

/** Narrows `gutter` to what the band leaves blank. Returns false if too little remains. */
function extendGutter(gutter: Gutter, band: Boxed, gaps: Gap[], fontSize: number): boolean {
  const findWidest = (blanks: Gap[]): Gap | undefined =>
    sortBy(
      blanks
        .map((blank) => intersectGaps(blank, gutter))
        .filter((part) => getGapWidth(part) >= MIN_GUTTER_EM * fontSize),
      (part) => -getGapWidth(part),
    )[0];
  const inner = findWidest(gaps);
  const isInsideGutter = band.box[0] > gutter.left && band.box[2] < gutter.right;
  const margins = [
    { left: -Infinity, right: band.box[0] },
    { left: band.box[2], right: Infinity },
  ];
  const remainder = inner ?? (isInsideGutter ? undefined : findWidest(margins));
  if (!remainder) return false;
  if (inner) gutter.dividedBands.push(gutter.endBand);
  Object.assign(gutter, remainder, { endBand: gutter.endBand + 1 });
  return true;
}

export function getGapAbove(bands: Boxed[], index: number): number {
  return bands[index].box[1] - bands[index - 1].box[3];
}

/** Follows each gap down through `bands` for as long as it stays blank. */
export function findGutters(bands: Band<Boxed>[], fontSize: number): Gutter[] {
  const gutters: Gutter[] = [];
  let open: Gutter[] = [];
  bands.forEach((band, index) => {
    const gaps = findGaps(band.items, fontSize);
    if (index > 0 && getGapAbove(bands, index) > SECTION_GAP_EM * fontSize) open = [];
    open = open.filter((gutter) => extendGutter(gutter, band, gaps, fontSize));
    const started = gaps
      .filter((gap) => open.every((gutter) => getGapWidth(intersectGaps(gap, gutter)) <= 0))
      .map((gap) => ({ ...gap, dividedBands: [index], endBand: index + 1 }));
    open.push(...started);
    gutters.push(...started);
  });
  return gutters;
}

/** Distributes `items` over the columns between `gaps`, from left to right. */
export function splitAtGaps<Item extends Boxed>(items: Item[], gaps: Gap[]): Item[][] {
  const columns: Item[][] = [[], ...gaps.map(() => [])];
  for (const item of items) {
    columns[gaps.filter((gap) => gap.right <= item.box[0]).length].push(item);
  }
  return columns;
}
