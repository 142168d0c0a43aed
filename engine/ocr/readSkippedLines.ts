import { hasLetters } from '../../src/domain/direction';
import { LANGUAGES, type LanguageCode } from '../../src/domain/languages';
import type { CallContext, EngineRuntime } from '../runtime';
import { isText } from './reading/isText';
import { getMeanConfidence, joinWords, type RecognizedLine } from './reading/lineWord';
import { createReadingContext } from './reading/readWords';
import { recognizeLines } from './reading/recognizeLines';
import type { SegmentedPage } from './segmentation/segmentPage';
import type { TextLine } from './segmentation/textLine';

const MIN_CONFIDENCE = 70;

/**
 * Reads `skippedLines` with the English model. The platform recognizer can omit isolated
 * characters, such as a one-digit table cell, which are too short for `readSecondScript`.
 */
export async function readSkippedLines(
  runtime: EngineRuntime,
  page: SegmentedPage,
  skippedLines: TextLine[],
  pageLanguage: LanguageCode,
  { reportProgress }: CallContext,
): Promise<RecognizedLine[]> {
  const context = await createReadingContext(runtime, page.image, 'en');
  const recognizedLines = await recognizeLines(context, skippedLines, () => reportProgress(1));
  // The English model reads glyphs of other scripts as Latin letters.
  const acceptsLetters = LANGUAGES[pageLanguage].script === 'latin';
  return recognizedLines.filter(
    (line) =>
      isText(line, page.textHeight) &&
      getMeanConfidence(line.words) >= MIN_CONFIDENCE &&
      (acceptsLetters || !hasLetters(joinWords(line.words))),
  );
}
