import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCANNER_COLORS } from '../../design/colors';
import { playHaptic } from '../../design/haptics';
import { Icon } from '../../design/Icon';
import { Text } from '../../design/Text';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../design/tokens';
import { Touchable } from '../../design/Touchable';

interface ToggleProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

function Toggle({
  label,
  isOn,
  onChange,
  children,
}: ToggleProps & { label: string; children: ReactNode }): ReactElement {
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      style={styles.target}
      onPress={() => {
        playHaptic('selection');
        onChange(!isOn);
      }}
    >
      {children}
    </Touchable>
  );
}

export function TorchToggle(props: ToggleProps): ReactElement {
  const { t } = useTranslation();
  const color = props.isOn ? SCANNER_COLORS.torch : SCANNER_COLORS.text;
  return (
    <Toggle label={t('scanner.torch')} {...props}>
      <Icon name="torch" size={24} color={color} weight={props.isOn ? 'fill' : 'regular'} />
    </Toggle>
  );
}

export function AutoCaptureToggle(props: ToggleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Toggle label={t('scanner.autoCapture')} {...props}>
      <View style={[styles.pill, props.isOn && styles.pillOn]}>
        <Text
          variant="label"
          color={props.isOn ? 'onAccent' : 'primary'}
          maxFontSizeMultiplier={1.4}
        >
          {t(props.isOn ? 'scanner.auto' : 'scanner.manual')}
        </Text>
      </View>
    </Toggle>
  );
}

export function ScannerTopBar({
  onCancel,
  children,
}: {
  onCancel(): void;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <Touchable
        label={t('common.cancel')}
        feedback="dim"
        style={[styles.target, styles.cancel]}
        onPress={onCancel}
      >
        <Text weight="medium" maxFontSizeMultiplier={1.4}>
          {t('common.cancel')}
        </Text>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
  },
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cancel: { marginEnd: 'auto' },
  pill: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: SCANNER_COLORS.surface,
  },
  pillOn: { backgroundColor: SCANNER_COLORS.good },
});
