import { createGrayImage, WHITE, type GrayImage } from './grayImage';
import { getWeightedQuantile } from './statistics';

/** The background is estimated on a grid of cells, each about as large as a letter. */
const CELLS_PER_LONG_SIDE = 120;

/** Areas darker than this share of the paper are ink, not shadow or shading. */
const MIN_BACKGROUND_SHARE = 0.5;

/** On a blank page Otsu's method splits the noise; ink is at least this dark. */
const MAX_INK_THRESHOLD = 200;

function getCellMaximums({ data, width, height }: GrayImage, cellSize: number): GrayImage {
  const cells = createGrayImage({
    width: Math.ceil(width / cellSize),
    height: Math.ceil(height / cellSize),
  });
  for (let y = 0; y < height; y += 2) {
    const rowOffset = Math.floor(y / cellSize) * cells.width;
    for (let x = 0; x < width; x += 2) {
      const cell = rowOffset + Math.floor(x / cellSize);
      if (data[y * width + x] > cells.data[cell]) cells.data[cell] = data[y * width + x];
    }
  }
  return cells;
}

/** Divides `image`, in place, by its local paper brightness: shadows and shading become white. */
export function whitenBackground(image: GrayImage): void {
  const { data, width, height } = image;
  const cellSize = Math.max(16, Math.round(Math.max(width, height) / CELLS_PER_LONG_SIDE));
  const cells = getCellMaximums(image, cellSize);
  const paperLevel = getWeightedQuantile([...cells.data], 0.75, Number, () => 1);
  const gains = Float32Array.from(cells.data, (level) =>
    level < paperLevel * MIN_BACKGROUND_SHARE ? WHITE / paperLevel : WHITE / Math.max(level, 1),
  );
  for (let y = 0; y < height; y++) {
    const rowOffset = Math.floor(y / cellSize) * cells.width;
    for (let x = 0; x < width; x++) {
      const gain = gains[rowOffset + Math.floor(x / cellSize)];
      data[y * width + x] = Math.min(WHITE, data[y * width + x] * gain);
    }
  }
}

/** Otsu's method: the level that maximizes the variance between ink and paper. */
export function findInkThreshold({ data }: GrayImage): number {
  const histogram = new Float64Array(256);
  for (let index = 0; index < data.length; index++) histogram[data[index]]++;
  const totalSum = histogram.reduce((sum, count, level) => sum + count * level, 0);
  let inkCount = 0;
  let inkSum = 0;
  let bestVariance = 0;
  let threshold = 0;
  for (let level = 0; level < MAX_INK_THRESHOLD; level++) {
    inkCount += histogram[level];
    inkSum += histogram[level] * level;
    const paperCount = data.length - inkCount;
    const meanDifference = (totalSum - inkSum) / paperCount - inkSum / inkCount;
    const variance = inkCount * paperCount * meanDifference ** 2;
    if (variance >= bestVariance) [bestVariance, threshold] = [variance, level];
  }
  return threshold;
}
