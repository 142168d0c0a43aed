import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '../../design/Screen';
import { ErrorState, LoadingState } from '../../design/States';
import { useWorkflowContext } from '../../shared/appContext';
import { BalanceChip } from '../../shared/BalanceChip';
import { useDocument } from '../../shared/useDocument';
import { refreshCredits } from '../../workflows/credits/syncCredits';
import { JobView } from './components/JobView';
import { TranslateSetup } from './components/TranslateSetup';
import { useTranslationJob } from './hooks/useTranslationJob';

function TranslateContent({ documentId }: { documentId: string }): ReactElement {
  const { data, error } = useDocument(documentId);
  const translationJob = useTranslationJob(documentId);
  if (error) return <ErrorState error={error} />;
  if (!data || translationJob.isLoading) return <LoadingState />;
  if (translationJob.job) {
    return <JobView {...translationJob} job={translationJob.job} firstPage={data.pages[0]} />;
  }
  return <TranslateSetup {...data} translationJob={translationJob} />;
}

export function TranslateScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const context = useWorkflowContext();
  // A balance from before the monthly refill would block a request that the server accepts.
  useEffect(() => {
    void refreshCredits(context);
  }, [context]);
  return (
    <Screen>
      <ScreenHeader title={t('common.translate')}>
        <BalanceChip />
      </ScreenHeader>
      <TranslateContent documentId={id} />
    </Screen>
  );
}
