import { randomBytes } from 'node:crypto';

import JSZip from 'jszip';
import { expect, it } from 'vitest';

import { MemoryFileStore } from '../../../dev/memory/memoryFileStore';
import { zipFiles } from './zipFiles';

it.each([0, 1, 65_535, 65_536, 200_000])(
  'writes files of %i bytes that another library reads unchanged',
  async (byteCount) => {
    const files = new MemoryFileStore();
    const bytes = randomBytes(byteCount);
    await files.writeFile('page.jpg', bytes);
    const entries = ['عقد-1.jpg', 'عقد-2.jpg'].map((name) => ({ name, path: 'page.jpg' }));

    const archive = await JSZip.loadAsync(await zipFiles(files, entries), { checkCRC32: true });

    for (const { name } of entries)
      expect(bytes.equals(await archive.file(name)!.async('uint8array'))).toBe(true);
  },
);
