/** `npm run dev`: the server, the fake model, Metro for the phone and the browser preview. */
import { execFileSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';

import { findFreePort, waitUntilReady, type Backend } from './backend';
import { describeBackend, runDevSession, usesFakeModel } from './devSession';
import { REPOSITORY_DIRECTORY } from './paths';
import { startProcess } from './processes';

const DEFAULT_PHONE_PORT = 8081;
const DEFAULT_BROWSER_PORT = 8082;

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find((item) => item?.family === 'IPv4' && !item.internal);
  return address?.address ?? 'localhost';
}

async function startMetro(
  backend: Backend,
  port: number,
  expoArguments: string[],
): Promise<ChildProcess> {
  // Another process on the port would answer the readiness check below.
  await findFreePort(port);
  const cliPath = require.resolve('expo/bin/cli');
  const metro = startProcess(
    process.execPath,
    [cliPath, 'start', ...expoArguments, '--port', String(port)],
    {
      cwd: REPOSITORY_DIRECTORY,
      env: {
        ...process.env,
        EXPO_PUBLIC_API_PORT: String(backend.port),
        EXPO_PUBLIC_STAND_IN_TRANSLATOR: usesFakeModel() ? '1' : '',
      },
      // With a terminal, the two instances would compete for its keyboard and screen.
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  metro.stdout?.pipe(process.stdout);
  await waitUntilReady(metro, `http://localhost:${port}/status`);
  return metro;
}

void runDevSession(async (backend) => {
  execFileSync('npm', ['run', 'build:engine'], { cwd: REPOSITORY_DIRECTORY, stdio: 'inherit' });
  const phonePort = Number(process.env.PHONE_PORT || DEFAULT_PHONE_PORT);
  const browserPort = Number(process.env.BROWSER_PORT || DEFAULT_BROWSER_PORT);
  const bundlers = await Promise.all([
    startMetro(backend, phonePort, ['dev/phone', '--dev-client']),
    startMetro(backend, browserPort, ['dev/browser']),
  ]);

  console.log(`
Browser: http://localhost:${browserPort}
Phone:   http://${getLanAddress()}:${phonePort} (enter it in the development build)
${describeBackend(backend)}
Ctrl-C stops everything.
`);
  const [exitCode] = await Promise.race(bundlers.map((metro) => once(metro, 'exit')));
  throw new Error(`Metro exited with code ${exitCode}.`);
});
