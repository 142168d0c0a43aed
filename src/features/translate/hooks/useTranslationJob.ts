import { useMutation } from '@tanstack/react-query';
import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useState } from 'react';

import { playHaptic } from '../../../design/haptics';
import { showErrorToast } from '../../../design/Toast';
import { getJobStatus } from '../../../domain/jobs';
import { useWorkflowContext } from '../../../shared/appContext';
import { useDatabaseQuery } from '../../../shared/useDatabaseQuery';
import type { Session } from '../../../storage/database';
import { findLatestJob } from '../../../storage/jobRepository';
import { jobs, type JobRecord } from '../../../storage/schema/jobs';
import { translations } from '../../../storage/schema/translations';
import { getTranslation, hasTranslatedBlocks } from '../../../storage/translationRepository';
import { assertJobDone, cancelJob, retryJob, runJob } from '../../../workflows/jobs/jobRunner';
import {
  startTranslation,
  type TranslationOrder,
} from '../../../workflows/translate/translateDocument';
import {
  translationHandler,
  type TranslationJobRequest,
} from '../../../workflows/translate/translationJob';

export interface TranslationJob extends JobRecord<TranslationJobRequest> {
  hasResults: boolean;
  isTranslationDone: boolean;
}

export interface TranslationJobControls {
  isLoading: boolean;
  /** The job to show instead of the setup: one that runs, or one that ended without every result. */
  job: TranslationJob | null;
  isStarting: boolean;
  isRetrying: boolean;
  /** Why the last start failed. */
  startError: Error | null;
  start(order: TranslationOrder): void;
  retry(): void;
  cancel(): void;
  /** Returns to the setup. */
  dismiss(): void;
  openReview(): void;
}

async function findTranslationJob(
  session: Session,
  documentId: string,
): Promise<TranslationJob | null> {
  const job = await findLatestJob(session, 'translation', documentId);
  if (!job) return null;
  const request = job.request as TranslationJobRequest;
  const { status } = await getTranslation(session, request.translationId);
  const hasResults = await hasTranslatedBlocks(session, request.translationId);
  return { ...job, request, hasResults, isTranslationDone: status === 'done' };
}

function needsAttention(job: TranslationJob): boolean {
  if (job.phase !== 'settled') return getJobStatus(job) !== 'done';
  const wasRefusedAtOnce = job.refusal !== null && job.attempt === 1;
  return !job.isTranslationDone && job.failureCode !== 'cancelled' && !wasRefusedAtOnce;
}

/** Follows the document's latest job, which runs on without this screen, and opens Review at its end. */
export function useTranslationJob(documentId: string): TranslationJobControls {
  const context = useWorkflowContext();
  const router = useRouter();
  const [watchedJobId, setWatchedJobId] = useState<string | null>(null);
  const [dismissedJobId, setDismissedJobId] = useState<string | null>(null);
  const { data: job, isPending } = useDatabaseQuery({
    key: ['translationJob', documentId],
    tables: [jobs, translations],
    read: (session) => findTranslationJob(session, documentId),
  });

  const isOpen = Boolean(job && needsAttention(job) && job.id !== dismissedJobId);
  if (job && isOpen && job.id !== watchedJobId) setWatchedJobId(job.id);
  const isFinished = job?.id === watchedJobId && getJobStatus(job) === 'done';
  const finishedTranslationId = isFinished ? job.request.translationId : null;

  const openTranslation = useCallback(
    (translationId: string) =>
      router.replace(`/documents/${documentId}/review?translationId=${translationId}`),
    [router, documentId],
  );
  useFocusEffect(
    useCallback(() => {
      if (!finishedTranslationId) return;
      playHaptic('success');
      openTranslation(finishedTranslationId);
    }, [finishedTranslationId, openTranslation]),
  );

  const start = useMutation({
    async mutationFn(order: TranslationOrder) {
      const { translationId, jobId } = await startTranslation(context, order);
      if (!jobId) return openTranslation(translationId);
      setWatchedJobId(jobId);
      setDismissedJobId(null);
      const endedJob = await runJob(context, translationHandler, jobId);
      if (endedJob?.refusal) assertJobDone(endedJob);
    },
  });
  const retry = useMutation({
    async mutationFn(jobId: string) {
      const endedJob = await retryJob(context, translationHandler, jobId);
      if (endedJob?.stallCode) assertJobDone(endedJob);
    },
    onError: showErrorToast,
  });

  return {
    isLoading: isPending,
    job: job && (isOpen || isFinished) ? job : null,
    isStarting: start.isPending,
    isRetrying: retry.isPending,
    startError: start.error,
    start: start.mutate,
    retry: () => job && retry.mutate(job.id),
    cancel: () => job && cancelJob(context, translationHandler, job.id).catch(showErrorToast),
    dismiss: () => setDismissedJobId(job?.id ?? null),
    openReview: () => job && openTranslation(job.request.translationId),
  };
}
