import { getBoxCenter, getBoxHeight, getBoxWidth } from '../../../src/domain/geometry';
import { getOverlapX } from '../../layout/boxes';
import { getDensity, type Component } from '../segmentation/components';
import { findBest } from '../segmentation/statistics';
import { sliceLine, type TextLine } from '../segmentation/textLine';
import type { LineWord } from './lineWord';

/** Shares of the height of the line above its baseline. */
const MIN_BULLET_SIZE = 0.2;
const MAX_BULLET_SIZE = 0.7;
const MIN_BULLET_RISE = 0.22;
const MAX_BULLET_RISE = 0.7;
const MIN_MARKER_GAP = 0.4;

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

function getMarkerText(line: TextLine, component: Component): string | null {
  const sides = [getBoxWidth(component.bbox), getBoxHeight(component.bbox)];
  if (Math.max(...sides) > MAX_ASPECT_RATIO * Math.min(...sides)) return null;
  if (isBullet(line, component)) return '•';
  return isCheckbox(line, component) ? '☐' : null;
}

/**
 * Separates a leading bullet or checkbox from the rest of `line`, or returns null. The models skip
 * them, or read them as punctuation or a letter.
 */
export function splitListMarker(
  line: TextLine,
  isRightToLeft: boolean,
): { marker: LineWord; rest: TextLine } | null {
  const component = findBest(line.components, ({ bbox }) => (isRightToLeft ? bbox[2] : -bbox[0]));
  const text = getMarkerText(line, component);
  if (!text) return null;
  const [left, , right] = component.bbox;
  const rest = isRightToLeft ? sliceLine(line, -Infinity, left) : sliceLine(line, right, Infinity);
  if (!rest || rest.components.length < line.components.length - 1) return null;
  const gap = -getOverlapX(component.bbox, rest.bbox);
  if (gap < MIN_MARKER_GAP * (line.baseline - line.top)) return null;
  return { marker: { text, left, right, confidence: 100, hasSpaceAfter: true }, rest };
}
