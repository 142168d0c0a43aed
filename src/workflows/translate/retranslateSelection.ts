import type { TextRange } from '../../domain/search';
import { AppError } from '../../domain/errors';
import type { RichText } from '../../domain/richText';
import { joinBlocks } from '../../domain/segments/continuations';
import { estimateTranslation } from '../../domain/segments/estimate';
import { unmaskTranslation } from '../../domain/segments/masking';
import {
  getSelectionContext,
  maskSelection,
  replaceSelection,
} from '../../domain/segments/selection';
import type { TranslationMode } from '../../domain/translations';
import type { Session } from '../../storage/database';
import { getGlossary } from '../../storage/glossaryRepository';
import { insertUniqueJob, sumTranslationCharges } from '../../storage/jobRepository';
import type { TranslationRecord } from '../../storage/schema/translations';
import {
  findTranslatedBlocks,
  getTranslation,
  updateTranslation,
} from '../../storage/translationRepository';
import type { WorkflowContext } from '../context';
import { getSubmissionFields, selectMissingResults, type JobHandler } from '../jobs/jobHandler';
import { assertJobDone, resumeJobs, runJob } from '../jobs/jobRunner';
import { storeTranslationEdits, type TranslatedBlockId } from './editTranslation';
import { loadParagraphs } from './storedParagraphs';
import { getLanguagePair, getSettingsFields, type TranslationContent } from './translationSettings';

export interface RetranslationOrder extends TranslatedBlockId {
  /** Offsets into the stored translation of the block. */
  selection: TextRange;
  /** The custom mode uses the translation's instructions and glossary. */
  mode: TranslationMode;
}

interface RetranslationRequest extends TranslatedBlockId {
  selection: TextRange;
  previousText: RichText;
  content: TranslationContent;
}

const ITEM_ID = 'selection';

/** Returns the cost in operations: 0 for a selection without letters, which cannot be sent. */
export function estimateRetranslation(
  translation: TranslationRecord,
  translatedText: RichText,
  selection: TextRange,
): number {
  const { sourceLanguage, targetLanguage } = getLanguagePair(translation);
  const { piece } = maskSelection(translatedText, selection);
  return estimateTranslation([piece], sourceLanguage, targetLanguage).operationCount;
}

/** Returns the block's translation, or null if it has changed since the request: an edit wins. */
async function findUnchangedText(
  session: Session,
  { translationId, blockId, previousText }: RetranslationRequest,
): Promise<RichText | null> {
  const [record] = await findTranslatedBlocks(session, translationId, [blockId]);
  return record?.text === previousText.text ? record : null;
}

const retranslationHandler: JobHandler<RetranslationRequest> = {
  kind: 'retranslation',
  async submit(context, job) {
    // After a lost connection, the result could be paid for and then dropped.
    if (!(await context.database.read((session) => findUnchangedText(session, job.request)))) {
      throw new AppError('cancelled', `blockId=${job.request.blockId} has changed`);
    }
    return context.api.submitTranslation({ ...job.request.content, ...getSubmissionFields(job) });
  },
  async storeResults(context, job, response) {
    const [result] = selectMissingResults(
      job,
      response.chunks.flatMap((chunk) => chunk.blocks),
    );
    if (!result) return [];
    const { translationId, blockId, previousText } = job.request;
    const { piece, selection } = maskSelection(previousText, job.request.selection);
    await context.database.write(async (session) => {
      const current = await findUnchangedText(session, job.request);
      if (!current) return;
      const text = replaceSelection(current, selection, unmaskTranslation(piece, result.text));
      await storeTranslationEdits(session, translationId, new Map([[blockId, text]]));
    });
    return [ITEM_ID];
  },
  async onChange(session, { request: { translationId } }) {
    const opsCharged = await sumTranslationCharges(session, translationId);
    await updateTranslation(session, translationId, { opsCharged });
  },
};

function createRetranslationJob(
  context: WorkflowContext,
  order: RetranslationOrder,
): Promise<string> {
  const { translationId, blockId, selection, mode } = order;
  return context.database.write(async (session) => {
    const translation = await getTranslation(session, translationId);
    const [{ sources, records }] = await loadParagraphs(session, translation, [blockId]);
    const blockIndex = sources.findIndex(({ id }) => id === blockId);
    const record = records[blockIndex];
    if (!record) throw new AppError('not_found', `blockId=${blockId} has no translation`);
    const previousText = { text: record.text, codes: record.codes };
    const sourceText = joinBlocks(sources).text;
    const { customInstructions, glossaryId } = translation;
    const glossary = glossaryId ? await getGlossary(session, glossaryId) : null;
    const settings = { ...getLanguagePair(translation), mode, customInstructions, glossary };
    const { markup } = maskSelection(previousText, selection).piece;
    const content: TranslationContent = {
      ...getSettingsFields(settings, sourceText),
      blocks: [{ id: ITEM_ID, kind: sources[blockIndex].kind, text: markup }],
      context: getSelectionContext(sourceText, record.text, selection),
    };
    const request: RetranslationRequest = {
      translationId,
      blockId,
      selection,
      previousText,
      content,
    };
    return insertUniqueJob(session, {
      id: context.createId(),
      kind: 'retranslation',
      documentId: translation.documentId,
      translationId,
      request,
      maxOpsCharged: estimateRetranslation(translation, previousText, selection),
      missingItemIds: [ITEM_ID],
    });
  });
}

/** Replaces the selection with a new translation of it, and resolves once that is stored. */
export async function retranslateSelection(
  context: WorkflowContext,
  order: RetranslationOrder,
): Promise<void> {
  const jobId = await createRetranslationJob(context, order);
  assertJobDone(await runJob(context, retranslationHandler, jobId));
}

export function resumeRetranslations(context: WorkflowContext): Promise<void> {
  return resumeJobs(context, retranslationHandler);
}
