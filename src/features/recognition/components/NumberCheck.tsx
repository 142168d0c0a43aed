import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../design/Button';
import { ProgressBar } from '../../../design/ProgressBar';
import { useGoBack } from '../../../design/Screen';
import { EmptyState, QueryFallback } from '../../../design/States';
import { Text } from '../../../design/Text';
import { SPACING } from '../../../design/tokens';
import { useDatabaseQuery } from '../../../shared/useDatabaseQuery';
import { listUncertainBlockIds } from '../../../storage/recognitionRepository';
import { textBlocks } from '../../../storage/schema/documents';
import { useBlockOnPage } from '../hooks/useBlockOnPage';
import { NumberForm } from './NumberForm';

function NumberStep({ blockId, onSkip }: { blockId: string; onSkip(): void }): ReactElement {
  const query = useBlockOnPage(blockId);
  // Just after a save, the block is current before the list of uncertain blocks is.
  if (query.data?.block.hasUncertainNumbers) return <NumberForm {...query.data} onSkip={onSkip} />;
  return <QueryFallback query={query} />;
}

function NumberSteps({ blockIds }: { blockIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const [initialCount] = useState(blockIds.length);
  const remainingIds = blockIds.filter((id) => !skippedIds.includes(id));
  const [blockId] = remainingIds;

  if (!blockId) {
    const hasSkipped = blockIds.length > 0;
    return (
      <EmptyState
        icon={hasSkipped ? 'warning' : 'checkCircle'}
        tone={hasSkipped ? 'warning' : 'success'}
        title={t(hasSkipped ? 'recognition.skippedTitle' : 'recognition.allCheckedTitle')}
        message={t(hasSkipped ? 'recognition.skippedMessage' : 'recognition.allCheckedMessage')}
      >
        <Button label={t('common.done')} onPress={goBack} />
        {hasSkipped && (
          <Button
            label={t('recognition.checkSkipped')}
            variant="secondary"
            onPress={() => setSkippedIds([])}
          />
        )}
      </EmptyState>
    );
  }

  // OCR of later pages can add blocks while the user is here.
  const total = Math.max(initialCount, blockIds.length);
  const doneCount = total - remainingIds.length;
  const label = t('recognition.step', { number: doneCount + 1, total });
  return (
    <>
      <View style={styles.progress}>
        <Text variant="label" color="secondary" aria-live="polite">
          {label}
        </Text>
        <ProgressBar fraction={doneCount / total} label={label} />
      </View>
      <NumberStep
        key={blockId}
        blockId={blockId}
        onSkip={() => setSkippedIds([...skippedIds, blockId])}
      />
    </>
  );
}

/** Steps through the blocks whose numbers OCR may have misread. */
export function NumberCheck({ documentId }: { documentId: string }): ReactElement {
  const query = useDatabaseQuery({
    key: ['uncertainBlockIds', documentId],
    tables: [textBlocks],
    read: (session) => listUncertainBlockIds(session, documentId),
  });
  return query.data ? <NumberSteps blockIds={query.data} /> : <QueryFallback query={query} />;
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
