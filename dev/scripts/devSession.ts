/** What `npm run dev` and `npm run dev:server` share. */
import { existsSync } from 'node:fs';
import path from 'node:path';

import { getDatabaseUrl, startBackend, type Backend } from './backend';
import { REPOSITORY_DIRECTORY } from './paths';

const DEFAULT_PORT = 8000;
/** A phone on the same network must reach the server. */
const ALL_INTERFACES = '0.0.0.0';

export function usesFakeModel(): boolean {
  return !process.env.MODEL_BASE_URL;
}

export function describeBackend(backend: Backend): string {
  const model = usesFakeModel()
    ? `stand-in translator, commanded at ${backend.fakeModel.url}/behavior`
    : process.env.MODEL_BASE_URL;
  return `API:     ${backend.apiUrl}\nModel:   ${model}`;
}

/**
 * Starts the backend from the environment and .env, calls `onReady`, and keeps running until
 * Ctrl-C. Exiting stops every process that `startProcess` started.
 */
export async function runDevSession(onReady: (backend: Backend) => Promise<void>): Promise<void> {
  const environmentPath = path.join(REPOSITORY_DIRECTORY, '.env');
  if (existsSync(environmentPath)) process.loadEnvFile(environmentPath);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

  try {
    const backend = await startBackend({
      port: Number(process.env.PORT || DEFAULT_PORT),
      host: ALL_INTERFACES,
      databaseUrl: getDatabaseUrl(),
      environment: process.env,
      fakeModelPort: Number(process.env.FAKE_MODEL_PORT || 0),
      showsRequestLog: true,
    });
    await onReady(backend);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}
