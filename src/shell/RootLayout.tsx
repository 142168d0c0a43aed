import { focusManager } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../design/theme';
import { useServices, useWorkflowContext } from '../shared/appContext';
import { queueImport } from '../shared/importQueue';
import { resumeWork } from '../workflows/resumeWork';

function useResumedWork(): void {
  const context = useWorkflowContext();
  useEffect(() => {
    resumeWork(context);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      // Gaining focus runs failed queries again, such as thumbnails that a full disk prevented.
      focusManager.setFocused(state === 'active');
      if (state === 'active') resumeWork(context);
    });
    const unsubscribeFromNetwork = context.network.subscribe(
      () => context.network.isOnline() && resumeWork(context),
    );
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
    };
  }, [context]);
}

export function RootLayout(): ReactElement {
  const { incomingFiles } = useServices();
  const { colors, isDark, direction } = useTheme();
  const isMotionReduced = useReducedMotion();
  useResumedWork();
  useEffect(() => incomingFiles.subscribe(queueImport), [incomingFiles]);

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <LocaleProvider direction={direction}>
      <ThemeProvider
        value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.screen } }}
      >
        <Stack
          screenOptions={{
            headerShown: false,
            animation: isMotionReduced ? 'fade' : 'default',
            // From iOS 26, a swipe anywhere goes back, which competes with paging, cropping and signing.
            fullScreenGestureEnabled: false,
          }}
        />
      </ThemeProvider>
    </LocaleProvider>
  );
}
