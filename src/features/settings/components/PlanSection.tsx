import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../design/Button';
import { Card } from '../../../design/Card';
import { IconTile } from '../../../design/IconTile';
import { ListGroup, ListRow } from '../../../design/ListRow';
import { ProgressBar } from '../../../design/ProgressBar';
import { Section } from '../../../design/Section';
import { Text } from '../../../design/Text';
import { SPACING } from '../../../design/tokens';
import { getAllowance, getBalance } from '../../../domain/credits';
import { formatDate } from '../../../i18n/format';
import { SubscriptionRows } from '../../../shared/SubscriptionRows';
import { useCreditState } from '../../../shared/useCreditState';

export function PlanSection(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const credits = useCreditState();
  const isFree = credits.plan === 'free';
  const balance = t('settings.balance', {
    balance: getBalance(credits),
    allowance: getAllowance(credits),
  });
  return (
    <Section>
      <Card style={styles.card}>
        <View style={styles.row}>
          <IconTile icon={isFree ? 'credits' : 'plan'} size={44} />
          <View style={styles.texts}>
            <Text variant="title">{t(`settings.${credits.plan}`)}</Text>
            <Text variant="caption" color="secondary">
              {balance}
            </Text>
          </View>
        </View>
        <ProgressBar fraction={getBalance(credits) / getAllowance(credits)} label={balance} />
        {isFree && (
          <Button label={t('common.seePro')} onPress={() => router.navigate('/paywall')} />
        )}
      </Card>
      <ListGroup>
        {!isFree && credits.periodResetAt && (
          <ListRow
            icon="credits"
            title={t('plan.nextRefill')}
            value={formatDate(credits.periodResetAt)}
          />
        )}
        {credits.entitlementState === 'active' && credits.expiresAt && (
          <ListRow
            icon="calendar"
            title={t('plan.renewal')}
            value={formatDate(credits.expiresAt)}
          />
        )}
        <ListRow
          icon="history"
          title={t('settings.planHistory')}
          onPress={() => router.navigate('/plan')}
        />
      </ListGroup>
      <SubscriptionRows />
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
