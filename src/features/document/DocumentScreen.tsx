import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '../../design/Screen';
import { ErrorState, LoadingState } from '../../design/States';
import { useDatabaseQuery } from '../../shared/useDatabaseQuery';
import { useDocument } from '../../shared/useDocument';
import { listTranslationSummaries } from '../../storage/documentSummaryRepository';
import { translatedBlocks, translations } from '../../storage/schema/translations';
import { DocumentView } from './components/DocumentView';

export function DocumentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const documentQuery = useDocument(id);
  const translationsQuery = useDatabaseQuery({
    key: ['translationSummaries', id],
    tables: [translations, translatedBlocks],
    read: (session) => listTranslationSummaries(session, id),
  });
  const error = documentQuery.error ?? translationsQuery.error;

  if (error || !documentQuery.data || !translationsQuery.data) {
    return (
      <Screen>
        <ScreenHeader title="" />
        {error ? <ErrorState error={error} /> : <LoadingState />}
      </Screen>
    );
  }
  if (documentQuery.data.pages.length === 0)
    return <Redirect href={{ pathname: '/scan', params: { documentId: id } }} />;
  return (
    <Screen>
      <DocumentView {...documentQuery.data} translations={translationsQuery.data} />
    </Screen>
  );
}
