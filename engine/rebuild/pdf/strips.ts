/** Turns paragraphs into strips: slices of full width that a page break may fall between. */
import { PDFString, type PDFPage } from 'pdf-lib';

import { getSum } from '../../layout/statistics';
import { getLineHeight, layOutLines, type TextLine } from '../../typesetting/lineLayout';
import { getLineRuns } from '../../typesetting/lineRuns';
import type { TextPainter } from '../../typesetting/textPainter';
import type { Typesetter } from '../../typesetting/typesetter';
import type { OutlineParagraph } from '../outline/outline';
import {
  getFontSize,
  getListIndent,
  HEADING_SPACING,
  LIST_INDENT,
  LIST_ITEM_SPACING,
  PARAGRAPH_SPACING,
} from '../pageStyle';
import { shapeOutlineParagraph } from '../typesetParagraph';

/** Lengths are in points. */
export interface Strip {
  height: number;
  keepsWithNext?: boolean;
  /** Absent for spacing, which is dropped at the top of a page. `top` is a PDF y coordinate. */
  draw?(page: PDFPage, left: number, top: number): void;
}

export interface TextTools {
  typesetter: Typesetter;
  painter: TextPainter;
}

interface TextOptions {
  width: number;
  bodyFontSize: number;
  color: string;
}

const MIN_LINE_HEIGHT_EM = 1.4;
/** From the middle of a line of Latin text to its baseline. */
const BASELINE_OFFSET_EM = 0.33;
const MARKER_GAP = 5;

function addLinks(page: PDFPage, line: TextLine, left: number, baseline: number): void {
  const { context } = page.doc;
  for (const { face, x, width } of getLineRuns(line)) {
    if (!face.style.linkUrl) continue;
    const url = face.style.linkUrl
      .replace(/\P{ASCII}+/gu, encodeURIComponent)
      .replaceAll('(', '%28')
      .replaceAll(')', '%29');
    const annotation = context.obj({
      Type: 'Annot',
      Subtype: 'Link',
      Rect: [left + x, baseline - line.descent, left + x + width, baseline + line.ascent],
      Border: [0, 0, 0],
      A: { S: 'URI', URI: PDFString.of(url) },
    });
    page.node.addAnnot(context.register(annotation));
  }
}

async function layOutMarker(
  typesetter: Typesetter,
  paragraph: OutlineParagraph,
  fontSize: number,
  color: string,
): Promise<TextLine | undefined> {
  if (!paragraph.list?.marker) return undefined;
  const runs = [{ text: paragraph.list.marker }];
  const shaped = await shapeOutlineParagraph(typesetter, { ...paragraph, runs }, color);
  return layOutLines(shaped, { fontSize, width: Infinity })[0];
}

/** Returns one strip for each line of `paragraph`. */
export async function createLineStrips(
  { typesetter, painter }: TextTools,
  paragraph: OutlineParagraph,
  options: TextOptions,
): Promise<Strip[]> {
  const fontSize = getFontSize(paragraph, options.bodyFontSize);
  const marker = await layOutMarker(typesetter, paragraph, fontSize, options.color);
  const markerSpace = Math.max(LIST_INDENT, (marker?.width ?? 0) + MARKER_GAP);
  const indent = Math.min(getListIndent(paragraph) + markerSpace - LIST_INDENT, options.width / 2);
  const width = options.width - indent;
  const shaped = await shapeOutlineParagraph(typesetter, paragraph, options.color);
  const lines = layOutLines(shaped, { fontSize, width, alignment: paragraph.alignment });
  const height = Math.max(getLineHeight(lines, fontSize), MIN_LINE_HEIGHT_EM * fontSize);
  const isRtl = paragraph.direction === 'rtl';
  const markerStart = Math.max(indent - markerSpace, 0);

  return lines.map((line, index) => ({
    height,
    // Keeps a heading with its text, and prevents widow and orphan lines.
    keepsWithNext:
      paragraph.headingLevel !== null ||
      (index < lines.length - 1 && (index === 0 || index === lines.length - 2)),
    draw(page, left, top) {
      const x = isRtl ? left : left + indent;
      const y = top - height / 2 - BASELINE_OFFSET_EM * fontSize;
      if (marker && index === 0) {
        painter.drawLine(page, marker, {
          x: left + (isRtl ? options.width - markerStart - marker.width : markerStart),
          y,
        });
      }
      painter.drawLine(page, line, { x, y });
      addLinks(page, line, x, y);
    },
  }));
}

/** Returns the lines of `paragraph` with the spacing around them. */
export async function createParagraphStrips(
  tools: TextTools,
  paragraph: OutlineParagraph,
  options: TextOptions,
): Promise<Strip[]> {
  const isHeading = paragraph.headingLevel !== null;
  return [
    { height: isHeading ? HEADING_SPACING : 0 },
    ...(await createLineStrips(tools, paragraph, options)),
    { height: paragraph.list ? LIST_ITEM_SPACING : PARAGRAPH_SPACING, keepsWithNext: isHeading },
  ];
}

export function sumHeights(strips: Strip[]): number {
  return getSum(strips.map(({ height }) => height));
}

export function drawStrips(page: PDFPage, strips: Strip[], left: number, top: number): void {
  let y = top;
  for (const strip of strips) {
    strip.draw?.(page, left, y);
    y -= strip.height;
  }
}

/** Distributes `strips` over pages of `pageHeight`. There is always at least one page. */
export function paginateStrips(strips: Strip[], pageHeight: number): Strip[][] {
  const pages: Strip[][] = [[]];
  let usedHeight = 0;
  for (const strip of strips) {
    const page = pages[pages.length - 1];
    if (page.length === 0 && !strip.draw) continue;
    if (strip.draw && page.length > 0 && usedHeight + strip.height > pageHeight) {
      let breakIndex = page.length;
      while (
        breakIndex > 0 &&
        (page[breakIndex - 1].keepsWithNext || page[breakIndex - 1].height === 0)
      )
        breakIndex--;
      const canCarry =
        breakIndex > 0 && sumHeights(page.slice(breakIndex)) + strip.height <= pageHeight;
      const carried = canCarry ? page.splice(breakIndex) : [];
      pages.push([...carried, strip]);
      usedHeight = sumHeights(carried) + strip.height;
    } else {
      page.push(strip);
      usedHeight += strip.height;
    }
  }
  return pages;
}
