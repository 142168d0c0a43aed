/** Results reach a document through the memory: they are stored by markup, then applied to blocks. */
import { isSegmentInRange, type PageRange } from '../../domain/segments/requestPlan';
import type { Segment, TranslationMemory } from '../../domain/segments/segments';
import type { Session } from '../../storage/database';
import type { TranslationRecord } from '../../storage/schema/translations';
import {
  addMemoryEntries,
  listMemoryEntries,
  type MemoryEntry,
} from '../../storage/translationMemoryRepository';
import {
  createTranslatedBlockRecord,
  listSourceBlocks,
  listTranslatedBlockIds,
  storeModelTranslations,
  type StoredSourceBlock,
} from '../../storage/translationRepository';
import { createSegmentsInSlices, translateFromMemory } from './slicedSegments';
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

export async function listSegments(
  session: Session,
  documentId: string,
  range?: PageRange,
): Promise<StoredSegment[]> {
  return createSegmentsInSlices(await listSourceBlocks(session, documentId, range));
}

export async function listUntranslatedSegments(
  session: Session,
  translation: TranslationRecord,
  { range, coveringRange }: AppliedRange,
): Promise<StoredSegment[]> {
  const segments = await listSegments(session, translation.documentId, coveringRange);
  const segmentsInRange = segments.filter((segment) => isSegmentInRange(segment, range));
  return selectUntranslatedSegments(session, translation.id, segmentsInRange);
}

/** Gives each untranslated paragraph in the range the translation that the memory holds for it. */
export async function applyMemory(
  session: Session,
  translation: TranslationRecord,
  appliedRange: AppliedRange,
): Promise<void> {
  const { id: translationId, settingsKey } = translation;
  const segments = await listUntranslatedSegments(session, translation, appliedRange);
  const entries = await listMemoryEntries(session, settingsKey, listMarkups(segments));
  const languages = getLanguagePair(translation);
  const results = await translateFromMemory(segments, createMemory(entries), languages);
  await storeModelTranslations(
    session,
    results.map(({ block, text, warnings }) =>
      createTranslatedBlockRecord({ translationId, blockId: block.id }, text, warnings, false),
    ),
  );
  // The copies outlive the document that the entries came from. The highest priority goes first.
  await addMemoryEntries(session, translationId, entries.reverse());
}
