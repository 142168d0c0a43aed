import { AppError } from '../../domain/errors';
import { formatMarkup } from '../../domain/markup';
import type { RichText } from '../../domain/richText';
import {
  groupContinuedBlocks,
  joinBlocks,
  joinTranslations,
} from '../../domain/segments/continuations';
import { checkSegmentValues } from '../../domain/segments/segments';
import { createPlainText } from '../../domain/segments/sliceRichText';
import type { ValueWarning } from '../../domain/translations';
import type { Session } from '../../storage/database';
import { updateDocument } from '../../storage/documentRepository';
import type { TranslatedBlockRecord, TranslationRecord } from '../../storage/schema/translations';
import { replaceMemoryEntry } from '../../storage/translationMemoryRepository';
import {
  createTranslatedBlockRecord,
  findTranslatedBlocks,
  getSourceBlock,
  getTranslation,
  listSourceBlocks,
  replaceTranslatedBlock,
  type StoredSourceBlock,
} from '../../storage/translationRepository';
import type { WorkflowContext } from '../context';
import { getLanguagePair } from './translationSettings';

export interface TranslatedBlockId {
  translationId: string;
  blockId: string;
}

/** A block with the blocks that it continues and that continue it. */
interface Paragraph {
  translation: TranslationRecord;
  sources: StoredSourceBlock[];
  /** In the order of `sources`. */
  records: (TranslatedBlockRecord | undefined)[];
  blockIndex: number;
}

/** How many pages on either side of a block are searched for the rest of its paragraph. */
const PARAGRAPH_PAGE_RADIUS = 2;

async function listNearbyBlocks(
  session: Session,
  documentId: string,
  blockId: string,
): Promise<StoredSourceBlock[]> {
  const block = await getSourceBlock(session, blockId);
  // A cell is never continued, and its sheet can hold many thousands of others.
  if (block.kind === 'table_cell') return [block];
  return listSourceBlocks(session, documentId, {
    firstPageIndex: block.pageIndex - PARAGRAPH_PAGE_RADIUS,
    lastPageIndex: block.pageIndex + PARAGRAPH_PAGE_RADIUS,
  });
}

export async function loadParagraph(
  session: Session,
  { translationId, blockId }: TranslatedBlockId,
): Promise<Paragraph> {
  const translation = await getTranslation(session, translationId);
  const blocks = await listNearbyBlocks(session, translation.documentId, blockId);
  const sources = groupContinuedBlocks(blocks).find((group) =>
    group.some(({ id }) => id === blockId),
  );
  if (!sources) {
    throw new AppError('not_found', `translationId=${translationId} has no blockId=${blockId}`);
  }
  const blockIds = sources.map(({ id }) => id);
  const rows = await findTranslatedBlocks(session, translationId, blockIds);
  const records = blockIds.map((id) => rows.find((row) => row.blockId === id));
  return { translation, sources, records, blockIndex: blockIds.indexOf(blockId) };
}

function getWarningKey({ type, source, target }: ValueWarning): string {
  return JSON.stringify([type, source, target]);
}

/** Checks `texts`, leaving out the warnings that the stored text has and the user dismissed. */
function recheckValues(
  { translation, sources, records }: Paragraph,
  texts: RichText[],
): ValueWarning[][] {
  const sourceTexts = sources.map((source) => source.text);
  const languages = getLanguagePair(translation);
  const openKeys = records.flatMap((record) => record?.warnings.map(getWarningKey) ?? []);
  const storedWarnings = records.every(Boolean)
    ? checkSegmentValues(
        sourceTexts,
        records.map((record) => record?.text ?? ''),
        languages,
      )
    : [];
  const dismissedKeys = storedWarnings
    .flat()
    .map(getWarningKey)
    .filter((key) => !openKeys.includes(key));
  return checkSegmentValues(
    sourceTexts,
    texts.map(({ text }) => text),
    languages,
  ).map((warnings) =>
    warnings.filter((warning) => !dismissedKeys.includes(getWarningKey(warning))),
  );
}

/** Stores the user's wording of a block, checks its values again and remembers it. */
export async function storeTranslationEdit(
  session: Session,
  id: TranslatedBlockId,
  editedText: RichText,
): Promise<void> {
  const paragraph = await loadParagraph(session, id);
  const { translation, sources, records, blockIndex } = paragraph;
  const texts = records.map((record, index) =>
    index === blockIndex ? editedText : (record ?? createPlainText('')),
  );
  const warnings = recheckValues(paragraph, texts);
  for (const [index, record] of records.entries()) {
    if (index === blockIndex) {
      await replaceTranslatedBlock(
        session,
        createTranslatedBlockRecord(id, editedText, warnings[index], true),
      );
    } else if (record) {
      await replaceTranslatedBlock(session, { ...record, warnings: warnings[index] });
    }
  }
  await updateDocument(session, translation.documentId, {});

  const isComplete = records.every((record, index) => record || index === blockIndex);
  if (!isComplete) return;
  await replaceMemoryEntry(session, translation.id, {
    sourceMarkup: formatMarkup(joinBlocks(sources)),
    targetMarkup: formatMarkup(joinTranslations(sources, texts, translation.targetLang)),
    isEdited: true,
    updatedAt: new Date().toISOString(),
  });
}

export function saveTranslationEdit(
  context: WorkflowContext,
  { translationId, blockId }: TranslatedBlockId,
  editedText: RichText,
): Promise<void> {
  return context.database.write((session) =>
    storeTranslationEdit(session, { translationId, blockId }, editedText),
  );
}
