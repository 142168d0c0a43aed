/**
 * Reads numbers in Western, Arabic-Indic and Persian digits, and Arabic punctuation. Tesseract's
 * Arabic model has almost none of these characters.
 */
import { cachePerRuntime, type EngineRuntime } from '../../runtime';
import type { LineWord } from '../reading/lineWord';
import { WHITE } from '../segmentation/grayImage';
import type { LineImage } from '../segmentation/textLine';
import { createTensor, decodeLayer, runNetwork, type StoredLayer, type Tensor } from './network';

/** Stands for any run of letters in the text of a result. */
export const LETTERS_LABEL = 'x';

export interface NumberReader {
  /**
   * Returns the words from left to right, with their characters from left to right too. Persian
   * digits come as Arabic-Indic ones. The confidence is that of the least certain character.
   */
  readNumbers(image: LineImage): LineWord[];
}

/** The input geometry of the training samples. */
const INPUT_HEIGHT = 32;
const INK_HEIGHT = 27;
const PADDING_X = 6;
const COLUMN_STRIDE = 2;

const BLANK_INDEX = 0;

interface Character {
  label: string;
  /** Column of the network's output. */
  column: number;
  probability: number;
}

/** The mean darkness of a rectangle with fractional edges. */
function getMeanInk(image: LineImage, left: number, top: number, size: number): number {
  let sum = 0;
  const endX = Math.min(image.width, left + size);
  const endY = Math.min(image.height, top + size);
  for (let y = Math.max(0, Math.floor(top)); y < endY; y++) {
    const height = Math.min(y + 1, endY) - Math.max(y, top);
    for (let x = Math.max(0, Math.floor(left)); x < endX; x++) {
      const width = Math.min(x + 1, endX) - Math.max(x, left);
      sum += (WHITE - image.data[y * image.width + x]) * width * height;
    }
  }
  return sum / size ** 2;
}

function createInput(image: LineImage, pixelSize: number): Tensor {
  const [left, top, right] = image.inkBox;
  const input = createTensor(
    INPUT_HEIGHT,
    Math.ceil((right - left) / pixelSize) + 2 * PADDING_X,
    1,
  );
  const paddingY = (INPUT_HEIGHT - INK_HEIGHT) / 2;
  for (let y = 0; y < input.height; y++) {
    for (let x = 0; x < input.width; x++) {
      const sourceLeft = left + (x - PADDING_X) * pixelSize;
      const sourceTop = top + (y - paddingY) * pixelSize;
      input.data[y * input.width + x] = getMeanInk(image, sourceLeft, sourceTop, pixelSize);
    }
  }
  const darkest = input.data.reduce((maximum, value) => Math.max(maximum, value), 1);
  return { ...input, data: input.data.map((value) => value / darkest) };
}

/** Greedy CTC decoding: the best label of each column, without repeats and blanks. */
function decodeCharacters({ data, width, channelCount }: Tensor, alphabet: string): Character[] {
  const characters: Character[] = [];
  let previousIndex = BLANK_INDEX;
  for (let column = 0; column < width; column++) {
    const logits = data.subarray(column * channelCount, (column + 1) * channelCount);
    const maximum = Math.max(...logits);
    const index = logits.indexOf(maximum);
    const probability = 1 / logits.reduce((sum, logit) => sum + Math.exp(logit - maximum), 0);
    if (index !== BLANK_INDEX && index !== previousIndex) {
      characters.push({ label: alphabet[index], column, probability });
    } else if (index !== BLANK_INDEX) {
      const repeated = characters[characters.length - 1];
      repeated.probability = Math.max(repeated.probability, probability);
    }
    previousIndex = index;
  }
  return characters;
}

function splitWords(characters: Character[], image: LineImage, pixelSize: number): LineWord[] {
  const inkLeft = image.pageLeft + image.inkBox[0];
  const inkRight = image.pageLeft + image.inkBox[2];
  const createWord = (left: number): LineWord => ({
    text: '',
    left,
    right: inkRight,
    confidence: 100,
    hasSpaceAfter: true,
  });
  const words = [createWord(inkLeft)];
  for (const { label, column, probability } of characters) {
    const word = words[words.length - 1];
    if (label === ' ') {
      word.right = Math.round(inkLeft + ((column + 0.5) * COLUMN_STRIDE - PADDING_X) * pixelSize);
      words.push(createWord(word.right));
    } else {
      word.text += label;
      word.confidence = Math.min(word.confidence, 100 * probability);
    }
  }
  return words.filter(({ text }) => text !== '');
}

async function createNumberReader(runtime: EngineRuntime): Promise<NumberReader> {
  const json = new TextDecoder().decode(await runtime.loadAsset('numbers.model'));
  const model: { alphabet: string; layers: StoredLayer[] } = JSON.parse(json);
  const layers = model.layers.map(decodeLayer);
  return {
    readNumbers(image) {
      const pixelSize = (image.inkBox[3] - image.inkBox[1]) / INK_HEIGHT;
      const logits = runNetwork(layers, createInput(image, pixelSize));
      return splitWords(decodeCharacters(logits, model.alphabet), image, pixelSize);
    },
  };
}

export const loadNumberReader = cachePerRuntime(createNumberReader);
