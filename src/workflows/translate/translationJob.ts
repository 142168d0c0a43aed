import type { DocumentStatus } from '../../domain/documents';
import { getJobStatus, getProgressPercent } from '../../domain/jobs';
import type { TranslationStatus } from '../../domain/translations';
import type { Session } from '../../storage/database';
import { getDocument, updateDocument } from '../../storage/documentRepository';
import { findLatestJob, sumTranslationCharges } from '../../storage/jobRepository';
import type { JobRecord } from '../../storage/schema/jobs';
import { addMemoryEntries } from '../../storage/translationMemoryRepository';
import {
  deleteTranslation,
  getTranslation,
  hasTranslatedBlocks,
  listTranslations,
  updateTranslation,
} from '../../storage/translationRepository';
import { getSubmissionFields, selectMissingResults, type JobHandler } from '../jobs/jobHandler';
import { applyMemory, listUntranslatedSegments, type AppliedRange } from './translationMemory';
import type { TranslationContent } from './translationSettings';

export interface TranslationJobRequest extends AppliedRange {
  translationId: string;
  content: TranslationContent;
}

export async function updateDocumentStatus(session: Session, documentId: string): Promise<void> {
  const document = await getDocument(session, documentId);
  // OCR owns the status until every page is read.
  if (document.status === 'draft') return;
  const statuses = (await listTranslations(session, documentId)).map(({ status }) => status);
  let status: DocumentStatus = 'recognized';
  if (statuses.includes('done') || statuses.includes('partial')) status = 'translated';
  if (statuses.includes('queued') || statuses.includes('running')) status = 'translating';
  if (status !== document.status) await updateDocument(session, documentId, { status });
}

function getTranslationStatus(job: JobRecord, hasBlocks: boolean): TranslationStatus {
  const status = getJobStatus(job);
  if (status === 'running' && job.phase === 'submitting') return 'queued';
  const isInterrupted = job.phase !== 'settled' || job.failureCode === 'interrupted';
  return status === 'partial' && !hasBlocks && !isInterrupted ? 'failed' : status;
}

/** Derives the status of the translation and of its document from the translation's latest job. */
async function updateTranslationStatus(
  session: Session,
  job: JobRecord<TranslationJobRequest>,
): Promise<void> {
  const { translationId } = job.request;
  const latestJob =
    (await findLatestJob(session, 'translation', job.documentId, translationId)) ?? job;
  const hasBlocks = await hasTranslatedBlocks(session, translationId);
  const opsCharged = await sumTranslationCharges(session, translationId);
  const status = getTranslationStatus(latestJob, hasBlocks);
  const isWithdrawn = latestJob.failureCode === 'cancelled' || latestJob.refusal !== null;
  if (status === 'failed' && isWithdrawn && opsCharged === 0) {
    await deleteTranslation(session, translationId);
  } else {
    const progressPercent = getProgressPercent(latestJob);
    await updateTranslation(session, translationId, { status, progressPercent, opsCharged });
  }
  await updateDocumentStatus(session, job.documentId);
}

/** Leaves out the items whose blocks the user has corrected, removed or translated by hand. */
async function listNeededItemIds(
  session: Session,
  { request, missingItemIds }: JobRecord<TranslationJobRequest>,
): Promise<string[]> {
  const translation = await getTranslation(session, request.translationId);
  const segments = await listUntranslatedSegments(session, translation, request);
  const neededMarkups = new Set(
    segments.flatMap(({ pieces }) => pieces.map(({ markup }) => markup)),
  );
  return missingItemIds.filter((id) => neededMarkups.has(request.content.blocks[Number(id)].text));
}

export const translationHandler: JobHandler<TranslationJobRequest> = {
  kind: 'translation',
  submit: (context, job) =>
    context.api.submitTranslation({
      ...job.request.content,
      ...getSubmissionFields(job),
      missingBlockIds: job.attempt > 1 ? job.missingItemIds : undefined,
    }),
  async storeResults(context, job, response) {
    const results = selectMissingResults(
      job,
      response.chunks.flatMap((chunk) => chunk.blocks),
    );
    if (results.length === 0) return [];
    const { translationId, content } = job.request;
    const updatedAt = new Date().toISOString();
    const entries = results.map(({ id, text }) => ({
      sourceMarkup: content.blocks[Number(id)].text,
      targetMarkup: text,
      isEdited: false,
      updatedAt,
    }));
    await context.database.write(async (session) => {
      const translation = await getTranslation(session, translationId);
      await addMemoryEntries(session, translationId, entries);
      await applyMemory(session, translation, job.request);
    });
    return results.map((result) => result.id);
  },
  listNeededItemIds,
  onChange: updateTranslationStatus,
};
