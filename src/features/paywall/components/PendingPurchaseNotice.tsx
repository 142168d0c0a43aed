import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../design/Notice';
import { useWorkflowContext } from '../../../shared/appContext';
import { listPendingPurchases } from '../../../workflows/credits/purchases';

const REFRESH_INTERVAL_MS = 2000;

/** True while a purchase waits for the server. The secure store has no change event. */
export function usePendingPurchase(): UseQueryResult<boolean> {
  const context = useWorkflowContext();
  return useQuery({
    queryKey: ['hasPendingPurchase'],
    queryFn: async () => (await listPendingPurchases(context)).length > 0,
    staleTime: 0,
    refetchInterval: (query) => (query.state.data ? REFRESH_INTERVAL_MS : false),
  });
}

export function PendingPurchaseNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="accent"
      icon="history"
      title={t('paywall.pendingTitle')}
      message={t('paywall.pendingMessage')}
    />
  );
}
