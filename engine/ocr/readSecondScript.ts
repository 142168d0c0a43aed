import { getBoxWidth } from '../../src/domain/geometry';
import type { CallContext, EngineRuntime } from '../runtime';
import { probeLines } from './probing/probePage';
import { getMeanConfidence, type RecognizedLine } from './reading/lineWord';
import { createReadingContext } from './reading/readWords';
import { recognizeLines } from './reading/recognizeLines';
import type { SegmentedPage } from './segmentation/segmentPage';
import type { TextLine } from './segmentation/textLine';
import { loadLineReader } from './tesseract/tesseract';

/** Shorter lines, in line heights, are no evidence of a script. */
const MIN_EVIDENCE_WIDTH = 6;
const MIN_CONFIDENCE = 70;

/**
 * Bilingual forms and contracts have whole lines in a second script. Returns the readings of those
 * of `unreadLines` that a model of another script reads well.
 */
export async function readSecondScript(
  runtime: EngineRuntime,
  page: SegmentedPage,
  unreadLines: TextLine[],
  { reportProgress }: CallContext,
): Promise<RecognizedLine[]> {
  const lines = unreadLines.filter(
    ({ bbox, top, bottom }) => getBoxWidth(bbox) >= MIN_EVIDENCE_WIDTH * (bottom - top),
  );
  if (lines.length === 0) return [];
  const lineReader = await loadLineReader(runtime);
  const { language, confidence } = await probeLines(
    { lineReader, usesPhoneModels: true },
    { ...page, lines },
    { rotation: 0 },
  );
  if (confidence < MIN_CONFIDENCE) return [];

  const context = await createReadingContext(runtime, page.image, language);
  const recognizedLines = await recognizeLines(context, unreadLines, () => reportProgress(1));
  return recognizedLines.filter(({ words }) => getMeanConfidence(words) >= MIN_CONFIDENCE);
}
