import { getLanguageDirection } from '../../../src/domain/languages';
import type { TextLine } from '../segmentation/textLine';
import { restoreListMarker } from './listMarker';
import type { ReadLine } from './lineWord';
import { orderRightToLeft } from './logicalOrder';
import { normalizeWord } from './normalizeWord';
import { readWords, type ReadingContext } from './readWords';
import { repairWords } from './repairWords';

export async function readLine(context: ReadingContext, line: TextLine): Promise<ReadLine> {
  const { language } = context;
  const repaired = await repairWords(context, line, await readWords(context, line, language));
  const words = repaired.map((word) => ({ ...word, text: normalizeWord(word.text, language) }));
  const isRightToLeft = getLanguageDirection(language) === 'rtl';
  return { line, words: restoreListMarker(line, isRightToLeft ? orderRightToLeft(words) : words) };
}
