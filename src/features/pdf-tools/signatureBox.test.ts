import { describe, expect, it } from 'vitest';

import { createSignatureBox, moveBox, resizeBox } from './signatureBox';

const PAGE = { width: 600, height: 800 };

describe('signature box', () => {
  it('stops at the edge of the page', () => {
    expect(moveBox([100, 100, 300, 150], [900, -900], PAGE)).toEqual([400, 0, 600, 50]);
  });

  it('keeps its shape when it grows to the width of the page', () => {
    expect(resizeBox([100, 300, 300, 350], 5000, PAGE)).toEqual([0, 250, 600, 400]);
  });

  it('shrinks to fit a smaller page', () => {
    expect(moveBox([0, 700, 400, 800], [0, 0], { width: 200, height: 100 })).toEqual([
      0, 50, 200, 100,
    ]);
  });

  it('starts on the page for a drawing that is one tall line', () => {
    const [, top, , bottom] = createSignatureBox({ width: 24, height: 800 }, PAGE);

    expect(top).toBeGreaterThanOrEqual(0);
    expect(bottom).toBeLessThanOrEqual(PAGE.height);
  });
});
