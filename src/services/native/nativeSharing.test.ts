import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync, type PermissionResponse } from 'expo-media-library';

import { getStoredFile } from './nativeFileStore';
import { nativeSharing } from './nativeSharing';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const EXPORTED_FILE = { path: 'temporary/a/Lease.pdf', mimeType: 'application/pdf' };

function setPhotoPermission(granted: boolean): void {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted } as PermissionResponse);
}

beforeEach(() => jest.clearAllMocks());

describe('saveToFiles', () => {
  it("keeps the user's file of the same name", async () => {
    const directory = new Directory(Paths.cache, 'picked');
    new File(directory, 'Lease.pdf').create({ intermediates: true });
    getStoredFile(EXPORTED_FILE.path).create({ intermediates: true });
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
    const createFile = jest.spyOn(directory, 'createFile');

    await nativeSharing.saveToFiles([EXPORTED_FILE]);

    expect(createFile).toHaveBeenCalledWith('Lease (2).pdf', 'application/pdf');
  });

  it.each([
    ['iOS', 'File picking was cancelled by the user'],
    ['Android', 'The file picker was cancelled by the user'],
  ])('reports a dismissed picker on %s as cancelled', async (_platform, message) => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error(message));

    await expect(nativeSharing.saveToFiles([EXPORTED_FILE])).rejects.toMatchObject({
      code: 'cancelled',
    });
  });

  it('passes on any other failure of the picker', async () => {
    const error = new Error('No activity found to handle the intent');
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(error);

    await expect(nativeSharing.saveToFiles([EXPORTED_FILE])).rejects.toBe(error);
  });
});

describe('saveToPhotos', () => {
  it('asks only for permission to add photos', async () => {
    setPhotoPermission(true);

    await nativeSharing.saveToPhotos([EXPORTED_FILE]);

    expect(requestPermissionsAsync).toHaveBeenCalledWith(true, ['photo']);
    expect(Asset.create).toHaveBeenCalledWith(getStoredFile(EXPORTED_FILE.path).uri);
  });

  it('rejects when the permission is denied', async () => {
    setPhotoPermission(false);

    await expect(nativeSharing.saveToPhotos([EXPORTED_FILE])).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });
});
