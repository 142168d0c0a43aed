import { hasErrorCode } from '../../src/domain/errors';
import { detectFileSignature } from '../../src/domain/fileSignature';
import { limitPixelWidth, type EncodedImage } from '../../src/domain/images';
import type { EngineRuntime } from '../runtime';

/** Returns `bytes` as a JPEG or PNG image, or null if the codec cannot decode them. */
export async function readEmbeddedImage(
  { imageCodec }: EngineRuntime,
  bytes: Uint8Array,
): Promise<EncodedImage | null> {
  try {
    const pixels = await imageCodec.decodeImage(bytes);
    const size = { width: pixels.width, height: pixels.height };
    const signature = detectFileSignature(bytes);
    if (signature === 'jpeg' || signature === 'png') return { ...size, bytes, format: signature };
    const width = limitPixelWidth(size, size.width);
    const height = Math.max(1, Math.round((size.height * width) / size.width));
    const image =
      width < size.width ? await imageCodec.resizeImage(pixels, { width, height }) : pixels;
    return { width, height, bytes: await imageCodec.encodeImage(image, 'png'), format: 'png' };
  } catch (error) {
    if (hasErrorCode(error, 'damaged_file')) return null;
    throw error;
  }
}
