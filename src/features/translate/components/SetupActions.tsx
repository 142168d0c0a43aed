import { t } from 'i18next';
import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '../../../design/Button';
import { Notice } from '../../../design/Notice';
import { ActionBar } from '../../../design/Screen';
import { findRefusalCode } from '../../../domain/credits';
import type { SourceKind } from '../../../domain/documents';
import type { TranslationRange } from '../../../domain/segments/requestPlan';
import { getErrorMessage } from '../../../i18n/errorMessage';
import { useCreditState } from '../../../shared/useCreditState';
import { useIsOnline } from '../../../shared/useIsOnline';
import type { RequestPreview } from '../hooks/useRequestPreview';
import type { TranslationJobControls } from '../hooks/useTranslationJob';
import { LimitNotice } from './LimitNotice';

function getStartButton(
  preview: RequestPreview | null,
  isOnline: boolean,
): Omit<ButtonProps, 'onPress'> {
  if (!preview) return { label: t('common.translate'), icon: 'translate', disabled: true };
  const { plan, isContinuation, freeParagraphCount } = preview;
  if (plan.operationCount === 0) {
    if (freeParagraphCount === 0) return { label: t('translate.noTextInRange'), disabled: true };
    if (plan.reusedParagraphCount === 0)
      return { label: t('translate.openReview'), icon: 'review' };
    return { label: t('translate.start', { cost: t('translate.noCharge') }), icon: 'translate' };
  }
  if (!isOnline) return { label: t('common.needsConnection'), icon: 'offline', disabled: true };
  const cost = t('common.operationCount', { count: plan.operationCount });
  // The longer label wraps on a narrow phone, and the cost should stay on one line.
  const unbrokenCost = cost.replaceAll(' ', '\u00a0');
  if (isContinuation) return { label: t('translate.continue', { cost: unbrokenCost }) };
  return { label: t('translate.start', { cost }), icon: 'translate' };
}

interface SetupActionsProps {
  preview: RequestPreview | null;
  range: TranslationRange;
  sourceKind: SourceKind;
  needsLanguage: boolean;
  translationJob: TranslationJobControls;
  onChooseLanguage(): void;
  onChangeRange(range: TranslationRange): void;
  onStart(): void;
}

export function SetupActions(props: SetupActionsProps): ReactElement {
  const { preview, needsLanguage, translationJob } = props;
  const credits = useCreditState();
  const isOnline = useIsOnline();
  if (needsLanguage) {
    return (
      <ActionBar>
        <Button
          label={t('translate.chooseTarget')}
          icon="language"
          onPress={props.onChooseLanguage}
        />
      </ActionBar>
    );
  }

  const isBlocked =
    preview !== null && findRefusalCode(credits, preview.plan.operationCount) !== null;
  const button = getStartButton(preview, isOnline);
  return (
    <ActionBar>
      {isBlocked && <LimitNotice {...props} preview={preview} />}
      {!isBlocked && translationJob.startError && (
        <Notice tone="error" message={getErrorMessage(translationJob.startError)} />
      )}
      <Button
        {...button}
        disabled={button.disabled || isBlocked || !preview?.isCurrent}
        isLoading={translationJob.isStarting}
        onPress={props.onStart}
      />
    </ActionBar>
  );
}
