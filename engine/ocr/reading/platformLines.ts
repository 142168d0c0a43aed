/** Adds to the lines of the phone's recognizer what it lacks: ink measurements and a number check. */
import { hasLetters } from '../../../src/domain/direction';
import {
  containsPoint,
  getBoxCenter,
  getBoxHeight,
  getBoxWidth,
  mergeBoxes,
  type Box,
} from '../../../src/domain/geometry';
import type { PlatformLine } from '../../../src/domain/recognition';
import { getSum } from '../../layout/statistics';
import type { Component } from '../segmentation/components';
import type { SegmentedPage } from '../segmentation/segmentPage';
import { createTextLine, renderLine, sliceLine, type TextLine } from '../segmentation/textLine';
import type { LineReader } from '../tesseract/tesseract';
import type { LineWord, RecognizedLine } from './lineWord';

const NUMBER_PATTERN = /\d+(?:[.,/:-]\d+)*/g;

/** The recognizer's frames can cut off accents and descenders by this share of their height. */
const FRAME_TOLERANCE = 0.1;

function isInsideFrame(frame: Box, { bbox }: Component): boolean {
  const tolerance = getBoxHeight(frame) * FRAME_TOLERANCE;
  const [left, top, right, bottom] = frame;
  return containsPoint([left, top - tolerance, right, bottom + tolerance], getBoxCenter(bbox));
}

function findTextLine(glyphs: Component[], frames: Box[]): TextLine {
  const bbox = mergeBoxes(frames);
  const components = glyphs.filter(
    (glyph) => isInsideFrame(bbox, glyph) && frames.some((frame) => isInsideFrame(frame, glyph)),
  );
  if (components.length > 0) return createTextLine(components);
  // The recognizer also finds text inside pictures, where the segmentation has no glyphs.
  return { components, bbox, slope: 0, top: bbox[1], baseline: bbox[3], bottom: bbox[3] };
}

function toLineWords({ text, words }: PlatformLine): LineWord[] {
  let offset = 0;
  return words.map((word) => {
    offset = text.indexOf(word.text, offset) + word.text.length;
    const hasSpaceAfter = /\s/.test(text[offset] ?? ' ');
    return {
      text: word.text,
      left: word.bbox[0],
      right: word.bbox[2],
      confidence: 100,
      hasSpaceAfter,
    };
  });
}

function haveSameNumbers(text: string, secondReading: string): boolean {
  const numbers = text.match(NUMBER_PATTERN) ?? [];
  // The English model turns letters of other scripts into noise, which may contain digits.
  if (hasLetters(text)) return numbers.every((number) => secondReading.includes(number));
  return numbers.join() === secondReading.match(NUMBER_PATTERN)?.join();
}

async function checkNumber(
  lineReader: LineReader,
  page: SegmentedPage,
  line: TextLine,
  word: LineWord,
): Promise<LineWord> {
  if (!/\d/.test(word.text)) return word;
  const slice = sliceLine(line, word.left, word.right);
  const secondWords = slice ? await lineReader.readLine(renderLine(page.image, slice), 'en') : [];
  const secondReading = secondWords.map(({ text }) => text).join('');
  return { ...word, isUncertain: !haveSameNumbers(word.text, secondReading) };
}

/** The boxes of `platformLine` must be those of the upright page. */
export async function checkPlatformLine(
  lineReader: LineReader,
  page: SegmentedPage,
  platformLine: PlatformLine,
): Promise<RecognizedLine> {
  const glyphs = page.lines.flatMap(({ components }) => components);
  const line = findTextLine(
    glyphs,
    platformLine.words.map(({ bbox }) => bbox),
  );
  const words: LineWord[] = [];
  for (const word of toLineWords(platformLine)) {
    words.push(await checkNumber(lineReader, page, line, word));
  }
  return { line, words };
}

/** Returns the page's lines of ink that `recognizedLines` do not cover. */
export function listUnreadLines(
  page: SegmentedPage,
  recognizedLines: RecognizedLine[],
): TextLine[] {
  const readComponents = new Set(recognizedLines.flatMap(({ line }) => line.components));
  return page.lines.filter(
    ({ components }) => !components.some((component) => readComponents.has(component)),
  );
}

export function getTotalWidth(lines: TextLine[]): number {
  return getSum(lines.map(({ bbox }) => getBoxWidth(bbox)));
}
