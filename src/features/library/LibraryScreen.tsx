import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { Button } from '../../design/Button';
import { Screen, ScreenContent, TabHeader } from '../../design/Screen';
import { SearchField } from '../../design/SearchField';
import { EmptyState, ErrorState } from '../../design/States';
import { SPACING } from '../../design/tokens';
import { BalanceChip } from '../../shared/BalanceChip';
import { useDatabaseQuery } from '../../shared/useDatabaseQuery';
import { usePreferences, useUpdatePreferences } from '../../shared/usePreferences';
import { listLibraryItems } from '../../storage/libraryRepository';
import { documents, pages, textBlocks } from '../../storage/schema/documents';
import { translatedBlocks, translations } from '../../storage/schema/translations';
import { DocumentList } from './components/DocumentList';
import { EmptyLibrary } from './components/EmptyLibrary';
import { LibrarySkeleton } from './components/LibrarySkeleton';

/** The list loads this many documents at first, and twice as many each time its end is reached. */
const INITIAL_ITEM_COUNT = 10;
const SEARCH_DELAY_MS = 150;

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const { librarySort: sort } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const [typedQuery, setTypedQuery] = useState('');
  const [query] = useDebounce(typedQuery.trim(), SEARCH_DELAY_MS);
  const [limit, setLimit] = useState(INITIAL_ITEM_COUNT);
  const { data, error, refetch } = useDatabaseQuery({
    key: ['library', query, sort, limit],
    tables: [documents, pages, textBlocks, translations, translatedBlocks],
    read: async (session) => ({
      query,
      items: await listLibraryItems(session, { query, sort, limit }),
    }),
    keepsPreviousResult: true,
  });
  const isLibraryEmpty = data?.items.length === 0 && !data.query;

  function changeQuery(text: string): void {
    setTypedQuery(text);
    setLimit(INITIAL_ITEM_COUNT);
  }

  function renderContent(): ReactElement {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!data) return <LibrarySkeleton />;
    if (isLibraryEmpty) return <EmptyLibrary />;
    if (data.items.length > 0)
      return (
        <DocumentList
          {...data}
          onEndReached={() => data.items.length >= limit && setLimit(limit * 2)}
        />
      );
    return (
      <ScreenContent isTab>
        <EmptyState
          icon="search"
          title={t('library.noResultTitle')}
          message={t('library.noResultMessage', { query: data.query })}
        >
          <Button
            label={t('common.clearSearch')}
            variant="secondary"
            onPress={() => changeQuery('')}
          />
        </EmptyState>
      </ScreenContent>
    );
  }

  return (
    <Screen>
      <TabHeader title={t('common.library')}>
        <BalanceChip />
      </TabHeader>
      {!isLibraryEmpty && (
        <View style={styles.controls}>
          <SearchField
            placeholder={t('library.searchPlaceholder')}
            value={typedQuery}
            onChangeText={changeQuery}
            style={styles.search}
          />
          <Button
            label={t(sort === 'date' ? 'library.sortDate' : 'library.sortName')}
            icon="sort"
            variant="secondary"
            size="small"
            style={styles.sort}
            onPress={() => updatePreferences({ librarySort: sort === 'date' ? 'name' : 'date' })}
          />
        </View>
      )}
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  search: { flex: 1 },
  sort: { alignSelf: 'stretch', borderRadius: 14, paddingHorizontal: SPACING.md },
});
