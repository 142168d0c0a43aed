import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { ENGINE_PAGE_MODULE } from '../../../assets/generated/enginePage';
import { ASSET_MODULES } from '../../../assets/generated/phoneAssets';

/** iOS lets a WebView read one directory, which must hold its page too. */
export const ENGINE_DIRECTORY = new Directory(Paths.cache, 'engine');

async function readAssetModule(assetModule: number): Promise<Uint8Array> {
  const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
  if (!localUri) throw new Error(`The asset module=${assetModule} has no local file`);
  return new File(localUri).bytes();
}

export function loadBundledAsset(name: string): Promise<Uint8Array> {
  return readAssetModule(ASSET_MODULES[name]);
}

export function deleteEngineFile(url: string): void {
  const file = new File(url);
  if (file.exists) file.delete();
}

/** Returns the new file's URL. */
export function createEngineFile(bytes: Uint8Array, fileName = randomUUID()): string {
  const file = new File(ENGINE_DIRECTORY, fileName);
  try {
    // The system may have emptied the cache directory since the last call.
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    // On Android, a write that fills the disk ends early without an error.
    if (file.size !== bytes.length)
      throw new Error(`Wrote size=${file.size} of byteCount=${bytes.length}`);
  } catch (error) {
    deleteEngineFile(file.uri);
    throw error;
  }
  return file.uri;
}

/** Returns the page's URL. Removes the files that an earlier page left unread. */
export async function installEnginePage(): Promise<string> {
  const html = await readAssetModule(ENGINE_PAGE_MODULE);
  if (ENGINE_DIRECTORY.exists) ENGINE_DIRECTORY.delete();
  return createEngineFile(html, 'engine.html');
}
