export { CrashScreen as ErrorBoundary } from '../src/shell/FallbackScreens';
export { RootLayout as default } from '../src/shell/RootLayout';

/** Puts the Library behind any screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };
