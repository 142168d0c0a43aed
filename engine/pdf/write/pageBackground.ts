import type { Block, PageLayout } from '../../../src/domain/blocks';
import type { Box } from '../../../src/domain/geometry';
import type { Direction } from '../../../src/domain/languages';
import type { Content, ContentItem, Glyph } from './content/contentItems';
import type { PageMirror } from './pageMirror';
import type { SourcePage } from './sourcePage';

/** A page whose blocks in `replacedBlocks` are about to be removed. */
export interface PageSource {
  page: SourcePage;
  pageIndex: number;
  content: Content;
  items: ContentItem[];
  layout: PageLayout | null;
  blocks: Block[];
  direction: Direction;
  replacedBlocks: Set<Block>;
  /** The other blocks, each with the box that it moves with. */
  keptBoxes: Map<Block, Box>;
  glyphOwners: Map<Glyph, Block>;
}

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
  const [left, top, right, bottom] = bbox ?? [0, 0, 0, 0];
  const marker = geometry?.markerBox ?? [left, top, right, bottom];
  return [
    Math.min(left, marker[0]),
    Math.min(top, marker[1]),
    Math.max(right, marker[2]),
    Math.max(bottom, marker[3]),
  ];
}
