/** The background of a born-digital page: its own content, without the translated glyphs. */
import type { Block } from '../../../src/domain/blocks';
import {
  containsPoint,
  getBoxCenter,
  getBoxHeight,
  padBox,
  type Box,
} from '../../../src/domain/geometry';
import { containsBox } from '../../layout/boxes';
import { findBackdrops } from './backdrops';
import { clusterBoxes } from './clusterBoxes';
import { findBulletOwners } from './content/bulletOwners';
import { isPaint, isText, type Glyph, type PaintItem, type TextItem } from './content/contentItems';
import { findHiddenGlyphs } from './content/hiddenGlyphs';
import { rewriteContent } from './content/rewriteContent';
import { createDecorationTest } from './decorations';
import { extendFigures, findDrawings, isThin } from './figures';
import { getBlockBox, type PageBackground } from './pageBackground';
import type { PageSource } from './pageSource';
import type { PageMirror } from './pageMirror';
import { replaceContent } from './sourcePage';
import { IDENTITY } from './transforms';
import type { WriterSession } from './writerSession';

/** The content, besides the glyphs of blocks, that does not simply move with the page. */
interface SpecialContent {
  decorations: Set<PaintItem>;
  bulletOwners: Map<PaintItem, Block>;
  hiddenGlyphs: Set<Glyph>;
  unownedClusters: Box[];
}

const FORMULA_TOLERANCE_POINTS = 4;
const GLYPH_RADIUS_EM = 0.4;

function listEdges([left, top, right, bottom]: Box): Box[] {
  return [
    [left, top, right, top],
    [left, bottom, right, bottom],
    [left, top, left, bottom],
    [right, top, right, bottom],
  ];
}

function getGlyphBox({ center: [x, y] }: Glyph, item: TextItem): Box {
  return padBox([x, y, x, y], GLYPH_RADIUS_EM * item.fontSize);
}

/** Groups the glyphs outside all blocks, so that a word among them moves as a whole. */
function clusterUnownedGlyphs({ items, glyphOwners }: PageSource, hiddenGlyphs: Set<Glyph>): Box[] {
  const isUnowned = (glyph: Glyph): boolean =>
    !glyphOwners.has(glyph) && !glyph.isBlank && !hiddenGlyphs.has(glyph);
  const boxes = items
    .filter(isText)
    .flatMap((item) => item.glyphs.filter(isUnowned).map((glyph) => getGlyphBox(glyph, item)));
  return clusterBoxes(boxes, (box) => getBoxHeight(box) / 2);
}

/** A white fill is an edge only inside a tinted panel. */
function listObstacles(paints: PaintItem[], containsText: (box: Box) => boolean): Box[] {
  const tintedBoxes: Box[] = [];
  return paints.flatMap((item) => {
    const isWhite = item.kind === 'path' && item.paint === 'whiteFill';
    if (isWhite && !tintedBoxes.some((tinted) => containsBox(tinted, item.box))) return [];
    if (isThin(item.box) || !containsText(item.box)) return [item.box];
    if (!isWhite && item.kind !== 'image') tintedBoxes.push(item.box);
    return listEdges(item.box);
  });
}

function writeVectorBackground(
  source: PageSource,
  { decorations, bulletOwners, hiddenGlyphs, unownedClusters }: SpecialContent,
  mirror: PageMirror,
): void {
  const { glyphOwners } = source;
  const unownedTransforms = unownedClusters.map((cluster) => mirror.getRigidTransform(cluster));
  const blockTransforms = new Map(
    [...source.keptBoxes].map(([block, box]) => [block, mirror.getRigidTransform(box)]),
  );
  const rewritten = rewriteContent(source.content, {
    pageTransform: mirror.reflection,
    getGlyphTransform(glyph) {
      const owner = glyphOwners.get(glyph);
      if (owner) return blockTransforms.get(owner) ?? null;
      // Hidden source text would only show up in searches, or move out from under its cover.
      if (hiddenGlyphs.has(glyph)) return null;
      if (mirror.reflection === IDENTITY) return IDENTITY;
      const index = unownedClusters.findIndex((cluster) => containsPoint(cluster, glyph.center));
      return unownedTransforms[index] ?? null;
    },
    getPaintTransform(item) {
      const owner = bulletOwners.get(item);
      if (owner) return blockTransforms.get(owner) ?? null;
      if (decorations.has(item)) return null;
      return item.kind === 'image'
        ? mirror.getRigidTransform(item.box)
        : mirror.getShapeTransform(item.box);
    },
    getAreaTransform: (box) => mirror.getShapeTransform(box),
  });
  replaceContent(source.page.pdfPage, rewritten);
}

export async function createVectorBackground(
  session: WriterSession,
  source: PageSource,
): Promise<PageBackground> {
  const { blocks, items, layout, replacedBlocks } = source;
  const textCenters = blocks.map((block) =>
    getBoxCenter(block.geometry?.lines[0]?.bbox ?? getBlockBox(block)),
  );
  const containsText = (box: Box): boolean =>
    textCenters.some((center) => containsPoint(box, center));
  const isDecoration = createDecorationTest(replacedBlocks);
  const allPaints = items.filter(isPaint).filter(({ box }) => box[0] <= box[2] && box[1] <= box[3]);
  const decorations = new Set(
    allPaints.filter((item) => item.kind === 'path' && isDecoration(item.box)),
  );
  const bulletOwners = findBulletOwners(allPaints, blocks);
  const paints = allPaints.filter((item) => !decorations.has(item) && !bulletOwners.has(item));
  const images = paints
    .filter(({ kind, box }) => kind === 'image' && !isThin(box))
    .map(({ box }) => box);
  const formulas = blocks
    .filter((block) => !block.isTranslatable && !block.tableRef)
    .map(getBlockBox);
  const paths = paints.filter((item) => item.kind === 'path');
  const backdrops = await findBackdrops(session, source, images);
  const hiddenGlyphs = findHiddenGlyphs(items, (glyph) => !source.glyphOwners.has(glyph));
  const unownedClusters = clusterUnownedGlyphs(source, hiddenGlyphs);
  return {
    obstacles: [
      ...(layout?.graphics ?? []),
      ...unownedClusters,
      ...listObstacles(paints, containsText),
    ],
    findRigidBoxes: () => [
      ...images.filter((image) => !backdrops.has(image)),
      ...extendFigures(
        findDrawings(paths, containsText),
        paths.map(({ box }) => box),
        blocks,
      ),
      ...clusterBoxes(formulas, () => FORMULA_TOLERANCE_POINTS),
    ],
    inkColors: new Map(),
    write: async (mirror) =>
      writeVectorBackground(
        source,
        { decorations, bulletOwners, hiddenGlyphs, unownedClusters },
        mirror,
      ),
  };
}
