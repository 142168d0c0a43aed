import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { createMemorySecureStore, MemoryNetworkMonitor } from '../../dev/memory/memoryServices';
import { createHttpApiClient, type HttpApiOptions } from './httpApiClient';

let server: Server;
let options: HttpApiOptions;
let network: MemoryNetworkMonitor;
let validTokens: string[];
let requests: { url?: string; body: Buffer }[];
let reply: { status: number; body: object | string };

function countRegistrations(): number {
  return requests.filter(({ url }) => url === '/v1/devices').length;
}

function createReply(url: string | undefined, authorization: string | undefined): typeof reply {
  if (url === '/v1/devices') {
    validTokens.push(randomUUID());
    return { status: 201, body: { token: validTokens.at(-1) } };
  }
  const isAuthorized = validTokens.some((token) => authorization === `Bearer ${token}`);
  return isAuthorized ? reply : { status: 401, body: { code: 'unauthorized', message: '' } };
}

beforeEach(async () => {
  validTokens = [];
  requests = [];
  reply = { status: 200, body: { plan: 'free' } };
  server = createServer(async (request, response) => {
    requests.push({ url: request.url, body: await buffer(request) });
    const { status, body } = createReply(request.url, request.headers.authorization);
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  network = new MemoryNetworkMonitor();
  options = {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    allowsPlainHttp: true,
    secureStore: createMemorySecureStore(),
    network,
    createId: randomUUID,
  };
});

afterEach(() => {
  server.close().closeAllConnections();
});

describe('the HTTP client', () => {
  it('registers once for concurrent calls, and not again after a restart', async () => {
    const api = createHttpApiClient(options);
    await Promise.all([api.syncCredits(), api.syncCredits()]);
    await createHttpApiClient(options).syncCredits();
    expect(countRegistrations()).toBe(1);
  });

  it('registers again, once, when the server no longer knows its token', async () => {
    const api = createHttpApiClient(options);
    await api.syncCredits();
    validTokens = [];
    await Promise.all([api.syncCredits(), api.syncCredits()]);
    expect(countRegistrations()).toBe(2);
  });

  it('sends nothing to an address without TLS', async () => {
    const api = createHttpApiClient({ ...options, allowsPlainHttp: false });
    await expect(api.syncCredits()).rejects.toMatchObject({ code: 'server_unavailable' });
    expect(requests).toEqual([]);
  });

  it.each([
    [402, { code: 'insufficient_balance', message: '' }, 'insufficient_balance'],
    [413, { code: 'request_cap_exceeded', message: '' }, 'request_over_cap'],
    [429, { code: 'rate_limited', message: '' }, 'rate_limited'],
    [502, '<html>Bad gateway</html>', 'server_unavailable'],
    [200, '<html>Sign in to the Wi-Fi</html>', 'server_unavailable'],
  ])('maps status %i with body %j to %s', async (status, body, code) => {
    reply = { status, body };
    await expect(createHttpApiClient(options).syncCredits()).rejects.toMatchObject({ code });
  });

  it('keeps its token when a proxy, and not the server, answers 401', async () => {
    reply = { status: 401, body: 'Proxy sign-in' };
    await expect(createHttpApiClient(options).syncCredits()).rejects.toThrow();
    expect(countRegistrations()).toBe(1);
  });

  it('tells an offline phone from an unreachable server', async () => {
    server.on('connection', (socket) => socket.destroy());
    const api = createHttpApiClient(options);
    await expect(api.syncCredits()).rejects.toMatchObject({ code: 'server_unavailable' });
    network.setOnline(false);
    await expect(api.syncCredits()).rejects.toMatchObject({ code: 'network_unavailable' });
  });

  it('uploads only the bytes of a view', async () => {
    const query = { jobId: 'job', attempt: 1, maxOpsCharged: 1, format: 'docx' } as const;
    await createHttpApiClient(options).submitConversion(
      query,
      new Uint8Array([1, 2, 3, 4]).subarray(1, 3),
    );
    expect([...requests.at(-1)!.body]).toEqual([2, 3]);
  });
});
