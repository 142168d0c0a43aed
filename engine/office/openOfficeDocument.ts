import type { OpenedDocument } from '../document/openedDocument';
import type { EngineRuntime } from '../runtime';

export async function openOfficeDocument(
  runtime: EngineRuntime,
  bytes: Uint8Array,
): Promise<OpenedDocument> {
  throw new Error('openOfficeDocument is not implemented');
}
export function rejectCompoundFile(bytes: Uint8Array): never {
  throw new Error('rejectCompoundFile is not implemented');
}
