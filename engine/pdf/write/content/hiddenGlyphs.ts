import { containsPoint, type Box } from '../../../../src/domain/geometry';
import { isInvisibleText, isText, type ContentItem, type Glyph } from './contentItems';

function isCover(item: ContentItem): item is ContentItem & { box: Box } {
  return item.kind === 'path' && item.isOpaqueRectangle;
}

/**
 * Returns those glyphs that pass `isCandidate` and cannot be seen: unpainted, transparent, on a
 * hidden layer, clipped away, outside the page, or under a rectangle that is drawn later.
 */
export function findHiddenGlyphs(
  items: ContentItem[],
  isCandidate: (glyph: Glyph) => boolean,
): Set<Glyph> {
  const hiddenGlyphs = new Set<Glyph>();
  const laterCovers: Box[] = [];
  for (const item of [...items].reverse()) {
    if (isCover(item)) laterCovers.push(item.box);
    if (!isText(item)) continue;
    const isUnpainted = isInvisibleText(item) || item.opacity === 0;
    for (const glyph of item.glyphs.filter(isCandidate)) {
      const isHidden =
        isUnpainted ||
        !containsPoint(item.clipBox, glyph.center) ||
        laterCovers.some((cover) => containsPoint(cover, glyph.center));
      if (isHidden) hiddenGlyphs.add(glyph);
    }
  }
  return hiddenGlyphs;
}
