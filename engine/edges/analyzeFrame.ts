import type { FrameAnalysis } from '../../src/domain/autoCapture';
import type { Point, Quad } from '../../src/domain/geometry';
import { createHomography } from '../../src/domain/homography';
import type { RgbaImage } from '../../src/domain/images';
import { getLuminance } from '../../src/domain/pixelStatistics';
import { scaleQuad } from '../../src/domain/quads';
import { detectCorners } from './detectCorners';
import { createLine } from './lines';

const BRIGHTNESS_PERCENTILE = 0.9;
const BRIGHTNESS_SAMPLE_COUNT = 500;
const SHARPNESS_SAMPLES_PER_SIDE = 10;
const SHARPNESS_RADIUS_PIXELS = 5;
const FINGERPRINT = { columnCount: 20, rowCount: 28, samplesPerSide: 8, margin: 0.05 };

function sampleLuminance({ data, width, height }: RgbaImage, x: number, y: number): number {
  const column = Math.max(0, Math.min(Math.floor(x), width - 1));
  const row = Math.max(0, Math.min(Math.floor(y), height - 1));
  return getLuminance(data, (row * width + column) * 4);
}

function getPercentile(values: number[], fraction: number): number {
  return Float32Array.from(values).sort()[Math.floor(values.length * fraction)];
}

function measureBrightness({ data, width, height }: RgbaImage): number {
  const levels = Array.from({ length: BRIGHTNESS_SAMPLE_COUNT }, (_, index) =>
    getLuminance(data, 4 * Math.floor((index * width * height) / BRIGHTNESS_SAMPLE_COUNT)),
  );
  return getPercentile(levels, BRIGHTNESS_PERCENTILE) / 255;
}

/** Returns the largest step between two pixels across the side, over the whole change. */
function measureSteepness(image: RgbaImage, from: Point, to: Point, fraction: number): number {
  const { normalX, normalY } = createLine(from, to);
  const levels = Array.from({ length: 2 * SHARPNESS_RADIUS_PIXELS + 1 }, (_, index) => {
    const depth = index - SHARPNESS_RADIUS_PIXELS;
    return sampleLuminance(
      image,
      from[0] + (to[0] - from[0]) * fraction + normalX * depth,
      from[1] + (to[1] - from[1]) * fraction + normalY * depth,
    );
  });
  const steps = levels.slice(1).map((level, index) => Math.abs(level - levels[index]));
  return Math.max(...steps) / Math.max(1, Math.max(...levels) - Math.min(...levels));
}

/** Uses the outline, because text is not resolved at the size of a frame. */
function measureSharpness(image: RgbaImage, corners: Quad): number {
  const steepnesses = corners.flatMap((from, side) =>
    Array.from({ length: SHARPNESS_SAMPLES_PER_SIDE }, (_, index) => {
      const fraction = (index + 0.5) / SHARPNESS_SAMPLES_PER_SIDE;
      return measureSteepness(image, from, corners[(side + 1) % 4], fraction);
    }),
  );
  return getPercentile(steepnesses, 0.5);
}

/** Returns the mean luminance of each cell of a grid over the rectified page. */
function sampleCells(image: RgbaImage, corners: Quad): number[] {
  const { columnCount, rowCount, samplesPerSide, margin } = FINGERPRINT;
  // `projectPoint` is inlined, because its arrays would dominate the time for a frame.
  const [a, b, c, d, e, f, g, h] = createHomography(corners);
  const toPage = (index: number, cellCount: number): number =>
    margin + ((1 - 2 * margin) * (index + 0.5)) / (cellCount * samplesPerSide);
  const cells = new Array<number>(columnCount * rowCount).fill(0);
  for (let y = 0; y < rowCount * samplesPerSide; y++) {
    for (let x = 0; x < columnCount * samplesPerSide; x++) {
      const u = toPage(x, columnCount);
      const v = toPage(y, rowCount);
      const weight = g * u + h * v + 1;
      const level = sampleLuminance(
        image,
        (a * u + b * v + c) / weight,
        (d * u + e * v + f) / weight,
      );
      const cell = Math.floor(y / samplesPerSide) * columnCount + Math.floor(x / samplesPerSide);
      cells[cell] += level / samplesPerSide ** 2;
    }
  }
  return cells;
}

/** Compares each cell with those above and below it, which cancels the light and its shadows. */
function computeFingerprint(image: RgbaImage, corners: Quad): number[] {
  const { columnCount } = FINGERPRINT;
  const cells = sampleCells(image, corners);
  return cells.slice(columnCount, -columnCount).map((level, index) => {
    const neighborLevel = (cells[index] + cells[index + 2 * columnCount]) / 2;
    return Math.log((level + 1) / (neighborLevel + 1));
  });
}

export function analyzeFrame(image: RgbaImage): FrameAnalysis {
  const corners = detectCorners(image);
  return {
    page: corners && {
      corners: scaleQuad(corners, 1 / image.width, 1 / image.height),
      sharpness: measureSharpness(image, corners),
      fingerprint: computeFingerprint(image, corners),
    },
    brightness: measureBrightness(image),
    isLandscape: image.width > image.height,
  };
}
