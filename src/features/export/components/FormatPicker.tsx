import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TouchableCard } from '../../../design/Card';
import { playHaptic } from '../../../design/haptics';
import { Icon } from '../../../design/Icon';
import { Text } from '../../../design/Text';
import { useTheme } from '../../../design/theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../../design/tokens';
import type { ExportFormat } from '../../../domain/exports';
import { FORMAT_ICONS } from '../formatIcons';

const FORMAT_ROWS: { formats: ExportFormat[]; hasIcons: boolean }[] = [
  { formats: ['pdf', 'image-pdf'], hasIcons: true },
  { formats: ['docx', 'xlsx', 'pptx'], hasIcons: true },
  { formats: ['txt', 'rtf', 'html', 'jpg', 'png'], hasIcons: false },
];

interface FormatPickerProps {
  value: ExportFormat;
  onChange(format: ExportFormat): void;
}

export function FormatPicker({ value, onChange }: FormatPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function renderOption(format: ExportFormat, hasIcon: boolean): ReactElement {
    const isSelected = format === value;
    const label = t(`export.formats.${format}`);
    return (
      <TouchableCard
        key={format}
        role="radio"
        label={label}
        aria-checked={isSelected}
        isSelected={isSelected}
        style={styles.option}
        onPress={() => {
          playHaptic('selection');
          onChange(format);
        }}
      >
        {hasIcon && (
          <Icon
            name={FORMAT_ICONS[format]}
            size={18}
            weight={isSelected ? 'fill' : 'regular'}
            color={isSelected ? colors.accent.text : colors.secondaryText}
          />
        )}
        <Text variant="label" color={isSelected ? 'accent' : 'primary'} style={styles.label}>
          {label}
        </Text>
      </TouchableCard>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('export.format')} style={styles.rows}>
      {FORMAT_ROWS.map(({ formats, hasIcons }) => (
        <View key={formats[0]} style={styles.row}>
          {formats.map((format) => renderOption(format, hasIcons))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + 2,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    padding: SPACING.xs + 2,
    borderRadius: RADIUS.md,
  },
  label: { flexShrink: 1 },
});
