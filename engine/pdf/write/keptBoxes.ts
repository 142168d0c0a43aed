import type { Block } from '../../../src/domain/blocks';
import { hasLetters } from '../../../src/domain/direction';
import type { Box } from '../../../src/domain/geometry';
import { groupBy, sortBy, splitBefore } from '../../layout/collections';
import { createRotation, transformBox } from '../read/matrix';
import { getBlockBox } from './pageBackground';
import { hasLeader } from './textFrame';

const MAX_EDGE_STEP_POINTS = 1.5;

interface NumberCell {
  block: Block;
  angle: number;
  /** In frame space. */
  box: Box;
}

function isNumberCell({ tableRef, text }: Block): boolean {
  return tableRef !== null && !hasLetters(text);
}

function toNumberCell(block: Block): NumberCell {
  const angle = block.geometry?.angle ?? 0;
  return { block, angle, box: transformBox(createRotation(-angle), getBlockBox(block)) };
}

/** Returns the cells of a column that share their right edge, if most do. */
function listFlushRightGroups(column: Block[]): NumberCell[][] {
  const cells = sortBy(column.map(toNumberCell), ({ box }) => box[2]);
  const groups = splitBefore(
    cells,
    (cell, previous) => cell.box[2] - previous.box[2] > MAX_EDGE_STEP_POINTS,
  );
  return groups.filter((group) => group.length > cells.length / 2);
}

/**
 * Returns the box with which each untranslated block moves when its page is mirrored. Numbers read
 * from the left in every language, so a flush-right column moves as one and its digits stay in line.
 */
export function getKeptBoxes(keptBlocks: Block[], replacedBlocks: Block[]): Map<Block, Box> {
  // The dots of a table of contents end at their number, which therefore cannot shift.
  const leaderTables = new Set(
    replacedBlocks.filter(hasLeader).map(({ tableRef }) => tableRef?.table),
  );
  const boxes = new Map(keptBlocks.map((block) => [block, getBlockBox(block)]));
  const columns = groupBy(
    keptBlocks.filter((block) => isNumberCell(block) && !leaderTables.has(block.tableRef?.table)),
    ({ tableRef }) => `${tableRef?.table} ${tableRef?.col} ${tableRef?.colSpan}`,
  );
  for (const group of [...columns.values()].flatMap(listFlushRightGroups)) {
    const left = Math.min(...group.map(({ box }) => box[0]));
    for (const { block, angle, box } of group) {
      const [containerLeft] = transformBox(
        createRotation(-angle),
        block.geometry?.container ?? box,
      );
      boxes.set(
        block,
        transformBox(createRotation(angle), [
          Math.max(left, containerLeft),
          box[1],
          box[2],
          box[3],
        ]),
      );
    }
  }
  return boxes;
}
