import { describe, expect, it } from 'vitest';

import { openSqlJsConnection } from '../../dev/node/sqlJsConnection';
import { openDatabase } from './database';
import { getPreferences, updatePreferences } from './preferenceRepository';
import { glossaries } from './schema/glossaries';

describe('Database', () => {
  it('rolls back a write that throws', async () => {
    const database = await openDatabase(await openSqlJsConnection());

    const write = database.write(async (session) => {
      await updatePreferences(session, { appearance: 'dark' });
      throw new Error('failure');
    });

    await expect(write).rejects.toThrow('failure');
    expect(await database.read(getPreferences)).toMatchObject({ appearance: 'system' });
  });

  it('keeps a concurrent write out of a transaction that fails', async () => {
    const database = await openDatabase(await openSqlJsConnection());

    await Promise.allSettled([
      database.write((session) =>
        getPreferences(session).then(() => Promise.reject(new Error('failure'))),
      ),
      database.write((session) => updatePreferences(session, { appearance: 'dark' })),
    ]);

    expect(await database.read(getPreferences)).toMatchObject({ appearance: 'dark' });
  });

  it('reports a full disk as storage_full', async () => {
    const connection = await openSqlJsConnection();
    const database = await openDatabase(connection);
    connection.sqlite.run('pragma max_page_count = 1');

    const write = database.write((session) =>
      session.insert(glossaries).values({ id: 'a', name: 'x'.repeat(100_000), entries: [] }),
    );

    await expect(write).rejects.toMatchObject({ code: 'storage_full' });
  });

  it('tells listeners which tables a commit changed', async () => {
    const database = await openDatabase(await openSqlJsConnection());
    const changedTables: string[] = [];
    database.subscribe((hasTableChanged) =>
      changedTables.push(...['preferences', 'documents'].filter(hasTableChanged)),
    );

    await database.write((session) => updatePreferences(session, { appearance: 'dark' }));

    expect(changedTables).toEqual(['preferences']);
  });
});
