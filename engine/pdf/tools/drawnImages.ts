import { PDFRawStream, type PDFPage } from 'pdf-lib';

import type { Size } from '../../../src/domain/geometry';
import { lookUp, lookUpDictionary } from '../objects/dictionaries';
import type { Content } from '../write/content/contentItems';
import { describePage, interpretPage } from '../write/sourcePage';

/** The largest size in points at which each image is drawn, along the image's own axes. */
export type DrawnSizes = Map<PDFRawStream, Size>;

function measureImages({ items, resources }: Content, sizes: DrawnSizes): void {
  for (const item of items) {
    if (item.kind === 'form') measureImages(item.content, sizes);
    if (item.kind !== 'image' || item.operation.operator !== 'Do') continue;
    const image = lookUp(
      lookUpDictionary(resources, 'XObject'),
      String(item.operation.operands[0]),
    );
    if (!(image instanceof PDFRawStream)) continue;
    const [a, b, c, d] = item.matrix;
    const known = sizes.get(image);
    sizes.set(image, {
      width: Math.max(known?.width ?? 0, Math.hypot(a, b)),
      height: Math.max(known?.height ?? 0, Math.hypot(c, d)),
    });
  }
}

/** Adds the images that `page` draws to `sizes`. */
export function measureDrawnImages(page: PDFPage, sizes: DrawnSizes): void {
  measureImages(interpretPage(describePage(page)), sizes);
}
