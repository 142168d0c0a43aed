export interface StoredFile {
  path: string;
  sizeBytes: number;
  /** Milliseconds since the epoch. */
  modifiedAt: number;
}

/** The app's private files. Paths are relative, because the iOS container moves between launches. */
export interface FileStore {
  /** Rejects with `not_found`. */
  readFile(path: string): Promise<Uint8Array>;
  /** Writes the whole file or nothing, creating its directories. Rejects with `storage_full`. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Lists the files under `directory`, at any depth. */
  listFiles(directory: string): Promise<StoredFile[]>;
  /** Returns an address that images, the PDF viewer and the share sheet can load. */
  getUri(path: string): Promise<string>;
}

export const DOCUMENTS_DIRECTORY = 'documents';
export const SIGNATURES_DIRECTORY = 'signatures';
/** Renderings that can be made again, such as thumbnails. */
export const CACHE_DIRECTORY = 'cache';
/** Emptied after each launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

export const CONTENT_DIRECTORIES = [
  DOCUMENTS_DIRECTORY,
  SIGNATURES_DIRECTORY,
  CACHE_DIRECTORY,
  TEMPORARY_DIRECTORY,
];

export function getDocumentDirectory(documentId: string): string {
  return `${DOCUMENTS_DIRECTORY}/${documentId}`;
}

export function getDocumentCacheDirectory(documentId: string): string {
  return `${CACHE_DIRECTORY}/${documentId}`;
}

export function getDocumentTemporaryDirectory(documentId: string): string {
  return `${TEMPORARY_DIRECTORY}/${documentId}`;
}

export function getFileExtension(path: string): string {
  return path.slice(path.lastIndexOf('.') + 1);
}
