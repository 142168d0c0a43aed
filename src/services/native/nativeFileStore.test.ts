import { File, Paths } from 'expo-file-system';

import { nativeFileStore } from './nativeFileStore';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

const BYTES = Uint8Array.of(1, 2, 3);

function setFreeBytes(byteCount: number): void {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(byteCount);
}

beforeEach(async () => {
  jest.restoreAllMocks();
  setFreeBytes(2 ** 30);
  await nativeFileStore.deletePath('documents');
});

describe('nativeFileStore', () => {
  it('reads back what it wrote', async () => {
    await nativeFileStore.writeFile('documents/a/source.pdf', BYTES);

    expect(await nativeFileStore.readFile('documents/a/source.pdf')).toEqual(BYTES);
  });

  it('lists nested files by their relative paths', async () => {
    await nativeFileStore.writeFile('documents/a/source.pdf', BYTES);

    expect(await nativeFileStore.listFiles('documents')).toMatchObject([
      { path: 'documents/a/source.pdf', sizeBytes: 3 },
    ]);
  });

  it('deletes a directory with its content', async () => {
    await nativeFileStore.writeFile('documents/a/source.pdf', BYTES);

    await nativeFileStore.deletePath('documents/a');

    expect(await nativeFileStore.hasFile('documents/a/source.pdf')).toBe(false);
  });

  it('refuses a write that does not fit', async () => {
    setFreeBytes(1000);

    await expect(nativeFileStore.writeFile('documents/a/source.pdf', BYTES)).rejects.toMatchObject({
      code: 'storage_full',
    });
  });

  it('leaves no partial file when a write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('I/O error');
    });

    await expect(nativeFileStore.writeFile('documents/a/source.pdf', BYTES)).rejects.toThrow(
      'I/O error',
    );
    expect([
      ...(await nativeFileStore.listFiles('documents')),
      ...(await nativeFileStore.listFiles('temporary')),
    ]).toEqual([]);
  });
});
