import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { WorkerHost } from './workerHost';

const MINUTE_MS = 60_000;
const LARGE_FILE = new Uint8Array(17 * 1024 * 1024);

let worker: FakeWorker;
let host: WorkerHost;
let callCount: number;

class FakeWorker {
  onmessage = (_event: { data: object }) => {};
  postMessage = vi.fn();
  terminate = vi.fn();
}

function startCall(method: string, parameters: object = {}): number {
  host.sendMessage({ type: 'call', id: callCount, method, parameters });
  return callCount++;
}

function completeCall(method: string, parameters: object = {}, result: unknown = null): void {
  const id = startCall(method, parameters);
  worker.onmessage({ data: { type: 'result', id, result } });
}

beforeEach(() => {
  vi.useFakeTimers();
  worker = new FakeWorker();
  vi.stubGlobal(
    'Worker',
    vi.fn(() => worker),
  );
  host = new WorkerHost('document', '', vi.fn());
  callCount = 0;
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

it('stops a worker after an idle minute', () => {
  completeCall('text.decode');

  vi.advanceTimersByTime(MINUTE_MS);

  expect(worker.terminate).toHaveBeenCalledOnce();
});

it('keeps a worker whose call runs past that minute', () => {
  completeCall('text.decode');
  startCall('text.decode');

  vi.advanceTimersByTime(MINUTE_MS);

  expect(worker.terminate).not.toHaveBeenCalled();
});

it('keeps a worker that has an open document', () => {
  completeCall('document.open', { bytes: LARGE_FILE }, { handle: 'a' });

  vi.advanceTimersByTime(MINUTE_MS);

  expect(worker.terminate).not.toHaveBeenCalled();
});

it('stops a worker as soon as its large document is closed', () => {
  completeCall('document.open', { bytes: LARGE_FILE }, { handle: 'a' });

  completeCall('document.close', { handle: 'a' });

  expect(worker.terminate).toHaveBeenCalledOnce();
});
