import type { Size } from '../../src/domain/geometry';
import type { RgbaImage } from '../../src/domain/images';

/** One value a pixel, row by row. */
export interface Plane extends Size {
  values: Float32Array;
}

export interface Gradients extends Size {
  x: Float32Array;
  y: Float32Array;
}

/** Added before the logarithm, so that noise in black areas is not amplified. */
const LOGARITHM_OFFSET = 12;
const LOGARITHMS = Float32Array.from({ length: 256 * 4 }, (_, quarterLevel) =>
  Math.log(quarterLevel / 4 + LOGARITHM_OFFSET),
);

/**
 * Returns the darkest color channel, averaged over squares of `factor` pixels. It is high on paper
 * and low on anything dark or colored.
 */
export function computeWhiteness({ data, width, height }: RgbaImage, factor: number): Plane {
  const size = { width: Math.floor(width / factor), height: Math.floor(height / factor) };
  const values = new Float32Array(size.width * size.height);
  const weight = 1 / (factor * factor);
  for (let y = 0; y < size.height * factor; y++) {
    let index = Math.floor(y / factor) * size.width;
    let offset = y * width * 4;
    for (let x = 0; x < size.width; x++, index++) {
      for (let step = 0; step < factor; step++, offset += 4) {
        values[index] += weight * Math.min(data[offset], data[offset + 1], data[offset + 2]);
      }
    }
  }
  return { ...size, values };
}

/** Filters one row of `source`, which has two extra values at each end, into a column. */
type RowFilter = (
  source: Float32Array,
  target: Float32Array,
  column: number,
  stride: number,
) => void;

const takeMaximum: RowFilter = (source, target, column, stride) => {
  for (let x = 0, index = column; index < target.length; x++, index += stride) {
    target[index] = Math.max(source[x], source[x + 1], source[x + 2], source[x + 3], source[x + 4]);
  }
};

const takeMinimum: RowFilter = (source, target, column, stride) => {
  for (let x = 0, index = column; index < target.length; x++, index += stride) {
    target[index] = Math.min(source[x], source[x + 1], source[x + 2], source[x + 3], source[x + 4]);
  }
};

const takeGaussianMean: RowFilter = (source, target, column, stride) => {
  for (let x = 0, index = column; index < target.length; x++, index += stride) {
    const sides = source[x] + source[x + 4] + 4 * (source[x + 1] + source[x + 3]);
    target[index] = (sides + 6 * source[x + 2]) / 16;
  }
};

function filterAndTranspose({ width, height, values }: Plane, filter: RowFilter): Plane {
  const transposed = new Float32Array(values.length);
  const row = new Float32Array(width + 4);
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

/** Morphological closing over 5 x 5 pixels: removes text and rules, and keeps the page's edges. */
export function removeText(plane: Plane): Plane {
  return filterPlane(filterPlane(plane, takeMaximum), takeMinimum);
}

/** Returns gradients of the logarithm, so that an edge is as strong in a shadow as outside it. */
export function computeGradients(plane: Plane): Gradients {
  const { width, height, values } = filterPlane(plane, takeGaussianMean);
  for (let index = 0; index < values.length; index++) {
    values[index] = LOGARITHMS[(values[index] * 4) | 0];
  }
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
