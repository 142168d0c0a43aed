/** Paints the letters of a scanned line over with the paper around them. Lengths are in pixels. */
import type { Box, Size } from '../../../../src/domain/geometry';
import type { RgbaImage } from '../../../../src/domain/images';
import { getSpread } from '../../../layout/statistics';
import { toPixelBox } from './pixelRegion';

type Rgb = [number, number, number];

/** The pixels of one line, with the offset of each in the image. */
interface Patch extends Size {
  offsets: Int32Array;
  lumas: Uint8Array;
}

const PAPER = 0;
const INK = 1;
const PROTECTED = 2;

const MIN_INK_CONTRAST = 14;
const INK_CONTRAST_SHARE = 0.18;
/** Colors are sampled from the pixels with the most contrast. */
const CORE_CONTRAST_SHARE = 0.7;
const OUTLIER_SHARE = 0.02;
/** A row or column with this share of ink is a rule or the edge of a fill. */
const RULE_INK_SHARE = 0.92;
/** Ink whose hue differs from the text's by more is a stamp or a signature. */
const MAX_CHROMA_DIFFERENCE = 45;
const HALO_RADIUS_PIXELS = 2;
/** Dark ink with less color than this is black print, which blur makes look gray. */
const MAX_BLACK_CHROMA = 40;
const BLACK: Rgb = [0, 0, 0];

function readPatch({ data, width: imageWidth }: RgbaImage, [left, top, right, bottom]: Box): Patch {
  const [width, height] = [right - left, bottom - top];
  const offsets = new Int32Array(width * height);
  const lumas = new Uint8Array(width * height);
  for (let y = top, index = 0; y < bottom; y++) {
    for (let x = left; x < right; x++, index++) {
      const offset = (y * imageWidth + x) * 4;
      offsets[index] = offset;
      // The BT.601 weights, in 256ths.
      lumas[index] = (77 * data[offset] + 150 * data[offset + 1] + 29 * data[offset + 2]) >> 8;
    }
  }
  return { width, height, offsets, lumas };
}

function getQuantiles(values: Uint8Array, shares: number[]): number[] {
  const counts = new Uint32Array(256);
  for (let index = 0; index < values.length; index++) counts[values[index]]++;
  return shares.map((share) => {
    let remaining = share * values.length;
    return counts.findIndex((count) => (remaining -= count) < 0);
  });
}

function getMedianColor({ data }: RgbaImage, offsets: Int32Array): Rgb {
  return [0, 1, 2].map(
    (channel) =>
      getQuantiles(
        Uint8Array.from(offsets, (offset) => data[offset + channel]),
        [0.5],
      )[0],
  ) as Rgb;
}

function protectRules(classes: Uint8Array, { width, height }: Patch): void {
  const columnCounts = new Uint32Array(width);
  let textRowCount = 0;
  for (let y = 0; y < height; y++) {
    const row = classes.subarray(y * width, (y + 1) * width);
    let inkCount = 0;
    for (let x = 0; x < width; x++) if (row[x] !== PAPER) inkCount++;
    // An underline ends with its text, while a rule runs on through the padding.
    const reachesEdge = row[0] !== PAPER || row[width - 1] !== PAPER;
    if (reachesEdge && inkCount >= RULE_INK_SHARE * width) {
      row.fill(PROTECTED);
      continue;
    }
    textRowCount++;
    for (let x = 0; x < width; x++) if (row[x] !== PAPER) columnCounts[x]++;
  }
  for (let x = 0; x < width; x++) {
    if (columnCounts[x] < RULE_INK_SHARE * textRowCount) continue;
    for (let index = x; index < classes.length; index += width) classes[index] = PROTECTED;
  }
}

/** Extends the ink over the blur and the compression artifacts around the letters. */
function growInk(classes: Uint8Array, { width, height }: Patch): void {
  for (let step = 0; step < HALO_RADIUS_PIXELS; step++) {
    const before = classes.slice();
    for (let y = 0, index = 0; y < height; y++) {
      for (let x = 0; x < width; x++, index++) {
        if (before[index] !== PAPER) continue;
        const touchesInk =
          (x > 0 && before[index - 1] === INK) ||
          (x < width - 1 && before[index + 1] === INK) ||
          (y > 0 && before[index - width] === INK) ||
          (y < height - 1 && before[index + width] === INK);
        if (touchesInk) classes[index] = INK;
      }
    }
  }
}

