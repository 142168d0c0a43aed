import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Screen } from '../design/Screen';
import { ErrorState } from '../design/States';
import { ThemeProvider } from '../design/ThemeProvider';
import { ToastHost } from '../design/Toast';
import type { Services } from '../services/services';
import { ServicesContext, useServices, WorkflowsContext } from '../shared/appContext';
import { usePreferences } from '../shared/usePreferences';
import { startApp, type StartedApp } from './startApp';

function PreferredTheme({ children }: { children: ReactNode }): ReactElement {
  const { appearance } = usePreferences();
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <ThemeProvider isDark={isDark} direction={useServices().layoutDirection.current}>
      {children}
      <ToastHost />
    </ThemeProvider>
  );
}

/** Starts the app, then renders `children` with its services, database and theme. */
export function AppProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactElement {
  const [app, setApp] = useState<StartedApp | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  const isSystemDark = useColorScheme() === 'dark';

  useEffect(() => {
    if (failure) return;
    startApp(services)
      .then(setApp, (error: unknown) => {
        console.error(error);
        setFailure({ error });
      })
      .finally(hideSplashScreen);
  }, [services, failure]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        {failure && (
          <ThemeProvider isDark={isSystemDark} direction={services.layoutDirection.current}>
            <Screen>
              <ErrorState error={failure.error} onRetry={() => setFailure(null)} />
            </Screen>
          </ThemeProvider>
        )}
        {app && (
          <ServicesContext value={services}>
            <WorkflowsContext value={app.context}>
              <QueryClientProvider client={app.queryClient}>
                <PreferredTheme>{children}</PreferredTheme>
                <services.EngineHost />
              </QueryClientProvider>
            </WorkflowsContext>
          </ServicesContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
