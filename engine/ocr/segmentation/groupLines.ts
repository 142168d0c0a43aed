/**
 * Groups components into lines. Letters are chained from left to right; dots, accents and
 * punctuation then join the nearest chain. A line ends at a wide gap or a vertical rule, so each
 * table cell is read on its own.
 */
import { getBoxHeight, getBoxWidth, mergeBoxes, type Box } from '../../../src/domain/geometry';
import { getOverlapX, getOverlapY } from '../../layout/boxes';
import { sortBy } from '../../layout/collections';
import { getSum } from '../../layout/statistics';
import { estimateTextHeight, type Component } from './components';
import { getOverlap } from './statistics';

/** These lengths are multiples of the text height. */
const MIN_LETTER_HEIGHT = 0.6;
const MAX_LETTER_GAP = 1.8;
const MAX_MARK_DISTANCE = 0.9;
const MAX_MARK_GAP = 1.2;

const MIN_BAND_OVERLAP_SHARE = 0.45;
const MAX_HEIGHT_RATIO = 3;
const BAND_LETTER_COUNT = 6;

/** A chain of up to this share of a neighbor's ink may be a row of its accents. */
const MAX_ACCENT_INK_SHARE = 0.3;
const MAX_ACCENT_COUNT = 5;
const MAX_ACCENT_DISTANCE = 0.7;

const MIN_SMALL_PRINT_HEIGHT_PIXELS = 7;
const MIN_SMALL_PRINT_LETTER_COUNT = 4;

interface Chain {
  /** Ordered by their left edge. */
  letters: Component[];
  marks: Component[];
  box: Box;
}

interface Band {
  top: number;
  bottom: number;
}

/** The mean extent of `letters`. It follows a curved line, and one tall letter barely changes it. */
function getBand(letters: Component[]): Band {
  const totalArea = getSum(letters.map(({ area }) => area));
  const getMean = (side: number): number =>
    getSum(letters.map(({ bbox, area }) => bbox[side] * area)) / totalArea;
  return { top: getMean(1), bottom: getMean(3) };
}

function getBandNear({ letters }: Chain, x: number): Band {
  const nextIndex = letters.findIndex(({ bbox }) => bbox[0] >= x);
  const centerIndex = nextIndex < 0 ? letters.length : nextIndex;
  const start = Math.max(0, centerIndex - BAND_LETTER_COUNT / 2);
  return getBand(letters.slice(start, start + BAND_LETTER_COUNT));
}

function isSeparatedByRule(first: Box, second: Box, rules: Box[]): boolean {
  const gapStart = Math.min(first[2], second[2]);
  const gapEnd = Math.max(first[0], second[0]);
  const y = (second[1] + second[3]) / 2;
  return rules.some(
    (rule) => rule[2] > gapStart && rule[0] < gapEnd && rule[1] <= y && rule[3] >= y,
  );
}

/** Returns how well `box` continues `chain`, from 0 (not at all) to 1. */
function scoreContinuation(chain: Chain, box: Box, textHeight: number): number {
  if (getOverlapY(chain.box, box) <= 0) return 0;
  const { top, bottom } = getBand(chain.letters.slice(-BAND_LETTER_COUNT));
  const smallerHeight = Math.min(bottom - top, getBoxHeight(box));
  const largerHeight = Math.max(bottom - top, getBoxHeight(box));
  const overlap = getOverlap(top, bottom, box[1], box[3]);
  const isContinuation =
    box[0] - chain.box[2] <= MAX_LETTER_GAP * Math.max(textHeight, bottom - top) &&
    largerHeight <= MAX_HEIGHT_RATIO * smallerHeight &&
    overlap >= MIN_BAND_OVERLAP_SHARE * smallerHeight;
  return isContinuation ? overlap / largerHeight : 0;
}

function chainLetters(letters: Component[], textHeight: number, rules: Box[]): Chain[] {
  const chains: Chain[] = [];
  for (const letter of sortBy(letters, ({ bbox }) => bbox[0])) {
    let bestChain: Chain | null = null;
    let bestScore = 0;
    for (const chain of chains) {
      const score = scoreContinuation(chain, letter.bbox, textHeight);
      if (score > bestScore && !isSeparatedByRule(chain.box, letter.bbox, rules)) {
        [bestChain, bestScore] = [chain, score];
      }
    }
    if (bestChain) {
      bestChain.letters.push(letter);
      bestChain.box = mergeBoxes([bestChain.box, letter.bbox]);
    } else {
      chains.push({ letters: [letter], marks: [], box: [...letter.bbox] });
    }
  }
  return chains;
}

