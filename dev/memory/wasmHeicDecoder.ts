import decodeHeic from 'heic-decode';

import type { ImageCodec } from '../../engine/runtime';
import { AppError } from '../../src/domain/errors';
import type { HeicDecoder } from '../../src/services/deviceServices';

/** Stands in for the phone's system decoder, with libheif. */
export function createWasmHeicDecoder(imageCodec: ImageCodec): HeicDecoder {
  return {
    async convertToPng(bytes) {
      const { data, width, height } = await decodeHeic({ buffer: bytes }).catch(
        (error: unknown) => {
          throw new AppError('damaged_file', `The HEIC image cannot be decoded: ${error}`);
        },
      );
      return imageCodec.encodeImage({ data: new Uint8Array(data.buffer), width, height }, 'png');
    },
  };
}
