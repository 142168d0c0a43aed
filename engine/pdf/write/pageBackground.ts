import type { Block } from '../../../src/domain/blocks';
import { mergeBoxes, type Box } from '../../../src/domain/geometry';
import type { PageMirror } from './pageMirror';

/** What stays of a page under its translations. Boxes are in display space, before mirroring. */
export interface PageBackground {
  /** What translations must not cover. */
  obstacles: Box[];
  /** Returns what must not be flipped. */
  findRigidBoxes(): Box[];
  /** The measured colors of scanned text. */
  inkColors: Map<Block, string>;
  /** Replaces the page's content with the background. */
  write(mirror: PageMirror): Promise<void>;
}

/** Includes the list marker. */
export function getBlockBox({ bbox, geometry }: Block): Box {
  const textBox = bbox ?? [0, 0, 0, 0];
  return geometry?.markerBox ? mergeBoxes([textBox, geometry.markerBox]) : textBox;
}
