import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../design/Button';
import { ActionBar, useGoBack } from '../../../design/Screen';
import { showErrorToast } from '../../../design/Toast';
import type { RecognitionSettings } from '../../../domain/engine/ocrApi';
import { useWorkflowContext } from '../../../shared/appContext';
import {
  queueRecognition,
  recognizeDocument,
} from '../../../workflows/recognize/recognizeDocument';

interface DeviceActionBarProps {
  documentId: string;
  pageIds: string[];
  settings: RecognitionSettings;
}

/** Queues the pages and returns to the document, which shows the progress. */
export function DeviceActionBar({
  documentId,
  pageIds,
  settings,
}: DeviceActionBarProps): ReactElement {
  const { t } = useTranslation();
  const context = useWorkflowContext();
  const goBack = useGoBack();
  const { mutate, isPending } = useMutation({
    mutationFn: () => queueRecognition(context, pageIds, settings),
    onSuccess() {
      recognizeDocument(context, documentId).catch(showErrorToast);
      goBack();
    },
    onError: showErrorToast,
  });
  return (
    <ActionBar>
      <Button
        label={t('recognition.startDevice')}
        icon="retry"
        isLoading={isPending}
        onPress={() => mutate()}
      />
    </ActionBar>
  );
}
