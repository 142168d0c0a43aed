import type { Block, PageContent } from '../../domain/blocks';
import { markPageContinuation } from '../../domain/continuation';
import type { RecognitionStatus } from '../../domain/documents';
import { createBlockRecord, listPageBlocks } from '../../storage/blockRepository';
import type { Session } from '../../storage/database';
import { findDocument, updateDocument } from '../../storage/documentRepository';
import { updatePage } from '../../storage/pageRepository';
import { findPageAt, replacePageBlocks } from '../../storage/recognitionRepository';
import type { PageRecord } from '../../storage/schema/documents';
import type { WorkflowContext } from '../context';
import { mergeBlocks } from './mergeBlocks';

const MAX_TITLE_LENGTH = 80;
const MIN_TITLE_LETTER_COUNT = 2;
const MIN_TITLE_CONFIDENCE = 70;

function findTitle(blocks: Block[]): string | undefined {
  const heading = blocks.find(
    ({ kind, text, confidence }) =>
      kind === 'heading' &&
      text.length <= MAX_TITLE_LENGTH &&
      (text.match(/\p{L}/gu)?.length ?? 0) >= MIN_TITLE_LETTER_COUNT &&
      (confidence ?? 100) >= MIN_TITLE_CONFIDENCE,
  );
  return heading?.text.replace(/\s+/g, ' ');
}

/**
 * Replaces the text of `page` with a new reading, from the device or the cloud. Corrections stay,
 * and so do the translations of blocks whose text is the same.
 */
export async function storePageContent(
  { createId }: Pick<WorkflowContext, 'createId'>,
  session: Session,
  page: PageRecord,
  content: PageContent,
  recognitionStatus: RecognitionStatus,
): Promise<void> {
  const previousPage = await findPageAt(session, page.documentId, page.index - 1);
  const previousBlocks = previousPage ? await listPageBlocks(session, previousPage.id) : [];
  const blocks = mergeBlocks(
    await listPageBlocks(session, page.id),
    markPageContinuation(previousBlocks, content.blocks),
  );
  const records = blocks.map((block, index) =>
    createBlockRecord(block, { id: block.id ?? createId(), pageId: page.id, index }),
  );
  await replacePageBlocks(session, page.id, records);
  const { layout, figures } = content;
  await updatePage(session, page.id, {
    layout,
    figures,
    recognitionStatus,
    recognitionSettings: null,
  });

  const document = await findDocument(session, page.documentId);
  const title = document?.hasDefaultTitle && page.index === 0 ? findTitle(blocks) : undefined;
  await updateDocument(session, page.documentId, title ? { title, hasDefaultTitle: false } : {});
}
