// What screens show and do about work that the server does not have yet.
import { and, countDistinct, eq, inArray, isNotNull, isNull, or, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Change, FailureReason } from '@/lib/database/changes';
import type { Database, LocalStore } from '@/lib/database/localStore';
import { comments, drafts, outbox, students } from '@/lib/database/schema';
import { removeSession } from './applyChange';
import { dropEntries, entriesWhere, isCreation, lineageOf } from './outbox';
import { pullAgain } from './serverState';

export type SyncState = 'pending' | 'synced' | 'failed';

export interface FailedWork {
  recordId: string;
  reason: FailureReason;
  studentName: string | null;
  queuedAt: number;
  change: Change;
}

/** A column to select beside a record, given its table's `id`. */
export const syncStateOf = (id: SQLiteColumn) => sql<SyncState>`(
  select case when count(${outbox.failure}) > 0 then 'failed' when count(*) > 0 then 'pending' else 'synced' end
  from ${outbox} where ${eq(outbox.recordId, id)})`;

/** As `syncStateOf`, for why the record failed. */
export const failureOf = (id: SQLiteColumn) =>
  sql<FailureReason | null>`(select min(${outbox.failure}) from ${outbox} where ${eq(outbox.recordId, id)})`;

/** Each failed record once, oldest first, those whose student has gone too. */
export async function listFailedWork(db: Database): Promise<FailedWork[]> {
  const byRecord = new Map<string, FailedWork>();
  for (const entry of await entriesWhere(db, isNotNull(outbox.failure))) {
    const { recordId, failure: reason, studentName, queuedAt, change } = entry;
    if (!recordId || !reason || byRecord.has(recordId)) continue;
    byRecord.set(recordId, { recordId, reason, studentName, queuedAt, change });
  }
  return [...byRecord.values()];
}

/** What erasing this file would lose: pending or failed records, and drafts. */
export async function countUnsentWork(db: Database): Promise<{ records: number; drafts: number }> {
  const [unsent] = await db.select({ records: countDistinct(outbox.recordId) }).from(outbox);
  return { records: unsent?.records ?? 0, drafts: await db.$count(drafts) };
}

const failedEntries = (db: Database, recordId: string) =>
  entriesWhere(db, and(eq(outbox.recordId, recordId), isNotNull(outbox.failure)));

/** Queues a failed record again, with any failed record that it needs or that needs it. */
export const retryFailed = (store: LocalStore, recordId: string) =>
  store.write(async (db) => {
    const [entry] = await failedEntries(db, recordId);
    if (!entry) return;
    await db
      .update(outbox)
      .set({ failure: null })
      .where(
        or(
          inArray(outbox.recordId, lineageOf(entry)),
          eq(outbox.studentId, recordId),
          eq(outbox.sessionId, recordId),
        ),
      );
  });

/** Gives up a failed change. What it created goes now; what it edited or deleted returns with the next pull. */
export const discardFailed = (store: LocalStore, recordId: string) =>
  store.write(async (db) => {
    const entries = await failedEntries(db, recordId);
    const [first] = entries;
    if (!first) return;
    const { change, studentId } = first;
    await dropEntries(db, entries);
    await pullAgain(db, studentId);
    if (!isCreation(change)) return;
    // Other records under this one stay as failed work, each for the user to give up.
    const isItsErrand = and(eq(outbox.sessionId, recordId), isNull(outbox.recordId));
    await db.delete(outbox).where(or(eq(outbox.recordId, recordId), isItsErrand));
    if (change.kind === 'addStudent') await db.delete(students).where(eq(students.id, recordId));
    if (change.kind === 'addComment') await db.delete(comments).where(eq(comments.id, recordId));
    if (change.kind === 'saveSession') {
      await removeSession(db, recordId, change.studentId, change.session.positionBefore);
    }
  });
