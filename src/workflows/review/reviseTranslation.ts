/** The changes that Review makes. Each returns a `Revision`, which `undoRevision` reverts. */
import { AppError } from '../../domain/errors';
import type { RichText } from '../../domain/richText';
import { applyEdits, removeEmptySpans } from '../../domain/richTextEditing';
import { adaptCase, findExactMatches, type TextRange } from '../../domain/search';
import type { ValueWarning } from '../../domain/translations';
import { restoreOriginalValue } from '../../domain/warningResolution';
import type { Session } from '../../storage/database';
import { findBlock } from '../../storage/recognitionRepository';
import { listMatchingBlockIds } from '../../storage/reviewRepository';
import type { TranslatedBlockRecord } from '../../storage/schema/translations';
import {
  createTranslatedBlockRecord,
  findTranslatedBlocks,
  replaceTranslatedBlocks,
} from '../../storage/translationRepository';
import type { WorkflowContext } from '../context';
import { mapInSlices } from '../mapInSlices';
import { storeTranslationEdits, type TranslatedBlockId } from '../translate/editTranslation';
import { retranslateSelection, type RetranslationOrder } from '../translate/retranslateSelection';

/** The changed blocks as they were before the change. Empty if nothing changed. */
export type Revision = TranslatedBlockRecord[];

export interface Replacement {
  query: string;
  replacementText: string;
}

const REPLACE_SLICE_CHARACTER_COUNT = 30_000;

function isSameText(first: RichText, second: RichText): boolean {
  return first.text === second.text && JSON.stringify(first.codes) === JSON.stringify(second.codes);
}

/** A block that is kept as it is, such as an amount, has no row and reads as its source. */
async function loadRecord(
  session: Session,
  { translationId, blockId }: TranslatedBlockId,
): Promise<TranslatedBlockRecord> {
  const [record] = await findTranslatedBlocks(session, translationId, [blockId]);
  if (record) return record;
  const source = await findBlock(session, blockId);
  if (!source) throw new AppError('not_found', `No block has id=${blockId}`);
  return createTranslatedBlockRecord({ translationId, blockId }, source, [], false);
}

async function reviseText(
  session: Session,
  { translationId, blockId }: TranslatedBlockId,
  createText: (record: TranslatedBlockRecord) => RichText,
): Promise<Revision> {
  const record = await loadRecord(session, { translationId, blockId });
  const editedText = createText(record);
  if (isSameText(editedText, record)) return [];
  await storeTranslationEdits(session, translationId, new Map([[blockId, editedText]]));
  return [record];
}

/** Finds `warning` among the stored ones, whose offsets an edit may have moved since it was shown. */
function findStoredWarning(
  { warnings }: TranslatedBlockRecord,
  { type, source, target, sourceStart }: ValueWarning,
): ValueWarning | undefined {
  const candidates = warnings.filter(
    (warning) => warning.type === type && warning.source === source && warning.target === target,
  );
  return candidates.find((warning) => warning.sourceStart === sourceStart) ?? candidates.at(0);
}

export function saveTypedText(
  { database }: WorkflowContext,
  id: TranslatedBlockId,
  typedText: RichText,
): Promise<Revision> {
  return database.write((session) => reviseText(session, id, () => removeEmptySpans(typedText)));
}

export function applyOriginalValue(
  { database }: WorkflowContext,
  id: TranslatedBlockId,
  warning: ValueWarning,
): Promise<Revision> {
  return database.write((session) =>
    reviseText(session, id, (record) => {
      const storedWarning = findStoredWarning(record, warning);
      return storedWarning ? restoreOriginalValue(record, storedWarning) : record;
    }),
  );
}

export function dismissWarning(
  { database }: WorkflowContext,
  id: TranslatedBlockId,
  warning: ValueWarning,
): Promise<Revision> {
  return database.write(async (session) => {
    const record = await loadRecord(session, id);
    const storedWarning = findStoredWarning(record, warning);
    if (!storedWarning) return [];
    const warnings = record.warnings.filter((other) => other !== storedWarning);
    await replaceTranslatedBlocks(session, [{ ...record, warnings }]);
    return [record];
  });
}

function replaceRanges(
  richText: RichText,
  ranges: TextRange[],
  { query, replacementText }: Replacement,
): RichText {
  const edits = ranges.map(({ start, end }) => ({
    start,
    end,
    insertedText: adaptCase(replacementText, richText.text.slice(start, end), query),
  }));
  return applyEdits(richText, edits);
}

/** Replaces the match at `range`, if the block still has one there. */
export function replaceMatch(
  { database }: WorkflowContext,
  id: TranslatedBlockId,
  range: TextRange,
  replacement: Replacement,
): Promise<Revision> {
  return database.write((session) =>
    reviseText(session, id, (record) => {
      const ranges = findExactMatches(record.text, replacement.query).filter(
        ({ start }) => start === range.start,
      );
      return replaceRanges(record, ranges, replacement);
    }),
  );
}

export function replaceAllMatches(
  { database }: WorkflowContext,
  translationId: string,
  replacement: Replacement,
): Promise<Revision> {
  const { query } = replacement;
  return database.write(async (session) => {
    const blockIds = await listMatchingBlockIds(session, translationId, query);
    const results = await mapInSlices(
      await findTranslatedBlocks(session, translationId, blockIds),
      {
        maxCharacterCount: REPLACE_SLICE_CHARACTER_COUNT,
        countCharacters: ({ text }) => text.length,
      },
      (record) => ({
        record,
        editedText: replaceRanges(record, findExactMatches(record.text, query), replacement),
      }),
    );
    const changes = results.filter(({ record, editedText }) => !isSameText(editedText, record));
    const edits = new Map(changes.map(({ record, editedText }) => [record.blockId, editedText]));
    await storeTranslationEdits(session, translationId, edits);
    return changes.map(({ record }) => record);
  });
}

export async function retranslateWithRevision(
  context: WorkflowContext,
  order: RetranslationOrder,
): Promise<Revision> {
  const record = await context.database.read((session) => loadRecord(session, order));
  await retranslateSelection(context, order);
  return [record];
}

export async function undoRevision(
  { database }: WorkflowContext,
  revision: Revision,
): Promise<void> {
  if (revision.length === 0) return;
  const [{ translationId }] = revision;
  const edits = new Map(revision.map((record) => [record.blockId, record]));
  await database.write(async (session) => {
    // A dismissed warning changed no text, so its undo must not enter the translation memory.
    for (const current of await findTranslatedBlocks(session, translationId, [...edits.keys()])) {
      if (isSameText(current, edits.get(current.blockId)!)) edits.delete(current.blockId);
    }
    // The edits restore the translation memory; the rows then get their own warnings back.
    await storeTranslationEdits(session, translationId, edits);
    await replaceTranslatedBlocks(session, revision);
  });
}
