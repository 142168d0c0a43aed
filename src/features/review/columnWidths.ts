import type { FlowCell } from '../../domain/flowItems';
import type { ReviewPair } from '../../storage/reviewRepository';

/** An average character of a cell's text, and the padding on both sides, in dp. */
const CHARACTER_WIDTH = 7.6;
const CELL_PADDING = 17;
const MIN_CHARACTER_COUNT = 4;
const MAX_CHARACTER_COUNT = 20;
/** A column of sentences is made wide enough for about this many lines. */
const PREFERRED_LINE_COUNT = 2;

function getPreferredLineLength(text: string): number {
  const wordLengths = text.split(/\s/).map((word) => word.length);
  return Math.max(text.length / PREFERRED_LINE_COUNT, ...wordLengths);
}

/** Returns, for each column, the width that shows its longest word unbroken at the default text size. */
export function estimateColumnWidths(rows: { cells: FlowCell<ReviewPair>[] }[]): number[] {
  const characterCounts: number[] = [];
  for (const { cells } of rows) {
    let columnIndex = 0;
    for (const { pairs, columnSpan } of cells) {
      const texts = pairs.flatMap(({ source, translation }) => [
        source.text,
        translation?.text ?? '',
      ]);
      const lineLength = Math.max(0, ...texts.map(getPreferredLineLength)) / columnSpan;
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
