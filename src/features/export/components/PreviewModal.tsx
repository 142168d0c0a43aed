import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';

import { Notice } from '../../../design/Notice';
import { ProgressBar } from '../../../design/ProgressBar';
import { Screen, ScreenHeader } from '../../../design/Screen';
import { ErrorState } from '../../../design/States';
import { Text } from '../../../design/Text';
import { SPACING } from '../../../design/tokens';
import { useServices } from '../../../shared/appContext';
import type { ExportPreview } from '../../../workflows/export/exportPreview';
import type { TaskState } from '../hooks/useExportTask';

interface PreviewModalProps {
  state: TaskState<ExportPreview>;
  /** True if the exported file will not look exactly like the preview. */
  isApproximate: boolean;
  onRetry(): void;
  onClose(): void;
}

function PreviewContent({
  state,
  onRetry,
}: Pick<PreviewModalProps, 'state' | 'onRetry'>): ReactElement | null {
  const { t } = useTranslation();
  const { PdfViewer } = useServices();
  const [viewerError, setViewerError] = useState<unknown>(null);
  if (state.status === 'failed' || viewerError) {
    return (
      <ErrorState error={state.status === 'failed' ? state.error : viewerError} onRetry={onRetry} />
    );
  }
  if (state.status === 'done')
    return <PdfViewer path={state.result.path} onError={setViewerError} />;
  return (
    <View style={styles.progress}>
      <Text color="secondary" align="center">
        {t('export.preparingPreview')}
      </Text>
      <ProgressBar
        fraction={state.status === 'running' ? state.fraction : 0}
        label={t('export.preparingPreview')}
      />
    </View>
  );
}

export function PreviewModal({
  state,
  isApproximate,
  onRetry,
  onClose,
}: PreviewModalProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Modal
      visible={state.status !== 'idle'}
      aria-label={t('export.preview')}
      animationType="fade"
      statusBarTranslucent
      onRequestClose={onClose}
    >
      <Screen>
        <ScreenHeader title={t('export.preview')} onBack={onClose} />
        <View style={styles.content}>
          {isApproximate && <Notice tone="accent" message={t('export.approximatePreview')} />}
          <PreviewContent key={state.status} state={state} onRetry={onRetry} />
        </View>
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.md },
  progress: { flex: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.xxxl },
});
