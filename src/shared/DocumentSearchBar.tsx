import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../design/IconButton';
import { SearchField } from '../design/SearchField';
import { Text } from '../design/Text';
import { SPACING, TOUCH_TARGET } from '../design/tokens';
import { useSystemBack } from '../design/useSystemBack';
import type { DocumentSearch } from './useDocumentSearch';

interface DocumentSearchBarProps {
  search: DocumentSearch;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function DocumentSearchBar({ search, children }: DocumentSearchBarProps): ReactElement {
  const { t } = useTranslation();
  const closeSearch = (): void => search.setQuery(null);
  useSystemBack(closeSearch);
  return (
    <View style={styles.bar}>
      <IconButton icon="back" label={t('document.closeSearch')} onPress={closeSearch} />
      <SearchField
        placeholder={t('document.search')}
        value={search.query ?? ''}
        autoFocus={!search.query}
        onChangeText={search.setQuery}
        onSubmitEditing={() => search.moveBy(1)}
        style={styles.field}
      />
      {children}
    </View>
  );
}

export function MatchNavigator({
  search: { matches, activeIndex, moveBy },
}: {
  search: DocumentSearch;
}): ReactElement {
  const { t } = useTranslation();
  const total = matches?.length ?? 0;
  return (
    <View style={styles.navigator}>
      <Text variant="badge" color="secondary" role="status" style={styles.field}>
        {total > 0
          ? t('document.matchPosition', { number: activeIndex + 1, total })
          : matches && t('document.noMatches')}
      </Text>
      <IconButton
        icon="up"
        size={18}
        label={t('document.previousMatch')}
        disabled={total < 2}
        onPress={() => moveBy(-1)}
      />
      <IconButton
        icon="down"
        size={18}
        label={t('document.nextMatch')}
        disabled={total < 2}
        onPress={() => moveBy(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingStart: SPACING.xs,
    paddingEnd: SPACING.lg,
  },
  field: { flex: 1 },
  navigator: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET },
});
