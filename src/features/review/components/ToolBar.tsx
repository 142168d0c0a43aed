import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFullWidthStyle } from '../../../design/Screen';
import { createStyles } from '../../../design/theme';
import { SPACING } from '../../../design/tokens';
import { useIsKeyboardVisible } from '../../../shared/useIsKeyboardVisible';

/** A low bar at the bottom, which leaves room for the text while the keyboard is open. */
export function ToolBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = Math.max(useIsKeyboardVisible() ? 0 : bottom, SPACING.sm);
  const fullWidthStyle = useFullWidthStyle(SPACING.md);
  return <View style={[styles.bar, fullWidthStyle, { paddingBottom }]}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
