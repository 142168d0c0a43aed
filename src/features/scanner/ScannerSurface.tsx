import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCANNER_COLORS } from '../../design/colors';
import { createTheme, ThemeContext, useTheme } from '../../design/theme';
import { MAX_CONTENT_WIDTH, SPACING } from '../../design/tokens';

/** The root of the scanner's screens, which are dark in both themes. */
export function ScannerSurface({ children }: { children: ReactNode }): ReactElement {
  const { direction } = useTheme();
  const theme = useMemo(() => createTheme(true, direction), [direction]);
  const { top, bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={theme}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.surface}>
        <View
          style={[styles.column, { paddingTop: top, paddingBottom: Math.max(bottom, SPACING.md) }]}
        >
          {children}
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, backgroundColor: SCANNER_COLORS.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
