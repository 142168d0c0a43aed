import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../design/Card';
import { IconButton } from '../../../design/IconButton';
import { LanguagePickerSheet } from '../../../design/LanguagePickerSheet';
import { Text } from '../../../design/Text';
import { createStyles, useTheme } from '../../../design/theme';
import { SPACING, TOUCH_TARGET } from '../../../design/tokens';
import { Touchable } from '../../../design/Touchable';
import type { LanguageCode } from '../../../domain/languages';
import { usePreferences } from '../../../shared/usePreferences';
import type { SetupValues } from '../setupValues';

/** Two language names share one row. */
const MAX_FONT_SCALE = 1.3;

export type LanguageSide = 'source' | 'target';

interface LanguageButtonProps {
  caption: string;
  name: string;
  align: 'start' | 'end';
  isPlaceholder?: boolean;
  onPress(): void;
}

function LanguageButton({
  caption,
  name,
  align,
  isPlaceholder,
  onPress,
}: LanguageButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={`${caption}, ${name}`}
      feedback="dim"
      onPress={onPress}
      style={styles.language}
    >
      <Text
        variant="caption"
        color="secondary"
        align={align}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {caption}
      </Text>
      <Text
        variant="title"
        color={isPlaceholder ? 'accent' : 'primary'}
        align={align}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {name}
      </Text>
    </Touchable>
  );
}

interface LanguageCardProps {
  values: SetupValues;
  detectedLanguage: LanguageCode | null;
  openPicker: LanguageSide | null;
  onOpenPicker(side: LanguageSide | null): void;
  onChange(changes: Partial<SetupValues>): void;
}

export function LanguageCard(props: LanguageCardProps): ReactElement {
  const { values, detectedLanguage, openPicker, onOpenPicker, onChange } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { recentLanguages } = usePreferences();
  const { targetLanguage } = values;
  const sourceLanguage = values.sourceLanguage ?? detectedLanguage;
  const isDetected = !values.sourceLanguage && detectedLanguage !== null;
  const pickerProps = { recentLanguages, onClose: () => onOpenPicker(null) };

  return (
    <Card style={styles.card}>
      <LanguageButton
        caption={t(isDetected ? 'translate.fromDetected' : 'translate.from')}
        name={sourceLanguage ? t(`languages.${sourceLanguage}`) : t('translate.anyLanguage')}
        align="start"
        onPress={() => onOpenPicker('source')}
      />
      <IconButton
        icon="swap"
        size={20}
        color={colors.accent.text}
        label={t('translate.swapLanguages')}
        disabled={!sourceLanguage || !targetLanguage}
        onPress={() => onChange({ sourceLanguage: targetLanguage, targetLanguage: sourceLanguage })}
        style={styles.swap}
      />
      <LanguageButton
        caption={t('translate.to')}
        name={targetLanguage ? t(`languages.${targetLanguage}`) : t('translate.choose')}
        align="end"
        isPlaceholder={!targetLanguage}
        onPress={() => onOpenPicker('target')}
      />
      <LanguagePickerSheet
        {...pickerProps}
        isVisible={openPicker === 'source'}
        title={t('translate.sourceTitle')}
        value={values.sourceLanguage}
        automaticOption={{
          label: t('common.detectAutomatically'),
          onSelect: () => onChange({ sourceLanguage: null }),
        }}
        onSelect={(language) => onChange({ sourceLanguage: language })}
      />
      <LanguagePickerSheet
        {...pickerProps}
        isVisible={openPicker === 'target'}
        title={t('translate.targetTitle')}
        value={targetLanguage}
        onSelect={(language) => onChange({ targetLanguage: language })}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  language: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  swap: { marginHorizontal: SPACING.sm, backgroundColor: colors.accent.tint },
}));
