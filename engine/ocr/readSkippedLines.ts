import { hasLetters } from '../../src/domain/direction';
import { LANGUAGES, type LanguageCode } from '../../src/domain/languages';
import type { CallContext, EngineRuntime } from '../runtime';
import { loadNumberReader } from './numbers/numberReader';
import { isText } from './reading/isText';
import { getMeanConfidence, joinWords, type ReadLine } from './reading/lineWord';
import { readLine } from './reading/readLine';
import type { ReadingContext } from './reading/readWords';
import type { SegmentedPage } from './segmentation/segmentPage';
import type { TextLine } from './segmentation/textLine';
import { loadLineReader } from './tesseract/tesseract';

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
): Promise<ReadLine[]> {
  const context: ReadingContext = {
    image: page.image,
    language: 'en',
    lineReader: await loadLineReader(runtime),
    numberReader: await loadNumberReader(runtime),
  };
  const readLines: ReadLine[] = [];
  for (const line of skippedLines) {
    await reportProgress(1);
    readLines.push(await readLine(context, line));
  }
  // The English model reads glyphs of other scripts as Latin letters.
  const acceptsLetters = LANGUAGES[pageLanguage].script === 'latin';
  return readLines.filter(
    (line) =>
      isText(line, page.textHeight) &&
      getMeanConfidence(line.words) >= MIN_CONFIDENCE &&
      (acceptsLetters || !hasLetters(joinWords(line.words))),
  );
}
