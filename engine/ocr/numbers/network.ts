/** Runs the small convolutional network that dev/training/train_number_model.py exports. */
import { toByteArray } from 'base64-js';

/** Values in the order row, column, channel. */
export interface Tensor {
  data: Float32Array;
  height: number;
  width: number;
  channelCount: number;
}

/** Pairs are `[height, width]`. `weights` is Base64 of 8-bit values, with one scale an output. */
export interface StoredLayer {
  kernel: [number, number];
  padding: [number, number];
  dilation: number;
  pooling: [number, number];
  scales: number[];
  biases: number[];
  weights: string;
}

export interface Layer extends Omit<StoredLayer, 'weights' | 'scales'> {
  /** In the order row, column, input, output. */
  weights: Float32Array;
}

export function createTensor(height: number, width: number, channelCount: number): Tensor {
  return { data: new Float32Array(height * width * channelCount), height, width, channelCount };
}

export function decodeLayer({ weights, scales, ...shape }: StoredLayer): Layer {
  const quantized = new Int8Array(toByteArray(weights));
  const inputCount = quantized.length / scales.length;
  const decoded = new Float32Array(quantized.length);
  quantized.forEach((value, index) => {
    const output = Math.floor(index / inputCount);
    decoded[(index % inputCount) * scales.length + output] = value * scales[output];
  });
  return { ...shape, weights: decoded };
}

/** Writes into `sums` the outputs of `layer` at one position. */
function convolveAt(input: Tensor, layer: Layer, y: number, x: number, sums: Float64Array): void {
  const { data, channelCount } = input;
  const { weights, kernel, padding, dilation } = layer;
  sums.set(layer.biases);
  for (let tap = 0; tap < kernel[0] * kernel[1]; tap++) {
    const row = y + Math.floor(tap / kernel[1]) - padding[0];
    const column = x + (tap % kernel[1]) * dilation - padding[1];
    if (row < 0 || row >= input.height || column < 0 || column >= input.width) continue;
    const inputOffset = (row * input.width + column) * channelCount;
    for (let channel = 0; channel < channelCount; channel++) {
      const value = data[inputOffset + channel];
      // Most inputs are 0 after the activation.
      if (value === 0) continue;
      const weightOffset = (tap * channelCount + channel) * sums.length;
      for (let output = 0; output < sums.length; output++) {
        sums[output] += value * weights[weightOffset + output];
      }
    }
  }
}

/** Convolution and max pooling. A `floor` of 0 adds the ReLU activation. */
function applyLayer(input: Tensor, layer: Layer, floor: number): Tensor {
  const [poolHeight, poolWidth] = layer.pooling;
  const convolvedHeight = input.height + 2 * layer.padding[0] - layer.kernel[0] + 1;
  const sums = new Float64Array(layer.biases.length);
  const output = createTensor(
    convolvedHeight / poolHeight,
    Math.floor(input.width / poolWidth),
    sums.length,
  );
  output.data.fill(floor);
  for (let y = 0; y < convolvedHeight; y++) {
    for (let x = 0; x < output.width * poolWidth; x++) {
      convolveAt(input, layer, y, x, sums);
      const offset =
        (Math.floor(y / poolHeight) * output.width + Math.floor(x / poolWidth)) * sums.length;
      for (let channel = 0; channel < sums.length; channel++) {
        if (sums[channel] > output.data[offset + channel])
          output.data[offset + channel] = sums[channel];
      }
    }
  }
  return output;
}

/** Returns the logits of the last layer, which has no activation. */
export function runNetwork(layers: Layer[], input: Tensor): Tensor {
  return layers.reduce(
    (tensor, layer, index) => applyLayer(tensor, layer, index < layers.length - 1 ? 0 : -Infinity),
    input,
  );
}
