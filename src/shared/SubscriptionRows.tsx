import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Icon } from '../design/Icon';
import { ListGroup, ListRow } from '../design/ListRow';
import { useTheme } from '../design/theme';
import { showErrorToast } from '../design/Toast';
import { restorePurchases } from '../workflows/credits/purchases';
import { useServices, useWorkflowContext } from './appContext';
import { useIsOnline } from './useIsOnline';

const SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

const RESTORE_MESSAGE_KEYS = {
  active: 'paywall.subscribedTitle',
  pending: 'paywall.pendingMessage',
  none: 'paywall.nothingToRestore',
} as const;

export function SubscriptionRows(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const context = useWorkflowContext();
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const restore = useMutation({
    mutationFn: () => restorePurchases(context, billing),
    onError: showErrorToast,
  });
  const restoreResult = restore.data && t(RESTORE_MESSAGE_KEYS[restore.data]);
  return (
    <ListGroup>
      <ListRow
        icon="plan"
        title={t('plan.manageSubscription')}
        trailing={<Icon name="externalLink" size={16} color={colors.tertiaryText} />}
        onPress={() => openURL(SUBSCRIPTIONS_URL).catch(showErrorToast)}
      />
      <ListRow
        icon="retry"
        title={t('paywall.restore')}
        description={isOnline ? restoreResult : t('common.needsConnection')}
        disabled={!isOnline || restore.isPending}
        trailing={null}
        onPress={() => restore.mutate()}
      />
    </ListGroup>
  );
}
