import { useNavigation, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
  type ScrollViewProps,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { createStyles } from './theme';
import { MAX_CONTENT_WIDTH, SPACING } from './tokens';
import { useSystemBack } from './useSystemBack';

/** The height that the floating tab bar covers above the bottom inset. */
const TAB_BAR_INSET = 112;

/** Returns the bottom padding that keeps a tab's content clear of the tab bar. */
export function useTabBarPadding(): number {
  return useSafeAreaInsets().bottom + TAB_BAR_INSET;
}

/** Returns a function that goes back, or to the Library if the screen was opened by a link. */
export function useGoBack(): () => void {
  const router = useRouter();
  const navigation = useNavigation();
  return () => {
    // A second tap, or a task that ends after the user has left, must not close another screen.
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  };
}

/** Goes back after the render in which `isDone` becomes true, which also releases a `DiscardGuard`. */
export function useGoBackWhen(isDone: boolean): void {
  const goBack = useEffectEvent(useGoBack());
  useEffect(() => {
    if (isDone) goBack();
  }, [isDone]);
}

/** Extends a bar to a tablet's edges, and keeps its content `padding` inside the screen's column. */
export function useFullWidthStyle(padding: number): ViewStyle {
  const sideMargin = Math.max(0, useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2;
  return { marginHorizontal: -sideMargin, paddingHorizontal: sideMargin + padding };
}

/** The root of a screen: background, top inset, keyboard avoidance and the width on tablets. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.column, { paddingTop: insets.top }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

interface ScreenHeaderProps {
  title: string;
  /** Replaces going back, also for Android's back button. */
  onBack?(): void;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, onBack, children }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const goBack = useGoBack();
  useSystemBack(onBack);
  return (
    <View style={styles.header}>
      <IconButton icon="back" label={t('common.back')} onPress={onBack ?? goBack} />
      <Text
        variant="title"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

/** The large title of a tab. */
export function TabHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tabHeader}>
      <Text variant="display" role="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** Scrolling content with the standard gutter and gap. */
export function ScreenContent({
  isTab,
  contentContainerStyle,
  ...props
}: ScrollViewProps & { isTab?: boolean }): ReactElement {
  const styles = useStyles();
  const tabBarPadding = useTabBarPadding();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: isTab ? tabBarPadding : bottom + SPACING.xxl },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

/** Holds a screen's main action, above the bottom inset. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const fullWidthStyle = useFullWidthStyle(SPACING.lg);
  return (
    <View
      style={[styles.actionBar, fullWidthStyle, { paddingBottom: Math.max(bottom, SPACING.lg) }]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.screen },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingStart: SPACING.xs,
    paddingEnd: SPACING.md,
  },
  tabHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 60,
    paddingHorizontal: SPACING.xl,
  },
  title: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  actionBar: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
