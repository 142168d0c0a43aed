/** Draws the app icons and splash images from assets/brand/mark.svg. */
import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { BRAND_COLORS, DARK_COLORS, LIGHT_COLORS } from '../../src/design/colors';

const SIZE_PIXELS = 1024;
const GRADIENT = `<linearGradient id="background" x2="0" y2="1"><stop stop-color="${BRAND_COLORS.gradientStart}"/><stop offset="1" stop-color="${BRAND_COLORS.gradientEnd}"/></linearGradient><rect width="100" height="100" fill="url(#background)"/>`;

/** `markPercent` is the mark's share of the image. Android masks all but the central 61%. */
const IMAGES = [
  { name: 'icon', color: BRAND_COLORS.onBrand, markPercent: 70, isOpaque: true },
  { name: 'adaptive-icon', color: BRAND_COLORS.onBrand, markPercent: 50, isOpaque: false },
  { name: 'splash-light', color: LIGHT_COLORS.accent.base, markPercent: 74, isOpaque: false },
  { name: 'splash-dark', color: DARK_COLORS.accent.text, markPercent: 74, isOpaque: false },
];

async function generateBrandImages(): Promise<void> {
  const mark = await readFile('assets/brand/mark.svg', 'utf8');
  for (const { name, color, markPercent, isOpaque } of IMAGES) {
    const margin = (100 - markPercent) / 2;
    const positionedMark = mark.replace(
      '<svg ',
      `<svg x="${margin}" y="${margin}" width="${markPercent}" height="${markPercent}" color="${color}" `,
    );
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE_PIXELS}" height="${SIZE_PIXELS}" viewBox="0 0 100 100">${isOpaque ? GRADIENT : ''}${positionedMark}</svg>`;
    await sharp(Buffer.from(svg))
      .flatten(isOpaque)
      .png({ compressionLevel: 9 })
      .toFile(`assets/brand/${name}.png`);
  }
}

void generateBrandImages();
