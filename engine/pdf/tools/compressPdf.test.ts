import { PDFName } from 'pdf-lib';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { nodeRuntime, silentCallContext } from '../../../dev/node/nodeRuntime';
import { createTestPdf, showText } from '../../../dev/testing/handwrittenPdf';
import { COMPRESSION_LEVELS, type CompressionLevel } from '../../../src/domain/engine/pdfToolsApi';
import { extractWithPoppler, getPixel, renderWithPoppler } from '../../../dev/testing/writtenPdf';
import { compressPdf } from './compressPdf';
import { createMarkedPdf, runQpdf } from '../../../dev/testing/markedPdf';

const IMAGE_SIDE_PIXELS = 600;
/** The image has 300 dpi at this size. */
const IMAGE_BOX = { x: 100, y: 556, width: 144, height: 144 };

/** Grainy red. Its right half has `rightAlpha`. */
function createPicture(rightAlpha = 255): sharp.Sharp {
  const data = Buffer.alloc(IMAGE_SIDE_PIXELS ** 2 * 4);
  for (let index = 0; index < IMAGE_SIDE_PIXELS ** 2; index++) {
    const grain = Math.floor(30 * Math.abs(Math.sin(index ** 2)));
    const isRight = index % IMAGE_SIDE_PIXELS >= IMAGE_SIDE_PIXELS / 2;
    data.set([200 + grain, grain, grain, isRight ? rightAlpha : 255], index * 4);
  }
  return sharp(data, { raw: { width: IMAGE_SIDE_PIXELS, height: IMAGE_SIDE_PIXELS, channels: 4 } });
}

async function createPicturePdf(picture: sharp.Sharp, format: 'jpeg' | 'png'): Promise<Uint8Array> {
  const bytes = new Uint8Array(
    await picture.toFormat(format, format === 'jpeg' ? { quality: 92 } : {}).toBuffer(),
  );
  return createTestPdf({
    content: `0 0 1 rg 90 546 164 164 re f ${showText('Caption 12/03/2024', 100, 500)}`,
    async customize(page) {
      page.drawImage(
        await (format === 'png' ? page.doc.embedPng(bytes) : page.doc.embedJpg(bytes)),
        IMAGE_BOX,
      );
    },
  });
}

function compressAtLevel(
  bytes: Uint8Array,
  level: CompressionLevel = 'medium',
): Promise<Uint8Array> {
  return compressPdf(nodeRuntime, bytes, level, silentCallContext);
}

describe('compressPdf', () => {
  it('makes the file smaller at each higher level', async () => {
    const source = await createPicturePdf(createPicture(), 'jpeg');
    const sizes = [source.length];
    for (const level of COMPRESSION_LEVELS)
      sizes.push((await compressAtLevel(source, level)).length);

    expect(sizes).toEqual([...new Set(sizes)].sort((first, second) => second - first));
  });

  it('keeps text as text', async () => {
    const source = await createPicturePdf(createPicture(), 'jpeg');

    expect(extractWithPoppler(await compressAtLevel(source, 'high'))).toBe(
      extractWithPoppler(source),
    );
  });

  it('keeps the colors and the transparency of a picture', async () => {
    const source = await createPicturePdf(createPicture(0), 'png');
    const bytes = await compressAtLevel(source);
    const image = await renderWithPoppler(bytes);

    expect(bytes.length).toBeLessThan(source.length / 5);
    expect(getPixel(image, 120, 170).map((value) => value > 127)).toEqual([true, false, false]);
    expect(getPixel(image, 220, 170)).toEqual([0, 0, 255]);
  });

  it('keeps a picture that cannot be decoded', async () => {
    const garbage = Uint8Array.from({ length: 40_000 }, (_, index) => (index * index) % 251);
    const source = await createTestPdf({
      content: '100 0 0 100 0 0 cm /Broken Do',
      customize({ doc: { context }, node }) {
        const entries = { Subtype: 'Image', Width: 900, Height: 900, Filter: 'JPXDecode' };
        node.setXObject(PDFName.of('Broken'), context.register(context.stream(garbage, entries)));
      },
    });

    expect(Buffer.from(await compressAtLevel(source)).includes(Buffer.from(garbage))).toBe(true);
  });

  it('returns an optimized file as it is', async () => {
    const options = [
      '--object-streams=generate',
      '--recompress-flate',
      '--compression-level=9',
      '-',
    ];
    const optimized = Buffer.from(
      runQpdf(await createMarkedPdf(['ALPHA', 'BRAVO']), options),
      'latin1',
    );

    expect(await compressAtLevel(optimized, 'high')).toBe(optimized);
  });

  it('writes a file in which qpdf finds no fault', async () => {
    const bytes = await compressAtLevel(await createPicturePdf(createPicture(), 'jpeg'));

    expect(runQpdf(bytes, ['--check'])).toContain('No syntax or stream encoding errors');
  });
});
