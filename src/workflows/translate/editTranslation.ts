import { formatMarkup } from '../../domain/markup';
import type { RichText } from '../../domain/richText';
import { joinBlocks, joinTranslations } from '../../domain/segments/continuations';
import { checkSegmentValues } from '../../domain/segments/segments';
import { createPlainText } from '../../domain/segments/sliceRichText';
import type { ValueWarning } from '../../domain/translations';
import type { Session } from '../../storage/database';
import { updateDocument } from '../../storage/documentRepository';
import type { TranslatedBlockRecord, TranslationRecord } from '../../storage/schema/translations';
import { replaceMemoryEntries, type MemoryEntry } from '../../storage/translationMemoryRepository';
import {
  createTranslatedBlockRecord,
  getTranslation,
  replaceTranslatedBlocks,
} from '../../storage/translationRepository';
import { mapInSlices } from '../mapInSlices';
import { loadParagraphs, type Paragraph } from './storedParagraphs';
import { getLanguagePair } from './translationSettings';

export interface TranslatedBlockId {
  translationId: string;
  blockId: string;
}

/** The user's wording, by block id. */
export type TranslationEdits = Map<string, RichText>;

interface EditedParagraph {
  records: TranslatedBlockRecord[];
  /** Null while a block of the paragraph has no translation. */
  memoryEntry: MemoryEntry | null;
}

/** An edited paragraph is checked twice, with its stored text and with its new one. */
const SLICE_CHARACTER_COUNT = 8000;

function getWarningKey({ type, source, target }: ValueWarning): string {
  return JSON.stringify([type, source, target]);
}

/** Checks `texts`, leaving out the warnings that the stored text has and the user dismissed. */
function recheckValues(
  translation: TranslationRecord,
  { sources, records }: Paragraph,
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

function editParagraph(
  translation: TranslationRecord,
  paragraph: Paragraph,
  edits: TranslationEdits,
): EditedParagraph {
  const { sources } = paragraph;
  const texts = sources.map(
    ({ id }, index) => edits.get(id) ?? paragraph.records[index] ?? createPlainText(''),
  );
  const warnings = recheckValues(translation, paragraph, texts);
  const records = sources.flatMap(({ id: blockId }, index) => {
    const identity = { translationId: translation.id, blockId };
    if (edits.has(blockId))
      return createTranslatedBlockRecord(identity, texts[index], warnings[index], true);
    const record = paragraph.records[index];
    return record ? { ...record, warnings: warnings[index] } : [];
  });
  if (records.length < sources.length) return { records, memoryEntry: null };
  const memoryEntry = {
    sourceMarkup: formatMarkup(joinBlocks(sources)),
    targetMarkup: formatMarkup(joinTranslations(sources, texts, translation.targetLang)),
    isEdited: true,
    updatedAt: new Date().toISOString(),
  };
  return { records, memoryEntry };
}

/** Stores `edits`, checks their values again and adds them to the translation memory. */
export async function storeTranslationEdits(
  session: Session,
  translationId: string,
  edits: TranslationEdits,
): Promise<void> {
  if (edits.size === 0) return;
  const translation = await getTranslation(session, translationId);
  const results = await mapInSlices(
    await loadParagraphs(session, translation, [...edits.keys()]),
    {
      maxCharacterCount: SLICE_CHARACTER_COUNT,
      countCharacters: ({ sources }) => sources.reduce((sum, { text }) => sum + text.length, 0),
    },
    (paragraph) => editParagraph(translation, paragraph, edits),
  );
  await replaceTranslatedBlocks(
    session,
    results.flatMap(({ records }) => records),
  );
  await replaceMemoryEntries(
    session,
    translationId,
    results.flatMap(({ memoryEntry }) => memoryEntry ?? []),
  );
  await updateDocument(session, translation.documentId, {});
}
