import { degrees, PDFName, type PDFPage, type PDFRef } from 'pdf-lib';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { nodeRuntime, silentCallContext } from '../../../dev/node/nodeRuntime';
import { createTestPdf, showText } from '../../../dev/testing/handwrittenPdf';
import {
  getBoxHeight,
  getBoxWidth,
  mergeBoxes,
  rotateSize,
  type Box,
  type Rotation,
} from '../../../src/domain/geometry';
import type { RgbaImage } from '../../../src/domain/images';
import { placeWatermark, type Watermark } from '../../../src/domain/watermark';
import {
  extractWithPoppler,
  getDarkestValue,
  getPixel,
  renderWithPoppler,
} from '../../../dev/testing/writtenPdf';
import { addSignature } from './addSignature';
import { addWatermark, renderWatermarkText } from './watermark';

const ROTATIONS: Rotation[] = [0, 90, 180, 270];
const CROPPED_SIZE = { width: 400, height: 500 };
const WATERMARK: Watermark = { text: 'Draft copy', language: 'en', opacity: 1, angle: 0 };
const MAX_ERROR_POINTS = 2;

function createCroppedPage(rotation: Rotation, content = ''): Promise<Uint8Array> {
  function customize(page: PDFPage): void {
    page.setCropBox(70, 130, CROPPED_SIZE.width, CROPPED_SIZE.height);
    page.setRotation(degrees(rotation));
  }
  return createTestPdf({ content, customize });
}

/** Black in its top left quarter, and transparent elsewhere. */
function createQuarterPng(): Promise<Uint8Array> {
  return sharp({ create: { width: 50, height: 50, channels: 4, background: 'black' } })
    .extend({ right: 50, bottom: 50, background: { r: 0, g: 0, b: 0, alpha: 0 } })
    .png()
    .toBuffer();
}

function findInkBox(image: RgbaImage, isInk = (offset: number) => image.data[offset] < 170): Box {
  const pixels: Box[] = [];
  for (let index = 0; index < image.width * image.height; index++) {
    const [x, y] = [index % image.width, Math.floor(index / image.width)];
    if (isInk(index * 4)) pixels.push([x, y, x + 1, y + 1]);
  }
  return mergeBoxes(pixels);
}

function getLargestDifference(first: Box, second: Box): number {
  return Math.max(...first.map((value, index) => Math.abs(value - second[index])));
}

function applyWatermark(bytes: Uint8Array, changes: Partial<Watermark> = {}): Promise<Uint8Array> {
  return addWatermark(nodeRuntime, bytes, { ...WATERMARK, ...changes }, silentCallContext);
}

describe('addSignature', () => {
  async function findPlacedInk(source: Uint8Array): Promise<Box> {
    const bytes = await addSignature(source, await createQuarterPng(), {
      pageIndex: 0,
      box: [40, 60, 240, 160],
    });
    return findInkBox(await renderWithPoppler(bytes));
  }

  it.each(ROTATIONS)(
    'lands upright in its box on a cropped page with rotation %i',
    async (rotation) => {
      const inkBox = await findPlacedInk(await createCroppedPage(rotation));

      expect(getLargestDifference(inkBox, [40, 60, 140, 110])).toBeLessThan(MAX_ERROR_POINTS);
    },
  );

  it('ignores a transformation and a clip that the content leaves in force', async () => {
    const inkBox = await findPlacedInk(
      await createCroppedPage(0, '2 0 0 2 30 30 cm q 0 0 1 1 re W n q'),
    );

    expect(getLargestDifference(inkBox, [40, 60, 140, 110])).toBeLessThan(MAX_ERROR_POINTS);
  });
});

describe('addWatermark', () => {
  it.each(ROTATIONS)(
    'lands where previewed on a cropped page with rotation %i',
    async (rotation) => {
      const preview = await nodeRuntime.imageCodec.decodeImage(
        (await renderWatermarkText(nodeRuntime, WATERMARK)).bytes,
      );
      const box = placeWatermark(
        rotateSize(CROPPED_SIZE, rotation),
        preview.width / preview.height,
        0,
      );
      const scales = [getBoxWidth(box) / preview.width, getBoxHeight(box) / preview.height];
      const previewInk = findInkBox(preview, (offset) => preview.data[offset + 3] > 127);
      const expectedBox = previewInk.map(
        (value, index) => box[index % 2] + value * scales[index % 2],
      ) as Box;

      const inkBox = findInkBox(
        await renderWithPoppler(await applyWatermark(await createCroppedPage(rotation))),
      );

      expect(getLargestDifference(inkBox, expectedBox)).toBeLessThan(MAX_ERROR_POINTS);
    },
  );

  it('rises to the right at a positive angle', async () => {
    const image = await renderWithPoppler(
      await applyWatermark(await createCroppedPage(270), { angle: 45 }),
    );

    expect(getDarkestValue(image, [300, 0, 500, 150])).toBeLessThan(128);
    expect(getDarkestValue(image, [0, 0, 200, 150])).toBe(255);
  });

  it('lets the page show through', async () => {
    const image = await renderWithPoppler(
      await applyWatermark(await createCroppedPage(0), { text: 'I', opacity: 0.5 }),
    );

    expect(getPixel(image, 200, 250)[0]).toBeCloseTo((255 + 0x55) / 2, -1);
  });

  it.each([
    ['ar', 'سري'],
    ['he', 'סודי'],
    ['ja', '社外秘'],
    ['ru', 'Копия'],
  ] as const)('writes %s as text on every page', async (language, text) => {
    const source = await createTestPdf({ content: showText('One', 50, 700) }, { content: '' });

    expect(
      extractWithPoppler(await applyWatermark(source, { language, text })).split(text),
    ).toHaveLength(3);
  });

  it('does not replace a font of the page that has the name of its own', async () => {
    const fontNames = Array.from({ length: 60 }, (_, number) => `Twinleaf${number}`);
    const source = await createTestPdf({
      content: fontNames
        .map((name, index) => showText('Kept', 20, 780 - 12 * index, name))
        .join(''),
      customize({ node }) {
        const font = node.normalizedEntries().Font.get(PDFName.of('Regular'))!;
        for (const name of fontNames) node.setFontDictionary(PDFName.of(name), font as PDFRef);
      },
    });

    expect(extractWithPoppler(await applyWatermark(source)).match(/Kept/g)).toHaveLength(
      fontNames.length,
    );
  });
});
