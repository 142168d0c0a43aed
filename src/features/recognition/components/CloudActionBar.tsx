import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../design/Button';
import { ActionBar } from '../../../design/Screen';
import { Text } from '../../../design/Text';
import { getBalance, getMaxOperationCount } from '../../../domain/credits';
import type { LanguageCode } from '../../../domain/languages';
import { estimateOcrOperations, OCR_PAGES_PER_OPERATION } from '../../../domain/segments/estimate';
import { useWorkflowContext } from '../../../shared/appContext';
import { useCreditState } from '../../../shared/useCreditState';
import { useIsOnline } from '../../../shared/useIsOnline';
import { recognizeInCloud } from '../../../workflows/recognize/recognizeInCloud';
import type { CloudAction } from '../hooks/useCloudAction';

interface CloudActionBarProps {
  documentId: string;
  pageIds: string[];
  language: LanguageCode | null;
  cloudAction: CloudAction;
}

/** States the price, and sends as many of the pages as one request allows. */
export function CloudActionBar({
  documentId,
  pageIds,
  language,
  cloudAction,
}: CloudActionBarProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const context = useWorkflowContext();
  const credits = useCreditState();
  const isOnline = useIsOnline();
  const sentPageIds = pageIds.slice(0, getMaxOperationCount(credits) * OCR_PAGES_PER_OPERATION);

  if (sentPageIds.length === 0) {
    return (
      <ActionBar>
        <Text variant="caption" color="secondary" align="center">
          {t('errors.insufficient_balance')}
        </Text>
        {credits.plan === 'free' && (
          <Button
            label={t('common.seePro')}
            icon="plan"
            onPress={() => router.navigate('/paywall')}
          />
        )}
      </ActionBar>
    );
  }

  const pages = t('common.pageCount', { count: sentPageIds.length });
  const price = t('common.operationCount', { count: estimateOcrOperations(sentPageIds.length) });
  const request = { documentId, pageIds: sentPageIds, sourceLanguage: language };
  return (
    <ActionBar>
      {sentPageIds.length < pageIds.length && (
        <Text variant="caption" color="warning" align="center">
          {t('recognition.overCap', { pages })}
        </Text>
      )}
      <Text variant="caption" color="secondary" align="center">
        {t('recognition.price', { pages, price, balance: getBalance(credits) })}
      </Text>
      <Button
        label={isOnline ? t('recognition.startCloud') : t('common.needsConnection')}
        icon={isOnline ? 'cloud' : 'offline'}
        disabled={!isOnline}
        isLoading={cloudAction.isPending}
        onPress={() => cloudAction.run(() => recognizeInCloud(context, request))}
      />
    </ActionBar>
  );
}
