import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { playHaptic } from '../../../design/haptics';
import { useTabBarPadding } from '../../../design/Screen';
import { SPACING } from '../../../design/tokens';
import { DocumentActionsSheet } from '../../../shared/DocumentActionsSheet';
import type { LibraryItem } from '../../../storage/libraryRepository';
import type { DocumentRecord } from '../../../storage/schema/documents';
import { DocumentCard } from './DocumentCard';

interface DocumentListProps {
  items: LibraryItem[];
  query: string;
  onEndReached(): void;
}

export function DocumentList({ items, query, onEndReached }: DocumentListProps): ReactElement {
  const router = useRouter();
  const paddingBottom = useTabBarPadding();
  const [selectedDocument, setSelectedDocument] = useState<DocumentRecord | null>(null);
  const [areActionsVisible, setAreActionsVisible] = useState(false);

  function openDocument({ document: { id, isCapturing }, matchingText }: LibraryItem): void {
    if (isCapturing) router.navigate({ pathname: '/scan', params: { documentId: id } });
    else
      router.navigate({
        pathname: '/documents/[id]',
        params: matchingText ? { id, query } : { id },
      });
  }

  function showActions({ document }: LibraryItem): void {
    playHaptic('longPress');
    setSelectedDocument(document);
    setAreActionsVisible(true);
  }

  return (
    <>
      <FlashList
        data={items}
        extraData={query}
        keyExtractor={({ document }) => document.id}
        renderItem={({ item }) => (
          <DocumentCard
            item={item}
            query={query}
            onOpen={() => openDocument(item)}
            onShowActions={() => showActions(item)}
          />
        )}
        // A new document must appear at the top, not above the visible part.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
      />
      {selectedDocument && (
        <DocumentActionsSheet
          isVisible={areActionsVisible}
          document={selectedDocument}
          onClose={() => setAreActionsVisible(false)}
        />
      )}
    </>
  );
}
