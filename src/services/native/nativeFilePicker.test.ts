import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { nativeFilePicker } from './nativeFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

describe('pickFiles', () => {
  it('returns no file when the picker is dismissed', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await nativeFilePicker.pickFiles()).toEqual([]);
  });

  it("deletes the picker's copy on release", async () => {
    const copy = new File(Paths.cache, 'copy.pdf');
    copy.write(Uint8Array.of(1, 2, 3));
    const assets = [{ uri: copy.uri, name: 'Lease.pdf', lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

    const [file] = await nativeFilePicker.pickFiles();
    file.release();

    expect(file).toMatchObject({ name: 'Lease.pdf', sizeBytes: 3 });
    expect(copy.exists).toBe(false);
  });
});
