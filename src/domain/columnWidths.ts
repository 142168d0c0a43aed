import type { FlowCell } from './flowItems';

interface MeasuredPair {
  source: { text: string };
  translation: { text: string } | null;
}

/** An average character of a cell's text, and the padding on both sides, in dp. */
const CHARACTER_WIDTH = 7.6;
const CELL_PADDING = 17;
const MIN_CHARACTER_COUNT = 4;
const MAX_CHARACTER_COUNT = 20;
/** A column of sentences is made wide enough for about this many lines. */
const PREFERRED_LINE_COUNT = 2;
/** A CJK character takes the width of two others, and a line can break after it. */
const WIDE_CHARACTER_PATTERN = /[\u2e80-\ud7af\uff00-\uff60]/g;

function getLineLength(text: string, lineCount: number): number {
  const narrowText = text.replace(WIDE_CHARACTER_PATTERN, '  ');
  return narrowText
    .split(/\s/)
    .reduce((length, word) => Math.max(length, word.length), narrowText.length / lineCount);
}

/**
 * Returns, for each column, the width that shows its longest word unbroken, and its longest text in
 * `lineCount` lines, at the default text size.
 */
export function estimateColumnWidths(
  rows: { cells: FlowCell<MeasuredPair>[] }[],
  lineCount = PREFERRED_LINE_COUNT,
): number[] {
  const characterCounts: number[] = [];
  for (const { cells } of rows) {
    let columnIndex = 0;
    for (const { pairs, columnSpan } of cells) {
      const texts = pairs.flatMap(({ source, translation }) => [
        source.text,
        translation?.text ?? '',
      ]);
      const lineLength =
        Math.max(0, ...texts.map((text) => getLineLength(text, lineCount))) / columnSpan;
      for (const end = columnIndex + columnSpan; columnIndex < end; columnIndex++) {
        characterCounts[columnIndex] = Math.max(
          characterCounts[columnIndex] ?? MIN_CHARACTER_COUNT,
          lineLength,
        );
      }
    }
  }
  return characterCounts.map(
    (count) => Math.min(count, MAX_CHARACTER_COUNT) * CHARACTER_WIDTH + CELL_PADDING,
  );
}

export function sumWidths(widths: number[]): number {
  return widths.reduce((sum, width) => sum + width, 0);
}
