import { LANGUAGES, type LanguageCode } from '../../src/domain/languages';
import { TYPEFACES, type FontFileName, type TypefaceName } from './fontFiles';

/** A font file, and the styles that must be simulated with it. */
export interface FontChoice {
  fileName: FontFileName;
  isSyntheticBold: boolean;
  isSyntheticItalic: boolean;
}

const CJK_TYPEFACES: TypefaceName[] = [
  'simplifiedChinese',
  'japanese',
  'traditionalChinese',
  'korean',
];
const SYMBOL_TYPEFACES: TypefaceName[] = ['sans', 'symbols', 'math', 'emoji', 'japanese'];

const SCRIPT_TYPEFACES: [RegExp, TypefaceName[]][] = [
  [/[0-9\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}]/u, ['sans', 'math', 'japanese']],
  [/[\u0600-\u06ff\p{Script=Arabic}]/u, ['arabic', 'nastaliq', 'math']],
  [/\p{Script=Hebrew}/u, ['hebrew']],
  [/[\u0900-\u097f\p{Script=Devanagari}]/u, ['devanagari']],
  [/[\u0e00-\u0e7f]/u, ['thai']],
  [/\p{Script=Hangul}/u, ['korean']],
  [/[\u3040-\u30ff]/u, ['japanese', 'simplifiedChinese', 'traditionalChinese', 'korean']],
  [/[\u3000-\u303f\uff00-\uffef\p{Script=Han}\p{Script=Bopomofo}]/u, CJK_TYPEFACES],
];

/**
 * Returns the typefaces to try for `character`, best first. Spaces and punctuation continue in
 * `previousTypeface`, which keeps a sentence in one run.
 */
export function listTypefaces(
  character: string,
  language: LanguageCode,
  previousTypeface: TypefaceName,
): TypefaceName[] {
  const scriptTypefaces = SCRIPT_TYPEFACES.find(([pattern]) => pattern.test(character))?.[1];
  if (!scriptTypefaces) {
    // A symbol font has spaces and punctuation of its own, in the wrong widths.
    const isTextTypeface = !['symbols', 'math', 'emoji'].includes(previousTypeface);
    return isTextTypeface ? [previousTypeface, ...SYMBOL_TYPEFACES] : SYMBOL_TYPEFACES;
  }
  const languageTypeface = LANGUAGES[language].font;
  const isLanguageScript =
    scriptTypefaces.includes(languageTypeface) && scriptTypefaces[0] !== 'sans';
  return isLanguageScript ? [languageTypeface, ...scriptTypefaces] : scriptTypefaces;
}

export function chooseFont(typefaceName: TypefaceName, bold: boolean, italic: boolean): FontChoice {
  const typeface = TYPEFACES[typefaceName];
  const uprightFile = (bold && typeface.bold) || typeface.regular;
  const italicFile = bold ? typeface.boldItalic : typeface.italic;
  return {
    fileName: (italic && italicFile) || uprightFile,
    isSyntheticBold: bold && !typeface.bold,
    // Nastaliq slopes by design, and has no italic tradition.
    isSyntheticItalic: italic && !italicFile && typefaceName !== 'nastaliq',
  };
}
