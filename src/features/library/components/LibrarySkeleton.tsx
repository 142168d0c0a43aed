import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from '../../../design/Card';
import { createStyles } from '../../../design/theme';
import { RADIUS, SPACING } from '../../../design/tokens';
import { THUMBNAIL_SIZE } from './DocumentCard';

const CARD_COUNT = 4;
const PULSE_DURATION_MS = 700;
const BAR_WIDTHS = ['70%', '45%', '30%'] as const;

export function LibrarySkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, pulseStyle]}
    >
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.thumbnail} />
          <View style={styles.bars}>
            {BAR_WIDTHS.map((width) => (
              <View key={width} style={[styles.bar, { width }]} />
            ))}
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { gap: 10, paddingHorizontal: SPACING.lg },
  card: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  thumbnail: { ...THUMBNAIL_SIZE, borderRadius: RADIUS.sm, backgroundColor: colors.input },
  bars: { flex: 1, justifyContent: 'center', gap: SPACING.md },
  bar: { height: 12, borderRadius: RADIUS.pill, backgroundColor: colors.input },
}));
