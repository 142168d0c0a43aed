/** One slide for each page, with every block at its source position. */
import type { BlockReport } from '../../../src/domain/exports';
import {
  getBoxHeight,
  getBoxWidth,
  scaleBox,
  type Box,
  type Size,
} from '../../../src/domain/geometry';
import { getSum } from '../../layout/statistics';
import type { CallContext } from '../../runtime';
import type { Typesetter } from '../../typesetting/typesetter';
import {
  listParagraphs,
  type Outline,
  type OutlineParagraph,
  type OutlineSection,
  type OutlineTable,
} from '../outline/outline';
import { fitSize } from '../pageStyle';
import { findFittingScale, measureRows, measureText, type Deck, type SlideShape } from './slides';

/** The largest slide that PowerPoint opens is 56 inches wide, and two pages may share one. */
const MAX_PAGE_SIZE: Size = { width: 2016, height: 4032 };
const MIN_SLIDE_SIDE = 72;
const DEFAULT_FONT_SIZE = 11;
const MIN_FONT_SCALE = 0.6;
const PAGE_EDGE_MARGIN = 18;
const NEIGHBOR_GAP = 3;
/** How far a box may grow into free space below it, as a multiple of its height. */
const MAX_HEIGHT_GROWTH = 2;
/** A source box ends at its glyphs, while a measured line includes its leading. */
const HEIGHT_TOLERANCE_EM = 1 / 3;

/** Returns `paragraph.bbox`, grown into the free space beside and below it. */
function growTextBox(
  paragraph: OutlineParagraph,
  neighbors: Box[],
  page: Size,
  isSourceRtl: boolean,
): Box {
  const [left, top, right, bottom] = paragraph.bbox!;
  const container = paragraph.origin.container ?? [left, top, right, bottom];
  const middle = (top + bottom) / 2;
  const beside = neighbors.filter((box) => box[1] < bottom && box[3] > top);
  const leftLimit = Math.max(
    container[0],
    PAGE_EDGE_MARGIN,
    ...beside.filter((box) => box[2] <= left).map((box) => box[2] + NEIGHBOR_GAP),
  );
  const rightLimit = Math.min(
    container[2],
    page.width - PAGE_EDGE_MARGIN,
    ...beside.filter((box) => box[0] >= right).map((box) => box[0] - NEIGHBOR_GAP),
  );
  let [leftGrowth, rightGrowth] = [Math.max(left - leftLimit, 0), Math.max(rightLimit - right, 0)];
  if (paragraph.alignment === 'center')
    leftGrowth = rightGrowth = Math.min(leftGrowth, rightGrowth);
  else if ((paragraph.alignment === 'end') !== isSourceRtl) rightGrowth = 0;
  else leftGrowth = 0;
  const below = neighbors.filter(
    (box) => box[1] > middle && box[0] < right + rightGrowth && box[2] > left - leftGrowth,
  );
  const bottomLimit = Math.min(
    page.height,
    top + (bottom - top) * MAX_HEIGHT_GROWTH,
    ...below.map((box) => box[1]),
  );
  return [left - leftGrowth, top, right + rightGrowth, Math.max(bottom, bottomLimit)];
}

function reportFit(
  { origin }: OutlineParagraph,
  { scale, fits }: { scale: number; fits: boolean },
): BlockReport[] {
  if (fits && scale === 1) return [];
  return [
    {
      pageIndex: origin.pageIndex,
      anchor: origin.anchor,
      outcome: fits ? 'scaled' : 'overflowed',
      scale,
    },
  ];
}

