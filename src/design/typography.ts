import type { TextStyle } from 'react-native';

export type FontWeight = 'regular' | 'medium' | 'semibold' | 'bold' | 'heavy';

export const TEXT_VARIANTS = {
  display: { fontSize: 26, lineHeight: 32, weight: 'heavy', letterSpacing: -0.4 },
  headline: { fontSize: 20, lineHeight: 26, weight: 'bold', letterSpacing: -0.2 },
  title: { fontSize: 17, lineHeight: 24, weight: 'bold', letterSpacing: -0.1 },
  strong: { fontSize: 15, lineHeight: 21, weight: 'bold', letterSpacing: 0 },
  body: { fontSize: 15, lineHeight: 22, weight: 'regular', letterSpacing: 0 },
  /** A document's text in half of the screen's width. */
  column: { fontSize: 14, lineHeight: 21, weight: 'regular', letterSpacing: 0 },
  label: { fontSize: 13, lineHeight: 18, weight: 'bold', letterSpacing: 0 },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular', letterSpacing: 0 },
  badge: { fontSize: 12, lineHeight: 16, weight: 'bold', letterSpacing: 0 },
  footnote: { fontSize: 12, lineHeight: 16, weight: 'regular', letterSpacing: 0 },
  overline: { fontSize: 11, lineHeight: 14, weight: 'bold', letterSpacing: 0.8 },
  tab: { fontSize: 11, lineHeight: 14, weight: 'semibold', letterSpacing: 0 },
} as const satisfies Record<
  string,
  { fontSize: number; lineHeight: number; weight: FontWeight; letterSpacing: number }
>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const FONT_ASSETS = {
  'Inter-regular': require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  'Inter-medium': require('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
  'Inter-semibold': require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  'Inter-bold': require('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  'Inter-heavy': require('@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf'),
  'Arabic-regular': require('@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf'),
  'Arabic-bold': require('@expo-google-fonts/noto-sans-arabic/700Bold/NotoSansArabic_700Bold.ttf'),
  'Hebrew-regular': require('@expo-google-fonts/noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf'),
  'Hebrew-bold': require('@expo-google-fonts/noto-sans-hebrew/700Bold/NotoSansHebrew_700Bold.ttf'),
};

/** Arabic letters and their marks reach further above and below the line. */
const ARABIC_LINE_HEIGHT_FACTOR = 1.18;

/** Returns the style of `variant`, in the bundled font that has the script of `text`. */
export function getFontStyle(variant: TextVariant, text: string, weight?: FontWeight): TextStyle {
  const { fontSize, lineHeight, letterSpacing, weight: defaultWeight } = TEXT_VARIANTS[variant];
  const fontWeight = weight ?? defaultWeight;
  const rtlWeight = fontWeight === 'regular' || fontWeight === 'medium' ? 'regular' : 'bold';
  if (/\p{Script=Arabic}/u.test(text)) {
    return {
      fontSize,
      lineHeight: Math.round(lineHeight * ARABIC_LINE_HEIGHT_FACTOR),
      fontFamily: `Arabic-${rtlWeight}`,
    };
  }
  if (/\p{Script=Hebrew}/u.test(text))
    return { fontSize, lineHeight, fontFamily: `Hebrew-${rtlWeight}` };
  return { fontSize, lineHeight, letterSpacing, fontFamily: `Inter-${fontWeight}` };
}
