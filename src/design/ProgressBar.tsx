import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from './theme';
import { RADIUS } from './tokens';

/** `fraction` is from 0 to 1. */
export function ProgressBar({
  fraction,
  label,
}: {
  fraction: number;
  label: string;
}): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    height: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  fill: { flex: 1, minWidth: 6, borderRadius: RADIUS.pill, backgroundColor: colors.accent.base },
}));
