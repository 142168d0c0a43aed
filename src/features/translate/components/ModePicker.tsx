import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import RadioGroup from 'react-native-radio-buttons-group';

import { playHaptic } from '../../../design/haptics';
import { Icon } from '../../../design/Icon';
import type { IconName } from '../../../design/icons';
import { Section } from '../../../design/Section';
import { Text } from '../../../design/Text';
import { createStyles, useTheme } from '../../../design/theme';
import { RADIUS, SPACING } from '../../../design/tokens';
import { useIsTextLarge } from '../../../design/useIsTextLarge';
import type { TranslationMode } from '../../../domain/translations';

const MODE_ICONS: Record<TranslationMode, IconName> = {
  standard: 'chat',
  professional: 'briefcase',
  legal_business: 'legal',
  custom: 'sliders',
};

/** Below this window width, the longest title fits beside its icon only in smaller type. */
const MIN_REGULAR_WIDTH = 375;

const MODES = Object.keys(MODE_ICONS) as TranslationMode[];

function ModeLabel({
  mode,
  isSelected,
}: {
  mode: TranslationMode;
  isSelected: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  return (
    <View style={styles.label}>
      <View style={styles.titleRow}>
        <Icon
          name={MODE_ICONS[mode]}
          size={isNarrow ? 14 : 18}
          color={isSelected ? colors.accent.text : colors.text}
        />
        <Text
          variant={isNarrow ? 'label' : 'strong'}
          color={isSelected ? 'accent' : 'primary'}
          style={styles.title}
        >
          {t(`translate.mode_${mode}`)}
        </Text>
      </View>
      <Text variant="footnote" color="secondary">
        {t(`translate.modeHint_${mode}`)}
      </Text>
    </View>
  );
}

interface ModePickerProps {
  mode: TranslationMode;
  onChange(mode: TranslationMode): void;
}

export function ModePicker({ mode: selectedMode, onChange }: ModePickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const radioButtons = MODES.map((mode) => ({
    id: mode,
    accessibilityLabel: `${t(`translate.mode_${mode}`)}, ${t(`translate.modeHint_${mode}`)}`,
    label: <ModeLabel mode={mode} isSelected={mode === selectedMode} />,
    // The card's border and fill show the selection, so the library's circle has no size.
    size: 0,
    borderSize: 0,
    containerStyle: [
      styles.card,
      isTextLarge && styles.wideCard,
      mode === selectedMode && styles.selectedCard,
    ],
  }));
  return (
    <Section title={t('translate.mode')}>
      <RadioGroup
        accessibilityLabel={t('translate.mode')}
        layout="row"
        radioButtons={radioButtons}
        selectedId={selectedMode}
        containerStyle={styles.group}
        onPress={(id) => {
          playHaptic('selection');
          onChange(id as TranslationMode);
        }}
      />
    </Section>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  group: { flexWrap: 'wrap', alignItems: 'stretch', gap: SPACING.sm },
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'flex-start',
    marginHorizontal: 0,
    marginVertical: 0,
    paddingVertical: SPACING.md,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.xs,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.small,
  },
  wideCard: { flexBasis: '100%' },
  selectedCard: { borderColor: colors.accent.base, backgroundColor: colors.accent.tint },
  label: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  title: { flexShrink: 1 },
}));
