import type { Session } from '../../storage/database';
import { listUntranslatedBlocks } from '../../storage/reviewRepository';
import type { TranslationRecord } from '../../storage/schema/translations';
import { needsTranslation } from './reviewItems';

/** A workbook can have tens of thousands of candidates, and the first few usually decide. */
const BATCH_SIZE = 1000;

export async function hasUntranslatedBlocks(
  session: Session,
  translation: Pick<TranslationRecord, 'id' | 'documentId'>,
): Promise<boolean> {
  for (let offset = 0; ; offset += BATCH_SIZE) {
    const blocks = await listUntranslatedBlocks(session, translation, {
      offset,
      limit: BATCH_SIZE,
    });
    if (blocks.some(needsTranslation)) return true;
    if (blocks.length < BATCH_SIZE) return false;
  }
}
