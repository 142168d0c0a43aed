import type { ReactElement } from 'react';
import { View } from 'react-native';

import { playHaptic } from './haptics';
import { Text } from './Text';
import { createStyles } from './theme';
import { RADIUS, SPACING, TOUCH_TARGET } from './tokens';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string; disabled?: boolean }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            disabled={option.disabled}
            feedback="dim"
            style={styles.target}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                weight={isSelected ? 'bold' : 'semibold'}
                color={isSelected ? 'primary' : 'secondary'}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  track: { flexDirection: 'row', backgroundColor: colors.track, borderRadius: RADIUS.md },
  target: { flex: 1, minHeight: TOUCH_TARGET, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: 10, padding: SPACING.xs },
  selected: { backgroundColor: colors.thumb, boxShadow: shadows.small },
}));
