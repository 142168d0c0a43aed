import path from 'node:path';

import { build } from 'esbuild';

const RPC_DIRECTORY = path.resolve(__dirname, '../rpc');
const WORKER_NAMES = ['edges', 'ocr', 'document'];

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval' blob:; worker-src blob:; connect-src file: blob:";

async function bundleScript(
  entryPath: string,
  define: Record<string, string> = {},
): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(RPC_DIRECTORY, entryPath)],
    bundle: true,
    write: false,
    minify: true,
    format: 'iife',
    platform: 'browser',
    target: ['safari16.4', 'chrome100'],
    // Emscripten modules name these in branches that only Node takes.
    external: ['fs', 'path', 'crypto', 'module', 'url', 'node:*'],
    logOverride: { 'empty-import-meta': 'silent' },
    define,
  });
  return outputFiles[0].text;
}

/** Returns the engine as one HTML page that can load nothing from the network. */
export async function bundleEnginePage(): Promise<string> {
  const workerSources = await Promise.all(
    WORKER_NAMES.map(async (name) => [name, await bundleScript(`workers/${name}.ts`)]),
  );
  const script = await bundleScript('page.ts', {
    WORKER_SOURCES: JSON.stringify(Object.fromEntries(workerSources)),
  });
  // Inside a script element, "<!--" changes how the HTML parser finds the end tag.
  const inlineScript = script.replaceAll('<!--', '<\\x21--');
  return [
    '<!doctype html><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    `<title>Twinleaf engine</title><script>${inlineScript}</script>`,
  ].join('');
}
