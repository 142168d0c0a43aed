/**
 * When the reading direction changes, the whole page is reflected: columns, tables with their
 * rules and fills, headers and form fields. Pictures, drawings and remaining text are rigid: they
 * move to their reflected position without being flipped.
 */
import type { Block } from '../../../src/domain/blocks';
import { getBoxCenter, padBox, type Box } from '../../../src/domain/geometry';
import type { Direction } from '../../../src/domain/languages';
import { containsBox } from '../../layout/boxes';
import { getDominantDirection } from '../../layout/segment';
import { getWeightedMode } from '../../layout/statistics';
import { transformPoint, type Matrix } from '../read/matrix';
import { clusterBoxes } from './clusterBoxes';
import { splitIntoWords } from './textFrame';
import { createTranslation, IDENTITY } from './transforms';

const REGION_TOLERANCE_POINTS = 2;
const REGION_OVERLAP_POINTS = -0.5;

export class PageMirror {
  readonly rigidRegions: Box[];

  /** With the identity as `reflection`, nothing moves. */
  constructor(
    readonly reflection: Matrix,
    rigidBoxes: Box[],
  ) {
    this.rigidRegions = clusterBoxes(rigidBoxes, () => REGION_OVERLAP_POINTS);
  }

  /** For rules, fills and translations, which are reflected unless they are part of a picture. */
  getShapeTransform(box: Box): Matrix {
    const region = this.findRegion(box);
    return region ? this.createMove(region) : this.reflection;
  }

  /** For anything that must not be flipped. */
  getRigidTransform(box: Box): Matrix {
    return this.createMove(this.findRegion(box) ?? box);
  }

  /** Returns the rigid region that holds `box`. */
  findRegion(box: Box): Box | undefined {
    const inner = padBox(box, -REGION_TOLERANCE_POINTS);
    return this.rigidRegions.find((region) => containsBox(region, inner));
  }

  private createMove(box: Box): Matrix {
    if (this.reflection === IDENTITY) return IDENTITY;
    const center = getBoxCenter(box);
    const [x, y] = transformPoint(this.reflection, center);
    return createTranslation(x - center[0], y - center[1]);
  }
}

function getTextLength(block: Block): number {
  return block.text.length;
}

export function getSourceDirection(blocks: Block[]): Direction {
  return getDominantDirection(blocks.flatMap(splitIntoWords), 'ltr');
}

/** Returns the reflection of `area` along the reading direction, or the identity if that stays. */
export function chooseReflection(blocks: Block[], targetDirection: Direction, area: Box): Matrix {
  if (getSourceDirection(blocks) === targetDirection) return IDENTITY;
  const isSideways = getWeightedMode(
    blocks,
    (block) => (block.geometry?.angle ?? 0) % 180 === 90,
    getTextLength,
  );
  return isSideways ? [1, 0, 0, -1, 0, area[1] + area[3]] : [-1, 0, 0, 1, area[0] + area[2], 0];
}
