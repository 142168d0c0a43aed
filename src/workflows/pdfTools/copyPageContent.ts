/** Makes recognized text and translations follow their pages into a tool's result. */
import { AppError } from '../../domain/errors';
import { rotateSize } from '../../domain/geometry';
import { rotateBlock, rotateLayout } from '../../domain/rotateContent';
import type { Session } from '../../storage/database';
import { copyPageBlocks, createTranslationCopy } from '../../storage/pageCopy';
import { findPage, insertPages } from '../../storage/pageRepository';
import type { BlockRecord, NewPage, PageRecord } from '../../storage/schema/documents';
import type { TranslatedBlockRecord, TranslationRecord } from '../../storage/schema/translations';
import {
  deleteTranslation,
  hasTranslatedBlocks,
  insertTranslation,
  listTranslations,
  updateTranslation,
} from '../../storage/translationRepository';
import type { WorkflowContext } from '../context';
import { findCutParagraphs, trimCutTranslation } from './cutParagraphs';
import type { EditedPage } from './editedPdf';

type PageContentColumns = Pick<
  NewPage,
  'layout' | 'recognitionStatus' | 'recognitionSettings' | 'isTextLayerUnread'
>;

export interface CopiedContent {
  hasPendingPages: boolean;
  hasTranslations: boolean;
}

interface TranslationCopies {
  /** The id of each translation's copy, by the original's id. */
  copyIds: Map<string, string>;
  originals: Map<string, TranslationRecord>;
  /** The copies that lack a paragraph which the original has. */
  incompleteIds: Set<string>;
}

function joinTranslationRecords(
  copy: TranslationRecord,
  next: TranslationRecord,
): TranslationRecord {
  return {
    ...copy,
    sourceLang: copy.sourceLang === next.sourceLang ? copy.sourceLang : 'auto',
    status: copy.status === next.status ? copy.status : 'partial',
  };
}

/**
 * Inserts a copy of each translation. The newest translations of the sources into one
 * language become one translation, and so do the second newest.
 */
async function copyTranslations(
  { createId }: WorkflowContext,
  session: Session,
  sourceIds: Iterable<string>,
  documentId: string,
): Promise<TranslationCopies> {
  const copies = new Map<string, TranslationRecord>();
  const copyIds = new Map<string, string>();
  const originals = new Map<string, TranslationRecord>();
  for (const sourceId of sourceIds) {
    const translations = await listTranslations(session, sourceId);
    for (const translation of translations) {
      const { id, targetLang } = translation;
      const rank = translations
        .filter((other) => other.targetLang === targetLang)
        .indexOf(translation);
      const key = `${targetLang} ${rank}`;
      const copy = copies.get(key) ?? createTranslationCopy(translation, createId(), documentId);
      copies.set(key, joinTranslationRecords(copy, translation));
      originals.set(id, translation);
      copyIds.set(id, copy.id);
    }
  }
  for (const copy of copies.values()) await insertTranslation(session, copy);
  return { copyIds, originals, incompleteIds: new Set() };
}

/** `keptTexts` is the result of `findCutParagraphs`. Adds to `incompleteIds` for a dropped row. */
function selectTranslatedBlocks(
  rows: TranslatedBlockRecord[],
  keptTexts: Map<string, string>,
  { copyIds, originals, incompleteIds }: TranslationCopies,
): TranslatedBlockRecord[] {
  return rows.flatMap((row) => {
    const keptText = keptTexts.get(row.blockId);
    if (keptText === undefined) return row;
    const trimmedRow = trimCutTranslation(row, keptText, originals.get(row.translationId)!);
    if (!trimmedRow) incompleteIds.add(copyIds.get(row.translationId)!);
    return trimmedRow ?? [];
  });
}

/** Returns the indexes of the pages that the result has, by the id of their document. */
function groupPageIndexes(pages: EditedPage[]): Map<string, Set<number>> {
  const indexes = new Map<string, Set<number>>();
  for (const { documentId, index } of pages.map(({ source }) => source))
    indexes.set(documentId, (indexes.get(documentId) ?? new Set<number>()).add(index));
  return indexes;
}

/** A translation of pages that were all left out has no blocks. Returns true if another remains. */
async function deleteEmptyTranslations(
  session: Session,
  translationIds: Set<string>,
): Promise<boolean> {
  let hasTranslations = false;
  for (const id of translationIds) {
    if (await hasTranslatedBlocks(session, id)) hasTranslations = true;
    else await deleteTranslation(session, id);
  }
  return hasTranslations;
}

function describeContent(
  { layout, recognitionStatus, recognitionSettings, isTextLayerUnread }: PageRecord,
  { source, rotation, imageBox }: EditedPage,
): PageContentColumns {
  const graphics = [...(layout?.graphics ?? []), ...(imageBox ? [imageBox] : [])];
  return {
    layout: layout && rotateLayout({ ...layout, graphics }, source, rotation),
    recognitionStatus,
    recognitionSettings,
    isTextLayerUnread,
  };
}

/** Only the first body block of a page can continue the page before it. */
function createBlockTransform(
  { source, rotation }: EditedPage,
  previous: PageRecord | undefined,
): (block: BlockRecord) => BlockRecord {
  let isAfterGap =
    previous?.documentId !== source.documentId || previous.index !== source.index - 1;
  return (block) => {
    const continuesPrevious = block.continuesPrevious && !isAfterGap;
    if (block.kind !== 'header' && block.kind !== 'footer') isAfterGap = false;
    return { ...rotateBlock(block, source, rotation), continuesPrevious };
  };
}

/** Inserts the pages of the inserted document `documentId`, with their blocks and translations. */
export async function copyPageContent(
  context: WorkflowContext,
  session: Session,
  documentId: string,
  pages: EditedPage[],
): Promise<CopiedContent> {
  const { createId } = context;
  const keptIndexes = groupPageIndexes(pages);
  const copies = await copyTranslations(context, session, keptIndexes.keys(), documentId);
  const translationIds = copies.copyIds;
  let hasPendingPages = false;
  for (const [index, page] of pages.entries()) {
    const { source, rotation } = page;
    const current = await findPage(session, source.id);
    if (!current) throw new AppError('not_found', `No page has id=${source.id}`);
    // OCR may have turned a scanned page upright since the PDF was made from its earlier image.
    const hasSameImage = current.imagePath === source.imagePath;
    const content = hasSameImage
      ? describeContent(current, page)
      : { recognitionStatus: 'pending' as const };
    const id = createId();
    await insertPages(session, [
      { id, documentId, index, ...rotateSize(source, rotation), ...content },
    ]);
    hasPendingPages ||= content.recognitionStatus === 'pending';
    if (!hasSameImage) continue;
    const keptTexts = await findCutParagraphs(session, source, keptIndexes.get(source.documentId)!);
    await copyPageBlocks(session, {
      sourcePageId: source.id,
      targetPageId: id,
      translationIds,
      createId,
      transformBlock: createBlockTransform(page, pages[index - 1]?.source),
      selectTranslations: (rows) => selectTranslatedBlocks(rows, keptTexts, copies),
    });
  }
  for (const id of copies.incompleteIds)
    await updateTranslation(session, id, { status: 'partial' });
  const hasTranslations = await deleteEmptyTranslations(session, new Set(translationIds.values()));
  return { hasPendingPages, hasTranslations };
}
