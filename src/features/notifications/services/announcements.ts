// A session is announced once on a device: by the server's push, or by the app when a pull brings it first.
import { eq } from 'drizzle-orm';
import { t } from 'i18next';
import { isAmong } from '@/lib/database/bulk';
import type { LocalStore } from '@/lib/database/localStore';
import { announcedSessions, profile, sessions, students } from '@/lib/database/schema';
import { server } from '@/lib/supabase/server';
import { wantsNotifications } from './preference';
import type { PushGateway, Subject } from './pushGateway';

/** True for the first caller only. */
export const claimAnnouncement = (store: LocalStore, sessionId: string) =>
  store.write(async (db) => {
    const claimed = await db
      .insert(announcedSessions)
      .values({ sessionId })
      .onConflictDoNothing()
      .returning();
    return claimed.length > 0;
  });

export const shouldShowPush = async (store: LocalStore, { sessionId }: Subject) =>
  (await store.read(wantsNotifications)) && claimAnnouncement(store, sessionId);

/** The subjects' sessions, oldest first. None when notifications are off or not allowed. */
async function toAnnounce(store: LocalStore, gateway: PushGateway, subjects: Subject[]) {
  if (!(await store.read(wantsNotifications)) || (await gateway.permission()) !== 'granted') return [];
  const sessionIds = subjects.map(({ sessionId }) => sessionId);
  return store.read((db) =>
    db
      .select({
        sessionId: sessions.id,
        studentId: sessions.studentId,
        type: sessions.type,
        name: students.name,
      })
      .from(sessions)
      .innerJoin(students, eq(students.id, sessions.studentId))
      .where(isAmong(sessions.id, sessionIds))
      .orderBy(sessions.createdAt),
  );
}

/** A push that came while the app was closed, and was swiped away, leaves no trace on the device. */
async function askWhichWerePushed(store: LocalStore, subjects: Subject[]): Promise<string[]> {
  const [own] = await store.read((db) => db.select().from(profile));
  if (!own?.pushToken) return [];
  const outcome = await server?.callAs(own.id, (client) =>
    client.rpc('pushed_sessions', { session_ids: subjects.map(({ sessionId }) => sessionId) }),
  );
  return outcome?.ok ? outcome.data : [];
}

export async function announceSessions(store: LocalStore, gateway: PushGateway, subjects: Subject[]) {
  const news = await toAnnounce(store, gateway, subjects);
  if (news.length === 0) return;
  const pushed = new Set(await askWhichWerePushed(store, news));
  for (const { subject } of await gateway.tray()) pushed.add(subject.sessionId);
  for (const { type, name, ...subject } of news) {
    // A pushed session is left unclaimed: its push may still be on the way.
    if (pushed.has(subject.sessionId) || !(await claimAnnouncement(store, subject.sessionId))) continue;
    await gateway.show(t(`evaluation.${type}`, { ns: 'notifications', name }), subject);
  }
}

export async function announceComments(store: LocalStore, gateway: PushGateway, subjects: Subject[]) {
  for (const { sessionId, studentId, name } of await toAnnounce(store, gateway, subjects)) {
    await gateway.show(t('comment', { ns: 'notifications', name }), { sessionId, studentId });
  }
}
