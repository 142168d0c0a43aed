import { randomUUID } from 'node:crypto';

import { Skia } from '@shopify/react-native-skia';
import { View } from 'react-native';

import { createImaging } from '../../src/imaging/imaging';
import type { Services } from '../../src/services/services';
import { FakeBilling } from '../billing/fakeBilling';
import { InMemoryServer } from '../in-memory-server/inMemoryServer';
import { MemoryFileStore } from '../memory/memoryFileStore';
import { createMemorySecureStore, MemoryNetworkMonitor } from '../memory/memoryServices';
import { openSqlJsConnection } from '../node/sqlJsConnection';

/** Services for screen tests: real storage, and an engine that has not started yet. */
export async function createScreenServices(overrides: Partial<Services> = {}): Promise<Services> {
  const connection = await openSqlJsConnection();
  return {
    openSqlConnection: async () => connection,
    api: new InMemoryServer('free'),
    billing: new FakeBilling(randomUUID),
    files: new MemoryFileStore(),
    engine: { call: () => new Promise(() => undefined) },
    imaging: createImaging(Skia),
    heicDecoder: { convertToPng: jest.fn() },
    textRecognizer: null,
    secureStore: createMemorySecureStore(),
    network: new MemoryNetworkMonitor(),
    createId: randomUUID,
    camera: {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      Preview: () => <View />,
    },
    filePicker: { pickFiles: async () => [], pickPhotos: async () => [] },
    incomingFiles: { subscribe: () => () => undefined },
    sharing: { shareFile: jest.fn(), saveToFiles: jest.fn(), saveToPhotos: jest.fn() },
    systemSettings: { openAppSettings: jest.fn(), getLanguageTags: () => ['en-US'] },
    layoutDirection: { current: 'ltr', changeDirection: jest.fn() },
    EngineHost: () => null,
    PdfViewer: () => <View />,
    ...overrides,
  };
}