async function layOutSection(
  typesetter: Typesetter,
  outline: Outline,
  section: OutlineSection,
  deck: Deck,
): Promise<SlideShape[]> {
  const pageScale = Math.min(deck.width / section.width, deck.height / section.height);
  const elements = [...section.headers, ...section.elements, ...section.footers].filter(
    (element) => element.bbox,
  );
  const boxes = elements.map((element) => element.bbox!);
  const isSourceRtl = (outline.direction === 'rtl') !== outline.isMirrored;

  function toSlideBox([left, top, right, bottom]: Box): Box {
    const box: Box = outline.isMirrored
      ? [section.width - right, top, section.width - left, bottom]
      : [left, top, right, bottom];
    return scaleBox(box, pageScale);
  }

  async function layOutParagraph(paragraph: OutlineParagraph): Promise<SlideShape> {
    const neighbors = boxes.filter((box) => box !== paragraph.bbox);
    const box = toSlideBox(growTextBox(paragraph, neighbors, section, isSourceRtl));
    const fontSize = (paragraph.origin.fontSize ?? DEFAULT_FONT_SIZE) * pageScale;
    // The box already includes the indentation of the list level.
    const paragraphs = [{ ...paragraph, list: paragraph.list && { ...paragraph.list, level: 0 } }];
    const fit = await findFittingScale(
      (scale) => measureText(typesetter, paragraphs, getBoxWidth(box), fontSize * scale),
      getBoxHeight(box) + fontSize * HEIGHT_TOLERANCE_EM,
      MIN_FONT_SCALE,
    );
    deck.fitReports.push(...reportFit(paragraph, fit));
    return {
      type: 'text',
      box,
      paragraphs,
      fontSize: fontSize * fit.scale,
      spacing: 0,
      isTitle: false,
    };
  }

  async function layOutTable(table: OutlineTable): Promise<SlideShape> {
    const box = toSlideBox(table.bbox!);
    const paragraphs = listParagraphs([table]);
    const fontSize = (table.sourceFontSize ?? DEFAULT_FONT_SIZE) * pageScale;
    const measureAtScale = (scale: number): Promise<number[]> =>
      measureRows(typesetter, table, getBoxWidth(box), fontSize * scale);
    const fit = await findFittingScale(
      async (scale) => getSum(await measureAtScale(scale)),
      getBoxHeight(box),
      MIN_FONT_SCALE,
    );
    deck.fitReports.push(...reportFit(paragraphs[0], fit));
    const heights = await measureAtScale(fit.scale);
    const extraRowHeight = Math.max(getBoxHeight(box) - getSum(heights), 0) / heights.length;
    return {
      type: 'table',
      box,
      table,
      fontSize: fontSize * fit.scale,
      rowHeights: heights.map((height) => height + extraRowHeight),
    };
  }

  const shapes: SlideShape[] = [];
  for (const element of elements) {
    if (element.type === 'image')
      shapes.unshift({ type: 'image', box: toSlideBox(element.bbox!), element });
    else
      shapes.push(
        await (element.type === 'table' ? layOutTable(element) : layOutParagraph(element)),
      );
  }
  return shapes;
}

export async function layOutPositionedSlides(
  typesetter: Typesetter,
  outline: Outline,
  context: CallContext,
): Promise<Deck> {
  const { width, height } = fitSize(outline.sections[0], MAX_PAGE_SIZE);
  const deck: Deck = {
    width: Math.max(width, MIN_SLIDE_SIDE),
    height: Math.max(height, MIN_SLIDE_SIDE),
    slides: [],
    fitReports: [],
  };
  for (const section of outline.sections) {
    deck.slides.push(await layOutSection(typesetter, outline, section, deck));
    await context.reportProgress(deck.slides.length / outline.sections.length);
  }
  return deck;
}

/** Shows each source slide beside its translation, or before it. */
export function combineDecks(
  source: Deck,
  translation: Deck,
  content: 'sideBySide' | 'interleaved',
): Deck {
  const { width, fitReports } = translation;
  if (content === 'interleaved') {
    return {
      ...translation,
      slides: source.slides.flatMap((shapes, index) => [shapes, translation.slides[index]]),
    };
  }
  const moveRight = (shape: SlideShape): SlideShape => {
    const [left, top, right, bottom] = shape.box;
    return { ...shape, box: [left + width, top, right + width, bottom] };
  };
  const slides = source.slides.map((shapes, index) => [
    ...shapes,
    ...translation.slides[index].map(moveRight),
  ]);
  return { width: 2 * width, height: source.height, slides, fitReports };
}
