import { getBoxCenter, getBoxWidth, type Box } from '../../../src/domain/geometry';
import { layOutLines, type TextLine } from '../../typesetting/lineLayout';
import { multiplyMatrices, transformBox, transformPoint } from '../read/matrix';
import { MIN_BACKDROP_WIDTH_SHARE } from './backdrops';
import type { FittedBlock } from './fitting/fitBlocks';
import type { Slot } from './fitting/stacks';
import { getParagraphWidth, type TextFlow } from './fitting/textFlow';
import { getBlockBox } from './pageBackground';
import type { PageMirror } from './pageMirror';
import { getBoxWithMarker, NOMINAL_ASCENT_EM, NOMINAL_DESCENT_EM } from './textFrame';

/** A line in frame space; `left` is the edge that its own `x` counts from. */
export interface PositionedLine {
  line: TextLine;
  left: number;
  baseline: number;
}

const MARKER_GAP_EM = 0.25;

/** The marker stands before the start of the text, as far from it as in the source. */
function positionMarker(
  { marker, frame, paragraph }: TextFlow,
  first: PositionedLine,
): PositionedLine[] {
  const { markerBox, lines } = frame;
  if (!marker || !markerBox) return [];
  const { fontSize } = first.line;
  return layOutLines(marker, { fontSize, width: Infinity }).map((line) => {
    const sourceDistance = Math.max(lines[0].left - markerBox[0], markerBox[2] - lines[0].right);
    const distance = Math.max(sourceDistance, line.width + MARKER_GAP_EM * fontSize);
    const textLeft = first.left + first.line.x;
    const left =
      paragraph.direction === 'ltr'
        ? textLeft - distance
        : textLeft + first.line.width + distance - line.width;
    return { line, left, baseline: first.baseline };
  });
}

/** Fills the rest of the last line with dots. */
function positionLeader(
  { leader }: TextFlow,
  last: PositionedLine,
  width: number,
): PositionedLine[] {
  if (!leader) return [];
  const { fontSize } = last.line;
  const dotCount = Math.floor((width - last.line.width) / getParagraphWidth(leader, fontSize));
  const clusters = Array.from({ length: dotCount }, () => leader.clusters).flat();
  return layOutLines({ ...leader, clusters }, { fontSize, width, alignment: 'end' }).map(
    (line) => ({ ...last, line }),
  );
}

/** Returns the center of the text after a reflection within its column, for a page that is not mirrored there. */
function reflectInColumn(
  { flow, area, column }: Slot,
  region: Box | undefined,
  pageBox: Box,
): number {
  // In a figure, text stays at the point that it labels.
  const isInFigure =
    region && getBoxWidth(region) < MIN_BACKDROP_WIDTH_SHARE * getBoxWidth(pageBox);
  const [left, , right] = isInFigure ? getBoxWithMarker({ ...flow.frame, box: area }) : column;
  return left + right - getBoxCenter(area)[0];
}

/** Returns the box of the text on the written page, in frame space. */
function moveTextBox(
  { slot, lines, firstBaseline, lineHeight }: FittedBlock,
  mirror: PageMirror,
  pageBox: Box,
): Box {
  const { flow, area } = slot;
  const { frameToDisplay, displayToFrame, direction, block } = flow.frame;
  const blockBox = getBlockBox(block);
  const transform = multiplyMatrices(
    multiplyMatrices(frameToDisplay, mirror.getShapeTransform(blockBox)),
    displayToFrame,
  );
  const { fontSize } = lines[0];
  const top = firstBaseline - NOMINAL_ASCENT_EM * fontSize;
  const bottom = firstBaseline + (lines.length - 1) * lineHeight + NOMINAL_DESCENT_EM * fontSize;
  const isReflected = transform[0] * transform[3] - transform[1] * transform[2] < 0;
  const changesSides = !isReflected && direction !== flow.paragraph.direction;
  const centerX = changesSides
    ? reflectInColumn(slot, mirror.findRegion(blockBox), pageBox)
    : getBoxCenter(area)[0];
  const [x, y] = transformPoint(transform, [centerX, (top + bottom) / 2]);
  const width = getBoxWidth(area);
  const [pageLeft, , pageRight] = transformBox(displayToFrame, pageBox);
  // A label that has outgrown its figure must not leave the page with it.
  const left = Math.max(pageLeft, Math.min(x - width / 2, pageRight - width));
  return [left, y - (bottom - top) / 2, left + width, y + (bottom - top) / 2];
}

/** Returns the positions on the written page of the list marker, text and leader of `block`. */
export function positionLines(
  block: FittedBlock,
  mirror: PageMirror,
  pageBox: Box,
): Record<'marker' | 'text' | 'leader', PositionedLine[]> {
  const { slot, lines, lineHeight } = block;
  const box = moveTextBox(block, mirror, pageBox);
  const firstBaseline = box[1] + NOMINAL_ASCENT_EM * lines[0].fontSize;
  const positioned = lines.map((line, index) => ({
    line,
    left: box[0],
    baseline: firstBaseline + index * lineHeight,
  }));
  return {
    marker: positionMarker(slot.flow, positioned[0]),
    text: positioned,
    leader: positionLeader(slot.flow, positioned[positioned.length - 1], getBoxWidth(box)),
  };
}
