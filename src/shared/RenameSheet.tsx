import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../design/Button';
import { Sheet } from '../design/Sheet';
import { TextField } from '../design/TextField';
import { MAX_TITLE_LENGTH } from '../domain/limits';
import { getErrorMessage } from '../i18n/errorMessage';
import { updateDocument } from '../storage/documentRepository';
import type { DocumentRecord } from '../storage/schema/documents';
import { useWorkflowContext } from './appContext';

interface RenameSheetProps {
  isVisible: boolean;
  document: DocumentRecord;
  onClose(): void;
}

export function RenameSheet({ isVisible, document, onClose }: RenameSheetProps): ReactElement {
  const { t } = useTranslation();
  const { database } = useWorkflowContext();
  const [typedTitle, setTypedTitle] = useState<string | null>(null);
  const title = (typedTitle ?? document.title).trim();
  const renameMutation = useMutation({
    mutationFn: () =>
      database.write((session) =>
        updateDocument(session, document.id, { title, hasDefaultTitle: false }),
      ),
    onSuccess: onClose,
  });

  function saveTitle(): void {
    if (title) renameMutation.mutate();
  }

  function resetForm(): void {
    setTypedTitle(null);
    renameMutation.reset();
  }

  const saveError = renameMutation.error ? getErrorMessage(renameMutation.error) : undefined;
  return (
    <Sheet
      isVisible={isVisible}
      title={t('library.rename')}
      onClose={onClose}
      onClosed={resetForm}
      footer={
        <Button
          label={t('common.save')}
          disabled={!title}
          isLoading={renameMutation.isPending}
          onPress={saveTitle}
        />
      }
    >
      <TextField
        label={t('library.titleLabel')}
        value={typedTitle ?? document.title}
        error={title ? saveError : t('library.titleRequired')}
        maxLength={MAX_TITLE_LENGTH}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setTypedTitle}
        onSubmitEditing={saveTitle}
      />
    </Sheet>
  );
}
