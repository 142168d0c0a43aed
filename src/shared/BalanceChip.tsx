import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgeButton } from '../design/Badge';
import { getBalance } from '../domain/credits';
import { useCreditState } from './useCreditState';

/** Shows the remaining operations, and opens the plan. */
export function BalanceChip(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const credits = useCreditState();
  const balance = getBalance(credits);
  return (
    <BadgeButton
      icon="credits"
      tone={balance === 0 ? 'warning' : 'accent'}
      label={t(credits.plan === 'free' ? 'plan.freeBalance' : 'plan.proBalance', { balance })}
      onPress={() => router.navigate('/plan')}
    />
  );
}
