import type { ComponentType } from 'react';

import type { ApiClient } from '../api/apiClient';
import type { EngineClient } from '../domain/engine/engineApi';
import type { Imaging } from '../imaging/imaging';
import type { SqlConnection } from '../storage/database';
import type { FileStore } from '../storage/fileStore';
import type { BillingService } from './billing';
import type { CameraService } from './camera';
import type {
  FilePicker,
  FileSharing,
  HeicDecoder,
  IncomingFiles,
  LayoutDirection,
  NetworkMonitor,
  PdfViewerProps,
  SecureStore,
  SystemSettings,
} from './deviceServices';
import type { TextRecognizer } from './textRecognizer';

/** What workflows need from their host: the phone, the browser preview or Node. */
export interface WorkflowServices {
  openSqlConnection(): Promise<SqlConnection>;
  api: ApiClient;
  files: FileStore;
  engine: EngineClient;
  imaging: Imaging;
  heicDecoder: HeicDecoder;
  /** Null where the engine reads every script. */
  textRecognizer: TextRecognizer | null;
  secureStore: SecureStore;
  network: NetworkMonitor;
  /** Returns a random UUID. */
  createId(): string;
}

/** Everything that an entry point hands to the app. */
export interface Services extends WorkflowServices {
  billing: BillingService;
  camera: CameraService;
  filePicker: FilePicker;
  incomingFiles: IncomingFiles;
  sharing: FileSharing;
  systemSettings: SystemSettings;
  layoutDirection: LayoutDirection;
  /** Keeps the engine running. The app mounts it once. */
  EngineHost: ComponentType;
  /** Fills its parent. */
  PdfViewer: ComponentType<PdfViewerProps>;
}
