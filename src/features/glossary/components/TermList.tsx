import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TouchableCard } from '../../../design/Card';
import { Icon } from '../../../design/Icon';
import { Text } from '../../../design/Text';
import { createStyles, useTheme } from '../../../design/theme';
import { RADIUS, SPACING } from '../../../design/tokens';
import { getFirstStrongDirection } from '../../../domain/direction';
import type { GlossaryEntry } from '../../../domain/translations';

const MAX_TERM_LINE_COUNT = 3;

function TermRow({ entry, onPress }: { entry: GlossaryEntry; onPress(): void }): ReactElement {
  const styles = useStyles();
  const theme = useTheme();

  function renderTerm(term: string, weight: 'regular' | 'semibold'): ReactElement {
    return (
      <Text
        weight={weight}
        direction={getFirstStrongDirection(term) ?? theme.direction}
        numberOfLines={MAX_TERM_LINE_COUNT}
        style={styles.term}
      >
        {term}
      </Text>
    );
  }

  return (
    <View style={styles.item}>
      <TouchableCard
        label={`${entry.source}, ${entry.target}`}
        onPress={onPress}
        style={styles.row}
      >
        {renderTerm(entry.source, 'regular')}
        <Icon name="arrow" size={16} color={theme.colors.tertiaryText} />
        {renderTerm(entry.target, 'semibold')}
      </TouchableCard>
    </View>
  );
}

interface TermListProps {
  entries: GlossaryEntry[];
  onEdit(entry: GlossaryEntry): void;
}

export function TermList({ entries, onEdit }: TermListProps): ReactElement {
  return (
    <FlashList
      data={entries}
      keyExtractor={({ source }) => source}
      renderItem={({ item }) => <TermRow entry={item} onPress={() => onEdit(item)} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const useStyles = createStyles(() => ({
  item: { paddingHorizontal: SPACING.lg, paddingBottom: 6 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.md,
  },
  term: { flex: 1 },
}));
