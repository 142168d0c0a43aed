import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../design/Icon';
import { Screen, ScreenContent, TabHeader } from '../../design/Screen';
import { Text } from '../../design/Text';
import { useTheme } from '../../design/theme';
import { SPACING } from '../../design/tokens';
import { ToolGrid } from './components/ToolGrid';

export function ToolsScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Screen>
      <TabHeader title={t('common.pdfTools')} />
      <View style={styles.tagline}>
        <Icon name="phone" size={16} color={colors.secondaryText} />
        <Text variant="caption" color="secondary" style={styles.taglineText}>
          {t('tools.tagline')}
        </Text>
      </View>
      <ScreenContent isTab>
        <ToolGrid />
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tagline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: -SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.md,
  },
  taglineText: { flex: 1 },
});
