import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../design/Button';
import { Notice } from '../../../design/Notice';
import { ProgressBar } from '../../../design/ProgressBar';
import { ActionBar } from '../../../design/Screen';
import { Text } from '../../../design/Text';
import { SPACING } from '../../../design/tokens';
import { getErrorMessage } from '../../../i18n/errorMessage';
import type { ExportOptions } from '../../../workflows/export/exportPlan';
import type { ExportBlocker } from '../hooks/useExportBlocker';
import type { TaskState } from '../hooks/useExportTask';

interface ExportActionProps {
  options: ExportOptions;
  state: TaskState<unknown>;
  blocker: ExportBlocker | null;
  onStart(): void;
  onCancel(): void;
}

export function ExportAction({
  options,
  state,
  blocker,
  onStart,
  onCancel,
}: ExportActionProps): ReactElement {
  const { t } = useTranslation();
  if (state.status === 'running') {
    const label = t(options.usesExactLayout ? 'export.converting' : 'export.exporting');
    return (
      <ActionBar>
        <View style={styles.row}>
          <View style={styles.progress}>
            <Text variant="label">{label}</Text>
            <ProgressBar fraction={state.fraction} label={label} />
          </View>
          <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
        </View>
      </ActionBar>
    );
  }
  const label = t('export.exportAs', { format: t(`export.formats.${options.format}`) });
  return (
    <ActionBar>
      {state.status === 'failed' && <Notice tone="error" message={getErrorMessage(state.error)} />}
      {blocker === 'pendingPages' && <Notice tone="accent" message={t('export.pendingPages')} />}
      <Button
        label={blocker === 'offline' ? t('common.needsConnection') : label}
        icon={blocker === 'offline' ? 'offline' : 'export'}
        disabled={blocker !== null}
        onPress={onStart}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  progress: { flex: 1, gap: SPACING.sm },
});
