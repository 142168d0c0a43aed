/** Spreads a document without positions over slides: a heading is a title, and the rest follows it. */
import { getBoxHeight, getBoxWidth, type Box, type Size } from '../../../src/domain/geometry';
import { getSum } from '../../layout/statistics';
import type { CallContext } from '../../runtime';
import type { Typesetter } from '../../typesetting/typesetter';
import type {
  Outline,
  OutlineCell,
  OutlineElement,
  OutlineImage,
  OutlineParagraph,
  OutlineTable,
} from '../outline/outline';
import { fitSize } from '../pageStyle';
import {
  findFittingScale,
  measureRows,
  measureText,
  type Deck,
  type SlideShape,
  type TextShape,
} from './slides';

const SLIDE_SIZE: Size = { width: 960, height: 540 };
export const TITLE_BOX: Box = [56, 30, 904, 96];
const BODY_BOX: Box = [56, 108, 904, 504];
const UNTITLED_BODY_TOP = 44;
const BODY_WIDTH = getBoxWidth(BODY_BOX);
const FONT_SIZES = { title: 28, body: 17, data: 12, layout: 15 };
const SPACING = 9;
const MIN_FONT_SCALE = 0.4;
const MAX_TITLE_LEVEL = 2;

/** Returns the rows from `start` up to `end`, cutting the merged cells that cross those limits. */
function sliceTable(table: OutlineTable, start: number, end: number): OutlineTable {
  const copies = new Map<OutlineCell, OutlineCell>();
  const grid = table.grid.slice(start, end).map((cells) =>
    cells.map((cell) => {
      const row = Math.max(cell.row, start);
      const rowSpan = Math.min(cell.row + cell.rowSpan, end) - row;
      if (!copies.has(cell)) copies.set(cell, { ...cell, row: row - start, rowSpan });
      return copies.get(cell)!;
    }),
  );
  return { ...table, grid, hasHeaderRow: table.hasHeaderRow && start === 0 };
}

class SlideBuilder {
  readonly slides: SlideShape[][] = [];
  private title: TextShape | null = null;
  private bodyTop = BODY_BOX[1];
  /** Null if the next element starts a slide. */
  private top: number | null = null;

  constructor(private readonly typesetter: Typesetter) {}

  /** The title stays on the slides that continue this one. */
  async startTitledSlide(paragraphs: OutlineParagraph[]): Promise<void> {
    const measureAtScale = (scale: number): Promise<number> =>
      measureText(this.typesetter, paragraphs, BODY_WIDTH, FONT_SIZES.title * scale);
    const { scale } = await findFittingScale(
      measureAtScale,
      getBoxHeight(TITLE_BOX),
      MIN_FONT_SCALE,
    );
    this.title = {
      type: 'text',
      box: TITLE_BOX,
      paragraphs,
      fontSize: FONT_SIZES.title * scale,
      spacing: 0,
      isTitle: true,
    };
    this.startSlide();
  }

  endSection(): void {
    this.title = null;
    this.top = null;
  }

  async addElement(element: OutlineElement): Promise<void> {
    if (element.type === 'image') this.addImage(element);
    else await (element.type === 'table' ? this.addTable(element) : this.addParagraph(element));
  }

  private startSlide(): number {
    this.slides.push(this.title ? [this.title] : []);
    this.bodyTop = this.title ? BODY_BOX[1] : UNTITLED_BODY_TOP;
    return (this.top = this.bodyTop);
  }

  private canFitHeight(height: number): boolean {
    return this.top !== null && (this.top === this.bodyTop || this.top + height <= BODY_BOX[3]);
  }

  /** Returns the box for the next element, on a new slide if need be. */
  private reserveBox(height: number): Box {
    const top = this.canFitHeight(height) ? this.top! : this.startSlide();
    this.top = top + height + SPACING;
    return [BODY_BOX[0], top, BODY_BOX[2], top + height];
  }

