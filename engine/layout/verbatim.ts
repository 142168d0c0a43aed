/** Recognizes code and formulas, which are never translated. */
import type { InputWord } from './layoutInput';
import { getShare } from './statistics';

const CODE_PATTERN =
  /[{}]|\w\(.*\)(?:[;:]|$)|\w[._]\w+\(|\s[-+*/!=<>:]?=\s|=>|<\/\w+>|^\s*(?:\$ |#include|import |\/\/)|\s--?[a-z]+\b/m;
const RELATION_PATTERN = /[=≈≠≤≥∑∏∫√∂∈]/u;
const PROSE_WORD_PATTERN = /[\p{Ll}\p{Lu}]{3}|\p{Lo}{2}/u;
const FUNCTION_NAME_PATTERN = /\b(?:sinh?|cosh?|tanh?|log|exp|lim|max|min|sup|inf|det|arg|mod)\b/g;
const MIN_MONOSPACE_SHARE = 0.9;

export function isMonospace(words: InputWord[]): boolean {
  return getShare(words, (word) => word.fontClass === 'monospace') >= MIN_MONOSPACE_SHARE;
}

/** A monospace font alone proves nothing, since letters are typed in Courier too. */
export function isCode(words: InputWord[], text: string): boolean {
  return isMonospace(words) && CODE_PATTERN.test(text);
}

export function isFormula(words: InputWord[]): boolean {
  const isMath = (word: InputWord): boolean =>
    word.fontClass === 'math' || RELATION_PATTERN.test(word.text);
  const isProse = (word: InputWord): boolean =>
    word.fontClass !== 'math' &&
    PROSE_WORD_PATTERN.test(word.text.replace(FUNCTION_NAME_PATTERN, ''));
  return words.some(isMath) && !words.some(isProse);
}
