import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { ListGroup, ListRow } from '../../design/ListRow';
import { Screen, ScreenContent, ScreenHeader } from '../../design/Screen';
import { SearchField } from '../../design/SearchField';
import { EmptyState, ErrorState, LoadingState } from '../../design/States';
import { filterEntries } from '../../domain/glossary';
import { findMatches } from '../../domain/search';
import { useWorkflowContext } from '../../shared/appContext';
import { useDatabaseQuery } from '../../shared/useDatabaseQuery';
import { listGlossaries } from '../../storage/glossaryRepository';
import { glossaries, type GlossaryRecord } from '../../storage/schema/glossaries';
import { createGlossary } from '../../workflows/glossary/editGlossary';
import { GlossaryActions } from './components/GlossaryActions';
import { NameSheet } from './components/NameSheet';
import { NoMatchState } from './components/NoMatchState';
import { useGlossaryImport } from './hooks/useGlossaryImport';

const SEARCH_DELAY_MS = 150;

function GlossaryRows({ records }: { records: GlossaryRecord[] }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const [typedQuery, setTypedQuery] = useState('');
  const [query] = useDebounce(typedQuery.trim(), SEARCH_DELAY_MS);
  const rows = records.flatMap((glossary) => {
    const hasMatchingName = query === '' || findMatches(glossary.name, query).length > 0;
    if (hasMatchingName) return [{ ...glossary, termQuery: '' }];
    return filterEntries(glossary.entries, query).length > 0
      ? [{ ...glossary, termQuery: query }]
      : [];
  });
  return (
    <>
      <SearchField
        placeholder={t('glossary.searchGlossaries')}
        value={typedQuery}
        onChangeText={setTypedQuery}
      />
      {rows.length === 0 && <NoMatchState />}
      {rows.length > 0 && (
        <ListGroup>
          {rows.map(({ id, name, entries, termQuery }) => (
            <ListRow
              key={id}
              icon="glossary"
              title={name}
              description={t('glossary.termCount', { count: entries.length })}
              onPress={() =>
                router.navigate({ pathname: '/glossaries/[id]', params: { id, query: termQuery } })
              }
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

export function GlossaryListScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const context = useWorkflowContext();
  const glossaryImport = useGlossaryImport();
  const [isCreating, setIsCreating] = useState(false);
  const {
    data: records,
    error,
    isPending,
  } = useDatabaseQuery({
    key: ['glossaries'],
    tables: [glossaries],
    read: listGlossaries,
  });
  return (
    <Screen>
      <ScreenHeader title={t('glossary.title')} />
      <ScreenContent>
        {isPending && <LoadingState />}
        {error && <ErrorState error={error} />}
        {records?.length === 0 && (
          <EmptyState
            icon="glossary"
            title={t('glossary.emptyTitle')}
            message={t('glossary.emptyMessage')}
          />
        )}
        {records && records.length > 0 && <GlossaryRows records={records} />}
      </ScreenContent>
      <GlossaryActions
        glossaryImport={glossaryImport}
        mainAction={{ label: t('glossary.create'), onPress: () => setIsCreating(true) }}
      />
      <NameSheet
        isVisible={isCreating}
        title={t('glossary.create')}
        initialName=""
        saveName={(name) => createGlossary(context, name)}
        onSaved={(id) => router.navigate({ pathname: '/glossaries/[id]', params: { id } })}
        onClose={() => setIsCreating(false)}
      />
    </Screen>
  );
}
