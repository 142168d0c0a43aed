/**
 * Detects orientation and language by trial: a few short pieces of lines are read with one model
 * of each script, upright and upside down. Tesseract's own detector would add 11 MB.
 */
import { hasLetters } from '../../src/domain/direction';
import type { PageProbe, ProbeOptions } from '../../src/domain/engine/ocrApi';
import { addRotations, getBoxWidth, type Rotation } from '../../src/domain/geometry';
import {
  detectLanguage,
  detectScript,
  getScriptLanguages,
} from '../../src/domain/languageDetection';
import { LANGUAGES, type LanguageCode } from '../../src/domain/languages';
import { isPlatformScript } from '../../src/domain/recognition';
import { getMeanConfidence, hasDigits, joinWords, type LineWord } from './reading/lineWord';
import { rotateGrayImage } from './segmentation/grayImage';
import type { PageSegmenter } from './segmentation/pageSegmenter';
import type { SegmentedPage } from './segmentation/segmentPage';
import { findBest } from './segmentation/statistics';
import { hasVerticalLines } from './segmentation/textAxis';
import { renderLine, sliceLine, type LineImage } from './segmentation/textLine';
import type { LineReader } from './tesseract/tesseract';

/** One language of each script, in the order in which they are tried. */
const PHONE_TRIAL_LANGUAGES: LanguageCode[] = ['en', 'ar', 'ru', 'he', 'el', 'th'];
const PREVIEW_TRIAL_LANGUAGES: LanguageCode[] = ['zh-Hans', 'ja', 'ko', 'hi'];

/** In line heights. */
const SAMPLE_WIDTH = 13;
const TRIAL_SAMPLE_COUNT = 2;
const FINAL_SAMPLE_COUNT = 5;
const LATIN_SAMPLE_COUNT = 12;
const FINALIST_COUNT = 3;

/** A trial at this confidence ends the search. */
const CONCLUSIVE_CONFIDENCE = 86;
/** Finalists are the trials within this distance of the best one. */
const FINALIST_MARGIN = 20;
/** Below this, the sample gives no reason to turn the page. */
const MIN_ROTATION_CONFIDENCE = 35;

/** The article and the feminine ending: about 35% of Arabic words, and 3% of Persian or Urdu. */
const ARABIC_WORD_PATTERN = /^(?:[وب]?ال|لل).{2}|ة$/;
const MIN_ARABIC_WORD_SHARE = 0.12;

interface Trial {
  language: LanguageCode;
  isUpsideDown: boolean;
  confidence: number;
}

export interface ProbeContext {
  segmenter: PageSegmenter;
  lineReader: LineReader;
  /** True to use only the models that the phone has. */
  usesPhoneModels: boolean;
}

/** Returns pieces of the widest lines, alternately from their left and right ends. */
function renderSamples({ image, lines }: SegmentedPage): LineImage[] {
  return [...lines]
    .sort((first, second) => getBoxWidth(second.bbox) - getBoxWidth(first.bbox))
    .slice(0, LATIN_SAMPLE_COUNT)
    .map((line, index) => {
      const width = SAMPLE_WIDTH * (line.bottom - line.top);
      const left = index % 2 === 0 ? line.bbox[0] : line.bbox[2] - width;
      return renderLine(image, sliceLine(line, left, left + width) ?? line);
    });
}

async function readSamples(
  lineReader: LineReader,
  samples: LineImage[],
  { language, isUpsideDown }: Omit<Trial, 'confidence'>,
): Promise<LineWord[]> {
  const words: LineWord[] = [];
  for (const sample of samples) {
    const image = { ...sample, ...rotateGrayImage(sample, isUpsideDown ? 180 : 0) };
    words.push(...(await lineReader.readLine(image, language)));
  }
  return words;
}

async function runTrial(
  lineReader: LineReader,
  samples: LineImage[],
  candidate: Omit<Trial, 'confidence'>,
): Promise<Trial> {
  const words = await readSamples(lineReader, samples, candidate);
  // Every model reads digits, so numbers say little about the script.
  const letterWords = words.filter(({ text }) => hasLetters(text) && !hasDigits(text));
  const ratedWords = letterWords.length >= words.length / 2 ? letterWords : words;
  // The CJK and Thai models also read Latin letters.
  const readsLatinInstead =
    LANGUAGES[candidate.language].script !== 'latin' && detectScript(joinWords(words)) === 'latin';
  return { ...candidate, confidence: readsLatinInstead ? 0 : getMeanConfidence(ratedWords) };
}

