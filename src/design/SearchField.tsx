import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { PlainInput } from './TextField';
import { createStyles, useTheme } from './theme';
import { SPACING, TOUCH_TARGET } from './tokens';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText(value: string): void;
  onSubmitEditing?(): void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, direction } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Icon name="search" size={18} color={colors.secondaryText} />
      <PlainInput
        label={props.placeholder}
        direction={direction}
        role="searchbox"
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={1.3}
        style={styles.input}
        {...props}
      />
      {props.value.length > 0 && (
        <IconButton
          icon="close"
          size={16}
          color={colors.secondaryText}
          label={t('common.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.md,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.small,
  },
  input: { flex: 1, minHeight: TOUCH_TARGET },
}));
