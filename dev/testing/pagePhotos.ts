import sharp, { type Sharp } from 'sharp';

import type { Point, Quad } from '../../src/domain/geometry';
import { createHomography, projectPoint } from '../../src/domain/homography';
import type { RgbaImage } from '../../src/domain/images';

const PHOTO_SIZE = { width: 300, height: 400 };

export const PAGE_CORNERS: Quad = [
  [62, 58],
  [238, 66],
  [256, 338],
  [44, 330],
];

export interface Scene {
  /** Null leaves the desk empty. */
  corners?: Quad | null;
  deskColor?: string;
  paperColor?: string;
  /** Selects the lengths of the words, and with them the page's fingerprint. */
  textSeed?: number;
  /** SVG that is drawn between the desk and the page. */
  underlay?: string;
  /** SVG that is drawn over the page. */
  overlay?: string;
}

function drawWords(corners: Quad, seed: number): string {
  const homography = createHomography(corners);
  const project = (point: Point): string => projectPoint(homography, point).join(' ');
  const strokes: string[] = [];
  for (let row = 0; row < 16; row++) {
    const y = 0.12 + row * 0.045 + (seed % 3) * 0.015;
    for (let x = 0.12; x < 0.8; x += 0.13) {
      const length = 0.04 + 0.06 * Math.abs(Math.sin(seed * 7 + row * 3 + x * 40));
      strokes.push(`M${project([x, y])}L${project([x + length, y])}`);
    }
  }
  return `<path d="${strokes.join('')}" stroke="#222" stroke-width="1.6"/>`;
}

/** Draws a page of text on a desk, in light that falls off toward one corner. */
export function drawScene({
  corners = PAGE_CORNERS,
  deskColor = '#5a4030',
  paperColor = '#eeebe4',
  textSeed = 1,
  underlay = '',
  overlay = '',
}: Scene = {}): Sharp {
  const page = corners
    ? `<polygon points="${corners.join(' ')}" fill="${paperColor}"/>${drawWords(corners, textSeed)}`
    : '';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_SIZE.width}" height="${PHOTO_SIZE.height}">
    <linearGradient id="light" x2="1" y2="1"><stop stop-opacity="0"/><stop offset="1" stop-opacity="0.4"/></linearGradient>
    <rect width="100%" height="100%" fill="${deskColor}"/>${underlay}${page}${overlay}
    <rect width="100%" height="100%" fill="url(#light)"/></svg>`;
  return sharp(Buffer.from(svg));
}

export async function createPhoto(scene?: Scene): Promise<Uint8Array> {
  return new Uint8Array(await drawScene(scene).jpeg({ quality: 92 }).toBuffer());
}

export async function toRgbaImage(image: Sharp): Promise<RgbaImage> {
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { data: new Uint8Array(data), width: info.width, height: info.height };
}
