import type { Direction, LanguageCode } from '../../../src/domain/languages';

/** Windows language identifiers, which `\lang` takes. */
const LANGUAGE_IDS: Record<LanguageCode, number> = {
  en: 1033,
  es: 3082,
  fr: 1036,
  de: 1031,
  it: 1040,
  pt: 1046,
  nl: 1043,
  pl: 1045,
  tr: 1055,
  vi: 1066,
  id: 1057,
  ru: 1049,
  uk: 1058,
  el: 1032,
  ar: 1025,
  he: 1037,
  fa: 1065,
  ur: 1056,
  hi: 1081,
  th: 1054,
  'zh-Hans': 2052,
  'zh-Hant': 1028,
  ja: 1041,
  ko: 1042,
};

/** The properties that RTF keeps twice: `\b` for one direction, and `\ab` for the other. */
const ASSOCIATED_WORD_PATTERN = /\\(?:f|fs|b|i)\d*(?![a-z])/g;

/**
 * Returns the control words of a run in `direction`. They repeat `characterWords` for both
 * directions, since Word and LibreOffice disagree on which set a right-to-left run uses.
 */
export function formatRunWords(
  characterWords: string,
  direction: Direction,
  language: LanguageCode | null,
): string {
  const associatedWords = (characterWords.match(ASSOCIATED_WORD_PATTERN) ?? [])
    .join('')
    .replaceAll('\\', '\\a');
  const languageWord = language ? `\\lang${LANGUAGE_IDS[language]}` : '';
  const words = characterWords + languageWord;
  return direction === 'rtl'
    ? `\\ltrch${characterWords}\\rtlch${words}${associatedWords}`
    : `\\rtlch${associatedWords}\\ltrch${words}`;
}
