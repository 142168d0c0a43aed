import { isSmallerText } from '../../../src/domain/continuation';
import type { RichText } from '../../../src/domain/richText';
import type { OutlineImage } from './outline';
import type { PageBlock } from './paragraphVersions';

const UNSPACED_END_PATTERN =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}]$/u;

function joinRichTexts(first: RichText, second: RichText): RichText {
  const start = UNSPACED_END_PATTERN.test(first.text) ? first.text : `${first.text} `;
  const codes = second.codes.map((code) => ({
    ...code,
    start: code.start + start.length,
    end: code.end + start.length,
  }));
  return { text: start + second.text, codes: [...first.codes, ...codes] };
}

function canJoin(first: PageBlock, second: PageBlock): boolean {
  const isInTable = first.source.tableRef !== null || second.source.tableRef !== null;
  const isFootnote = isSmallerText(first.source, second.source);
  return (
    second.source.continuesPrevious &&
    !isInTable &&
    !isFootnote &&
    !first.translation === !second.translation
  );
}

/** Makes one paragraph of the parts that a column break had separated. */
export function joinContinuations(
  items: (PageBlock | OutlineImage)[],
): (PageBlock | OutlineImage)[] {
  const joined: (PageBlock | OutlineImage)[] = [];
  for (const item of items) {
    const previous = joined.at(-1);
    if (!previous || 'image' in previous || 'image' in item || !canJoin(previous, item)) {
      joined.push(item);
      continue;
    }
    joined[joined.length - 1] = {
      ...previous,
      source: { ...previous.source, ...joinRichTexts(previous.source, item.source) },
      translation: previous.translation && joinRichTexts(previous.translation, item.translation!),
    };
  }
  return joined;
}
