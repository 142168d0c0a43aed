import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '../../design/Screen';
import { QueryFallback } from '../../design/States';
import { useDocument } from '../../shared/useDocument';
import { useTranslationSummaries } from '../../shared/useTranslationSummaries';
import { DocumentView } from './components/DocumentView';

export function DocumentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const documentQuery = useDocument(id);
  const translationsQuery = useTranslationSummaries(id);
  // A scan has no pages only while the scanner stores its first one, or deletes the document.
  if (documentQuery.isSuccess && documentQuery.data.pages.length > 0 && translationsQuery.data) {
    return (
      <Screen>
        <DocumentView {...documentQuery.data} translations={translationsQuery.data} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title="" />
      <QueryFallback query={documentQuery.isError ? documentQuery : translationsQuery} />
    </Screen>
  );
}
