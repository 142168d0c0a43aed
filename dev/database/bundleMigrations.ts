/** Collects drizzle-kit's SQL files into one JSON file, which Metro can bundle. */
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrationsFolder = 'src/storage/migrations';
const statements = readMigrationFiles({ migrationsFolder }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
);
writeFileSync(`${migrationsFolder}/statements.json`, `${JSON.stringify(statements, null, 2)}\n`);
