import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '../../../design/Button';
import { IconButton } from '../../../design/IconButton';
import { ActionBar, Screen, ScreenContent, ScreenHeader } from '../../../design/Screen';
import { Section } from '../../../design/Section';
import { SPACING } from '../../../design/tokens';
import { useWorkflowContext } from '../../../shared/appContext';
import type { DocumentCover } from '../../../storage/documentCoverRepository';
import { mergeDocuments } from '../../../workflows/pdfTools/editPdf';
import { saveEditedPdf } from '../../../workflows/pdfTools/saveEditedPdf';
import { moveItem } from '../arrangement';
import { DocumentPicker } from '../components/DocumentPicker';
import { DocumentSummaryCard } from '../components/DocumentSummary';
import { SaveBar } from '../components/SaveBar';

const MIN_DOCUMENT_COUNT = 2;

interface MergeOrderProps {
  covers: DocumentCover[];
  onChange(documentIds: string[]): void;
  onBack(): void;
}

function MergeOrder({ covers, onChange, onBack }: MergeOrderProps): ReactElement {
  const { t } = useTranslation();
  const context = useWorkflowContext();
  const sources = covers.map(({ document }) => document);
  const ids = sources.map(({ id }) => id);
  const pageCount = sources.reduce((count, document) => count + document.pageCount, 0);

  function moveDocument(fromIndex: number, toIndex: number): void {
    onChange(moveItem(ids, fromIndex, toIndex));
    AccessibilityInfo.announceForAccessibility(
      t('tools.position', { number: toIndex + 1, total: ids.length }),
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('tools.merge')} onBack={onBack} />
      <ScreenContent>
        <Section
          title={`${t('tools.mergeOrder')} · ${t('common.pageCount', { count: pageCount })}`}
          footer={t('tools.mergeNote')}
        >
          {covers.map((cover, index) => (
            <DocumentSummaryCard key={cover.document.id} {...cover}>
              <View style={styles.moveButtons}>
                <IconButton
                  icon="up"
                  size={18}
                  label={`${t('tools.moveUp')}, ${cover.document.title}`}
                  disabled={index === 0}
                  onPress={() => moveDocument(index, index - 1)}
                />
                <IconButton
                  icon="down"
                  size={18}
                  label={`${t('tools.moveDown')}, ${cover.document.title}`}
                  disabled={index === covers.length - 1}
                  onPress={() => moveDocument(index, index + 1)}
                />
              </View>
            </DocumentSummaryCard>
          ))}
        </Section>
        <Button
          label={t('tools.changeDocuments')}
          icon="library"
          variant="secondary"
          onPress={onBack}
        />
      </ScreenContent>
      <SaveBar
        label={t('tools.merge')}
        sources={sources}
        defaultTitle={t('tools.mergedTitle', { title: sources[0].title })}
        hasChanges
        save={async (target) => saveEditedPdf(context, await mergeDocuments(context, ids), target)}
      />
    </Screen>
  );
}

interface MergeToolProps {
  covers: DocumentCover[];
  /** Starts out selected. */
  documentId?: string;
}

export function MergeTool({ covers, documentId }: MergeToolProps): ReactElement {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState(documentId ? [documentId] : []);
  const [isOrdering, setIsOrdering] = useState(false);
  const selected = selectedIds.flatMap((id) => covers.filter(({ document }) => document.id === id));
  const canMerge = selected.length >= MIN_DOCUMENT_COUNT;

  function toggleDocuments(ids: string[]): void {
    setSelectedIds((current) => [
      ...current.filter((id) => !ids.includes(id)),
      ...ids.filter((id) => !current.includes(id)),
    ]);
  }

  if (isOrdering && canMerge)
    return (
      <MergeOrder covers={selected} onChange={setSelectedIds} onBack={() => setIsOrdering(false)} />
    );
  return (
    <Screen>
      <ScreenHeader title={t('tools.merge')} />
      <DocumentPicker
        covers={covers}
        prompt={t('tools.chooseDocuments')}
        selectedIds={selectedIds}
        onPick={toggleDocuments}
      />
      {covers.length > 0 && (
        <ActionBar>
          <Button
            label={t('common.continue')}
            disabled={!canMerge}
            onPress={() => setIsOrdering(true)}
          />
        </ActionBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  moveButtons: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
});
