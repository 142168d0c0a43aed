import type { PageImage } from '../../src/domain/engine/ocrApi';
import {
  invertRotation,
  mergeBoxes,
  rotateBox,
  rotateSize,
  scaleBox,
  type Box,
  type Rotation,
} from '../../src/domain/geometry';
import type { RgbaImage } from '../../src/domain/images';
import type { InputLine, InputWord, LayoutInput } from '../layout/layoutInput';
import { hasDigits, type LineWord, type RecognizedLine } from './reading/lineWord';
import type { SegmentedPage } from './segmentation/segmentPage';
import { skewBox } from './segmentation/skew';
import { measureFontSizes } from './style/fontSize';
import { detectBoldWords } from './style/fontWeight';
import { measureInkColor } from './style/inkColor';

/** A number that only one model has read is trusted from this confidence. */
const MIN_CERTAIN_NUMBER_CONFIDENCE = 80;

/** Word boxes reach at least this far from the baseline, as shares of the font size. */
const MIN_ASCENT = 0.75;
const MIN_DESCENT = 0.2;

export interface PageReading extends Omit<SegmentedPage, 'lines'> {
  lines: RecognizedLine[];
  /** The result of `sampleColors` for the image as it was passed. */
  colors: RgbaImage;
  /** The rotation that made that image upright. */
  rotation: Rotation;
  hasConfidence: boolean;
}

/** Maps the pixels of the segmented page to the points of the page as it is displayed. */
interface PageTransform {
  scale: number;
  angle: Rotation;
  mapBox(box: Box): Box;
}

/** `fontSize` is in pixels. */
interface LineStyle {
  fontSize: number;
  boldWords: boolean[];
  color: string | undefined;
}

function createPageTransform(
  { image, skew, rotation }: PageReading,
  { pageSize, keepsOrientation }: PageImage,
): PageTransform {
  const uprightSize = rotateSize(pageSize, rotation);
  const scaleX = uprightSize.width / image.width;
  const scaleY = uprightSize.height / image.height;
  const angle = keepsOrientation ? invertRotation(rotation) : 0;
  const clipBox = (box: Box): Box =>
    box.map((value, side) =>
      Math.max(0, Math.min(value, side % 2 ? image.height : image.width)),
    ) as Box;
  return {
    scale: scaleY,
    angle,
    mapBox: (box) =>
      rotateBox(scaleBox(clipBox(skewBox(box, image, skew)), scaleX, scaleY), uprightSize, angle),
  };
}

function estimateLineStyles({ image, lines, colors, skew, rotation }: PageReading): LineStyle[] {
  const fontSizes = measureFontSizes(lines);
  const boldWords = detectBoldWords(image, lines, fontSizes);
  const toSourceBox = (box: Box): Box =>
    rotateBox(skewBox(box, image, skew), image, invertRotation(rotation));
  return lines.map(({ line }, index) => ({
    fontSize: fontSizes[index],
    boldWords: boldWords[index],
    color: measureInkColor(image, line, colors, toSourceBox),
  }));
}

function isUncertainNumber({ isUncertain, text, confidence }: LineWord): boolean {
  return isUncertain ?? (hasDigits(text) && confidence < MIN_CERTAIN_NUMBER_CONFIDENCE);
}

function toInputLine(
  { line, words }: RecognizedLine,
  { fontSize, boldWords, color }: LineStyle,
  transform: PageTransform,
  hasConfidence: boolean,
): InputLine {
  const top = Math.min(line.top, line.baseline - MIN_ASCENT * fontSize);
  const bottom = Math.max(line.bottom, line.baseline + MIN_DESCENT * fontSize);
  const inputWords = words.map((word, index): InputWord => {
    const shift = (line.slope * (word.left + word.right)) / 2;
    return {
      text: word.text,
      bbox: transform.mapBox([word.left, top + shift, word.right, bottom + shift]),
      hasSpaceAfter: word.hasSpaceAfter,
      fontSize: Math.max(1, Math.round(2 * fontSize * transform.scale) / 2),
      style: { ...(boldWords[index] && { bold: true }), ...(color && { color }) },
      confidence: hasConfidence ? word.confidence : null,
      ...(isUncertainNumber(word) && { isUncertain: true }),
    };
  });
  return {
    words: inputWords,
    bbox: mergeBoxes(inputWords.map(({ bbox }) => bbox)),
    ascent: (line.baseline - top) * transform.scale,
    angle: transform.angle,
  };
}

export function toLayoutInput(page: PageReading, pageImage: PageImage): LayoutInput {
  const transform = createPageTransform(page, pageImage);
  const styles = estimateLineStyles(page);
  return {
    ...rotateSize(pageImage.pageSize, pageImage.keepsOrientation ? 0 : page.rotation),
    lines: page.lines.map((line, index) =>
      toInputLine(line, styles[index], transform, page.hasConfidence),
    ),
    rules: page.rules.map(transform.mapBox),
    fills: [],
    graphics: page.graphics.map(transform.mapBox),
    ocrSource: 'device',
  };
}
