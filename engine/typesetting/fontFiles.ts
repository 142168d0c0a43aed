import type { FontFamily } from '../../src/domain/languages';

/** Each bundled font, with its directory under `@expo-google-fonts`. */
export const FONT_FILES = {
  NotoSans_400Regular: 'noto-sans/400Regular',
  NotoSans_700Bold: 'noto-sans/700Bold',
  NotoSans_400Regular_Italic: 'noto-sans/400Regular_Italic',
  NotoSans_700Bold_Italic: 'noto-sans/700Bold_Italic',
  NotoSansArabic_400Regular: 'noto-sans-arabic/400Regular',
  NotoSansArabic_700Bold: 'noto-sans-arabic/700Bold',
  NotoNastaliqUrdu_400Regular: 'noto-nastaliq-urdu/400Regular',
  NotoNastaliqUrdu_700Bold: 'noto-nastaliq-urdu/700Bold',
  NotoSansHebrew_400Regular: 'noto-sans-hebrew/400Regular',
  NotoSansHebrew_700Bold: 'noto-sans-hebrew/700Bold',
  NotoSansDevanagari_400Regular: 'noto-sans-devanagari/400Regular',
  NotoSansDevanagari_700Bold: 'noto-sans-devanagari/700Bold',
  NotoSansThai_400Regular: 'noto-sans-thai/400Regular',
  NotoSansThai_700Bold: 'noto-sans-thai/700Bold',
  NotoSansSC_400Regular: 'noto-sans-sc/400Regular',
  NotoSansTC_400Regular: 'noto-sans-tc/400Regular',
  NotoSansJP_400Regular: 'noto-sans-jp/400Regular',
  NotoSansKR_400Regular: 'noto-sans-kr/400Regular',
  NotoSansMath_400Regular: 'noto-sans-math/400Regular',
  NotoSansSymbols2_400Regular: 'noto-sans-symbols-2/400Regular',
  NotoEmoji_400Regular: 'noto-emoji/400Regular',
} as const;

export type FontFileName = keyof typeof FONT_FILES;

export type TypefaceName = FontFamily | 'math' | 'symbols' | 'emoji';

interface Typeface {
  regular: FontFileName;
  /** A missing style is synthesized. A bold CJK font would add 6 to 10 MB to the app. */
  bold?: FontFileName;
  italic?: FontFileName;
  boldItalic?: FontFileName;
}

export const TYPEFACES: Record<TypefaceName, Typeface> = {
  sans: {
    regular: 'NotoSans_400Regular',
    bold: 'NotoSans_700Bold',
    italic: 'NotoSans_400Regular_Italic',
    boldItalic: 'NotoSans_700Bold_Italic',
  },
  arabic: { regular: 'NotoSansArabic_400Regular', bold: 'NotoSansArabic_700Bold' },
  nastaliq: { regular: 'NotoNastaliqUrdu_400Regular', bold: 'NotoNastaliqUrdu_700Bold' },
  hebrew: { regular: 'NotoSansHebrew_400Regular', bold: 'NotoSansHebrew_700Bold' },
  devanagari: { regular: 'NotoSansDevanagari_400Regular', bold: 'NotoSansDevanagari_700Bold' },
  thai: { regular: 'NotoSansThai_400Regular', bold: 'NotoSansThai_700Bold' },
  simplifiedChinese: { regular: 'NotoSansSC_400Regular' },
  traditionalChinese: { regular: 'NotoSansTC_400Regular' },
  japanese: { regular: 'NotoSansJP_400Regular' },
  korean: { regular: 'NotoSansKR_400Regular' },
  math: { regular: 'NotoSansMath_400Regular' },
  emoji: { regular: 'NotoEmoji_400Regular' },
  symbols: { regular: 'NotoSansSymbols2_400Regular' },
};

export function getFontAssetName(fileName: FontFileName): string {
  return `${fileName}.ttf`;
}
