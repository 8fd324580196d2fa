import { eq, inArray, type SQL } from 'drizzle-orm';
import type { Change, FailureReason } from '@/lib/database/changes';
import type { Database } from '@/lib/database/localStore';
import { outbox, type OutboxEntry } from '@/lib/database/schema';
import { applyChange, findStudent } from './applyChange';

export const isCreation = ({ kind }: Change) =>
  kind === 'addStudent' || kind === 'saveSession' || kind === 'addComment';

const isRemoval = ({ kind }: Change) =>
  kind === 'deleteStudent' || kind === 'deleteSession' || kind === 'deleteComment' || kind === 'revokeLink';

function recordIdOf(change: Change): string | null {
  if (change.kind === 'markRead' || change.kind === 'notifyParents' || 'token' in change) return null;
  if ('profileId' in change) return change.profileId;
  if ('linkId' in change) return change.linkId;
  if ('commentId' in change) return change.commentId;
  return 'sessionId' in change ? change.sessionId : change.studentId;
}

export const entriesWhere = (db: Database, condition?: SQL): Promise<OutboxEntry[]> =>
  db.select().from(outbox).where(condition).orderBy(outbox.sequence);

export const dropEntries = (db: Database, entries: OutboxEntry[]) =>
  db.delete(outbox).where(
    inArray(
      outbox.sequence,
      entries.map(({ sequence }) => sequence),
    ),
  );

/** Shows the change on this device and queues it for the server. */
export async function recordChange(db: Database, change: Change): Promise<void> {
  const studentId = 'studentId' in change ? change.studentId : null;
  await db.insert(outbox).values({
    change,
    recordId: recordIdOf(change),
    studentId,
    sessionId: 'sessionId' in change ? change.sessionId : null,
    studentName: studentId && (await findStudent(db, studentId))?.name,
    queuedAt: Date.now(),
  });
  await applyChange(db, change);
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
