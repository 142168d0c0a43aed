import { hasLetters } from '../../../src/domain/direction';
import { hasDigits, type LineWord } from '../reading/lineWord';

const TSV_WORD_LEVEL = '5';
/** Tesseract gives many one-letter words a width of one pixel. */
const MIN_WORD_WIDTH_PIXELS = 6;
const BIDI_MARK_PATTERN = /[\u200e\u200f\u202a-\u202e]/g;

/** Chinese, Japanese and Thai have no spaces; their characters are joined up to this length. */
const MAX_JOINED_LENGTH = 5;
const COMBINING_MARK_PATTERN = /^[\p{M}\u0e33]/u;

function parseFragments(tsv: string, lineText: string | null, pageLeft: number): LineWord[] {
  const plainText = lineText?.replace(BIDI_MARK_PATTERN, '') ?? '';
  const fragments: LineWord[] = [];
  let offset = 0;
  for (const row of tsv.split('\n')) {
    const [level, , , , , , left, , width, , confidence, rawText] = row.split('\t');
    const text = level === TSV_WORD_LEVEL ? rawText.replace(BIDI_MARK_PATTERN, '').trim() : '';
    if (text === '') continue;
    offset = plainText.indexOf(text, offset) + text.length;
    fragments.push({
      text,
      left: pageLeft + Number(left),
      right: pageLeft + Number(left) + Math.max(Number(width), MIN_WORD_WIDTH_PIXELS),
      confidence: Number(confidence),
      hasSpaceAfter: /\s/.test(plainText[offset] ?? ' '),
    });
  }
  return fragments;
}

/** Numbers stay apart from the letters around them, so that they can be read again. */
function continuesWord(word: LineWord, fragment: LineWord): boolean {
  if (COMBINING_MARK_PATTERN.test(fragment.text)) return true;
  if (word.hasSpaceAfter) return false;
  if (hasDigits(word.text)) return !hasLetters(fragment.text);
  return !hasDigits(fragment.text) && word.text.length < MAX_JOINED_LENGTH;
}

function joinFragment(word: LineWord, fragment: LineWord): LineWord {
  return {
    text: word.text + fragment.text,
    left: word.left,
    right: Math.max(word.right, fragment.right),
    // Tesseract also rates a word by its least certain character.
    confidence: Math.min(word.confidence, fragment.confidence),
    hasSpaceAfter: fragment.hasSpaceAfter,
  };
}

/**
 * Returns the words from left to right. Tesseract reports every character of an unspaced script
 * as a word, so the real spaces come from `lineText`. It is null if every word ends with one.
 */
export function parseWords(tsv: string, lineText: string | null, pageLeft: number): LineWord[] {
  const words: LineWord[] = [];
  for (const fragment of parseFragments(tsv, lineText, pageLeft)) {
    const previous = words.at(-1);
    if (previous && continuesWord(previous, fragment)) {
      words[words.length - 1] = joinFragment(previous, fragment);
    } else {
      words.push(fragment);
    }
  }
  return words.sort((first, second) => first.left - second.left);
}
