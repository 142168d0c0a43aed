/** Projects characters onto their baselines, and merges those that one glyph draws. */
import { hasRtlLetters } from '../../../src/domain/direction';
import { getBoxCenter, mergeBoxes, type Box } from '../../../src/domain/geometry';
import { getLast, splitBefore } from '../../layout/collections';
import { isQuarterTurn } from '../../layout/frames';
import { getCharacterText } from './characterText';
import { isTexExtensionFont } from './fontStyle';
import { createRotation, transformBox, transformPoint } from './matrix';
import type { PdfCharacter, TextObject } from './readCharacters';

const ASCENT_EM = 0.8;
const DESCENT_EM = 0.2;
const MATH_AXIS_EM = 0.25;
const SAME_ORIGIN_POINTS = 0.01;
const ALEF_LAM_PATTERN = /^[اأإآ]ل$/;
const LAM_ALEF_PATTERN = /^ل[اأإآ]$/;

/** Coordinates run along and across the baseline, as if the text were upright. */
export interface Glyph {
  /** In logical order. */
  text: string;
  /** Its pen position, and where its advance ends. */
  start: number;
  end: number;
  baseline: number;
  /** Covers its advance, the height of the font and its ink. */
  box: Box;
  inkCenter: number;
  /** True if `start` and `end` are those of its ink, because its advance is unknown. */
  isInkOnly: boolean;
  textObject: TextObject;
}

function createGlyph(character: PdfCharacter, text: string): Glyph {
  const { textObject } = character;
  const matrix = createRotation(-textObject.angle);
  const [originX, originY] = transformPoint(matrix, character.origin);
  const advanceBox = transformBox(matrix, character.advanceBox);
  const ink = transformBox(matrix, character.box);
  // TeX's large delimiters hang from their origin, and are centered on the math axis.
  const baseline = isTexExtensionFont(textObject.font)
    ? getBoxCenter(ink)[1] + MATH_AXIS_EM * textObject.fontSize
    : originY;
  const isInkOnly = character.actualText !== undefined;
  const isTilted = !isQuarterTurn(textObject.angle);
  const start = isInkOnly && !isTilted ? ink[0] : originX;
  // The boxes of a tilted glyph are only bounds, but their centers are exact.
  const end = Math.max(start, isTilted ? 2 * getBoxCenter(advanceBox)[0] - start : advanceBox[2]);
  const top = baseline - ASCENT_EM * textObject.fontSize;
  const emBox: Box = [start, top, end, baseline + DESCENT_EM * textObject.fontSize];
  const box = isTilted ? emBox : mergeBoxes([emBox, ink]);
  return {
    text,
    start,
    end,
    baseline,
    box,
    inkCenter: getBoxCenter(ink)[0],
    isInkOnly,
    textObject,
  };
}

function isSameGlyph(first: PdfCharacter, second: PdfCharacter): boolean {
  return (
    first.textObject === second.textObject &&
    Math.abs(first.origin[0] - second.origin[0]) < SAME_ORIGIN_POINTS &&
    Math.abs(first.origin[1] - second.origin[1]) < SAME_ORIGIN_POINTS
  );
}

/**
 * PDFium reverses the letters of a right-to-left ligature that `ToUnicode` spells out, but not
 * those of a presentation form. The page's lam-alef ligatures show which of the two it uses.
 */
function areLigaturesReversed(clusterTexts: string[][]): boolean {
  const texts = clusterTexts.filter((parts) => parts.length === 2).map((parts) => parts.join(''));
  const countMatches = (pattern: RegExp): number =>
    texts.filter((text) => pattern.test(text)).length;
  return countMatches(ALEF_LAM_PATTERN) >= countMatches(LAM_ALEF_PATTERN);
}

function joinCluster(parts: string[], isReversed: boolean): string {
  const text = parts.join('');
  if (parts.length === 1) return text;
  if (!hasRtlLetters(text)) return text.trim() || text;
  const ordered = (isReversed ? [...parts].reverse() : parts).join('').trim();
  return ordered.replace(/^(\p{M}+)(\P{M})/u, '$2$1').replace(/^([اأإآ])ل$/, 'ل$1');
}

function mergeCluster(cluster: PdfCharacter[]): PdfCharacter {
  if (cluster.length === 1) return cluster[0];
  const mergePartBoxes = (key: 'box' | 'advanceBox'): Box =>
    mergeBoxes(cluster.map((part) => part[key]));
  return {
    ...getLast(cluster),
    box: mergePartBoxes('box'),
    advanceBox: mergePartBoxes('advanceBox'),
  };
}

export function createGlyphs(characters: PdfCharacter[]): Glyph[] {
  const clusters = splitBefore(
    characters,
    (character, previous) => !isSameGlyph(character, previous),
  );
  const clusterTexts = clusters.map((cluster) => cluster.map(getCharacterText));
  const isReversed = areLigaturesReversed(clusterTexts);
  return clusters
    .map((cluster, index) =>
      createGlyph(mergeCluster(cluster), joinCluster(clusterTexts[index], isReversed)),
    )
    .filter((glyph) => glyph.text !== '');
}
