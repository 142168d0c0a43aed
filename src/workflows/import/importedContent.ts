import type { BlockRecord, NewDocument, NewPage } from '../../storage/schema/documents';

/** The rows of a document whose files are stored, but which is not in the database yet. */
export interface ImportedContent {
  document: Pick<
    NewDocument,
    'sourceKind' | 'sourceFilePath' | 'pageCount' | 'sizeBytes' | 'hasTrackedChanges'
  >;
  pages: NewPage[];
  blocks: BlockRecord[];
}

export interface ImportProgress {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}
