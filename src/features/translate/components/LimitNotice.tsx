import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../design/Button';
import { Notice } from '../../../design/Notice';
import { findRefusalCode, getBalance, getMaxOperationCount } from '../../../domain/credits';
import type { SourceKind } from '../../../domain/documents';
import { findFittingRange, type TranslationRange } from '../../../domain/segments/requestPlan';
import { formatDate } from '../../../i18n/format';
import { useCreditState } from '../../../shared/useCreditState';
import { formatRange } from '../formatRange';
import type { RequestPreview } from '../hooks/useRequestPreview';

interface LimitNoticeProps {
  preview: RequestPreview;
  range: TranslationRange;
  sourceKind: SourceKind;
  onChangeRange(range: TranslationRange): void;
}

/** Says why the request is too large, and offers the part that fits. */
export function LimitNotice({
  preview,
  range,
  sourceKind,
  onChangeRange,
}: LimitNoticeProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const credits = useCreditState();
  const { plan, settings } = preview;
  const fittingRange = findFittingRange(plan, range, getMaxOperationCount(credits), settings);
  const isOverCap = findRefusalCode(credits, plan.operationCount) === 'request_over_cap';
  const values = {
    cost: plan.operationCount,
    limit: credits.maxOpsPerRequest,
    balance: getBalance(credits),
  };
  const sentences = [
    t(isOverCap ? 'translate.overCapMessage' : 'translate.overBalanceMessage', values),
  ];
  if (!isOverCap && credits.periodResetAt) {
    sentences.push(t('translate.refillMessage', { date: formatDate(credits.periodResetAt) }));
  }

  return (
    <Notice
      tone="warning"
      title={t(isOverCap ? 'translate.overCapTitle' : 'translate.overBalanceTitle')}
      message={sentences.join(' ')}
    >
      {fittingRange && (
        <Button
          label={t('translate.useRange', { range: formatRange(fittingRange, sourceKind) })}
          size="small"
          variant="secondary"
          onPress={() => onChangeRange(fittingRange)}
        />
      )}
      {credits.plan === 'free' && (
        <Button
          label={t('translate.getPro')}
          size="small"
          onPress={() => router.navigate('/paywall')}
        />
      )}
    </Notice>
  );
}
