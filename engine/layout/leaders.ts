import { createSegment, type Segment, type Word } from './segment';

const DOTS_PATTERN = /^[.·…‥・]+$/u;
const LEADER_LINE_PATTERN = /[^.·…‥・\s]\s*(?:[.·…‥・]\s?){4,}\s*(\S{1,12})?$/u;
const PAGE_NUMBER_PATTERN = /\p{Nd}|^[ivxlc]+$/iu;

function markLeader(words: Word[], end: number): Word[] {
  let start = end;
  while (start > 1 && DOTS_PATTERN.test(words[start - 1].text)) start--;
  return words.slice(0, end).map((word, index) => ({ ...word, isLeader: index >= start }));
}

/**
 * Splits a line such as "Title . . . . 12" into its title and its number. The dots stay with the
 * title, so that they are removed with it and a longer translation can take their room.
 */
export function splitAtLeader(segment: Segment): Segment[] {
  const { words, text } = segment;
  const pageNumber = LEADER_LINE_PATTERN.exec(text)?.[1];
  if (!pageNumber || !PAGE_NUMBER_PATTERN.test(pageNumber)) return [segment];
  const end = words.map((word) => DOTS_PATTERN.test(word.text)).lastIndexOf(true) + 1;
  if (end < 2 || end === words.length) return [segment];
  const title = markLeader(words, end);
  const { box } = createSegment(title.filter((word) => !word.isLeader));
  return [{ ...createSegment(title), box }, createSegment(words.slice(end))];
}

export function endsWithDots({ words }: Segment): boolean {
  return words.length > 1 && DOTS_PATTERN.test(words[words.length - 1].text);
}
