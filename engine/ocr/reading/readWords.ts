import { getBoxWidth } from '../../../src/domain/geometry';
import type { LanguageCode } from '../../../src/domain/languages';
import type { EngineRuntime } from '../../runtime';
import { loadNumberReader, type NumberReader } from '../numbers/numberReader';
import type { GrayImage } from '../segmentation/grayImage';
import { renderLine, type TextLine } from '../segmentation/textLine';
import { loadLineReader, type LineReader } from '../tesseract/tesseract';
import { fitWordsToInk } from './fitWords';
import { getMeanConfidence, type LineWord } from './lineWord';

/** In line heights. */
const MAX_RETRY_LINE_WIDTH = 5;
/** Shares of the line's height. */
const RETRY_PADDINGS = [0.18, 0.36];
const MAX_RETRY_CONFIDENCE = 80;
const MIN_REPLACEMENT_CONFIDENCE = 90;

export interface ReadingContext {
  image: GrayImage;
  /** The language of the page. */
  language: LanguageCode;
  lineReader: LineReader;
  numberReader: NumberReader;
}

export async function createReadingContext(
  runtime: EngineRuntime,
  image: GrayImage,
  language: LanguageCode,
): Promise<ReadingContext> {
  const lineReader = await loadLineReader(runtime);
  return { image, language, lineReader, numberReader: await loadNumberReader(runtime) };
}

/** Reads `line` with the model of `language`. Returns its words from left to right. */
export async function readWords(
  { image, lineReader }: ReadingContext,
  line: TextLine,
  language: LanguageCode,
  padding?: number,
): Promise<LineWord[]> {
  return fitWordsToInk(line, await lineReader.readLine(renderLine(image, line, padding), language));
}

/**
 * A short line, such as "2 / 3", gives the model no context, so its reading varies with the
 * padding. A low-confidence one is retried with each of `RETRY_PADDINGS`.
 */
export async function readWordsWithRetry(
  context: ReadingContext,
  line: TextLine,
): Promise<LineWord[]> {
  const words = await readWords(context, line, context.language);
  const isShort = getBoxWidth(line.bbox) <= MAX_RETRY_LINE_WIDTH * (line.bottom - line.top);
  if (!isShort || getMeanConfidence(words) > MAX_RETRY_CONFIDENCE) return words;
  for (const padding of RETRY_PADDINGS) {
    const retriedWords = await readWords(context, line, context.language, padding);
    if (getMeanConfidence(retriedWords) >= MIN_REPLACEMENT_CONFIDENCE) return retriedWords;
  }
  return words;
}
