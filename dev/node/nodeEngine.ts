import { createDocumentWorkerHandlers } from '../../engine/documentWorkerHandlers';
import { createEdgesHandlers } from '../../engine/edges/handlers';
import { createOcrHandlers } from '../../engine/ocr/handlers';
import type { EngineRuntime, Handlers } from '../../engine/runtime';
import type { EngineApi, EngineClient } from '../../src/domain/engine/engineApi';
import { throwIfCancelled, toAppError } from '../../src/domain/errors';
import { nodeRuntime } from './nodeRuntime';

/** Runs the engine's handlers in this process, without workers or a transport. */
export function createNodeEngine(runtime: EngineRuntime = nodeRuntime): EngineClient {
  const handlers: Handlers<EngineApi> = {
    ...createDocumentWorkerHandlers(runtime),
    ...createEdgesHandlers(runtime),
    ...createOcrHandlers(runtime),
  };
  return {
    async call(method, parameters, { signal, onProgress } = {}) {
      async function reportProgress(fraction: number): Promise<void> {
        throwIfCancelled(signal);
        onProgress?.(fraction);
      }
      try {
        throwIfCancelled(signal);
        return (await handlers[method](parameters as never, { reportProgress })) as never;
      } catch (error) {
        throw toAppError(error);
      }
    },
  };
}
