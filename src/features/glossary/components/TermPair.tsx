import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../design/Icon';
import { Text } from '../../../design/Text';
import { useTheme } from '../../../design/theme';
import { SPACING } from '../../../design/tokens';
import { getFirstStrongDirection } from '../../../domain/direction';
import type { GlossaryEntry } from '../../../domain/translations';

const MAX_TERM_LINE_COUNT = 3;
const ARROW_SIZE = 16;

function Term({ text, weight }: { text: string; weight: 'regular' | 'semibold' }): ReactElement {
  const theme = useTheme();
  return (
    <Text
      weight={weight}
      direction={getFirstStrongDirection(text) ?? theme.direction}
      numberOfLines={MAX_TERM_LINE_COUNT}
      style={styles.column}
    >
      {text}
    </Text>
  );
}

export function TermPair({ source, target }: GlossaryEntry): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Term text={source} weight="regular" />
      <Icon name="arrow" size={ARROW_SIZE} color={colors.tertiaryText} />
      <Term text={target} weight="semibold" />
    </View>
  );
}

/** Names the two columns of the pairs below it. */
export function TermPairTitles(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.row, styles.titles]}>
      <Text variant="badge" color="secondary" style={styles.column}>
        {t('glossary.sourceTerm')}
      </Text>
      <Text variant="badge" color="secondary" style={styles.column}>
        {t('glossary.targetTerm')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { gap: 2 * SPACING.md + ARROW_SIZE },
  column: { flex: 1 },
});
