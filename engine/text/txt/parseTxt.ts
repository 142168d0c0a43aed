import { getTranslationDirection } from '../../../src/domain/direction';
import { AppError } from '../../../src/domain/errors';
import { FLOW_PAGE_CHARACTER_COUNT, MAX_PAGE_COUNT } from '../../../src/domain/limits';
import { groupBy } from '../../layout/collections';
import { addDirectionMarks } from '../../office/text/directionRuns';
import type { FlowContent, FlowTranslation } from '../flowDocument';
import { encodePlainText, markLineDirection } from './plainText';
import { readTxtBlocks, type TxtBlock } from './readTxtBlocks';

const MAX_TEXT_LENGTH = MAX_PAGE_COUNT * FLOW_PAGE_CHARACTER_COUNT;

function replaceBlocks(
  text: string,
  group: TxtBlock[],
  getText: (txtBlock: TxtBlock) => string,
): string {
  let line = '';
  let offset = group[0].lineStart;
  for (const txtBlock of group) {
    line += text.slice(offset, txtBlock.start) + getText(txtBlock);
    offset = txtBlock.end;
  }
  return line;
}

function writeTxtTranslation(
  text: string,
  txtBlocks: TxtBlock[],
  { pairsByAnchor, content, targetLanguage }: FlowTranslation,
): Uint8Array {
  const newline = /\r\n|\r|\n/.exec(text)?.[0] ?? '\n';
  let output = '';
  let offset = 0;
  // A group is the cells of a row, or the parts of a long line.
  for (const [lineStart, group] of groupBy(txtBlocks, (txtBlock) => txtBlock.lineStart)) {
    if (!group.some(({ block }) => pairsByAnchor.has(block.anchor))) continue;
    const { end } = group[group.length - 1];
    const translatedLine = replaceBlocks(text, group, ({ block }) => {
      const translatedText = pairsByAnchor.get(block.anchor)?.translation.text ?? block.text;
      const direction = getTranslationDirection(translatedText, targetLanguage);
      return addDirectionMarks(translatedText, direction).replaceAll(
        '\n',
        content === 'sideBySide' ? ' ' : newline,
      );
    });
    output += text.slice(offset, lineStart);
    if (content === 'interleaved') output += text.slice(lineStart, end) + newline;
    if (content === 'sideBySide')
      output += `${replaceBlocks(text, group, ({ block }) => block.text)}\t`;
    output += markLineDirection(
      translatedLine,
      getTranslationDirection(translatedLine, targetLanguage),
    );
    offset = end;
  }
  return encodePlainText(output + text.slice(offset));
}

export function parseTxt(text: string): FlowContent {
  if (text.length > MAX_TEXT_LENGTH) {
    throw new AppError('too_many_pages', `textLength=${text.length} exceeds ${MAX_TEXT_LENGTH}`, {
      limit: MAX_PAGE_COUNT,
    });
  }
  const txtBlocks = readTxtBlocks(text);
  return {
    format: 'txt',
    blocks: txtBlocks.map(({ block }) => block),
    pageBreakIndexes: new Set(
      txtBlocks.flatMap(({ followsPageBreak }, index) => (followsPageBreak ? [index] : [])),
    ),
    images: [],
    writeTranslation: (translation) => writeTxtTranslation(text, txtBlocks, translation),
  };
}
