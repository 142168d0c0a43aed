import { AppError } from '../../domain/errors';
import { getJobStatus } from '../../domain/jobs';
import { detectLanguage } from '../../domain/languageDetection';
import type { LanguageCode } from '../../domain/languages';
import { MAX_PAGE_COUNT } from '../../domain/limits';
import {
  isSegmentInRange,
  planRequest,
  type RequestPlan,
  type TranslationRange,
} from '../../domain/segments/requestPlan';
import type { TranslationMemory } from '../../domain/segments/segments';
import type { Session } from '../../storage/database';
import { getDocument } from '../../storage/documentRepository';
import { findLatestJob, insertUniqueJob, updateJob } from '../../storage/jobRepository';
import type { JobRecord } from '../../storage/schema/jobs';
import type { TranslationRecord } from '../../storage/schema/translations';
import {
  getTranslation,
  insertTranslation,
  listTranslations,
  updateTranslation,
} from '../../storage/translationRepository';
import type { WorkflowContext } from '../context';
import { assertJobDone, getNextAttempt, resumeJobs, retryJob, runJob } from '../jobs/jobRunner';
import {
  translationHandler,
  updateDocumentStatus,
  type TranslationJobRequest,
} from './translationJob';
import {
  applyMemory,
  listSegments,
  loadMemory,
  selectUntranslatedSegments,
  type AppliedRange,
  type StoredSegment,
} from './translationMemory';
import {
  getCustomInstructions,
  getGlossary,
  getSettingsFields,
  getSettingsKey,
  type TranslationContent,
  type TranslationSettings,
} from './translationSettings';

interface TranslationSource {
  segments: StoredSegment[];
  detectedLanguage: LanguageCode | null;
}

/** What remains to be translated with some settings. */
interface RemainingWork {
  /** The translation that a request with these settings extends. */
  translation: TranslationRecord | null;
  segments: StoredSegment[];
  memory: TranslationMemory;
}

export interface TranslationOrder {
  documentId: string;
  settings: TranslationSettings;
  range: TranslationRange;
  /** The estimate that the user saw. A higher cost rejects with `cost_changed`. */
  maxOperationCount: number;
  /** The text that the user could see. Any other text rejects with `cost_changed`. */
  previewedMarkups?: string[];
  /** Preselects the exact-layout PDF in Export. */
  usesExactLayout?: boolean;
}

interface StartedTranslation {
  translationId: string;
  /** Null if the memory held everything. */
  jobId: string | null;
}

export async function loadTranslationSource(
  session: Session,
  documentId: string,
): Promise<TranslationSource> {
  const { language } = await getDocument(session, documentId);
  const segments = await listSegments(session, documentId);
  const detectedLanguage =
    language ?? detectLanguage(segments.map((segment) => segment.source.text).join('\n'));
  return { segments, detectedLanguage };
}

export async function findRemainingWork(
  session: Session,
  documentId: string,
  allSegments: StoredSegment[],
  settings: TranslationSettings,
): Promise<RemainingWork> {
  const settingsKey = getSettingsKey(settings);
  const translations = await listTranslations(session, documentId);
  const translation = translations.find((other) => other.settingsKey === settingsKey) ?? null;
  const segments = translation
    ? await selectUntranslatedSegments(session, translation.id, allSegments)
    : allSegments;
  return { translation, segments, memory: await loadMemory(session, settingsKey, segments) };
}

/** Returns exactly what the request for `plan` sends. */
export function createRequestContent(
  plan: RequestPlan,
  settings: TranslationSettings,
): TranslationContent {
  const sourceText = plan.pieces.map((piece) => piece.plainText).join('\n');
  return {
    ...getSettingsFields(settings, sourceText),
    blocks: plan.pieces.map(({ kind, markup }, index) => ({
      id: String(index),
      kind,
      text: markup,
    })),
  };
}

function getAppliedRange(segments: StoredSegment[], range: TranslationRange): AppliedRange {
  const coveringRange = {
    firstPageIndex: range.firstPageIndex,
    lastPageIndex: range.lastPageIndex,
  };
  for (const segment of segments.filter((candidate) => isSegmentInRange(candidate, range))) {
    for (const { pageIndex } of segment.blocks) {
      coveringRange.firstPageIndex = Math.min(coveringRange.firstPageIndex, pageIndex);
      coveringRange.lastPageIndex = Math.max(coveringRange.lastPageIndex, pageIndex);
    }
  }
  return { range, coveringRange };
}

/** The text can change between the preview and the start, as pages are still being read. */
function assertPlanAccepted(plan: RequestPlan, order: TranslationOrder): void {
  if (plan.operationCount > order.maxOperationCount) {
    const message = `operationCount=${plan.operationCount} exceeds maxOperationCount=${order.maxOperationCount}`;
    throw new AppError('cost_changed', message);
  }
  const previewedMarkups = order.previewedMarkups && new Set(order.previewedMarkups);
  if (previewedMarkups && plan.pieces.some((piece) => !previewedMarkups.has(piece.markup))) {
    throw new AppError('cost_changed', 'The request has text that is not in previewedMarkups');
  }
}

