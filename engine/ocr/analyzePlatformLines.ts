import type { OcrApi, RecognizedPage } from '../../src/domain/engine/ocrApi';
import { rotateBox, scaleBox } from '../../src/domain/geometry';
import { analyzeLayout } from '../layout/analyzeLayout';
import type { CallContext, EngineRuntime } from '../runtime';
import type { PageSource } from './pageSource';
import type { RecognizedLine } from './reading/lineWord';
import { checkPlatformLine, getTotalWidth, listUnreadLines } from './reading/platformLines';
import { readSecondScript } from './readSecondScript';
import { readSkippedLines } from './readSkippedLines';
import { skewBox } from './segmentation/skew';
import { loadLineReader } from './tesseract/tesseract';
import { toLayoutInput } from './toLayoutInput';

const MAX_UNREAD_SHARE = 0.5;

export async function analyzePlatformLines(
  runtime: EngineRuntime,
  source: PageSource,
  parameters: Parameters<OcrApi['ocr.analyzePlatformLines']>[0],
  callContext: CallContext,
): Promise<RecognizedPage> {
  const { language, rotation } = parameters;
  const lineReader = await loadLineReader(runtime);
  const page = source.segmenter.segmentPage(rotation);
  const platformLines = parameters.lines.filter(({ words }) => words.length > 0);

  const lines: RecognizedLine[] = [];
  for (const [index, line] of platformLines.entries()) {
    await callContext.reportProgress(index / platformLines.length);
    const words = line.words.map(({ text, bbox }) => ({
      text,
      bbox: skewBox(
        rotateBox(scaleBox(bbox, source.scale), source.size, rotation),
        page.image,
        -page.skew,
      ),
    }));
    lines.push(await checkPlatformLine(lineReader, page, { ...line, words }));
  }

  lines.push(...(await readSecondScript(runtime, page, listUnreadLines(page, lines), callContext)));
  const skippedLines = listUnreadLines(page, lines);
  lines.push(...(await readSkippedLines(runtime, page, skippedLines, language, callContext)));

  const pageReading = { ...page, lines, colors: source.colors, rotation, hasConfidence: false };
  return {
    ...analyzeLayout(toLayoutInput(pageReading, parameters)),
    language: lines.length > 0 ? language : null,
    rotation,
    confidence: null,
    isUnreadable:
      getTotalWidth(listUnreadLines(page, lines)) > MAX_UNREAD_SHARE * getTotalWidth(page.lines),
  };
}
