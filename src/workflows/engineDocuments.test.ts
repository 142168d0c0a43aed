import { describe, expect, it, vi } from 'vitest';

import { MemoryFileStore } from '../../dev/memory/memoryFileStore';
import { createNodeEngine } from '../../dev/node/nodeEngine';
import { createCrashingEngine } from '../../dev/testing/faults';
import type { EngineClient } from '../domain/engine/engineApi';
import { EngineDocuments } from './engineDocuments';

async function createReader(engine: EngineClient) {
  const files = new MemoryFileStore();
  for (const name of ['a', 'b', 'c'])
    await files.writeFile(name, new TextEncoder().encode(`Text ${name}`));
  const engineDocuments = new EngineDocuments(engine, files);
  return (path: string) =>
    engineDocuments.withFile(path, async (handle) => {
      const [page] = await engine.call('document.readPages', { handle, pageIndexes: [0] });
      return page.blocks[0].text;
    });
}

function spyOnCalls(engine: EngineClient) {
  const spy = vi.spyOn(engine, 'call');
  return (method: string) => spy.mock.calls.filter(([name]) => name === method).length;
}

describe('EngineDocuments', () => {
  it('transfers a file once for several uses', async () => {
    const engine = createNodeEngine();
    const countCalls = spyOnCalls(engine);
    const readText = await createReader(engine);

    await Promise.all([readText('a'), readText('a')]);
    await readText('a');

    expect(countCalls('document.open')).toBe(1);
  });

  it('keeps at most two idle files open', async () => {
    const engine = createNodeEngine();
    const countCalls = spyOnCalls(engine);
    const readText = await createReader(engine);

    for (const path of ['a', 'b', 'c']) await readText(path);

    await vi.waitFor(() => expect(countCalls('document.close')).toBe(1));
  });

  it.each([0, 1])('opens the file again when the engine dies at call %i', async (callIndex) => {
    const readText = await createReader(createCrashingEngine(callIndex));

    expect(await readText('a')).toBe('Text a');
  });
});
