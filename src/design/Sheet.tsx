import { useLayoutEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  PanResponder,
  Platform,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import { DURATION_MS, MAX_CONTENT_WIDTH, RADIUS, SPACING } from './tokens';

const DISMISS_DRAG_DISTANCE = 48;

export interface SheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  /** Asks the parent to set `isVisible` to false. */
  onClose(): void;
  /** Runs once the sheet is gone. iOS cannot open another sheet or a system dialog before that. */
  onClosed?(): void;
  /** Stays above the scrolling `children`. */
  header?: ReactNode;
  /** Stays below the scrolling `children`. */
  footer?: ReactNode;
  /** Keeps the full height, for content that is filtered. */
  isTall?: boolean;
  children?: ReactNode;
}

export function Sheet({
  isVisible,
  title,
  subtitle,
  onClose,
  onClosed,
  header,
  footer,
  isTall,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const durationMs = useReducedMotion() ? 1 : DURATION_MS.normal;
  // KeyboardAvoidingView does not measure a keyboard that was open before it mounted.
  useLayoutEffect(() => {
    if (isVisible && Keyboard.isVisible()) Keyboard.dismiss();
  }, [isVisible]);
  const dragResponder = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_event, { dy }) => dy > SPACING.sm,
        onPanResponderRelease: (_event, { dy }) => dy > DISMISS_DRAG_DISTANCE && onClose(),
      }),
    [onClose],
  );
  return (
    <Modal
      isVisible={isVisible}
      aria-label={title}
      onBackButtonPress={onClose}
      // On iOS, `onModalHide` runs before the native dismissal, during which no modal can open.
      {...(Platform.OS === 'ios' ? { onDismiss: onClosed } : { onModalHide: onClosed })}
      customBackdrop={
        <Pressable aria-hidden tabIndex={-1} style={styles.backdrop} onPress={onClose} />
      }
      backdropOpacity={1}
      deviceWidth={windowSize.width}
      deviceHeight={windowSize.height}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={1}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.positioner}>
        <View
          style={[
            styles.sheet,
            isTall && styles.tall,
            {
              marginTop: insets.top + SPACING.xxl,
              paddingBottom: Math.max(insets.bottom, SPACING.lg),
            },
          ]}
        >
          <View {...dragResponder.panHandlers}>
            <View style={styles.handle} />
            <View style={styles.titleRow}>
              <View style={styles.titles}>
                <Text variant="title" role="heading" numberOfLines={2}>
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="caption" color="secondary">
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              <IconButton
                icon="close"
                size={20}
                color={colors.secondaryText}
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
          </View>
          {header && <View style={styles.fixedContent}>{header}</View>}
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.fixedContent}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface DeferredAction {
  /** Closes the sheet, and runs `action` once it is gone. */
  closeThen(action: () => void): void;
  /** Pass as the sheet's `onClosed`. */
  runAction(): void;
}

export function useActionAfterClose(closeSheet: () => void): DeferredAction {
  const pendingAction = useRef<(() => void) | null>(null);
  return {
    closeThen(action) {
      pendingAction.current = action;
      closeSheet();
    },
    runAction() {
      pendingAction.current?.();
      pendingAction.current = null;
    },
  };
}

const useStyles = createStyles(({ colors }) => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  positioner: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopStartRadius: RADIUS.xxl,
    borderTopEndRadius: RADIUS.xxl,
    backgroundColor: colors.screen,
    // In the dark theme, the sheet and the dimmed screen behind it are almost the same color.
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  tall: { flexGrow: 1 },
  handle: {
    width: 42,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
    alignSelf: 'center',
    backgroundColor: colors.tertiaryText,
    opacity: 0.35,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.xl,
    paddingEnd: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  titles: { flex: 1, paddingVertical: SPACING.xs },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  fixedContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
}));
