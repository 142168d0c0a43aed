import { createRequire } from 'node:module';

import { createImaging, type Imaging } from '../../src/imaging/imaging';
import type { SkiaApi } from '../../src/imaging/skiaScope';

const requireModule = createRequire(__filename);

async function loadHeadlessSkia(): Promise<SkiaApi> {
  // React Native Skia's documented headless setup. Its CommonJS build has no type declarations.
  const { LoadSkiaWeb } = requireModule('@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb');
  await LoadSkiaWeb();
  return requireModule('@shopify/react-native-skia/lib/commonjs/headless').getSkiaExports().Skia;
}

export async function createNodeImaging(): Promise<Imaging> {
  return createImaging(await loadHeadlessSkia());
}
