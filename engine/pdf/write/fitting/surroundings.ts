import type { Block } from '../../../../src/domain/blocks';
import { containsPoint, getBoxCenter, mergeBoxes, type Box } from '../../../../src/domain/geometry';
import { isQuarterTurn } from '../../../layout/frames';
import { getWeightedMode } from '../../../layout/statistics';
import { createRotation, transformBox } from '../../read/matrix';
import { isObstacle, type Annotation } from '../annotations';
import { getBlockBox, type PageBackground } from '../pageBackground';
import type { PageSource } from '../pageSource';
import { createTextFrame, getBoxWithMarker } from '../textFrame';
import type { Surroundings } from './stacks';

/** Text may grow until it is this share of the page's shorter side away from the edge. */
const PAGE_MARGIN_SHARE = 0.08;
const FOOTER_CLEARANCE_POINTS = 6;
const MIN_PROSE_LINE_COUNT = 3;

/** Cuts `bounds` off above the footer, at the side that is the bottom for the page's main text. */
function getBodyBounds(blocks: Block[], innerPage: Box, bounds: Box): Box {
  const getAngle = (block: Block): number => block.geometry?.angle ?? 0;
  const mainAngle = getWeightedMode(blocks, getAngle, ({ text }) => text.length);
  const angle = isQuarterTurn(mainAngle) ? mainAngle : 0;
  const toUpright = (box: Box): Box => transformBox(createRotation(-angle), box);
  const bodyBoxes = blocks.filter((block) => block.kind !== 'footer').map(getBlockBox);
  const bodyBottom = toUpright(mergeBoxes([innerPage, ...bodyBoxes]))[3];
  const footerTops = blocks
    .filter((block) => block.kind === 'footer' && getAngle(block) === angle)
    .map((block) => toUpright(getBlockBox(block))[1] - FOOTER_CLEARANCE_POINTS);
  const [left, top, right] = toUpright(bounds);
  return transformBox(createRotation(angle), [
    left,
    top,
    right,
    Math.min(bodyBottom, ...footerTops),
  ]);
}

/** Distinguishes a column of running text from one of labels or values. */
function containsProse(column: Box, blocks: Block[]): boolean {
  return blocks.some(
    (block) =>
      (block.geometry?.lines.length ?? 0) >= MIN_PROSE_LINE_COUNT &&
      containsPoint(column, getBoxCenter(getBlockBox(block))),
  );
}

/** Returns, in display space, what the translations of a page must keep clear of. */
export function describeSurroundings(
  source: PageSource,
  background: PageBackground,
  annotations: Annotation[],
): Surroundings {
  const { page, blocks, layout } = source;
  const keptBoxes = [...source.keptBoxes.keys()]
    .flatMap((block) => createTextFrame(block) ?? [])
    .filter((frame) => isQuarterTurn(frame.angle))
    .map((frame) => transformBox(frame.frameToDisplay, getBoxWithMarker(frame)));
  const margin = PAGE_MARGIN_SHARE * Math.min(page.width, page.height);
  const innerPage: Box = [margin, margin, page.width - margin, page.height - margin];
  const bounds = mergeBoxes([innerPage, ...blocks.map(getBlockBox)]);
  return {
    fixedBoxes: [
      ...background.obstacles,
      ...keptBoxes,
      ...annotations.filter(isObstacle).map(({ box }) => box),
    ],
    bounds,
    bodyBounds: getBodyBounds(blocks, innerPage, bounds),
    columns: (layout?.columnGroups ?? [])
      .filter((group) => group.every((column) => containsProse(column, blocks)))
      .flat(),
  };
}
