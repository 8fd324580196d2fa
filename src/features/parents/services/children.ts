import { and, desc, eq } from 'drizzle-orm';
import type { Database } from '@/lib/database/localStore';
import { comments, people, sessions, students } from '@/lib/database/schema';

/** Feedback from further back than this many sessions is out of date. */
const RECENT_SESSIONS = 10;

async function latestSessions(db: Database, studentId: string) {
  const recent = await db
    .select()
    .from(sessions)
    .where(eq(sessions.studentId, studentId))
    .orderBy(desc(sessions.createdAt))
    .limit(RECENT_SESSIONS);
  return { lastSession: recent[0], lastWithFeedback: recent.find(({ feedback }) => feedback) };
}

const countUnread = (db: Database, table: typeof sessions | typeof comments, studentId: string) =>
  db.$count(table, and(eq(table.unread, true), eq(table.studentId, studentId)));

export type Child = Awaited<ReturnType<typeof listChildren>>[number];

export async function listChildren(db: Database) {
  const children = await db
    .select({ id: students.id, name: students.name, teacherName: people.displayName })
    .from(students)
    .leftJoin(people, eq(people.id, students.teacherId))
    .orderBy(students.name, students.id);
  return Promise.all(
    children.map(async (child) => ({
      ...child,
      ...(await latestSessions(db, child.id)),
      unread: (await countUnread(db, sessions, child.id)) + (await countUnread(db, comments, child.id)),
    })),
  );
}
