import { isSymbolFont } from './fontStyle';
import type { PdfCharacter } from './readCharacters';

const MAX_CODE_POINT = 0x10ffff;
const UNDECODABLE_PATTERN = /[\p{Cc}\p{Co}\p{Cn}\p{Cs}\ufffd]/u;
/** Ligatures, Hebrew and Arabic presentation forms, and the radicals that stand in for ideographs. */
const COMPATIBILITY_PATTERN = /[\u2f00-\u2fdf\ufb00-\ufdff\ufe70-\ufefc]/;
const DIRECTION_MARK_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/;
const SYMBOL_CODE_MASK = 0xff;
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

function getRawText({ codePoint }: PdfCharacter): string {
  return codePoint > MAX_CODE_POINT ? '\ufffd' : String.fromCodePoint(codePoint);
}

export function isWhitespace(character: PdfCharacter): boolean {
  return /\s/.test(getRawText(character));
}

export function isUndecodable(character: PdfCharacter): boolean {
  if (isWhitespace(character)) return false;
  return character.isUnmapped || UNDECODABLE_PATTERN.test(getRawText(character));
}

/** Returns the plain text of a glyph: no ligatures, presentation forms or private-use symbols. */
export function getCharacterText(character: PdfCharacter): string {
  const text = getRawText(character);
  if (DIRECTION_MARK_PATTERN.test(text)) return '';
  if (isWhitespace(character)) return ' ';
  if (COMPATIBILITY_PATTERN.test(text)) return text.normalize('NFKC').trim();
  const { font } = character.textObject;
  if (/wingdings/i.test(font.name)) {
    const symbol = character.codePoint <= SYMBOL_CODE_MASK || UNDECODABLE_PATTERN.test(text);
    if (symbol) return WINGDINGS[character.codePoint & SYMBOL_CODE_MASK] ?? DEFAULT_SYMBOL;
  }
  if (!UNDECODABLE_PATTERN.test(text)) return text;
  return isSymbolFont(font) || /\p{Co}/u.test(text) ? DEFAULT_SYMBOL : '\ufffd';
}
