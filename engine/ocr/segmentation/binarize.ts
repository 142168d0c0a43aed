import { getSum } from '../../layout/statistics';
import { createGrayImage, WHITE, type GrayImage } from './grayImage';

/** The background is estimated on a coarse grid, by removing everything narrower than a window. */
const CELL_SIZE_PIXELS = 4;
const WINDOWS_PER_LONG_SIDE = 70;
const MIN_WINDOW_RADIUS_CELLS = 3;

/** Areas darker than this share of the paper are ink, not shadow or shading. */
const MIN_BACKGROUND_SHARE = 0.55;
const PAPER_QUANTILE = 0.75;

/** Light enough for gray print and thin rules, and dark enough to ignore the reverse side. */
const MAX_INK_THRESHOLD = 185;
/** Ink is this many times as far from white as the paper's typical noise is. */
const MIN_INK_TO_NOISE_RATIO = 3.5;
const MIN_INK_THRESHOLD = 110;

const MIN_DARK_PAGE_SHARE = 0.65;
/** Levels this close to the most frequent one count as the same background. */
const MODE_TOLERANCE = 2;

/** A prime, so that the sampled pixels do not line up in columns. */
const HISTOGRAM_STRIDE = 7;

function countLevels({ data }: GrayImage): number[] {
  const histogram = new Uint32Array(WHITE + 1);
  for (let index = 0; index < data.length; index += HISTOGRAM_STRIDE) histogram[data[index]]++;
  return [...histogram];
}

function getLevelQuantile(image: GrayImage, fraction: number): number {
  const histogram = countLevels(image);
  let remainingCount = getSum(histogram) * fraction;
  return histogram.findIndex((count) => (remainingCount -= count) <= 0);
}

function getCellMaximums({ data, width, height }: GrayImage): GrayImage {
  const cells = createGrayImage({
    width: Math.ceil(width / CELL_SIZE_PIXELS),
    height: Math.ceil(height / CELL_SIZE_PIXELS),
  });
  for (let y = 0; y < height; y += 2) {
    const rowOffset = Math.floor(y / CELL_SIZE_PIXELS) * cells.width;
    for (let x = 0; x < width; x += 2) {
      const cell = rowOffset + Math.floor(x / CELL_SIZE_PIXELS);
      cells.data[cell] = Math.max(cells.data[cell], data[y * width + x]);
    }
  }
  return cells;
}

/** Takes the maximum along each row, and transposes, so that two calls cover both axes. */
function dilateRows({ data, width, height }: GrayImage, radius: number): GrayImage {
  const result = createGrayImage({ width: height, height: width });
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const end = y * width + Math.min(width, x + radius + 1);
      let maximum = 0;
      for (let index = y * width + Math.max(0, x - radius); index < end; index++) {
        maximum = Math.max(maximum, data[index]);
      }
      result.data[x * height + y] = maximum;
    }
  }
  return result;
}

function invertImage(image: GrayImage): GrayImage {
  const { data } = image;
  for (let index = 0; index < data.length; index++) data[index] = WHITE - data[index];
  return image;
}

/** A morphological closing: strokes vanish, while the edges of shaded areas stay where they are. */
function estimateBackground(image: GrayImage): GrayImage {
  const windowSize = Math.max(image.width, image.height) / WINDOWS_PER_LONG_SIDE;
  const radius = Math.max(MIN_WINDOW_RADIUS_CELLS, Math.round(windowSize / CELL_SIZE_PIXELS / 2));
  const dilate = (cells: GrayImage): GrayImage => dilateRows(dilateRows(cells, radius), radius);
  return invertImage(dilate(invertImage(dilate(getCellMaximums(image)))));
}

/** Divides `image`, in place, by its local paper brightness: shadows and shading become white. */
export function whitenBackground(image: GrayImage): void {
  const { data, width, height } = image;
  const background = estimateBackground(image);
  const paperLevel = Math.max(1, getLevelQuantile(background, PAPER_QUANTILE));
  const gains = Float32Array.from({ length: WHITE + 1 }, (_, level) =>
    level < paperLevel * MIN_BACKGROUND_SHARE ? WHITE / paperLevel : WHITE / level,
  );
  for (let y = 0; y < height; y++) {
    const cellOffset = Math.floor(y / CELL_SIZE_PIXELS) * background.width;
    for (let column = 0; column < background.width; column++) {
      const gain = gains[background.data[cellOffset + column]];
      // True for nearly every cell of a flattened photo or a rendered PDF page.
      if (gain === 1) continue;
      const start = y * width + column * CELL_SIZE_PIXELS;
      const end = Math.min(start + CELL_SIZE_PIXELS, (y + 1) * width);
      for (let index = start; index < end; index++)
        data[index] = Math.min(WHITE, data[index] * gain);
    }
  }
}

/** Inverts `image`, in place, if most of it is one dark level, as in a dark-mode screenshot. */
export function invertDarkPage(image: GrayImage): void {
  const histogram = countLevels(image);
  const mode = histogram.indexOf(Math.max(...histogram));
  const modeCount = getSum(
    histogram.slice(Math.max(0, mode - MODE_TOLERANCE), mode + MODE_TOLERANCE + 1),
  );
  if (mode < WHITE / 2 && modeCount >= getSum(histogram) * MIN_DARK_PAGE_SHARE) invertImage(image);
}

/** Returns the lightest level that counts as ink in an image with a whitened background. */
export function findInkThreshold(image: GrayImage): number {
  const noiseLevel = WHITE - getLevelQuantile(image, 0.5);
  const threshold = Math.min(MAX_INK_THRESHOLD, WHITE - MIN_INK_TO_NOISE_RATIO * noiseLevel);
  return Math.max(MIN_INK_THRESHOLD, threshold);
}
