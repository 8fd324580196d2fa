import { sql } from 'drizzle-orm';
import generated from '../../../drizzle/migrations';
import type { Database } from './localStore';

export const countMigrations = async (db: Database) => (await db.get<[number]>(sql`PRAGMA user_version`))[0];

/** Applies the generated migrations that the file lacks. */
export async function migrate(db: Database): Promise<void> {
  const migrations: string[] = Object.values(generated.migrations);
  const applied = await countMigrations(db);
  if (applied >= migrations.length) return;

  // A migration that rebuilds a table drops the old one, which would cascade to its children.
  await db.run(sql`PRAGMA foreign_keys = OFF`);
  await db.transaction(async (transaction) => {
    const statements = migrations.slice(applied).flatMap((file) => file.split('--> statement-breakpoint'));
    for (const statement of statements) await transaction.run(sql.raw(statement));
    await transaction.run(sql.raw(`PRAGMA user_version = ${migrations.length}`));
  });
  await db.run(sql`PRAGMA foreign_keys = ON`);
}
