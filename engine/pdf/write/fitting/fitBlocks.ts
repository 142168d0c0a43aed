/** Fits translations by free space first, then tighter spacing, a smaller font and narrower glyphs. */
import { groupBy } from '../../../layout/collections';
import { isQuarterTurn } from '../../../layout/frames';
import { condenseParagraph } from '../../../typesetting/condenseParagraph';
import { transformBox } from '../../read/matrix';
import { getBoxWithMarker } from '../textFrame';
import { arrangeStack, breakSlotLines, layOutSlot, type SlotLayout } from './stackLayout';
import { createStacks, type Slot, type Stack, type Surroundings } from './stacks';
import type { TextFlow } from './textFlow';

export interface FittedBlock extends SlotLayout {
  /** True if `lines` hold only the start of the translation. */
  hasOverflow: boolean;
  /** The horizontal scale of the glyphs, which applies on top of `scale`. */
  widthScale: number;
}

const MIN_SCALE = 0.7;
const SCALE_STEPS = [1, 0.95, 0.9, 0.85, 0.8, 0.75, MIN_SCALE];
const MAX_LABEL_LINE_COUNT = 2;
const MIN_FONT_SIZE_POINTS = 6;
const WIDTH_SCALE_STEPS = [0.95, 0.9, 0.85];
const TIGHTNESS_STEPS = [0, 0.25, 0.5, 0.75, 1];

function getStyleKey({ frame: { block, fontSize } }: TextFlow): string {
  const { bold, italic, color } = block.style;
  const role = block.kind === 'list_item' ? 'paragraph' : block.kind;
  return [role, block.tableRef?.table, Math.round(fontSize * 2), bold, italic, color].join();
}

function getSmallestScale({ frame }: TextFlow): number {
  return Math.min(1, Math.max(MIN_SCALE, MIN_FONT_SIZE_POINTS / frame.fontSize));
}

interface Scales {
  getScale(flow: TextFlow): number;
}

const SMALLEST_SCALES: Scales = { getScale: getSmallestScale };

/** The scale of each text style on a page. */
class StyleScales implements Scales {
  private readonly steps = new Map<string, number>();

  getScale(flow: TextFlow): number {
    return Math.max(getSmallestScale(flow), SCALE_STEPS[this.steps.get(getStyleKey(flow)) ?? 0]);
  }

  /** Returns false if all of `flows` have reached their smallest size. */
  reduceScales(flows: TextFlow[]): boolean {
    const keys = [...new Set(flows.map(getStyleKey))];
    const getStep = (key: string): number => this.steps.get(key) ?? 0;
    const lowestStep = Math.min(...keys.map(getStep));
    if (lowestStep === SCALE_STEPS.length - 1) return false;
    for (const key of keys) this.steps.set(key, Math.max(getStep(key), lowestStep + 1));
    return true;
  }
}

function layOutStack(slots: Slot[], scales: Scales, tightnessSteps: number[]): SlotLayout[] | null {
  const slotLines = slots.map((slot) => breakSlotLines(slot, scales.getScale(slot.flow)));
  for (const tightness of tightnessSteps) {
    const layouts = slots.map((slot, index) =>
      layOutSlot(slot, slotLines[index], scales.getScale(slot.flow), tightness),
    );
    if (arrangeStack(layouts, tightness)) return layouts;
  }
  return null;
}

function hasBrokenWord({ lines }: SlotLayout): boolean {
  return lines.some((line) => line.hasBrokenWord);
}

function listOversizedFlows({ slots }: Stack, scales: Scales): TextFlow[] {
  const layouts = layOutStack(slots, scales, [1]);
  const oversizedSlots = layouts?.filter(hasBrokenWord).map(({ slot }) => slot);
  return (oversizedSlots ?? slots).map((slot) => slot.flow);
}

/** Keeps as many lines as the slot holds, and always the first. */
function truncateSlot(slot: Slot, scale: number): FittedBlock {
  const allLines = breakSlotLines(slot, scale);
  let layout = layOutSlot(slot, allLines.slice(0, 1), scale, 1);
  if (!arrangeStack([layout], 1)) {
    const [{ ascent, descent }] = allLines;
    layout.firstBaseline = (slot.top + slot.bottom + ascent - descent) / 2;
  }
  for (let lineCount = 2; lineCount <= allLines.length; lineCount++) {
    const longer = layOutSlot(slot, allLines.slice(0, lineCount), scale, 1);
    if (!arrangeStack([longer], 1)) break;
    layout = longer;
  }
  return { ...layout, hasOverflow: layout.lines.length < allLines.length, widthScale: 1 };
}

