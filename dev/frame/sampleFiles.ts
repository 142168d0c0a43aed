import { Asset } from 'expo-asset';

import type { ExternalFile, IncomingFiles } from '../../src/services/deviceServices';
import { createMemoryFile } from '../memory/memoryServices';
import type { SampleFile } from '../samples/samples';

const listeners = new Set<(files: ExternalFile[]) => void>();

async function loadSample({ name, assetModule }: SampleFile): Promise<ExternalFile> {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return createMemoryFile(name, new Uint8Array(await response.arrayBuffer()));
}

/** Delivers samples to the app as if another app had shared them. */
export async function shareSamples(samples: SampleFile[]): Promise<void> {
  const files = await Promise.all(samples.map(loadSample));
  listeners.forEach((listener) => listener(files));
}

/** Returns a source of the files of `deviceFiles`, if any, and of those from `shareSamples`. */
export function addSampleFiles(deviceFiles?: IncomingFiles): IncomingFiles {
  return {
    subscribe(listener) {
      const unsubscribeFromDevice = deviceFiles?.subscribe(listener);
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        unsubscribeFromDevice?.();
      };
    },
  };
}
