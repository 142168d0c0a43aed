import { execFileSync } from 'node:child_process';

/** Uses the browser at CHROMIUM_PATH, or else `chromium` on PATH. */
export function getChromiumOptions(): { executablePath: string; args: string[] } {
  const executablePath =
    process.env.CHROMIUM_PATH || execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  return {
    executablePath,
    args: ['--disable-gpu', '--disable-quic', '--disable-component-update'],
  };
}
