import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../design/Notice';
import { Screen, ScreenContent, ScreenHeader } from '../../design/Screen';
import { useWorkflowContext } from '../../shared/appContext';
import { SubscriptionRows } from '../../shared/SubscriptionRows';
import { useCreditState } from '../../shared/useCreditState';
import { useIsOnline } from '../../shared/useIsOnline';
import { syncCredits, syncLedger } from '../../workflows/credits/syncCredits';
import { PlanHistory } from './components/PlanHistory';
import { PlanSummary } from './components/PlanSummary';

/** Shows the stored balance and history at once, and refreshes them from the server. */
export function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  const context = useWorkflowContext();
  const isOnline = useIsOnline();
  const { plan } = useCreditState();
  const refresh = useQuery({
    queryKey: ['planRefresh', plan],
    async queryFn() {
      const credits = await syncCredits(context);
      await syncLedger(context);
      return credits;
    },
    enabled: isOnline,
    staleTime: 0,
  });
  return (
    <Screen>
      <ScreenHeader title={t('plan.title')} />
      <ScreenContent>
        {(!isOnline || refresh.isError) && (
          <Notice tone="warning" icon="offline" message={t('plan.cachedMessage')} />
        )}
        <PlanSummary />
        <SubscriptionRows />
        <PlanHistory />
      </ScreenContent>
    </Screen>
  );
}
