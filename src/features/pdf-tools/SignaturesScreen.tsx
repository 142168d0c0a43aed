import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '../../design/Screen';
import { SignatureEditor } from './components/SignatureEditor';

export function SignaturesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('settings.signatures')} />
      <SignatureEditor saveLabel={t('tools.saveSignature')} />
    </Screen>
  );
}
