import { getBoxHeight } from '../../../src/domain/geometry';
import { detectScript } from '../../../src/domain/languageDetection';
import type { Script } from '../../../src/domain/languages';
import { getSum } from '../../layout/statistics';
import { joinWords, type RecognizedLine } from '../reading/lineWord';
import type { Component } from '../segmentation/components';
import { getWeightedQuantile } from '../segmentation/statistics';
import type { TextLine } from '../segmentation/textLine';

/** A quantile of the letters' heights above the baseline, and its share of the font size. */
const ASCENT_METRICS: Partial<Record<Script, { quantile: number; emShare: number }>> = {
  arabic: { quantile: 0.9, emShare: 0.72 },
  hebrew: { quantile: 0.4, emShare: 0.58 },
  thai: { quantile: 0.4, emShare: 0.58 },
  devanagari: { quantile: 0.95, emShare: 0.9 },
};
const CJK_SCRIPTS: Script[] = ['han', 'japanese', 'korean'];
const CJK_LINE_EM_SHARE = 0.94;

const CAPITAL_EM_SHARE = 0.73;
const X_HEIGHT_EM_SHARE = 0.53;
/** Quantiles of the letters' ascents. */
const TALL_LETTER_QUANTILE = 0.995;
const SHORT_LETTER_QUANTILE = 0.3;
/** Letters within this share of the tallest one are all capitals, or all without ascenders. */
const MIN_UNIFORM_HEIGHT_SHARE = 0.85;

/** Accents and dots do not reach down this share of the way to the baseline. */
const MIN_LETTER_HEIGHT_SHARE = 0.7;

/** Measured sizes vary with the letters of a line; sizes within this ratio are taken as equal. */
const MAX_SAME_SIZE_RATIO = 1.17;
const MAX_SHORT_LINE_SIZE_RATIO = 1.45;
const MIN_MEASURED_GLYPH_COUNT = 5;

function getAscentQuantile(line: TextLine, quantile: number): number {
  const getAscent = ({ bbox }: Component): number =>
    line.baseline + (line.slope * (bbox[0] + bbox[2])) / 2 - bbox[1];
  const letters = line.components.filter(
    (component) => getBoxHeight(component.bbox) >= MIN_LETTER_HEIGHT_SHARE * getAscent(component),
  );
  return getWeightedQuantile(letters, quantile, getAscent, ({ area }) => area);
}

function measureCasedFontSize(line: TextLine, text: string): number {
  const tallest = getAscentQuantile(line, TALL_LETTER_QUANTILE);
  const isUniform =
    getAscentQuantile(line, SHORT_LETTER_QUANTILE) >= MIN_UNIFORM_HEIGHT_SHARE * tallest;
  const isLowercase = !/[\p{Lu}\p{Nd}bdfhklбф]/u.test(text);
  return tallest / (isUniform && isLowercase ? X_HEIGHT_EM_SHARE : CAPITAL_EM_SHARE);
}

function measureFontSize({ line, words }: RecognizedLine): number {
  const text = joinWords(words);
  const script = detectScript(text) ?? 'latin';
  const height = line.bottom - line.top;
  if (CJK_SCRIPTS.includes(script) || line.components.length === 0)
    return height / CJK_LINE_EM_SHARE;
  const metrics = ASCENT_METRICS[script];
  const size = metrics
    ? getAscentQuantile(line, metrics.quantile) / metrics.emShare
    : measureCasedFontSize(line, text);
  return Math.max(size, height / 2);
}

export function getTextWidth({ words }: RecognizedLine): number {
  return getSum(words.map(({ left, right }) => right - left));
}

/** Returns the font size of each line in pixels. Lines of one size get the same value. */
export function measureFontSizes(lines: RecognizedLine[]): number[] {
  const sizes = lines.map(measureFontSize);
  let remaining = [...lines.keys()].filter((index) => sizes[index] > 0);
  while (remaining.length > 0) {
    const size = getWeightedQuantile(
      remaining,
      0.5,
      (index) => sizes[index],
      (index) => getTextWidth(lines[index]) + 1,
    );
    remaining = remaining.filter((index) => {
      const isShort = lines[index].line.components.length < MIN_MEASURED_GLYPH_COUNT;
      const ratio = Math.max(sizes[index] / size, size / sizes[index]);
      const isSame = ratio <= (isShort ? MAX_SHORT_LINE_SIZE_RATIO : MAX_SAME_SIZE_RATIO);
      if (isSame) sizes[index] = size;
      return !isSame;
    });
  }
  return sizes;
}
