import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../design/Badge';
import { Button } from '../../../design/Button';
import { Card } from '../../../design/Card';
import { ListGroup, ListRow } from '../../../design/ListRow';
import { Notice } from '../../../design/Notice';
import { ProgressBar } from '../../../design/ProgressBar';
import { Section } from '../../../design/Section';
import { Text } from '../../../design/Text';
import { SPACING } from '../../../design/tokens';
import { getAllowance, getBalance } from '../../../domain/credits';
import { formatDate, formatFileSize, formatNumber } from '../../../i18n/format';
import { useCreditState } from '../../../shared/useCreditState';
import { PendingPurchaseNotice, usePendingPurchase } from './PendingPurchaseNotice';

export function PlanSummary(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const credits = useCreditState();
  const { data: hasPendingPurchase } = usePendingPurchase();
  const { plan, periodResetAt, expiresAt, entitlementState } = credits;
  const balance = getBalance(credits);
  const allowance = getAllowance(credits);
  const isFree = plan === 'free';
  const balanceCaption = t(isFree ? 'plan.freeCaption' : 'plan.proCaption', { allowance });

  return (
    <>
      <Card style={styles.balanceCard}>
        <View style={styles.balanceRow}>
          <Text variant="display">{formatNumber(balance)}</Text>
          <Badge icon={isFree ? 'credits' : 'plan'} label={t(`plan.name_${plan}`)} />
        </View>
        <Text variant="caption" color="secondary">
          {balanceCaption}
        </Text>
        <ProgressBar fraction={balance / allowance} label={balanceCaption} />
        {isFree && !hasPendingPurchase && (
          <Button
            label={t('common.seePro')}
            icon="plan"
            onPress={() => router.navigate('/paywall')}
            style={styles.offer}
          />
        )}
      </Card>
      {isFree && hasPendingPurchase && <PendingPurchaseNotice />}
      {entitlementState === 'grace' && <Notice tone="warning" message={t('plan.graceMessage')} />}
      {isFree && entitlementState && <Notice tone="accent" message={t('plan.endedMessage')} />}
      <Section footer={t('plan.operationHint')}>
        <ListGroup>
          {periodResetAt && (
            <ListRow
              icon="credits"
              title={t('plan.nextRefill')}
              value={formatDate(periodResetAt)}
            />
          )}
          {expiresAt && entitlementState === 'active' && (
            <ListRow icon="calendar" title={t('plan.renewal')} value={formatDate(expiresAt)} />
          )}
          <ListRow
            icon="translate"
            title={t('plan.requestLimit')}
            value={t('common.operationCount', { count: credits.maxOpsPerRequest })}
          />
          <ListRow
            icon="file"
            title={t('plan.fileLimit')}
            value={formatFileSize(credits.maxFileBytes)}
          />
        </ListGroup>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  balanceCard: { gap: SPACING.sm },
  balanceRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    marginBottom: -SPACING.xs,
  },
  offer: { marginTop: SPACING.sm },
});
