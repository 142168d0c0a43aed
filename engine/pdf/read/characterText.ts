import { isSymbolFont, isTexExtensionFont } from './fontStyle';
import type { PdfCharacter } from './readCharacters';

const MAX_CODE_POINT = 0x10ffff;
const UNDECODABLE_PATTERN = /[\p{Cc}\p{Co}\p{Cn}\p{Cs}\ufffd]/u;
/** Ligatures, Hebrew and Arabic presentation forms, and the radicals that stand in for ideographs. */
const COMPATIBILITY_PATTERN = /[\u2f00-\u2fdf\ufb00-\ufdff\ufe70-\ufefc]/;
const DIRECTION_MARK_PATTERN = /^[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]$/;
const SYMBOL_CODE_MASK = 0xff;
const TEX_PRIME_CODE = 48;
const DEFAULT_SYMBOL = '•';

/** Check boxes and bullets by their code in Wingdings. */
const WINGDINGS: Record<number, string> = {
  0x6e: '■',
  0x6f: '☐',
  0x70: '☐',
  0x71: '☐',
  0x72: '☐',
  0x78: '☒',
  0xa7: '▪',
  0xa8: '☐',
  0xd8: '➢',
  0xfc: '✓',
  0xfd: '☒',
  0xfe: '☑',
};

/** The large delimiters and operators of TeX's extension font, with their character codes. */
const TEX_EXTENSIONS: [string, number[]][] = [
  ['(', [0, 16, 18, 32]],
  [')', [1, 17, 19, 33]],
  ['[', [2, 20, 34, 104]],
  [']', [3, 21, 35, 105]],
  ['{', [8, 26, 40, 110]],
  ['}', [9, 27, 41, 111]],
  ['∑', [80, 88]],
  ['∏', [81, 89]],
  ['∫', [82, 90]],
  ['√', [112, 113, 114, 115]],
];

function getRawText({ codePoint, actualText }: PdfCharacter): string {
  if (actualText) return actualText;
  return codePoint > MAX_CODE_POINT ? '\ufffd' : String.fromCodePoint(codePoint);
}

export function isWhitespace(character: PdfCharacter): boolean {
  return /^\s$/.test(getRawText(character));
}

export function isUndecodable(character: PdfCharacter): boolean {
  if (isWhitespace(character)) return false;
  return character.isUnmapped || UNDECODABLE_PATTERN.test(getRawText(character));
}

/** Returns the plain text of a glyph: no ligatures, presentation forms or private-use symbols. */
export function getCharacterText(character: PdfCharacter): string {
  const text = getRawText(character);
  if (DIRECTION_MARK_PATTERN.test(text)) return '';
  const { font } = character.textObject;
  const isUnmapped = character.isUnmapped || character.codePoint === 0;
  if (isUnmapped && character.codePoint === TEX_PRIME_CODE && /cmsy\d/i.test(font.name)) return '′';
  if (isUnmapped && isTexExtensionFont(font)) {
    return TEX_EXTENSIONS.find(([, codes]) => codes.includes(character.codePoint))?.[0] ?? '|';
  }
  if (isWhitespace(character)) return ' ';
  if (COMPATIBILITY_PATTERN.test(text)) return text.normalize('NFKC').trim();
  if (/wingdings/i.test(font.name)) {
    const isSymbolCode = character.codePoint <= SYMBOL_CODE_MASK || UNDECODABLE_PATTERN.test(text);
    if (isSymbolCode) return WINGDINGS[character.codePoint & SYMBOL_CODE_MASK] ?? DEFAULT_SYMBOL;
  }
  if (!UNDECODABLE_PATTERN.test(text)) return text;
  return isSymbolFont(font) || /\p{Co}/u.test(text) ? DEFAULT_SYMBOL : '\ufffd';
}
