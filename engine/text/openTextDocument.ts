import type { OpenedDocument } from '../document/openedDocument';
import type { EngineRuntime } from '../runtime';

export async function openTextDocument(
  runtime: EngineRuntime,
  bytes: Uint8Array,
  fileName: string,
): Promise<OpenedDocument> {
  throw new Error('openTextDocument is not implemented');
}
