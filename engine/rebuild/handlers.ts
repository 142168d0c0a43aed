import type { RebuildApi } from '../../src/domain/engine/rebuildApi';
import type { DocumentStore } from '../document/documentStore';
import type { EngineRuntime, Handlers } from '../runtime';
import { rebuildDocument } from './rebuildDocument';

export function createRebuildHandlers(
  runtime: EngineRuntime,
  store: DocumentStore,
): Handlers<RebuildApi> {
  return {
    'rebuild.write': async ({ handle, ...request }, context) =>
      rebuildDocument(
        runtime,
        request,
        handle === null ? null : store.getDocument(handle),
        context,
      ),
  };
}
