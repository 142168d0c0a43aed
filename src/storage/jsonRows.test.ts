import { getTableColumns } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { openSqlJsConnection } from '../../dev/node/sqlJsConnection';
import { createRecognizedBlock } from '../../dev/testing/recognizedBlocks';
import { createBlockRecord } from './blockRepository';
import { openDatabase, type Database } from './database';
import { selectJsonRows, toJsonObject } from './jsonRows';
import { textBlocks, type BlockRecord } from './schema/documents';

const TEXTS = ['', '0123', '1.50', 'null', 'true', '["a"]', '"\\\n\t\u2028', 'عقد 契約 😀'];

const BLOCKS = TEXTS.map((text, index): BlockRecord => {
  const identity = { id: String(index), pageId: 'page', index };
  const block = createBlockRecord(createRecognizedBlock('Rent'), identity);
  return index % 2 === 0
    ? { ...block, text, confidence: 87.25, style: { listMarker: text } }
    : { ...block, text, confidence: null, geometry: null, isTranslatable: false };
});

async function openDatabaseWithoutForeignKeys(): Promise<Database> {
  const connection = await openSqlJsConnection();
  const database = await openDatabase(connection);
  await connection.executeStatement('pragma foreign_keys = off', []);
  return database;
}

it('selectJsonRows inserts rows that an ordinary query reads unchanged', async () => {
  const database = await openDatabaseWithoutForeignKeys();

  await database.write((session) =>
    session.insert(textBlocks).select(selectJsonRows(textBlocks, BLOCKS)),
  );

  expect(await database.read((session) => session.select().from(textBlocks))).toEqual(BLOCKS);
});

it('toJsonObject reads the rows of an ordinary insert unchanged', async () => {
  const database = await openDatabaseWithoutForeignKeys();
  await database.write((session) => session.insert(textBlocks).values(BLOCKS));

  const rows = await database.read((session) =>
    session.select({ block: toJsonObject(getTableColumns(textBlocks)) }).from(textBlocks),
  );

  expect(rows.map(({ block }) => block)).toEqual(BLOCKS);
});
