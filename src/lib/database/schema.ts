import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** An assessment in progress. Drafts never leave the device. */
export const drafts = sqliteTable('drafts', {
  /** Empty for a trial assessment, which has no student. */
  studentId: text().primaryKey(),
  body: text({ mode: 'json' }).notNull(),
  updatedAt: integer().notNull(),
});
