// The part of expo-sqlite that the app calls, on Node's own SQLite and real files.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';

export const defaultDatabaseDirectory = mkdtempSync(path.join(tmpdir(), 'midad-sqlite-'));
afterAll(() => rmSync(defaultDatabaseDirectory, { recursive: true, force: true }));

export async function openDatabaseAsync(name) {
  const database = new DatabaseSync(path.join(defaultDatabaseDirectory, name));
  return {
    execAsync: async (sql) => database.exec(sql),
    closeAsync: async () => database.close(),
    prepareAsync: async (sql) => {
      const statement = database.prepare(sql);
      statement.setReturnArrays(true);
      return {
        executeForRawResultAsync: async (params) => {
          const rows = statement.all(...params);
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => {},
      };
    },
  };
}

export async function deleteDatabaseAsync(name) {
  rmSync(path.join(defaultDatabaseDirectory, name));
}
