import type { Sharp } from 'sharp';
import { describe, expect, it } from 'vitest';

import { drawScene, PAGE_CORNERS, toRgbaImage } from '../../dev/testing/pagePhotos';
import {
  advanceCaptureState,
  INITIAL_CAPTURE_STATE,
  markPageCaptured,
  type CaptureStatus,
} from '../../src/domain/autoCapture';
import { mapQuad, scaleQuad } from '../../src/domain/quads';
import { analyzeFrame } from './analyzeFrame';

const SHIFTED_CORNERS = mapQuad(PAGE_CORNERS, ([x, y]) => [x + 20, y - 25]);

/** Returns the status after the last step, each of which is a camera frame or a capture. */
async function getStatusAfter(...steps: (Sharp | 'capture')[]): Promise<CaptureStatus> {
  let state = INITIAL_CAPTURE_STATE;
  for (const step of steps) {
    state =
      step === 'capture'
        ? markPageCaptured(state)
        : advanceCaptureState(state, analyzeFrame(await toRgbaImage(step)));
  }
  return state.status;
}

describe('auto capture on analyzed frames', () => {
  const page = drawScene();
  const emptyDesk = drawScene({ corners: null, deskColor: '#8a7060' });

  it('counts down once the page rests for two frames', async () => {
    expect(await getStatusAfter(page)).toBe('moving');
    expect(await getStatusAfter(page, page)).toBe('steady');
  });

  it('stops the countdown when the page moves', async () => {
    expect(await getStatusAfter(page, page, drawScene({ corners: SHIFTED_CORNERS }))).toBe(
      'moving',
    );
  });

  it('does not capture the same page again from another position', async () => {
    const shifted = drawScene({ corners: SHIFTED_CORNERS }).linear(0.8, 0);
    expect(await getStatusAfter(page, 'capture', shifted, shifted)).toBe('captured');
  });

  it('does not capture the same page again after one missed frame', async () => {
    expect(await getStatusAfter(page, 'capture', emptyDesk, page, page)).toBe('captured');
  });

  it('captures another page in the same position', async () => {
    const nextPage = drawScene({ textSeed: 2 });
    expect(await getStatusAfter(page, 'capture', nextPage, nextPage)).toBe('steady');
  });

  it('captures an identical page after the desk was empty', async () => {
    expect(await getStatusAfter(page, 'capture', emptyDesk, emptyDesk, emptyDesk, page, page)).toBe(
      'steady',
    );
  });

  it.each<[CaptureStatus, Sharp]>([
    ['searching', emptyDesk],
    ['tooDark', drawScene().linear(0.2, 0)],
    ['tooFar', drawScene({ corners: scaleQuad(PAGE_CORNERS, 0.55) })],
    ['cutOff', drawScene({ corners: mapQuad(PAGE_CORNERS, ([x, y]) => [x, y + 110]) })],
    ['blurred', drawScene().blur(1.8)],
  ])('reports %s instead of counting down', async (expected, frame) => {
    expect(await getStatusAfter(frame, frame)).toBe(expected);
  });
});
