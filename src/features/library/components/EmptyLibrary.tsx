import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '../../../design/Button';
import { PagesIllustration } from '../../../design/PagesIllustration';
import { ScreenContent } from '../../../design/Screen';
import { EmptyState } from '../../../design/States';

/** Below this window height in dp, the illustration shrinks to keep both buttons in view. */
const COMPACT_HEIGHT = 700;

export function EmptyLibrary(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  return (
    <ScreenContent isTab>
      <EmptyState
        illustration={<PagesIllustration width={isCompact ? 110 : 230} />}
        title={t('library.emptyTitle')}
        message={t('library.emptyMessage')}
      >
        <Button label={t('common.scan')} icon="scan" onPress={() => router.navigate('/scan')} />
        <Button
          label={t('common.import')}
          icon="import"
          variant="secondary"
          onPress={() => router.navigate('/import')}
        />
      </EmptyState>
    </ScreenContent>
  );
}
