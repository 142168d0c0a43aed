import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../design/Button';
import { Screen, ScreenHeader } from '../../design/Screen';
import { EmptyState, ErrorState, LoadingState } from '../../design/States';
import { ReviewView } from './components/ReviewView';
import { useReviewSubject } from './hooks/useReviewSubject';

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { id, translationId, blockId } = useLocalSearchParams<{
    id: string;
    translationId?: string;
    blockId?: string;
  }>();
  const { data: subject, error, isPending } = useReviewSubject(id, translationId);

  if (subject && !error) {
    return (
      <Screen>
        <ReviewView key={subject.translation.id} {...subject} initialBlockId={blockId ?? null} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('common.review')} />
      {error && <ErrorState error={error} />}
      {isPending && <LoadingState />}
      {!error && !isPending && (
        <EmptyState icon="review" title={t('review.emptyTitle')} message={t('review.emptyMessage')}>
          <Button
            label={t('common.translate')}
            icon="translate"
            onPress={() => router.replace(`/documents/${id}/translate`)}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
