/** Results reach a document through the memory: they are stored by markup, then applied to blocks. */
import { isSegmentInRange, type PageRange } from '../../domain/segments/requestPlan';
import {
  assembleTranslation,
  checkSegmentValues,
  createSegments,
  type Segment,
  type TranslationMemory,
} from '../../domain/segments/segments';
import type { Session } from '../../storage/database';
import type { TranslationRecord } from '../../storage/schema/translations';
import {
  addMemoryEntries,
  listMemoryEntries,
  type MemoryEntry,
} from '../../storage/translationMemoryRepository';
import {
  addTranslatedBlocks,
  createTranslatedBlockRecord,
  listSourceBlocks,
  listTranslatedBlockIds,
  type StoredSourceBlock,
} from '../../storage/translationRepository';
import { getLanguagePair } from './translationSettings';

export type StoredSegment = Segment<StoredSourceBlock>;

/** The pages that the user chose, and the pages that hold their paragraphs whole. */
export interface AppliedRange {
  range: PageRange;
  coveringRange: PageRange;
}

function listMarkups(segments: StoredSegment[]): string[] {
  return segments.flatMap(({ markup, pieces }) => [markup, ...pieces.map((piece) => piece.markup)]);
}

function createMemory(entries: MemoryEntry[]): TranslationMemory {
  return new Map(entries.map((entry) => [entry.sourceMarkup, entry.targetMarkup]));
}

export async function loadMemory(
  session: Session,
  settingsKey: string,
  segments: StoredSegment[],
): Promise<TranslationMemory> {
  return createMemory(await listMemoryEntries(session, settingsKey, listMarkups(segments)));
}

export async function selectUntranslatedSegments(
  session: Session,
  translationId: string,
  segments: StoredSegment[],
): Promise<StoredSegment[]> {
  const translatedIds = await listTranslatedBlockIds(session, translationId);
  return segments.filter(({ blocks }) => blocks.some((block) => !translatedIds.has(block.id)));
}

/** Gives each untranslated block in the range the translation that the memory holds for it. */
export async function applyMemory(
  session: Session,
  translation: TranslationRecord,
  { range, coveringRange }: AppliedRange,
): Promise<void> {
  const { id: translationId, documentId, settingsKey, targetLang } = translation;
  const sourceBlocks = await listSourceBlocks(session, documentId, coveringRange);
  const segments = await selectUntranslatedSegments(
    session,
    translationId,
    createSegments(sourceBlocks).filter((segment) => isSegmentInRange(segment, range)),
  );
  const entries = await listMemoryEntries(session, settingsKey, listMarkups(segments));
  const memory = createMemory(entries);

  const records = segments.flatMap((segment) => {
    const texts = assembleTranslation(segment, memory, targetLang);
    if (!texts) return [];
    const warnings = checkSegmentValues(
      segment.blocks.map((block) => block.text),
      texts.map(({ text }) => text),
      getLanguagePair(translation),
    );
    return segment.blocks.map(({ id: blockId }, index) =>
      createTranslatedBlockRecord({ translationId, blockId }, texts[index], warnings[index], false),
    );
  });
  await addTranslatedBlocks(session, records);
  // The copies outlive the document that the entries came from. The highest priority goes first.
  await addMemoryEntries(session, translationId, entries.reverse());
}
