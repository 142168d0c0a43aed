import { setStringAsync } from 'expo-clipboard';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../design/IconButton';
import { useGoBack } from '../../../design/Screen';
import { showErrorToast, showSuccessToast } from '../../../design/Toast';
import { hasFixedLayout, hasImagePages } from '../../../domain/documents';
import { useWorkflowContext } from '../../../shared/appContext';
import { DocumentActionsSheet, type DocumentAction } from '../../../shared/DocumentActionsSheet';
import { useDatabaseQuery } from '../../../shared/useDatabaseQuery';
import { listEarlierVersions } from '../../../storage/documentRepository';
import { documents, type DocumentRecord, type PageRecord } from '../../../storage/schema/documents';
import type { TranslationRecord } from '../../../storage/schema/translations';
import { getTranslatedPage } from '../../../storage/translatedPageRepository';

interface DocumentMenuProps {
  document: DocumentRecord;
  page: PageRecord;
  /** Null while the original is on screen. */
  shownTranslationId: string | null;
  /** The translations that are not on screen. */
  otherTranslations: TranslationRecord[];
  onShowTranslation(translationId: string): void;
}

export function DocumentMenu({
  document,
  page,
  shownTranslationId,
  otherTranslations,
  onShowTranslation,
}: DocumentMenuProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { database } = useWorkflowContext();
  const goBack = useGoBack();
  const [isVisible, setIsVisible] = useState(false);
  const { id, sourceKind } = document;
  const { data: earlierVersions = [] } = useDatabaseQuery({
    key: ['earlierVersions', id],
    tables: [documents],
    read: (session) => listEarlierVersions(session, id),
  });

  async function copyPageText(): Promise<void> {
    const { pairs } = await database.read((session) =>
      getTranslatedPage(session, page, shownTranslationId),
    );
    const text = pairs.map(({ source, translation }) => (translation ?? source).text).join('\n');
    await setStringAsync(text);
    showSuccessToast(t('common.copied'));
  }

  const actions = otherTranslations.map((translation): DocumentAction => ({
    icon: 'language',
    title: t('document.showTranslation', { language: t(`languages.${translation.targetLang}`) }),
    run: () => onShowTranslation(translation.id),
  }));
  if (page.recognitionStatus !== 'pending') {
    actions.push({
      icon: 'text',
      title: t('document.copyPage'),
      trailing: null,
      run: () => copyPageText().catch(showErrorToast),
    });
  }
  if (hasImagePages(sourceKind)) {
    actions.push({
      icon: 'camera',
      title: t('document.editPages'),
      run: () => router.navigate({ pathname: '/scan', params: { documentId: id } }),
    });
  }
  if (hasFixedLayout(sourceKind)) {
    actions.push({
      icon: 'retry',
      title: t('document.recognizeAgain'),
      run: () => router.navigate(`/documents/${id}/recognize?pageIndex=${page.index}`),
    });
  }
  if (earlierVersions.length > 0) {
    actions.push({
      icon: 'history',
      title: t('document.earlierVersions'),
      run: () => router.navigate(`/documents/${id}/versions`),
    });
  }

  return (
    <>
      <IconButton icon="more" label={t('common.more')} onPress={() => setIsVisible(true)} />
      <DocumentActionsSheet
        isVisible={isVisible}
        document={document}
        extraActions={actions}
        onClose={() => setIsVisible(false)}
        onDelete={goBack}
      />
    </>
  );
}
