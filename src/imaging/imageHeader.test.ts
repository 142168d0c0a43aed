import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { drawScene } from '../../dev/testing/pagePhotos';
import { readPixelCount } from './imageHeader';

describe('readPixelCount', () => {
  it.each([
    ['a baseline JPEG with metadata', drawScene().withMetadata().jpeg()],
    ['a progressive JPEG', drawScene().jpeg({ progressive: true })],
    ['a PNG', drawScene().png()],
  ])('reads %s', async (_, image) => {
    expect(readPixelCount(await image.toBuffer())).toBe(300 * 400);
  });

  it('returns a count for any bytes after a signature', () => {
    const signature = fc.constantFrom([0xff, 0xd8, 0xff], [0x89, 0x50, 0x4e, 0x47]);
    const property = fc.property(
      signature,
      fc.uint8Array({ maxLength: 60 }),
      (start, rest) => readPixelCount(Uint8Array.of(...start, ...rest)) >= 0,
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
