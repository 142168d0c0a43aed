import { execFileSync } from 'node:child_process';

export interface FilePayload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function createFilePayload(name: string, content: Uint8Array): FilePayload {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

export function createEncryptedPdf(inputPath: string, password: string): Buffer {
  return execFileSync('qpdf', ['--encrypt', password, 'owner', '256', '--', inputPath, '-']);
}
