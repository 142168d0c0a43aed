import type { DocumentHandle } from '../../src/domain/engine/documentApi';
import { AppError } from '../../src/domain/errors';
import type { OpenedDocument } from './openedDocument';

export class DocumentStore {
  private readonly documents = new Map<DocumentHandle, OpenedDocument>();
  /** Random, so that a handle from before a restart never names another document. */
  private readonly handlePrefix = Math.random().toString(36).slice(2);
  private handleCount = 0;

  addDocument(document: OpenedDocument): DocumentHandle {
    const handle = `${this.handlePrefix}-${this.handleCount++}`;
    this.documents.set(handle, document);
    return handle;
  }

  getDocument(handle: DocumentHandle): OpenedDocument {
    const document = this.documents.get(handle);
    if (!document) throw new AppError('engine_restarted', `No open document has handle=${handle}`);
    return document;
  }

  closeDocument(handle: DocumentHandle): void {
    this.documents.get(handle)?.close?.();
    this.documents.delete(handle);
  }
}
