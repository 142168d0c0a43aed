import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../design/Notice';
import { Screen, ScreenContent, ScreenHeader } from '../../design/Screen';
import { hasFixedLayout } from '../../domain/documents';
import { useDocument } from '../../shared/useDocument';
import { DocumentSummaryCard } from './components/DocumentSummary';
import { QueryScreen } from './components/QueryScreen';
import { ToolGrid } from './components/ToolGrid';

export function DocumentToolsScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const title = t('common.pdfTools');
  return (
    <QueryScreen title={title} query={useDocument(id)}>
      {({ document, pages }) => (
        <Screen>
          <ScreenHeader title={title} />
          <ScreenContent>
            <DocumentSummaryCard document={document} firstPage={pages[0]} />
            {hasFixedLayout(document.sourceKind) ? (
              <ToolGrid documentId={id} />
            ) : (
              <Notice tone="accent" message={t('tools.notPdf')} />
            )}
          </ScreenContent>
        </Screen>
      )}
    </QueryScreen>
  );
}
