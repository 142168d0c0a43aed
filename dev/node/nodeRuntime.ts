import { readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { ENGINE_ASSETS } from '../../engine/build/assets';
import type { CallContext, EngineRuntime, ImageCodec } from '../../engine/runtime';
import { AppError } from '../../src/domain/errors';
import type { RgbaImage } from '../../src/domain/images';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

function wrapPixels({ data, width, height }: RgbaImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 4 } });
}

async function readPixels(pipeline: Sharp): Promise<RgbaImage> {
  const { data, info } = await pipeline
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data: new Uint8Array(data), width: info.width, height: info.height };
}

const imageCodec: ImageCodec = {
  async decodeImage(bytes) {
    try {
      return await readPixels(sharp(bytes).rotate());
    } catch (error) {
      throw new AppError('damaged_file', `The image cannot be decoded: ${error}`);
    }
  },
  async encodeImage(image, format, quality = 0.9) {
    const pipeline = wrapPixels(image);
    const encoder =
      format === 'png' ? pipeline.png() : pipeline.jpeg({ quality: Math.round(quality * 100) });
    return new Uint8Array(await encoder.toBuffer());
  },
  resizeImage: (image, { width, height }) =>
    readPixels(wrapPixels(image).resize(width, height, { fit: 'fill' })),
};

export const nodeRuntime: EngineRuntime = {
  imageCodec,
  async loadAsset(name) {
    const asset = ENGINE_ASSETS.find((candidate) => candidate.name === name);
    if (!asset) throw new Error(`No engine asset has name=${name}`);
    return new Uint8Array(await readFile(path.resolve(REPOSITORY_ROOT, asset.sourcePath)));
  },
};

/** For callers that neither show progress nor cancel. */
export const silentCallContext: CallContext = { reportProgress: async () => {} };
