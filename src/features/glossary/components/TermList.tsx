import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TouchableCard } from '../../../design/Card';
import { RADIUS, SPACING } from '../../../design/tokens';
import type { GlossaryEntry } from '../../../domain/translations';
import { TermPair } from './TermPair';

function TermRow({ entry, onPress }: { entry: GlossaryEntry; onPress(): void }): ReactElement {
  return (
    <View style={styles.item}>
      <TouchableCard
        label={`${entry.source}, ${entry.target}`}
        onPress={onPress}
        style={styles.card}
      >
        <TermPair {...entry} />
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

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, paddingBottom: 6 },
  card: { paddingVertical: SPACING.md, borderRadius: RADIUS.md },
});
