import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { PAPER_COLORS } from '../../../design/colors';
import { Icon } from '../../../design/Icon';
import { Text } from '../../../design/Text';
import { createStyles, useTheme } from '../../../design/theme';
import { RADIUS } from '../../../design/tokens';
import { formatNumber } from '../../../i18n/format';

interface SelectionMarkProps {
  isSelected: boolean;
  /** Shown in place of the check mark, where the order of selection matters. */
  number?: number;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the control around it carries the state. */
export function SelectionMark({ isSelected, number, style }: SelectionMarkProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const content = number ? (
    <Text variant="badge" color="onAccent" maxFontSizeMultiplier={1}>
      {formatNumber(number)}
    </Text>
  ) : (
    <Icon name="check" size={14} weight="bold" color={colors.onAccent} />
  );
  return (
    <View aria-hidden style={[styles.mark, isSelected && styles.selected, style]}>
      {isSelected && content}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.tertiaryText,
    backgroundColor: PAPER_COLORS.page,
  },
  selected: { borderColor: colors.accent.base, backgroundColor: colors.accent.base },
}));
