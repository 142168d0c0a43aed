import { randomUUID } from 'node:crypto';
import { rmSync, writeFileSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { bundleEnginePage } from '../../engine/build/bundleEnginePage';
import type { EnginePort } from '../../src/services/engineConnection';

export interface EngineDirectory extends Pick<EnginePort, 'createFile' | 'deleteFile'> {
  pageUrl: string;
  remove(): Promise<void>;
}

/** Writes the shipped engine page to a temporary directory. `bridgeScript` runs before its script. */
export async function createEngineDirectory(bridgeScript: string): Promise<EngineDirectory> {
  const directory = await mkdtemp(path.join(tmpdir(), 'twinleaf-engine-'));
  const pagePath = path.join(directory, 'engine.html');
  const html = await bundleEnginePage();
  await writeFile(
    pagePath,
    html.replace('<script>', () => `<script>${bridgeScript}</script><script>`),
  );
  return {
    pageUrl: pathToFileURL(pagePath).href,
    createFile(bytes) {
      const filePath = path.join(directory, randomUUID());
      writeFileSync(filePath, bytes);
      return pathToFileURL(filePath).href;
    },
    deleteFile: (url) => rmSync(new URL(url)),
    remove: () => rm(directory, { recursive: true }),
  };
}
