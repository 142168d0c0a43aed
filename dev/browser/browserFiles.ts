import type {
  ExternalFile,
  FilePicker,
  FileSharing,
  OutgoingFile,
} from '../../src/services/deviceServices';
import { browserFileStore } from './browserFileStore';

function toExternalFile(file: File): ExternalFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    release: () => undefined,
  };
}

function openFileDialog(accept: string): Promise<ExternalFile[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      multiple: true,
      accept,
    });
    input.onchange = () => resolve([...(input.files ?? [])].map(toExternalFile));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  pickFiles: () => openFileDialog(''),
  pickPhotos: () => openFileDialog('image/*,.heic'),
};

async function downloadFiles(files: OutgoingFile[]): Promise<void> {
  for (const { path } of files) {
    const href = await browserFileStore.getUri(path);
    Object.assign(document.createElement('a'), { href, download: path.split('/').pop() }).click();
  }
}

/** Every way out of the app is a download. */
export const browserSharing: FileSharing = {
  shareFile: (file) => downloadFiles([file]),
  saveToFiles: downloadFiles,
  saveToPhotos: downloadFiles,
};
