import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Text } from '../../../design/Text';
import { createStyles, useTheme } from '../../../design/theme';
import { RADIUS, SPACING } from '../../../design/tokens';
import type { ChunkStatus } from '../../../domain/jobs';

/** With more chunks than this, the gaps between them would take up the bar. */
const MAX_SEPARATED_CHUNK_COUNT = 30;

interface ChunkProgressProps {
  chunkStatuses: ChunkStatus[];
  isRunning?: boolean;
}

/** One section of the bar for each chunk. Chunks finish in any order. */
export function ChunkProgress({ chunkStatuses, isRunning }: ChunkProgressProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const total = chunkStatuses.length;
  const part = chunkStatuses.filter((status) => status === 'done').length;
  const label = total > 0 ? t('translate.chunkProgress', { part, total }) : t('translate.sending');
  const statuses: ChunkStatus[] = total > 0 ? chunkStatuses : ['pending'];
  return (
    <View style={styles.progress}>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={statuses.length}
        aria-valuenow={part}
        style={[styles.bar, total <= MAX_SEPARATED_CHUNK_COUNT && styles.separatedBar]}
      >
        {statuses.map((status, index) => (
          <View key={index} style={[styles.chunk, styles[status]]} />
        ))}
      </View>
      <View style={styles.caption}>
        {isRunning && <ActivityIndicator aria-hidden color={colors.accent.base} />}
        <Text
          variant="caption"
          color="secondary"
          align="center"
          aria-live="polite"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  progress: { alignSelf: 'stretch', gap: SPACING.sm },
  bar: { flexDirection: 'row', height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  separatedBar: { gap: 3 },
  chunk: { flex: 1 },
  pending: { backgroundColor: colors.track },
  done: { backgroundColor: colors.accent.base },
  failed: { backgroundColor: colors.warning.base },
}));
