import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../design/Button';
import { Card } from '../../../design/Card';
import { showErrorToast, showSuccessToast } from '../../../design/Toast';
import { SPACING } from '../../../design/tokens';
import { formatDateTime } from '../../../i18n/format';
import { useWorkflowContext } from '../../../shared/appContext';
import type { DocumentCover } from '../../../storage/documentCoverRepository';
import { setCurrentVersion } from '../../../storage/versionRepository';
import { deleteDocument } from '../../../workflows/library/deleteDocument';
import { resumeWork } from '../../../workflows/resumeWork';
import { useOpenResult } from '../hooks/useOpenResult';
import { DeleteButton } from './DeleteButton';
import { DocumentSummary } from './DocumentSummary';

/** An earlier version, which can be restored or deleted. */
export function VersionCard(cover: DocumentCover): ReactElement {
  const { t } = useTranslation();
  const context = useWorkflowContext();
  const openResult = useOpenResult();
  const { id, createdAt } = cover.document;
  const restoreMutation = useMutation({
    mutationFn: () => context.database.write((session) => setCurrentVersion(session, id, id)),
    onSuccess() {
      resumeWork(context);
      showSuccessToast(t('tools.restored'));
      openResult([id]);
    },
    onError: showErrorToast,
  });
  return (
    <Card style={styles.card}>
      <DocumentSummary {...cover} title={formatDateTime(createdAt)} />
      <View style={styles.actions}>
        <Button
          label={t('tools.restore')}
          icon="history"
          variant="tinted"
          size="small"
          isLoading={restoreMutation.isPending}
          onPress={() => restoreMutation.mutate()}
        />
        <DeleteButton
          label={t('tools.deleteVersion')}
          message={t('tools.deleteVersionMessage')}
          deleteItem={() => deleteDocument(context, id)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
});
