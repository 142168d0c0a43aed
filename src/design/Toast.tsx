import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { hasErrorCode, toAppError } from '../domain/errors';
import { getErrorMessage } from '../i18n/errorMessage';
import { playHaptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import { DURATION_MS, RADIUS, SPACING } from './tokens';

interface Toast {
  tone: 'success' | 'error';
  message: string;
}

const VISIBLE_DURATION_MS = { success: 2500, error: 6000 };

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showSuccessToast(message: string): void {
  playHaptic('success');
  useToastStore.setState({ toast: { tone: 'success', message } });
}

/** Shows the localized message of `error`. Cancellation is not a failure, and shows nothing. */
export function showErrorToast(error: unknown): void {
  if (hasErrorCode(error, 'cancelled')) return;
  if (toAppError(error).code === 'unexpected') console.error(error);
  playHaptic('failure');
  useToastStore.setState({ toast: { tone: 'error', message: getErrorMessage(error) } });
}

export function ToastHost(): ReactElement | null {
  const { toast } = useToastStore();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => useToastStore.setState({ toast: null }),
      VISIBLE_DURATION_MS[toast.tone],
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { tint, border, text } = colors[toast.tone];
  return (
    <Animated.View
      entering={FadeIn.duration(DURATION_MS.fast)}
      style={[styles.positioner, { top: insets.top + SPACING.sm }]}
    >
      <View role="status" style={[styles.toast, { backgroundColor: tint, borderColor: border }]}>
        <Icon
          name={toast.tone === 'success' ? 'checkCircle' : 'error'}
          size={18}
          weight="fill"
          color={text}
        />
        <Text variant="label" color={toast.tone} style={styles.message}>
          {toast.message}
        </Text>
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  positioner: {
    position: 'absolute',
    start: SPACING.lg,
    end: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 11,
    borderRadius: RADIUS.xxl,
    borderWidth: 1,
    boxShadow: shadows.medium,
  },
  message: { flexShrink: 1 },
}));
