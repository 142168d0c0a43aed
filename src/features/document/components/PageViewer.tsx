import { useState, type ReactElement } from 'react';

import { QueryFallback } from '../../../design/States';
import { hasFixedLayout } from '../../../domain/documents';
import { useDatabaseQuery } from '../../../shared/useDatabaseQuery';
import { pages, textBlocks } from '../../../storage/schema/documents';
import { translatedBlocks } from '../../../storage/schema/translations';
import { getTranslatedPage } from '../../../storage/translatedPageRepository';
import type { PageViewProps, StoredPair } from '../pageView';
import { BlockSheet } from './BlockSheet';
import { FixedPageView } from './FixedPageView';
import { FlowPageView } from './FlowPageView';

interface PageViewerProps extends Omit<PageViewProps, 'content' | 'onSelectBlock'> {
  showsText: boolean;
  onSwipe(direction: 'left' | 'right'): void;
}

/** Loads the text of one page and shows it in the viewer for the document's format. */
export function PageViewer({ showsText, onSwipe, ...props }: PageViewerProps): ReactElement {
  const { document, page, translation } = props;
  const translationId = translation?.id ?? null;
  const [selectedPair, setSelectedPair] = useState<StoredPair | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const contentQuery = useDatabaseQuery({
    key: [
      'pageContent',
      page.id,
      page.recognitionStatus,
      page.imagePath,
      page.index,
      translationId,
    ],
    tables: [pages, textBlocks, translatedBlocks],
    read: (session) => getTranslatedPage(session, page, translationId),
  });
  if (!contentQuery.isSuccess) return <QueryFallback query={contentQuery} />;

  function selectBlock(pair: StoredPair): void {
    setSelectedPair(pair);
    setIsSheetVisible(true);
  }

  const view = { ...props, content: contentQuery.data, onSelectBlock: selectBlock };
  return (
    <>
      {hasFixedLayout(document.sourceKind) ? (
        <FixedPageView {...view} showsText={showsText} onSwipe={onSwipe} />
      ) : (
        <FlowPageView {...view} />
      )}
      {selectedPair && (
        <BlockSheet
          isVisible={isSheetVisible}
          documentId={document.id}
          translationId={translationId}
          pair={selectedPair}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
