import { applyCorrection } from '../../domain/correction';
import { AppError } from '../../domain/errors';
import { createBlockRecord } from '../../storage/blockRepository';
import { updateDocument } from '../../storage/documentRepository';
import { findPage } from '../../storage/pageRepository';
import {
  deleteBlockTranslations,
  findBlock,
  updateBlock,
} from '../../storage/recognitionRepository';
import type { WorkflowContext } from '../context';

/** Stores the user's text for a block. The same text confirms its numbers and keeps translations. */
export function correctBlock(
  context: WorkflowContext,
  blockId: string,
  text: string,
): Promise<void> {
  return context.database.write(async (session) => {
    const block = await findBlock(session, blockId);
    const page = block && (await findPage(session, block.pageId));
    if (!block || !page) throw new AppError('not_found', `No block has id=${blockId}`);
    const { id, pageId, index } = block;
    const corrected = { ...applyCorrection(block, text), isCorrected: true };
    await updateBlock(session, createBlockRecord(corrected, { id, pageId, index }));
    if (text === block.text) return;
    await deleteBlockTranslations(session, blockId);
    await updateDocument(session, page.documentId, {});
  });
}
