import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../design/Button';
import { TouchableCard } from '../../../design/Card';
import { Icon } from '../../../design/Icon';
import { Notice } from '../../../design/Notice';
import { ScreenContent } from '../../../design/Screen';
import { SearchField } from '../../../design/SearchField';
import { EmptyState } from '../../../design/States';
import { Text } from '../../../design/Text';
import { useTheme } from '../../../design/theme';
import { SPACING } from '../../../design/tokens';
import { normalizeForSearch } from '../../../domain/search';
import { formatDocumentDetails } from '../../../i18n/format';
import type { DocumentCover } from '../../../storage/documentCoverRepository';
import { useInlineImport } from '../hooks/useInlineImport';
import { DocumentSummary } from './DocumentSummary';
import { SelectionMark } from './SelectionMark';

/** A shorter list fits on the screen. */
const MIN_SEARCHABLE_COUNT = 7;

interface DocumentPickerProps {
  covers: DocumentCover[];
  prompt: string;
  /** In the order of selection. Without it, a document is picked with one tap. */
  selectedIds?: string[];
  /** Receives the tapped document, or the ones that were just imported. */
  onPick(documentIds: string[]): void;
}

function PickerRow({
  cover,
  selectedIds,
  onPick,
}: Pick<DocumentPickerProps, 'selectedIds' | 'onPick'> & { cover: DocumentCover }): ReactElement {
  const { colors } = useTheme();
  const { document } = cover;
  const number = (selectedIds?.indexOf(document.id) ?? -1) + 1;
  return (
    <TouchableCard
      label={`${document.title}, ${formatDocumentDetails(document)}`}
      role={selectedIds ? 'checkbox' : 'button'}
      aria-checked={selectedIds && number > 0}
      isSelected={number > 0}
      style={styles.row}
      onPress={() => onPick([document.id])}
    >
      <DocumentSummary {...cover}>
        {selectedIds ? (
          <SelectionMark isSelected={number > 0} number={number} />
        ) : (
          <Icon name="forward" size={16} color={colors.tertiaryText} />
        )}
      </DocumentSummary>
    </TouchableCard>
  );
}

export function DocumentPicker({
  covers,
  prompt,
  selectedIds,
  onPick,
}: DocumentPickerProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const importMutation = useInlineImport(onPick);
  const importButton = {
    label: t('tools.importPdf'),
    icon: 'import',
    isLoading: importMutation.isPending,
    onPress: () => importMutation.mutate(),
  } as const;
  const formatNotice = importMutation.data?.hasOtherDocuments && (
    <Notice tone="accent" message={t('tools.notPdf')} />
  );

  if (covers.length === 0) {
    return (
      <ScreenContent>
        {formatNotice}
        <EmptyState
          icon="filePdf"
          title={t('tools.noDocumentsTitle')}
          message={t('tools.noDocumentsMessage')}
        >
          <Button {...importButton} />
          <Button
            label={t('common.scan')}
            icon="scan"
            variant="secondary"
            onPress={() => router.navigate('/scan')}
          />
        </EmptyState>
      </ScreenContent>
    );
  }
  const searchText = normalizeForSearch(query).trim();
  return (
    <>
      <View style={styles.header}>
        <View style={styles.promptRow}>
          <Text color="secondary" style={styles.prompt}>
            {prompt}
          </Text>
          <Button {...importButton} label={t('common.import')} variant="tinted" size="small" />
        </View>
        {formatNotice}
        {covers.length >= MIN_SEARCHABLE_COUNT && (
          <SearchField
            placeholder={t('tools.searchTitles')}
            value={query}
            onChangeText={setQuery}
          />
        )}
      </View>
      <FlashList
        data={covers.filter(({ document }) => document.searchTitle.includes(searchText))}
        extraData={selectedIds}
        keyExtractor={({ document }) => document.id}
        renderItem={({ item }) => (
          <PickerRow cover={item} selectedIds={selectedIds} onPick={onPick} />
        )}
        ListEmptyComponent={
          <Text color="secondary" align="center">
            {t('tools.noMatch')}
          </Text>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: SPACING.lg,
          paddingBottom: bottom + SPACING.lg,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  promptRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  prompt: { flex: 1, paddingStart: SPACING.xs },
  row: { padding: SPACING.md, marginBottom: SPACING.sm },
});