function condenseSlot(slot: Slot, widthScale: number): Slot {
  const paragraph = condenseParagraph(slot.flow.paragraph, widthScale);
  return { ...slot, flow: { ...slot.flow, paragraph } };
}

/** Small print reaches `MIN_FONT_SIZE_POINTS` before `MIN_SCALE`, so it can still lose width. */
function fitCondensed(slots: Slot[], scales: Scales): FittedBlock[] | null {
  const smallestScale = Math.min(...slots.map(({ flow }) => scales.getScale(flow)));
  for (const widthScale of WIDTH_SCALE_STEPS.filter((step) => step * smallestScale >= MIN_SCALE)) {
    const condensedSlots = slots.map((slot) => condenseSlot(slot, widthScale));
    const layouts = layOutStack(condensedSlots, scales, TIGHTNESS_STEPS);
    if (!layouts || layouts.some(hasBrokenWord)) continue;
    return layouts.map((layout) => ({ ...layout, hasOverflow: false, widthScale }));
  }
  return null;
}

function fitStack(stack: Stack, scales: Scales): FittedBlock[] {
  const layouts = layOutStack(stack.slots, scales, TIGHTNESS_STEPS);
  const fittedBlocks = layouts?.map((layout) => ({ ...layout, hasOverflow: false, widthScale: 1 }));
  if (fittedBlocks && !fittedBlocks.some(hasBrokenWord)) return fittedBlocks;
  return (
    fitCondensed(stack.slots, scales) ??
    fittedBlocks ??
    stack.getSeparateSlots().map((slot) => truncateSlot(slot, scales.getScale(slot.flow)))
  );
}

/** `surroundings` are in display space. Text of another orientation counts as fixed. */
function createPageStacks(flows: TextFlow[], surroundings: Surroundings): Stack[] {
  return [...groupBy(flows, (flow) => flow.frame.angle)].flatMap(([angle, group]) => {
    const { displayToFrame } = group[0].frame;
    const otherBoxes = flows
      .filter(({ frame }) => frame.angle !== angle && isQuarterTurn(frame.angle))
      .map(({ frame }) => transformBox(frame.frameToDisplay, getBoxWithMarker(frame)));
    const fixedBoxes = isQuarterTurn(angle) ? [...surroundings.fixedBoxes, ...otherBoxes] : [];
    return createStacks(group, {
      fixedBoxes: fixedBoxes.map((box) => transformBox(displayToFrame, box)),
      bounds: transformBox(displayToFrame, surroundings.bounds),
      bodyBounds: transformBox(displayToFrame, surroundings.bodyBounds),
      columns: surroundings.columns.map((box) => transformBox(displayToFrame, box)),
    });
  });
}

/** A label that overflows at any size gains nothing from shrinking the other text of its style. */
function isOverflowingLabel({ slots }: Stack): boolean {
  const isLabel = slots.length === 1 && slots[0].flow.frame.lines.length <= MAX_LABEL_LINE_COUNT;
  return isLabel && truncateSlot(slots[0], getSmallestScale(slots[0].flow)).hasOverflow;
}

export function fitBlocks(flows: TextFlow[], surroundings: Surroundings): FittedBlock[] {
  const scales = new StyleScales();
  const overflowingLabels: FittedBlock[] = [];
  const stacks: Stack[] = [];
  for (const stack of createPageStacks(flows, surroundings)) {
    let oversizedFlows = listOversizedFlows(stack, scales);
    if (oversizedFlows.length > 0 && isOverflowingLabel(stack)) {
      overflowingLabels.push(...fitStack(stack, SMALLEST_SCALES));
      continue;
    }
    while (oversizedFlows.length > 0 && scales.reduceScales(oversizedFlows)) {
      oversizedFlows = listOversizedFlows(stack, scales);
    }
    stacks.push(stack);
  }
  return [...stacks.flatMap((stack) => fitStack(stack, scales)), ...overflowingLabels];
}
