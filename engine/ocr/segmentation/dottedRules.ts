import { getBoxHeight, getBoxWidth } from '../../../src/domain/geometry';
import { getOverlapY } from '../../layout/boxes';
import { getLast, sortBy } from '../../layout/collections';
import { getMedian, getShare } from '../../layout/statistics';
import type { Component } from './components';

/** Multiples of the page's text height. */
const MAX_DOT_HEIGHT = 0.35;
const MAX_DASH_WIDTH = 1.2;
const MAX_DOT_GAP = 0.9;

const MIN_DOT_COUNT = 8;

/** Accents and the dots of Arabic letters line up too, but not at one distance. */
const MAX_STEP_DEVIATION = 0.25;
const MIN_REGULAR_SHARE = 0.85;

function chainDots(dots: Component[], maxGap: number): Component[][] {
  const chains: Component[][] = [];
  let openChains: Component[][] = [];
  for (const dot of sortBy(dots, ({ bbox }) => bbox[0])) {
    openChains = openChains.filter((chain) => dot.bbox[0] - getLast(chain).bbox[2] <= maxGap);
    const alignedChain = openChains.find((chain) => getOverlapY(getLast(chain).bbox, dot.bbox) > 0);
    if (alignedChain) {
      alignedChain.push(dot);
    } else {
      chains.push([dot]);
      openChains.push(getLast(chains));
    }
  }
  return chains;
}

function isRegular(dots: Component[]): boolean {
  const steps = dots.slice(1).map(({ bbox }, index) => bbox[0] - dots[index].bbox[0]);
  const step = getMedian(steps);
  return (
    getShare(steps, (value) => Math.abs(value - step) <= MAX_STEP_DEVIATION * step) >=
    MIN_REGULAR_SHARE
  );
}

/** Returns the dots of each dotted or dashed line. Tesseract would read them as letters. */
export function findDottedRules(components: Component[], textHeight: number): Component[][] {
  const dots = components.filter(
    ({ bbox }) =>
      getBoxHeight(bbox) <= MAX_DOT_HEIGHT * textHeight &&
      getBoxWidth(bbox) <= MAX_DASH_WIDTH * textHeight,
  );
  return chainDots(dots, MAX_DOT_GAP * textHeight).filter(
    (chain) => chain.length >= MIN_DOT_COUNT && isRegular(chain),
  );
}
