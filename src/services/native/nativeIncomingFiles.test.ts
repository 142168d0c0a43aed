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
jest.mock('expo-linking', () => ({ getInitialURL: jest.fn(), addEventListener: jest.fn() }));

function setSharedValue(value: string): void {
  const payload = { value, shareType: 'file' } as const;
  jest.mocked(getSharedPayloads).mockReturnValue([payload]);
  jest
    .mocked(getResolvedSharedPayloadsAsync)
    .mockResolvedValue([
      {
        ...payload,
        contentUri: 'file:///cache/copy.pdf',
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

async function collectFileNames(afterLaunch?: () => void): Promise<string[]> {
  const files: ExternalFile[] = [];
  nativeIncomingFiles.subscribe((received) => files.push(...received));
  await new Promise(setImmediate);
  afterLaunch?.();
  await new Promise(setImmediate);
  return files.map(({ name }) => name);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.mocked(getSharedPayloads).mockReturnValue([]);
  jest
    .mocked(clearSharedPayloads)
    .mockImplementation(() => jest.mocked(getSharedPayloads).mockReturnValue([]));
});

describe('nativeIncomingFiles', () => {
  it('delivers the share that launched the app', async () => {
    setSharedValue('content://provider/1');

    expect(await collectFileNames()).toEqual(['Lease.pdf']);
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
