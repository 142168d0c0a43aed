import { LinearGradient } from 'expo-linear-gradient';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playHaptic } from '../design/haptics';
import { Icon } from '../design/Icon';
import type { IconName } from '../design/icons';
import { Text } from '../design/Text';
import { createStyles, useTheme } from '../design/theme';
import { RADIUS, SPACING } from '../design/tokens';
import { Touchable } from '../design/Touchable';

const BAR_HEIGHT = 68;
const SCAN_BUTTON_SIZE = 62;
/** How far the scan button stands above the bar. */
const SCAN_BUTTON_OFFSET = 20;

function TabLabel({ label, isActive }: { label: string; isActive: boolean }): ReactElement {
  return (
    <Text
      variant="tab"
      color={isActive ? 'accent' : 'secondary'}
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.15}
    >
      {label}
    </Text>
  );
}

interface TabBarProps {
  activeRouteName: string;
  onSelect(routeName: string): void;
}

export function TabBar({ activeRouteName, onSelect }: TabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const router = useRouter();
  const insets = useSafeAreaInsets();

  function renderTab(
    routeName: string,
    icon: IconName,
    label: string,
    shortLabel = label,
  ): ReactElement {
    const isActive = routeName === activeRouteName;
    return (
      <Touchable
        role="tab"
        label={label}
        aria-selected={isActive}
        style={[styles.item, styles.tab]}
        onPress={() => {
          playHaptic('press');
          onSelect(routeName);
        }}
      >
        <View style={[styles.iconPill, isActive && styles.activeIconPill]}>
          <Icon
            name={icon}
            size={21}
            weight={isActive ? 'fill' : 'regular'}
            color={isActive ? colors.accent.text : colors.secondaryText}
          />
        </View>
        <TabLabel label={shortLabel} isActive={isActive} />
      </Touchable>
    );
  }

  return (
    <View
      style={[
        styles.positioner,
        { paddingBottom: Math.max(insets.bottom - SPACING.sm, SPACING.md) },
      ]}
    >
      {/* Fades out the content that scrolls behind the bar. */}
      <LinearGradient
        colors={[`${colors.screen}00`, colors.screen]}
        locations={[0, 0.55]}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      {/* The row includes the raised button, because Android ignores touches outside a parent. */}
      <View role="tablist" style={styles.row}>
        <View style={styles.bar} />
        {renderTab('index', 'library', t('common.library'))}
        {renderTab('import', 'import', t('common.import'))}
        <Touchable
          role="tab"
          label={t('common.scan')}
          style={styles.item}
          onPress={() => {
            playHaptic('capture');
            router.navigate('/scan');
          }}
        >
          <View style={styles.scanButton}>
            <Icon name="scan" size={26} weight="bold" color={colors.onAccent} />
          </View>
          <TabLabel label={t('common.scanShort')} isActive={false} />
        </Touchable>
        {renderTab('tools', 'tools', t('common.pdfTools'), t('common.pdfToolsShort'))}
        {renderTab('settings', 'settings', t('common.settings'))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  positioner: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    paddingHorizontal: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  scrim: { pointerEvents: 'none' },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    width: '100%',
    maxWidth: 480,
    height: BAR_HEIGHT + SCAN_BUTTON_OFFSET,
    paddingHorizontal: SPACING.xs,
    pointerEvents: 'box-none',
  },
  bar: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    height: BAR_HEIGHT,
    borderRadius: 28,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.medium,
  },
  item: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2, paddingBottom: 10 },
  tab: { height: BAR_HEIGHT },
  iconPill: {
    width: 46,
    height: 30,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  activeIconPill: { backgroundColor: colors.accent.tint },
  scanButton: {
    width: SCAN_BUTTON_SIZE,
    height: SCAN_BUTTON_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.card,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent.base,
    boxShadow: shadows.accent,
  },
}));
