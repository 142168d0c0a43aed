import { Skia } from '@shopify/react-native-skia';
import { randomUUID } from 'expo-crypto';

import { createHttpApiClient } from '../../api/httpApiClient';
import { createImaging } from '../../imaging/imaging';
import { unavailableBilling } from '../billing';
import { EngineConnection } from '../engineConnection';
import type { Services } from '../services';
import { nativeCamera } from './nativeCamera';
import { EngineWebView } from './nativeEngine';
import { loadBundledAsset } from './nativeEngineFiles';
import { nativeFilePicker } from './nativeFilePicker';
import { nativeFileStore } from './nativeFileStore';
import { nativeHeicDecoder } from './nativeHeicDecoder';
import { nativeIncomingFiles } from './nativeIncomingFiles';
import { NativePdfViewer } from './NativePdfViewer';
import { nativeSharing } from './nativeSharing';
import {
  createNativeNetworkMonitor,
  excludeDocumentsFromBackup,
  nativeLayoutDirection,
  nativeSecureStore,
  nativeSystemSettings,
} from './nativeSystem';
import { nativeTextRecognizer } from './nativeTextRecognizer';
import { openSqliteConnection } from './sqliteConnection';

export function createNativeServices(): Services {
  const engine = new EngineConnection(loadBundledAsset);
  const device = {
    secureStore: nativeSecureStore,
    network: createNativeNetworkMonitor(),
    createId: randomUUID,
  };
  return {
    ...device,
    api: createHttpApiClient({ ...device, baseUrl: process.env.EXPO_PUBLIC_API_URL ?? '' }),
    billing: unavailableBilling,
    async openSqlConnection() {
      await excludeDocumentsFromBackup();
      return openSqliteConnection();
    },
    files: nativeFileStore,
    engine,
    imaging: createImaging(Skia),
    textRecognizer: nativeTextRecognizer,
    heicDecoder: nativeHeicDecoder,
    camera: nativeCamera,
    filePicker: nativeFilePicker,
    incomingFiles: nativeIncomingFiles,
    sharing: nativeSharing,
    systemSettings: nativeSystemSettings,
    layoutDirection: nativeLayoutDirection,
    EngineHost: () => <EngineWebView connection={engine} />,
    PdfViewer: NativePdfViewer,
  };
}
