import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';

import type { Direction } from '../domain/languages';
import { createTheme, ThemeContext, type Theme } from './theme';

function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: 'Inter-regular' } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent.base,
      onPrimary: colors.onAccent,
      background: colors.screen,
      surface: colors.card,
      surfaceVariant: colors.track,
      onSurface: colors.text,
      backdrop: colors.backdrop,
    },
  };
}

interface ThemeProviderProps {
  isDark: boolean;
  direction: Direction;
  children: ReactNode;
}

export function ThemeProvider({ isDark, direction, children }: ThemeProviderProps): ReactElement {
  const theme = useMemo(() => createTheme(isDark, direction), [isDark, direction]);
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
