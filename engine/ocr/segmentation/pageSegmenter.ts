import type { Rotation } from '../../../src/domain/geometry';
import { releaseBytes } from '../releaseBytes';
import { findInkThreshold, invertDarkPage, whitenBackground } from './binarize';
import { findComponents, type Component } from './components';
import { rotateGrayImage, type GrayImage } from './grayImage';
import { segmentPage, type SegmentedPage } from './segmentPage';

/** Segments one image in any orientation, and caches the last result. */
export interface PageSegmenter {
  /** The components of the unrotated image. */
  findComponents(): Component[];
  segmentPage(rotation: Rotation): SegmentedPage;
  /** Frees the pixels of the image and of the last result. */
  release(): void;
}

/** Takes ownership of `image`, and changes its pixels. */
export function createPageSegmenter(image: GrayImage): PageSegmenter {
  invertDarkPage(image);
  whitenBackground(image);
  const threshold = findInkThreshold(image);
  let unrotatedComponents: Component[] | undefined;
  let last: { rotation: Rotation; page: SegmentedPage } | null = null;
  return {
    findComponents: () => (unrotatedComponents ??= findComponents(image, threshold)),
    segmentPage(rotation) {
      if (last?.rotation !== rotation) {
        const components = rotation === 0 ? unrotatedComponents : undefined;
        const page = segmentPage(rotateGrayImage(image, rotation), threshold, components);
        last = { rotation, page };
      }
      return last.page;
    },
    release: () => releaseBytes(image.data, (last?.page.image ?? image).data),
  };
}
