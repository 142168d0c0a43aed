import {
  containsPoint,
  getBoxCenter,
  getBoxHeight,
  mergeBoxes,
  type Box,
} from '../../../src/domain/geometry';
import type { InputLine } from '../../layout/layoutInput';

export interface ColoredFill {
  box: Box;
  /** `#rrggbb`. */
  color: string;
}

const MAX_HEIGHT_EM = 1.8;
const MAX_OVERHANG_EM = 0.4;

/** Unlike the shading of a cell or a paragraph, a highlight begins and ends with its words. */
function applyHighlight(line: InputLine, { box, color }: ColoredFill): InputLine {
  const words = line.words.filter((word) => containsPoint(box, getBoxCenter(word.bbox)));
  if (words.length === 0) return line;
  const [left, , right] = mergeBoxes(words.map((word) => word.bbox));
  const { fontSize } = words[0];
  const overhang = Math.max(Math.abs(left - box[0]), Math.abs(right - box[2]));
  if (overhang > MAX_OVERHANG_EM * fontSize || getBoxHeight(box) > MAX_HEIGHT_EM * fontSize)
    return line;
  return {
    ...line,
    words: line.words.map((word) =>
      words.includes(word) ? { ...word, style: { ...word.style, highlight: color } } : word,
    ),
  };
}

/** Turns the fills that mark words into a style of those words. */
export function applyHighlights(lines: InputLine[], fills: ColoredFill[]): InputLine[] {
  return lines.map((line) => {
    const [, middle] = getBoxCenter(line.bbox);
    return fills
      .filter(({ box }) => line.angle === 0 && box[1] < middle && middle < box[3])
      .reduce(applyHighlight, line);
  });
}
