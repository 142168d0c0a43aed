import { getBoxCenter, getBoxWidth } from '../../../../src/domain/geometry';
import { getMinimumLineHeight, layOutLines, type TextLine } from '../../../typesetting/lineLayout';
import type { TextFrame } from '../textFrame';
import type { Slot } from './stacks';

/** The lines of a translation, with their baselines in frame space. */
export interface SlotLayout {
  slot: Slot;
  scale: number;
  lines: TextLine[];
  firstBaseline: number;
  lineHeight: number;
}

const DEFAULT_LINE_HEIGHT_EM = 1.25;
const TIGHT_LINE_HEIGHT_EM = 1.15;
/** Tight spacing keeps this share of the gaps between blocks. */
const TIGHT_GAP_SHARE = 0.7;
/** This share of the space between paragraphs stays between their ink, however tall it is. */
const MIN_INK_GAP_SHARE = 1 / 3;
const MIN_GAP_EM = 0.08;
const TOLERANCE_POINTS = 0.05;
const CENTERING_TOLERANCE_EM = 0.35;

function interpolate(loose: number, tight: number, tightness: number): number {
  return loose + (Math.min(loose, tight) - loose) * tightness;
}

export function breakSlotLines({ flow, area }: Slot, scale: number): TextLine[] {
  const { paragraph, frame, alignment, firstLineIndent } = flow;
  return layOutLines(paragraph, {
    fontSize: frame.fontSize * scale,
    width: getBoxWidth(area),
    alignment,
    firstLineIndent,
  });
}

function chooseLineHeight(
  { flow: { frame } }: Slot,
  lines: TextLine[],
  scale: number,
  tightness: number,
): number {
  const looseHeight = getSourceLineHeight(frame);
  const tightHeight = TIGHT_LINE_HEIGHT_EM * frame.fontSize * scale;
  const scaledHeight = interpolate(looseHeight, looseHeight * scale, 0.5);
  return Math.max(interpolate(scaledHeight, tightHeight, tightness), getMinimumLineHeight(lines));
}

function getAscent({ lines }: SlotLayout): number {
  return lines[0].ascent;
}

/** From the first baseline to the bottom of the ink. */
function getDepth({ lines, lineHeight }: SlotLayout): number {
  return (lines.length - 1) * lineHeight + lines[lines.length - 1].descent;
}

/** Text that was centered in its cell stays centered; other text keeps its first baseline. */
function getPreferredBaseline(slot: Slot, lines: TextLine[], lineHeight: number): number {
  const { block, box, container, fontSize, lines: sourceLines } = slot.flow.frame;
  const first = sourceLines[0].baseline;
  const offCenter = Math.abs(getBoxCenter(box)[1] - getBoxCenter(container)[1]);
  if (!block.tableRef || offCenter > CENTERING_TOLERANCE_EM * fontSize) return first;
  const middle = (first + sourceLines[sourceLines.length - 1].baseline) / 2;
  return middle - ((lines.length - 1) * lineHeight) / 2;
}

export function layOutSlot(
  slot: Slot,
  lines: TextLine[],
  scale: number,
  tightness: number,
): SlotLayout {
  const lineHeight = chooseLineHeight(slot, lines, scale, tightness);
  return {
    slot,
    scale,
    lines,
    lineHeight,
    firstBaseline: getPreferredBaseline(slot, lines, lineHeight),
  };
}

function getSourceLineHeight({ lines, fontSize }: TextFrame): number {
  const lineHeight = (lines[lines.length - 1].baseline - lines[0].baseline) / (lines.length - 1);
  return lineHeight >= fontSize ? lineHeight : DEFAULT_LINE_HEIGHT_EM * fontSize;
}

/** Returns the smallest distance between the first baselines of two consecutive blocks. */
function getBaselineDistance(upper: SlotLayout, lower: SlotLayout, tightness: number): number {
  const upperFrame = upper.slot.flow.frame;
  const lowerFrame = lower.slot.flow.frame;
  const sourceDistance =
    lowerFrame.lines[0].baseline - upperFrame.lines[upperFrame.lines.length - 1].baseline;
  const sourceLineHeight = Math.min(
    getSourceLineHeight(upperFrame),
    getSourceLineHeight(lowerFrame),
  );
  // The space between paragraphs comes on top of the line height, which tall scripts increase.
  const paragraphSpace = (sourceDistance - sourceLineHeight) * Math.min(upper.scale, lower.scale);
  const keptSpace = interpolate(paragraphSpace, paragraphSpace * TIGHT_GAP_SHARE, tightness);
  const lineDistance = Math.min(upper.lineHeight, lower.lineHeight) + keptSpace;
  const inkDistance =
    upper.lines[upper.lines.length - 1].descent +
    MIN_GAP_EM * lower.lines[0].fontSize +
    getAscent(lower);
  return (
    (upper.lines.length - 1) * upper.lineHeight +
    Math.max(lineDistance, inkDistance + MIN_INK_GAP_SHARE * Math.max(0, keptSpace))
  );
}

/**
 * Moves the blocks of a stack as little as possible, first down and then up, so that they keep
 * their distance and their limits. Returns false if they do not fit.
 */
export function arrangeStack(layouts: SlotLayout[], tightness: number): boolean {
  const distances = layouts
    .slice(1)
    .map((layout, index) => getBaselineDistance(layouts[index], layout, tightness));
  layouts.forEach((layout, index) => {
    const belowPrevious =
      index > 0 ? layouts[index - 1].firstBaseline + distances[index - 1] : -Infinity;
    layout.firstBaseline = Math.max(
      layout.firstBaseline,
      layout.slot.top + getAscent(layout),
      belowPrevious,
    );
  });
  for (let index = layouts.length - 1; index >= 0; index--) {
    const layout = layouts[index];
    const aboveNext =
      index < distances.length ? layouts[index + 1].firstBaseline - distances[index] : Infinity;
    layout.firstBaseline = Math.min(
      layout.firstBaseline,
      layout.slot.bottom - getDepth(layout),
      aboveNext,
    );
  }
  return layouts.every(
    (layout) => layout.firstBaseline - getAscent(layout) >= layout.slot.top - TOLERANCE_POINTS,
  );
}
