import type { Block } from '../../../../src/domain/blocks';
import { padBox, type Box } from '../../../../src/domain/geometry';
import { containsBox } from '../../../layout/boxes';
import { BULLET_SYMBOLS } from '../../read/drawnBullets';
import type { PaintItem } from './contentItems';

const SYMBOLS = new Set(Object.values(BULLET_SYMBOLS));
const TOLERANCE_POINTS = 0.5;

/** In a table cell, a header or a footer, the bullet is the first word of the text. */
function findBulletBox({ text, style, geometry }: Block): Box | undefined {
  if (SYMBOLS.has(style.listMarker ?? '')) return geometry?.markerBox;
  return SYMBOLS.has(text[0]) ? geometry?.lines[0]?.words[0]?.bbox : undefined;
}

/** Returns the block of each path that was read as its bullet. */
export function findBulletOwners(paints: PaintItem[], blocks: Block[]): Map<PaintItem, Block> {
  const owners = new Map<PaintItem, Block>();
  for (const block of blocks) {
    const bulletBox = findBulletBox(block);
    if (!bulletBox) continue;
    const bounds = padBox(bulletBox, TOLERANCE_POINTS);
    for (const item of paints) {
      if (item.kind === 'path' && containsBox(bounds, item.box)) owners.set(item, block);
    }
  }
  return owners;
}
