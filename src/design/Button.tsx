import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { Colors } from './colors';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import { RADIUS, SPACING, TOUCH_TARGET } from './tokens';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'danger' | 'text';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  /** `small` is a pill that is as wide as its label. */
  size?: 'large' | 'small';
  icon?: IconName;
  disabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getContentColor(colors: Colors, variant: ButtonVariant): string {
  const contentColors = {
    primary: colors.onAccent,
    secondary: colors.text,
    tinted: colors.accent.text,
    danger: colors.error.text,
    text: colors.accent.text,
  };
  return contentColors[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  disabled,
  isLoading,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = getContentColor(useTheme().colors, variant);
  const isLarge = size === 'large';
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        isLarge && variant === 'primary' && !disabled && styles.raised,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {!isLoading && icon && (
        <Icon name={icon} size={isLarge ? 20 : 16} color={color} weight="bold" />
      )}
      <Text variant={isLarge ? 'strong' : 'label'} align="center" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  large: { minHeight: 52, borderRadius: RADIUS.lg },
  small: { minHeight: TOUCH_TARGET, borderRadius: RADIUS.pill, alignSelf: 'flex-start', gap: 6 },
  primary: { backgroundColor: colors.accent.base },
  raised: { boxShadow: shadows.accent },
  secondary: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  tinted: { backgroundColor: colors.accent.tint },
  danger: { backgroundColor: colors.error.tint, borderWidth: 1, borderColor: colors.error.border },
  text: { minHeight: TOUCH_TARGET },
  label: { flexShrink: 1 },
}));
