import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from './colors';
import { playHaptic } from './haptics';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { useTheme } from './theme';
import { TOUCH_TARGET } from './tokens';
import { Touchable } from './Touchable';

export interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  /** Shown instead of a `label` that is too wide for the button. */
  shortLabel?: string;
  tone?: Tone;
  disabled?: boolean;
  onPress(): void;
}

/** An icon above its label. The buttons of a row share its width equally. */
export function ToolbarButton({
  icon,
  label,
  shortLabel = label,
  tone = 'neutral',
  disabled,
  onPress,
}: ToolbarButtonProps): ReactElement {
  const { colors } = useTheme();
  const shownTone = disabled ? 'neutral' : tone;
  return (
    <Touchable
      label={label}
      disabled={disabled}
      style={styles.button}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
    >
      <Icon name={icon} size={22} color={colors[shownTone].text} />
      <Text variant="tab" color={shownTone} align="center" maxFontSizeMultiplier={1.3}>
        {shortLabel}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', gap: 3 },
});
