import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { RADIUS, TOUCH_TARGET } from './tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: string;
  size?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  color,
  size = 22,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable feedback="dim" style={[styles.button, style]} {...props}>
      <Icon name={icon} size={size} color={color} weight={icon === 'more' ? 'bold' : 'regular'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
