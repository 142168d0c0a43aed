/** PDFium's font weights are unreliable, so styles come from font names and descriptor flags. */
import { TextRenderingMode } from 'pdf-lib';

import type { InlineStyle } from '../../../src/domain/richText';
import type { InputWord } from '../../layout/layoutInput';
import type { PdfFont, TextObject } from './readCharacters';

const ITALIC_FLAG = 1 << 6;
const FORCE_BOLD_FLAG = 1 << 18;
const MIN_ITALIC_SHEAR = 0.12;
const BOLD_PATTERN =
  /bold|black|heavy|demi|-medi(?:ital)?$|-bd|-?w[6-9]$|^(?:cm|sf|ec)(?:ss)?bx|^cmb\d/i;
const ITALIC_PATTERN = /ital|oblique|-(?:bold|semibold|light)?it$|^(?:cm|sf|ec)(?:bx)?(?:ti|sl)\d/i;
const MONOSPACE_PATTERN =
  /mono(?!type)|courier|consol|menlo|monaco|code|nimbusmon|^(?:cm|sf|ec|tx)tt/i;
const MATH_PATTERN = /math|^cm(?:mi|sy|ex|bsy)|^ms[ab]m|^mt-?(?:extra|mi|sy)|^r?[pt]x(?:mi|sy|ex)/i;
const SYMBOL_PATTERN = /symbol|dings|dingbat|awesome|icons|emoji/i;

export interface TextStyle extends Pick<InputWord, 'fontClass'> {
  style: InlineStyle;
}

function getFontName({ name }: PdfFont): string {
  return name.replace(/^[A-Z]{6}\+/, '');
}

/** Returns true for a font of icons or math signs, whose glyphs often have no Unicode value. */
export function isSymbolFont(font: PdfFont): boolean {
  return SYMBOL_PATTERN.test(font.name) || MATH_PATTERN.test(getFontName(font));
}

export function isTexExtensionFont({ name }: PdfFont): boolean {
  return /cmex\d|mathextension|[pt]xex/i.test(name);
}

export function getTextStyle({ font, color, shear, renderMode }: TextObject): TextStyle {
  const name = getFontName(font);
  const isMath = MATH_PATTERN.test(name);
  const bold =
    BOLD_PATTERN.test(name) ||
    (font.flags & FORCE_BOLD_FLAG) !== 0 ||
    renderMode === TextRenderingMode.FillAndOutline;
  const italic =
    ITALIC_PATTERN.test(name) || (font.flags & ITALIC_FLAG) !== 0 || shear > MIN_ITALIC_SHEAR;
  return {
    style: { color, ...(bold && { bold }), ...(italic && !isMath && { italic }) },
    ...(MONOSPACE_PATTERN.test(name) && { fontClass: 'monospace' }),
    ...(isMath && { fontClass: 'math' }),
  };
}
