import { getBoxHeight, getBoxWidth } from '../../../src/domain/geometry';
import { getMeanConfidence, joinWords, type RecognizedLine } from './lineWord';

const CONTENT_PATTERN = /[\p{L}\p{Nd}\p{Sc}%№#]/u;

/** Logos, signatures and noise are short and have low confidence. Widths are in line heights. */
const MAX_DRAWING_WIDTH = 5;
const MAX_DRAWING_CONFIDENCE = 35;
const MAX_NOISE_WIDTH = 1.2;
const MAX_NOISE_CONFIDENCE = 60;

/** A large shape of few strokes needs high confidence to count as a title. In text heights. */
const MIN_LARGE_SHAPE_HEIGHT = 2.5;
const MAX_LARGE_SHAPE_LENGTH = 3;
const MAX_LARGE_SHAPE_CONFIDENCE = 90;

/** Returns false for ink that only looked like a line of text. */
export function isText({ line, words }: RecognizedLine, textHeight: number): boolean {
  const text = joinWords(words);
  const confidence = getMeanConfidence(words);
  const width = getBoxWidth(line.bbox) / getBoxHeight(line.bbox);
  if (!CONTENT_PATTERN.test(text)) return false;
  const isLargeShape =
    getBoxHeight(line.bbox) >= MIN_LARGE_SHAPE_HEIGHT * textHeight &&
    Math.min(text.length, line.components.length) <= MAX_LARGE_SHAPE_LENGTH;
  if (isLargeShape) return confidence > MAX_LARGE_SHAPE_CONFIDENCE;
  if (width <= MAX_NOISE_WIDTH) return confidence > MAX_NOISE_CONFIDENCE;
  return width > MAX_DRAWING_WIDTH || confidence > MAX_DRAWING_CONFIDENCE;
}
