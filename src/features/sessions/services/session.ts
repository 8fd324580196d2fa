import { and, eq } from 'drizzle-orm';
import { rangeOf } from '@/lib/database/sessionRange';
import type { Database } from '@/lib/database/localStore';
import { comments, marks, sessions, students } from '@/lib/database/schema';
import { isWord } from '@/quran/ayahs';
import { failureOf, syncStateOf } from '@/sync/unsentWork';

export type SessionRecord = NonNullable<Awaited<ReturnType<typeof readSession>>>;

function listMarks(db: Database, sessionId: string) {
  const { surah, ayah, wordIndex, type, note } = marks;
  return db
    .select({ surah, ayah, wordIndex, type, note })
    .from(marks)
    .where(eq(marks.sessionId, sessionId))
    .orderBy(surah, ayah, wordIndex);
}

/** Null when the session is not on this device. */
export async function readSession(db: Database, sessionId: string) {
  const [row] = await db
    .select({
      session: sessions,
      studentName: students.name,
      position: students.position,
      unreadComments: db.$count(comments, and(eq(comments.sessionId, sessionId), eq(comments.unread, true))),
      state: syncStateOf(sessions.id),
      failure: failureOf(sessions.id),
    })
    .from(sessions)
    .innerJoin(students, eq(students.id, sessions.studentId))
    .where(eq(sessions.id, sessionId));
  if (!row) return null;
  const { session, position, ...rest } = row;
  return {
    ...session,
    ...rest,
    range: rangeOf(session),
    marks: (await listMarks(db, sessionId)).filter(isWord),
    positionIfDeleted: position.setBy === sessionId ? session.positionBefore : null,
  };
}
