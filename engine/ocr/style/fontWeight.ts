import { getSum } from '../../layout/statistics';
import { joinWords, type RecognizedLine } from '../reading/lineWord';
import type { Component, Run } from '../segmentation/components';
import { WHITE, type GrayImage } from '../segmentation/grayImage';
import { getWeightedQuantile } from '../segmentation/statistics';
import { sliceLine } from '../segmentation/textLine';
import { getTextWidth } from './fontSize';

/** Weights are stroke widths over the font size. These are ratios to the page's body text. */
const MIN_BOLD_LINE_RATIO = 1.25;
const MIN_BOLD_WORD_RATIO = 1.35;
const MAX_REGULAR_WORD_RATIO = 1.12;

/** The strokes of a shorter word are too few to measure, so it follows the word before it. */
const MIN_MEASURED_WORD_LENGTH = 3;

/** Shorter runs cross hairlines, and longer ones follow horizontal strokes. */
const STEM_QUANTILES = { start: 0.25, end: 0.6 };
/** Below the median, so that a page with much bold text still has regular body text. */
const BODY_WEIGHT_QUANTILE = 0.4;

/** Includes the blurred pixels on both sides, which makes the sum independent of the threshold. */
function sumInk({ data, width }: GrayImage, { y, left, right }: Run): number {
  let sum = 0;
  for (let x = Math.max(0, left - 1); x <= Math.min(width - 1, right); x++)
    sum += WHITE - data[y * width + x];
  return sum;
}

/** The typical horizontal run of ink crosses one upright stroke. */
function measureStrokeWidth(image: GrayImage, components: Component[]): number {
  const runs = components.flatMap((component) => component.runs);
  const sums = Float32Array.from(runs, (run) => sumInk(image, run)).sort();
  const typical = sums.subarray(
    sums.length * STEM_QUANTILES.start,
    Math.ceil(sums.length * STEM_QUANTILES.end),
  );
  // Gray and colored text has less ink in a stroke of the same width.
  const fullInk = runs.reduce(
    (maximum, { y, left, right }) =>
      Math.max(maximum, WHITE - image.data[y * image.width + ((left + right) >> 1)]),
    1,
  );
  return getSum([...typical]) / Math.max(1, typical.length) / fullInk;
}

function findBoldWords(
  image: GrayImage,
  { line, words }: RecognizedLine,
  regularStrokeWidth: number,
): boolean[] {
  if (joinWords(words).length < MIN_MEASURED_WORD_LENGTH) return words.map(() => false);
  const isLineBold =
    measureStrokeWidth(image, line.components) >= MIN_BOLD_LINE_RATIO * regularStrokeWidth;
  let isBold = isLineBold;
  return words.map(({ text, left, right }) => {
    const components = sliceLine(line, left, right)?.components;
    if (!components || text.length < MIN_MEASURED_WORD_LENGTH) return isBold;
    const ratio = measureStrokeWidth(image, components) / regularStrokeWidth;
    isBold = ratio >= (isLineBold ? MAX_REGULAR_WORD_RATIO : MIN_BOLD_WORD_RATIO);
    return isBold;
  });
}

/** Returns, for each word of each line, whether it is heavier than the page's body text. */
export function detectBoldWords(
  image: GrayImage,
  lines: RecognizedLine[],
  fontSizes: number[],
): boolean[][] {
  const weights = lines.map(
    ({ line }, index) => measureStrokeWidth(image, line.components) / fontSizes[index],
  );
  const bodyWeight = getWeightedQuantile(
    [...lines.keys()],
    BODY_WEIGHT_QUANTILE,
    (index) => weights[index],
    (index) => getTextWidth(lines[index]),
  );
  return lines.map((line, index) =>
    bodyWeight > 0
      ? findBoldWords(image, line, bodyWeight * fontSizes[index])
      : line.words.map(() => false),
  );
}
