/** Builds input for layout analysis, in a font whose characters are half an em wide. */
import type { InputLine, InputWord, LayoutInput } from '../../engine/layout/layoutInput';
import { hasRtlLetters } from '../../src/domain/direction';
import { mergeBoxes, type Box } from '../../src/domain/geometry';

const CHARACTER_WIDTH_EM = 0.5;
const SPACE_WIDTH_EM = 0.3;
const ASCENT_EM = 0.8;
const LINE_PITCH_EM = 1.2;

type WordOptions = Partial<Pick<InputWord, 'fontSize' | 'style' | 'fontClass' | 'confidence'>>;

/** `x` is where the line starts: its right end if it has right-to-left letters. */
export function createLine(
  text: string,
  x: number,
  top: number,
  options: WordOptions = {},
): InputLine {
  const { fontSize = 10 } = options;
  const sign = hasRtlLetters(text) ? -1 : 1;
  let position = x;
  const words = text.split(' ').flatMap((wordText): InputWord[] => {
    const start = position;
    const end = start + sign * wordText.length * CHARACTER_WIDTH_EM * fontSize;
    position = end + sign * SPACE_WIDTH_EM * fontSize;
    const bbox: Box = [Math.min(start, end), top, Math.max(start, end), top + fontSize];
    const word = {
      text: wordText,
      bbox,
      fontSize,
      hasSpaceAfter: true,
      style: {},
      confidence: null,
    };
    return wordText ? [{ ...word, ...options }] : [];
  });
  const bbox = mergeBoxes(words.map((word) => word.bbox));
  return { words, bbox, ascent: ASCENT_EM * fontSize, angle: 0 };
}

export function createLines(
  texts: string[],
  x: number,
  top: number,
  options: WordOptions = {},
): InputLine[] {
  const pitch = LINE_PITCH_EM * (options.fontSize ?? 10);
  return texts.map((text, index) => createLine(text, x, top + index * pitch, options));
}

/** Rows are 20 points apart. An empty string leaves a cell out. */
export function createRows(rows: string[][], columnStarts: number[], top: number): InputLine[] {
  return rows.flatMap((cells, row) =>
    cells.flatMap((text, column) =>
      text ? [createLine(text, columnStarts[column], top + 20 * row)] : [],
    ),
  );
}

export function createInput(lines: InputLine[], overrides: Partial<LayoutInput> = {}): LayoutInput {
  return {
    width: 600,
    height: 800,
    lines,
    rules: [],
    fills: [],
    graphics: [],
    ocrSource: 'native',
    ...overrides,
  };
}
