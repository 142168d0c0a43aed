import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import type { Direction } from '../domain/languages';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export interface Theme {
  isDark: boolean;
  /** The direction of the interface. */
  direction: Direction;
  colors: Colors;
  /** Values for `boxShadow`. */
  shadows: { small: string; medium: string; accent: string };
}

const LIGHT_SHADOWS = {
  small: '0 2px 8px rgba(24, 24, 27, 0.05)',
  medium: '0 6px 18px rgba(24, 24, 27, 0.1)',
  accent: '0 8px 20px rgba(67, 97, 238, 0.26)',
};

/** In the dark theme, borders separate surfaces. */
const DARK_SHADOWS = {
  small: '0 0 0 transparent',
  medium: '0 6px 18px rgba(0, 0, 0, 0.4)',
  accent: '0 6px 20px rgba(123, 116, 232, 0.3)',
};

export function createTheme(isDark: boolean, direction: Direction): Theme {
  return {
    isDark,
    direction,
    colors: isDark ? DARK_COLORS : LIGHT_COLORS,
    shadows: isDark ? DARK_SHADOWS : LIGHT_SHADOWS,
  };
}

export const ThemeContext = createContext(createTheme(false, 'ltr'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the styles for the current theme, created once for each theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(defineStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
