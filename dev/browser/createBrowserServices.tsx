import { Skia } from '@shopify/react-native-skia';
import { randomUUID } from 'expo-crypto';

import { pageBlobReader } from '../../engine/rpc/blobReader';
import { createBrowserImageCodec } from '../../engine/rpc/browserImageCodec';
import { createImaging } from '../../src/imaging/imaging';
import { EngineConnection } from '../../src/services/engineConnection';
import { openSqliteConnection } from '../../src/services/native/sqliteConnection';
import type { Services } from '../../src/services/services';
import { createDevApiServices, getDevApiUrl } from '../frame/devApiServices';
import { addSampleFiles } from '../frame/sampleFiles';
import { createWasmHeicDecoder } from '../memory/wasmHeicDecoder';
import { EngineFrame, loadPreviewAsset } from './browserEngine';
import { browserFilePicker, browserSharing } from './browserFiles';
import { browserFileStore } from './browserFileStore';
import { BrowserPdfViewer } from './BrowserPdfViewer';
import {
  browserLayoutDirection,
  browserNetworkMonitor,
  browserSecureStore,
  browserSystemSettings,
} from './browserSystem';
import { createSampleCamera } from './sampleCamera';

export function createBrowserServices(): Services {
  const engine = new EngineConnection(loadPreviewAsset);
  const device = {
    secureStore: browserSecureStore,
    network: browserNetworkMonitor,
    createId: randomUUID,
  };
  const apiUrl = localStorage.getItem('apiBaseUrl') ?? getDevApiUrl(location.hostname);
  const { api, billing } = createDevApiServices(apiUrl, device);
  // Lets the console and the browser tests set the store's next outcome.
  Object.assign(globalThis, { fakeBilling: billing });
  return {
    ...device,
    api,
    billing,
    openSqlConnection: openSqliteConnection,
    files: browserFileStore,
    engine,
    imaging: createImaging(Skia),
    textRecognizer: null,
    heicDecoder: createWasmHeicDecoder(createBrowserImageCodec(pageBlobReader)),
    camera: createSampleCamera(),
    filePicker: browserFilePicker,
    incomingFiles: addSampleFiles(),
    sharing: browserSharing,
    systemSettings: browserSystemSettings,
    layoutDirection: browserLayoutDirection,
    EngineHost: () => <EngineFrame connection={engine} />,
    PdfViewer: BrowserPdfViewer,
  };
}
