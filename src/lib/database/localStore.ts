import { sql } from 'drizzle-orm';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { countMigrations, migrate } from './migrate';

export type Database = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

/** One account's SQLite file. Calls run one at a time, so never await one inside another. */
export interface LocalStore {
  read<T>(query: (db: Database) => PromiseLike<T>): Promise<T>;
  /** Runs in one transaction: all of it is stored, or none. */
  write<T>(change: (db: Database) => PromiseLike<T>): Promise<T>;
  /** Fires after each write that changed a row. */
  onChange(listener: () => void): () => void;
  close(): Promise<void>;
}

// Drizzle's own Expo driver commits without awaiting an async transaction body; its proxy driver waits.
const connect = (file: SQLiteDatabase): Database =>
  drizzle(
    async (source, params, method) => {
      const statement = await file.prepareAsync(source);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        const rows = await result.getAllAsync();
        return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
      } finally {
        await statement.finalizeAsync();
      }
    },
    undefined, // Casing is read from the third argument only.
    { casing: 'snake_case' },
  );

async function openMigrated(fileName: string): Promise<SQLiteDatabase> {
  const file = await openDatabaseAsync(fileName);
  try {
    // FULL makes a commit survive a flat battery, not only a killed app.
    await file.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON');
    await migrate(connect(file));
    return file;
  } catch (error) {
    // A browser has room for only a few files, so one that is known to hold no tables is not left behind.
    const migrationsApplied = await countMigrations(connect(file)).catch(() => null);
    await file.closeAsync();
    if (migrationsApplied === 0) await deleteDatabaseAsync(fileName);
    throw error;
  }
}

export async function openLocalStore(fileName: string): Promise<LocalStore> {
  const file = await openMigrated(fileName);
  const db = connect(file);
  const listeners = new Set<() => void>();
  let lastTaskFailed = Promise.resolve(false);

  function inTurn<T>(task: () => PromiseLike<T>): Promise<T> {
    const result = lastTaskFailed.then(async (failed) => {
      // If its rollback failed too, the open transaction would show half a write and refuse all later ones.
      if (failed) await file.execAsync('ROLLBACK').catch(() => undefined);
      return task();
    });
    lastTaskFailed = result.then(
      () => false,
      () => true,
    );
    return result;
  }

  const countChanges = async () => (await db.get<[number]>(sql`select total_changes()`))[0];

  let changesSeen = await countChanges();

  return {
    read: (query) => inTurn(() => query(db)),
    write: (change) =>
      inTurn(async () => {
        const changesBefore = changesSeen;
        const result = await db.transaction(async (transaction) => {
          const outcome = await change(transaction);
          changesSeen = await countChanges();
          return outcome;
        });
        if (changesSeen !== changesBefore) listeners.forEach((listener) => listener());
        return result;
      }),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => inTurn(() => file.closeAsync()),
  };
}
