import { showErrorToast } from '../design/Toast';
import { DEFAULT_PREFERENCES, getTargetLanguage, type Preferences } from '../domain/preferences';
import type { LanguageCode } from '../domain/languages';
import { getPreferences, updatePreferences } from '../storage/preferenceRepository';
import { preferences } from '../storage/schema/preferences';
import { useServices, useWorkflowContext } from './appContext';
import { useDatabaseQuery } from './useDatabaseQuery';

/** The app fills this query before its first render. */
export const PREFERENCES_QUERY_KEY = ['preferences'];

export function usePreferences(): Preferences {
  const query = useDatabaseQuery({
    key: PREFERENCES_QUERY_KEY,
    tables: [preferences],
    read: getPreferences,
  });
  return query.data ?? DEFAULT_PREFERENCES;
}

/** Returns a function that stores changes, and shows a toast if that fails. */
export function useUpdatePreferences(): (changes: Partial<Preferences>) => Promise<void> {
  const { database } = useWorkflowContext();
  return (changes) =>
    database.write((session) => updatePreferences(session, changes)).catch(showErrorToast);
}

/** Returns the user's default target language, or else the device's language. */
export function useDefaultTargetLanguage(): LanguageCode {
  return getTargetLanguage(usePreferences(), useServices().systemSettings.getLanguageTags());
}
