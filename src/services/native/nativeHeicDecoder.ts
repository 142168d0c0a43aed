import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { AppError } from '../../domain/errors';
import { limitPixelWidth } from '../../domain/images';
import type { HeicDecoder } from '../deviceServices';

async function saveAsPng(uri: string): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync().catch((error) => {
      throw new AppError('damaged_file', `The HEIC image cannot be decoded: ${error}`);
    });
    // As PNG, a photo of 48 megapixels would take about 100 MB, and no page needs that many pixels.
    const width = limitPixelWidth(original, original.width);
    if (width < original.width) context.resize({ width });
    original.release();
    const image = await context.renderAsync();
    const result = await image.saveAsync({ format: SaveFormat.PNG }).finally(() => image.release());
    return new File(result.uri);
  } finally {
    context.release();
  }
}

export const nativeHeicDecoder: HeicDecoder = {
  async convertToPng(bytes) {
    const heicFile = new File(Paths.cache, `${randomUUID()}.heic`);
    heicFile.write(bytes);
    const pngFile = await saveAsPng(heicFile.uri).finally(() => heicFile.delete());
    return pngFile.bytes().finally(() => pngFile.delete());
  },
};
