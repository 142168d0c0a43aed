import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '../../../design/Screen';
import { showErrorToast, showSuccessToast } from '../../../design/Toast';

export interface CloudAction {
  /** Runs a cloud OCR job, and leaves the screen once all its pages are stored. */
  run(action: () => Promise<void>): void;
  isPending: boolean;
}

export function useCloudAction(): CloudAction {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { mutate, isPending } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onSuccess: () => showSuccessToast(t('recognition.cloudDone')),
    onError: showErrorToast,
  });
  // A callback of `mutate` runs only if the user has not left the screen already.
  return { run: (action) => mutate(action, { onSuccess: goBack }), isPending };
}
