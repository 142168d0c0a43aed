import { getFirstStrongDirection } from '../../../src/domain/direction';
import type { Size } from '../../../src/domain/geometry';
import { detectScript } from '../../../src/domain/languageDetection';
import type { LanguageCode } from '../../../src/domain/languages';
import type { RichText } from '../../../src/domain/richText';
import { layOutLines } from '../../typesetting/lineLayout';
import {
  loadTypesetter,
  type ParagraphOptions,
  type ShapedParagraph,
} from '../../typesetting/typesetter';
import type { TextUnit, WriteResult } from '../officeContent';
import { getOfficeLanguage } from './officeLanguages';

/** Lengths are in points. */
export interface ParagraphMetrics {
  source: RichText;
  /** Undefined if the paragraph keeps its source text. */
  translation: RichText | undefined;
  fontSize: number;
  isBold: boolean;
  indent: number;
  /** A multiple of single spacing. */
  lineSpacing: number;
  /** Before and after the paragraph, together. */
  spacing: number;
}

export interface TextExtent extends Size {
  hasBrokenWord: boolean;
}

/** Each returns the extent of the paragraphs at a font scale. */
export interface TextMeasurers {
  measureSource(scale: number): TextExtent;
  measureTranslation(scale: number): TextExtent;
}

interface Fit {
  scale: number;
  isOverflowing: boolean;
}

const SINGLE_LINE_HEIGHT_EM = 1.2;
const MIN_SCALE_PERCENT = 50;
const SCALE_STEP_PERCENT = 2.5;

/** The width of Latin text in the usual fonts of Office, relative to the font that measures it. */
const OFFICE_FONT_WIDTH_RATIO = 0.88;

/** Absorbs the rounding of shapes that were sized to their text. */
const TOLERANCE_POINTS = 1;

function measureParagraphs(
  shapedParagraphs: ShapedParagraph[],
  metrics: ParagraphMetrics[],
  wrapWidth: number,
  scale: number,
): TextExtent {
  const extent = { width: 0, height: 0, hasBrokenWord: false };
  metrics.forEach(({ fontSize, indent, lineSpacing, spacing }, index) => {
    const scaledSize = fontSize * scale;
    const width = Math.max(wrapWidth - indent, scaledSize);
    const lines = layOutLines(shapedParagraphs[index], { fontSize: scaledSize, width });
    const lineHeight = scaledSize * SINGLE_LINE_HEIGHT_EM * lineSpacing;
    extent.height += Math.max(1, lines.length) * lineHeight + spacing;
    for (const line of lines) {
      extent.width = Math.max(extent.width, line.width + indent);
      extent.hasBrokenWord ||= line.hasBrokenWord;
    }
  });
  return extent;
}

/** The widths are in points, and Infinity for text that does not wrap. */
export async function createTextMeasurers(
  metrics: ParagraphMetrics[],
  { runtime, targetLanguage }: WriteResult,
  sourceWidth: number,
  translationWidth = sourceWidth,
): Promise<TextMeasurers> {
  const typesetter = await loadTypesetter(runtime);
  const sources: ShapedParagraph[] = [];
  const translations: ShapedParagraph[] = [];
  for (const { source, translation, isBold } of metrics) {
    const shapedSource = await typesetter.shapeParagraph(
      source,
      getParagraphOptions(source, isBold, targetLanguage),
    );
    sources.push(shapedSource);
    translations.push(
      translation
        ? await typesetter.shapeParagraph(
            translation,
            getParagraphOptions(translation, isBold, targetLanguage),
          )
        : shapedSource,
    );
  }
  // The error of the measuring font cancels out only where both texts are in that font.
  const changesFromLatinScript =
    getOfficeLanguage(targetLanguage).scriptGroup !== 'latin' &&
    detectScript(metrics.map(({ source }) => source.text).join(' ')) === 'latin';
  const sourceWrapWidth = changesFromLatinScript
    ? sourceWidth / OFFICE_FONT_WIDTH_RATIO
    : sourceWidth;
  return {
    measureSource: (scale) => measureParagraphs(sources, metrics, sourceWrapWidth, scale),
    measureTranslation: (scale) =>
      measureParagraphs(translations, metrics, translationWidth, scale),
  };
}

function getParagraphOptions(
  { text }: RichText,
  bold: boolean,
  language: LanguageCode,
): ParagraphOptions {
  return { language, bold, direction: getFirstStrongDirection(text) ?? 'ltr' };
}

/** Returns the largest scale up to `maxScale` that passes `fitsAtScale`, or the smallest legible one. */
export function findFit(fitsAtScale: (scale: number) => boolean, maxScale = 1): Fit {
  let percent = maxScale * 100;
  while (!fitsAtScale(percent / 100)) {
    if (percent <= MIN_SCALE_PERCENT) return { scale: percent / 100, isOverflowing: true };
    percent = Math.max(MIN_SCALE_PERCENT, percent - SCALE_STEP_PERCENT);
  }
  return { scale: percent / 100, isOverflowing: false };
}

/**
 * Fits the translation into `box`, or into the extent of the source text if that is larger.
 * This also cancels out most of the difference between our fonts and the file's.
 */
export function fitIntoBox(measurers: TextMeasurers, box: Size, sourceScale = 1): Fit {
  const source = measurers.measureSource(sourceScale);
  return findFit((scale) => {
    const { width, height, hasBrokenWord } = measurers.measureTranslation(scale);
    return (
      width <= Math.max(box.width, source.width) + TOLERANCE_POINTS &&
      height <= Math.max(box.height, source.height) + TOLERANCE_POINTS &&
      (!hasBrokenWord || source.hasBrokenWord)
    );
  }, sourceScale);
}

export function reportFit(
  units: TextUnit[],
  { scale, isOverflowing }: Fit,
  result: WriteResult,
): void {
  for (const unit of units) {
    const outcome = result.outcomes.get(unit);
    if (outcome)
      Object.assign(outcome, { outcome: isOverflowing ? 'overflowed' : 'scaled', scale });
  }
}
