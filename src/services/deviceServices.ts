import type { Direction } from '../domain/languages';

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface NetworkMonitor {
  isOnline(): boolean;
  subscribe(listener: () => void): () => void;
}

export interface HeicDecoder {
  /** Returns the upright image as PNG. Rejects with `damaged_file`. */
  convertToPng(bytes: Uint8Array): Promise<Uint8Array>;
}

/** A file outside the app's storage. Its size is known before it is read. */
export interface ExternalFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the temporary copy that the system made for the app, if there is one. */
  release(): void;
}

/** Each method resolves to an empty list if the user cancels. */
export interface FilePicker {
  pickFiles(): Promise<ExternalFile[]>;
  pickPhotos(): Promise<ExternalFile[]>;
}

export interface IncomingFiles {
  /** Delivers files from the share menu and "Open with", including those that launched the app. */
  subscribe(listener: (files: ExternalFile[]) => void): () => void;
}

/** A file in the `FileStore`. The last segment of `path` is the name that the user sees. */
export interface OutgoingFile {
  path: string;
  mimeType: string;
}

export interface FileSharing {
  shareFile(file: OutgoingFile): Promise<void>;
  /** Asks for a directory and copies the files there. Rejects with `cancelled`. */
  saveToFiles(files: OutgoingFile[]): Promise<void>;
  /** Rejects with `permission_denied`. */
  saveToPhotos(files: OutgoingFile[]): Promise<void>;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
  /** The user's languages as BCP 47 tags, the preferred one first. */
  getLanguageTags(): string[];
}

export interface LayoutDirection {
  /** Fixed for the lifetime of the JavaScript runtime. */
  current: Direction;
  /** Stores `direction` and reloads the app. */
  changeDirection(direction: Direction): Promise<void>;
}

export interface PdfViewerProps {
  /** A path in the `FileStore`. */
  path: string;
  onError(error: unknown): void;
}
