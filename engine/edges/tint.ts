import { blurPlane, STEPS_PER_LEVEL, type Plane } from './planes';

const NEUTRAL_LEVEL = 128 * STEPS_PER_LEVEL;
const MAX_LEVEL = 255 * STEPS_PER_LEVEL;
/** Paper and a white desk differ in tint by a few percent. */
const TINT_GAIN = 2.5;
const SAMPLE_STRIDE_PIXELS = 4;
/** Distances from the center, as fractions of the image size, of the page and of the desk. */
const CENTER_RADIUS = 0.15;
const SURROUND_RADIUS = 0.42;

/** Returns each channel's share of the light in the region that `isInRegion` selects. */
function measureChromaticity(channels: Plane[], isInRegion: (radius: number) => boolean): number[] {
  const { width, height } = channels[0];
  const sums = [1, 1, 1];
  for (let y = 0; y < height; y += SAMPLE_STRIDE_PIXELS) {
    for (let x = 0; x < width; x += SAMPLE_STRIDE_PIXELS) {
      if (!isInRegion(Math.max(Math.abs(x / width - 0.5), Math.abs(y / height - 0.5)))) continue;
      channels.forEach(({ values }, channel) => (sums[channel] += values[y * width + x]));
    }
  }
  return sums.map((sum) => sum / (sums[0] + sums[1] + sums[2]));
}

/**
 * Returns a plane that is higher where the color is more like that of the image's center than that
 * of its surround. It ignores shadows, and shows a page that is exactly as bright as the desk.
 */
export function computeTint(channels: Plane[]): Plane {
  const center = measureChromaticity(channels, (radius) => radius < CENTER_RADIUS);
  const surround = measureChromaticity(channels, (radius) => radius > SURROUND_RADIUS);
  const direction = center.map((share, channel) => share - surround[channel]);
  const scale = (3 * TINT_GAIN * NEUTRAL_LEVEL) / (Math.hypot(...direction) || 1);
  const [redWeight, greenWeight, blueWeight] = direction.map((weight) => weight * scale);
  const base =
    NEUTRAL_LEVEL - (redWeight * center[0] + greenWeight * center[1] + blueWeight * center[2]);
  const [red, green, blue] = channels.map((plane) => plane.values);
  const values = new Int16Array(red.length);
  for (let index = 0; index < values.length; index++) {
    const weighted = redWeight * red[index] + greenWeight * green[index] + blueWeight * blue[index];
    const tint = base + weighted / (red[index] + green[index] + blue[index] + 1);
    values[index] = Math.max(0, Math.min(tint, MAX_LEVEL));
  }
  return blurPlane({ ...channels[0], values });
}
