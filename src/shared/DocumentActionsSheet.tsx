import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../design/ConfirmSheet';
import type { IconName } from '../design/icons';
import { ListGroup, ListRow } from '../design/ListRow';
import { Sheet, useActionAfterClose } from '../design/Sheet';
import { showErrorToast, showSuccessToast } from '../design/Toast';
import { formatDocumentDetails } from '../i18n/format';
import type { DocumentRecord } from '../storage/schema/documents';
import { deleteDocument } from '../workflows/library/deleteDocument';
import { duplicateDocument } from '../workflows/library/duplicateDocument';
import { resumeWork } from '../workflows/resumeWork';
import { useWorkflowContext } from './appContext';
import { RenameSheet } from './RenameSheet';

export interface DocumentAction {
  title: string;
  icon: IconName;
  /** Null hides the caret, for an action that opens no screen. */
  trailing?: null;
  run(): void;
}

interface DocumentActionsSheetProps {
  isVisible: boolean;
  document: DocumentRecord;
  /** Shown above rename, duplicate and delete. */
  extraActions?: DocumentAction[];
  onClose(): void;
  /** Runs when the user has confirmed, before the rows disappear. */
  onDelete?(): void;
}

export function DocumentActionsSheet({
  isVisible,
  document,
  extraActions = [],
  onClose,
  onDelete,
}: DocumentActionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const context = useWorkflowContext();
  const [followingSheet, setFollowingSheet] = useState<'rename' | 'delete' | null>(null);
  const { closeThen, runAction } = useActionAfterClose(onClose);
  const { title } = document;

  const duplication = useMutation({
    mutationFn: () => duplicateDocument(context, document.id, t('library.copyTitle', { title })),
    onSuccess() {
      showSuccessToast(t('library.duplicated'));
      resumeWork(context);
    },
    onError: showErrorToast,
  });
  const deletion = useMutation({
    mutationFn: () => deleteDocument(context, document.id),
    onMutate: () => onDelete?.(),
    onSuccess: () => showSuccessToast(t('library.deleted')),
    onError: showErrorToast,
  });

  return (
    <>
      <Sheet
        isVisible={isVisible}
        title={title}
        subtitle={formatDocumentDetails(document)}
        onClose={onClose}
        onClosed={runAction}
      >
        {extraActions.length > 0 && (
          <ListGroup>
            {extraActions.map(({ run, ...action }) => (
              <ListRow key={action.title} {...action} onPress={() => closeThen(run)} />
            ))}
          </ListGroup>
        )}
        <ListGroup>
          <ListRow
            icon="edit"
            title={t('library.rename')}
            trailing={null}
            onPress={() => closeThen(() => setFollowingSheet('rename'))}
          />
          <ListRow
            icon="copy"
            title={t('library.duplicate')}
            trailing={null}
            onPress={() => closeThen(duplication.mutate)}
          />
          <ListRow
            icon="delete"
            title={t('common.delete')}
            isDestructive
            trailing={null}
            onPress={() => closeThen(() => setFollowingSheet('delete'))}
          />
        </ListGroup>
      </Sheet>
      <RenameSheet
        isVisible={followingSheet === 'rename'}
        document={document}
        onClose={() => setFollowingSheet(null)}
      />
      <ConfirmSheet
        isVisible={followingSheet === 'delete'}
        title={t('library.deleteTitle')}
        message={t('library.deleteMessage', { title })}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={deletion.mutate}
        onClose={() => setFollowingSheet(null)}
      />
    </>
  );
}
