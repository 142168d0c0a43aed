import { detectLanguage, getScriptLanguages } from '../../../src/domain/languageDetection';
import { LANGUAGES, type LanguageCode } from '../../../src/domain/languages';
import { getShare } from '../../layout/statistics';
import { joinWords } from '../reading/lineWord';
import {
  compareCandidates,
  COMPARISON_SAMPLE_COUNT,
  runTrial,
  type SampleReader,
  type Trial,
} from './trials';

const LATIN_SAMPLE_COUNT = 10;

/** The article and the feminine ending: about 35% of Arabic words, and 3% of Persian or Urdu. */
const ARABIC_WORD_PATTERN = /^(?:[وب]?ال|لل).{2}|ة$/;
/** Letters of about 25% of Urdu words, which Persian lacks. */
const URDU_WORD_PATTERN = /[ےںٹڈڑ]/;
const MIN_TYPICAL_WORD_SHARE = 0.1;

/** The three models are about as confident on each other's language, so the vocabulary decides. */
async function detectArabicScriptLanguage(
  readSamples: SampleReader,
  trial: Trial,
): Promise<LanguageCode> {
  async function hasTypicalWords(language: LanguageCode, pattern: RegExp): Promise<boolean> {
    const words = await readSamples({ ...trial, language }, COMPARISON_SAMPLE_COUNT);
    return getShare(words, ({ text }) => pattern.test(text)) >= MIN_TYPICAL_WORD_SHARE;
  }
  if (await hasTypicalWords('ar', ARABIC_WORD_PATTERN)) return 'ar';
  return (await hasTypicalWords('ur', URDU_WORD_PATTERN)) ? 'ur' : 'fa';
}

/** Chooses among the languages that share the script of `trial`. */
export async function refineLanguage(readSamples: SampleReader, trial: Trial): Promise<Trial> {
  const { script } = LANGUAGES[trial.language];
  if (script === 'latin') {
    const language = detectLanguage(joinWords(await readSamples(trial, LATIN_SAMPLE_COUNT)));
    return language ? { ...trial, language } : trial;
  }
  if (script === 'arabic') {
    const language = await detectArabicScriptLanguage(readSamples, trial);
    return runTrial(readSamples, { ...trial, language }, COMPARISON_SAMPLE_COUNT);
  }
  const isHanBased = script === 'han' || script === 'japanese';
  const languages: LanguageCode[] = isHanBased
    ? ['zh-Hans', 'zh-Hant', 'ja']
    : getScriptLanguages(script);
  if (languages.length === 1) return trial;
  return compareCandidates(
    readSamples,
    languages.map((language) => ({ ...trial, language })),
  );
}
