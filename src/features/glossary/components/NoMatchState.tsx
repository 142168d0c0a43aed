import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../design/States';

export function NoMatchState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('document.noMatches')}
      message={t('glossary.noMatchMessage')}
    />
  );
}
