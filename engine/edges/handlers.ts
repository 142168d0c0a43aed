import type { EdgesApi } from '../../src/domain/engine/edgesApi';
import type { EngineRuntime, Handlers } from '../runtime';
import { detectCorners } from './detectCorners';

export function createEdgesHandlers(runtime: EngineRuntime): Handlers<EdgesApi> {
  return {
    'edges.detect': async ({ image }) => ({ corners: detectCorners(image) }),
  };
}
