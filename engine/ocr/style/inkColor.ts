import type { Box } from '../../../src/domain/geometry';
import type { RgbaImage } from '../../../src/domain/images';
import { sortBy } from '../../layout/collections';
import { getMedian } from '../../layout/statistics';
import type { GrayImage } from '../segmentation/grayImage';
import type { TextLine } from '../segmentation/textLine';

const MAX_SAMPLE_COUNT = 400;

/** Only the cores of strokes have the color of the ink; their edges blend with the paper. */
const CORE_SHARE = 0.3;

/** A camera tints black ink; less color than this, of 255, is taken as neutral. */
const MIN_CHROMA = 48;
/** Neutral ink that is lighter than this stands on a dark panel. */
const MIN_LIGHT_LEVEL = 200;

/** Returns `#rrggbb`, or undefined for black. `toSourceBox` maps pixels of `image` to `source`. */
export function measureInkColor(
  image: GrayImage,
  line: TextLine,
  source: RgbaImage,
  toSourceBox: (box: Box) => Box,
): string | undefined {
  const runs = line.components.flatMap((component) => component.runs);
  const stride = Math.ceil(runs.length / MAX_SAMPLE_COUNT);
  const points = runs
    .filter((_, index) => index % stride === 0)
    .map(({ y, left, right }) => [Math.floor((left + right) / 2), y]);
  const offsets = sortBy(points, ([x, y]) => image.data[y * image.width + x])
    .slice(0, Math.ceil(points.length * CORE_SHARE))
    .map(([x, y]) => toSourceBox([x, y, x + 1, y + 1]).map(Math.round))
    .map(([x, y]) => 4 * (y * source.width + x));
  const channels = [0, 1, 2].map((channel) =>
    getMedian(offsets.map((offset) => source.data[offset + channel] ?? 0)),
  );
  const isNeutral = Math.max(...channels) - Math.min(...channels) < MIN_CHROMA;
  if (isNeutral) return Math.min(...channels) >= MIN_LIGHT_LEVEL ? '#ffffff' : undefined;
  return `#${channels.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}
