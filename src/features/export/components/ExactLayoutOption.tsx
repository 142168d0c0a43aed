import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native-paper';

import { Button } from '../../../design/Button';
import { ListGroup, ListRow } from '../../../design/ListRow';
import { Notice } from '../../../design/Notice';
import { useTheme } from '../../../design/theme';
import { findRefusalCode } from '../../../domain/credits';
import { CONVERSION_OPERATION_COUNT } from '../../../domain/segments/estimate';
import { useCreditState } from '../../../shared/useCreditState';
import type { ExportBlocker } from '../hooks/useExportBlocker';

interface ExactLayoutOptionProps {
  isOn: boolean;
  blocker: ExportBlocker | null;
  onChange(isOn: boolean): void;
}

export function ExactLayoutOption({
  isOn,
  blocker,
  onChange,
}: ExactLayoutOptionProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  // This warns and does not block, since a file that was converted before is free.
  const isOutOfOperations = findRefusalCode(useCreditState(), CONVERSION_OPERATION_COUNT) !== null;
  const cost = t('common.operationCount', { count: CONVERSION_OPERATION_COUNT });
  const title = t('export.exactLayout', { cost });
  return (
    <>
      <ListGroup>
        <ListRow
          title={title}
          description={t('export.exactLayoutDescription')}
          trailing={
            <Switch
              aria-label={title}
              value={isOn}
              color={colors.accent.base}
              onValueChange={onChange}
            />
          }
        />
      </ListGroup>
      {blocker === 'offline' && (
        <Notice tone="warning" icon="offline" message={t('export.exactLayoutOffline')} />
      )}
      {isOn && isOutOfOperations && (
        <Notice tone="warning" message={t('export.exactLayoutNoOperations')}>
          <Button
            label={t('common.seePro')}
            size="small"
            variant="secondary"
            onPress={() => router.navigate('/paywall')}
          />
        </Notice>
      )}
    </>
  );
}
