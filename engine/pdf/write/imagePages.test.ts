import { describe, expect, it } from 'vitest';

import { nodeRuntime, silentCallContext } from '../../../dev/node/nodeRuntime';
import type { ImageFormat } from '../../../src/domain/images';
import { createPdfFromImages } from './imagePages';
import { getPixel, renderWithPoppler } from '../../../dev/testing/writtenPdf';

function encodeSquare(format: ImageFormat, rgba: number[]): Promise<Uint8Array> {
  const data = Uint8Array.from({ length: 40 * 40 * 4 }, (_, index) => rgba[index % 4]);
  return nodeRuntime.imageCodec.encodeImage({ data, width: 40, height: 40 }, format);
}

function createOnePage(imageBytes: Uint8Array): Promise<Uint8Array> {
  return createPdfFromImages(
    nodeRuntime,
    [{ imageBytes, width: 100, height: 200, margin: 10 }],
    silentCallContext,
  );
}

describe('createPdfFromImages', () => {
  it('embeds a JPEG unchanged, also from a view into a larger buffer', async () => {
    const jpeg = await encodeSquare('jpeg', [0, 0, 0, 255]);
    const bytes = await createOnePage(Uint8Array.from([0, ...jpeg]).subarray(1));
    expect(Buffer.from(bytes).includes(Buffer.from(jpeg))).toBe(true);
  });

  it('centers the image inside the margin without distorting it', async () => {
    const image = await renderWithPoppler(
      await createOnePage(await encodeSquare('png', [0, 0, 0, 255])),
    );
    const greens = [
      [8, 100],
      [12, 100],
      [50, 58],
      [50, 62],
    ].map(([x, y]) => getPixel(image, x, y)[1]);
    expect(greens).toEqual([255, 0, 255, 0]);
  });

  it('shows transparent pixels as white', async () => {
    const image = await renderWithPoppler(
      await createOnePage(await encodeSquare('png', [0, 0, 0, 0])),
    );
    expect(getPixel(image, 50, 100)).toEqual([255, 255, 255]);
  });

  it('rejects a truncated JPEG as damaged', async () => {
    await expect(createOnePage(Uint8Array.of(0xff, 0xd8, 0xff, 0xe0))).rejects.toMatchObject({
      code: 'damaged_file',
    });
  });
});
