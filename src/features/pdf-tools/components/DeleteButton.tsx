import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../design/ConfirmSheet';
import { IconButton } from '../../../design/IconButton';
import { useTheme } from '../../../design/theme';
import { showErrorToast } from '../../../design/Toast';

interface DeleteButtonProps {
  label: string;
  /** Says what deleting does, before the user confirms. */
  message: string;
  deleteItem(): Promise<void>;
}

export function DeleteButton({ label, message, deleteItem }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({ mutationFn: deleteItem, onError: showErrorToast });
  return (
    <>
      <IconButton
        icon="delete"
        size={20}
        color={colors.secondaryText}
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={label}
        message={message}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={deletion.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
