/** Makes scanned text searchable with invisible text, stretched over each recognized line. */
import { concatTransformationMatrix } from 'pdf-lib';

import type { Block } from '../../../src/domain/blocks';
import { layOutLines } from '../../typesetting/lineLayout';
import { multiplyMatrices, type Matrix } from '../read/matrix';
import { withFrameSpace } from './drawBlock';
import type { PageSource } from './pageSource';
import { createTextFrame, type FrameLine, type TextFrame } from './textFrame';
import type { WriterSession } from './writerSession';

interface LayerLine extends FrameLine {
  text: string;
}

/** Cloud OCR may give no word positions; the text is then shared out evenly over the lines. */
function getLineTexts({ text, geometry }: Block): string[] {
  const lines = geometry?.lines ?? [];
  if (lines.every(({ words }) => words.length > 0)) {
    return lines.map(({ words }) => text.slice(words[0].start, words[words.length - 1].end));
  }
  const words = text.split(/(?<=\s)/);
  const wordsPerLine = Math.ceil(words.length / lines.length);
  return lines.map((_, index) =>
    words.slice(index * wordsPerLine, (index + 1) * wordsPerLine).join(''),
  );
}

function listLayerLines({ block, lines, markerBox }: TextFrame): LayerLine[] {
  const texts = getLineTexts(block);
  const layerLines = lines.map((line, index) => ({
    ...line,
    text: texts[index].replaceAll('\n', ' '),
  }));
  const { listMarker } = block.style;
  if (!markerBox || !listMarker) return layerLines;
  return [
    { text: listMarker, left: markerBox[0], right: markerBox[2], baseline: lines[0].baseline },
    ...layerLines,
  ];
}

/** `transform` is the move of the block's ink in display space. */
export async function drawInvisibleText(
  { typesetter, painter }: WriterSession,
  { page, direction: pageDirection }: PageSource,
  block: Block,
  transform: Matrix,
): Promise<void> {
  const frame = createTextFrame(block, pageDirection);
  if (!frame) return;
  const { direction, fontSize } = frame;
  const { pdfPage } = page;
  for (const { text, left, right, baseline } of listLayerLines(frame)) {
    const paragraph = await typesetter.shapeParagraph(
      { text, codes: [] },
      { language: 'en', direction },
    );
    const [line] = layOutLines(paragraph, { fontSize, width: Infinity });
    if (!line?.width || right <= left) continue;
    withFrameSpace(page, multiplyMatrices(frame.frameToDisplay, transform), () => {
      pdfPage.pushOperators(
        concatTransformationMatrix((right - left) / line.width, 0, 0, 1, left, -baseline),
      );
      painter.drawLine(pdfPage, line, { x: 0, y: 0, isInvisible: true });
    });
  }
}
