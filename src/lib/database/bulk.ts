import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from './localStore';

const list = (parts: SQL[]) => sql.join(parts, sql`, `);

/**
 * Inserts or overwrites any number of whole rows with one statement. They travel as one JSON parameter,
 * which is far quicker than binding each value and cannot reach SQLite's limit on parameters.
 */
export async function upsertAll<Table extends SQLiteTable>(
  db: Database,
  table: Table,
  rows: Table['$inferSelect'][],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table)).map(([key, { primary }]) => ({
    name: sql`${sql.identifier(toSnakeCase(key))}`,
    value: sql`value ->> ${key}`,
    primary,
  }));
  const overwrites = columns
    .filter(({ primary }) => !primary)
    .map(({ name }) => sql`${name} = excluded.${name}`);
  // Without a WHERE, SQLite would read the ON as a join's.
  await db.run(sql`
    insert into ${table} (${list(columns.map(({ name }) => name))})
    select ${list(columns.map(({ value }) => value))} from json_each(${JSON.stringify(rows)}) where true
    on conflict do update set ${list(overwrites)}`);
}

/** `inArray` for a list of any length. */
export const isAmong = (column: SQLiteColumn, ids: (string | number)[]) =>
  sql`${column} in (select value from json_each(${JSON.stringify(ids)}))`;
