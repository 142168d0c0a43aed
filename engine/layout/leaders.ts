import { mergeBoxes, type Box } from '../../src/domain/geometry';
import { sortBy } from './collections';
import { createSegment, type Segment, type Word } from './segment';

/** The title's box ends this far before the dots do, which opens a gutter before the numbers. */
const NUMBER_GAP_EM = 1.5;
const MIN_LEADER_LENGTH = 2;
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
 * title, so that they are removed with it and a longer translation can use their width.
 */
export function splitAtLeader(segment: Segment): Segment[] {
  const { words, text } = segment;
  const pageNumber = LEADER_LINE_PATTERN.exec(text)?.[1];
  if (!pageNumber || !PAGE_NUMBER_PATTERN.test(pageNumber)) return [segment];
  const end = words.map((word) => DOTS_PATTERN.test(word.text)).lastIndexOf(true) + 1;
  if (end < 2 || end === words.length) return [segment];
  const title = createSegment(markLeader(words, end));
  const number = createSegment(words.slice(end));
  const titleText = createSegment(title.words.filter((word) => !word.isLeader));
  const [left, top, right, bottom] = title.box;
  const gap = NUMBER_GAP_EM * title.fontSize;
  const inset: Box =
    number.box[0] > left ? [left, top, right - gap, bottom] : [left + gap, top, right, bottom];
  return [{ ...title, box: mergeBoxes([inset, titleText.box]) }, number];
}

/** Returns true if a leader borders the gap between two pieces of a line. */
export function isLeaderGap(left: Segment, right: Segment): boolean {
  const bordering = [
    ...sortBy(left.words, ({ box }) => box[0]).slice(-MIN_LEADER_LENGTH),
    ...sortBy(right.words, ({ box }) => box[0]).slice(0, MIN_LEADER_LENGTH),
  ];
  const dots = bordering.filter(({ text }) => DOTS_PATTERN.test(text));
  return dots.map(({ text }) => text).join('').length >= MIN_LEADER_LENGTH;
}
