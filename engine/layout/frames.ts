/** Text of each orientation is analyzed in a frame of its own, in which it is upright. */
import {
  getBoxCenter,
  getBoxHeight,
  getBoxWidth,
  type Box,
  type Point,
} from '../../src/domain/geometry';
import { getBounds } from './boxes';
import { getLast, groupBy, sortBy } from './collections';
import type { InputLine, InputWord, LayoutInput } from './layoutInput';
import type { Word } from './segment';
import { getMedian, getSum } from './statistics';

const MAX_OCR_SKEW_DEGREES = 8;
const MAX_NATIVE_SKEW_DEGREES = 1;
const MIN_SKEW_DEGREES = 0.3;
const MIN_SKEW_SAMPLE_WIDTH_EM = 10;

export interface Frame {
  /** Clockwise, in degrees. */
  angle: number;
  /** The small extra rotation of a crooked scan. It moves boxes but does not resize them. */
  skew: number;
  lines: InputLine[];
}

export function isQuarterTurn(angle: number): boolean {
  return angle % 90 === 0;
}

function getCosineAndSine(degrees: number): [number, number] {
  const radians = (degrees * Math.PI) / 180;
  return [Math.cos(radians), Math.sin(radians)];
}

function rotatePoint([x, y]: Point, degrees: number): Point {
  const [cosine, sine] = getCosineAndSine(degrees);
  return [x * cosine - y * sine, x * sine + y * cosine];
}

function createCenteredBox([x, y]: Point, width: number, height: number): Box {
  return [x - width / 2, y - height / 2, x + width / 2, y + height / 2];
}

function rotateBounds(box: Box, angle: number, skew: number): Box {
  if (angle === 0 && skew === 0) return box;
  const [cosine, sine] = getCosineAndSine(angle).map(Math.abs);
  const width = getBoxWidth(box);
  const height = getBoxHeight(box);
  return createCenteredBox(
    rotatePoint(getBoxCenter(box), angle + skew),
    width * cosine + height * sine,
    width * sine + height * cosine,
  );
}

export function toFrameBox(frame: Frame, box: Box): Box {
  return rotateBounds(box, -frame.angle, -frame.skew);
}

export function toPageBox(frame: Frame, box: Box): Box {
  return rotateBounds(box, frame.angle, frame.skew);
}

/** The page box of a tilted word is only its bounds, so its length is derived from its height. */
function getWordBox(frame: Frame, { bbox, fontSize }: InputWord): Box {
  if (isQuarterTurn(frame.angle)) return toFrameBox(frame, bbox);
  const [cosine, sine] = getCosineAndSine(frame.angle).map(Math.abs);
  const length = (getBoxWidth(bbox) + getBoxHeight(bbox)) / (cosine + sine) - fontSize;
  const center = rotatePoint(getBoxCenter(bbox), -frame.angle);
  return createCenteredBox(center, Math.max(0, length), fontSize);
}

/** Returns the words of each line, in frame coordinates. */
export function getFrameWords(frame: Frame): Word[][] {
  return frame.lines.map((line, lineIndex) => {
    const words = line.words.map((word) => ({ ...word, box: getWordBox(frame, word) }));
    const [, top, , bottom] = getBounds(words);
    const baseline = Math.min(top + line.ascent, bottom);
    return words.map((word, wordIndex) => ({ ...word, baseline, lineIndex, wordIndex }));
  });
}

function estimateSkew(angle: number, lines: InputLine[]): number {
  const slopes = lines.flatMap(({ words }) => {
    const centers = words.map((word) => rotatePoint(getBoxCenter(word.bbox), -angle));
    const sorted = sortBy(centers, ([x]) => x);
    const run = getLast(sorted)[0] - sorted[0][0];
    const rise = getLast(sorted)[1] - sorted[0][1];
    return run > MIN_SKEW_SAMPLE_WIDTH_EM * words[0].fontSize ? [rise / run] : [];
  });
  const skew = (Math.atan(getMedian(slopes)) * 180) / Math.PI;
  return Math.abs(skew) < MIN_SKEW_DEGREES ? 0 : skew;
}

function snapAngle(angle: number, tolerance: number): number {
  const quarterTurn = Math.round(angle / 90) * 90;
  const snapped = Math.abs(angle - quarterTurn) <= tolerance ? quarterTurn : Math.round(angle);
  return ((snapped % 360) + 360) % 360;
}

function countCharacters({ lines }: Frame): number {
  return getSum(lines.flatMap((line) => line.words.map((word) => word.text.length)));
}

/** Returns the frames of a page, the one with the most text first. */
export function splitIntoFrames(input: LayoutInput): Frame[] {
  const isNative = input.ocrSource === 'native';
  const tolerance = isNative ? MAX_NATIVE_SKEW_DEGREES : MAX_OCR_SKEW_DEGREES;
  const visibleLines = input.lines
    .map((line) => ({ ...line, words: line.words.filter((word) => word.text.trim() !== '') }))
    .filter((line) => line.words.length > 0);
  const groups = groupBy(visibleLines, (line) => snapAngle(line.angle, tolerance));
  const frames = [...groups].map(([angle, lines]) => ({
    angle,
    lines,
    skew: isNative || !isQuarterTurn(angle) ? 0 : estimateSkew(angle, lines),
  }));
  return sortBy(frames, (frame) => -countCharacters(frame));
}
