import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from '../../../design/Button';
import { Text } from '../../../design/Text';
import { createStyles } from '../../../design/theme';
import { showErrorToast } from '../../../design/Toast';
import { RADIUS, SPACING } from '../../../design/tokens';
import { getJobStatus } from '../../../domain/jobs';
import { useWorkflowContext } from '../../../shared/appContext';
import { getRetryLabel } from '../../../shared/retryLabel';
import { useDatabaseQuery } from '../../../shared/useDatabaseQuery';
import { useIsOnline } from '../../../shared/useIsOnline';
import { findLatestJob } from '../../../storage/jobRepository';
import { textBlocks } from '../../../storage/schema/documents';
import { jobs } from '../../../storage/schema/jobs';
import { translations } from '../../../storage/schema/translations';
import { assertJobDone } from '../../../workflows/jobs/jobRunner';
import { retryTranslation } from '../../../workflows/translate/translateDocument';
import { useReview } from '../reviewContext';
import { hasUntranslatedBlocks } from '../untranslatedBlocks';

/** Offers Retry after a partial job, and the next request for a document translated in part. */
export function RemainingWorkBar(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const router = useRouter();
  const context = useWorkflowContext();
  const isOnline = useIsOnline();
  const { translation } = useReview();
  const { id: translationId, documentId } = translation;
  const { data } = useDatabaseQuery({
    key: ['reviewRemainingWork', translationId],
    // An edit changes none of these, and every stored result changes its job.
    tables: [jobs, translations, textBlocks],
    read: async (session) => ({
      hasUntranslatedBlocks: await hasUntranslatedBlocks(session, translation),
      job: await findLatestJob(session, 'translation', documentId, translationId),
    }),
  });
  const retrying = useMutation({
    mutationFn: async () => assertJobDone(await retryTranslation(context, translationId)),
    onError: showErrorToast,
  });
  if (!data?.hasUntranslatedBlocks) return null;

  function getAction(): ButtonProps {
    const job = data?.job;
    if (!job || getJobStatus(job) === 'done' || job.failureCode === 'cancelled') {
      return {
        label: t('review.continueWithRest'),
        // Translate opens Review again when it ends.
        onPress: () =>
          router.replace(`/documents/${documentId}/translate?translationId=${translationId}`),
      };
    }
    const isLoading = retrying.isPending || getJobStatus(job) === 'running';
    return {
      label: isLoading ? t('review.translating') : getRetryLabel(job, isOnline),
      disabled: !isOnline,
      isLoading,
      onPress: () => retrying.mutate(),
    };
  }

  return (
    <View style={styles.bar}>
      <Text variant="label" color="accent" style={styles.title}>
        {t('translate.partialTitle')}
      </Text>
      <Button {...getAction()} size="small" style={styles.action} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    padding: SPACING.xs,
    paddingStart: SPACING.lg,
    borderRadius: RADIUS.xxl,
    backgroundColor: colors.accent.tint,
  },
  title: { flex: 1 },
  action: {
    maxWidth: '70%',
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
}));
