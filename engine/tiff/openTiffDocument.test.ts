import fc from 'fast-check';
import sharp, { type Sharp } from 'sharp';
import * as UTIF from 'utif2';
import { expect, test } from 'vitest';

import { nodeRuntime } from '../../dev/node/nodeRuntime';
import { AppError } from '../../src/domain/errors';
import { openTiffDocument } from './openTiffDocument';

const SIZE = { width: 64, height: 32 };
/** A white page with a black top left quarter. */
const PAGE_SVG =
  '<svg width="64" height="32"><path d="M0 0h64v32H0z" fill="#fff"/><path d="M0 0h32v16H0z"/></svg>';

function createPage(): Sharp {
  return sharp(Buffer.from(PAGE_SVG)).removeAlpha();
}

/** Writes a file that has only the tags of each of `directories`. */
function createBareTiff(...directories: Record<string, unknown[]>[]): Uint8Array {
  return new Uint8Array(UTIF.encode(directories as unknown as UTIF.IFD[]));
}

/** Returns which quarters are dark: top left, top right, bottom left, bottom right. */
async function findDarkQuarters(image: Sharp): Promise<boolean[]> {
  const pixels = await image.greyscale().resize(2, 2, { fit: 'fill' }).raw().toBuffer();
  return [...pixels].map((value) => value < 128);
}

async function renderPage(bytes: Uint8Array, pageIndex = 0): Promise<Sharp> {
  const document = await openTiffDocument(nodeRuntime, bytes);
  const pixelWidth = document.info.pages[pageIndex].width;
  return sharp((await document.renderPage!({ pageIndex, pixelWidth, format: 'png' })).bytes);
}

test.each([
  [
    'CCITT group 4',
    createPage()
      .toColourspace('b-w')
      .tiff({ compression: 'ccittfax4', bitdepth: 1, miniswhite: true }),
  ],
  ['LZW', createPage().tiff({ compression: 'lzw' })],
  ['Deflate', createPage().tiff({ compression: 'deflate' })],
  ['PackBits', createPage().tiff({ compression: 'packbits' })],
  ['JPEG', createPage().tiff({ compression: 'jpeg' })],
  ['tiles', createPage().tiff({ compression: 'lzw', tile: true, tileWidth: 16, tileHeight: 16 })],
  ['4-bit gray', createPage().toColourspace('b-w').tiff({ compression: 'none', bitdepth: 4 })],
  ['16-bit color', createPage().toColourspace('rgb16').tiff({ compression: 'none' })],
  ['CMYK', createPage().toColourspace('cmyk').tiff({ compression: 'lzw' })],
])('decodes %s', async (_, encoder) => {
  const page = await renderPage(await encoder.toBuffer());
  expect(await findDarkQuarters(page)).toEqual([true, false, false, false]);
});

test('shows transparent pixels as white paper', async () => {
  const image = sharp({ create: { ...SIZE, channels: 4, background: '#00000000' } });
  const page = await renderPage(await image.tiff({ compression: 'lzw' }).toBuffer());
  expect(await findDarkQuarters(page.removeAlpha())).not.toContain(true);
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'turns orientation %i upright as libvips does',
  async (orientation) => {
    const bytes = await createPage()
      .withMetadata({ orientation })
      .tiff({ compression: 'lzw' })
      .toBuffer();
    const expectedPixels = await sharp(bytes).rotate().removeAlpha().raw().toBuffer();
    expect(await (await renderPage(bytes)).removeAlpha().raw().toBuffer()).toEqual(expectedPixels);
  },
);

test('reads every page', async () => {
  const pages = [await createPage().png().toBuffer(), await createPage().flop().png().toBuffer()];
  const bytes = await sharp(pages, { join: { animated: true } })
    .tiff({ compression: 'lzw' })
    .toBuffer();
  expect(await findDarkQuarters(await renderPage(bytes, 1))).toEqual([false, true, false, false]);
});

test('makes the pixels of a fax square', async () => {
  const bytes = await createPage().tiff({ compression: 'lzw', xres: 8, yres: 4 }).toBuffer();
  expect(await (await renderPage(bytes)).metadata()).toMatchObject({ width: 64, height: 64 });
});

test('leaves out a thumbnail', async () => {
  const bytes = createBareTiff({ t254: [1], t256: [8], t257: [8] }, { t256: [80], t257: [90] });
  expect((await openTiffDocument(nodeRuntime, bytes)).info.pages).toMatchObject([{ width: 80 }]);
});

test.each([
  ['too_many_pixels', { t256: [20_000], t257: [20_000] }],
  ['unsupported_type', { t256: [8], t257: [8], t259: [34712] }],
  ['damaged_file', { t259: [1] }],
])('refuses with %s before decoding', async (code, directory) => {
  await expect(openTiffDocument(nodeRuntime, createBareTiff(directory))).rejects.toMatchObject({
    code,
  });
});

test('refuses a file that was cut off inside its pixels', async () => {
  const bytes = new Uint8Array(UTIF.encodeImage(new Uint8Array(64 * 32 * 4), 64, 32));
  await expect(openTiffDocument(nodeRuntime, bytes.subarray(0, 4000))).rejects.toMatchObject({
    code: 'damaged_file',
  });
});

test('refuses a circular chain of directories', async () => {
  const bytes = Buffer.from(createBareTiff({ t256: [8], t257: [8] }));
  bytes.writeUInt32BE(8, 8 + 2 + 2 * 12);
  await expect(openTiffDocument(nodeRuntime, bytes)).rejects.toMatchObject({
    code: 'damaged_file',
  });
});

test('a changed byte gives a page or a typed error', async () => {
  const original = await createPage().tiff({ compression: 'packbits' }).toBuffer();
  const property = fc.asyncProperty(
    fc.integer({ min: 4, max: original.length - 1 }),
    fc.nat(255),
    async (offset, value) => {
      const bytes = Buffer.from(original);
      bytes[offset] = value;
      await openTiffDocument(nodeRuntime, bytes)
        .then((document) => document.renderPage!({ pageIndex: 0, pixelWidth: 8, format: 'png' }))
        .catch((error) => expect(error).toBeInstanceOf(AppError));
    },
  );
  await fc.assert(property, { seed: 20240312, numRuns: 150 });
});
