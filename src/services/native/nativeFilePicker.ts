import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { FilePicker } from '../deviceServices';
import { createExternalFile } from './externalFile';

export const nativeFilePicker: FilePicker = {
  async pickFiles() {
    // No type filter: providers often report a wrong type, and the content decides.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name }) =>
      createExternalFile(uri, { name, isTemporaryCopy: true }),
    );
  },
  async pickPhotos() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      quality: 1,
    });
    return (assets ?? []).map(({ uri, fileName }) =>
      createExternalFile(uri, { name: fileName, isTemporaryCopy: true }),
    );
  },
};
