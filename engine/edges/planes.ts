import type { Size } from '../../src/domain/geometry';
import type { RgbaImage } from '../../src/domain/images';

/** One value a pixel, row by row, in sixteenths of an 8-bit level. */
export interface Plane extends Size {
  values: Int16Array;
}

export interface Gradients extends Size {
  x: Float32Array;
  y: Float32Array;
}

export const STEPS_PER_LEVEL = 16;
/** Added before the logarithm, so that noise in black areas is not amplified. */
const LOGARITHM_OFFSET = 12;
const LOGARITHMS = Float32Array.from({ length: 256 * STEPS_PER_LEVEL }, (_, value) =>
  Math.log(value / STEPS_PER_LEVEL + LOGARITHM_OFFSET),
);

/** Returns the red, green and blue planes, averaged over squares of `factor` pixels. */
export function splitChannels({ data, width, height }: RgbaImage, factor: number): Plane[] {
  const size = { width: Math.floor(width / factor), height: Math.floor(height / factor) };
  const [red, green, blue] = [0, 1, 2].map(() => new Int16Array(size.width * size.height));
  const weight = STEPS_PER_LEVEL / (factor * factor);
  for (let y = 0; y < size.height * factor; y++) {
    let index = Math.floor(y / factor) * size.width;
    let offset = y * width * 4;
    for (let x = 0; x < size.width; x++, index++) {
      for (let step = 0; step < factor; step++, offset += 4) {
        red[index] += weight * data[offset];
        green[index] += weight * data[offset + 1];
        blue[index] += weight * data[offset + 2];
      }
    }
  }
  return [red, green, blue].map((values) => ({ ...size, values }));
}

/** Returns the darkest channel, which is high on paper and low on anything dark or colored. */
export function computeWhiteness([red, green, blue]: Plane[]): Plane {
  const values = new Int16Array(red.values.length);
  for (let index = 0; index < values.length; index++) {
    values[index] = Math.min(red.values[index], green.values[index], blue.values[index]);
  }
  return { ...red, values };
}

/** Filters one row of `source`, which has two extra values at each end, into a column. */
type RowFilter = (source: Int16Array, target: Int16Array, column: number, stride: number) => void;

const applyMaximumFilter: RowFilter = (source, target, column, stride) => {
  for (let x = 0, index = column; index < target.length; x++, index += stride) {
    target[index] = Math.max(source[x], source[x + 1], source[x + 2], source[x + 3], source[x + 4]);
  }
};

const applyMinimumFilter: RowFilter = (source, target, column, stride) => {
  for (let x = 0, index = column; index < target.length; x++, index += stride) {
    target[index] = Math.min(source[x], source[x + 1], source[x + 2], source[x + 3], source[x + 4]);
  }
};

const applyGaussianFilter: RowFilter = (source, target, column, stride) => {
  for (let x = 0, index = column; index < target.length; x++, index += stride) {
    const sides = source[x] + source[x + 4] + 4 * (source[x + 1] + source[x + 3]);
    target[index] = (sides + 6 * source[x + 2]) >> 4;
  }
};

function filterAndTranspose({ width, height, values }: Plane, filter: RowFilter): Plane {
  const transposed = new Int16Array(values.length);
  const row = new Int16Array(width + 4);
  for (let y = 0; y < height; y++) {
    row.set(values.subarray(y * width, (y + 1) * width), 2);
    row[0] = row[1] = row[2];
    row[width + 3] = row[width + 2] = row[width + 1];
    filter(row, transposed, y, height);
  }
  return { width: height, height: width, values: transposed };
}

function filterPlane(plane: Plane, filter: RowFilter): Plane {
  return filterAndTranspose(filterAndTranspose(plane, filter), filter);
}

export function blurPlane(plane: Plane): Plane {
  return filterPlane(plane, applyGaussianFilter);
}

/** Morphological closing over 5 x 5 pixels: removes text and rules, and keeps the page's edges. */
export function removeText(plane: Plane): Plane {
  return filterPlane(filterPlane(plane, applyMaximumFilter), applyMinimumFilter);
}

/** Returns gradients of the logarithm, so that an edge is as strong in a shadow as outside it. */
export function computeGradients(plane: Plane): Gradients {
  const { width, height, values: levels } = blurPlane(plane);
  const values = new Float32Array(levels.length);
  for (let index = 0; index < values.length; index++) values[index] = LOGARITHMS[levels[index]];
  const x = new Float32Array(values.length);
  const y = new Float32Array(values.length);
  for (let row = 1; row < height - 1; row++) {
    for (let index = row * width + 1; index < (row + 1) * width - 1; index++) {
      const falling = values[index + width + 1] - values[index - width - 1];
      const rising = values[index - width + 1] - values[index + width - 1];
      x[index] = (falling + rising + 2 * (values[index + 1] - values[index - 1])) / 8;
      y[index] = (falling - rising + 2 * (values[index + width] - values[index - width])) / 8;
    }
  }
  return { width, height, x, y };
}
