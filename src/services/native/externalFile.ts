import { File } from 'expo-file-system';

import type { ExternalFile } from '../deviceServices';

interface ExternalFileOptions {
  name?: string | null;
  /** True if the system copied the file for the app, which must then delete it. */
  isTemporaryCopy: boolean;
}

export function createExternalFile(
  uri: string,
  { name, isTemporaryCopy }: ExternalFileOptions,
): ExternalFile {
  const file = new File(uri);
  return {
    name: name ?? file.name,
    sizeBytes: file.size,
    readBytes: () => file.bytes(),
    release() {
      if (isTemporaryCopy && file.exists) file.delete();
    },
  };
}
