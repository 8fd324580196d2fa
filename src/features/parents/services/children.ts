import { and, desc, eq } from 'drizzle-orm';
import type { Database } from '@/lib/database/localStore';
import { comments, people, sessions, students } from '@/lib/database/schema';

/** Feedback from further back than this many sessions is out of date. */
const RECENT_SESSIONS = 10;

async function readNews(db: Database, studentId: string) {
  const ofChild = eq(sessions.studentId, studentId);
  const recent = await db
    .select()
    .from(sessions)
    .where(ofChild)
    .orderBy(desc(sessions.createdAt))
    .limit(RECENT_SESSIONS);
  const unreadSessions = await db.$count(sessions, and(eq(sessions.unread, true), ofChild));
  const unreadComments = await db
    .select({ sessionId: comments.sessionId })
    .from(comments)
    .where(and(eq(comments.unread, true), eq(comments.studentId, studentId)));
  const [lastSession] = recent;
  const quoted = recent.find(({ feedback }) => feedback) ?? lastSession;
  return {
    lastSession,
    quotedSession: quoted && {
      ...quoted,
      hasNews: quoted.unread || unreadComments.some(({ sessionId }) => sessionId === quoted.id),
    },
    unread: unreadSessions + unreadComments.length,
  };
}

export type Child = Awaited<ReturnType<typeof listChildren>>[number];

export async function listChildren(db: Database) {
  const children = await db
    .select({ id: students.id, name: students.name, teacherName: people.displayName })
    .from(students)
    .leftJoin(people, eq(people.id, students.teacherId))
    .orderBy(students.name, students.id);
  return Promise.all(children.map(async (child) => ({ ...child, ...(await readNews(db, child.id)) })));
}
