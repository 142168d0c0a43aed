export type Script =
  | 'latin'
  | 'cyrillic'
  | 'greek'
  | 'arabic'
  | 'hebrew'
  | 'devanagari'
  | 'thai'
  | 'han'
  | 'japanese'
  | 'korean';

export type Direction = 'ltr' | 'rtl';

export type FontFamily =
  | 'sans'
  | 'arabic'
  | 'nastaliq'
  | 'hebrew'
  | 'devanagari'
  | 'thai'
  | 'simplifiedChinese'
  | 'traditionalChinese'
  | 'japanese'
  | 'korean';

export interface Language {
  nativeName: string;
  script: Script;
  font: FontFamily;
  /** Name of the Tesseract model. */
  ocrModel: string;
}

export const LANGUAGES = {
  en: { nativeName: 'English', script: 'latin', font: 'sans', ocrModel: 'eng' },
  es: { nativeName: 'Español', script: 'latin', font: 'sans', ocrModel: 'spa' },
  fr: { nativeName: 'Français', script: 'latin', font: 'sans', ocrModel: 'fra' },
  de: { nativeName: 'Deutsch', script: 'latin', font: 'sans', ocrModel: 'deu' },
  it: { nativeName: 'Italiano', script: 'latin', font: 'sans', ocrModel: 'ita' },
  pt: { nativeName: 'Português', script: 'latin', font: 'sans', ocrModel: 'por' },
  nl: { nativeName: 'Nederlands', script: 'latin', font: 'sans', ocrModel: 'nld' },
  pl: { nativeName: 'Polski', script: 'latin', font: 'sans', ocrModel: 'pol' },
  tr: { nativeName: 'Türkçe', script: 'latin', font: 'sans', ocrModel: 'tur' },
  vi: { nativeName: 'Tiếng Việt', script: 'latin', font: 'sans', ocrModel: 'vie' },
  id: { nativeName: 'Bahasa Indonesia', script: 'latin', font: 'sans', ocrModel: 'ind' },
  ru: { nativeName: 'Русский', script: 'cyrillic', font: 'sans', ocrModel: 'rus' },
  uk: { nativeName: 'Українська', script: 'cyrillic', font: 'sans', ocrModel: 'ukr' },
  el: { nativeName: 'Ελληνικά', script: 'greek', font: 'sans', ocrModel: 'ell' },
  ar: { nativeName: 'العربية', script: 'arabic', font: 'arabic', ocrModel: 'ara' },
  he: { nativeName: 'עברית', script: 'hebrew', font: 'hebrew', ocrModel: 'heb' },
  fa: { nativeName: 'فارسی', script: 'arabic', font: 'arabic', ocrModel: 'fas' },
  ur: { nativeName: 'اردو', script: 'arabic', font: 'nastaliq', ocrModel: 'urd' },
  hi: { nativeName: 'हिन्दी', script: 'devanagari', font: 'devanagari', ocrModel: 'hin' },
  th: { nativeName: 'ไทย', script: 'thai', font: 'thai', ocrModel: 'tha' },
  'zh-Hans': {
    nativeName: '简体中文',
    script: 'han',
    font: 'simplifiedChinese',
    ocrModel: 'chi_sim',
  },
  'zh-Hant': {
    nativeName: '繁體中文',
    script: 'han',
    font: 'traditionalChinese',
    ocrModel: 'chi_tra',
  },
  ja: { nativeName: '日本語', script: 'japanese', font: 'japanese', ocrModel: 'jpn' },
  ko: { nativeName: '한국어', script: 'korean', font: 'korean', ocrModel: 'kor' },
} as const satisfies Record<string, Language>;

export type LanguageCode = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as LanguageCode[];

export function isLanguageCode(value: string): value is LanguageCode {
  return (LANGUAGE_CODES as string[]).includes(value);
}

export function getLanguageDirection(language: LanguageCode): Direction {
  const { script } = LANGUAGES[language];
  return script === 'arabic' || script === 'hebrew' ? 'rtl' : 'ltr';
}

/** Maps a BCP 47 tag such as `pt-BR` or `zh-TW` to a supported language, or to null. */
export function matchLanguageTag(tag: string): LanguageCode | null {
  const [primarySubtag, ...subtags] = tag.toLowerCase().split(/[-_]/);
  if (primarySubtag !== 'zh') return isLanguageCode(primarySubtag) ? primarySubtag : null;
  if (subtags.includes('hans')) return 'zh-Hans';
  const isTraditional = subtags.some((subtag) => ['hant', 'tw', 'hk', 'mo'].includes(subtag));
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}
