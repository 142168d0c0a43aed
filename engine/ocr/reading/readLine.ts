import { getLanguageDirection } from '../../../src/domain/languages';
import type { TextLine } from '../segmentation/textLine';
import type { ReadLine } from './lineWord';
import { orderRightToLeft } from './logicalOrder';
import { readWords, type ReadingContext } from './readWords';
import { repairWords } from './repairWords';

export async function readLine(context: ReadingContext, line: TextLine): Promise<ReadLine> {
  const words = await repairWords(context, line, await readWords(context, line, context.language));
  const isRightToLeft = getLanguageDirection(context.language) === 'rtl';
  return { line, words: isRightToLeft ? orderRightToLeft(words) : words };
}
