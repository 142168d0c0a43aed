import { useRouter } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../design/Button';
import { Card } from '../../../design/Card';
import { IconButton } from '../../../design/IconButton';
import { IconTile } from '../../../design/IconTile';
import { ProgressBar } from '../../../design/ProgressBar';
import { Text } from '../../../design/Text';
import { SPACING } from '../../../design/tokens';
import { formatFileSize } from '../../../i18n/format';
import { removeImportTask, type ImportTask } from '../importTasks';
import { ImportFailure } from './ImportFailure';

const STATUS_TILES = {
  waiting: { icon: 'file', tone: 'neutral' },
  running: { icon: 'file', tone: 'accent' },
  done: { icon: 'check', tone: 'success' },
  failed: { icon: 'file', tone: 'warning' },
} as const;

export const ImportTaskCard = memo(function ImportTaskCard({
  task,
  maxFileBytes,
}: {
  task: ImportTask;
  maxFileBytes: number;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { files, state } = task;
  const name =
    files.length > 1 ? t('importing.photoCount', { count: files.length }) : files[0].name;
  const size = formatFileSize(files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0));
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile {...STATUS_TILES[state.status]} />
        <View style={styles.texts}>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text
            variant="caption"
            color="secondary"
          >{`${t(`importing.${state.status}`)} · ${size}`}</Text>
        </View>
        {state.status === 'done' ? (
          <Button
            label={t('importing.open')}
            variant="tinted"
            size="small"
            onPress={() =>
              router.navigate({ pathname: '/documents/[id]', params: { id: state.documentId } })
            }
          />
        ) : (
          <IconButton
            icon="close"
            size={18}
            label={t(state.status === 'failed' ? 'common.close' : 'common.cancel')}
            onPress={() => removeImportTask(task)}
          />
        )}
      </View>
      {state.status === 'running' && <ProgressBar fraction={state.fraction} label={name} />}
      {state.status === 'failed' && (
        <ImportFailure task={task} error={state.error} maxFileBytes={maxFileBytes} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
