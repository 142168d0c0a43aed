import type { Block, BlockGeometry, BlockLine, BlockWord } from './blocks';
import { classifyDirection } from './direction';
import type { InlineCode } from './richText';

/** Maps an offset of the old text to the new text. */
type OffsetMap = (offset: number) => number;

/** A word or a run of spaces; each character of a script without spaces. */
const TOKEN_PATTERN =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}]|\s+|[^\s\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}]+/gu;

/** How many tokens the alignment looks ahead for the end of an edit. */
const LOOKAHEAD_TOKEN_COUNT = 24;

interface Token {
  text: string;
  start: number;
}

function splitTokens(text: string): Token[] {
  const tokens = [...text.matchAll(TOKEN_PATTERN)].map((match) => ({
    text: match[0],
    start: match.index,
  }));
  return tokens.filter((token) => token.text.trim() !== '');
}

/** Returns how many tokens of each list precede their nearest common token, or null. */
function findNextMatch(oldTokens: Token[], newTokens: Token[]): [number, number] | null {
  for (let distance = 0; distance < oldTokens.length + newTokens.length; distance++) {
    for (let oldCount = 0; oldCount <= distance; oldCount++) {
      const oldToken = oldTokens[oldCount];
      if (oldToken && oldToken.text === newTokens[distance - oldCount]?.text) {
        return [oldCount, distance - oldCount];
      }
    }
  }
  return null;
}

/** Returns ascending pairs of an old and a new offset at which the texts correspond. */
function alignTexts(oldText: string, newText: string): [number, number][] {
  const oldTokens = splitTokens(oldText);
  const newTokens = splitTokens(newText);
  const anchors: [number, number][] = [[0, 0]];
  let [oldIndex, newIndex] = [0, 0];
  while (oldIndex < oldTokens.length && newIndex < newTokens.length) {
    const skipped = findNextMatch(
      oldTokens.slice(oldIndex, oldIndex + LOOKAHEAD_TOKEN_COUNT),
      newTokens.slice(newIndex, newIndex + LOOKAHEAD_TOKEN_COUNT),
    );
    // Words that were replaced one for one keep their own boxes.
    const isReplacement = !skipped || (skipped[0] > 0 && skipped[1] > 0);
    const [oldSkip, newSkip] = isReplacement ? [0, 0] : skipped;
    const oldToken = oldTokens[oldIndex + oldSkip];
    const newToken = newTokens[newIndex + newSkip];
    anchors.push(
      [oldToken.start, newToken.start],
      [oldToken.start + oldToken.text.length, newToken.start + newToken.text.length],
    );
    oldIndex += oldSkip + 1;
    newIndex += newSkip + 1;
  }
  return [...anchors, [oldText.length, newText.length]];
}

function createOffsetMap(oldText: string, newText: string): OffsetMap {
  const anchors = alignTexts(oldText, newText);
  return (offset) => {
    if (offset <= 0) return 0;
    if (offset >= oldText.length) return newText.length;
    const nextIndex = anchors.findIndex(([oldOffset]) => oldOffset >= offset);
    const [[oldStart, newStart], [oldEnd, newEnd]] = [anchors[nextIndex - 1], anchors[nextIndex]];
    return Math.round(newStart + ((offset - oldStart) * (newEnd - newStart)) / (oldEnd - oldStart));
  };
}

/** A word takes the text up to the next word, so that inserted text has a box too. */
function moveWords(lines: BlockLine[], mapOffset: OffsetMap, text: string): BlockLine[] {
  const words = lines.flatMap((line) => line.words);
  const moved = new Map<BlockWord, BlockWord>();
  words.forEach((word, index) => {
    const rangeStart = index === 0 ? 0 : mapOffset(word.start);
    const range = text.slice(rangeStart, mapOffset(words[index + 1]?.start ?? Infinity));
    const start = rangeStart + range.length - range.trimStart().length;
    moved.set(word, { start, end: start + range.trim().length, bbox: word.bbox });
  });
  // A deleted word keeps its box with an empty range, so that writers still cover its ink.
  return lines.map((line) => ({
    ...line,
    words: line.words.map((word) => moved.get(word) ?? word),
  }));
}

function moveCodes(codes: InlineCode[], mapOffset: OffsetMap): InlineCode[] {
  return codes
    .map((code) => ({ ...code, start: mapOffset(code.start), end: mapOffset(code.end) }))
    .filter(({ type, start, end }) => type === 'placeholder' || end > start);
}

function confirmWords(lines: BlockLine[]): BlockLine[] {
  return lines.map((line) => ({
    ...line,
    words: line.words.map(({ start, end, bbox }) => ({ start, end, bbox })),
  }));
}

/** Returns `block` with `text`, its word boxes and formatting moved along, and nothing uncertain. */
export function applyCorrection<Corrected extends Block>(
  block: Corrected,
  text: string,
): Corrected {
  const mapOffset = createOffsetMap(block.text, text);
  const moveLines = ({ lines }: BlockGeometry): BlockLine[] =>
    text === block.text ? confirmWords(lines) : moveWords(lines, mapOffset, text);
  return {
    ...block,
    text,
    codes: moveCodes(block.codes, mapOffset),
    direction: classifyDirection(text),
    confidence: null,
    geometry: block.geometry && { ...block.geometry, lines: moveLines(block.geometry) },
  };
}

export function listUncertainWords({ geometry }: Pick<Block, 'geometry'>): BlockWord[] {
  return geometry?.lines.flatMap((line) => line.words.filter((word) => word.isUncertain)) ?? [];
}

/** Returns `text` with each of `words`, given in order, replaced by the value at its index. */
export function replaceWordTexts(text: string, words: BlockWord[], values: string[]): string {
  return words.reduceRight(
    (result, { start, end }, index) => result.slice(0, start) + values[index] + result.slice(end),
    text,
  );
}
