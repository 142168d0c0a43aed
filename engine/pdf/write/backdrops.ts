/** Distinguishes a picture with labels from a backdrop, such as a letterhead or a tinted band, behind text. */
import type { Block } from '../../../src/domain/blocks';
import {
  containsPoint,
  getBoxCenter,
  getBoxWidth,
  scaleBox,
  type Box,
} from '../../../src/domain/geometry';
import { convertToGray, type GrayImage } from '../../ocr/segmentation/grayImage';
import { getBlockBox } from './pageBackground';
import type { PageSource } from './pageSource';
import { toPixelBox } from './scan/pixelRegion';
import { renderWithoutText } from './scan/renderScan';
import type { WriterSession } from './writerSession';

export const MIN_BACKDROP_WIDTH_SHARE = 0.7;
const SAMPLE_PIXEL_WIDTH = 300;
/** Of 255. A faint watermark or a gradient stays below it; a logo does not. */
const MAX_LUMA_DIFFERENCE = 70;
const MAX_DIFFERING_SHARE = 0.02;

function listBlocksOn(image: Box, blocks: Block[]): Box[] {
  return blocks.map(getBlockBox).filter((box) => containsPoint(image, getBoxCenter(box)));
}

/** Compares the pixels under `box` with those at its reflection in `image`. Boxes are in pixels. */
function hasSameBackgroundWhenMirrored(gray: GrayImage, image: Box, box: Box): boolean {
  const [left, top, right, bottom] = toPixelBox(box, gray);
  const axisSum = Math.round(image[0] + image[2]) - 1;
  let differingCount = 0;
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      const difference = gray.data[y * gray.width + x] - gray.data[y * gray.width + axisSum - x];
      if (Math.abs(difference) > MAX_LUMA_DIFFERENCE) differingCount++;
    }
  }
  return differingCount <= MAX_DIFFERING_SHARE * (right - left) * (bottom - top);
}

/** Returns those of `images` over which the text can change sides and stay readable. */
export async function findBackdrops(
  session: WriterSession,
  source: PageSource,
  images: Box[],
): Promise<Set<Box>> {
  const { page, blocks, pageIndex } = source;
  const candidates = images.filter(
    (image) =>
      getBoxWidth(image) >= MIN_BACKDROP_WIDTH_SHARE * page.width &&
      listBlocksOn(image, blocks).length > 0,
  );
  if (candidates.length === 0) return new Set();
  const pixels = renderWithoutText(
    await session.openRenderer(),
    pageIndex,
    SAMPLE_PIXEL_WIDTH,
    'images',
  );
  const gray = convertToGray(pixels);
  const toPixels = (box: Box): Box => scaleBox(box, SAMPLE_PIXEL_WIDTH / page.width);
  return new Set(
    candidates.filter((image) =>
      listBlocksOn(image, blocks).every((box) =>
        hasSameBackgroundWhenMirrored(gray, toPixels(image), toPixels(box)),
      ),
    ),
  );
}
