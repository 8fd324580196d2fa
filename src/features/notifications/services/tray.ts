import { and, eq } from 'drizzle-orm';
import type { Database, LocalStore } from '@/lib/database/localStore';
import { comments, sessions, students } from '@/lib/database/schema';
import type { PushGateway, Subject } from './pushGateway';

async function isSpent(db: Database, { sessionId, studentId }: Subject) {
  if ((await db.$count(students, eq(students.id, studentId))) === 0) return true;
  const opened = await db.$count(sessions, and(eq(sessions.id, sessionId), eq(sessions.unread, false)));
  const unseen = await db.$count(comments, and(eq(comments.sessionId, sessionId), eq(comments.unread, true)));
  return opened > 0 && unseen === 0;
}

/** Takes away the notifications of what has been read, and those that name a child who has gone. */
export async function tidyTray(store: LocalStore, gateway: PushGateway) {
  for (const { subject, dismiss } of await gateway.tray()) {
    if (await store.read((db) => isSpent(db, subject))) await dismiss();
  }
}
