import type { BlockStyle } from '../../src/domain/blocks';
import { hasLetters } from '../../src/domain/direction';
import { isSameFontSize, type PageContext } from './pageContext';
import { getStart, type Paragraph } from './paragraphs';
import { getDominantFontSize, getWords, type Word } from './segment';
import { getMedian, getWeightedMode } from './statistics';

const MIN_HEADING_RATIO = 1.22;
const MIN_OCR_HEADING_RATIO = 1.3;
/** The smallest ratio to the body's font size for levels 1 and 2; the rest are level 3. */
const HEADING_LEVEL_RATIOS = [1.55, 1.25];
const LOWEST_HEADING_LEVEL = HEADING_LEVEL_RATIOS.length + 1;
const MIN_BOLD_HEADING_RATIO = 0.95;
const MAX_HEADING_LINE_COUNT = 3;
const MAX_BOLD_HEADING_LENGTH = 90;
const LIST_INDENT_EM = 0.8;

export function getBaseStyle({ isOcr }: PageContext, words: Word[]): BlockStyle {
  const letterWords = words.filter((word) => hasLetters(word.text));
  const sample = letterWords.length > 0 ? letterWords : words;
  const color = getWeightedMode(
    words,
    (word) => word.style.color,
    (word) => word.text.length,
  );
  const estimatedSize = Math.round(getMedian(words.map((word) => word.fontSize)) * 10) / 10;
  return {
    fontSize: isOcr ? estimatedSize : getDominantFontSize(words),
    ...(sample.every((word) => word.style.bold) && { bold: true }),
    ...(sample.every((word) => word.style.italic) && { italic: true }),
    ...(color && { color }),
  };
}

function getHeadingLevel(context: PageContext, paragraph: Paragraph): number | null {
  const { lines, marker, isVerbatim } = paragraph;
  const text = lines.map((line) => line.text).join(' ');
  const isBulleted = marker !== null && marker.type !== 'number' && marker.type !== 'letter';
  if (isVerbatim || isBulleted || lines.length > MAX_HEADING_LINE_COUNT) return null;
  if (!hasLetters(text) || /[.,;:。]$/.test(text)) return null;
  const { fontSize = 0, bold } = getBaseStyle(context, getWords(lines));
  const ratio = fontSize / context.bodyFontSize;
  const isLarge = ratio >= (context.isOcr ? MIN_OCR_HEADING_RATIO : MIN_HEADING_RATIO);
  const isBoldTitle =
    bold && ratio > MIN_BOLD_HEADING_RATIO && text.length <= MAX_BOLD_HEADING_LENGTH;
  if (!isLarge && !isBoldTitle) return null;
  return HEADING_LEVEL_RATIOS.filter((minimum) => ratio < minimum).length + 1;
}

/** Returns null for a paragraph that is no heading, such as each of several bold lines in a row. */
export function getHeadingLevels(context: PageContext, paragraphs: Paragraph[]): (number | null)[] {
  const levels = paragraphs.map((paragraph) => getHeadingLevel(context, paragraph));
  return levels.map((level, index) => {
    const isAlike = (other: number): boolean =>
      levels[other] === level &&
      isSameFontSize(
        context,
        paragraphs[other].lines[0].fontSize,
        paragraphs[index].lines[0].fontSize,
      );
    const isInRun = level === LOWEST_HEADING_LEVEL && (isAlike(index - 1) || isAlike(index + 1));
    return isInRun ? null : level;
  });
}

/** Returns the nesting depth of each paragraph, from the indents of consecutive list items. */
export function getListLevels(paragraphs: Paragraph[]): number[] {
  let indents: number[] = [];
  return paragraphs.map(({ marker, lines: [{ box, fontSize }], direction }) => {
    const indent = getStart(box, direction);
    indents = indents.filter((outer) => outer < indent - LIST_INDENT_EM * fontSize);
    const level = indents.length;
    if (marker) indents.push(indent);
    return level;
  });
}
