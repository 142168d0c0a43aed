import type { EdgesApi } from '../../src/domain/engine/edgesApi';
import type { EngineRuntime, Handlers } from '../runtime';

export function createEdgesHandlers(runtime: EngineRuntime): Handlers<EdgesApi> {
  return {};
}
