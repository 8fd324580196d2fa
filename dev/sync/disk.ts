// A store's disk, for tests: what it holds, and making it full.
import { getTableName, sql } from 'drizzle-orm';

import type { LocalStore } from '@/lib/database/localStore';
import * as schema from '@/lib/database/schema';

const TABLES = Object.values(schema);

const ROW_WRITES = TABLES.map(getTableName).flatMap((table) =>
  ['insert', 'update', 'delete'].map((verb) => `${verb} on ${table}`),
);

const runAll = (store: LocalStore, statements: string[]) =>
  store.read(async (db) => {
    for (const statement of statements) await db.run(sql.raw(statement));
  });

export const everyRow = (store: LocalStore) =>
  store.read(async (db) => {
    const rows: Record<string, unknown[]> = {};
    for (const table of TABLES) rows[getTableName(table)] = await db.select().from(table);
    return rows;
  });

/**
 * Leaves room for only a few more rows, after which SQLite itself reports a full disk. Resolves to the function
 * that frees it. A small write would fit in a page already in use, so each is made to take a new page as well.
 */
export async function fillDisk(store: LocalStore, roomForRows = 0) {
  await runAll(store, [
    'create table ballast (page)',
    ...ROW_WRITES.map(
      (write) =>
        `create temp trigger "${write}" after ${write} begin insert into ballast values (zeroblob(4096)); end`,
    ),
    'vacuum',
  ]);
  const [pages] = await store.read((db) => db.get<[number]>(sql`pragma page_count`));
  await runAll(store, [`pragma max_page_count = ${pages + roomForRows}`]);
  return () =>
    runAll(store, [
      'pragma max_page_count = 1000000',
      ...ROW_WRITES.map((write) => `drop trigger "${write}"`),
      'drop table ballast',
    ]);
}
