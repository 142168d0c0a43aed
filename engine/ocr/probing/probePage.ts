/**
 * Detects orientation and language by trial: a few short pieces of lines are read with one model
 * of each script, upright and upside down. Tesseract's own detector would add 11 MB.
 */
import type { PageProbe, ProbeOptions } from '../../../src/domain/engine/ocrApi';
import { addRotations, type Rotation } from '../../../src/domain/geometry';
import { LANGUAGES, type LanguageCode } from '../../../src/domain/languages';
import { isPlatformScript } from '../../../src/domain/recognition';
import type { PageSegmenter } from '../segmentation/pageSegmenter';
import type { SegmentedPage } from '../segmentation/segmentPage';
import { hasVerticalLines } from '../segmentation/textAxis';
import type { LineReader } from '../tesseract/tesseract';
import { refineLanguage } from './refineLanguage';
import {
  compareCandidates,
  COMPARISON_SAMPLE_COUNT,
  createSampleReader,
  runTrial,
  type Candidate,
  type SampleReader,
  type Trial,
} from './trials';

/** In the order in which they are tried. The Russian model fails on many Ukrainian words. */
const TRIAL_LANGUAGES: LanguageCode[] = [
  'en',
  'ar',
  'ru',
  'he',
  'el',
  'th',
  'uk',
  'zh-Hans',
  'ja',
  'ko',
  'hi',
];

const TRIAL_SAMPLE_COUNT = 2;

/** A trial at this confidence ends the search. */
const CONCLUSIVE_CONFIDENCE = 82;
/** From this confidence a trial is repeated on a larger sample, before another model is loaded. */
const MIN_REPEATED_TRIAL_CONFIDENCE = 65;
/** The best trials within this distance of the first are compared on a larger sample. */
const COMPARISON_MARGIN = 20;
const MAX_COMPARED_TRIAL_COUNT = 3;

/** Below this confidence the page is not rotated. */
const MIN_ROTATION_CONFIDENCE = 35;

export interface ProbeContext {
  segmenter: PageSegmenter;
  lineReader: LineReader;
  /** True to use only the models that the phone has. */
  usesPhoneModels: boolean;
}

async function findBestTrial(readSamples: SampleReader, candidates: Candidate[]): Promise<Trial> {
  const trials: Trial[] = [];
  for (const candidate of candidates) {
    const trial = await runTrial(readSamples, candidate, TRIAL_SAMPLE_COUNT);
    if (trial.confidence >= CONCLUSIVE_CONFIDENCE) return trial;
    if (trial.confidence >= MIN_REPEATED_TRIAL_CONFIDENCE) {
      const largerTrial = await runTrial(readSamples, candidate, COMPARISON_SAMPLE_COUNT);
      if (largerTrial.confidence >= CONCLUSIVE_CONFIDENCE) return largerTrial;
    }
    trials.push(trial);
  }
  trials.sort((first, second) => second.confidence - first.confidence);
  const bestTrials = trials
    .slice(0, MAX_COMPARED_TRIAL_COUNT)
    .filter(({ confidence }) => confidence >= trials[0].confidence - COMPARISON_MARGIN);
  return compareCandidates(readSamples, bestTrials);
}

function listCandidates(options: ProbeOptions, usesPhoneModels: boolean): Candidate[] {
  const languages = options.language
    ? [options.language]
    : [options.likelyLanguage ?? 'en', ...TRIAL_LANGUAGES];
  const availableLanguages = languages.map((language) =>
    usesPhoneModels && isPlatformScript(LANGUAGES[language].script) ? 'en' : language,
  );
  const directions = typeof options.rotation === 'number' ? [false] : [false, true];
  return [...new Set(availableLanguages)].flatMap((language) =>
    directions.map((isUpsideDown) => ({ language, isUpsideDown })),
  );
}

/** Returns the best language and direction for the lines of `page`, which must have some. */
export async function probeLines(
  { lineReader, usesPhoneModels }: Omit<ProbeContext, 'segmenter'>,
  page: SegmentedPage,
  options: ProbeOptions,
): Promise<Trial> {
  const readSamples = createSampleReader(lineReader, page);
  const trial = await findBestTrial(readSamples, listCandidates(options, usesPhoneModels));
  if (options.language) return trial;
  const keepsEnglish = usesPhoneModels && trial.language === 'en';
  return keepsEnglish ? trial : refineLanguage(readSamples, trial);
}

/** Returns null if the page has no line of text. */
export async function probePage(
  context: ProbeContext,
  options: ProbeOptions,
): Promise<PageProbe | null> {
  const { segmenter } = context;
  const axisRotation: Rotation =
    options.rotation ?? (hasVerticalLines(segmenter.findComponents()) ? 90 : 0);
  const page = segmenter.segmentPage(axisRotation);
  if (page.lines.length === 0) return null;

  const trial = await probeLines(context, page, options);
  const isReliable = trial.confidence >= MIN_ROTATION_CONFIDENCE;
  const rotation = isReliable ? addRotations(axisRotation, trial.isUpsideDown ? 180 : 0) : 0;
  return {
    language: options.language ?? trial.language,
    rotation: options.rotation ?? rotation,
    confidence: trial.confidence,
  };
}
