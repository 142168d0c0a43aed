import { Stack, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../design/Button';
import { Card } from '../../design/Card';
import { Icon } from '../../design/Icon';
import { Text } from '../../design/Text';
import { createStyles, useTheme } from '../../design/theme';
import { MAX_CONTENT_WIDTH, SPACING } from '../../design/tokens';
import { PRO_LIMITS } from '../../domain/credits';
import { useCreditState } from '../../shared/useCreditState';
import { PaywallHeader } from './components/PaywallHeader';
import { PurchaseOptions } from './components/PurchaseOptions';
import { SubscribedNotice } from './components/SubscribedNotice';

const BENEFIT_KEYS = [
  'paywall.benefitOperations',
  'paywall.benefitRequests',
  'paywall.benefitFiles',
] as const;

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const credits = useCreditState();
  return (
    <ScrollView tabIndex={0} bounces={false} style={styles.screen}>
      <Stack.Screen options={{ animation: 'slide_from_bottom' }} />
      <PaywallHeader />
      <View style={[styles.content, { paddingBottom: bottom + SPACING.lg }]}>
        <Card style={styles.benefits}>
          {BENEFIT_KEYS.map((key) => (
            <View key={key} style={styles.benefit}>
              <Icon name="checkCircle" size={22} weight="fill" color={colors.success.base} />
              <Text style={styles.benefitText}>{t(key, PRO_LIMITS)}</Text>
            </View>
          ))}
        </Card>
        {credits.plan === 'free' ? <PurchaseOptions /> : <SubscribedNotice credits={credits} />}
        <Button
          label={t('settings.privacy')}
          size="small"
          variant="text"
          onPress={() => router.navigate('/privacy')}
          style={styles.privacy}
        />
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.screen },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  privacy: { alignSelf: 'center', marginTop: -SPACING.md },
  benefits: { gap: 10 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  benefitText: { flex: 1 },
}));
