/** Recognizes code and formulas, which are never translated. */
import type { InputWord } from './layoutInput';
import type { PageContext } from './pageContext';
import type { Segment } from './segment';
import { getShare } from './statistics';

const CODE_PATTERN =
  /[{}]|\w\(.*\)(?:[;:]|$)|\w\.\w+\(|[a-z\d]_[a-z\d]|[A-Z]_[A-Z]|\s[-+*/!=<>:]?=\s|=>|<\/\w+>|^\s*(?:\$ |#include|import |\/\/)|\s--?[a-z]+\b|^[~.]?\/\w+\//m;
const RELATION_PATTERN = /[=≈≠≤≥∑∏∫√∂∈]/u;
const ANY_WORD_PATTERN = /[\p{Ll}\p{Lu}]{3}|\p{Lo}{2}/u;
/** Leaves out the acronyms and camel-case names that formulas use for functions. */
const NATURAL_WORD_PATTERN = /^\P{L}*(?:\p{L}\p{Ll}+|\p{Lu}{5,})(?:\P{L}|$)|\p{Lo}{2}/u;
const FUNCTION_NAME_PATTERN = /\b(?:sinh?|cosh?|tanh?|log|exp|lim|max|min|sup|inf|det|arg|mod)\b/g;
const MIN_MONOSPACE_SHARE = 0.9;
const MIN_CODE_LINE_SHARE = 0.15;

function isMonospace(words: InputWord[]): boolean {
  return getShare(words, (word) => word.fontClass === 'monospace') >= MIN_MONOSPACE_SHARE;
}

/** A monospace font alone proves nothing, since letters and forms are typed in Courier too. */
export function hasCode(segments: Segment[]): boolean {
  const monospace = segments.filter(({ words }) => isMonospace(words));
  return getShare(monospace, ({ text }) => CODE_PATTERN.test(text)) >= MIN_CODE_LINE_SHARE;
}

export function isVerbatim(context: PageContext, words: InputWord[]): boolean {
  return (context.hasCode && isMonospace(words)) || isFormula(words);
}

function isFormula(words: InputWord[]): boolean {
  const textWords = words.filter((word) => word.fontClass !== 'math');
  const hasMathFont = textWords.length < words.length;
  if (!hasMathFont && !words.some((word) => RELATION_PATTERN.test(word.text))) return false;
  const prosePattern = hasMathFont ? NATURAL_WORD_PATTERN : ANY_WORD_PATTERN;
  return !textWords.some((word) => prosePattern.test(word.text.replace(FUNCTION_NAME_PATTERN, '')));
}
