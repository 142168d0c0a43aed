import type { Block } from '../../../src/domain/blocks';
import { getBoxHeight, type Box } from '../../../src/domain/geometry';
import { transformBox } from '../read/matrix';
import { createTextFrame } from './textFrame';

const MAX_THICKNESS_EM = 0.15;
const MAX_OFFSET_EM = 0.35;
const MAX_OVERHANG_EM = 0.6;

/** Returns a test for the rules that underline text of `blocks`, which go away with that text. */
export function createUnderlineTest(blocks: Iterable<Block>): (rule: Box) => boolean {
  const frames = [...blocks]
    .filter((block) => block.codes.some(({ style }) => style?.underline || style?.linkUrl))
    .flatMap((block) => createTextFrame(block) ?? []);
  return (rule) =>
    frames.some(({ displayToFrame, lines, fontSize }) => {
      const box = transformBox(displayToFrame, rule);
      const overhang = MAX_OVERHANG_EM * fontSize;
      if (getBoxHeight(box) > Math.max(2, MAX_THICKNESS_EM * fontSize)) return false;
      return lines.some(({ left, right, baseline }) => {
        const isBelowBaseline = box[3] >= baseline && box[1] <= baseline + MAX_OFFSET_EM * fontSize;
        return isBelowBaseline && box[0] >= left - overhang && box[2] <= right + overhang;
      });
    });
}
