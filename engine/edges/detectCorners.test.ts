import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { drawScene, PAGE_CORNERS, toRgbaImage, type Scene } from '../../dev/testing/pagePhotos';
import type { Quad } from '../../src/domain/geometry';
import { getQuadDistance, isConvexQuad, mapQuad, scaleQuad } from '../../src/domain/quads';
import { detectCorners } from './detectCorners';

const TOLERANCE_PIXELS = 2.5;

const CHECKED_CLOTH = `<pattern id="checks" width="36" height="36" patternUnits="userSpaceOnUse" patternTransform="rotate(12)">
  <path d="M0 0h18v36H0z" fill="#a03050" opacity="0.5"/><path d="M0 0h36v18H0z" fill="#a03050" opacity="0.5"/>
  </pattern><rect width="100%" height="100%" fill="url(#checks)"/>`;
const FINGERS =
  '<path d="M0 220h75M170 400v-85" stroke="#c89070" stroke-width="30" stroke-linecap="round"/>';
const PICTURE = '<rect x="90" y="180" width="120" height="110" fill="#305070"/>';
const FULL_FRAME: Quad = [
  [-10, -10],
  [310, -10],
  [310, 410],
  [-10, 410],
];

async function detectInScene(scene: Scene): Promise<Quad | null> {
  return detectCorners(await toRgbaImage(drawScene(scene)));
}

function getError(actual: Quad | null, expected: Quad): number {
  return actual ? getQuadDistance(actual, expected) : Infinity;
}

describe('detectCorners', () => {
  it.each<[string, Scene]>([
    ['on a dark desk', {}],
    ['on a desk that is nearly as bright', { deskColor: '#dcdcd8' }],
    ['that differs from the desk only in tint', { deskColor: '#e0eae8', paperColor: '#eee0e6' }],
    ['on a checked cloth', { deskColor: '#e4e4e4', underlay: CHECKED_CLOTH }],
    ['with fingers over two edges', { overlay: FINGERS }],
    ['that is darker than the desk', { deskColor: '#f4f4f4', paperColor: '#e0c070' }],
    ['rather than the picture on it', { overlay: PICTURE }],
  ])('finds a page %s', async (_, scene) => {
    expect(getError(await detectInScene(scene), PAGE_CORNERS)).toBeLessThan(TOLERANCE_PIXELS);
  });

  it('returns a corner that is out of view outside the image', async () => {
    const corners: Quad = [
      [70, 40],
      [280, 90],
      [200, 380],
      [-25, 320],
    ];
    expect(getError(await detectInScene({ corners }), corners)).toBeLessThan(TOLERANCE_PIXELS);
  });

  it('ends a page at the border that it runs over', async () => {
    const corners: Quad = [
      [50, 80],
      [250, 80],
      [250, 460],
      [50, 460],
    ];
    const expected = mapQuad(corners, ([x, y]) => [x, Math.min(y, 400)]);
    expect(getError(await detectInScene({ corners }), expected)).toBeLessThan(TOLERANCE_PIXELS);
  });

  it('refines the corners at the resolution of a larger image', async () => {
    const image = await toRgbaImage(drawScene().resize(900, 1200));
    expect(getError(detectCorners(image), scaleQuad(PAGE_CORNERS, 3))).toBeLessThan(2);
  });

  it.each<[string, Scene]>([
    ['an empty desk', { corners: null }],
    ['an empty checked cloth', { corners: null, deskColor: '#e4e4e4', underlay: CHECKED_CLOTH }],
    ['a page with a picture that fills the image', { corners: FULL_FRAME, overlay: PICTURE }],
  ])('finds nothing in %s', async (_, scene) => {
    expect(await detectInScene(scene)).toBeNull();
  });

  it('does not crop a flat page to a photo printed on it', async () => {
    const photo = await drawScene().png().toBuffer();
    const page = sharp({ create: { width: 560, height: 800, channels: 3, background: 'white' } });
    expect(detectCorners(await toRgbaImage(page.composite([{ input: photo }])))).toBeNull();
  });

  it('returns null or a convex outline for blocks of random color at any size', () => {
    const side = fc.integer({ min: 1, max: 260 });
    const colors = fc.uint8Array({ minLength: 64, maxLength: 64 });
    const property = fc.property(side, side, colors, (width, height, palette) => {
      const data = new Uint8Array(width * height * 4).map((_, offset) => {
        const column = Math.floor((4 * ((offset >> 2) % width)) / width);
        const row = Math.floor(offset / (width * height));
        return palette[(row * 4 + column) * 4 + (offset % 4)];
      });
      const corners = detectCorners({ width, height, data });
      return corners === null || isConvexQuad(corners);
    });
    fc.assert(property, { seed: 1, numRuns: 60 });
  });
});
