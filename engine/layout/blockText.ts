/** Joins the lines of a paragraph into text, and turns changes of style into inline codes. */
import { startsWithLowercase } from '../../src/domain/continuation';
import type { InlineCode, InlineStyle } from '../../src/domain/richText';
import { splitBefore } from './collections';
import type { Word } from './segment';

const SPACELESS_PATTERN =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}\u3000-\u303f\u30fc\uff00-\uff60]/u;
const HANGUL_PAIR_PATTERN = /(?=(\p{Script=Hangul}{2}))/gu;
/** Particles and endings that never stand alone. */
const KOREAN_SUFFIX_PATTERN = /^(?:[는를을의에로]|에서|에는|에게|으로|니다)\P{L}*$/u;
const SOFT_HYPHEN = '\u00ad';
const HYPHENATED_PATTERN = /\p{L}[-\u2010\u00ad]$/u;
const SUSPENDED_CONJUNCTION_PATTERN = /^(?:and|or|und|oder|bzw\.)$/;
const COMPOUND_PREFIX_PATTERN = /^(?:self|well|non|cross|long|short|high|low|third)-$/i;

export interface IndexedWord {
  word: Word;
  start: number;
  end: number;
}

interface BlockText {
  text: string;
  lines: IndexedWord[][];
}

/** Returns true for a character of a script that puts no spaces between words. */
export function isSpaceless(character: string): boolean {
  return SPACELESS_PATTERN.test(character);
}

function normalizeCompound(text: string): string {
  return text.toLowerCase().replace(/^\P{L}+|\P{L}+$/gu, '');
}

/** Returns what the page joins inside a line: hyphenated words, and pairs of Korean syllables. */
export function collectCompounds(words: Word[]): Set<string> {
  const compounds = words.filter(({ text }) => /\p{L}-\p{L}/u.test(text));
  const syllablePairs = words.flatMap(({ text }) =>
    [...text.matchAll(HANGUL_PAIR_PATTERN)].map(([, pair]) => pair),
  );
  return new Set([...compounds.map(({ text }) => normalizeCompound(text)), ...syllablePairs]);
}

/** Korean has spaces between words, but wraps between any two syllables. */
function isKoreanWordBreak(head: string, tail: string, compounds: Set<string>): boolean {
  return compounds.has(head.slice(-1) + tail[0]) || KOREAN_SUFFIX_PATTERN.test(tail);
}

function isTypographicHyphen(head: string, tail: string, compounds: Set<string>): boolean {
  if (head.endsWith(SOFT_HYPHEN)) return true;
  const isCompound =
    /\p{L}-\p{L}/u.test(head) ||
    COMPOUND_PREFIX_PATTERN.test(head) ||
    compounds.has(normalizeCompound(head + tail));
  const isAllCapitals = /\p{Lu}{2}-$/u.test(head) && /^\p{Lu}{2}/u.test(tail);
  return !isCompound && (isAllCapitals || (startsWithLowercase(tail) && !/\p{Lu}-$/u.test(head)));
}

/** Returns the text of a line's last word, and what separates it from the next line's first. */
function joinAcrossLines(head: string, tail: string, compounds: Set<string>): [string, string] {
  if (isKoreanWordBreak(head, tail, compounds)) return [head, ''];
  if (HYPHENATED_PATTERN.test(head)) {
    if (SUSPENDED_CONJUNCTION_PATTERN.test(tail)) return [head, ' '];
    return [isTypographicHyphen(head, tail, compounds) ? head.slice(0, -1) : head, ''];
  }
  const isUnbroken = /\S[-/]$/.test(head) || (isSpaceless(head.slice(-1)) && isSpaceless(tail[0]));
  return [head, isUnbroken ? '' : ' '];
}

export function joinLines(
  lines: Word[][],
  compounds: Set<string>,
  keepsBreaks: boolean,
): BlockText {
  let text = '';
  const indexedLines = lines.map((words, lineIndex) =>
    words.map((word, wordIndex): IndexedWord => {
      const start = text.length;
      if (word.isLeader) return { word, start, end: start };
      const nextWord: Word | undefined = words[wordIndex + 1];
      const nextLine: Word[] | undefined = lines[lineIndex + 1];
      let [wordText, separator] = [word.text, ''];
      if (nextWord) separator = word.hasSpaceAfter && !nextWord.isLeader ? ' ' : '';
      else if (nextLine && keepsBreaks) separator = '\n';
      else if (nextLine)
        [wordText, separator] = joinAcrossLines(word.text, nextLine[0].text, compounds);
      wordText = wordText.replaceAll(SOFT_HYPHEN, '-');
      text += wordText + separator;
      return { word, start, end: start + wordText.length };
    }),
  );
  return { text, lines: indexedLines };
}

function subtractStyle(style: InlineStyle, base: InlineStyle): InlineStyle {
  return {
    ...(style.bold && !base.bold && { bold: true }),
    ...(style.italic && !base.italic && { italic: true }),
    ...(style.underline && { underline: true }),
    ...(style.highlight && { highlight: style.highlight }),
    ...(style.superscript && { superscript: true }),
    ...(style.color && style.color !== base.color && { color: style.color }),
    ...(style.linkUrl && { linkUrl: style.linkUrl }),
  };
}

/** Returns a span for each run of words whose style differs from `base`. */
export function createInlineCodes(words: IndexedWord[], base: InlineStyle): InlineCode[] {
  const styled = words
    .filter(({ start, end }) => end > start)
    .map(({ word, start, end }) => {
      const style = subtractStyle(word.style, base);
      return { start, end, style, key: JSON.stringify(style) };
    });
  return splitBefore(styled, (word, previous) => word.key !== previous.key)
    .filter(([{ style }]) => Object.keys(style).length > 0)
    .map((run, index) => ({
      id: index + 1,
      type: 'span',
      start: run[0].start,
      end: run[run.length - 1].end,
      style: run[0].style,
    }));
}
