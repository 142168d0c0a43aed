/** Images of printed pages, typeset in the bundled Noto fonts. */
import sharp, { type OverlayOptions } from 'sharp';

import type { Box, Size } from '../../src/domain/geometry';
import { LANGUAGES, type FontFamily, type LanguageCode } from '../../src/domain/languages';

const SCAN_PIXEL_SIZE: Size = { width: 1400, height: 800 };
export const SCAN_PIXELS_PER_POINT = 3;
export const SCAN_PAGE_SIZE: Size = {
  width: SCAN_PIXEL_SIZE.width / SCAN_PIXELS_PER_POINT,
  height: SCAN_PIXEL_SIZE.height / SCAN_PIXELS_PER_POINT,
};

const FONT_NAMES: Partial<Record<FontFamily, string>> = {
  arabic: 'Noto Sans Arabic',
  nastaliq: 'Noto Nastaliq Urdu',
  hebrew: 'Noto Sans Hebrew',
  thai: 'Noto Sans Thai',
  japanese: 'Noto Sans JP',
};

const MARGIN_PIXELS = 80;
const LINE_PITCH_PIXELS = 110;

export interface PrintedText {
  text: string;
  /** The top left of the ink, in pixels. The default is the next line at the left margin. */
  position?: [number, number];
  /** In points. */
  fontSize?: number;
  isBold?: boolean;
  color?: string;
}

export interface ScanOptions {
  language?: LanguageCode;
  /** Filled rectangles under the text, in pixels: rules and panels. */
  rectangles?: { box: Box; color: string }[];
  /** Clockwise, in degrees. */
  angle?: number;
}

async function renderText(
  { text, position, fontSize = 12, isBold, color = '#000000' }: PrintedText,
  index: number,
  language: LanguageCode,
): Promise<OverlayOptions> {
  const name = FONT_NAMES[LANGUAGES[language].font] ?? 'Noto Sans';
  const weight = isBold ? '700Bold' : '400Regular';
  const directory = `@expo-google-fonts/${name.toLowerCase().replaceAll(' ', '-')}/${weight}`;
  const input = await sharp({
    text: {
      text: `<span foreground="${color}">${text}</span>`,
      font: `${name} ${isBold ? 'Bold ' : ''}${fontSize}`,
      fontfile: require.resolve(`${directory}/${name.replaceAll(' ', '')}_${weight}.ttf`),
      dpi: 72 * SCAN_PIXELS_PER_POINT,
      rgba: true,
    },
  })
    .png()
    .toBuffer();
  const [left, top] = position ?? [MARGIN_PIXELS, MARGIN_PIXELS + index * LINE_PITCH_PIXELS];
  return { input, left, top };
}

/** Returns a PNG of `SCAN_PIXEL_SIZE`, before it is rotated by `angle`. */
export async function createScan(
  lines: (string | PrintedText)[],
  { language = 'en', rectangles = [], angle = 0 }: ScanOptions = {},
): Promise<Uint8Array> {
  const layers = rectangles.map(({ box: [left, top, right, bottom], color }): OverlayOptions => {
    const size = { width: right - left, height: bottom - top };
    return { input: { create: { ...size, channels: 3, background: color } }, left, top };
  });
  for (const [index, line] of lines.entries()) {
    layers.push(
      await renderText(typeof line === 'string' ? { text: line } : line, index, language),
    );
  }
  const paper = sharp({ create: { ...SCAN_PIXEL_SIZE, channels: 3, background: '#ffffff' } });
  const page = await paper.composite(layers).png().toBuffer();
  return new Uint8Array(
    await sharp(page).rotate(angle, { background: '#ffffff' }).png().toBuffer(),
  );
}
