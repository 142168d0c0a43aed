import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../design/Button';
import { Notice } from '../../../design/Notice';
import { useGoBack } from '../../../design/Screen';
import { getAllowance, getBalance, type CreditState } from '../../../domain/credits';

export function SubscribedNotice({ credits }: { credits: CreditState }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const values = { balance: getBalance(credits), allowance: getAllowance(credits) };
  return (
    <>
      <Notice
        tone="success"
        title={t('paywall.subscribedTitle')}
        message={t('paywall.subscribedMessage', values)}
      />
      <Button label={t('common.continue')} onPress={goBack} />
    </>
  );
}
