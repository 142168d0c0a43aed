/**
 * Moves rows to and from SQLite as JSON text. Drizzle and the native bridge handle each value of
 * an ordinary statement separately, which takes seconds for the cells of a workbook without a JIT.
 */
import { getTableColumns, sql, type Column, type SQL, type Table } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

/** Returns a query that yields `rows`, for `session.insert(table).select(…)`. */
export function selectJsonRows<T extends Table>(table: T, rows: T['$inferSelect'][]): SQL {
  const keys = Object.keys(getTableColumns(table));
  const json = JSON.stringify(rows.map((row) => keys.map((key) => row[key])));
  const values = sql.raw(keys.map((_, index) => `item ->> ${index}`).join(', '));
  // `materialized` parses each row once instead of once for each column. Without the `where`,
  // SQLite would read a following `on conflict` as a join condition.
  return sql`with items as materialized (select jsonb(value) as item from json_each(${json}))
    select ${values} from items where true`;
}

/** Like Drizzle's `inArray`, with one parameter for all `values`. */
export function isInList(column: Column, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

function toJsonValue(column: Column): SQL {
  if (column.dataType === 'json') return sql`json(${column})`;
  if (column.dataType === 'boolean') return sql`json(iif(${column}, 'true', 'false'))`;
  return sql`${column}`;
}

/** Returns one selectable field that holds `columns` as an object. */
export function toJsonObject<Columns extends Record<string, Column>>(
  columns: Columns,
): SQL<SelectResultFields<Columns>> {
  const entries = Object.entries(columns).map(
    ([key, column]) => sql`${sql.raw(`'${key}'`)}, ${toJsonValue(column)}`,
  );
  return sql`json_object(${sql.join(entries, sql`, `)})`.mapWith(JSON.parse);
}
