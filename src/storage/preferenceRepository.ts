import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences';
import type { Session } from './database';
import { preferences } from './schema/preferences';

export async function getPreferences(session: Session): Promise<Preferences> {
  const rows = await session.select().from(preferences);
  return {
    ...DEFAULT_PREFERENCES,
    ...Object.fromEntries(rows.map(({ key, value }) => [key, value])),
  };
}

export async function updatePreferences(
  session: Session,
  changes: Partial<Preferences>,
): Promise<void> {
  for (const [key, value] of Object.entries(changes)) {
    await session
      .insert(preferences)
      .values({ key, value })
      .onConflictDoUpdate({ target: preferences.key, set: { value } });
  }
}
