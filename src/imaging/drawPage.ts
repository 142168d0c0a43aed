import type { BlendMode, SkColorFilter, SkImage, SkShader } from '@shopify/react-native-skia';

import type { PageFilter } from '../domain/documents';
import type { Quad, Rotation, Size } from '../domain/geometry';
import { createHomography, invertHomography } from '../domain/homography';
import { scaleQuad } from '../domain/quads';
import { CELL_PIXELS, estimateIllumination } from './illumination';
import { getPageGeometry, limitPixelCount } from './pageGeometry';
import { getPixelSize, isOpaque, readImagePixels, type SkiaScope } from './skiaScope';

export interface PageEdits {
  /** In the pixels of the upright photo. Null keeps the whole photo. */
  cropQuad: Quad | null;
  /** Applied after the crop. */
  rotation: Rotation;
  filter: PageFilter;
}

// Importing Skia's enums would load its native module. The annotations check these values.
const SOURCE: BlendMode.Src = 1;
const COLOR_DODGE: BlendMode.ColorDodge = 18;
const COLOR_BURN: BlendMode.ColorBurn = 19;

/** Larger photos are scaled down first, because perspective sampling has no mipmaps. */
const MAX_SOURCE_PIXEL_COUNT = 17_000_000;
const ILLUMINATION_SAMPLE_PIXEL_COUNT = 110_000;
/** Levels from 0 to 1 that become black and white. A short ramp keeps letter outlines smooth. */
const BLACK_AND_WHITE_RAMP = { black: 0.6, white: 0.8 };
/** Dividing by the illumination also lightens the ink. This level becomes black again. */
const FLATTENED_BLACK_POINT = 0.1;
const LUMINANCE_WEIGHTS = [0.299, 0.587, 0.114];

function createColorFilter(
  scope: SkiaScope,
  filter: PageFilter,
  isFlattened: boolean,
): SkColorFilter | null {
  const { skia } = scope;
  const blackPoint = isFlattened ? FLATTENED_BLACK_POINT : 0;
  if (filter === 'color') {
    if (!isFlattened) return null;
    // Color burn maps `blackPoint` to 0 and keeps white, in fewer pipeline stages than a matrix.
    const level = 1 - blackPoint;
    const color = Float32Array.of(level, level, level, 1);
    return scope.track(skia.ColorFilter.MakeBlend(color, COLOR_BURN));
  }
  const { black, white } =
    filter === 'blackAndWhite' ? BLACK_AND_WHITE_RAMP : { black: blackPoint, white: 1 };
  const gain = 1 / (white - black);
  const row = [...LUMINANCE_WEIGHTS.map((weight) => weight * gain), 0, -black * gain];
  return scope.track(skia.ColorFilter.MakeMatrix([...row, ...row, ...row, 0, 0, 0, 1, 0]));
}

function createWarpShader(scope: SkiaScope, photo: SkImage, quad: Quad, size: Size): SkShader {
  const rowScales = [size.width, size.height, 1];
  const photoToPage = invertHomography(createHomography(quad)).map(
    (value, index) => value * rowScales[Math.floor(index / 3)],
  );
  return scope.createShader(photo, photoToPage);
}

function drawShader(
  scope: SkiaScope,
  size: Size,
  shader: SkShader,
  colorFilter: SkColorFilter | null,
): SkImage {
  const paint = scope.track(scope.skia.Paint());
  paint.setShader(shader);
  // `shader` is opaque, which Skia cannot infer through a blend. This avoids reading the canvas.
  paint.setBlendMode(SOURCE);
  if (colorFilter) paint.setColorFilter(colorFilter);
  return scope.drawImage(size, (canvas) => canvas.drawPaint(paint));
}

function createIlluminationShader(
  scope: SkiaScope,
  photo: SkImage,
  quad: Quad,
  pageSize: Size,
): SkShader | null {
  const sampleSize = limitPixelCount(pageSize, ILLUMINATION_SAMPLE_PIXEL_COUNT);
  const sampleShader = createWarpShader(scope, photo, quad, sampleSize);
  const sample = readImagePixels(drawShader(scope, sampleSize, sampleShader, null));
  const illumination = estimateIllumination(sample);
  if (!illumination) return null;
  const scaleX = (CELL_PIXELS * pageSize.width) / sampleSize.width;
  const scaleY = (CELL_PIXELS * pageSize.height) / sampleSize.height;
  return scope.createShader(scope.wrapPixels(illumination), [scaleX, 0, 0, 0, scaleY, 0, 0, 0, 1]);
}

/** Warps, flattens and filters `original` in one pass. */
export function drawPage(
  scope: SkiaScope,
  original: SkImage,
  { cropQuad, rotation, filter }: PageEdits,
  maxPixelCount: number,
): SkImage {
  const originalSize = getPixelSize(original);
  const geometry = getPageGeometry(originalSize, cropQuad, rotation);
  const pageSize = limitPixelCount(geometry.pixelSize, maxPixelCount);

  const photoSize = limitPixelCount(originalSize, MAX_SOURCE_PIXEL_COUNT);
  const scale = photoSize.width / originalSize.width;
  const photo =
    scale === 1 && isOpaque(original) ? original : scope.resizeImage(original, photoSize);
  const quad = scaleQuad(geometry.sourceQuad, scale, photoSize.height / originalSize.height);

  const warped = createWarpShader(scope, photo, quad, pageSize);
  const illumination = createIlluminationShader(scope, photo, quad, pageSize);
  const shader = illumination
    ? scope.track(scope.skia.Shader.MakeBlend(COLOR_DODGE, warped, illumination))
    : warped;
  return drawShader(
    scope,
    pageSize,
    shader,
    createColorFilter(scope, filter, illumination !== null),
  );
}
