import { isAmong, upsertAll } from '@/lib/database/bulk';
import type { Database } from '@/lib/database/localStore';
import {
  comments,
  cursors,
  marks,
  outbox,
  parentLinks,
  sessions,
  students,
  type Session,
} from '@/lib/database/schema';
import type { NewSession } from './context';
import { reapplyQueued } from './outbox';
import type { PullTarget } from './poll';
import { purgeDeleted } from './purge';
import { commentFrom, linkFrom, marksFrom, sessionFrom, studentFrom, type Page, type Revision } from './wire';

const revisionsById = (list: Revision[]) => new Map(list.map(({ id, revision }) => [id, revision]));

export const readCursors = async (db: Database) =>
  new Map((await db.select().from(cursors)).map((cursor) => [cursor.studentId, cursor]));

async function notYetStored(db: Database, candidates: Session[]): Promise<NewSession[]> {
  const isCandidate = isAmong(
    sessions.id,
    candidates.map(({ id }) => id),
  );
  const stored = new Set(
    (await db.select({ id: sessions.id }).from(sessions).where(isCandidate)).map(({ id }) => id),
  );
  return candidates
    .filter(({ id }) => !stored.has(id))
    .map(({ id, studentId }) => ({ sessionId: id, studentId }));
}

/** Stores a page with its cursors, and puts unsent changes back on top. */
export async function storePage(db: Database, page: Page, asked: Revision[], target: PullTarget) {
  const before = await readCursors(db);
  const wasRewound = asked.some(({ id, revision }) => revision !== (before.get(id)?.revision ?? 0));
  if (wasRewound) return { news: [], hasRefusal: false };

  const isCaughtUp = (studentId: string) => before.get(studentId)?.caughtUp ?? false;
  const studentIds = page.students.map(({ id }) => id);
  const pulledSessions = page.sessions.map((row) => sessionFrom(row, target.reader));
  const news = await notYetStored(
    db,
    pulledSessions.filter(({ unread, studentId }) => unread && isCaughtUp(studentId)),
  );
  const latest = revisionsById(target.students);

  await upsertAll(db, students, page.students.map(studentFrom));
  await db.delete(parentLinks).where(isAmong(parentLinks.studentId, studentIds));
  await upsertAll(
    db,
    parentLinks,
    page.students.flatMap(({ links }) => links.map(linkFrom)),
  );
  await upsertAll(db, sessions, pulledSessions);
  await upsertAll(db, marks, page.sessions.flatMap(marksFrom));
  await upsertAll(
    db,
    comments,
    page.comments.map((row) => commentFrom(row, target.reader)),
  );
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
  return { news, hasRefusal };
}