async function findBestTrial(
  lineReader: LineReader,
  samples: LineImage[],
  candidates: Omit<Trial, 'confidence'>[],
): Promise<Trial> {
  const trials: Trial[] = [];
  for (const candidate of candidates) {
    const trial = await runTrial(lineReader, samples.slice(0, TRIAL_SAMPLE_COUNT), candidate);
    if (trial.confidence >= CONCLUSIVE_CONFIDENCE) return trial;
    trials.push(trial);
  }
  trials.sort((first, second) => second.confidence - first.confidence);
  const finalists = trials
    .slice(0, FINALIST_COUNT)
    .filter(({ confidence }) => confidence >= trials[0].confidence - FINALIST_MARGIN);
  return finalists.length > 1 ? compareTrials(lineReader, samples, finalists) : trials[0];
}

async function compareTrials(
  lineReader: LineReader,
  samples: LineImage[],
  candidates: Omit<Trial, 'confidence'>[],
): Promise<Trial> {
  const trials: Trial[] = [];
  for (const candidate of candidates) {
    trials.push(await runTrial(lineReader, samples.slice(0, FINAL_SAMPLE_COUNT), candidate));
  }
  return findBest(trials, ({ confidence }) => confidence);
}

async function listRelatedLanguages(
  lineReader: LineReader,
  samples: LineImage[],
  trial: Trial,
): Promise<LanguageCode[]> {
  const { script } = LANGUAGES[trial.language];
  if (script === 'han' || script === 'japanese') return ['zh-Hans', 'zh-Hant', 'ja'];
  if (script !== 'arabic') return getScriptLanguages(script);
  // The Arabic model is just as confident on Persian, so its vocabulary decides instead.
  const words = await readSamples(lineReader, samples.slice(0, FINAL_SAMPLE_COUNT), trial);
  const arabicCount = words.filter(({ text }) => ARABIC_WORD_PATTERN.test(text)).length;
  return arabicCount >= words.length * MIN_ARABIC_WORD_SHARE ? ['ar'] : ['fa', 'ur'];
}

/** Chooses among the languages that share the script of `trial`. */
async function refineLanguage(
  lineReader: LineReader,
  samples: LineImage[],
  trial: Trial,
): Promise<Trial> {
  const { script } = LANGUAGES[trial.language];
  if (script === 'latin') {
    const words = await readSamples(lineReader, samples, trial);
    const language = detectLanguage(joinWords(words));
    return language ? { ...trial, language } : trial;
  }
  const languages = await listRelatedLanguages(lineReader, samples, trial);
  if (languages.length === 1) return { ...trial, language: languages[0] };
  return compareTrials(
    lineReader,
    samples,
    languages.map((language) => ({ ...trial, language })),
  );
}

function listTrialLanguages(options: ProbeOptions, usesPhoneModels: boolean): LanguageCode[] {
  const firstLanguage = options.language ?? options.likelyLanguage ?? 'en';
  const languages = options.language
    ? [firstLanguage]
    : [firstLanguage, ...PHONE_TRIAL_LANGUAGES, ...PREVIEW_TRIAL_LANGUAGES];
  if (!usesPhoneModels) return [...new Set(languages)];
  const toPhoneLanguage = (language: LanguageCode): LanguageCode =>
    isPlatformScript(LANGUAGES[language].script) ? 'en' : language;
  return [...new Set(languages.map(toPhoneLanguage))];
}

/** Returns null if the page has no line of text. */
export async function probePage(
  { segmenter, lineReader, usesPhoneModels }: ProbeContext,
  options: ProbeOptions,
): Promise<PageProbe | null> {
  const axisRotation: Rotation =
    options.rotation ?? (hasVerticalLines(segmenter.findComponents()) ? 90 : 0);
  const samples = renderSamples(segmenter.segmentPage(axisRotation));
  if (samples.length === 0) return null;

  const isRotationKnown = typeof options.rotation === 'number';
  const candidates = listTrialLanguages(options, usesPhoneModels).flatMap((language) =>
    (isRotationKnown ? [false] : [false, true]).map((isUpsideDown) => ({ language, isUpsideDown })),
  );
  const scriptTrial = await findBestTrial(lineReader, samples, candidates);
  const trial = options.language
    ? scriptTrial
    : await refineLanguage(lineReader, samples, scriptTrial);
  const rotation = addRotations(axisRotation, trial.isUpsideDown ? 180 : 0);
  return {
    language: options.language ?? trial.language,
    rotation: isRotationKnown || trial.confidence >= MIN_ROTATION_CONFIDENCE ? rotation : 0,
    confidence: trial.confidence,
  };
}
