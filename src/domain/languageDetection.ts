import { countMatches } from './characters';
import { LANGUAGE_CODES, LANGUAGES, type LanguageCode, type Script } from './languages';
import { detectLatinScriptLanguage } from './latinLanguages';

const SAMPLE_SLICE_COUNT = 4;
const SAMPLE_SLICE_LENGTH = 300;

/** Japanese and Korean mix Han with their own letters; this share of the latter decides. */
const MIN_NATIVE_LETTER_SHARE = 0.1;

/** One Han character or Hangul syllable carries about as much as this many alphabetic letters. */
const CJK_CHARACTER_WEIGHT = 3;

const SCRIPT_PATTERNS: Record<Script, RegExp> = {
  latin: /\p{Script=Latin}/gu,
  cyrillic: /\p{Script=Cyrillic}/gu,
  greek: /\p{Script=Greek}/gu,
  arabic: /(?=\p{L})\p{Script=Arabic}/gu,
  hebrew: /\p{Script=Hebrew}/gu,
  devanagari: /\p{Script=Devanagari}/gu,
  thai: /\p{Script=Thai}/gu,
  han: /\p{Script=Han}/gu,
  japanese: /[\p{Script=Hiragana}\p{Script=Katakana}]/gu,
  korean: /\p{Script=Hangul}/gu,
};

/** Frequent characters that differ between the two forms of Chinese, in matching order. */
const SIMPLIFIED_PATTERN =
  /[这个们来为国说时会对发学经过还进现动没开关长问间实点样种头业与无见电话东车书员权应务产当从机区单号额价费约条项总数据报请认将该录体处达众师买卖银账计订设议证资门马]/g;
const TRADITIONAL_PATTERN =
  /[這個們來為國說時會對發學經過還進現動沒開關長問間實點樣種頭業與無見電話東車書員權應務產當從機區單號額價費約條項總數據報請認將該錄體處達眾師買賣銀賬計訂設議證資門馬]/g;

/** Letters that only one language of its script uses. They decide before any statistics. */
const URDU_PATTERN = /[ٹڈڑںےہھ]/g;
const PERSIAN_PATTERN = /[پچژگکی]/g;
const ARABIC_PATTERN = /[ةيكىإ]/g;
const UKRAINIAN_PATTERN = /[іїєґ]/gi;
const RUSSIAN_PATTERN = /[ыэъё]/gi;

/** Urdu also uses the Persian letters; its own make up about 40% of both kinds together. */
const MIN_URDU_LETTER_SHARE = 0.15;

/** Takes evenly spaced slices, so that a cover page in another language does not decide. */
function getSample(text: string): string {
  if (text.length <= SAMPLE_SLICE_COUNT * SAMPLE_SLICE_LENGTH) return text;
  const step = Math.floor(text.length / SAMPLE_SLICE_COUNT);
  return Array.from({ length: SAMPLE_SLICE_COUNT }, (_, index) =>
    text.slice(index * step, index * step + SAMPLE_SLICE_LENGTH),
  ).join(' ');
}

export function countScriptLetters(text: string, script: Script): number {
  return countMatches(text, SCRIPT_PATTERNS[script]);
}

export function getScriptLanguages(script: Script): LanguageCode[] {
  return LANGUAGE_CODES.filter((language) => LANGUAGES[language].script === script);
}

function listScriptWeights(text: string): [Script, number][] {
  const hanCount = countScriptLetters(text, 'han');
  return (Object.keys(SCRIPT_PATTERNS) as Script[]).map((script) => {
    const count = countScriptLetters(text, script);
    if (script === 'han') return [script, count * CJK_CHARACTER_WEIGHT];
    if (script !== 'japanese' && script !== 'korean') return [script, count];
    const includesHan = count > hanCount * MIN_NATIVE_LETTER_SHARE;
    return [script, (count + (includesHan ? hanCount : 0)) * CJK_CHARACTER_WEIGHT];
  });
}

/** Returns the script of most of `text`, or null if it has no letter of a supported script. */
export function detectScript(text: string): Script | null {
  const [[script, weight]] = listScriptWeights(getSample(text)).sort(
    (first, second) => second[1] - first[1],
  );
  return weight > 0 ? script : null;
}

function detectArabicScriptLanguage(text: string): LanguageCode {
  const urduCount = countMatches(text, URDU_PATTERN);
  const persianCount = countMatches(text, PERSIAN_PATTERN);
  if (countMatches(text, ARABIC_PATTERN) >= urduCount + persianCount) return 'ar';
  return urduCount > (urduCount + persianCount) * MIN_URDU_LETTER_SHARE ? 'ur' : 'fa';
}

function detectCyrillicLanguage(text: string): LanguageCode {
  return countMatches(text, UKRAINIAN_PATTERN) > countMatches(text, RUSSIAN_PATTERN) ? 'uk' : 'ru';
}

function detectChineseForm(text: string): LanguageCode {
  const isTraditional =
    countMatches(text, TRADITIONAL_PATTERN) > countMatches(text, SIMPLIFIED_PATTERN);
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/** Returns the language of most of `text`, or null if the text gives no evidence. */
export function detectLanguage(text: string): LanguageCode | null {
  const sample = getSample(text).normalize('NFKC');
  const script = detectScript(sample);
  switch (script) {
    case null:
      return null;
    case 'latin':
      return detectLatinScriptLanguage(sample);
    case 'arabic':
      return detectArabicScriptLanguage(sample);
    case 'cyrillic':
      return detectCyrillicLanguage(sample);
    case 'han':
      return detectChineseForm(sample);
    default:
      return getScriptLanguages(script)[0];
  }
}
