import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { Services } from './services/services';
import { AppProviders } from './shell/AppProviders';

const routes = require.context('../app', true, /\.tsx?$/);

void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
