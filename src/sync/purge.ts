// Removes what has gone from the server. Each function resolves to whether it marked any unsent work failed.
import { or, type SQL } from 'drizzle-orm';
import type { Database } from '@/lib/database/localStore';
import { comments, outbox, sessions, students, type OutboxEntry } from '@/lib/database/schema';
import { isAmong } from '@/lib/database/bulk';
import { dropEntries, entriesWhere, failEntry, isCreation, isKind } from './outbox';

async function failAsGone(db: Database, entries: OutboxEntry[]) {
  let hasFailed = false;
  for (const entry of entries.filter(({ failure }) => failure !== 'gone')) {
    if ((await failEntry(db, entry, 'gone')) && !entry.failure) hasFailed = true;
  }
  return hasFailed;
}

export async function queuedStudentIds(db: Database, condition?: SQL) {
  const rows = await db.selectDistinct({ id: outbox.studentId }).from(outbox).where(condition);
  return rows.map(({ id }) => id).filter((id) => id !== null);
}

/** A student that the server no longer lists was deleted, or this parent's link was revoked. A draft stays. */
export async function purgeUnlisted(db: Database, listedIds: string[]) {
  const kept = new Set([...listedIds, ...(await queuedStudentIds(db, isKind('addStudent')))]);
  const onDevice = await db.select({ id: students.id }).from(students);
  const known = new Set([...onDevice.map(({ id }) => id), ...(await queuedStudentIds(db))]);
  const gone = [...known].filter((id) => !kept.has(id));
  await db.delete(students).where(isAmong(students.id, gone));
  return failAsGone(db, await entriesWhere(db, isAmong(outbox.studentId, gone)));
}

/** For sessions and comments that someone deleted. If one is still queued, only its reply was lost. */
export async function purgeDeleted(db: Database, ids: string[]) {
  if (ids.length === 0) return false;
  await db.delete(comments).where(or(isAmong(comments.id, ids), isAmong(comments.sessionId, ids)));
  await db.delete(sessions).where(isAmong(sessions.id, ids));
  const ofRecords = isAmong(outbox.recordId, ids);
  await dropEntries(
    db,
    (await entriesWhere(db, ofRecords)).filter(({ change }) => isCreation(change)),
  );
  return failAsGone(db, await entriesWhere(db, or(ofRecords, isAmong(outbox.sessionId, ids))));
}
