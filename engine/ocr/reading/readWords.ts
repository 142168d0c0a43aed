import type { LanguageCode } from '../../../src/domain/languages';
import type { NumberReader } from '../numbers/numberReader';
import type { GrayImage } from '../segmentation/grayImage';
import { renderLine, type TextLine } from '../segmentation/textLine';
import type { LineReader } from '../tesseract/tesseract';
import { fitWordsToInk } from './fitWords';
import type { LineWord } from './lineWord';

export interface ReadingContext {
  image: GrayImage;
  /** The language of the page. */
  language: LanguageCode;
  lineReader: LineReader;
  numberReader: NumberReader;
}

/** Reads `line` with the model of `language`. Returns its words from left to right. */
export async function readWords(
  { image, lineReader }: ReadingContext,
  line: TextLine,
  language: LanguageCode,
): Promise<LineWord[]> {
  return fitWordsToInk(line, await lineReader.readLine(renderLine(image, line), language));
}
