import { getLanguageDirection } from '../../../src/domain/languages';
import type { TextLine } from '../segmentation/textLine';
import { splitListMarker } from './listMarker';
import type { LineWord, RecognizedLine } from './lineWord';
import { orderRightToLeft } from './logicalOrder';
import { normalizeWord } from './normalizeWord';
import { readWordsWithRetry, type ReadingContext } from './readWords';
import { repairWords } from './repairWords';

/** An Arabic-Indic zero is a raised dot too, but what follows it is a digit. */
const EASTERN_DIGIT_PATTERN = /^[٠-٩۰-۹]/;

async function readOrderedWords(context: ReadingContext, line: TextLine): Promise<LineWord[]> {
  const { language } = context;
  const repaired = await repairWords(context, line, await readWordsWithRetry(context, line));
  const words = repaired.map((word) => ({ ...word, text: normalizeWord(word.text, language) }));
  return getLanguageDirection(language) === 'rtl' ? orderRightToLeft(words) : words;
}

async function recognizeLine(context: ReadingContext, line: TextLine): Promise<RecognizedLine> {
  const listItem = splitListMarker(line, getLanguageDirection(context.language) === 'rtl');
  if (listItem) {
    const words = await readOrderedWords(context, listItem.rest);
    if (!EASTERN_DIGIT_PATTERN.test(words[0]?.text ?? ''))
      return { line, words: [listItem.marker, ...words] };
  }
  return { line, words: await readOrderedWords(context, line) };
}

/** `reportProgress` receives the fraction of `lines` that is read, before each line. */
export async function recognizeLines(
  context: ReadingContext,
  lines: TextLine[],
  reportProgress: (fraction: number) => Promise<void>,
): Promise<RecognizedLine[]> {
  const recognizedLines: RecognizedLine[] = [];
  for (const [index, line] of lines.entries()) {
    await reportProgress(index / lines.length);
    recognizedLines.push(await recognizeLine(context, line));
  }
  return recognizedLines;
}
