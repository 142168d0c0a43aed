import {
  mergeBoxes,
  rotateBox,
  rotateSize,
  scaleBox,
  type Box,
  type Rotation,
  type Size,
} from '../../src/domain/geometry';
import type { InputLine, InputWord, LayoutInput } from '../layout/layoutInput';
import type { LineStyle } from './lineStyle';
import { hasDigits, type LineWord, type ReadLine } from './reading/lineWord';
import type { SegmentedPage } from './segmentation/segmentPage';
import type { TextLine } from './segmentation/textLine';

/** A number that only one model has read is trusted from this confidence. */
const MIN_CERTAIN_NUMBER_CONFIDENCE = 80;

/** Word boxes reach at least this far from the baseline, as shares of the font size. */
const MIN_ASCENT = 0.75;
const MIN_DESCENT = 0.2;

export interface ReadPage extends Pick<SegmentedPage, 'rules' | 'graphics'> {
  lines: ReadLine[];
  /** One for each line. */
  styles: LineStyle[];
  hasConfidence: boolean;
}

/** Maps the pixels of the upright page to the points of the page as it is displayed. */
export interface PageTransform {
  scale: number;
  rotation: Rotation;
  size: Size;
  mapBox(box: Box): Box;
}

export function createPageTransform(
  pixelSize: Size,
  displayedSize: Size,
  rotation: Rotation,
): PageTransform {
  const uprightSize = rotateSize(displayedSize, rotation);
  const scaleX = uprightSize.width / pixelSize.width;
  const scaleY = uprightSize.height / pixelSize.height;
  return {
    scale: scaleY,
    rotation,
    size: displayedSize,
    mapBox([left, top, right, bottom]) {
      const clipped: Box = [left, Math.max(0, top), right, Math.min(pixelSize.height, bottom)];
      return rotateBox(scaleBox(clipped, scaleX, scaleY), uprightSize, rotation);
    },
  };
}

function isUncertainNumber({ isUncertain, text, confidence }: LineWord): boolean {
  return isUncertain ?? (hasDigits(text) && confidence < MIN_CERTAIN_NUMBER_CONFIDENCE);
}

function getLevelExtent(line: TextLine, fontSize: number): [number, number] {
  return [
    Math.min(line.top, line.baseline - MIN_ASCENT * fontSize),
    Math.max(line.bottom, line.baseline + MIN_DESCENT * fontSize),
  ];
}

function toInputLine(page: ReadPage, index: number, transform: PageTransform): InputLine {
  const { line, words } = page.lines[index];
  const { fontSize, style } = page.styles[index];
  const [top, bottom] = getLevelExtent(line, fontSize);
  const inputWords = words.map((word): InputWord => {
    const shift = (line.slope * (word.left + word.right)) / 2;
    return {
      text: word.text,
      bbox: transform.mapBox([word.left, top + shift, word.right, bottom + shift]),
      hasSpaceAfter: word.hasSpaceAfter,
      fontSize: Math.round(2 * fontSize * transform.scale) / 2,
      style,
      confidence: page.hasConfidence ? word.confidence : null,
      ...(isUncertainNumber(word) && { isUncertain: true }),
    };
  });
  return {
    words: inputWords,
    bbox: mergeBoxes(inputWords.map(({ bbox }) => bbox)),
    ascent: (line.baseline - top) * transform.scale,
    angle: transform.rotation,
  };
}

export function toLayoutInput(page: ReadPage, transform: PageTransform): LayoutInput {
  return {
    ...transform.size,
    lines: page.lines.map((_, index) => toInputLine(page, index, transform)),
    rules: page.rules.map(transform.mapBox),
    fills: [],
    graphics: page.graphics.map(transform.mapBox),
    ocrSource: 'device',
  };
}
