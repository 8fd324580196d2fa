import { and, eq, inArray, sql } from 'drizzle-orm';
import { winningPart, type Edit } from '@/domain/merge';
import type { Position } from '@/domain/position';
import type { Change, StudentFields } from '@/lib/database/changes';
import type { Database } from '@/lib/database/localStore';
import { comments, marks, parentLinks, profile, sessions, students } from '@/lib/database/schema';
import { upsertAll } from '@/lib/database/bulk';

export const findStudent = async (db: Database, id: string) =>
  (await db.select().from(students).where(eq(students.id, id)))[0];

export const findSession = async (db: Database, id: string) =>
  (await db.select().from(sessions).where(eq(sessions.id, id)))[0];

async function editStudent(db: Database, id: string, edit: Edit<StudentFields>) {
  const student = await findStudent(db, id);
  if (student) await db.update(students).set(winningPart(student.stamps, edit)).where(eq(students.id, id));
}

/** Wherever the session's position still stands, the one before it takes its place. The server does the same. */
export async function removeSession(
  db: Database,
  id: string,
  studentId: string,
  positionBefore: Position | null,
) {
  await db.delete(comments).where(eq(comments.sessionId, id));
  await db.delete(sessions).where(eq(sessions.id, id));
  if (!positionBefore) return;
  await db
    .update(students)
    .set({ position: positionBefore })
    .where(and(eq(students.id, studentId), sql`${students.position} ->> 'setBy' = ${id}`));
  await db
    .update(sessions)
    .set({ positionBefore })
    .where(and(eq(sessions.studentId, studentId), sql`${sessions.positionBefore} ->> 'setBy' = ${id}`));
}

/**
 * Shows a change in the local rows: once when it is made, and again on top of each pull until the server has
 * it. So applying one twice must do no more than applying it once.
 */
export async function applyChange(db: Database, change: Change): Promise<unknown> {
  switch (change.kind) {
    case 'editProfile': {
      const [own] = await db.select().from(profile);
      return own && db.update(profile).set(winningPart(own.stamps, change.edit));
    }
    case 'registerPushToken':
      return db.update(profile).set({ pushToken: change.token });
    case 'withdrawPushToken':
      return db.update(profile).set({ pushToken: null });
    case 'addStudent':
      return db.insert(students).values(change.student).onConflictDoNothing();
    case 'editStudent':
      return editStudent(db, change.studentId, change.edit);
    case 'deleteStudent':
      return db.delete(students).where(eq(students.id, change.studentId));
    case 'revokeLink':
      return db.update(parentLinks).set({ status: 'revoked' }).where(eq(parentLinks.id, change.linkId));
    case 'saveSession': {
      const { studentId, sessionId } = change;
      if (!(await findStudent(db, studentId))) return;
      await db.insert(sessions).values(change.session).onConflictDoNothing();
      await upsertAll(
        db,
        marks,
        change.marks.map((mark) => ({ ...mark, sessionId, studentId })),
      );
      return change.edit && editStudent(db, studentId, change.edit);
    }
    case 'editFeedback': {
      const session = await findSession(db, change.sessionId);
      if (!session) return;
      return db
        .update(sessions)
        .set(winningPart(session.stamps, change.edit))
        .where(eq(sessions.id, session.id));
    }
    case 'deleteSession':
      return removeSession(db, change.sessionId, change.studentId, change.positionBefore);
    case 'addComment':
      if (!(await findSession(db, change.sessionId))) return;
      return db.insert(comments).values(change.comment).onConflictDoNothing();
    case 'deleteComment':
      return db.delete(comments).where(eq(comments.id, change.commentId));
    case 'markRead':
      await db.update(sessions).set({ unread: false }).where(eq(sessions.id, change.sessionId));
      return db.update(comments).set({ unread: false }).where(inArray(comments.id, change.commentIds));
    case 'notifyParents':
      return;
  }
}
