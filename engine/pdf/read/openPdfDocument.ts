import type { OpenedDocument } from '../../document/openedDocument';
import type { EngineRuntime } from '../../runtime';

export async function openPdfDocument(
  runtime: EngineRuntime,
  bytes: Uint8Array,
  password?: string,
): Promise<OpenedDocument> {
  throw new Error('openPdfDocument is not implemented');
}
