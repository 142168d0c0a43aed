import type { PDFPage } from 'pdf-lib';

import type { Block, BlockPair, PageLayout, TranslatedPage } from '../../../src/domain/blocks';
import { getBoxArea, type Box } from '../../../src/domain/geometry';
import type { Direction } from '../../../src/domain/languages';
import {
  flattenItems,
  isInvisibleText,
  isText,
  type Content,
  type ContentItem,
  type Glyph,
  type TextItem,
} from './content/contentItems';
import { findGlyphOwners } from './content/glyphOwners';
import { getKeptBoxes } from './keptBoxes';
import { getSourceDirection } from './pageMirror';
import { describePage, interpretPage, type SourcePage } from './sourcePage';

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

const MIN_SCAN_AREA_SHARE = 0.5;
/** With fewer visible glyphs for each recognized character, the text is part of a picture. */
const MIN_VISIBLE_GLYPH_SHARE = 0.5;

export function readPageSource(
  pdfPage: PDFPage,
  { pageIndex, layout, pairs }: TranslatedPage,
  replacedPairs: BlockPair[],
): PageSource {
  const page = describePage(pdfPage);
  const content = interpretPage(page);
  const items = flattenItems(content);
  const blocks = pairs.map((pair) => pair.source);
  const replacedBlocks = new Set(replacedPairs.map((pair) => pair.source));
  const glyphOwners = findGlyphOwners(items.filter(isText), blocks);
  return {
    page,
    pageIndex,
    content,
    items,
    layout,
    blocks,
    direction: getSourceDirection(blocks),
    replacedBlocks,
    keptBoxes: getKeptBoxes(
      blocks.filter((block) => !replacedBlocks.has(block)),
      [...replacedBlocks],
    ),
    glyphOwners,
  };
}

/** Leaves out an OCR layer, whether it is invisible or lies under the scanned image. */
export function findVisibleText({ items, page }: PageSource): Set<TextItem> {
  const isScanImage = (item: ContentItem): boolean =>
    item.kind === 'image' && getBoxArea(item.box) >= MIN_SCAN_AREA_SHARE * getBoxArea(page.box);
  const uncoveredItems = items.slice(items.map(isScanImage).lastIndexOf(true) + 1);
  return new Set(uncoveredItems.filter(isText).filter((item) => !isInvisibleText(item)));
}

/** False for born-digital text, also where it had to be read by OCR because it is undecodable. */
export function isScanned(source: PageSource): boolean {
  const { blocks, glyphOwners } = source;
  if (blocks.every((block) => block.ocrSource === 'native')) return false;
  const glyphs = [...findVisibleText(source)].flatMap((item) => item.glyphs);
  const characterCount = blocks.reduce(
    (count, block) => count + block.text.replace(/\s/g, '').length,
    0,
  );
  return (
    glyphs.filter((glyph) => glyphOwners.has(glyph)).length <
    MIN_VISIBLE_GLYPH_SHARE * characterCount
  );
}

/** Returns the opacity of each block's most opaque glyph, since hidden text may overlap a block. */
export function getBlockOpacities({ items, glyphOwners }: PageSource): Map<Block, number> {
  const opacities = new Map<Block, number>();
  for (const { glyphs, opacity } of items.filter(isText)) {
    for (const glyph of glyphs) {
      const block = glyphOwners.get(glyph);
      if (block?.ocrSource !== 'native') continue;
      opacities.set(block, Math.max(opacity, opacities.get(block) ?? 0));
    }
  }
  return opacities;
}
