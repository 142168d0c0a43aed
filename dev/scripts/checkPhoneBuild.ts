/** Checks that the release compiles for iOS and Android, without dev/ and within its size limit. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'output/phone';
const MAX_ASSET_MEGABYTES = 75;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function readOutput<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

// Hermes' compiler has no build for Linux on Arm.
const hasBytecodeCompiler = process.platform !== 'linux' || process.arch === 'x64';
const exportArguments = [
  'expo',
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
];
execFileSync('npx', hasBytecodeCompiler ? exportArguments : [...exportArguments, '--no-bytecode'], {
  stdio: ['ignore', 'ignore', 'inherit'],
});

for (const [platform, { bundle, assets }] of Object.entries(
  readOutput<ExportMetadata>('metadata.json').fileMetadata,
)) {
  const { sources } = readOutput<{ sources: string[] }>(`${bundle}.map`);
  const devSources = sources.filter((source) => /^\/?dev\//.test(source));
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);

  const assetPaths = new Set(assets.map((asset) => path.join(OUTPUT_DIRECTORY, asset.path)));
  const assetMegabytes =
    [...assetPaths].reduce((sum, assetPath) => sum + statSync(assetPath).size, 0) / 2 ** 20;
  if (assetMegabytes > MAX_ASSET_MEGABYTES)
    throw new Error(
      `The ${platform} assets take ${assetMegabytes} MB; the limit is ${MAX_ASSET_MEGABYTES}`,
    );

  const bundleMegabytes = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / 2 ** 20;
  console.log(
    `${platform}: ${sources.length} modules, bundle ${bundleMegabytes.toFixed(1)} MB, assets ${assetMegabytes.toFixed(1)} MB`,
  );
}
