/** Separates a page's header and footer from its body, and finds the area that each may use. */
import { getBoxHeight, mergeBoxes, type Box } from '../../src/domain/geometry';
import { splitIntoBands, type Band } from './bands';
import { getBounds } from './boxes';
import { isSameFontSize, type PageContext } from './pageContext';
import { isTextBand, type Item } from './sections';

const MARGIN_PAGE_SHARE = 0.085;
/** A page number stands further from the edge in books and LaTeX articles. */
const PAGE_NUMBER_PAGE_SHARE = 0.2;
const MIN_SEPARATION_EM = 1.2;
const MAX_MARGIN_BAND_COUNT = 4;
const MAX_SIDE_MARGIN_PAGE_SHARE = 0.25;
const MIN_VERTICAL_MARGIN_PAGE_SHARE = 0.04;
const PAGE_NUMBER_PATTERN = /^[-–—\s]*(?:\p{Nd}{1,4}|[ivx]{1,5})[-–—\s]*$/u;

export interface PagePart {
  role: 'header' | 'body' | 'footer';
  items: Item[];
  bounds: Box;
}

function isInMargin(context: PageContext, band: Band<Item>, distance: number): boolean {
  if (!isTextBand(band)) return false;
  const { bodyFontSize, pageBox } = context;
  const isPageNumber = band.items.length === 1 && PAGE_NUMBER_PATTERN.test(band.items[0].text);
  const isSmall = band.items.every(
    ({ fontSize }) => fontSize < bodyFontSize || isSameFontSize(context, fontSize, bodyFontSize),
  );
  const share = isPageNumber ? PAGE_NUMBER_PAGE_SHARE : MARGIN_PAGE_SHARE;
  return (isSmall || isPageNumber) && distance <= share * getBoxHeight(pageBox);
}

/** Counts the leading bands, ordered from the edge inward, that stand apart in the margin. */
function countMarginBands(context: PageContext, bands: Band<Item>[], edge: number): number {
  const getDistances = ({ box }: Band<Item>): number[] =>
    [box[1], box[3]].map((y) => Math.abs(y - edge));
  let count = 0;
  for (let index = 0; index < Math.min(MAX_MARGIN_BAND_COUNT, bands.length - 1); index++) {
    const distances = getDistances(bands[index]);
    if (!isInMargin(context, bands[index], Math.min(...distances))) break;
    const separation = Math.min(...getDistances(bands[index + 1])) - Math.max(...distances);
    if (separation >= MIN_SEPARATION_EM * context.bodyFontSize) count = index + 1;
  }
  return count;
}

/** Short text does not reach its margin, so the narrower margin is assumed on both sides. */
function getTextArea({ pageBox }: PageContext, text: Box): Box {
  const [left, top, right, bottom] = pageBox;
  const maxSideMargin = MAX_SIDE_MARGIN_PAGE_SHARE * (right - left);
  const side = Math.max(0, Math.min(text[0] - left, right - text[2], maxSideMargin));
  const minVertical = MIN_VERTICAL_MARGIN_PAGE_SHARE * (bottom - top);
  const vertical = Math.max(minVertical, Math.min(text[1] - top, bottom - text[3], side));
  return mergeBoxes([[left + side, top + vertical, right - side, bottom - vertical], text]);
}

/** Returns the parts that have content, from top to bottom. */
export function splitPage(context: PageContext, items: Item[]): PagePart[] {
  const bands = splitIntoBands(items);
  const bodyStart = countMarginBands(context, bands, context.pageBox[1]);
  const fromBottom = bands.slice(bodyStart).reverse();
  const bodyEnd = bands.length - countMarginBands(context, fromBottom, context.pageBox[3]);
  const pageArea = getTextArea(context, getBounds(bands));

  function createPart(role: PagePart['role'], start: number, end: number): PagePart[] {
    if (start === end) return [];
    const partBands = bands.slice(start, end);
    const text = getBounds(partBands);
    const [left, , right] = role === 'body' ? getTextArea(context, text) : pageArea;
    const top = start === 0 ? pageArea[1] : text[1];
    const bottom = bands[end]?.box[1] ?? pageArea[3];
    const partItems = partBands.flatMap((band) => band.items);
    return [{ role, items: partItems, bounds: [left, top, right, bottom] }];
  }

  return [
    ...createPart('header', 0, bodyStart),
    ...createPart('body', bodyStart, bodyEnd),
    ...createPart('footer', bodyEnd, bands.length),
  ];
}
