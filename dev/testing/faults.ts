import type { EngineClient } from '../../src/domain/engine/engineApi';
import { AppError } from '../../src/domain/errors';
import { createNodeEngine } from '../node/nodeEngine';

/** Returns an engine that dies, with all its open documents, at the call with index `callIndex`. */
export function createCrashingEngine(callIndex: number): EngineClient {
  let engine = createNodeEngine();
  let callCount = 0;
  return {
    async call(method, parameters, options) {
      if (callCount++ !== callIndex) return engine.call(method, parameters, options);
      engine = createNodeEngine();
      throw new AppError('engine_restarted', `The engine died at callIndex=${callIndex}`);
    },
  };
}
