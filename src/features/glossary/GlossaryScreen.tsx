import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen, ScreenContent, ScreenHeader } from '../../design/Screen';
import { SearchField } from '../../design/SearchField';
import { SectionTitle } from '../../design/Section';
import { EmptyState, ErrorState, LoadingState } from '../../design/States';
import { SPACING } from '../../design/tokens';
import { filterEntries, MAX_GLOSSARY_ENTRY_COUNT, sortEntries } from '../../domain/glossary';
import type { GlossaryEntry } from '../../domain/translations';
import { useDatabaseQuery } from '../../shared/useDatabaseQuery';
import { getGlossary } from '../../storage/glossaryRepository';
import { glossaries, type GlossaryRecord } from '../../storage/schema/glossaries';
import { GlossaryActions } from './components/GlossaryActions';
import { GlossaryMenu } from './components/GlossaryMenu';
import { NoMatchState } from './components/NoMatchState';
import { TermList } from './components/TermList';
import { TermSheet } from './components/TermSheet';
import { useGlossaryImport } from './hooks/useGlossaryImport';

function GlossaryView({
  glossary,
  initialQuery,
}: {
  glossary: GlossaryRecord;
  initialQuery: string;
}): ReactElement {
  const { t } = useTranslation();
  const glossaryImport = useGlossaryImport(glossary.id);
  const [query, setQuery] = useState(initialQuery);
  const [editedEntry, setEditedEntry] = useState<GlossaryEntry | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const entries = useMemo(() => sortEntries(glossary.entries), [glossary.entries]);
  const matchingEntries = useMemo(() => filterEntries(entries, query), [entries, query]);

  function editEntry(entry: GlossaryEntry | null): void {
    setEditedEntry(entry);
    setIsSheetVisible(true);
  }

  return (
    <Screen>
      <ScreenHeader title={glossary.name}>
        <GlossaryMenu glossary={glossary} onImport={() => glossaryImport.reading.mutate()} />
      </ScreenHeader>
      {entries.length > 0 && (
        <View style={styles.search}>
          <SearchField
            placeholder={t('glossary.searchTerms')}
            value={query}
            onChangeText={setQuery}
          />
          <SectionTitle>
            {t('glossary.capacity', { part: entries.length, total: MAX_GLOSSARY_ENTRY_COUNT })}
          </SectionTitle>
        </View>
      )}
      {matchingEntries.length > 0 ? (
        <TermList entries={matchingEntries} onEdit={editEntry} />
      ) : (
        <ScreenContent>
          {entries.length > 0 ? (
            <NoMatchState />
          ) : (
            <EmptyState
              icon="glossary"
              title={t('glossary.noTermsTitle')}
              message={t('glossary.noTermsMessage')}
            />
          )}
        </ScreenContent>
      )}
      <GlossaryActions
        glossaryImport={glossaryImport}
        mainAction={{
          label: t('glossary.addTerm'),
          disabled: entries.length >= MAX_GLOSSARY_ENTRY_COUNT,
          onPress: () => editEntry(null),
        }}
      />
      <TermSheet
        isVisible={isSheetVisible}
        glossary={glossary}
        entry={editedEntry}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}

export function GlossaryScreen(): ReactElement {
  const { id, query = '' } = useLocalSearchParams<{ id: string; query?: string }>();
  const { data: glossary, error } = useDatabaseQuery({
    key: ['glossary', id],
    tables: [glossaries],
    read: (session) => getGlossary(session, id),
  });
  // The last result stays on screen while a deleted glossary's screen closes.
  if (glossary) return <GlossaryView glossary={glossary} initialQuery={query} />;
  return (
    <Screen>
      <ScreenHeader title="" />
      {error ? <ErrorState error={error} /> : <LoadingState />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
