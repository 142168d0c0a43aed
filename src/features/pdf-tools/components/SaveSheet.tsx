import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../design/Button';
import { ListGroup, ListRow } from '../../../design/ListRow';
import { Notice } from '../../../design/Notice';
import { Sheet, useActionAfterClose } from '../../../design/Sheet';
import { TextField } from '../../../design/TextField';
import { showSuccessToast } from '../../../design/Toast';
import { MAX_TITLE_LENGTH } from '../../../domain/limits';
import { getErrorMessage } from '../../../i18n/errorMessage';
import { useWorkflowContext } from '../../../shared/appContext';
import { DiscardGuard } from '../../../shared/DiscardGuard';
import type { DocumentRecord } from '../../../storage/schema/documents';
import { inspectDocuments } from '../../../workflows/pdfTools/editPdf';
import type { SaveTarget } from '../../../workflows/pdfTools/saveEditedPdf';
import { resumeWork } from '../../../workflows/resumeWork';
import { useOpenResult } from '../hooks/useOpenResult';

export interface SaveOptions {
  /** The documents that the result is made from. */
  sources: DocumentRecord[];
  defaultTitle: string;
  /** Offers to save the result as a new version of the first source. */
  canReplace?: boolean;
  /** True if leaving the screen would lose the user's work. */
  hasChanges?: boolean;
  /** True if a result lacks some pages of its source. */
  removesPages?: boolean;
  /** Stays in the tool after saving, instead of opening the result. */
  keepsToolOpen?: boolean;
  /** Returns the id of each saved document. */
  save(target: SaveTarget): Promise<string | string[]>;
}

interface SaveSheetProps extends SaveOptions {
  isVisible: boolean;
  onClose(): void;
}

/** The last step of every tool: names the result, saves it and opens it. */
export function SaveSheet(props: SaveSheetProps): ReactElement {
  const { isVisible, onClose, sources, defaultTitle, canReplace, hasChanges, keepsToolOpen, save } =
    props;
  const { t } = useTranslation();
  const context = useWorkflowContext();
  const openResult = useOpenResult();
  const { closeThen, runAction } = useActionAfterClose(onClose);
  const [typedTitle, setTypedTitle] = useState<string | null>(null);
  const [prefersVersion, setPrefersVersion] = useState(false);
  // The rest of a running translation would be stored in the earlier version.
  const isTranslating = sources[0]?.status === 'translating';
  const replacedDocumentId =
    canReplace && prefersVersion && !isTranslating ? sources[0].id : undefined;
  const title = replacedDocumentId ? sources[0].title : (typedTitle ?? defaultTitle).trim();
  const featuresQuery = useQuery({
    queryKey: ['pdfFeatures', sources.map(({ id }) => id)],
    queryFn: () => inspectDocuments(context, sources),
    enabled: isVisible,
  });
  const isSigned = featuresQuery.data?.hasCertificateSignature;

  const saveMutation = useMutation({
    mutationFn: async () => [await save({ title, replacedDocumentId })].flat(),
    onSuccess(documentIds) {
      resumeWork(context);
      showSuccessToast(t(replacedDocumentId ? 'tools.savedVersion' : 'tools.savedDocument'));
      closeThen(() => (keepsToolOpen ? resetForm() : openResult(documentIds)));
    },
  });

  const error = featuresQuery.error ?? saveMutation.error;

  function resetForm(): void {
    saveMutation.reset();
    setTypedTitle(null);
  }

  return (
    <>
      <Sheet
        isVisible={isVisible}
        title={t('tools.saveTitle')}
        onClose={() => !saveMutation.isPending && onClose()}
        onClosed={runAction}
        footer={
          <>
            {error && <Notice tone="error" message={getErrorMessage(error)} />}
            {featuresQuery.isError ? (
              <Button label={t('common.retry')} icon="retry" onPress={featuresQuery.refetch} />
            ) : (
              <Button
                label={t(isSigned ? 'tools.saveAnyway' : 'common.save')}
                disabled={!title || saveMutation.isSuccess}
                isLoading={saveMutation.isPending || featuresQuery.isLoading}
                onPress={() => saveMutation.mutate()}
              />
            )}
          </>
        }
      >
        {isSigned && (
          <Notice
            tone="warning"
            title={t('tools.certificateTitle')}
            message={t('tools.certificateMessage')}
          />
        )}
        {props.removesPages && featuresQuery.data?.hasAttachments && (
          <Notice tone="warning" message={t('tools.attachmentsMessage')} />
        )}
        {canReplace && (
          <ListGroup>
            <ListRow
              icon="copy"
              title={t('tools.newDocument')}
              description={t('tools.newDocumentDescription')}
              isSelected={!replacedDocumentId}
              onPress={() => setPrefersVersion(false)}
            />
            <ListRow
              icon="history"
              title={t('tools.newVersion')}
              description={t(
                isTranslating ? 'tools.newVersionUnavailable' : 'tools.newVersionDescription',
              )}
              isSelected={Boolean(replacedDocumentId)}
              disabled={isTranslating}
              onPress={() => setPrefersVersion(true)}
            />
          </ListGroup>
        )}
        {!replacedDocumentId && (
          <TextField
            label={t('library.titleLabel')}
            value={typedTitle ?? defaultTitle}
            error={title ? undefined : t('library.titleRequired')}
            maxLength={MAX_TITLE_LENGTH}
            selectTextOnFocus
            returnKeyType="done"
            onChangeText={setTypedTitle}
          />
        )}
      </Sheet>
      <DiscardGuard
        hasChanges={Boolean(hasChanges) && !saveMutation.isSuccess}
        message={t('tools.discardMessage')}
      />
    </>
  );
}
