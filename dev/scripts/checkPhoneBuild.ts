/** Checks that the release compiles for iOS and Android, without dev/ and within its size limit. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { BYTES_PER_MEGABYTE } from '../../src/domain/limits';

const OUTPUT_DIRECTORY = 'output/phone';
const MAX_ASSET_MEGABYTES = 75;

interface PlatformExport {
  bundle: string;
  assets: { path: string }[];
}

function exportBundles(): void {
  // Hermes' compiler has no build for Linux on Arm.
  const hasBytecodeCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const platformOptions = ['--platform', 'ios', '--platform', 'android'];
  const outputOptions = ['--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  if (!hasBytecodeCompiler) outputOptions.push('--no-bytecode');
  execFileSync('npx', ['expo', 'export', ...platformOptions, ...outputOptions], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function measureMegabytes(relativePaths: string[]): number {
  const sizes = [...new Set(relativePaths)].map(
    (relativePath) => statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size,
  );
  return sizes.reduce((sum, size) => sum + size, 0) / BYTES_PER_MEGABYTE;
}

function checkPlatformExport(platform: string, { bundle, assets }: PlatformExport): void {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  const devSources = sources.filter((source) => /^\/?dev\//.test(source));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);
  }

  const assetMegabytes = measureMegabytes(assets.map((asset) => asset.path));
  const assetSize = `${assetMegabytes.toFixed(1)} MB`;
  if (assetMegabytes > MAX_ASSET_MEGABYTES) {
    throw new Error(
      `The ${platform} assets take ${assetSize}; the limit is ${MAX_ASSET_MEGABYTES}`,
    );
  }

  const bundleSize = `${measureMegabytes([bundle]).toFixed(1)} MB`;
  console.log(`${platform}: ${sources.length} modules, bundle ${bundleSize}, assets ${assetSize}`);
}

exportBundles();
const { fileMetadata } = readOutputJson<{ fileMetadata: Record<string, PlatformExport> }>(
  'metadata.json',
);
for (const [platform, platformExport] of Object.entries(fileMetadata)) {
  checkPlatformExport(platform, platformExport);
}
