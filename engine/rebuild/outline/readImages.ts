import type { TranslatedPage } from '../../../src/domain/blocks';
import {
  containsPoint,
  getBoxCenter,
  getBoxHeight,
  getBoxWidth,
  intersectsBox,
  scaleBox,
  type Box,
} from '../../../src/domain/geometry';
import type { RgbaImage } from '../../../src/domain/images';
import type { OpenedDocument } from '../../document/openedDocument';
import type { EngineRuntime } from '../../runtime';
import type { OutlineImage } from './outline';

export interface PageImage extends OutlineImage {
  /** The image precedes the page's block at this index. */
  blockIndex: number;
}

/** In points. Smaller graphics are bullets, check boxes and rules. */
const MIN_GRAPHIC_SIDE = 28;
const MAX_CAPTION_DISTANCE = 48;
const MAX_CENTERING_ERROR = 36;
const MAX_GRAPHIC_COUNT = 24;
const PAGE_RENDER_WIDTH_PIXELS = 1500;

function cropImage({ data, width }: RgbaImage, [left, top, right, bottom]: number[]): RgbaImage {
  const rowBytes = (right - left) * 4;
  const cropped = new Uint8Array(rowBytes * (bottom - top));
  for (let y = top; y < bottom; y++) {
    const start = (y * width + left) * 4;
    cropped.set(data.subarray(start, start + rowBytes), (y - top) * rowBytes);
  }
  return { data: cropped, width: right - left, height: bottom - top };
}

/** A graphic behind text is a background: its picture would repeat the text, untranslated. */
function findPictureBoxes({ layout, pairs, width, height }: TranslatedPage): Box[] {
  const textCenters = pairs.flatMap(({ source }) =>
    source.bbox ? [getBoxCenter(source.bbox)] : [],
  );
  return (layout?.graphics ?? [])
    .map(([left, top, right, bottom]): Box => [
      Math.max(left, 0),
      Math.max(top, 0),
      Math.min(right, width),
      Math.min(bottom, height),
    ])
    .filter((box) => Math.min(getBoxWidth(box), getBoxHeight(box)) >= MIN_GRAPHIC_SIDE)
    .slice(0, MAX_GRAPHIC_COUNT)
    .filter((box) => !textCenters.some((center) => containsPoint(box, center)));
}

/** Returns the index of the first body block that starts below the top of `box`, in its column. */
function findFollowingBlock({ pairs }: TranslatedPage, box: Box): number {
  const candidates = pairs
    .map(({ source }, index) => ({ ...source, index }))
    .filter(
      ({ kind, bbox }) => bbox && bbox[1] >= box[1] && kind !== 'header' && kind !== 'footer',
    );
  const inColumn = candidates.find(({ bbox }) =>
    intersectsBox(bbox!, [box[0], box[1], box[2], box[3] + MAX_CAPTION_DISTANCE]),
  );
  return (inColumn ?? candidates[0])?.index ?? pairs.length;
}

async function cropPictures(
  { imageCodec }: EngineRuntime,
  document: OpenedDocument,
  page: TranslatedPage,
): Promise<PageImage[]> {
  const isBlank = page.pairs.length === 0 && page.figures.length === 0;
  const boxes: Box[] = isBlank ? [[0, 0, page.width, page.height]] : findPictureBoxes(page);
  if (boxes.length === 0 || !document.renderPage) return [];
  const pixelWidth = Math.ceil(PAGE_RENDER_WIDTH_PIXELS * Math.min(1, page.width / page.height));
  const rendering = await document.renderPage({
    pageIndex: page.pageIndex,
    pixelWidth,
    format: 'jpeg',
  });
  const pixels = await imageCodec.decodeImage(rendering.bytes);
  const images: PageImage[] = [];
  for (const bbox of boxes) {
    const pixelBox = scaleBox(bbox, pixels.width / page.width, pixels.height / page.height).map(
      Math.floor,
    );
    const crop = cropImage(pixels, pixelBox);
    if (crop.data.length === 0) continue;
    const bytes = await imageCodec.encodeImage(crop, 'jpeg');
    images.push({
      type: 'image',
      image: { bytes, format: 'jpeg', width: crop.width, height: crop.height },
      width: getBoxWidth(bbox),
      height: getBoxHeight(bbox),
      bbox,
      isCentered: Math.abs(getBoxCenter(bbox)[0] - page.width / 2) <= MAX_CENTERING_ERROR,
      blockIndex: findFollowingBlock(page, bbox),
    });
  }
  return images;
}

/** Reads the embedded figures of `page`, or crops its pictures from a rendering of a PDF page. */
export async function readPageImages(
  runtime: EngineRuntime,
  document: OpenedDocument,
  page: TranslatedPage,
): Promise<PageImage[]> {
  const images = await cropPictures(runtime, document, page);
  for (const { anchor, width, height, blockIndex } of page.figures) {
    const image = await document.readFigure?.(anchor);
    if (image && width > 0 && height > 0)
      images.push({ type: 'image', image, width, height, bbox: null, blockIndex });
  }
  return images;
}