/** Fills each column with the mean of the paper near it, which follows shadows and tints. */
function fillInk(
  { data }: RgbaImage,
  { width, height, offsets }: Patch,
  classes: Uint8Array,
  paperColor: Rgb,
): void {
  // Running totals of red, green, blue and the pixel count, for the columns before each x.
  const totals = new Float64Array((width + 1) * 4);
  for (let x = 0; x < width; x++) {
    totals.copyWithin((x + 1) * 4, x * 4, (x + 1) * 4);
    for (let index = x; index < classes.length; index += width) {
      if (classes[index] !== PAPER) continue;
      for (let channel = 0; channel < 3; channel++)
        totals[(x + 1) * 4 + channel] += data[offsets[index] + channel];
      totals[(x + 1) * 4 + 3]++;
    }
  }
  const radius = Math.ceil(Math.min(width, height) / 2);
  for (let x = 0; x < width; x++) {
    const [start, end] = [Math.max(0, x - radius) * 4, Math.min(width, x + radius + 1) * 4];
    const count = totals[end + 3] - totals[start + 3];
    for (let channel = 0; channel < 3; channel++) {
      const value =
        count > 0
          ? Math.round((totals[end + channel] - totals[start + channel]) / count)
          : paperColor[channel];
      for (let index = x; index < classes.length; index += width) {
        if (classes[index] === INK) data[offsets[index] + channel] = value;
      }
    }
  }
}

/** Returns how far the hue at `offset` lies from every mixture of `paper` and `ink`. */
function getChromaDifference(
  data: Uint8Array,
  offset: number,
  paper: Rgb,
  ink: Rgb,
  inkShare: number,
): number {
  let lowest = Infinity;
  let highest = -Infinity;
  for (let channel = 0; channel < 3; channel++) {
    const difference =
      data[offset + channel] - (paper[channel] + (ink[channel] - paper[channel]) * inkShare);
    lowest = Math.min(lowest, difference);
    highest = Math.max(highest, difference);
  }
  return highest - lowest;
}

/**
 * Erases the text in `box` and returns its color. `protectedMask` marks, for each pixel of the
 * image, what must stay. With `isMulticolored`, ink of every hue counts as text.
 */
export function eraseInk(
  image: RgbaImage,
  box: Box,
  protectedMask: Uint8Array,
  isMulticolored: boolean,
): Rgb | null {
  const pixelBox = toPixelBox(box, image);
  if (pixelBox[2] <= pixelBox[0] || pixelBox[3] <= pixelBox[1]) return null;
  const patch = readPatch(image, pixelBox);
  const { lumas, offsets } = patch;
  const [darkest, paperLuma, lightest] = getQuantiles(lumas, [
    OUTLIER_SHARE,
    0.5,
    1 - OUTLIER_SHARE,
  ]);
  const contrast = (paperLuma - darkest >= lightest - paperLuma ? darkest : lightest) - paperLuma;
  if (Math.abs(contrast) < MIN_INK_CONTRAST) return null;
  const inkShares = Float32Array.from(lumas, (luma) => (luma - paperLuma) / contrast);
  const threshold = Math.max(INK_CONTRAST_SHARE, MIN_INK_CONTRAST / Math.abs(contrast));
  const inkColor = getMedianColor(
    image,
    offsets.filter((_, index) => inkShares[index] >= CORE_CONTRAST_SHARE),
  );
  const paperColor = getMedianColor(
    image,
    offsets.filter((_, index) => lumas[index] === paperLuma),
  );
  // JPEG stores hue at a lower resolution, which mixes the hues of ink and paper along the strokes.
  const chromaTolerance =
    MAX_CHROMA_DIFFERENCE +
    getSpread(inkColor.map((value, channel) => value - paperColor[channel]));
  const classes = new Uint8Array(lumas.length);
  for (let index = 0; index < classes.length; index++) {
    if (inkShares[index] < threshold) continue;
    const isForeignInk =
      !isMulticolored &&
      getChromaDifference(
        image.data,
        offsets[index],
        paperColor,
        inkColor,
        Math.min(1, inkShares[index]),
      ) > chromaTolerance;
    classes[index] = isForeignInk || protectedMask[offsets[index] >> 2] ? PROTECTED : INK;
  }
  protectRules(classes, patch);
  growInk(classes, patch);
  fillInk(image, patch, classes, paperColor);
  return contrast < 0 && getSpread(inkColor) <= MAX_BLACK_CHROMA ? BLACK : inkColor;
}
