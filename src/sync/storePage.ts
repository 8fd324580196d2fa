import { isAmong, upsertAll } from '@/lib/database/bulk';
import type { Database } from '@/lib/database/localStore';
import { comments, cursors, marks, outbox, parentLinks, sessions, students } from '@/lib/database/schema';
import { reapplyQueued } from './outbox';
import type { PullTarget } from './poll';
import { purgeDeleted } from './purge';
import { commentFrom, linkFrom, marksFrom, sessionFrom, studentFrom, type Page, type Revision } from './wire';

export const readCursors = async (db: Database) =>
  new Map((await db.select().from(cursors)).map((cursor) => [cursor.studentId, cursor]));

async function notYetStored<Row extends { id: string }>(
  db: Database,
  table: typeof sessions | typeof comments,
  rows: Row[],
) {
  const ids = rows.map(({ id }) => id);
  const stored = await db.select({ id: table.id }).from(table).where(isAmong(table.id, ids));
  const storedIds = new Set(stored.map(({ id }) => id));
  return rows.filter(({ id }) => !storedIds.has(id));
}

/**
 * Stores a page with its cursors, puts unsent changes back on top, and resolves to what the user should hear of.
 * A page is skipped when a discard has rewound one of its cursors since it was asked for.
 */
export async function storePage(db: Database, page: Page, asked: Revision[], target: PullTarget) {
  const before = await readCursors(db);
  const wasRewound = asked.some(({ id, revision }) => revision !== (before.get(id)?.revision ?? 0));
  if (wasRewound) return null;

  const isCaughtUp = (studentId: string) => before.get(studentId)?.caughtUp ?? false;
  const studentIds = page.students.map(({ id }) => id);
  const pulledSessions = page.sessions.map((row) => sessionFrom(row, target.reader));
  const pulledComments = page.comments.map((row) => commentFrom(row, target.reader));
  const isNews = (row: { unread: boolean; studentId: string }) => row.unread && isCaughtUp(row.studentId);
  const newSessions = await notYetStored(db, sessions, pulledSessions.filter(isNews));
  const newComments = await notYetStored(db, comments, pulledComments.filter(isNews));
  const latest = new Map(target.students.map(({ id, revision }) => [id, revision]));

  await upsertAll(db, students, page.students.map(studentFrom));
  await db.delete(parentLinks).where(isAmong(parentLinks.studentId, studentIds));
  await upsertAll(
    db,
    parentLinks,
    page.students.flatMap(({ links }) => links.map(linkFrom)),
  );
  await upsertAll(db, sessions, pulledSessions);
  await upsertAll(db, marks, page.sessions.flatMap(marksFrom));
  await upsertAll(db, comments, pulledComments);
  await upsertAll(
    db,
    cursors,
    page.cursors.map(({ id, revision }) => ({
      studentId: id,
      revision,
      caughtUp: isCaughtUp(id) || revision >= (latest.get(id) ?? 0),
    })),
  );
  const hasRefusal = await purgeDeleted(
    db,
    page.tombstones.map(({ id }) => id),
  );
  await reapplyQueued(db, isAmong(outbox.studentId, studentIds));
  return {
    hasRefusal,
    newSessions: newSessions.map(({ id, studentId }) => ({ sessionId: id, studentId })),
    newComments: newComments.map(({ sessionId, studentId, authorId }) => ({
      sessionId,
      studentId,
      authorId,
    })),
  };
}
