import { rotateSize, type Quad, type Rotation, type Size } from '../domain/geometry';
import { createHomography, projectPoint } from '../domain/homography';
import { getFullQuad, getQuadArea, mapQuad } from '../domain/quads';

/**
 * A4 at 150 and at 240 dpi. In this range a page keeps the pixel count that it has in the photo:
 * upscaling adds no detail, and rendering time is proportional to the count.
 */
const CROPPED_PIXEL_COUNT = { min: 1240 * 1754, max: 1984 * 2806 };
/** A little over A4 at 300 dpi, so that flatbed scans keep their pixels. */
const MAX_UNCROPPED_PIXEL_COUNT = 9_000_000;
const MAX_SIDE_PIXELS = 16_000;
const MAX_UPSCALE = 2.5;
/** Trimmed from each side of a crop, so that no strip of the background remains. */
const CROP_INSET_FRACTION = 0.004;
/** Focal lengths of phone cameras, as multiples of the image diagonal. */
const FOCAL_LENGTH = { min: 0.55, typical: 0.7, max: 1.3 };
/** Width over height of A4 and US Letter, upright and on their side. */
const PAPER_ASPECT_RATIOS = [210 / 297, 297 / 210, 8.5 / 11, 11 / 8.5];
const PAPER_ASPECT_TOLERANCE = 0.03;

interface PageGeometry {
  /** The points of the photo that become the corners of the page. */
  sourceQuad: Quad;
  pixelSize: Size;
}

/** Returns width over height of the rectangle that appears as `quad` (Zhang and He, 2007). */
export function estimateAspectRatio(quad: Quad, photoSize: Size): number {
  const diagonal = Math.hypot(photoSize.width, photoSize.height);
  const centeredQuad = mapQuad(quad, ([x, y]) => [
    (x - photoSize.width / 2) / diagonal,
    (y - photoSize.height / 2) / diagonal,
  ]);
  const [acrossX, downX, , acrossY, downY, , acrossZ, downZ] = createHomography(centeredQuad);
  // The focal length that makes the sides perpendicular. It is undefined if two sides are parallel.
  const solved = Math.sqrt(-(acrossX * downX + acrossY * downY) / (acrossZ * downZ));
  const isPlausible = solved >= FOCAL_LENGTH.min && solved <= FOCAL_LENGTH.max;
  const focalLength = isPlausible ? solved : FOCAL_LENGTH.typical;
  const ratio =
    Math.hypot(acrossX, acrossY, acrossZ * focalLength) /
    Math.hypot(downX, downY, downZ * focalLength);
  return (
    PAPER_ASPECT_RATIOS.find((paper) => Math.abs(ratio / paper - 1) < PAPER_ASPECT_TOLERANCE) ??
    ratio
  );
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Scales `size` down to at most `pixelCount` pixels. */
export function limitPixelCount(size: Size, pixelCount: number): Size {
  const areaScale = Math.sqrt(pixelCount / (size.width * size.height));
  const sideScale = MAX_SIDE_PIXELS / Math.max(size.width, size.height);
  return scaleSize(size, Math.min(1, areaScale, sideScale));
}

function getCroppedGeometry(photoSize: Size, cropQuad: Quad): PageGeometry {
  const aspectRatio = estimateAspectRatio(cropQuad, photoSize);
  const sourcePixelCount = getQuadArea(cropQuad);
  const height = MAX_UPSCALE * Math.sqrt(sourcePixelCount / aspectRatio);
  const pixelCount = Math.min(
    CROPPED_PIXEL_COUNT.max,
    Math.max(CROPPED_PIXEL_COUNT.min, sourcePixelCount),
  );
  const homography = createHomography(cropQuad);
  const sourceQuad = mapQuad(getFullQuad({ width: 1, height: 1 }), ([x, y]) =>
    projectPoint(homography, [
      Math.abs(x - CROP_INSET_FRACTION),
      Math.abs(y - CROP_INSET_FRACTION),
    ]),
  );
  const pixelSize = limitPixelCount({ width: height * aspectRatio, height }, pixelCount);
  return { sourceQuad, pixelSize };
}

export function getPageGeometry(
  photoSize: Size,
  cropQuad: Quad | null,
  rotation: Rotation,
): PageGeometry {
  const { sourceQuad, pixelSize } = cropQuad
    ? getCroppedGeometry(photoSize, cropQuad)
    : {
        sourceQuad: getFullQuad(photoSize),
        pixelSize: limitPixelCount(photoSize, MAX_UNCROPPED_PIXEL_COUNT),
      };
  const quarterTurns = rotation / 90;
  return {
    sourceQuad: mapQuad(sourceQuad, (_, index) => sourceQuad[(index + 4 - quarterTurns) % 4]),
    pixelSize: rotateSize(pixelSize, rotation),
  };
}
