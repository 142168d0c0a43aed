import { AppError } from '../../src/domain/errors';
import type { Size } from '../../src/domain/geometry';
import type { RgbaImage } from '../../src/domain/images';
import type { ImageCodec } from '../runtime';
import type { BlobReader } from './blobReader';

/** A band is in memory twice more while it is read, and iOS refuses canvases over 16 megapixels. */
const MAX_BAND_PIXEL_COUNT = 512 * 1024;
const BYTES_PER_PIXEL = 4;

function createContext({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No canvas is available for width=${width}, height=${height}`);
  return context;
}

function toImageData({ data, width, height }: RgbaImage): ImageData {
  const pixels = new Uint8ClampedArray(
    data.buffer as ArrayBuffer,
    data.byteOffset,
    data.byteLength,
  );
  return new ImageData(pixels, width, height);
}

/** Scales `bitmap` to the given size and closes it. A large image is read in horizontal bands. */
function readPixels(bitmap: ImageBitmap, { width, height }: Size): RgbaImage {
  const data = new Uint8Array(width * height * BYTES_PER_PIXEL);
  const bandHeight = Math.min(height, Math.ceil(MAX_BAND_PIXEL_COUNT / width));
  for (let top = 0; top < height; top += bandHeight) {
    const band = { width, height: Math.min(bandHeight, height - top) };
    const context = createContext(band);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, -top, width, height);
    data.set(context.getImageData(0, 0, width, band.height).data, top * width * BYTES_PER_PIXEL);
    releaseCanvas(context.canvas);
  }
  bitmap.close();
  return { data, width, height };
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
      return readPixels(bitmap, bitmap);
    },
    async encodeImage(image, format, quality = 0.9) {
      const context = createContext(image);
      context.putImageData(toImageData(image), 0, 0);
      const blob = await context.canvas.convertToBlob({ type: `image/${format}`, quality });
      releaseCanvas(context.canvas);
      return new Uint8Array(await blobReader.readBuffer(blob));
    },
    async resizeImage(image, size) {
      return readPixels(await createImageBitmap(toImageData(image)), size);
    },
  };
}
