import type { Block } from '../../../../src/domain/blocks';
import { getBoxHeight, getBoxWidth, type Box, type Point } from '../../../../src/domain/geometry';
import { isSpaceless } from '../../../layout/blockText';
import { getAngleDifference } from '../transforms';
import type { Glyph, TextItem } from './contentItems';

interface Target {
  block: Block;
  box: Box;
  angle: number;
  /** The height of the line, across its reading direction. */
  thickness: number;
  /** True for a column of Chinese or Japanese, whose glyphs may be drawn upright, one by one. */
  isVerticalScript: boolean;
}

const ROW_HEIGHT_POINTS = 16;
const MAX_ROW_INDEX = 1000;
/** Includes trailing spaces, and marks that lie beside their letter. */
const TOLERANCE_PER_THICKNESS = 0.5;
/** A symbol beside the line, such as a check box, is not part of it. */
const LETTER_TOLERANCE_PER_THICKNESS = 0.15;
const MAX_ANGLE_DIFFERENCE_DEGREES = 8;
/** A larger glyph belongs to something drawn across the line, such as a watermark. */
const MAX_FONT_SIZE_PER_THICKNESS = 2.2;

function getRowIndex(y: number): number {
  return Math.max(0, Math.min(MAX_ROW_INDEX, Math.floor(y / ROW_HEIGHT_POINTS)));
}

function listTargets(block: Block): Target[] {
  if (!block.geometry) return [];
  const { lines, markerBox, angle } = block.geometry;
  const boxes = [...lines.map((line) => line.bbox), ...(markerBox ? [markerBox] : [])];
  const isSideways = getAngleDifference(angle % 180, 90) < 45;
  const isVerticalScript = angle === 90 && [...block.text].some(isSpaceless);
  return boxes.map((box) => {
    const extent = isSideways ? getBoxWidth(box) : getBoxHeight(box);
    return {
      block,
      box,
      angle,
      isVerticalScript,
      thickness: Math.max(extent, block.style.fontSize ?? 0),
    };
  });
}

function getDistance(box: Box, [x, y]: Point): number {
  return Math.max(box[0] - x, x - box[2], box[1] - y, y - box[3]);
}

function canContain(target: Target, item: TextItem): boolean {
  const hasSameAngle =
    item.isVertical ||
    (target.isVerticalScript && item.angle === 0) ||
    getAngleDifference(target.angle, item.angle) <= MAX_ANGLE_DIFFERENCE_DEGREES;
  return hasSameAngle && item.fontSize <= target.thickness * MAX_FONT_SIZE_PER_THICKNESS;
}

/** Returns the block that each glyph belongs to. Glyphs outside all blocks have no entry. */
export function findGlyphOwners(textItems: TextItem[], blocks: Block[]): Map<Glyph, Block> {
  const rows: Target[][] = [];
  for (const target of blocks.flatMap(listTargets)) {
    const tolerance = target.thickness * TOLERANCE_PER_THICKNESS;
    for (
      let row = getRowIndex(target.box[1] - tolerance);
      row <= getRowIndex(target.box[3] + tolerance);
      row++
    ) {
      (rows[row] ??= []).push(target);
    }
  }
  const owners = new Map<Glyph, Block>();
  for (const item of textItems) {
    for (const glyph of item.glyphs) {
      const toleranceShare =
        glyph.hasAdvance && !glyph.isBlank
          ? LETTER_TOLERANCE_PER_THICKNESS
          : TOLERANCE_PER_THICKNESS;
      let nearestDistance = Infinity;
      for (const target of rows[getRowIndex(glyph.center[1])] ?? []) {
        const distance = getDistance(target.box, glyph.center);
        const isNearest =
          distance < nearestDistance && distance <= target.thickness * toleranceShare;
        if (!isNearest || !canContain(target, item)) continue;
        nearestDistance = distance;
        owners.set(glyph, target.block);
      }
    }
  }
  return owners;
}
