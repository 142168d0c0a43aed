/** Recognizes the header row of a glossary spreadsheet. */
import { LANGUAGE_CODES, LANGUAGES, matchLanguageTag, type LanguageCode } from './languages';
import { normalizeForSearch } from './search';

export interface TermColumns {
  sourceIndex: number;
  targetIndex: number;
}

const SOURCE_TITLES =
  'source original term word from término origen terme begriff quelle termine termo термин مصطلح المصطلح المصدر الأصل מונח מקור اصطلاح واژه 原文 用語 术语';
const TARGET_TITLES =
  'target translation translated to traducción destino traduction cible übersetzung ziel traduzione tradução перевод ترجمة الترجمة الهدف תרגום יעד 訳語 译文';
/** Words that may follow a title, as in "Source term". */
const TITLE_SUFFIX_PATTERN = / (term|text|word|phrase|language)s?$/;
const LANGUAGE_TAG_PATTERN = /^[a-z]{2}([-_][a-z]{2,4})?$/;

const ENGLISH_NAMES: Record<LanguageCode, string> = {
  en: 'english',
  es: 'spanish',
  fr: 'french',
  de: 'german',
  it: 'italian',
  pt: 'portuguese',
  nl: 'dutch',
  pl: 'polish',
  tr: 'turkish',
  vi: 'vietnamese',
  id: 'indonesian',
  ru: 'russian',
  uk: 'ukrainian',
  el: 'greek',
  ar: 'arabic',
  he: 'hebrew',
  fa: 'persian',
  ur: 'urdu',
  hi: 'hindi',
  th: 'thai',
  'zh-Hans': 'chinese',
  'zh-Hant': 'traditional chinese',
  ja: 'japanese',
  ko: 'korean',
};

/** Drops a remark in parentheses, as in "Source (English)". */
function normalizeTitle(cell: string): string {
  return normalizeForSearch(cell)
    .replace(/\([^()]*\)|[:*]/g, '')
    .trim();
}

function findTitleIndex(titles: string[], knownTitles: string): number {
  const words = normalizeForSearch(knownTitles).split(' ');
  const stems = titles.map((title) => title.replace(/_/g, ' ').replace(TITLE_SUFFIX_PATTERN, ''));
  return stems.findIndex((stem) => words.includes(stem));
}

export function isLanguageTag(cell: string): boolean {
  return LANGUAGE_TAG_PATTERN.test(normalizeTitle(cell));
}

function findLanguage(title: string): LanguageCode | null {
  if (LANGUAGE_TAG_PATTERN.test(title)) return matchLanguageTag(title);
  const hasName = (code: LanguageCode): boolean =>
    title === ENGLISH_NAMES[code] || title === normalizeForSearch(LANGUAGES[code].nativeName);
  return LANGUAGE_CODES.find(hasName) ?? null;
}

/** Returns the columns of a header such as "source,target", or null for any other row. */
export function findRoleColumns(cells: string[]): TermColumns | null {
  const titles = cells.map(normalizeTitle);
  const sourceIndex = findTitleIndex(titles, SOURCE_TITLES);
  const targetIndex = findTitleIndex(titles, TARGET_TITLES);
  return sourceIndex >= 0 && targetIndex >= 0 ? { sourceIndex, targetIndex } : null;
}

/** Returns the first two columns that name different languages. "Spanish,Español" is an entry. */
export function findLanguageColumns(cells: string[]): TermColumns | null {
  // A column titled "id" holds row numbers more often than Indonesian.
  const languages = cells
    .map(normalizeTitle)
    .map((title) => (title === 'id' ? null : findLanguage(title)));
  const sourceIndex = languages.findIndex(Boolean);
  const targetIndex = languages.findIndex((code) => code && code !== languages[sourceIndex]);
  return targetIndex >= 0 ? { sourceIndex, targetIndex } : null;
}
