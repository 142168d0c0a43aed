import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../design/Button';
import { Card } from '../../../design/Card';
import { ConfirmSheet } from '../../../design/ConfirmSheet';
import { IconButton } from '../../../design/IconButton';
import { useTheme } from '../../../design/theme';
import { showErrorToast, showSuccessToast } from '../../../design/Toast';
import { SPACING } from '../../../design/tokens';
import { formatRecentDate } from '../../../i18n/format';
import { useWorkflowContext } from '../../../shared/appContext';
import type { DocumentCover } from '../../../storage/documentCoverRepository';
import { setCurrentVersion } from '../../../storage/versionRepository';
import { deleteDocument } from '../../../workflows/library/deleteDocument';
import { resumeWork } from '../../../workflows/resumeWork';
import { useOpenResult } from '../hooks/useOpenResult';
import { DocumentSummary } from './DocumentSummary';

/** An earlier version, which can be restored or deleted. */
export function VersionCard(cover: DocumentCover): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const context = useWorkflowContext();
  const openResult = useOpenResult();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, createdAt } = cover.document;
  const restoring = useMutation({
    mutationFn: () => context.database.write((session) => setCurrentVersion(session, id, id)),
    onSuccess() {
      resumeWork(context);
      showSuccessToast(t('tools.restored'));
      openResult([id]);
    },
    onError: showErrorToast,
  });
  const deletion = useMutation({
    mutationFn: () => deleteDocument(context, id),
    onError: showErrorToast,
  });
  return (
    <Card style={styles.card}>
      <DocumentSummary {...cover} title={formatRecentDate(createdAt)} />
      <View style={styles.actions}>
        <Button
          label={t('tools.restore')}
          icon="history"
          variant="tinted"
          size="small"
          isLoading={restoring.isPending}
          onPress={() => restoring.mutate()}
        />
        <IconButton
          icon="delete"
          size={20}
          color={colors.secondaryText}
          label={t('tools.deleteVersion')}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('tools.deleteVersion')}
        message={t('tools.deleteVersionMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={deletion.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
});
