/** The server's dev entry with its database and the fake model, for dev commands and tests. */
import { execFile, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { startFakeModel, type FakeModel } from '../fake-model/fakeModelServer';
import { PYTHON_PATH, SERVER_DIRECTORY } from './paths';
import { hasExited, startProcess, stopProcess } from './processes';

const DEFAULT_DATABASE_URL = 'postgresql://postgres:postgres@127.0.0.1:5432/twinleaf';
const LOOPBACK_HOST = '127.0.0.1';
const STARTUP_TIMEOUT_MS = 120_000;
const STARTUP_POLL_INTERVAL_MS = 100;

export interface BackendOptions {
  /** The default is a free port. */
  port?: number;
  /** The default is loopback. */
  host?: string;
  /** The database is created if it is missing, and migrated. */
  databaseUrl: string;
  /** Server settings, such as LEASE_SECONDS. With MODEL_BASE_URL, that model is used. */
  environment?: Record<string, string | undefined>;
  /** The default is a free port. */
  fakeModelPort?: number;
  showsRequestLog?: boolean;
}

export interface Backend {
  port: number;
  apiUrl: string;
  fakeModel: FakeModel;
  /** Ends the server with SIGKILL, as a crash would. */
  killServer(): Promise<void>;
  /** Starts the server again on the same port and database. */
  restartServer(): Promise<void>;
  /** Stops the server and the fake model. */
  stop(): Promise<void>;
  dropDatabase(): Promise<void>;
}

/** Returns DATABASE_URL or its default; with `databaseName`, that database of the same server. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

async function runDatabaseCommand(command: 'prepare' | 'drop', databaseUrl: string): Promise<void> {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error(
      'server/.venv is missing: run "python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements.lock".',
    );
  }
  const options = { cwd: SERVER_DIRECTORY, env: { ...process.env, DATABASE_URL: databaseUrl } };
  await promisify(execFile)(PYTHON_PATH, ['-m', 'dev.database', command], options).catch(
    (error) => {
      throw new Error(error.stderr?.trim() || error.message);
    },
  );
}

/** Returns `port`, or a free port for 0. Rejects if `port` is in use. */
export async function findFreePort(port = 0, host = LOOPBACK_HOST): Promise<number> {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** Resolves once `url` answers with success. Rejects if `server` exits first. */
export async function waitUntilReady(server: ChildProcess, url: string): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!hasExited(server) && Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return;
    await sleep(STARTUP_POLL_INTERVAL_MS);
  }
  await stopProcess(server, 'SIGKILL');
  throw new Error(`The server did not become ready at ${url}; see its output above.`);
}

export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { databaseUrl, host = LOOPBACK_HOST, environment = {} } = options;
  await runDatabaseCommand('prepare', databaseUrl);
  const port = await findFreePort(options.port, host);
  const apiUrl = `http://${LOOPBACK_HOST}:${port}`;
  const fakeModel = await startFakeModel(options.fakeModelPort);
  const modelEnvironment = environment.MODEL_BASE_URL
    ? {}
    : { MODEL_BASE_URL: `${fakeModel.url}/v1`, MODEL_NAME: 'fake', MODEL_API_KEY: 'fake' };

  async function startServer(): Promise<ChildProcess> {
    const child = startProcess(PYTHON_PATH, ['-m', 'dev.main', host, String(port)], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...environment, ...modelEnvironment, DATABASE_URL: databaseUrl },
      stdio: ['ignore', options.showsRequestLog ? 'inherit' : 'ignore', 'inherit'],
    });
    await waitUntilReady(child, `${apiUrl}/ready`);
    return child;
  }

  let server = await startServer().catch(async (error) => {
    await fakeModel.stop();
    throw error;
  });
  return {
    port,
    apiUrl,
    fakeModel,
    killServer: () => stopProcess(server, 'SIGKILL'),
    async restartServer() {
      await stopProcess(server);
      server = await startServer();
    },
    async stop() {
      await stopProcess(server);
      await fakeModel.stop();
    },
    dropDatabase: () => runDatabaseCommand('drop', databaseUrl),
  };
}
