import sharp, { type Sharp } from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';

import { createNodeImaging } from '../../dev/node/nodeImaging';
import { createPhoto, drawScene, PAGE_CORNERS, toRgbaImage } from '../../dev/testing/pagePhotos';
import type { Point } from '../domain/geometry';
import type { RgbaImage } from '../domain/images';
import type { Imaging, RenderPageOptions } from './imaging';

let imaging: Imaging;
beforeAll(async () => {
  imaging = await createNodeImaging();
});

/** 80 x 40 and white, with a red square at the top left. */
function drawMarkedImage(): Sharp {
  const svg =
    '<svg width="80" height="40"><path d="M0 0h80v40H0z" fill="#fff"/><path d="M0 0h20v20H0z" fill="#f00"/></svg>';
  return sharp(Buffer.from(svg));
}

/** `point` is in fractions of the image. */
function getColor({ data, width, height }: RgbaImage, [x, y]: Point): number[] {
  const offset = (Math.floor(y * height) * width + Math.floor(x * width)) * 4;
  return [...data.subarray(offset, offset + 3)];
}

function isRed([red, green]: number[]): boolean {
  return red - green > 120;
}

async function renderPixels(
  bytes: Uint8Array,
  options: Partial<RenderPageOptions> = {},
): Promise<RgbaImage> {
  const defaults = { cropQuad: null, rotation: 0, filter: 'color', format: 'png' } as const;
  const page = await imaging.renderPage(bytes, { ...defaults, ...options });
  return toRgbaImage(sharp(page.bytes));
}

describe('decoding', () => {
  it.each<[number, Point, number]>([
    [0, [0.1, 0.1], 80],
    [1, [0.1, 0.1], 80],
    [2, [0.9, 0.1], 80],
    [3, [0.9, 0.9], 80],
    [4, [0.1, 0.9], 80],
    [5, [0.1, 0.1], 40],
    [6, [0.9, 0.1], 40],
    [7, [0.9, 0.9], 40],
    [8, [0.1, 0.9], 40],
  ])('turns EXIF orientation %i upright', async (orientation, markPosition, expectedWidth) => {
    const bytes = await drawMarkedImage().withMetadata({ orientation: 1 }).jpeg().toBuffer();
    // sharp refuses orientation 0, so the value is written into the little-endian tag.
    bytes[bytes.indexOf(Buffer.from('1201030001000000', 'hex')) + 8] = orientation;
    expect((await imaging.getImageSize(bytes)).width).toBe(expectedWidth);
    expect(isRed(getColor(await imaging.readPixels(bytes, 100), markPosition))).toBe(true);
    expect(isRed(getColor(await renderPixels(bytes), markPosition))).toBe(true);
  });

  it('converts a CMYK JPEG', async () => {
    const bytes = await drawMarkedImage().toColourspace('cmyk').jpeg().toBuffer();
    const image = await imaging.readPixels(bytes, 100);
    expect(isRed(getColor(image, [0.1, 0.1]))).toBe(true);
    expect(Math.min(...getColor(image, [0.9, 0.9]))).toBeGreaterThan(240);
  });

  it('puts white behind transparency', async () => {
    const svg = '<svg width="40" height="40"><path d="M0 0h9v9H0z"/></svg>';
    const page = await renderPixels(await sharp(Buffer.from(svg)).png().toBuffer());
    expect(getColor(page, [0.9, 0.9])).toEqual([255, 255, 255]);
    expect(getColor(page, [0.1, 0.1])).toEqual([0, 0, 0]);
  });

  it('rejects bytes that are not an image', async () => {
    const bytes = new Uint8Array([0xff, 0xd8, 0xff, 1, 2, 3]);
    await expect(imaging.readPixels(bytes, 100)).rejects.toMatchObject({ code: 'damaged_file' });
  });

  it('refuses too many pixels from the header alone', async () => {
    const bytes = await drawMarkedImage().jpeg().toBuffer();
    bytes.writeUInt32BE(0x4e204e20, bytes.indexOf(Buffer.from('ffc0', 'hex')) + 5);
    await expect(imaging.readPixels(bytes, 100)).rejects.toMatchObject({ code: 'too_many_pixels' });
  });
});

describe('renderPage', () => {
  const cropQuad = PAGE_CORNERS;
  const overlay = '<rect x="110" y="170" width="80" height="70" fill="#c04040"/>';

  it('removes the desk and makes unevenly lit paper white', async () => {
    const page = await renderPixels(await createPhoto(), { cropQuad });
    const margins: Point[] = [
      [0.03, 0.03],
      [0.97, 0.03],
      [0.97, 0.97],
      [0.03, 0.97],
    ];
    expect(Math.min(...margins.flatMap((point) => getColor(page, point)))).toBeGreaterThan(248);
  });

  it('keeps the color of a picture on the page', async () => {
    const page = await renderPixels(await createPhoto({ overlay }), { cropQuad });
    expect(isRed(getColor(page, [0.5, 0.55]))).toBe(true);
  });

  it.each(['color', 'gray'] as const)('keeps dark ink black with the %s filter', async (filter) => {
    const photo = await createPhoto({ overlay: overlay.replace('#c04040', '#0c0c0c') });
    const page = await renderPixels(photo, { cropQuad, filter });
    expect(Math.max(...getColor(page, [0.5, 0.55]))).toBeLessThan(5);
  });

  it('leaves the pixels of a flat page unchanged', async () => {
    const bytes = await drawMarkedImage().linear(0.9, 0).png().toBuffer();
    expect(await renderPixels(bytes)).toEqual(await toRgbaImage(sharp(bytes)));
  });

  it('rotates clockwise', async () => {
    const page = await renderPixels(await drawMarkedImage().png().toBuffer(), { rotation: 90 });
    expect([page.width, page.height]).toEqual([40, 80]);
    expect(isRed(getColor(page, [0.9, 0.1]))).toBe(true);
  });

  it('removes color with the gray filter', async () => {
    const page = await renderPixels(await drawMarkedImage().png().toBuffer(), { filter: 'gray' });
    expect(getColor(page, [0.1, 0.1])).toEqual([76, 76, 76]);
  });

  it('leaves only ink and paper with the black and white filter', async () => {
    const page = await renderPixels(await createPhoto({ overlay }), {
      cropQuad,
      filter: 'blackAndWhite',
    });
    expect(getColor(page, [0.5, 0.55])).toEqual([0, 0, 0]);
    expect(getColor(page, [0.95, 0.95])).toEqual([255, 255, 255]);
  });
});

describe('createThumbnail', () => {
  it.each([
    ['scales down to the width', 60, { width: 60, height: 80 }],
    ['never scales up', 600, { width: 300, height: 400 }],
  ])('%s', async (_, pixelWidth, expectedSize) => {
    const thumbnail = await imaging.createThumbnail(await drawScene().png().toBuffer(), pixelWidth);
    expect(thumbnail).toMatchObject({ ...expectedSize, format: 'jpeg' });
  });
});
