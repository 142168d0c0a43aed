import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../design/Button';
import { Card } from '../../../design/Card';
import { Notice } from '../../../design/Notice';
import { ProgressBar } from '../../../design/ProgressBar';
import { Text } from '../../../design/Text';
import { showErrorToast } from '../../../design/Toast';
import { SPACING } from '../../../design/tokens';
import { getJobStatus, getProgressPercent, isRefundPending } from '../../../domain/jobs';
import { useWorkflowContext } from '../../../shared/appContext';
import { useIsOnline } from '../../../shared/useIsOnline';
import type { JobRecord } from '../../../storage/schema/jobs';
import {
  cancelCloudRecognition,
  retryCloudRecognition,
} from '../../../workflows/recognize/recognizeInCloud';
import type { CloudAction } from '../hooks/useCloudAction';

/** The progress of a running cloud job, or what became of one that stopped. */
export function CloudJobNotice({
  job,
  cloudAction,
}: {
  job: JobRecord;
  cloudAction: CloudAction;
}): ReactElement | null {
  const { t } = useTranslation();
  const context = useWorkflowContext();
  const isOnline = useIsOnline();
  const cancellation = useMutation({
    mutationFn: () => cancelCloudRecognition(context, job.id),
    onError: showErrorToast,
  });
  const status = getJobStatus(job);

  if (status === 'running') {
    return (
      <Card style={styles.card}>
        <Text variant="strong">{t('recognition.cloudRunning')}</Text>
        <ProgressBar
          fraction={getProgressPercent(job) / 100}
          label={t('recognition.cloudRunning')}
        />
        <Text variant="caption" color="secondary">
          {t('recognition.cloudRunningHint')}
        </Text>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          isLoading={cancellation.isPending}
          onPress={() => cancellation.mutate()}
        />
      </Card>
    );
  }
  if (status === 'done' || (job.failureCode === 'cancelled' && !isRefundPending(job))) return null;
  return (
    <Notice
      tone="warning"
      title={t('recognition.cloudStopped', {
        number: job.itemCount - job.missingItemIds.length,
        total: job.itemCount,
      })}
      message={t(isRefundPending(job) ? 'recognition.refundPending' : 'recognition.refunded')}
    >
      <Button
        label={isOnline ? t('common.retry') : t('common.needsConnection')}
        size="small"
        disabled={!isOnline}
        isLoading={cloudAction.isPending}
        onPress={() => cloudAction.run(() => retryCloudRecognition(context, job.id))}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
