import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../design/IconButton';
import { useGoBack } from '../../../design/Screen';
import { hasFixedLayout, hasImagePages } from '../../../domain/documents';
import { DocumentActionsSheet, type DocumentAction } from '../../../shared/DocumentActionsSheet';
import { useDatabaseQuery } from '../../../shared/useDatabaseQuery';
import { listEarlierVersions } from '../../../storage/documentRepository';
import { documents, type DocumentRecord } from '../../../storage/schema/documents';
import type { TranslationRecord } from '../../../storage/schema/translations';

interface DocumentMenuProps {
  document: DocumentRecord;
  /** The translations that are not on screen. */
  otherTranslations: TranslationRecord[];
  onShowTranslation(translationId: string): void;
}

export function DocumentMenu({
  document,
  otherTranslations,
  onShowTranslation,
}: DocumentMenuProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const [isVisible, setIsVisible] = useState(false);
  const { id, sourceKind } = document;
  const { data: earlierVersions = [] } = useDatabaseQuery({
    key: ['earlierVersions', id],
    tables: [documents],
    read: (session) => listEarlierVersions(session, id),
  });

  const actions = otherTranslations.map((translation): DocumentAction => ({
    icon: 'language',
    title: t('document.showTranslation', { language: t(`languages.${translation.targetLang}`) }),
    run: () => onShowTranslation(translation.id),
  }));
  if (hasImagePages(sourceKind)) {
    actions.push({
      icon: 'camera',
      title: t('document.editPages'),
      run: () => router.push({ pathname: '/scan', params: { documentId: id } }),
    });
  }
  if (hasFixedLayout(sourceKind)) {
    actions.push({
      icon: 'retry',
      title: t('document.recognizeAgain'),
      run: () => router.push(`/documents/${id}/recognize`),
    });
  }
  if (earlierVersions.length > 0) {
    actions.push({
      icon: 'history',
      title: t('document.earlierVersions'),
      run: () => router.push(`/documents/${id}/versions`),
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
