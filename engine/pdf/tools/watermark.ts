import { beginMarkedContent, endMarkedContent, setGraphicsState } from 'pdf-lib';

import { getFirstStrongDirection } from '../../../src/domain/direction';
import { AppError } from '../../../src/domain/errors';
import { getBoxCenter, getBoxHeight, type Size } from '../../../src/domain/geometry';
import type { EncodedImage } from '../../../src/domain/images';
import { placeWatermark, type Watermark } from '../../../src/domain/watermark';
import type { CallContext, EngineRuntime } from '../../runtime';
import { layOutLines, type TextLine } from '../../typesetting/lineLayout';
import { TextPainter, type LinePlacement } from '../../typesetting/textPainter';
import { loadTypesetter } from '../../typesetting/typesetter';
import { createPdf, loadPdf, savePdf } from '../objects/pdfFile';
import { createRotation, multiplyMatrices, type Matrix } from '../read/matrix';
import { withPdfiumDocument } from '../read/pdfiumDocument';
import { renderPage } from '../read/renderPage';
import { describePage } from '../write/sourcePage';
import { createTranslation } from '../write/transforms';
import { drawOverlay } from './pageOverlay';

/** Each channel of the text's color. */
const GRAY_LEVEL = 0x55;
const TEXT_COLOR = `#${GRAY_LEVEL.toString(16).repeat(3)}`;
/** The text is laid out at this size, in points, and scaled for each page. */
const FONT_SIZE = 100;
/** Room for ink that reaches past the first or last advance. */
const PADDING = 0.1 * FONT_SIZE;
const PREVIEW_SIDE_PIXELS = 1000;

type WatermarkText = Pick<Watermark, 'text' | 'language'>;

/** One line in a box of this size, whose origin is its bottom left corner. */
interface Label extends Size {
  line: TextLine;
  placement: LinePlacement;
}

async function layOutLabel(
  runtime: EngineRuntime,
  { text, language }: WatermarkText,
): Promise<Label> {
  const typesetter = await loadTypesetter(runtime);
  const paragraph = await typesetter.shapeParagraph(
    { text: text.replace(/\s+/g, ' ').trim(), codes: [] },
    { language, direction: getFirstStrongDirection(text) ?? 'ltr', bold: true, color: TEXT_COLOR },
  );
  const [line] = layOutLines(paragraph, { fontSize: FONT_SIZE, width: Infinity });
  if (!line) throw new AppError('unexpected', 'The watermark text has no visible character');
  return {
    line,
    placement: { x: PADDING, y: PADDING + line.descent },
    width: line.width + 2 * PADDING,
    height: line.ascent + line.descent + 2 * PADDING,
  };
}

function getLabelToDisplay(label: Size, pageSize: Size, angle: number): Matrix {
  const box = placeWatermark(pageSize, label.width / label.height, angle);
  const scale = getBoxHeight(box) / label.height;
  const steps: Matrix[] = [
    createTranslation(-label.width / 2, -label.height / 2),
    [scale, 0, 0, -scale, 0, 0],
    createRotation(-angle),
    createTranslation(...getBoxCenter(box)),
  ];
  return steps.reduce(multiplyMatrices);
}

export async function addWatermark(
  runtime: EngineRuntime,
  bytes: Uint8Array,
  watermark: Watermark,
  { reportProgress }: CallContext,
): Promise<Uint8Array> {
  const { opacity, angle } = watermark;
  const label = await layOutLabel(runtime, watermark);
  const document = await loadPdf(bytes);
  const painter = new TextPainter(document);
  const stateRef = document.context.register(document.context.obj({ ca: opacity, CA: opacity }));
  const pages = document.getPages().map(describePage);
  for (const [index, page] of pages.entries()) {
    drawOverlay(page, getLabelToDisplay(label, page, angle), (pdfPage) => {
      const stateName = pdfPage.node.newExtGState('Watermark', stateRef);
      // Screen readers skip an artifact, instead of reading it on every page.
      pdfPage.pushOperators(beginMarkedContent('Artifact'), setGraphicsState(stateName));
      painter.drawLine(pdfPage, label.line, label.placement);
      pdfPage.pushOperators(endMarkedContent());
    });
    await reportProgress((index + 1) / pages.length);
  }
  painter.embedFonts();
  return savePdf(document);
}

/** Draws the text with the same fonts and shaping as `addWatermark`, so that the preview is exact. */
export async function renderWatermarkText(
  runtime: EngineRuntime,
  text: WatermarkText,
): Promise<EncodedImage> {
  const { line, placement, width, height } = await layOutLabel(runtime, text);
  const document = await createPdf();
  const painter = new TextPainter(document);
  painter.drawLine(document.addPage([width, height]), line, placement);
  painter.embedFonts();
  const pixelWidth = PREVIEW_SIDE_PIXELS * Math.min(1, width / height);
  const image = await withPdfiumDocument(runtime, await savePdf(document), (opened) =>
    renderPage(opened, 0, pixelWidth),
  );
  const { data } = image;
  for (let offset = 0; offset < data.length; offset += 4) {
    const coverage = Math.min(1, (255 - data[offset]) / (255 - GRAY_LEVEL));
    data.fill(GRAY_LEVEL, offset, offset + 3);
    data[offset + 3] = Math.round(255 * coverage);
  }
  const bytes = await runtime.imageCodec.encodeImage(image, 'png');
  return { bytes, format: 'png', width: image.width, height: image.height };
}
