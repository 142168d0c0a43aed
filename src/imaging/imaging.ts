import type { Size } from '../domain/geometry';
import type { EncodedImage, ImageFormat, RgbaImage } from '../domain/images';
import type { Drawing } from '../domain/strokes';
import { drawPage, type PageEdits } from './drawPage';
import { drawStrokes } from './drawStrokes';
import { scaleSize } from './pageGeometry';
import { encodeImage, getPixelSize, readImagePixels, SkiaScope, type SkiaApi } from './skiaScope';

/** A thumbnail of a long receipt is at most this many times as high as `pixelWidth`. */
const MAX_THUMBNAIL_ASPECT_RATIO = 4;

export interface RenderPageOptions extends PageEdits {
  format: ImageFormat;
  /** Lowers the resolution, for a preview. */
  maxPixelCount?: number;
}

/**
 * `bytes` is a JPEG or PNG, read upright by its EXIF orientation and with white behind
 * transparency. Every method rejects with `damaged_file` or `too_many_pixels`.
 */
export interface Imaging {
  getImageSize(bytes: Uint8Array): Promise<Size>;
  /** Returns the image scaled down until neither side exceeds `maxSidePixels`, and its own size. */
  readPixels(bytes: Uint8Array, maxSidePixels: number): Promise<RgbaImage & { sourceSize: Size }>;
  /** Crops a photo to the page's true aspect ratio at up to 240 dpi and evens out its light. */
  renderPage(bytes: Uint8Array, options: RenderPageOptions): Promise<EncodedImage>;
  /** Returns a JPEG that is at most `pixelWidth` wide. */
  createThumbnail(bytes: Uint8Array, pixelWidth: number): Promise<EncodedImage>;
  /** Returns a transparent PNG that is cropped to the ink. */
  renderDrawing(drawing: Drawing): Promise<EncodedImage>;
}

function fitSize(size: Size, maxWidth: number, maxHeight: number): Size {
  return scaleSize(size, Math.min(1, maxWidth / size.width, maxHeight / size.height));
}

/** `skia` is native Skia on the phone, and CanvasKit in the browser and in Node. */
export function createImaging(skia: SkiaApi): Imaging {
  async function runInScope<Result>(run: (scope: SkiaScope) => Result): Promise<Result> {
    // Skia is synchronous. Yielding first lets touches and renders in between two operations.
    await new Promise((resolve) => setTimeout(resolve, 0));
    const scope = new SkiaScope(skia);
    try {
      return run(scope);
    } finally {
      scope.dispose();
    }
  }

  return {
    getImageSize: (bytes) => runInScope((scope) => getPixelSize(scope.openImage(bytes))),
    readPixels: (bytes, maxSidePixels) =>
      runInScope((scope) => {
        const image = scope.decodeImage(bytes);
        const sourceSize = getPixelSize(image);
        const size = fitSize(sourceSize, maxSidePixels, maxSidePixels);
        return { ...readImagePixels(scope.resizeImage(image, size)), sourceSize };
      }),
    renderPage: (bytes, { format, maxPixelCount = Infinity, ...edits }) =>
      runInScope((scope) =>
        encodeImage(drawPage(scope, scope.decodeImage(bytes), edits, maxPixelCount), format),
      ),
    renderDrawing: (drawing) =>
      runInScope((scope) => encodeImage(drawStrokes(scope, drawing), 'png')),
    createThumbnail: (bytes, pixelWidth) =>
      runInScope((scope) => {
        const image = scope.decodeImage(bytes);
        const maxHeight = pixelWidth * MAX_THUMBNAIL_ASPECT_RATIO;
        const size = fitSize(getPixelSize(image), pixelWidth, maxHeight);
        return encodeImage(scope.resizeImage(image, size), 'jpeg');
      }),
  };
}
