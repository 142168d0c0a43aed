import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
  /** `dim` suits rows, which would show gaps if they shrank. */
  feedback?: 'shrink' | 'dim';
  children?: ReactNode;
}

/** The base of every control: a role, a label, and visible pressed and disabled states. */
export function Touchable({
  label,
  role = 'button',
  feedback = 'shrink',
  disabled,
  style,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles[feedback], disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  shrink: { opacity: 0.85, transform: [{ scale: 0.975 }] },
  dim: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});
