import { getBoxCenter } from '../../src/domain/geometry';
import { getBounds } from './boxes';
import { findRules, type Rule, type Rules } from './rules';
import type { Segment, Word } from './segment';

const MAX_DEPTH_EM = 0.28;
const MAX_OVERHANG_EM = 0.35;

function isAbove(word: Word, { start, end }: Rule): boolean {
  const [center] = getBoxCenter(word.box);
  return start <= center && center <= end;
}

/** Unlike a border or a line to write on, an underline begins and ends with its words. */
function findUnderlines({ horizontal }: Rules, { words, baseline, fontSize }: Segment): Rule[] {
  const range: [number, number] = [baseline, baseline + MAX_DEPTH_EM * fontSize];
  const candidates = words.flatMap((word) =>
    findRules(horizontal, range, getBoxCenter(word.box)[0]),
  );
  return [...new Set(candidates)].filter((rule) => {
    const [left, , right] = getBounds(words.filter((word) => isAbove(word, rule)));
    return Math.max(left - rule.start, rule.end - right) <= MAX_OVERHANG_EM * fontSize;
  });
}

/** Turns underlines into a style of their words, and returns the rules that are left. */
export function extractUnderlines(
  rules: Rules,
  segments: Segment[],
): { rules: Rules; segments: Segment[] } {
  const allUnderlines = new Set<Rule>();
  const styled = segments.map((segment) => {
    const underlines = findUnderlines(rules, segment);
    for (const underline of underlines) allUnderlines.add(underline);
    const words = segment.words.map((word) =>
      underlines.some((rule) => isAbove(word, rule))
        ? { ...word, style: { ...word.style, underline: true } }
        : word,
    );
    return { ...segment, words };
  });
  const horizontal = rules.horizontal.filter((rule) => !allUnderlines.has(rule));
  return { rules: { ...rules, horizontal }, segments: styled };
}
