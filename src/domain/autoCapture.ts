import type { Quad } from './geometry';
import { getQuadArea, getQuadDistance } from './quads';

/** The width at which camera frames are analyzed. */
export const FRAME_PIXEL_WIDTH = 240;

interface FramePage {
  /** As fractions of the frame's width and height. */
  corners: Quad;
  /** The inverse of the width of the page's edges in pixels: 1 is perfectly sharp. */
  sharpness: number;
  /** Where the ink is, independent of the view and the light. */
  fingerprint: number[];
}

export interface FrameAnalysis {
  page: FramePage | null;
  /** The level of the brighter parts of the frame, from 0 to 1. */
  brightness: number;
  /** True if the phone is held sideways, so that the frame is turned against the preview. */
  isLandscape: boolean;
}

export type CaptureStatus =
  'searching' | 'tooDark' | 'tooFar' | 'cutOff' | 'blurred' | 'moving' | 'steady' | 'captured';

export interface CaptureState {
  status: CaptureStatus;
  frame: FrameAnalysis | null;
  /** Where the page was when it came to rest. */
  restingCorners: Quad | null;
  /** Of the last captured page, until another page is in view. */
  capturedFingerprint: number[] | null;
  emptyFrameCount: number;
}

export const INITIAL_CAPTURE_STATE: CaptureState = {
  status: 'searching',
  frame: null,
  restingCorners: null,
  capturedFingerprint: null,
  emptyFrameCount: 0,
};

const MIN_BRIGHTNESS = 0.22;
const MIN_AREA_SHARE = 0.18;
const MIN_SHARPNESS = 0.3;
/** Distances as fractions of the frame. */
const MIN_BORDER_DISTANCE = 0.004;
const MAX_RESTING_DRIFT = 0.03;
/** A page that was out of view for this many frames counts as new, even if it looks the same. */
const PAGE_CHANGE_FRAME_COUNT = 3;
const MAX_SAME_PAGE_DIFFERENCE = 0.1;
/** Keeps the noise on two views of a blank page from counting as a difference. */
const FINGERPRINT_NOISE_ENERGY = 0.3;

/** Returns about 0 for two views of one page, and about 1 for unrelated pages. */
function compareFingerprints(first: number[], second: number[]): number {
  let difference = 0;
  let energy = FINGERPRINT_NOISE_ENERGY;
  first.forEach((value, index) => {
    difference += (value - second[index]) ** 2;
    energy += value ** 2 + second[index] ** 2;
  });
  return difference / energy;
}

function isCapturedPage({ capturedFingerprint }: CaptureState, page: FramePage): boolean {
  return (
    capturedFingerprint !== null &&
    compareFingerprints(capturedFingerprint, page.fingerprint) < MAX_SAME_PAGE_DIFFERENCE
  );
}

function findBlockingStatus(
  { corners, sharpness }: FramePage,
  brightness: number,
): CaptureStatus | null {
  if (brightness < MIN_BRIGHTNESS) return 'tooDark';
  const isCutOff = corners.flat().some((value) => Math.min(value, 1 - value) < MIN_BORDER_DISTANCE);
  if (isCutOff) return 'cutOff';
  if (getQuadArea(corners) < MIN_AREA_SHARE) return 'tooFar';
  return sharpness < MIN_SHARPNESS ? 'blurred' : null;
}

/** Returns the state after `frame`. The countdown runs for as long as the status is `steady`. */
export function advanceCaptureState(state: CaptureState, frame: FrameAnalysis): CaptureState {
  const { page, brightness } = frame;
  if (!page) {
    const emptyFrameCount = state.emptyFrameCount + 1;
    return {
      status: brightness < MIN_BRIGHTNESS ? 'tooDark' : 'searching',
      frame,
      restingCorners: null,
      capturedFingerprint:
        emptyFrameCount < PAGE_CHANGE_FRAME_COUNT ? state.capturedFingerprint : null,
      emptyFrameCount,
    };
  }
  const next = { ...state, frame, restingCorners: null, emptyFrameCount: 0 };
  if (isCapturedPage(state, page)) return { ...next, status: 'captured' };
  const blockingStatus = findBlockingStatus(page, brightness);
  if (blockingStatus) return { ...next, status: blockingStatus };
  const { restingCorners } = state;
  return restingCorners && getQuadDistance(restingCorners, page.corners) < MAX_RESTING_DRIFT
    ? { ...next, status: 'steady', restingCorners }
    : { ...next, status: 'moving', restingCorners: page.corners };
}

/** Returns the state after a photo, which keeps the page in view from being captured again. */
export function markPageCaptured(state: CaptureState): CaptureState {
  const page = state.frame?.page;
  if (!page) return state;
  return {
    ...state,
    status: 'captured',
    restingCorners: null,
    capturedFingerprint: page.fingerprint,
  };
}
