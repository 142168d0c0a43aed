import { detectFileSignature } from '../../src/domain/fileSignature';
import { AppError } from '../../src/domain/errors';
import { openOfficeDocument, rejectCompoundFile } from '../office/openOfficeDocument';
import { openPdfDocument } from '../pdf/read/openPdfDocument';
import type { EngineRuntime } from '../runtime';
import { openTextDocument } from '../text/openTextDocument';
import { openTiffDocument } from '../tiff/openTiffDocument';
import type { OpenedDocument } from './openedDocument';

export async function openDocument(
  runtime: EngineRuntime,
  bytes: Uint8Array,
  { fileName, password }: { fileName: string; password?: string },
): Promise<OpenedDocument> {
  if (bytes.length === 0) throw new AppError('empty_file', 'The file has 0 bytes');
  const signature = detectFileSignature(bytes);
  switch (signature) {
    case 'pdf':
      return openPdfDocument(runtime, bytes, password);
    case 'zip':
      return openOfficeDocument(runtime, bytes);
    case 'compoundFile':
      return rejectCompoundFile(bytes);
    case 'tiff':
      return openTiffDocument(runtime, bytes);
    case null:
      return openTextDocument(runtime, bytes, fileName);
    default:
      throw new AppError('unsupported_type', `signature=${signature} is a photo, not a document`);
  }
}
