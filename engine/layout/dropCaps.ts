import { startsWithLowercase } from '../../src/domain/continuation';
import { sortBy } from './collections';
import { createSegment, type Segment } from './segment';

const MIN_SIZE_RATIO = 2;
const MAX_GAP_EM = 1;

function findLinesBeside(initial: Segment, segments: Segment[]): Segment[] {
  const [, top, right, bottom] = initial.box;
  const beside = segments.filter(
    ({ box, baseline, fontSize }) =>
      initial.fontSize >= MIN_SIZE_RATIO * fontSize &&
      Math.abs(box[0] - right) < MAX_GAP_EM * fontSize &&
      baseline > top &&
      box[1] < bottom,
  );
  return sortBy(beside, (segment) => segment.baseline);
}

/** Makes each drop cap the first letter of its word, and its paragraph's lines flush again. */
export function mergeDropCaps(segments: Segment[]): Segment[] {
  const replacements = new Map<Segment, Segment[]>();
  for (const initial of segments.filter(({ text }) => /^\p{Lu}$/u.test(text))) {
    const lines = findLinesBeside(initial, segments);
    if (lines.length < 2 || lines.some((line) => replacements.has(line))) continue;
    const [{ words, fontSize, baseline, text }] = lines;
    const isWord = /^[AI]$/.test(initial.text) && !startsWithLowercase(text);
    const letter = {
      ...initial.words[0],
      fontSize,
      baseline,
      style: words[0].style,
      hasSpaceAfter: isWord,
    };
    const [left] = initial.box;
    replacements.set(initial, []);
    replacements.set(lines[0], [createSegment([letter, ...words])]);
    for (const line of lines.slice(1)) {
      replacements.set(line, [{ ...line, box: [left, line.box[1], line.box[2], line.box[3]] }]);
    }
  }
  return segments.flatMap((segment) => replacements.get(segment) ?? [segment]);
}
