import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { Quad } from '../domain/geometry';
import { getFullQuad, mapQuad } from '../domain/quads';
import { estimateAspectRatio, getPageGeometry } from './pageGeometry';

const PHOTO_SIZE = { width: 3000, height: 4000 };
const FOCAL_LENGTH_PIXELS = 3200;

/** Projects a sheet of height 1 through a pinhole camera. Angles are in radians. */
function photographSheet(aspectRatio: number, pitch: number, yaw: number): Quad {
  return mapQuad(getFullQuad({ width: aspectRatio, height: 1 }), ([u, v]) => {
    const [x, y] = [u - aspectRatio / 2, v - 0.5];
    const lift = y * Math.sin(pitch);
    const depth = 1.2 + lift * Math.cos(yaw) - x * Math.sin(yaw);
    return [
      PHOTO_SIZE.width / 2 +
        (FOCAL_LENGTH_PIXELS * (x * Math.cos(yaw) + lift * Math.sin(yaw))) / depth,
      PHOTO_SIZE.height / 2 + (FOCAL_LENGTH_PIXELS * y * Math.cos(pitch)) / depth,
    ];
  });
}

describe('estimateAspectRatio', () => {
  it('recovers the shape of a sheet seen at an angle', () => {
    const angle = fc.double({ min: -0.6, max: 0.6, noNaN: true });
    const ratio = fc.double({ min: 0.3, max: 1, noNaN: true });
    const property = fc.property(ratio, angle, angle, (expected, pitch, yaw) => {
      const actual = estimateAspectRatio(photographSheet(expected, pitch, yaw), PHOTO_SIZE);
      expect(Math.abs(actual / expected - 1)).toBeLessThan(0.06);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('getPageGeometry', () => {
  it.each([
    ['upscales a small A4 crop to 150 dpi', [1050, 1485], [1240, 1754]],
    ['keeps the pixels of a 200 dpi A4 crop', [1680, 2376], [1680, 2376]],
    ['downscales a large A4 crop to 240 dpi', [2520, 3564], [1984, 2806]],
  ])('%s', (_, [cropWidth, cropHeight], [width, height]) => {
    const quad = getFullQuad({ width: cropWidth, height: cropHeight });
    expect(getPageGeometry(PHOTO_SIZE, quad, 0).pixelSize).toEqual({ width, height });
  });

  it('keeps the pixels of an uncropped 300 dpi scan', () => {
    const size = { width: 2480, height: 3508 };
    expect(getPageGeometry(size, null, 0).pixelSize).toEqual(size);
  });
});
