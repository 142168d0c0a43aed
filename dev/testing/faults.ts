import { once } from 'node:events';

import type { EngineClient } from '../../src/domain/engine/engineApi';
import { AppError, hasErrorCode } from '../../src/domain/errors';
import type { WorkflowServices } from '../../src/services/services';
import { createWorkflowContext, type WorkflowContext } from '../../src/workflows/context';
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

export const FAULTS = ['killed app', 'full disk', 'dead engine'] as const;

export type Fault = (typeof FAULTS)[number];

export interface FaultOutcome {
  /** False if the operation had fewer steps than `stepIndex`. */
  hasInjectedFault: boolean;
  hasCompleted: boolean;
}

/** The calls at which each fault can occur. A transaction takes effect only at its commit. */
const FAULT_STEPS: Record<Fault, string[]> = {
  'killed app': ['writeFile', 'deletePath', 'commit'],
  'full disk': ['writeFile', 'commit'],
  'dead engine': ['call'],
};

function createFaultError(step: string): Error {
  if (step === 'commit') return new Error('database or disk is full');
  return new AppError(step === 'call' ? 'engine_restarted' : 'storage_full', `Injected at ${step}`);
}

/**
 * Launches the app on the storage of `services`, runs `operation` with `fault` at its step
 * `stepIndex`, and then kills the app. A full disk stays full; an engine dies once.
 */
export async function runWithFault(
  services: WorkflowServices,
  { fault, stepIndex }: { fault: Fault; stepIndex: number },
  operation: (context: WorkflowContext) => Promise<unknown>,
): Promise<FaultOutcome> {
  const connection = await services.openSqlConnection();
  const killController = new AbortController();
  const killEvent = once(killController.signal, 'abort');
  let stepCount = -Infinity;

  async function enterStep(step: string): Promise<void> {
    if (FAULT_STEPS[fault].includes(step)) {
      const offset = stepCount++ - stepIndex;
      if (fault === 'killed app' && offset === 0) killController.abort();
      else if (offset === 0 || (fault === 'full disk' && offset > 0)) throw createFaultError(step);
    }
    if (killController.signal.aborted) await new Promise(() => undefined);
  }

  const context = await createWorkflowContext({
    ...services,
    files: wrapMethods(services.files, enterStep),
    engine: wrapMethods(services.engine, enterStep),
    openSqlConnection: async () => ({
      executeStatement: (sql, parameters) =>
        enterStep(sql).then(() => connection.executeStatement(sql, parameters)),
    }),
  });
  stepCount = 0;
  const hasCompleted = await Promise.race([
    operation(context).then(
      () => true,
      (error) => (hasErrorCode(error, 'storage_full') ? false : Promise.reject(error)),
    ),
    killEvent.then(() => false),
  ]);
  killController.abort();
  // SQLite discards the open transaction, if there is one, when the database is opened again.
  await connection.executeStatement('rollback', []).catch(() => undefined);
  return { hasInjectedFault: stepCount > stepIndex, hasCompleted };
}

/** Returns `target` with each of its methods awaiting `enterStep(methodName)` first. */
function wrapMethods<Target extends object>(
  target: Target,
  enterStep: (step: string) => Promise<void>,
): Target {
  return new Proxy(target, {
    get:
      (_, name: string) =>
      (...parameters: unknown[]) =>
        enterStep(name).then(() =>
          Reflect.apply(Reflect.get(target, name) as () => unknown, target, parameters),
        ),
  });
}
