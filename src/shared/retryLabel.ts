import { t } from 'i18next';

import { isRefundPending } from '../domain/jobs';
import type { JobRecord } from '../storage/schema/jobs';

/** Returns the label of a partial job's Retry button, with the cost once it is known. */
export function getRetryLabel(job: JobRecord, isOnline: boolean): string {
  if (!isOnline) return t('common.needsConnection');
  if (isRefundPending(job)) return t('translate.retry');
  const count = job.maxOpsCharged - job.opsCharged;
  const cost = count > 0 ? t('common.operationCount', { count }) : t('translate.noCharge');
  return t('translate.retryWithCost', { cost });
}
