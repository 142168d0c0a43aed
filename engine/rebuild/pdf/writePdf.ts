import { ReadingDirection, type PDFDocument, type PDFImage } from 'pdf-lib';

import type { Size } from '../../../src/domain/geometry';
import type { EncodedImage } from '../../../src/domain/images';
import type { Direction } from '../../../src/domain/languages';
import { createPdf, savePdf } from '../../pdf/objects/pdfFile';
import type { CallContext, EngineRuntime } from '../../runtime';
import { convertToPng } from '../../text/embeddedImage';
import { TextPainter } from '../../typesetting/textPainter';
import { loadTypesetter } from '../../typesetting/typesetter';
import type {
  Outline,
  OutlineElement,
  OutlineImage,
  OutlineParagraph,
  OutlineSection,
} from '../outline/outline';
import {
  BODY_FONT_SIZE,
  COLORS,
  fitSize,
  getPaperSize,
  getTextArea,
  MARGIN_FONT_SIZE,
  MARGIN_TEXT_OFFSET,
  PAGE_MARGIN,
  PARAGRAPH_SPACING,
} from '../pageStyle';
import {
  createLineStrips,
  createParagraphStrips,
  drawStrips,
  paginateStrips,
  sumHeights,
  type Strip,
  type TextTools,
} from './strips';
import { createTableStrips } from './tableStrips';

interface PdfWriter extends TextTools {
  runtime: EngineRuntime;
  document: PDFDocument;
  direction: Direction;
  paperScale: number;
  /** Takes the fraction of the current section that is done. */
  reportProgress(fraction: number): Promise<void>;
}

const MARGIN_TEXT_GAP = 12;
/** A higher header or footer is printed once, in the body, instead of on every page. */
const MAX_MARGIN_TEXT_HEIGHT = 110;

/** Returns null for a damaged PNG. */
async function embedImage(
  { document, runtime }: PdfWriter,
  { format, bytes }: EncodedImage,
): Promise<PDFImage | null> {
  // pdf-lib reads the whole buffer behind a view, so it gets a copy.
  if (format === 'jpeg') return document.embedJpg(new Uint8Array(bytes));
  // pdf-lib's PNG decoder never returns on truncated data, so it gets only the codec's output.
  const png = await convertToPng(runtime, bytes);
  return png && document.embedPng(new Uint8Array(png.bytes));
}

async function createImageStrips(
  writer: PdfWriter,
  element: OutlineImage,
  area: Size,
): Promise<Strip[]> {
  const image = await embedImage(writer, element.image);
  if (!image) return [];
  const size = fitSize(element, area);
  const startFraction = writer.direction === 'rtl' ? 1 : 0;
  const offset = (area.width - size.width) * (element.isCentered ? 0.5 : startFraction);
  return [
    {
      height: size.height,
      draw: (page, left, top) =>
        page.drawImage(image, { ...size, x: left + offset, y: top - size.height }),
    },
    { height: PARAGRAPH_SPACING },
  ];
}

function createElementStrips(
  writer: PdfWriter,
  element: OutlineElement,
  area: Size,
): Promise<Strip[]> {
  if (element.type === 'table') return createTableStrips(writer, element, area);
  if (element.type === 'image') return createImageStrips(writer, element, area);
  return createParagraphStrips(writer, element, {
    width: area.width,
    bodyFontSize: BODY_FONT_SIZE,
    color: COLORS.text,
  });
}

/** Returns the strips that repeat in the margin of each page, and those that go in the body. */
async function createMarginStrips(
  tools: TextTools,
  paragraphs: OutlineParagraph[],
  width: number,
): Promise<{ repeated: Strip[]; inBody: Strip[]; margin: number }> {
  const options = { width, bodyFontSize: MARGIN_FONT_SIZE, color: COLORS.secondaryText };
  const strips: Strip[] = [];
  for (const paragraph of paragraphs)
    strips.push(...(await createLineStrips(tools, paragraph, options)));
  const height = sumHeights(strips);
  if (height > MAX_MARGIN_TEXT_HEIGHT) return { repeated: [], inBody: strips, margin: PAGE_MARGIN };
  return {
    repeated: strips,
    inBody: [],
    margin: Math.max(PAGE_MARGIN, MARGIN_TEXT_OFFSET + height + MARGIN_TEXT_GAP),
  };
}

async function writeSection(writer: PdfWriter, section: OutlineSection): Promise<void> {
  const { paperScale } = writer;
  const fullPaper = getPaperSize(section);
  const paper = { width: fullPaper.width * paperScale, height: fullPaper.height * paperScale };
  const { width } = getTextArea(paper);
  const header = await createMarginStrips(writer, section.headers, width);
  const footer = await createMarginStrips(writer, section.footers, width);
  const area = { width, height: paper.height - header.margin - footer.margin };
  const bodyStrips = [header.inBody];
  for (const [index, element] of section.elements.entries()) {
    bodyStrips.push(await createElementStrips(writer, element, area));
    await writer.reportProgress(index / section.elements.length / 2);
  }
  const pages = paginateStrips([...bodyStrips, footer.inBody].flat(), area.height);
  for (const [index, strips] of pages.entries()) {
    const page = writer.document.addPage([paper.width, paper.height]);
    drawStrips(page, header.repeated, PAGE_MARGIN, paper.height - MARGIN_TEXT_OFFSET);
    drawStrips(page, strips, PAGE_MARGIN, paper.height - header.margin);
    drawStrips(
      page,
      footer.repeated,
      PAGE_MARGIN,
      MARGIN_TEXT_OFFSET + sumHeights(footer.repeated),
    );
    await writer.reportProgress((1 + (index + 1) / pages.length) / 2);
  }
}

export async function writePdf(
  outline: Outline,
  runtime: EngineRuntime,
  context: CallContext,
): Promise<Uint8Array> {
  const { title, language, direction, paperScale, sections } = outline;
  const document = await createPdf();
  document.setTitle(title);
  if (language) document.setLanguage(language);
  if (direction === 'rtl')
    document.catalog.getOrCreateViewerPreferences().setReadingDirection(ReadingDirection.R2L);
  const tools = { typesetter: await loadTypesetter(runtime), painter: new TextPainter(document) };
  for (const [index, section] of sections.entries()) {
    const reportProgress = (fraction: number): Promise<void> =>
      context.reportProgress((index + fraction) / sections.length);
    await writeSection(
      { ...tools, runtime, document, direction, paperScale, reportProgress },
      section,
    );
  }
  tools.painter.embedFonts();
  return savePdf(document);
}
