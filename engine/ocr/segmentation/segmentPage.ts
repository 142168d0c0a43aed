import {
  containsPoint,
  getBoxCenter,
  getBoxHeight,
  getBoxWidth,
  mergeBoxes,
  type Box,
  type Size,
} from '../../../src/domain/geometry';
import { estimateTextHeight, findComponents, getDensity, type Component } from './components';
import { invertDarkPanels } from './darkPanels';
import { findDottedRules } from './dottedRules';
import { WHITE, type GrayImage } from './grayImage';
import { groupLines } from './groupLines';
import { extractRules } from './rules';
import { findSkew, deskewImage } from './skew';
import { createTextLine, type TextLine } from './textLine';

/** The ink of a page, before any of it is read. Everything is in the pixels of `image`. */
export interface SegmentedPage {
  /** Deskewed, dark on white, and without the rules. */
  image: GrayImage;
  /** The clockwise angle by which the source differs from `image`, in radians. */
  skew: number;
  /** The height of a typical letter. */
  textHeight: number;
  /** From top to bottom. */
  lines: TextLine[];
  rules: Box[];
  graphics: Box[];
}

/** Multiples of the page's text height. */
const MAX_LETTER_HEIGHT = 7;
const BORDER_WIDTH = 0.25;

/** Rules are often fainter than text: their threshold lies this share of the way to white. */
const FAINT_RULE_SHARE = 0.4;

/** What lies inside a graphic of this density is part of the picture, not text. */
const MIN_PICTURE_DENSITY = 0.3;

/** The densest newspaper page has about 20,000. More is a texture, which takes minutes to read. */
const MAX_GLYPH_COUNT = 40_000;

const MIN_LINE_HEIGHT_PIXELS = 7;

/** Thin strips of the background remain along the edges of a cropped photo. */
function isBorderArtifact(
  { bbox }: Component,
  { width, height }: Size,
  textHeight: number,
): boolean {
  const margin = BORDER_WIDTH * textHeight;
  const touchesSide = bbox[0] === 0 || bbox[2] === width;
  const touchesEnd = bbox[1] === 0 || bbox[3] === height;
  return (
    (touchesSide && getBoxWidth(bbox) <= margin) || (touchesEnd && getBoxHeight(bbox) <= margin)
  );
}

function separateGraphics(
  components: Component[],
  textHeight: number,
): { glyphs: Component[]; graphics: Box[] } {
  const isGraphic = ({ bbox }: Component): boolean =>
    getBoxHeight(bbox) > MAX_LETTER_HEIGHT * textHeight;
  const graphics = components.filter(isGraphic);
  const pictures = graphics.filter((graphic) => getDensity(graphic) >= MIN_PICTURE_DENSITY);
  const glyphs = components.filter(
    (component) =>
      !isGraphic(component) &&
      !pictures.some(({ bbox }) => containsPoint(bbox, getBoxCenter(component.bbox))),
  );
  return { glyphs, graphics: graphics.map(({ bbox }) => bbox) };
}

/** Finds the horizontal lines of text in `source`, which is not changed. */
export function segmentPage(
  source: GrayImage,
  threshold: number,
  sourceComponents = findComponents(source, threshold),
): SegmentedPage {
  let components = sourceComponents;
  const textHeight = estimateTextHeight(components);
  if (textHeight === 0)
    return { image: source, skew: 0, textHeight, lines: [], rules: [], graphics: [] };

  const skew = findSkew(separateGraphics(components, textHeight).glyphs, textHeight);
  const image = deskewImage(source, skew);
  if (skew !== 0) components = findComponents(image, threshold);
  const hasPanels = invertDarkPanels(image, components, textHeight);
  const ruleThreshold = threshold + (WHITE - threshold) * FAINT_RULE_SHARE;
  const solidRules = extractRules(image, findComponents(image, ruleThreshold), textHeight);
  if (hasPanels || solidRules.length > 0) components = findComponents(image, threshold);

  const { glyphs, graphics } = separateGraphics(
    components.filter((component) => !isBorderArtifact(component, image, textHeight)),
    textHeight,
  );
  if (glyphs.length > MAX_GLYPH_COUNT)
    return { image, skew, textHeight, lines: [], rules: [], graphics };
  const dottedRules = findDottedRules(glyphs, textHeight);
  const dots = new Set(dottedRules.flat());
  const rules = [
    ...solidRules,
    ...dottedRules.map((rule) => mergeBoxes(rule.map(({ bbox }) => bbox))),
  ];
  const lines = groupLines(
    glyphs.filter((glyph) => !dots.has(glyph)),
    textHeight,
    rules,
  )
    .map(createTextLine)
    .filter(({ top, bottom }) => bottom - top >= MIN_LINE_HEIGHT_PIXELS)
    .sort((first, second) => first.baseline - second.baseline);
  return { image, skew, textHeight, lines, rules, graphics };
}
