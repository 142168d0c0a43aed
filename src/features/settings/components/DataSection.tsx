import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../design/ConfirmSheet';
import { ListGroup, ListRow } from '../../../design/ListRow';
import { Section } from '../../../design/Section';
import { showErrorToast, showSuccessToast } from '../../../design/Toast';
import { formatFileSize } from '../../../i18n/format';
import { useWorkflowContext } from '../../../shared/appContext';
import { deleteAllData } from '../../../workflows/library/deleteAllData';
import { measureStorage } from '../../../workflows/library/measureStorage';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const context = useWorkflowContext();
  const [isConfirming, setIsConfirming] = useState(false);
  const storage = useQuery({
    queryKey: ['storageUsed'],
    queryFn: () => measureStorage(context),
    staleTime: 0,
    enabled: useIsFocused(),
  });
  const deletion = useMutation({
    mutationFn: () => deleteAllData(context),
    onSuccess: () => showSuccessToast(t('settings.allDeleted')),
    onError: showErrorToast,
    onSettled: () => storage.refetch(),
  });
  return (
    <Section title={t('settings.data')} footer={t('settings.dataFooter')}>
      <ListGroup>
        <ListRow
          icon="signature"
          title={t('settings.signatures')}
          onPress={() => router.navigate('/signatures')}
        />
        <ListRow
          icon="storage"
          title={t('settings.storageUsed')}
          value={storage.data === undefined ? undefined : formatFileSize(storage.data)}
        />
        <ListRow
          icon="delete"
          title={t('settings.deleteAll')}
          isDestructive
          trailing={null}
          disabled={deletion.isPending}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('settings.deleteAllTitle')}
        message={t('settings.deleteAllMessage')}
        confirmLabel={t('settings.deleteEverything')}
        isDestructive
        onConfirm={deletion.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </Section>
  );
}
