import { and, between, count, eq, isNotNull, isNull, max, sql, type SQL } from 'drizzle-orm';
import { isAmong } from '@/lib/database/bulk';
import type { Change, FailureReason } from '@/lib/database/changes';
import type { Database } from '@/lib/database/localStore';
import { outbox, type OutboxEntry } from '@/lib/database/schema';
import { applyChange, findStudent } from './applyChange';

export const isCreation = ({ kind }: Change) =>
  kind === 'addStudent' || kind === 'saveSession' || kind === 'addComment';

export const isRemoval = ({ kind }: Change) =>
  kind === 'deleteStudent' || kind === 'deleteSession' || kind === 'deleteComment' || kind === 'revokeLink';

function recordIdOf(change: Change): string | null {
  if (change.kind === 'markRead' || change.kind === 'notifyParents' || 'token' in change) return null;
  if ('profileId' in change) return change.profileId;
  if ('linkId' in change) return change.linkId;
  if ('commentId' in change) return change.commentId;
  return 'sessionId' in change ? change.sessionId : change.studentId;
}

/** The ids of an entry's record and of those that it belongs to. */
export const lineageOf = ({ recordId, sessionId, studentId }: OutboxEntry) =>
  [recordId, sessionId, studentId].filter((id) => id !== null);

export const isKind = (kind: Change['kind']) => sql`(${outbox.change} ->> 'kind' = ${kind})`;

export async function summarizeOutbox(db: Database) {
  const [summary] = await db
    .select({ newest: max(outbox.sequence), failed: count(outbox.failure) })
    .from(outbox);
  return { newest: summary?.newest ?? 0, failed: summary?.failed ?? 0 };
}

export async function hasPendingRecord(db: Database, after: number, upTo: number) {
  const isPendingRecord = and(isNotNull(outbox.recordId), isNull(outbox.failure));
  return (await db.$count(outbox, and(between(outbox.sequence, after + 1, upTo), isPendingRecord))) > 0;
}

export const entriesWhere = (db: Database, condition?: SQL): Promise<OutboxEntry[]> =>
  db.select().from(outbox).where(condition).orderBy(outbox.sequence);

export const dropEntries = (db: Database, entries: OutboxEntry[]) =>
  db.delete(outbox).where(
    isAmong(
      outbox.sequence,
      entries.map(({ sequence }) => sequence),
    ),
  );

/** Shows the change on this device and queues it for the server. */
export async function recordChange(db: Database, change: Change, lastKnownName?: string): Promise<void> {
  const studentId = 'studentId' in change ? change.studentId : null;
  const student =
    change.kind === 'addStudent' ? change.student : studentId && (await findStudent(db, studentId));
  await db.insert(outbox).values({
    change,
    recordId: recordIdOf(change),
    studentId,
    sessionId: 'sessionId' in change ? change.sessionId : null,
    studentName: student ? student.name : lastKnownName,
    queuedAt: Date.now(),
  });
  await applyChange(db, change);
}

/** Puts unsent changes back on top of rows that were just pulled. */
export async function reapplyQueued(db: Database, condition: SQL): Promise<void> {
  for (const { change } of await entriesWhere(db, condition)) await applyChange(db, change);
}

/**
 * Keeps a change that the server will not take as failed work, and says whether it did. One that no longer
 * matters is dropped: an errand, the removal of what has gone anyway, or work that its author since deleted.
 */
export async function failEntry(db: Database, entry: OutboxEntry, failure: FailureReason): Promise<boolean> {
  const { change, recordId, sequence } = entry;
  const ofRecord = recordId === null ? [] : await entriesWhere(db, eq(outbox.recordId, recordId));
  const isMoot = isRemoval(change) ? failure === 'gone' : ofRecord.some((other) => isRemoval(other.change));
  const matters = !isMoot && ofRecord.some((other) => other.sequence === sequence);
  if (matters) await db.update(outbox).set({ failure }).where(eq(outbox.sequence, sequence));
  else await dropEntries(db, [entry]);
  return matters;
}
