/** Maps the source words under a link or a highlight to the boxes of their translation. */
import type { Block, BlockWord } from '../../../src/domain/blocks';
import {
  containsPoint,
  getBoxCenter,
  intersectsBox,
  padBox,
  type Box,
} from '../../../src/domain/geometry';
import type { DrawnBlock } from './drawBlock';

const TOLERANCE_POINTS = 1;
/** "[12]", or "Section 4.1". */
const MAX_REFERENCE_WORD_COUNT = 2;
const NUMBER_PATTERN = /\d+(?:\.\d+)*/g;

function listCoveredWords({ geometry }: Block, box: Box): BlockWord[] {
  return (geometry?.lines ?? [])
    .filter((line) => intersectsBox(line.bbox, box))
    .flatMap((line) => line.words)
    .filter((word) => containsPoint(padBox(box, TOLERANCE_POINTS), getBoxCenter(word.bbox)));
}

function findSpanBoxes({ codes }: Block, offset: number, { runs }: DrawnBlock): Box[] {
  const span = codes.find(({ start, end }) => start <= offset && offset < end);
  return runs.filter(({ face }) => face.spanId === span?.id).map(({ box }) => box);
}

/** A citation or a cross-reference often has no style of its own, but its number survives. */
function findReferenceBoxes({ text }: Block, words: BlockWord[], drawn: DrawnBlock): Box[] {
  const [start, end] = [words[0].start, words[words.length - 1].end];
  if (words.length > MAX_REFERENCE_WORD_COUNT || end - start === text.length) return [];
  const sourceNumbers = [...text.matchAll(NUMBER_PATTERN)];
  const reference = sourceNumbers.find(({ index }) => start <= index && index < end);
  if (!reference) return [];
  const isSameNumber = ([number]: RegExpExecArray): boolean => number === reference[0];
  const occurrenceIndex = sourceNumbers.filter(isSameNumber).indexOf(reference);
  const match = [...drawn.text.matchAll(NUMBER_PATTERN)].filter(isSameNumber).at(occurrenceIndex);
  if (!match) return [];
  return drawn
    .getLines()
    .flatMap((line) => line.words)
    .filter((word) => word.start <= match.index && match.index < word.end)
    .map((word) => word.bbox);
}

/**
 * Returns the boxes of the inline span under `box`, or of the number under it, or else of the whole
 * block. Returns none if `box` covers no translated word.
 */
export function findTranslatedBoxes(box: Box, drawnBlocks: Map<Block, DrawnBlock>): Box[] {
  for (const [block, drawn] of drawnBlocks) {
    const words = listCoveredWords(block, box);
    if (words.length === 0) continue;
    const spanBoxes = findSpanBoxes(block, words[0].start, drawn);
    if (spanBoxes.length > 0) return spanBoxes;
    const referenceBoxes = findReferenceBoxes(block, words, drawn);
    return referenceBoxes.length > 0 ? referenceBoxes : drawn.runs.map((run) => run.box);
  }
  return [];
}
