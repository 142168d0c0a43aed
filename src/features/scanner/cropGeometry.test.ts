import { describe, expect, it } from 'vitest';

import type { Box, Quad } from '../../domain/geometry';
import { getCropBounds, moveCorner } from './cropGeometry';

const BOUNDS: Box = [0, 0, 100, 100];
const QUAD: Quad = [
  [10, 10],
  [90, 10],
  [90, 90],
  [10, 90],
];

describe('moveCorner', () => {
  it('moves one corner and leaves the others', () => {
    expect(moveCorner(QUAD, 0, [20, 5], BOUNDS)).toEqual([[20, 5], ...QUAD.slice(1)]);
  });

  it('stops at the edge of the photo', () => {
    expect(moveCorner(QUAD, 2, [140, 95], BOUNDS)?.[2]).toEqual([100, 95]);
  });

  it('returns null for a position that makes the quad concave', () => {
    expect(moveCorner(QUAD, 0, [70, 70], BOUNDS)).toBeNull();
  });
});

describe('getCropBounds', () => {
  it('includes a corner that lies outside the photo', () => {
    const quad: Quad = [[-15, 10], QUAD[1], QUAD[2], QUAD[3]];
    expect(getCropBounds({ width: 100, height: 100 }, quad)).toEqual([-15, 0, 100, 100]);
  });
});
