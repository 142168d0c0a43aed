import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../design/Screen';
import { ErrorState, LoadingState } from '../../design/States';
import { AppError } from '../../domain/errors';

const PAGE_NOT_FOUND = new AppError('not_found', 'The scan has no page with the id of the route');

/** What an editor shows while its page loads, or if there is none. */
export function PagePlaceholder({
  isLoading,
  error,
}: {
  isLoading: boolean;
  error: unknown;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader title={t('common.scan')} />
      {isLoading ? <LoadingState /> : <ErrorState error={error ?? PAGE_NOT_FOUND} />}
    </>
  );
}
