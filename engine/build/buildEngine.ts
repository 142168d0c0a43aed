/** Writes the engine page and its assets where Metro and the browser preview find them. */
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ENGINE_ASSETS } from './assets';
import type { EngineAsset } from './assets/engineAsset';
import { bundleEnginePage } from './bundleEnginePage';

const OUTPUT_DIRECTORY = 'assets/generated';

/** Android names a resource after its path without the extension, in lower case. */
function getOutputFileName(asset: EngineAsset): string {
  return `${asset.name.toLowerCase().replace(/[^a-z0-9]/g, '_')}.bin`;
}

function formatAssetModule(assets: EngineAsset[]): string {
  const entries = assets.map(
    (asset) => `  '${asset.name}': require('./${getOutputFileName(asset)}'),\n`,
  );
  return `export const ASSET_MODULES: Record<string, number> = {\n${entries.join('')}};\n`;
}

async function buildEngine(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const writeOutput = (fileName: string, content: string): Promise<void> =>
    writeFile(path.join(OUTPUT_DIRECTORY, fileName), content);

  for (const asset of ENGINE_ASSETS) {
    await copyFile(asset.sourcePath, path.join(OUTPUT_DIRECTORY, getOutputFileName(asset)));
  }
  await writeOutput('engine.html', await bundleEnginePage());
  await writeOutput(
    'enginePage.ts',
    "export const ENGINE_PAGE_MODULE: number = require('./engine.html');\n",
  );
  await writeOutput(
    'phoneAssets.ts',
    formatAssetModule(ENGINE_ASSETS.filter((asset) => !asset.isPreviewOnly)),
  );
  await writeOutput('previewAssets.ts', formatAssetModule(ENGINE_ASSETS));
}

void buildEngine();
