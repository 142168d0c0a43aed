import type { RebuildApi } from '../../src/domain/engine/rebuildApi';
import type { DocumentStore } from '../document/documentStore';
import type { EngineRuntime, Handlers } from '../runtime';

export function createRebuildHandlers(
  runtime: EngineRuntime,
  store: DocumentStore,
): Handlers<RebuildApi> {
  return {};
}
