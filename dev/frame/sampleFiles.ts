import type { ExternalFile, IncomingFiles } from '../../src/services/deviceServices';

const listeners = new Set<(files: ExternalFile[]) => void>();

/** Delivers files to the app as if another app had shared them. */
export function shareWithApp(files: ExternalFile[]): void {
  listeners.forEach((listener) => listener(files));
}

export const sampleIncomingFiles: IncomingFiles = {
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
