import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Badge } from '../../../design/Badge';
import { Button } from '../../../design/Button';
import { Card } from '../../../design/Card';
import { ActionBar, ScreenContent } from '../../../design/Screen';
import { Text } from '../../../design/Text';
import { createStyles } from '../../../design/theme';
import { RADIUS, SPACING } from '../../../design/tokens';
import { AppError } from '../../../domain/errors';
import { getJobStatus, isRefundPending } from '../../../domain/jobs';
import { getErrorMessage } from '../../../i18n/errorMessage';
import { PageThumbnail } from '../../../shared/PageThumbnail';
import { getRetryLabel } from '../../../shared/retryLabel';
import { useIsOnline } from '../../../shared/useIsOnline';
import type { PageRecord } from '../../../storage/schema/documents';
import type { TranslationJob, TranslationJobControls } from '../hooks/useTranslationJob';
import { ChunkProgress } from './ChunkProgress';

/** The thumbnail's width is this share of the window's height, so that short phones need no scrolling. */
const THUMBNAIL_WIDTH_PER_WINDOW_HEIGHT = 0.15;

interface JobViewProps extends TranslationJobControls {
  job: TranslationJob;
  firstPage: PageRecord;
}

function getStopReason({ refusal, stallCode, failureCode }: TranslationJob): string {
  const isDisconnected = stallCode === 'network_unavailable' || stallCode === 'server_unavailable';
  if (isDisconnected) return t('translate.connectionLost');
  const code = stallCode ?? refusal?.code;
  if (code) return getErrorMessage(new AppError(code, 'The job stopped', refusal?.values));
  return t(
    failureCode === 'invalid_model_output' ? 'translate.paragraphsFailed' : 'translate.interrupted',
  );
}

function RunningSummary({ job }: { job: TranslationJob }): ReactElement {
  const language = t(`languages.${job.request.content.targetLang}`);
  return (
    <>
      <Text variant="headline" role="heading" align="center">
        {t('translate.runningTitle', { language })}
      </Text>
      <ChunkProgress chunkStatuses={job.chunkStatuses} isRunning />
      <Text variant="footnote" color="secondary" align="center">
        {t('translate.runningMessage')}
      </Text>
    </>
  );
}

function PartialSummary({ job }: { job: TranslationJob }): ReactElement {
  const styles = useStyles();
  const refundedCount = job.maxOpsCharged - job.opsCharged;
  return (
    <>
      <View style={styles.texts}>
        <Text variant="headline" role="heading" align="center">
          {t(job.hasResults ? 'translate.partialTitle' : 'translate.stoppedTitle')}
        </Text>
        <Text variant="caption" color="secondary" align="center">
          {getStopReason(job)}
        </Text>
      </View>
      {job.chunkStatuses.length > 0 && <ChunkProgress chunkStatuses={job.chunkStatuses} />}
      {isRefundPending(job) && job.opsCharged > 0 && (
        <Badge tone="warning" icon="history" label={t('translate.refundPending')} />
      )}
      {!isRefundPending(job) && refundedCount > 0 && (
        <Badge
          tone="success"
          icon="check"
          label={t('translate.refunded', {
            cost: t('common.operationCount', { count: refundedCount }),
          })}
        />
      )}
    </>
  );
}

function PartialActions({
  job,
  isRetrying,
  retry,
  cancel,
  dismiss,
  openReview,
}: JobViewProps): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isSettled = job.phase === 'settled';
  return (
    <>
      <Button
        label={getRetryLabel(job, isOnline)}
        icon="retry"
        disabled={!isOnline}
        isLoading={isRetrying}
        onPress={retry}
      />
      <View style={styles.secondaryActions}>
        {job.hasResults && (
          <Button
            label={t('common.review')}
            variant="secondary"
            onPress={openReview}
            style={styles.secondaryAction}
          />
        )}
        {job.phase !== 'acknowledging' && (
          <Button
            label={t(isSettled ? 'translate.changeSettings' : 'common.cancel')}
            variant="secondary"
            onPress={isSettled ? dismiss : cancel}
            style={styles.secondaryAction}
          />
        )}
      </View>
    </>
  );
}

/** A running job's progress, or the outcome of one that ended without every result. */
export function JobView(props: JobViewProps): ReactElement {
  const { job, firstPage, cancel } = props;
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const isPartial = getJobStatus(job) === 'partial';
  return (
    <>
      <ScreenContent contentContainerStyle={styles.content}>
        <Card style={styles.card}>
          <PageThumbnail
            page={firstPage}
            width={Math.round(height * THUMBNAIL_WIDTH_PER_WINDOW_HEIGHT)}
            style={styles.page}
          />
          {isPartial ? <PartialSummary job={job} /> : <RunningSummary job={job} />}
        </Card>
      </ScreenContent>
      <ActionBar>
        {isPartial ? (
          <PartialActions {...props} />
        ) : (
          <Button
            label={t('common.cancel')}
            variant="secondary"
            disabled={job.phase === 'acknowledging' || job.phase === 'settled'}
            onPress={cancel}
          />
        )}
      </ActionBar>
    </>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  content: { justifyContent: 'center', paddingBottom: SPACING.lg },
  card: { alignItems: 'center', gap: SPACING.lg, padding: SPACING.xl, borderRadius: RADIUS.xxl },
  page: { boxShadow: shadows.medium },
  texts: { alignSelf: 'stretch', gap: SPACING.xs },
  secondaryActions: { flexDirection: 'row', gap: SPACING.sm },
  secondaryAction: { flexGrow: 1, flexShrink: 1 },
}));
