import { execFileSync } from 'node:child_process';

import type { LaunchOptions } from '@playwright/test';

/** Uses the browser at CHROMIUM_PATH, or else `chromium` on PATH. */
export function getChromiumOptions(extraFlags: string[] = []): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH || execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  return {
    executablePath,
    args: ['--disable-gpu', '--disable-quic', '--disable-component-update', ...extraFlags],
  };
}
