import { getBoxCenter, type Box } from '../../../../src/domain/geometry';
import { getOverlapY } from '../../../layout/boxes';
import { getBlockBox } from '../pageBackground';
import type { PageSource } from '../pageSource';
import type { TextFrame } from '../textFrame';

/** A gap of this width still reads as the end of a cell. */
const MIN_CELL_GAP_EM = 1.5;

/**
 * Returns the container of `frame`. That of a one-line cell extends over the blank part of its row,
 * as in a spreadsheet. Rules are obstacles, so the text of a ruled cell still stays inside it.
 */
export function findWidthLimits(
  { block, angle, lines, container, box, fontSize }: TextFrame,
  { layout, blocks, keptBoxes }: PageSource,
): Box {
  const table = layout?.tables.find((candidate) => candidate.table === block.tableRef?.table);
  if (!table || angle !== 0 || lines.length > 1) return container;
  const [centerX] = getBoxCenter(box);
  const gap = MIN_CELL_GAP_EM * fontSize;
  let [left, , right] = table.bbox;
  for (const neighbor of blocks) {
    const neighborBox = keptBoxes.get(neighbor) ?? getBlockBox(neighbor);
    if (neighbor === block || getOverlapY(neighborBox, box) <= 0) continue;
    if (neighborBox[0] > centerX) right = Math.min(right, neighborBox[0] - gap);
    else left = Math.max(left, neighborBox[2] + gap);
  }
  return [Math.min(container[0], left), container[1], Math.max(container[2], right), container[3]];
}
