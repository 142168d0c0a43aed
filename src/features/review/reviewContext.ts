import { createContext, useContext } from 'react';

import type { Direction } from '../../domain/languages';
import type { DocumentMatch } from '../../storage/documentSearchRepository';
import type { DocumentRecord } from '../../storage/schema/documents';
import type { TranslationRecord } from '../../storage/schema/translations';
import type { EditorStore } from './editorStore';

export type ReviewMode = 'original' | 'translated' | 'bilingual';

export type BlockSide = DocumentMatch['side'];

/** What every row of the list needs. */
export interface Review {
  document: DocumentRecord;
  translation: TranslationRecord;
  editor: EditorStore;
  mode: ReviewMode;
  /** For text without letters, and for the order of table columns. */
  directions: Record<BlockSide, Direction>;
  matches: DocumentMatch[] | undefined;
  activeMatch: DocumentMatch | null;
  editBlock(blockId: string): void;
}

export const ReviewContext = createContext<Review | null>(null);

export function useReview(): Review {
  const review = useContext(ReviewContext);
  if (!review) throw new Error('useReview was called outside ReviewContext');
  return review;
}
