import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BRAND_COLORS } from '../../../design/colors';
import { IconButton } from '../../../design/IconButton';
import { PagesIllustration } from '../../../design/PagesIllustration';
import { useGoBack } from '../../../design/Screen';
import { Text } from '../../../design/Text';
import { SPACING } from '../../../design/tokens';

const MAX_ILLUSTRATION_WIDTH = 250;
/** The height that the rest of the screen needs to show the plans and the main action. */
const OFFER_HEIGHT = 480;

export function PaywallHeader(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <LinearGradient
      colors={[BRAND_COLORS.gradientStart, BRAND_COLORS.gradientEnd]}
      style={[styles.header, { paddingTop: top + SPACING.xl }]}
    >
      {isFocused && <StatusBar style="light" />}
      <PagesIllustration
        width={Math.max(0, Math.min(MAX_ILLUSTRATION_WIDTH, height - top - OFFER_HEIGHT))}
      />
      <Text variant="display" role="heading" align="center" style={styles.text}>
        {t('paywall.title')}
      </Text>
      <Text align="center" style={styles.text}>
        {t('paywall.subtitle')}
      </Text>
      <IconButton
        icon="close"
        label={t('common.close')}
        color={BRAND_COLORS.onBrand}
        onPress={goBack}
        style={[styles.close, { top: top + SPACING.sm }]}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.xl,
  },
  text: { color: BRAND_COLORS.onBrand },
  close: { position: 'absolute', end: SPACING.sm },
});
