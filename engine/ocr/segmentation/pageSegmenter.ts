import type { Rotation } from '../../../src/domain/geometry';
import { findInkThreshold, invertDarkPage, whitenBackground } from './binarize';
import { findComponents, type Component } from './components';
import { rotateGrayImage, type GrayImage } from './grayImage';
import { segmentPage, type SegmentedPage } from './segmentPage';

/** Segments one image in any orientation, and keeps the last result. */
export interface PageSegmenter {
  /** The components of the unrotated image. */
  findComponents(): Component[];
  segmentPage(rotation: Rotation): SegmentedPage;
}

/** Takes over `image`, and changes its pixels. */
export function createPageSegmenter(image: GrayImage): PageSegmenter {
  invertDarkPage(image);
  whitenBackground(image);
  const threshold = findInkThreshold(image);
  let last: { rotation: Rotation; page: SegmentedPage } | null = null;
  return {
    findComponents: () => findComponents(image, threshold),
    segmentPage(rotation) {
      if (last?.rotation !== rotation) {
        last = { rotation, page: segmentPage(rotateGrayImage(image, rotation), threshold) };
      }
      return last.page;
    },
  };
}
