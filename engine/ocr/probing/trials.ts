/** Reads short pieces of a page's lines with one model, and rates how well the model fits. */
import { hasLetters } from '../../../src/domain/direction';
import { getBoxWidth } from '../../../src/domain/geometry';
import { detectScript } from '../../../src/domain/languageDetection';
import { LANGUAGES, type LanguageCode, type Script } from '../../../src/domain/languages';
import { sortBy } from '../../layout/collections';
import { getMeanConfidence, hasDigits, joinWords, type LineWord } from '../reading/lineWord';
import { rotateGrayImage } from '../segmentation/grayImage';
import type { SegmentedPage } from '../segmentation/segmentPage';
import { findBest } from '../segmentation/statistics';
import { renderLine, sliceLine } from '../segmentation/textLine';
import type { LineReader } from '../tesseract/tesseract';

/** In line heights. */
const SAMPLE_WIDTH = 13;
export const COMPARISON_SAMPLE_COUNT = 5;

/** Their models are confident even on other scripts, but then write many spaces. */
const UNSPACED_SCRIPTS: Script[] = ['thai', 'han', 'japanese'];

export interface Candidate {
  language: LanguageCode;
  isUpsideDown: boolean;
}

export interface Trial extends Candidate {
  confidence: number;
}

/** Returns the words of the first `sampleCount` samples. */
export type SampleReader = (candidate: Candidate, sampleCount: number) => Promise<LineWord[]>;

/** The samples are pieces of the widest lines, alternately from their left and right ends. */
export function createSampleReader(lineReader: LineReader, page: SegmentedPage): SampleReader {
  const lines = sortBy(page.lines, ({ bbox }) => -getBoxWidth(bbox));
  const readings = new Map<string, LineWord[]>();

  function readSample({ language, isUpsideDown }: Candidate, index: number): Promise<LineWord[]> {
    const line = lines[index];
    const width = SAMPLE_WIDTH * (line.bottom - line.top);
    const left = index % 2 === 0 ? line.bbox[0] : line.bbox[2] - width;
    const image = renderLine(page.image, sliceLine(line, left, left + width) ?? line);
    return lineReader.readLine(
      { ...image, ...rotateGrayImage(image, isUpsideDown ? 180 : 0) },
      language,
    );
  }

  return async (candidate, sampleCount) => {
    const words: LineWord[] = [];
    for (let index = 0; index < Math.min(sampleCount, lines.length); index++) {
      const key = [candidate.language, candidate.isUpsideDown, index].join();
      const reading = readings.get(key) ?? (await readSample(candidate, index));
      readings.set(key, reading);
      words.push(...reading);
    }
    return words;
  };
}

function rateWords(words: LineWord[], script: Script): number {
  const text = joinWords(words);
  // The CJK and Thai models also read Latin letters.
  if (words.length === 0 || (script !== 'latin' && detectScript(text) === 'latin')) return 0;
  // Every model reads digits, so numbers say little about the script.
  const letterWords = words.filter((word) => hasLetters(word.text) && !hasDigits(word.text));
  const confidence = getMeanConfidence(
    letterWords.length >= words.length / 2 ? letterWords : words,
  );
  if (!UNSPACED_SCRIPTS.includes(script)) return confidence;
  const spaceCount = words.filter((word) => word.hasSpaceAfter).length;
  return confidence * (1 - spaceCount / text.length);
}

export async function runTrial(
  readSamples: SampleReader,
  candidate: Candidate,
  sampleCount: number,
): Promise<Trial> {
  const words = await readSamples(candidate, sampleCount);
  return { ...candidate, confidence: rateWords(words, LANGUAGES[candidate.language].script) };
}

/** Returns the best of `candidates` on a larger sample. */
export async function compareCandidates(
  readSamples: SampleReader,
  candidates: Candidate[],
): Promise<Trial> {
  const trials: Trial[] = [];
  for (const candidate of candidates)
    trials.push(await runTrial(readSamples, candidate, COMPARISON_SAMPLE_COUNT));
  return findBest(trials, ({ confidence }) => confidence);
}
