import { FRAME_PIXEL_WIDTH } from '../../src/domain/autoCapture';
import type { EdgesApi } from '../../src/domain/engine/edgesApi';
import type { EngineRuntime, Handlers } from '../runtime';
import { analyzeFrame } from './analyzeFrame';
import { detectCorners } from './detectCorners';

export function createEdgesHandlers({ imageCodec }: EngineRuntime): Handlers<EdgesApi> {
  return {
    'edges.detect': async ({ image }) => ({ corners: detectCorners(image) }),
    async 'edges.analyzeFrame'({ imageBytes }) {
      const image = await imageCodec.decodeImage(imageBytes);
      if (image.width <= FRAME_PIXEL_WIDTH) return analyzeFrame(image);
      const height = Math.round((image.height * FRAME_PIXEL_WIDTH) / image.width);
      return analyzeFrame(
        await imageCodec.resizeImage(image, { width: FRAME_PIXEL_WIDTH, height }),
      );
    },
  };
}
