import { getBoxCenter, getBoxHeight, getBoxWidth } from '../../../src/domain/geometry';
import { getDensity, type Component } from '../segmentation/components';
import { sliceLine, type TextLine } from '../segmentation/textLine';
import type { LineWord } from './lineWord';

/** Shares of the height of the line above its baseline. */
const MIN_BULLET_SIZE = 0.2;
const MAX_BULLET_SIZE = 0.7;
const MIN_BULLET_RISE = 0.22;
const MAX_BULLET_RISE = 0.7;

const MIN_BULLET_DENSITY = 0.72;
const MAX_ASPECT_RATIO = 1.25;

const MIN_CHECKBOX_SIZE = 0.6;
const MAX_CHECKBOX_DENSITY = 0.45;
/** The top and bottom sides of a checkbox are single runs of at least this share of its width. */
const MIN_SIDE_SHARE = 0.88;

function isBullet(line: TextLine, component: Component): boolean {
  const [x, y] = getBoxCenter(component.bbox);
  const ascent = line.baseline - line.top;
  const size = getBoxHeight(component.bbox) / ascent;
  const rise = (line.baseline + line.slope * x - y) / ascent;
  return (
    getDensity(component) >= MIN_BULLET_DENSITY &&
    size >= MIN_BULLET_SIZE &&
    size <= MAX_BULLET_SIZE &&
    rise >= MIN_BULLET_RISE &&
    rise <= MAX_BULLET_RISE
  );
}

function isCheckbox(line: TextLine, component: Component): boolean {
  const { bbox, runs } = component;
  const [, centerY] = getBoxCenter(bbox);
  const sides = runs.filter(
    ({ left, right }) => right - left >= MIN_SIDE_SHARE * getBoxWidth(bbox),
  );
  return (
    getDensity(component) <= MAX_CHECKBOX_DENSITY &&
    getBoxHeight(bbox) >= MIN_CHECKBOX_SIZE * (line.baseline - line.top) &&
    runs.filter(({ y }) => y === Math.round(centerY)).length === 2 &&
    sides.some(({ y }) => y < centerY) &&
    sides.some(({ y }) => y > centerY)
  );
}

function findMarkerText(line: TextLine, { left, right }: LineWord): string | null {
  const [component, ...others] = sliceLine(line, left, right)?.components ?? [];
  if (!component || others.length > 0) return null;
  const sides = [getBoxWidth(component.bbox), getBoxHeight(component.bbox)];
  if (Math.max(...sides) > MAX_ASPECT_RATIO * Math.min(...sides)) return null;
  if (isBullet(line, component)) return '•';
  return isCheckbox(line, component) ? '☐' : null;
}

/** The models read a bullet or a checkbox as punctuation or a letter. `words` are in logical order. */
export function restoreListMarker(line: TextLine, words: LineWord[]): LineWord[] {
  const [first, ...rest] = words;
  const text = rest.length > 0 ? findMarkerText(line, first) : null;
  if (!text) return words;
  return [
    { left: first.left, right: first.right, text, confidence: 100, hasSpaceAfter: true },
    ...rest,
  ];
}