/** Returns the chain whose band is nearest to the center of `box`, within `maxDistance` bands. */
function findNearestChain(
  chains: Chain[],
  box: Box,
  maxDistance: number,
  rules: Box[],
): Chain | null {
  const y = (box[1] + box[3]) / 2;
  let nearest: Chain | null = null;
  let nearestDistance = Infinity;
  for (const chain of chains) {
    const searchDistance = getBoxHeight(chain.box);
    if (y < chain.box[1] - searchDistance || y > chain.box[3] + searchDistance) continue;
    const { top, bottom } = getBandNear(chain, box[0]);
    const gap = -getOverlapX(chain.box, box);
    const distance = Math.max(top - y, y - bottom);
    const isNear =
      gap <= MAX_MARK_GAP * (bottom - top) &&
      distance <= maxDistance * (bottom - top) &&
      getBoxHeight(box) <= MAX_HEIGHT_RATIO * (bottom - top);
    if (isNear && distance < nearestDistance && !isSeparatedByRule(chain.box, box, rules)) {
      [nearest, nearestDistance] = [chain, distance];
    }
  }
  return nearest;
}

function getInkArea({ letters }: Chain): number {
  return getSum(letters.map(({ area }) => area));
}

function isAccentRow(chain: Chain, target: Chain): boolean {
  return (
    chain.letters.length <= MAX_ACCENT_COUNT &&
    getInkArea(chain) <= MAX_ACCENT_INK_SHARE * getInkArea(target)
  );
}

function mergeIntoChain(target: Chain, chain: Chain): void {
  target.letters = sortBy([...target.letters, ...chain.letters], ({ bbox }) => bbox[0]);
  target.marks.push(...chain.marks);
  target.box = mergeBoxes([target.box, chain.box]);
}

/** Joins pieces of one line, and chains that are really tall accents or parts of CJK letters. */
function mergeChains(chains: Chain[], rules: Box[]): Chain[] {
  const merged: Chain[] = [];
  for (const chain of sortBy(chains, ({ box }) => -getBoxWidth(box))) {
    const collinearChain = findNearestChain(merged, chain.box, 0, rules);
    if (collinearChain) {
      mergeIntoChain(collinearChain, chain);
      continue;
    }
    const baseChain = findNearestChain(merged, chain.box, MAX_ACCENT_DISTANCE, rules);
    if (baseChain && isAccentRow(chain, baseChain)) {
      baseChain.marks.push(...chain.letters);
    } else {
      merged.push(chain);
    }
  }
  return merged.length < chains.length ? mergeChains(merged, rules) : merged;
}

function buildChains(
  glyphs: Component[],
  textHeight: number,
  rules: Box[],
): { chains: Chain[]; remaining: Component[] } {
  const isLetter = ({ bbox }: Component): boolean =>
    getBoxHeight(bbox) >= MIN_LETTER_HEIGHT * textHeight;
  const letterChains = mergeChains(chainLetters(glyphs.filter(isLetter), textHeight, rules), rules);
  const remaining: Component[] = [];
  for (const mark of glyphs.filter((glyph) => !isLetter(glyph))) {
    const chain = findNearestChain(letterChains, mark.bbox, MAX_MARK_DISTANCE, rules);
    if (chain) {
      chain.marks.push(mark);
      // Marks such as the Arabic zero, a dot, bridge the gap between two pieces of a line.
      chain.box[0] = Math.min(chain.box[0], mark.bbox[0]);
      chain.box[2] = Math.max(chain.box[2], mark.bbox[2]);
    } else {
      remaining.push(mark);
    }
  }
  return { chains: mergeChains(letterChains, rules), remaining };
}

function buildSmallPrintChains(glyphs: Component[], rules: Box[]): Chain[] {
  const textHeight = estimateTextHeight(glyphs);
  if (textHeight < MIN_SMALL_PRINT_HEIGHT_PIXELS) return [];
  return buildChains(glyphs, textHeight, rules).chains.filter(
    ({ letters }) => letters.length >= MIN_SMALL_PRINT_LETTER_COUNT,
  );
}

/** Returns the glyphs of each line. Components that belong to no line are omitted. */
export function groupLines(glyphs: Component[], textHeight: number, rules: Box[]): Component[][] {
  const verticalRules = rules.filter((rule) => getBoxHeight(rule) > getBoxWidth(rule));
  const { chains, remaining } = buildChains(glyphs, textHeight, verticalRules);
  const smallPrintChains = buildSmallPrintChains(remaining, verticalRules);
  return [...chains, ...smallPrintChains].map(({ letters, marks }) => [...letters, ...marks]);
}
