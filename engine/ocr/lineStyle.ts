/** Estimates what a PDF would state: font size, weight and color. */
import {
  getBoxHeight,
  invertRotation,
  rotateBox,
  rotateSize,
  type Rotation,
} from '../../src/domain/geometry';
import type { RgbaImage } from '../../src/domain/images';
import { detectScript } from '../../src/domain/languageDetection';
import type { Script } from '../../src/domain/languages';
import type { InlineStyle } from '../../src/domain/richText';
import { getSum } from '../layout/statistics';
import type { ReadLine } from './reading/lineWord';
import type { Component } from './segmentation/components';
import { getWeightedQuantile } from './segmentation/statistics';
import type { TextLine } from './segmentation/textLine';

export interface LineStyle {
  /** In pixels. */
  fontSize: number;
  style: InlineStyle;
}

/** A quantile of the letters' heights above the baseline, and its share of the font size. */
const ASCENT_METRICS: Partial<Record<Script, { quantile: number; emShare: number }>> = {
  latin: { quantile: 0.95, emShare: 0.72 },
  cyrillic: { quantile: 0.98, emShare: 0.72 },
  greek: { quantile: 0.95, emShare: 0.74 },
  arabic: { quantile: 0.9, emShare: 0.7 },
  hebrew: { quantile: 0.4, emShare: 0.56 },
  thai: { quantile: 0.4, emShare: 0.57 },
  devanagari: { quantile: 0.95, emShare: 0.88 },
};
const CJK_LINE_EM_SHARE = 0.94;
const X_HEIGHT_EM_SHARE = 0.5;

/** Latin and Cyrillic text without any letter that rises above the x-height. */
const X_HEIGHT_TEXT_PATTERN = /^[acegmnopqrsuvwxyzав-икл-ух-я\s.,:;-]+$/;

/** Measured sizes vary with the letters of a line; sizes within this ratio are taken as equal. */
const MAX_SAME_SIZE_RATIO = 1.17;

/** Stroke width over font size. */
const MIN_BOLD_RATIO_TO_BODY = 1.22;
const MIN_BOLD_WEIGHT = 0.125;

const MAX_COLOR_SAMPLE_COUNT = 400;
/** A camera tints black ink; less color than this, of 255, is taken as neutral. */
const MIN_CHROMA = 48;

function getText({ words }: ReadLine): string {
  return words.map(({ text }) => text).join(' ');
}

function measureFontSize(readLine: ReadLine): number {
  const { line } = readLine;
  const text = getText(readLine);
  const metrics = ASCENT_METRICS[detectScript(text) ?? 'latin'];
  if (!metrics) return (line.bottom - line.top) / CJK_LINE_EM_SHARE;
  const getAscent = ({ bbox }: Component): number =>
    line.baseline + (line.slope * (bbox[0] + bbox[2])) / 2 - bbox[1];
  // Accents and dots do not stand on the baseline.
  const letters = line.components.filter(
    (item) => getBoxHeight(item.bbox) >= 0.7 * getAscent(item),
  );
  const ascent = getWeightedQuantile(letters, metrics.quantile, getAscent, ({ area }) => area);
  const emShare = X_HEIGHT_TEXT_PATTERN.test(text) ? X_HEIGHT_EM_SHARE : metrics.emShare;
  return Math.max(ascent / emShare, (line.bottom - line.top) / 2);
}

function getWordWidth({ words }: ReadLine): number {
  return getSum(words.map(({ left, right }) => right - left));
}

/** Gives the lines of one size the same value, starting with the size that has the most text. */
function measureFontSizes(lines: ReadLine[]): number[] {
  const sizes = lines.map(measureFontSize);
  let remaining = [...lines.keys()];
  while (remaining.length > 0) {
    const size = getWeightedQuantile(
      remaining,
      0.5,
      (index) => sizes[index],
      (index) => getWordWidth(lines[index]) + 1,
    );
    remaining = remaining.filter((index) => {
      const isSame = Math.max(sizes[index] / size, size / sizes[index]) <= MAX_SAME_SIZE_RATIO;
      if (isSame) sizes[index] = size;
      return !isSame;
    });
  }
  return sizes;
}

/** The typical horizontal run of ink crosses an upright stroke. */
function measureStrokeWidth({ components }: TextLine): number {
  const lengths = components.flatMap(({ runs }) => runs.map(({ left, right }) => right - left));
  lengths.sort((first, second) => first - second);
  const middle = lengths.slice(lengths.length * 0.2, Math.ceil(lengths.length * 0.6));
  return getSum(middle) / Math.max(1, middle.length);
}

/** `source` is the unrotated image; `line` lies in that image turned by `rotation`. */
function measureColor(source: RgbaImage, rotation: Rotation, line: TextLine): string | undefined {
  const runs = line.components.flatMap((component) => component.runs);
  const stride = Math.ceil(runs.length / MAX_COLOR_SAMPLE_COUNT);
  const uprightSize = rotateSize(source, rotation);
  const offsets = runs
    .filter((_, index) => index % stride === 0)
    .map(({ y, left, right }) => {
      const x = Math.floor((left + right) / 2);
      const pixel = rotateBox([x, y, x + 1, y + 1], uprightSize, invertRotation(rotation));
      return (pixel[1] * source.width + pixel[0]) * 4;
    });
  const channels = [0, 1, 2].map((channel) =>
    getWeightedQuantile(
      offsets,
      0.5,
      (offset) => source.data[offset + channel],
      () => 1,
    ),
  );
  const isLightOnDark = Math.min(...channels) > 255 - MIN_CHROMA;
  if (!isLightOnDark && Math.max(...channels) - Math.min(...channels) < MIN_CHROMA)
    return undefined;
  return `#${channels.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

export function estimateLineStyles(
  lines: ReadLine[],
  source: RgbaImage,
  rotation: Rotation,
): LineStyle[] {
  const fontSizes = measureFontSizes(lines);
  const weights = lines.map(({ line }, index) => measureStrokeWidth(line) / fontSizes[index]);
  const bodyWeight = getWeightedQuantile(
    [...lines.keys()],
    0.5,
    (index) => weights[index],
    (index) => getWordWidth(lines[index]),
  );
  const minBoldWeight = Math.min(
    bodyWeight * MIN_BOLD_RATIO_TO_BODY,
    Math.max(MIN_BOLD_WEIGHT, bodyWeight * 1.1),
  );
  return lines.map(({ line }, index) => {
    const color = measureColor(source, rotation, line);
    const style = {
      ...(weights[index] >= minBoldWeight && { bold: true }),
      ...(color && { color }),
    };
    return { fontSize: fontSizes[index], style };
  });
}
