import type { Block } from '../../../../src/domain/blocks';
import { containsPoint, getBoxCenter, mergeBoxes, type Box } from '../../../../src/domain/geometry';
import { isQuarterTurn } from '../../../layout/frames';
import { transformBox } from '../../read/matrix';
import { isObstacle, type Annotation } from '../annotations';
import { getBlockBox, type PageBackground, type PageSource } from '../pageBackground';
import { createTextFrame } from '../textFrame';
import type { Surroundings } from './stacks';

/** Text may grow until it is this share of the page's shorter side away from the edge. */
const PAGE_MARGIN_SHARE = 0.08;
const FOOTER_CLEARANCE_POINTS = 6;
const MIN_PROSE_LINE_COUNT = 3;

function listUprightBoxes(blocks: Block[], kind: Block['kind']): Box[] {
  return blocks
    .filter((block) => block.kind === kind && block.geometry?.angle === 0)
    .map(getBlockBox);
}

/** Tells a column of running text from one of labels or values. */
function holdsProse(column: Box, blocks: Block[]): boolean {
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
    .map((frame) => transformBox(frame.frameToDisplay, frame.box));
  const margin = PAGE_MARGIN_SHARE * Math.min(page.width, page.height);
  const innerPage: Box = [margin, margin, page.width - margin, page.height - margin];
  const bounds = mergeBoxes([innerPage, ...blocks.map(getBlockBox)]);
  const bodyBoxes = blocks.filter((block) => block.kind !== 'footer').map(getBlockBox);
  const bodyBottom = mergeBoxes([innerPage, ...bodyBoxes])[3];
  const footerTops = listUprightBoxes(blocks, 'footer').map(
    (box) => box[1] - FOOTER_CLEARANCE_POINTS,
  );
  return {
    fixedBoxes: [
      ...background.obstacles,
      ...keptBoxes,
      ...annotations.filter(isObstacle).map(({ box }) => box),
    ],
    bounds,
    bodyBounds: [bounds[0], bounds[1], bounds[2], Math.min(bodyBottom, ...footerTops)],
    columns: (layout?.columnGroups ?? [])
      .filter((group) => group.every((column) => holdsProse(column, blocks)))
      .flat(),
  };
}
