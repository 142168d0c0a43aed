import { File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';

import type { ExternalFile } from '../deviceServices';
import { nativeIncomingFiles } from './nativeIncomingFiles';

jest.mock('expo-sharing', () => ({
  getSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  clearSharedPayloads: jest.fn(),
}));
jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

const BYTES = Uint8Array.of(1, 2, 3);
const sharedCopy = new File(Paths.cache, 'expo-sharing', 'copy.pdf');

function setSharedValue(value: string): void {
  sharedCopy.create({ intermediates: true, overwrite: true });
  sharedCopy.write(BYTES);
  const payload = { value, shareType: 'file' } as const;
  jest.mocked(getSharedPayloads).mockReturnValue([payload]);
  jest.mocked(getResolvedSharedPayloadsAsync).mockResolvedValue([
    {
      ...payload,
      contentUri: sharedCopy.uri,
      originalName: 'Lease.pdf',
      contentType: 'file',
      contentMimeType: null,
      contentSize: 1,
    },
  ]);
}

function emitUrl(url: string): void {
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url });
}

async function collectFiles(afterLaunch?: () => void): Promise<ExternalFile[]> {
  const files: ExternalFile[] = [];
  nativeIncomingFiles.subscribe((received) => files.push(...received));
  await new Promise(setImmediate);
  afterLaunch?.();
  await new Promise(setImmediate);
  return files;
}

async function collectFileNames(afterLaunch?: () => void): Promise<string[]> {
  return (await collectFiles(afterLaunch)).map(({ name }) => name);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Linking.getLinkingURL).mockReturnValue(null);
  jest
    .mocked(Linking.clearInitialURL)
    .mockImplementation(() => jest.mocked(Linking.getLinkingURL).mockReturnValue(null));
  jest.mocked(getSharedPayloads).mockReturnValue([]);
  jest.mocked(clearSharedPayloads).mockImplementation(() => {
    jest.mocked(getSharedPayloads).mockReturnValue([]);
    sharedCopy.parentDirectory.delete();
  });
});

describe('nativeIncomingFiles', () => {
  it('delivers the share that launched the app', async () => {
    setSharedValue('content://provider/1');

    expect(await collectFileNames()).toEqual(['Lease.pdf']);
  });

  it('keeps a shared file readable after the library deletes its copies', async () => {
    setSharedValue('content://provider/1');

    const [file] = await collectFiles();

    expect(await file.readBytes()).toEqual(BYTES);
  });

  it('does not deliver the file that launched the app again after a reload', async () => {
    jest.mocked(Linking.getLinkingURL).mockReturnValue('file:///Inbox/Quote.docx');

    expect(await collectFileNames()).toEqual(['Quote.docx']);
    expect(await collectFileNames()).toEqual([]);
  });

  it('delivers a share once although it fires two events', async () => {
    const fileNames = await collectFileNames(() => {
      setSharedValue('content://provider/1');
      emitUrl('twinleaf://expo-sharing');
      emitUrl('twinleaf://expo-sharing');
    });

    expect(fileNames).toEqual(['Lease.pdf']);
  });

  it('delivers a file from "Open with"', async () => {
    expect(await collectFileNames(() => emitUrl('file:///Inbox/Quote.docx'))).toEqual([
      'Quote.docx',
    ]);
  });

  it('never resolves a shared link, which would request it', async () => {
    setSharedValue('https://example.com/a.pdf');

    await collectFileNames();

    expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
  });
});
