import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { SCANNER_COLORS } from '../../design/colors';
import { Text } from '../../design/Text';
import { DURATION_MS, RADIUS, SPACING } from '../../design/tokens';
import type { CaptureState, CaptureStatus } from '../../domain/autoCapture';
import { CAMERA_ASPECT_RATIO } from '../../services/camera';
import { PhysicalLayer } from '../../shared/PageBox';
import { EdgeOverlay } from './EdgeOverlay';
import { FittedBox } from '../../design/FittedBox';

const STATUS_COLORS: Record<CaptureStatus, string> = {
  searching: SCANNER_COLORS.hint,
  tooDark: SCANNER_COLORS.poor,
  tooFar: SCANNER_COLORS.fair,
  cutOff: SCANNER_COLORS.fair,
  blurred: SCANNER_COLORS.poor,
  moving: SCANNER_COLORS.good,
  steady: SCANNER_COLORS.good,
  captured: SCANNER_COLORS.accent,
};
const FLASH_OPACITY = 0.7;

function CaptureFlash({ captureCount }: { captureCount: number }): ReactElement {
  const opacity = useSharedValue(0);
  useEffect(() => {
    if (captureCount === 0) return;
    opacity.set(
      withSequence(
        withTiming(FLASH_OPACITY, { duration: 0 }),
        withTiming(0, { duration: DURATION_MS.normal }),
      ),
    );
  }, [captureCount, opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[StyleSheet.absoluteFill, styles.flash, animatedStyle]} />;
}

function Hint({
  status,
  isAutomatic,
}: {
  status: CaptureStatus;
  isAutomatic: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const readyHint = isAutomatic ? 'holdStill' : 'ready';
  const key = status === 'moving' || status === 'steady' ? readyHint : status;
  const hint = t(`scanner.${key}`);
  // A live region would reach only Android's screen reader.
  useEffect(() => AccessibilityInfo.announceForAccessibility(hint), [hint]);
  return (
    <View role="status" style={styles.hint}>
      <Text variant="label" align="center" maxFontSizeMultiplier={1.5}>
        {hint}
      </Text>
    </View>
  );
}

interface ViewfinderProps {
  state: CaptureState;
  isAutomatic: boolean;
  /** The preview flashes when this grows. */
  captureCount: number;
  /** The camera's preview. */
  children: ReactNode;
}

export function Viewfinder({
  state,
  isAutomatic,
  captureCount,
  children,
}: ViewfinderProps): ReactElement {
  const { frame, status } = state;
  // A sideways frame does not say which way it is turned, so its corners cannot be placed.
  const corners = frame?.page && !frame.isLandscape ? frame.page.corners : null;
  return (
    <FittedBox aspectRatio={CAMERA_ASPECT_RATIO}>
      {(size) => (
        <View style={styles.preview}>
          {children}
          <PhysicalLayer>
            <EdgeOverlay corners={corners} color={STATUS_COLORS[status]} size={size} />
          </PhysicalLayer>
          <CaptureFlash captureCount={captureCount} />
          <Hint status={status} isAutomatic={isAutomatic} />
        </View>
      )}
    </FittedBox>
  );
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADIUS.xl,
    backgroundColor: SCANNER_COLORS.surface,
  },
  flash: { backgroundColor: SCANNER_COLORS.text, pointerEvents: 'none' },
  hint: {
    margin: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADIUS.lg,
    backgroundColor: SCANNER_COLORS.scrim,
  },
});
