import { AppError } from '../../src/domain/errors';
import type { Size } from '../../src/domain/geometry';
import type { RgbaImage } from '../../src/domain/images';
import type { ImageCodec } from '../runtime';
import type { BlobReader } from './blobReader';

function createContext({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No canvas is available for width=${width}, height=${height}`);
  return context;
}

function drawPixels({ data, width, height }: RgbaImage): OffscreenCanvas {
  const context = createContext({ width, height });
  const pixels = new Uint8ClampedArray(
    data.buffer as ArrayBuffer,
    data.byteOffset,
    data.byteLength,
  );
  context.putImageData(new ImageData(pixels, width, height), 0, 0);
  return context.canvas;
}

function readPixels(source: ImageBitmap | OffscreenCanvas, { width, height }: Size): RgbaImage {
  const context = createContext({ width, height });
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  const { data } = context.getImageData(0, 0, width, height);
  releaseCanvas(context.canvas);
  return { data: new Uint8Array(data.buffer), width, height };
}

/** WebKit limits the total memory of canvases, and frees it late unless they are emptied. */
function releaseCanvas(canvas: OffscreenCanvas): void {
  canvas.width = 0;
  canvas.height = 0;
}

export function createBrowserImageCodec(blobReader: BlobReader): ImageCodec {
  return {
    async decodeImage(bytes) {
      const bitmap = await blobReader
        .readBitmap(new Blob([bytes as Uint8Array<ArrayBuffer>]))
        .catch((error) => {
          throw new AppError('damaged_file', `The image cannot be decoded: ${error}`);
        });
      const image = readPixels(bitmap, bitmap);
      bitmap.close();
      return image;
    },
    async encodeImage(image, format, quality = 0.9) {
      const canvas = drawPixels(image);
      const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
      releaseCanvas(canvas);
      return new Uint8Array(await blobReader.readBuffer(blob));
    },
    async resizeImage(image, size) {
      const canvas = drawPixels(image);
      const resized = readPixels(canvas, size);
      releaseCanvas(canvas);
      return resized;
    },
  };
}
