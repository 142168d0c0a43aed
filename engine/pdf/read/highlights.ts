import {
  containsPoint,
  getBoxCenter,
  getBoxHeight,
  intersectsBox,
  mergeBoxes,
  padBox,
  type Box,
} from '../../../src/domain/geometry';
import { containsBox } from '../../layout/boxes';
import type { InputLine } from '../../layout/layoutInput';

export interface ColoredFill {
  box: Box;
  /** `#rrggbb`. */
  color: string;
}

const MAX_HEIGHT_EM = 1.8;
const MAX_OVERHANG_EM = 0.4;
const RULE_TOLERANCE_POINTS = 1;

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

/** A fill along a rule that runs on past it is the shading of a narrow table cell. */
function bordersRule({ box }: ColoredFill, rules: Box[]): boolean {
  const searchBox = padBox(box, RULE_TOLERANCE_POINTS);
  return rules.some((rule) => intersectsBox(rule, searchBox) && !containsBox(searchBox, rule));
}

/** Turns the fills that mark words into a style of those words. */
export function applyHighlights(
  lines: InputLine[],
  fills: ColoredFill[],
  rules: Box[],
): InputLine[] {
  return lines.map((line) => {
    const [, middle] = getBoxCenter(line.bbox);
    const lineFills = fills.filter(
      ({ box }) => line.angle === 0 && box[1] < middle && middle < box[3],
    );
    return lineFills.reduce((current, fill) => {
      const highlighted = applyHighlight(current, fill);
      return highlighted === current || bordersRule(fill, rules) ? current : highlighted;
    }, line);
  });
}
