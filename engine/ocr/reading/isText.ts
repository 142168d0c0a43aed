import { getBoxHeight, getBoxWidth } from '../../../src/domain/geometry';
import { getMeanConfidence, joinWords, type ReadLine } from './lineWord';

const CONTENT_PATTERN = /[\p{L}\p{Nd}\p{Sc}%№#]/u;

/** Logos, signatures and dirt are short and read badly. Widths are in line heights. */
const MAX_DRAWING_WIDTH = 5;
const MAX_DRAWING_CONFIDENCE = 35;
const MAX_SPECK_WIDTH = 1.2;
const MAX_SPECK_CONFIDENCE = 60;

/** A large shape of few strokes has to read well to count as a title. In text heights. */
const MIN_LARGE_SHAPE_HEIGHT = 2.5;
const MAX_LARGE_SHAPE_LENGTH = 3;
const MAX_LARGE_SHAPE_CONFIDENCE = 90;

/** Returns false for ink that only looked like a line of text. */
export function isText({ line, words }: ReadLine, textHeight: number): boolean {
  const text = joinWords(words);
  const confidence = getMeanConfidence(words);
  const width = getBoxWidth(line.bbox) / getBoxHeight(line.bbox);
  if (!CONTENT_PATTERN.test(text)) return false;
  const isLargeShape =
    getBoxHeight(line.bbox) >= MIN_LARGE_SHAPE_HEIGHT * textHeight &&
    Math.min(text.length, line.components.length) <= MAX_LARGE_SHAPE_LENGTH;
  if (isLargeShape) return confidence > MAX_LARGE_SHAPE_CONFIDENCE;
  if (width <= MAX_SPECK_WIDTH) return confidence > MAX_SPECK_CONFIDENCE;
  return width > MAX_DRAWING_WIDTH || confidence > MAX_DRAWING_CONFIDENCE;
}
