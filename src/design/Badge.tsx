import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from './colors';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADIUS, SPACING, TOUCH_TARGET } from './tokens';
import { Touchable } from './Touchable';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  size?: 'small' | 'large';
  maxLineCount?: number;
}

export function Badge({
  label,
  tone = 'accent',
  icon,
  size = 'small',
  maxLineCount = 1,
}: BadgeProps): ReactElement {
  const { tint, text } = useTheme().colors[tone];
  const isLarge = size === 'large';
  return (
    <View style={[styles.badge, isLarge && styles.large, { backgroundColor: tint }]}>
      {icon && (
        <Icon
          name={icon}
          size={isLarge ? 15 : 13}
          color={text}
          weight={icon === 'check' ? 'bold' : 'fill'}
        />
      )}
      <Text
        variant={isLarge ? 'label' : 'badge'}
        color={tone}
        numberOfLines={maxLineCount}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

/** A badge that can be pressed, inside a full-height touch target. */
export function BadgeButton({
  onPress,
  size = 'large',
  ...badge
}: BadgeProps & { onPress(): void }): ReactElement {
  return (
    <Touchable label={badge.label} onPress={onPress} style={styles.target}>
      <Badge size={size} {...badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: 10,
  },
  large: { minHeight: 32, paddingHorizontal: SPACING.md, borderRadius: RADIUS.pill, gap: 6 },
  label: { flexShrink: 1 },
  target: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
});
