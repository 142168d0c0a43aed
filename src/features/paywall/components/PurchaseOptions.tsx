import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../design/Button';
import { playHaptic } from '../../../design/haptics';
import { Notice } from '../../../design/Notice';
import { LoadingState } from '../../../design/States';
import { Text } from '../../../design/Text';
import { SPACING } from '../../../design/tokens';
import type { ProductId } from '../../../domain/credits';
import { hasErrorCode } from '../../../domain/errors';
import { getErrorMessage } from '../../../i18n/errorMessage';
import { useServices, useWorkflowContext } from '../../../shared/appContext';
import { useIsOnline } from '../../../shared/useIsOnline';
import { purchaseProduct, restorePurchases } from '../../../workflows/credits/purchases';
import { PendingPurchaseNotice, usePendingPurchase } from './PendingPurchaseNotice';
import { ProductCards } from './ProductCards';

function PurchaseError({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation();
  if (hasErrorCode(error, 'cancelled'))
    return <Notice tone="accent" message={t('paywall.cancelled')} />;
  return <Notice tone="error" message={getErrorMessage(error)} />;
}

export function PurchaseOptions(): ReactElement {
  const { t } = useTranslation();
  const context = useWorkflowContext();
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const [productId, setProductId] = useState<ProductId>('pro_yearly');
  const pendingPurchase = usePendingPurchase();
  const products = useQuery({
    queryKey: ['products', isOnline],
    queryFn: () => billing.getProducts(),
  });
  const transaction = useMutation({
    mutationFn: (action: 'purchase' | 'restore') =>
      action === 'purchase'
        ? purchaseProduct(context, billing, productId)
        : restorePurchases(context, billing),
    async onSuccess(outcome) {
      if (outcome === 'active') playHaptic('success');
      await pendingPurchase.refetch();
    },
  });
  const runningAction = transaction.isPending ? transaction.variables : null;

  // Offering the plans again would invite a second payment.
  if (pendingPurchase.data) return <PendingPurchaseNotice />;
  if (products.isPending) return <LoadingState message={t('paywall.loading')} />;
  if (!products.data?.length) {
    return (
      <Notice
        tone="warning"
        title={t('errors.store_unavailable')}
        message={t('paywall.unavailableMessage')}
      >
        <Button
          label={t('common.retry')}
          size="small"
          variant="secondary"
          onPress={() => void products.refetch()}
        />
      </Notice>
    );
  }

  const isDisabled = transaction.isPending || !isOnline;
  return (
    <>
      <ProductCards
        products={products.data}
        selectedId={productId}
        disabled={transaction.isPending}
        onSelect={setProductId}
      />
      {transaction.error && <PurchaseError error={transaction.error} />}
      {transaction.data === 'none' && (
        <Notice tone="accent" message={t('paywall.nothingToRestore')} />
      )}
      <View style={styles.actions}>
        <Button
          label={isOnline ? t(`paywall.continue_${productId}`) : t('common.needsConnection')}
          disabled={isDisabled}
          isLoading={runningAction === 'purchase'}
          onPress={() => transaction.mutate('purchase')}
        />
        <Button
          label={t('paywall.restore')}
          variant="text"
          disabled={isDisabled}
          isLoading={runningAction === 'restore'}
          onPress={() => transaction.mutate('restore')}
        />
        <Text variant="footnote" color="secondary" align="center">
          {t('paywall.renewalTerms')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.xs } });
