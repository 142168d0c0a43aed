import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useTheme } from './theme';
import { SPACING, TOUCH_TARGET } from './tokens';

interface SliderProps {
  label: string;
  /** `value` as the user reads it. */
  valueText: string;
  value: number;
  range: { min: number; max: number; step: number };
  onChange(value: number): void;
}

/** The track runs from left to right in a mirrored interface too, like the page that it adjusts. */
export function Slider({ label, valueText, value, range, onChange }: SliderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Text variant="label" weight="semibold" color="secondary" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.track, { direction: 'ltr' }]}>
        <NativeSlider
          aria-label={label}
          aria-valuenow={value}
          aria-valuemin={range.min}
          aria-valuemax={range.max}
          aria-valuetext={valueText}
          value={value}
          minimumValue={range.min}
          maximumValue={range.max}
          step={range.step}
          tapToSeek
          minimumTrackTintColor={colors.accent.base}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.accent.base}
          style={styles.slider}
          onValueChange={onChange}
        />
      </View>
      <Text variant="label" align="end" style={styles.value}>
        {valueText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { minWidth: 64 },
  track: { flex: 1 },
  slider: { height: TOUCH_TARGET },
  value: { minWidth: 40 },
});
