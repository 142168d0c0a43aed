import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../design/Button';
import { Notice } from '../../../design/Notice';
import { useDatabaseQuery } from '../../../shared/useDatabaseQuery';
import type { DocumentWithPages } from '../../../shared/useDocument';
import { countUncertainBlocks } from '../../../storage/documentSummaryRepository';
import { textBlocks } from '../../../storage/schema/documents';

/** What the user should know about the recognized text before paying to translate it. */
export function RecognitionNotices({ document, pages }: DocumentWithPages): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { data: uncertainCount = 0 } = useDatabaseQuery({
    key: ['uncertainBlockCount', document.id],
    tables: [textBlocks],
    read: (session) => countUncertainBlocks(session, document.id),
  });
  const statuses = pages.map((page) => page.recognitionStatus);
  const pendingCount = statuses.filter((status) => status === 'pending').length;
  const isUnreadable = statuses.includes('unreadable') || statuses.includes('failed');

  return (
    <>
      {pendingCount > 0 && (
        <Notice
          tone="accent"
          title={t('translate.pendingTitle', {
            part: pages.length - pendingCount,
            total: pages.length,
          })}
          message={t('translate.pendingMessage')}
        />
      )}
      {isUnreadable && (
        <Notice tone="warning" message={t('translate.unreadableMessage')}>
          <Button
            label={t('translate.recognizeAgain')}
            size="small"
            variant="secondary"
            onPress={() => router.navigate(`/documents/${document.id}/recognize`)}
          />
        </Notice>
      )}
      {uncertainCount > 0 && (
        <Notice tone="warning" message={t('translate.uncertainMessage')}>
          <Button
            label={t('translate.checkNumbers')}
            size="small"
            variant="secondary"
            onPress={() => router.navigate(`/documents/${document.id}/correct`)}
          />
        </Notice>
      )}
    </>
  );
}
