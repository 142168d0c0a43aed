import { LANGUAGES, type LanguageCode, type Script } from '../../../src/domain/languages';

/** Office keeps a font and a language for each of three groups of scripts. */
type ScriptGroup = 'latin' | 'complex' | 'eastAsian';

interface OfficeLanguage {
  /** Proofing tools need the region. */
  tag: string;
  scriptGroup: ScriptGroup;
  /** A font that Office installs and that has the script. Absent where every text font has it. */
  fallbackFont?: string;
}

const OFFICE_LANGUAGES: Record<LanguageCode, OfficeLanguage> = {
  en: { tag: 'en-US', scriptGroup: 'latin' },
  es: { tag: 'es-ES', scriptGroup: 'latin' },
  fr: { tag: 'fr-FR', scriptGroup: 'latin' },
  de: { tag: 'de-DE', scriptGroup: 'latin' },
  it: { tag: 'it-IT', scriptGroup: 'latin' },
  pt: { tag: 'pt-BR', scriptGroup: 'latin' },
  nl: { tag: 'nl-NL', scriptGroup: 'latin' },
  pl: { tag: 'pl-PL', scriptGroup: 'latin' },
  tr: { tag: 'tr-TR', scriptGroup: 'latin' },
  vi: { tag: 'vi-VN', scriptGroup: 'latin' },
  id: { tag: 'id-ID', scriptGroup: 'latin' },
  ru: { tag: 'ru-RU', scriptGroup: 'latin' },
  uk: { tag: 'uk-UA', scriptGroup: 'latin' },
  el: { tag: 'el-GR', scriptGroup: 'latin' },
  ar: { tag: 'ar-SA', scriptGroup: 'complex', fallbackFont: 'Arial' },
  he: { tag: 'he-IL', scriptGroup: 'complex', fallbackFont: 'Arial' },
  fa: { tag: 'fa-IR', scriptGroup: 'complex', fallbackFont: 'Arial' },
  ur: { tag: 'ur-PK', scriptGroup: 'complex', fallbackFont: 'Arial' },
  hi: { tag: 'hi-IN', scriptGroup: 'complex', fallbackFont: 'Nirmala UI' },
  th: { tag: 'th-TH', scriptGroup: 'complex', fallbackFont: 'Tahoma' },
  'zh-Hans': { tag: 'zh-CN', scriptGroup: 'eastAsian', fallbackFont: 'Microsoft YaHei' },
  'zh-Hant': { tag: 'zh-TW', scriptGroup: 'eastAsian', fallbackFont: 'Microsoft JhengHei' },
  ja: { tag: 'ja-JP', scriptGroup: 'eastAsian', fallbackFont: 'Yu Gothic' },
  ko: { tag: 'ko-KR', scriptGroup: 'eastAsian', fallbackFont: 'Malgun Gothic' },
};

const MULTISCRIPT_FONT_PATTERN = /^(Arial|Calibri|Courier New|Segoe UI|Tahoma|Times New Roman)$/;
const MULTISCRIPT_FONT_SCRIPTS: Script[] = ['arabic', 'hebrew'];

/** Fonts that draw pictures for letters, so that their text is not language. */
const SYMBOL_FONT_PATTERN = /^(Wingdings|Webdings|Symbol$|Marlett)/i;

export function getOfficeLanguage(language: LanguageCode): OfficeLanguage {
  return OFFICE_LANGUAGES[language];
}

/** Returns `sourceFont` if it is known to have the script of `language`, else the fallback. */
export function chooseScriptFont(language: LanguageCode, sourceFont = ''): string | undefined {
  const hasScript =
    MULTISCRIPT_FONT_SCRIPTS.includes(LANGUAGES[language].script) &&
    MULTISCRIPT_FONT_PATTERN.test(sourceFont);
  return hasScript ? sourceFont : OFFICE_LANGUAGES[language].fallbackFont;
}

export function isSymbolFont(fontName: string | undefined): boolean {
  return SYMBOL_FONT_PATTERN.test(fontName ?? '');
}
