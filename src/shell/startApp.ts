import { QueryClient } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';

import { FONT_ASSETS } from '../design/typography';
import { getLanguageDirection } from '../domain/languages';
import { DEFAULT_PREFERENCES, getInterfaceLanguage } from '../domain/preferences';
import { setUpI18n } from '../i18n/setup';
import type { Services } from '../services/services';
import { CREDITS_QUERY_KEY } from '../shared/useCreditState';
import { refreshQueriesOnCommit } from '../shared/useDatabaseQuery';
import { PREFERENCES_QUERY_KEY } from '../shared/usePreferences';
import { getCreditState } from '../storage/creditRepository';
import { getPreferences } from '../storage/preferenceRepository';
import { createWorkflowContext, type WorkflowContext } from '../workflows/context';
import { watchPurchases } from '../workflows/credits/purchases';
import { removeUnusedFiles } from '../workflows/library/removeUnusedFiles';
import { trimPageCache } from '../workflows/pageCache';

export interface StartedApp {
  context: WorkflowContext;
  queryClient: QueryClient;
}

/** Most queries read the device, so they run offline and stay current until a commit changes them. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 60_000 },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Does what the first screen needs. It waits for neither the engine nor the server. */
export async function startApp(services: Services): Promise<StartedApp> {
  const launchTime = Date.now();
  const languageTags = services.systemSettings.getLanguageTags();
  // The error screen needs a language even if the database does not open.
  setUpI18n(getInterfaceLanguage(DEFAULT_PREFERENCES, languageTags));

  const [context] = await Promise.all([createWorkflowContext(services), loadAsync(FONT_ASSETS)]);
  const preferences = await context.database.read(getPreferences);
  const language = getInterfaceLanguage(preferences, languageTags);
  setUpI18n(language);
  const direction = getLanguageDirection(language);
  if (direction !== services.layoutDirection.current)
    await services.layoutDirection.changeDirection(direction);

  const queryClient = createQueryClient();
  queryClient.setQueryData(PREFERENCES_QUERY_KEY, preferences);
  queryClient.setQueryData(CREDITS_QUERY_KEY, await context.database.read(getCreditState));
  watchPurchases(context, services.billing);
  refreshQueriesOnCommit(context.database, queryClient);
  removeUnusedFiles(context, launchTime)
    .then(() => trimPageCache(context))
    .catch(console.error);
  return { context, queryClient };
}
