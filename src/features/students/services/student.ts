import { and, desc, eq, inArray } from 'drizzle-orm';
import type { Database } from '@/lib/database/localStore';
import { comments, drafts, parentLinks, people, sessions, students } from '@/lib/database/schema';
import { failureOf, syncStateOf } from '@/sync/unsentWork';

export type StudentRecord = NonNullable<Awaited<ReturnType<typeof readStudent>>>;

const unreadIn = (table: typeof sessions | typeof comments, studentId: string) =>
  and(eq(table.unread, true), eq(table.studentId, studentId));

async function findLatestUnreadSession(db: Database, studentId: string) {
  const ids = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(unreadIn(sessions, studentId))
    .union(db.select({ id: comments.sessionId }).from(comments).where(unreadIn(comments, studentId)));
  const [latest] = await db
    .select({ id: sessions.id })
    .from(sessions)
    .where(inArray(sessions.id, ids))
    .orderBy(desc(sessions.createdAt))
    .limit(1);
  return latest?.id ?? null;
}

/** Null when the student is not on this device. */
export async function readStudent(db: Database, studentId: string) {
  const [row] = await db
    .select({
      student: students,
      teacherName: people.displayName,
      draftUpdatedAt: drafts.updatedAt,
      parentCount: db.$count(
        parentLinks,
        and(eq(parentLinks.studentId, studentId), eq(parentLinks.status, 'active')),
      ),
      unreadSessions: db.$count(sessions, unreadIn(sessions, studentId)),
      unreadComments: db.$count(comments, unreadIn(comments, studentId)),
      state: syncStateOf(students.id),
      failure: failureOf(students.id),
    })
    .from(students)
    .leftJoin(people, eq(people.id, students.teacherId))
    .leftJoin(drafts, eq(drafts.studentId, students.id))
    .where(eq(students.id, studentId));
  if (!row) return null;
  const { student, unreadComments, ...rest } = row;
  const unread = rest.unreadSessions + unreadComments;
  const unreadSessionId = unread > 0 ? await findLatestUnreadSession(db, studentId) : null;
  return { ...student, ...rest, unread, unreadSessionId };
}
