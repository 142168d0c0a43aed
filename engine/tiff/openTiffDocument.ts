import type { OpenedDocument } from '../document/openedDocument';
import type { EngineRuntime } from '../runtime';

export async function openTiffDocument(
  runtime: EngineRuntime,
  bytes: Uint8Array,
): Promise<OpenedDocument> {
  throw new Error('openTiffDocument is not implemented');
}
