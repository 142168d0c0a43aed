import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../design/Button';
import { Screen, ScreenContent } from '../design/Screen';
import { EmptyState } from '../design/States';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenContent>
        <EmptyState
          icon="search"
          title={t('common.notFoundTitle')}
          message={t('common.notFoundMessage')}
        >
          <Button label={t('common.backToLibrary')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScreenContent>
    </Screen>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenContent>
        <EmptyState
          icon="error"
          tone="error"
          title={t('common.errorTitle')}
          message={t('common.crashMessage')}
        >
          <Button
            label={t('common.backToLibrary')}
            onPress={() => void retry().then(() => router.dismissTo('/'))}
          />
        </EmptyState>
      </ScreenContent>
    </Screen>
  );
}
