import { getBoxCenter, getBoxHeight, getBoxWidth, type Box } from '../../src/domain/geometry';
import { sliceByRange, sortBy, splitBefore } from './collections';
import { getMedian } from './statistics';

/** Strokes closer than this are one line: double borders, and borders drawn cell by cell. */
export const RULE_TOLERANCE_POINTS = 2.5;
const MIN_RULE_LENGTH_POINTS = 5;

/** A straight line at `position` on one axis, from `start` to `end` on the other. */
export interface Rule {
  position: number;
  start: number;
  end: number;
}

/** Both lists ascend by position. */
export interface Rules {
  horizontal: Rule[];
  vertical: Rule[];
}

function mergeTouchingRules(collinear: Rule[]): Rule[] {
  const merged: Rule[] = [];
  for (const rule of sortBy(collinear, ({ start }) => start)) {
    const previous = merged.at(-1);
    if (previous && rule.start <= previous.end + RULE_TOLERANCE_POINTS) {
      previous.end = Math.max(previous.end, rule.end);
    } else {
      merged.push({ ...rule });
    }
  }
  return merged;
}

function groupByPosition(rules: Rule[]): Rule[][] {
  return splitBefore(
    sortBy(rules, (rule) => rule.position),
    (rule, _, run) => rule.position - run[0].position > RULE_TOLERANCE_POINTS,
  );
}

function mergeRules(rules: Rule[]): Rule[] {
  const merged = groupByPosition(rules)
    .flatMap(mergeTouchingRules)
    .filter((rule) => rule.end - rule.start >= MIN_RULE_LENGTH_POINTS);
  return sortBy(merged, (rule) => rule.position);
}

export function createRules(boxes: Box[]): Rules {
  const horizontal = boxes
    .filter((box) => getBoxWidth(box) >= getBoxHeight(box))
    .map((box) => ({ position: getBoxCenter(box)[1], start: box[0], end: box[2] }));
  const vertical = boxes
    .filter((box) => getBoxWidth(box) < getBoxHeight(box))
    .map((box) => ({ position: getBoxCenter(box)[0], start: box[1], end: box[3] }));
  return { horizontal: mergeRules(horizontal), vertical: mergeRules(vertical) };
}

/** Returns the distinct positions of `rules`, ascending. */
export function getRulePositions(rules: Rule[]): number[] {
  return groupByPosition(rules).map((group) => getMedian(group.map((rule) => rule.position)));
}

/** Returns the rules whose position is in `range` and that pass through `crossing`. */
export function findRules(rules: Rule[], range: [number, number], crossing: number): Rule[] {
  return sliceByRange(rules, (rule) => rule.position, range).filter(
    (rule) => rule.start <= crossing && crossing <= rule.end,
  );
}

export function hasRule(rules: Rule[], range: [number, number], crossing: number): boolean {
  return findRules(rules, range, crossing).length > 0;
}
