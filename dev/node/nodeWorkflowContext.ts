import { randomUUID } from 'node:crypto';

import type { WorkflowServices } from '../../src/services/services';
import { createWorkflowContext, type WorkflowContext } from '../../src/workflows/context';
import { InMemoryServer } from '../in-memory-server/inMemoryServer';
import { MemoryFileStore } from '../memory/memoryFileStore';
import { createMemorySecureStore, MemoryNetworkMonitor } from '../memory/memoryServices';
import { createWasmHeicDecoder } from '../memory/wasmHeicDecoder';
import { createNodeEngine } from './nodeEngine';
import { createNodeImaging } from './nodeImaging';
import { nodeRuntime } from './nodeRuntime';
import { openSqlJsConnection } from './sqlJsConnection';

/**
 * Creates the real workflows' context over in-memory storage. Passing an earlier context as
 * `overrides` gives a restart of the app: the same storage, and no running work.
 */
export async function createNodeWorkflowContext(
  overrides: Partial<WorkflowServices> = {},
): Promise<WorkflowContext> {
  const connection = await openSqlJsConnection();
  return createWorkflowContext({
    openSqlConnection: async () => connection,
    api: new InMemoryServer('unlimited'),
    files: new MemoryFileStore(),
    engine: createNodeEngine(),
    imaging: overrides.imaging ?? (await createNodeImaging()),
    textRecognizer: null,
    heicDecoder: createWasmHeicDecoder(nodeRuntime.imageCodec),
    secureStore: createMemorySecureStore(),
    network: new MemoryNetworkMonitor(),
    createId: randomUUID,
    ...overrides,
  });
}
