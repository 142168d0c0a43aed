import type {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat as SkiaImageFormat,
  MipmapMode,
  SkCanvas,
  Skia,
  SkImage,
  SkShader,
  TileMode,
} from '@shopify/react-native-skia';

import { AppError } from '../domain/errors';
import type { Size } from '../domain/geometry';
import type { EncodedImage, ImageFormat, RgbaImage } from '../domain/images';
import { MAX_IMAGE_MEGAPIXELS } from '../domain/limits';
import { readPixelCount } from './imageHeader';

export type SkiaApi = typeof Skia;

// Importing Skia's enums would load its native module. The annotations check these values.
const OPAQUE: AlphaType.Opaque = 1;
const UNPREMULTIPLIED: AlphaType.Unpremul = 3;
const RGBA_8888: ColorType.RGBA_8888 = 4;
const CLAMP: TileMode.Clamp = 0;
const LINEAR_FILTER: FilterMode.Linear = 1;
const NO_MIPMAP: MipmapMode.None = 0;
const LINEAR_MIPMAP: MipmapMode.Linear = 2;
const JPEG: SkiaImageFormat.JPEG = 3;
const PNG: SkiaImageFormat.PNG = 4;

const JPEG_QUALITY = 85;

interface Disposable {
  dispose(): void;
}

export function getPixelSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

export function isOpaque(image: SkImage): boolean {
  return image.getImageInfo().alphaType === OPAQUE;
}

export function readImagePixels(image: SkImage, size: Size = getPixelSize(image)): RgbaImage {
  const data = image.readPixels(0, 0, {
    ...size,
    colorType: RGBA_8888,
    alphaType: UNPREMULTIPLIED,
  });
  if (!data) throw new AppError('damaged_file', 'Skia cannot decode the pixels of the image');
  return { ...size, data: data as Uint8Array };
}

export function encodeImage(image: SkImage, format: ImageFormat): EncodedImage {
  const bytes = image.encodeToBytes(format === 'png' ? PNG : JPEG, JPEG_QUALITY);
  return { ...getPixelSize(image), bytes, format };
}

/** Creates Skia objects and owns them until `dispose`; the garbage collector frees them too late. */
export class SkiaScope {
  private readonly objects: Disposable[] = [];

  constructor(readonly skia: SkiaApi) {}

  track<Value extends Disposable>(object: Value): Value {
    this.objects.push(object);
    return object;
  }

  dispose(): void {
    for (const object of this.objects.reverse()) object.dispose();
  }

  /** Native Skia decodes on first use. It applies the EXIF orientation and converts CMYK. */
  openImage(bytes: Uint8Array): SkImage {
    const pixelCount = readPixelCount(bytes);
    if (pixelCount > MAX_IMAGE_MEGAPIXELS * 1e6) {
      throw new AppError('too_many_pixels', `The image has pixelCount=${pixelCount}`, {
        limitMegapixels: MAX_IMAGE_MEGAPIXELS,
      });
    }
    // Native `fromBytes` copies the whole ArrayBuffer, whatever part of it the view covers.
    const wholeBytes = bytes.length === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes);
    const data = this.track(this.skia.Data.fromBytes(wholeBytes));
    const image = this.skia.Image.MakeImageFromEncoded(data);
    if (!image) throw new AppError('damaged_file', `Skia cannot decode ${bytes.length} bytes`);
    return this.track(image);
  }

  decodeImage(bytes: Uint8Array): SkImage {
    const image = this.openImage(bytes);
    // Drawing an image whose pixel data is damaged draws nothing; only reading reports it.
    readImagePixels(image, { width: 1, height: 1 });
    return image;
  }

  wrapPixels({ width, height, data }: RgbaImage): SkImage {
    const image = this.skia.Image.MakeImage(
      { width, height, colorType: RGBA_8888, alphaType: OPAQUE },
      this.track(this.skia.Data.fromBytes(data)),
      width * 4,
    );
    if (!image) throw new Error(`Skia cannot wrap pixels of width=${width}, height=${height}`);
    return this.track(image);
  }

  /** `matrix` maps the pixels of `image` to the canvas. */
  createShader(image: SkImage, matrix: number[]): SkShader {
    const localMatrix = this.track(this.skia.Matrix(matrix));
    return this.track(image.makeShaderOptions(CLAMP, CLAMP, LINEAR_FILTER, NO_MIPMAP, localMatrix));
  }

  /** Returns what `draw` paints on a white canvas. */
  drawImage({ width, height }: Size, draw: (canvas: SkCanvas) => void): SkImage {
    const surface = this.skia.Surface.Make(width, height);
    if (!surface) throw new Error(`Skia cannot allocate width=${width}, height=${height}`);
    const canvas = this.track(surface).getCanvas();
    canvas.clear(this.skia.Color('white'));
    draw(canvas);
    return this.track(surface.makeImageSnapshot());
  }

  resizeImage(image: SkImage, size: Size): SkImage {
    const source = this.skia.XYWHRect(0, 0, image.width(), image.height());
    const destination = this.skia.XYWHRect(0, 0, size.width, size.height);
    return this.drawImage(size, (canvas) =>
      canvas.drawImageRectOptions(image, source, destination, LINEAR_FILTER, LINEAR_MIPMAP),
    );
  }
}