async function createTranslation(
  session: Session,
  id: string,
  { documentId, settings }: TranslationOrder,
): Promise<TranslationRecord> {
  await insertTranslation(session, {
    id,
    documentId,
    sourceLang: settings.sourceLanguage ?? 'auto',
    targetLang: settings.targetLanguage,
    mode: settings.mode,
    customInstructions: getCustomInstructions(settings),
    glossaryId: getGlossary(settings)?.id,
    settingsKey: getSettingsKey(settings),
    status: 'queued',
    createdAt: new Date().toISOString(),
  });
  return getTranslation(session, id);
}

/**
 * Retries the settled `job` if it misses exactly what `request` asks for, and returns its id. A new
 * job could cost one operation more, since each job is rounded up.
 */
async function restartJob(
  session: Session,
  job: JobRecord | null,
  request: TranslationJobRequest,
): Promise<string | null> {
  if (!job || job.refusal) return null;
  const { content } = job.request as TranslationJobRequest;
  const missingTexts = job.missingItemIds.map((id) => content.blocks[Number(id)].text);
  const requestedTexts = request.content.blocks.map((block) => block.text);
  if (JSON.stringify(missingTexts) !== JSON.stringify(requestedTexts)) return null;
  await updateJob(session, job.id, { ...getNextAttempt(job), request: { ...request, content } });
  return job.id;
}

/**
 * Applies the translation memory and stores a job for the rest, for `runJob`. If the translation
 * already has an unfinished job, returns that one, so that nothing is charged twice.
 */
export function startTranslation(
  context: WorkflowContext,
  order: TranslationOrder,
): Promise<StartedTranslation> {
  const { documentId, settings, range, usesExactLayout = false } = order;
  return context.database.write(async (session) => {
    const allSegments = await listSegments(session, documentId);
    const work = await findRemainingWork(session, documentId, allSegments, settings);
    const translation =
      work.translation ?? (await createTranslation(session, context.createId(), order));
    const translationId = translation.id;
    const latestJob = await findLatestJob(session, 'translation', documentId, translationId);
    if (latestJob && latestJob.phase !== 'settled' && getJobStatus(latestJob) !== 'done') {
      return { translationId, jobId: latestJob.id };
    }

    const plan = planRequest(work.segments, work.memory, range, settings);
    assertPlanAccepted(plan, order);
    const appliedRange = getAppliedRange(work.segments, range);
    await applyMemory(session, translation, appliedRange);

    const request = {
      translationId,
      content: createRequestContent(plan, settings),
      ...appliedRange,
    };
    let jobId: string | null = null;
    if (plan.pieces.length > 0) {
      jobId =
        (await restartJob(session, latestJob, request)) ??
        (await insertUniqueJob(session, {
          id: context.createId(),
          kind: 'translation',
          documentId,
          translationId,
          request,
          maxOpsCharged: plan.operationCount,
          missingItemIds: request.content.blocks.map((block) => block.id),
        }));
    }
    const status = jobId ? 'queued' : 'done';
    await updateTranslation(session, translationId, {
      status,
      progressPercent: 0,
      usesExactLayout,
    });
    await updateDocumentStatus(session, documentId);
    return { translationId, jobId };
  });
}

/** Translates every page in one request, and returns the translation's id once all is stored. */
export async function translateDocument(
  context: WorkflowContext,
  documentId: string,
  options: Pick<TranslationSettings, 'targetLanguage'> & Partial<TranslationSettings>,
): Promise<string> {
  const source = await context.database.read((session) =>
    loadTranslationSource(session, documentId),
  );
  const { translationId, jobId } = await startTranslation(context, {
    documentId,
    settings: {
      mode: 'standard',
      ...options,
      sourceLanguage: options.sourceLanguage ?? source.detectedLanguage,
    },
    range: { firstPageIndex: 0, lastPageIndex: MAX_PAGE_COUNT },
    maxOperationCount: Infinity,
  });
  if (jobId) assertJobDone(await runJob(context, translationHandler, jobId));
  return translationId;
}

/** Runs the blocks that the translation's latest request misses. */
export async function retryTranslation(
  context: WorkflowContext,
  translationId: string,
): Promise<JobRecord | null> {
  const job = await context.database.read(async (session) => {
    const { documentId } = await getTranslation(session, translationId);
    return findLatestJob(session, 'translation', documentId, translationId);
  });
  return job && retryJob(context, translationHandler, job.id);
}

export function resumeTranslations(context: WorkflowContext): Promise<void> {
  return resumeJobs(context, translationHandler);
}
