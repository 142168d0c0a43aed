import type { Box } from '../../../src/domain/geometry';
import type { RgbaImage } from '../../../src/domain/images';
import { sortBy } from '../../layout/collections';
import { getMedian } from '../../layout/statistics';
import type { GrayImage } from '../segmentation/grayImage';
import type { TextLine } from '../segmentation/textLine';

const MAX_SAMPLE_COUNT = 1000;

/** Only the cores of strokes have the color of the ink; their edges blend with the paper. */
const CORE_SHARE = 0.3;

/** A camera tints black ink; less color than this, of 255, is taken as neutral. */
const MIN_CHROMA = 48;
/** Neutral ink that is lighter than this stands on a dark panel. */
const MIN_LIGHT_LEVEL = 200;

/** Keeps every second pixel of every second row, so that the full image can be freed before OCR. */
export function sampleColors({ data, width, height }: RgbaImage): RgbaImage {
  const size = { width: Math.ceil(width / 2), height: Math.ceil(height / 2) };
  const sampled = new Uint8Array(4 * size.width * size.height);
  for (let y = 0; y < size.height; y++) {
    for (let x = 0; x < size.width; x++) {
      for (let channel = 0; channel < 3; channel++) {
        sampled[4 * (y * size.width + x) + channel] = data[8 * (y * width + x) + channel];
      }
    }
  }
  return { ...size, data: sampled };
}

/** Returns `#rrggbb`, or undefined for black. `toSourceBox` maps pixels of `image` to the source. */
export function measureInkColor(
  image: GrayImage,
  line: TextLine,
  colors: RgbaImage,
  toSourceBox: (box: Box) => Box,
): string | undefined {
  const runs = line.components.flatMap((component) => component.runs);
  const stride = Math.ceil(runs.length / MAX_SAMPLE_COUNT);
  const samples = runs
    .filter((_, index) => index % stride === 0)
    .flatMap(({ y, left, right }) => {
      const x = Math.floor((left + right) / 2);
      const [sourceX, sourceY] = toSourceBox([x, y, x + 1, y + 1]).map(Math.round);
      if (sourceX % 2 !== 0 || sourceY % 2 !== 0) return [];
      return [
        { level: image.data[y * image.width + x], offset: 2 * (sourceY * colors.width + sourceX) },
      ];
    });
  const cores = sortBy(samples, ({ level }) => level).slice(
    0,
    Math.ceil(samples.length * CORE_SHARE),
  );
  const channels = [0, 1, 2].map((channel) =>
    getMedian(cores.map(({ offset }) => colors.data[offset + channel] ?? 0)),
  );
  const isNeutral = Math.max(...channels) - Math.min(...channels) < MIN_CHROMA;
  if (isNeutral) return Math.min(...channels) >= MIN_LIGHT_LEVEL ? '#ffffff' : undefined;
  return `#${channels.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}
