/** An OpenAI-compatible endpoint on loopback, so that the server's real adapter always runs. */
import { EventEmitter, once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { modelBehaviorSchema, type ModelBehavior } from './behavior';
import { createCompletion } from './replies';

export interface FakeModel {
  /** Has `/v1/chat/completions` and `/behavior`. */
  url: string;
  setBehavior(behavior: ModelBehavior): void;
  stop(): Promise<void>;
}

interface Reply {
  status: number;
  body: object;
}

function createErrorReply(status: number, message: string): Reply {
  return { status, body: { error: { message } } };
}

/** Port 0 picks a free port. */
export async function startFakeModel(port = 0): Promise<FakeModel> {
  const behaviorChanges = new EventEmitter().setMaxListeners(0);
  let behavior: ModelBehavior = {};
  let requestCount = 0;

  function setBehavior(newBehavior: ModelBehavior): void {
    behavior = newBehavior;
    requestCount = 0;
    behaviorChanges.emit('change');
  }

  async function completeChat(body: unknown): Promise<Reply> {
    requestCount += 1;
    if (requestCount > (behavior.stallsAfterRequestCount ?? Infinity)) {
      await once(behaviorChanges, 'change');
    }
    if (behavior.failsWithStatus) {
      return createErrorReply(behavior.failsWithStatus, 'failsWithStatus is set');
    }
    const [completion] = await Promise.all([
      createCompletion(body, behavior),
      sleep(behavior.delayMs ?? 0),
    ]);
    return { status: 200, body: completion };
  }

  async function routeRequest(request: IncomingMessage): Promise<Reply> {
    switch (`${request.method} ${request.url}`) {
      case 'POST /v1/chat/completions':
        return completeChat(await json(request));
      case 'POST /behavior':
        setBehavior(modelBehaviorSchema.parse(await json(request)));
        return { status: 200, body: behavior };
      default:
        return createErrorReply(404, `No route for ${request.method} ${request.url}`);
    }
  }

  const server = createServer(async (request, response) => {
    const reply = await routeRequest(request).catch((error) => {
      // The server never logs a model's error text.
      console.error('The fake model failed:', error);
      return createErrorReply(500, `${error}`);
    });
    response.writeHead(reply.status, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(reply.body));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setBehavior,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
