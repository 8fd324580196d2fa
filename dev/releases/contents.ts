// What the app makes of a store: all that its screens would show, and all that sync would send.
import { createClient } from '@supabase/supabase-js';

import { readDraft } from '@/features/assessment/services/drafts';
import { listComments } from '@/features/comments/services/thread';
import { listLinks } from '@/features/parents/services/links';
import { readSession } from '@/features/sessions/services/session';
import { readHistoryPage } from '@/features/students/services/history';
import { listRoster } from '@/features/students/services/roster';
import { readStudent } from '@/features/students/services/student';
import type { Database } from '@/lib/database/localStore';
import { profile } from '@/lib/database/schema';
import { entriesWhere } from '@/sync/outbox';
import { requestFor } from '@/sync/requests';
import { countUnsentWork, listFailedWork } from '@/sync/unsentWork';

async function readAllOfStudent(db: Database, studentId: string) {
  const { entries } = await readHistoryPage(db, studentId, null);
  return {
    ...(await readStudent(db, studentId)),
    draft: await readDraft(db, studentId),
    // Whether an invite is still open depends on the day of the test.
    links: (await listLinks(db, studentId)).map(({ isOpenInvite, ...link }) => link),
    sessions: await Promise.all(
      entries.map(async ({ id }) => ({
        ...(await readSession(db, id)),
        comments: await listComments(db, id),
      })),
    ),
  };
}

async function readOwedRequests(db: Database) {
  const requests: { to: string; body: unknown }[] = [];
  const record: typeof fetch = async (url, init) => {
    const { pathname, search } = new URL(String(url));
    requests.push({
      to: `${init?.method} ${pathname}${search}`,
      body: JSON.parse(String(init?.body ?? null)),
    });
    return Response.json([]);
  };
  const client = createClient('https://server.invalid', 'key', {
    accessToken: async () => null,
    global: { fetch: record },
  });
  for (const { change } of await entriesWhere(db)) await requestFor(client, change);
  return requests;
}

export async function readContents(db: Database) {
  const roster = await listRoster(db);
  return {
    profile: await db.select().from(profile),
    students: await Promise.all(roster.map(({ id }) => readAllOfStudent(db, id))),
    unsent: await countUnsentWork(db),
    failed: (await listFailedWork(db)).map(({ change, ...work }) => ({ ...work, kind: change.kind })),
    requests: await readOwedRequests(db),
  };
}
