import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { bundleEnginePage } from '../../engine/build/bundleEnginePage';

export interface EnginePageFile {
  url: string;
  remove(): Promise<void>;
}

/** Writes the shipped engine page to a temporary file. `bridgeScript` runs before the page's script. */
export async function writeEnginePage(bridgeScript: string): Promise<EnginePageFile> {
  const directory = await mkdtemp(path.join(tmpdir(), 'twinleaf-engine-'));
  const pagePath = path.join(directory, 'engine.html');
  const html = await bundleEnginePage();
  await writeFile(
    pagePath,
    html.replace('<script>', () => `<script>${bridgeScript}</script><script>`),
  );
  return { url: pathToFileURL(pagePath).href, remove: () => rm(directory, { recursive: true }) };
}
