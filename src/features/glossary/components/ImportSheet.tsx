import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../design/Button';
import { Card } from '../../../design/Card';
import { Notice } from '../../../design/Notice';
import { Sheet } from '../../../design/Sheet';
import { Text } from '../../../design/Text';
import { showSuccessToast } from '../../../design/Toast';
import { SPACING } from '../../../design/tokens';
import { removeRepeatedTerms, swapColumns } from '../../../domain/glossary';
import { getErrorMessage } from '../../../i18n/errorMessage';
import { useWorkflowContext } from '../../../shared/appContext';
import { addGlossaryEntries, createGlossary } from '../../../workflows/glossary/editGlossary';
import type { GlossaryFile } from '../../../workflows/glossary/glossaryFiles';
import { TermPair, TermPairTitles } from './TermPair';

const PREVIEW_ENTRY_COUNT = 5;

interface ImportSheetProps {
  file: GlossaryFile;
  /** Without it, the file becomes a new glossary. */
  glossaryId: string | undefined;
  onClosed(): void;
}

/** Shows the first pairs before they are stored, since a file need not say which column is the source. */
export function ImportSheet({ file, glossaryId, onClosed }: ImportSheetProps): ReactElement {
  const { t } = useTranslation();
  const context = useWorkflowContext();
  const [isVisible, setIsVisible] = useState(true);
  const [isSwapped, setIsSwapped] = useState(false);
  const entries = removeRepeatedTerms(isSwapped ? swapColumns(file.entries) : file.entries);
  const skippedRowCount = file.rowCount - entries.length;
  // The mutation's state reaches the button too late to stop a double tap.
  const hasStarted = useRef(false);
  const saving = useMutation({
    async mutationFn() {
      if (glossaryId) await addGlossaryEntries(context, glossaryId, entries);
      else await createGlossary(context, file.name, entries);
    },
    onSuccess() {
      setIsVisible(false);
      showSuccessToast(t('glossary.importedCount', { count: entries.length }));
    },
    onError: () => (hasStarted.current = false),
  });

  function startSaving(): void {
    if (!hasStarted.current) saving.mutate();
    hasStarted.current = true;
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={file.name}
      subtitle={t('glossary.termCount', { count: entries.length })}
      onClose={() => setIsVisible(false)}
      onClosed={onClosed}
      footer={
        <>
          {saving.error && <Notice tone="error" message={getErrorMessage(saving.error)} />}
          <Button
            label={t('glossary.swapColumns')}
            icon="swap"
            variant="secondary"
            onPress={() => setIsSwapped(!isSwapped)}
          />
          <Button
            label={t('common.import')}
            isLoading={saving.isPending || saving.isSuccess}
            onPress={startSaving}
          />
        </>
      }
    >
      <Text variant="caption" color="secondary" style={styles.note}>
        {t('glossary.checkColumns')}
      </Text>
      {skippedRowCount > 0 && (
        <Notice tone="warning" message={t('glossary.skippedRows', { total: skippedRowCount })} />
      )}
      <Card style={styles.pairs}>
        <TermPairTitles />
        {entries.slice(0, PREVIEW_ENTRY_COUNT).map((entry) => (
          <TermPair key={entry.source} {...entry} />
        ))}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.xs },
  pairs: { gap: SPACING.md },
});
