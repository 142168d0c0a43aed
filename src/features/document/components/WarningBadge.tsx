import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, BadgeButton } from '../../../design/Badge';
import type { TranslationSummary } from '../../../storage/documentSummaryRepository';

/** The result of the number and date check. Open warnings lead to Review. */
export function WarningBadge({ translation }: { translation: TranslationSummary }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { id: translationId, documentId: id, warningCount } = translation;
  if (warningCount === 0)
    return <Badge tone="success" icon="check" label={t('document.valuesMatch')} maxLineCount={2} />;
  return (
    <BadgeButton
      tone="warning"
      icon="warning"
      size="small"
      label={t('common.warningCount', { count: warningCount })}
      onPress={() =>
        router.navigate({ pathname: '/documents/[id]/review', params: { id, translationId } })
      }
    />
  );
}
