import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from './theme';
import { RADIUS, SPACING } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

export function TouchableCard({
  isSelected,
  style,
  ...props
}: TouchableProps & { isSelected?: boolean }): ReactElement {
  const styles = useStyles();
  return <Touchable style={[styles.card, isSelected && styles.selected, style]} {...props} />;
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.border,
    padding: SPACING.lg,
    boxShadow: shadows.small,
  },
  selected: { backgroundColor: colors.accent.tint, borderColor: colors.accent.base },
}));
