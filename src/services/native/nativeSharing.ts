import { Directory } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import { AppError } from '../../domain/errors';
import type { FileSharing } from '../deviceServices';
import { getStoredFile } from './nativeFileStore';

/** Adds " (2)", " (3)" and so on, so that a save never replaces one of the user's files. */
function getUnusedName(fileName: string, usedNames: Set<string>): string {
  let name = fileName;
  for (let number = 2; usedNames.has(name); number++)
    name = fileName.replace(/(\.[^.]*)?$/, ` (${number})$1`);
  return name;
}

async function pickDirectory(): Promise<Directory> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    // iOS and Android report a cancellation with different codes, but with this word in common.
    if (!String(error).includes('cancelled')) throw error;
    throw new AppError('cancelled', 'The directory picker was dismissed');
  }
}

export const nativeSharing: FileSharing = {
  shareFile: ({ path, mimeType }) => shareAsync(getStoredFile(path).uri, { mimeType }),
  async saveToFiles(files) {
    const directory = await pickDirectory();
    const usedNames = new Set(directory.list().map(({ name }) => name));
    for (const { path, mimeType } of files) {
      const file = getStoredFile(path);
      const bytes = await file.bytes();
      directory.createFile(getUnusedName(file.name, usedNames), mimeType).write(bytes);
    }
  },
  async saveToPhotos(files) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly, ['photo']);
    if (!granted)
      throw new AppError('permission_denied', 'The photo library permission was denied');
    for (const { path } of files) await Asset.create(getStoredFile(path).uri);
  },
};
