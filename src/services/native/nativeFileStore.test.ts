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

  it('finds a file by the path that it lists, whatever the name holds', async () => {
    const path = 'documents/a/عقد [2] 100% #1.pdf';
    await nativeFileStore.writeFile(path, BYTES);

    expect(await nativeFileStore.listFiles('documents')).toMatchObject([{ path }]);
    expect(await nativeFileStore.readFile(path)).toEqual(BYTES);
  });

  it('escapes the characters that Android refuses in an address', async () => {
    const uri = await nativeFileStore.getUri("temporary/Dana's [final], v^2!.png");

    expect(uri.split('/').at(-1)).toBe('Dana%27s%20%5Bfinal%5D%2C%20v%5E2%21.png');
  });

  it('lists nested files by their relative paths', async () => {
    await nativeFileStore.writeFile('documents/a/source.pdf', BYTES);

    expect(await nativeFileStore.listFiles('documents')).toMatchObject([
      { path: 'documents/a/source.pdf', sizeBytes: 3 },
    ]);
  });

  it('skips a directory that is deleted during a long listing', async () => {
    for (let index = 0; index < 100; index++)
      await nativeFileStore.writeFile(`documents/a/${index}.jpg`, BYTES);
    await nativeFileStore.writeFile('documents/b/source.pdf', BYTES);

    const listing = nativeFileStore.listFiles('documents');
    await nativeFileStore.deletePath('documents/b');

    expect(await listing).toHaveLength(100);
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