  private getShapes(): SlideShape[] {
    return this.slides[this.slides.length - 1];
  }

  private async addParagraph(paragraph: OutlineParagraph): Promise<void> {
    const measureAtScale = (scale: number): Promise<number> =>
      measureText(this.typesetter, [paragraph], BODY_WIDTH, FONT_SIZES.body * scale);
    const { scale } = await findFittingScale(
      measureAtScale,
      getBoxHeight(BODY_BOX),
      MIN_FONT_SCALE,
    );
    const fontSize = FONT_SIZES.body * scale;
    const box = this.reserveBox(await measureAtScale(scale));
    const previous = this.getShapes().at(-1);
    if (previous?.type === 'text' && !previous.isTitle && previous.fontSize === fontSize) {
      previous.paragraphs.push(paragraph);
      previous.box[3] = box[3];
    } else {
      this.getShapes().push({
        type: 'text',
        box,
        paragraphs: [paragraph],
        fontSize,
        spacing: SPACING,
        isTitle: false,
      });
    }
  }

  private addImage(element: OutlineImage): void {
    const { width, height } = fitSize(element, {
      width: BODY_WIDTH,
      height: getBoxHeight(BODY_BOX),
    });
    const [, top, , bottom] = this.reserveBox(height);
    const left = (SLIDE_SIZE.width - width) / 2;
    this.getShapes().push({ type: 'image', box: [left, top, left + width, bottom], element });
  }

  private async addTable(table: OutlineTable): Promise<void> {
    const heights = await measureRows(this.typesetter, table, BODY_WIDTH, FONT_SIZES[table.role]);
    for (let start = 0; start < heights.length;) {
      const top = this.canFitHeight(heights[start]) ? this.top! : this.startSlide();
      let end = start + 1;
      while (end < heights.length && top + getSum(heights.slice(start, end + 1)) <= BODY_BOX[3])
        end++;
      await this.addRows(sliceTable(table, start, end), BODY_BOX[3] - top);
      start = end;
    }
  }

  /** Shrinks the text only for a single row that is higher than a slide. */
  private async addRows(table: OutlineTable, maxHeight: number): Promise<void> {
    const measureAtScale = (scale: number): Promise<number[]> =>
      measureRows(this.typesetter, table, BODY_WIDTH, FONT_SIZES[table.role] * scale);
    const { scale } = await findFittingScale(
      async (candidate) => getSum(await measureAtScale(candidate)),
      maxHeight,
      MIN_FONT_SCALE,
    );
    const rowHeights = await measureAtScale(scale);
    const box = this.reserveBox(getSum(rowHeights));
    this.getShapes().push({
      type: 'table',
      box,
      table,
      fontSize: FONT_SIZES[table.role] * scale,
      rowHeights,
    });
  }
}

function isTitle(element: OutlineElement | undefined): element is OutlineParagraph {
  return element?.type === 'paragraph' && (element.headingLevel ?? Infinity) <= MAX_TITLE_LEVEL;
}

export async function layOutFlowingSlides(
  typesetter: Typesetter,
  { sections }: Outline,
  context: CallContext,
): Promise<Deck> {
  const builder = new SlideBuilder(typesetter);
  for (const [sectionIndex, section] of sections.entries()) {
    const elements = [...section.elements, ...section.headers, ...section.footers];
    for (let index = 0; index < elements.length; index++) {
      const [element, next] = [elements[index], elements.at(index + 1)];
      if (!isTitle(element)) {
        await builder.addElement(element);
      } else if (isTitle(next) && next.origin.anchor === element.origin.anchor) {
        await builder.startTitledSlide([element, next]);
        index++;
      } else {
        await builder.startTitledSlide([element]);
      }
      await context.reportProgress((sectionIndex + index / elements.length) / sections.length);
    }
    builder.endSection();
  }
  return {
    ...SLIDE_SIZE,
    slides: builder.slides.length > 0 ? builder.slides : [[]],
    fitReports: [],
  };
}
