import { upsertAll } from '@/lib/database/bulk';
import type { Database } from '@/lib/database/localStore';
import { people, profile } from '@/lib/database/schema';
import type { Outcome } from '@/lib/supabase/outcome';
import type { SyncContext } from './context';
import { isKind, reapplyQueued } from './outbox';
import { purgeUnlisted } from './purge';
import { readServerState, writeServerState } from './serverState';
import { profileFrom, type PollReply, type PulledProfile, type Revision } from './wire';

const CLOCK_TOLERANCE_MS = 1000;

/** What the server holds, when that is not what the device last pulled. */
export interface PullTarget {
  digest: string;
  reader: PulledProfile;
  students: Revision[];
}

export async function storeProfile(db: Database, own: PulledProfile) {
  await db.insert(profile).values(own).onConflictDoUpdate({ target: profile.id, set: own });
  await reapplyQueued(db, isKind('editProfile'));
}

/** Asks for the time and whether anything has changed. When nothing has, it writes nothing. */
export async function poll({
  store,
  call,
  now,
  emit,
}: SyncContext): Promise<Outcome<{ serverTime: number; target: PullTarget | null }>> {
  const { digest, clockOffset } = await store.read(readServerState);
  const askedAt = now();
  const outcome = await call((client) => client.rpc('poll', { known_digest: digest }));
  const halfTrip = (now() - askedAt) / 2;
  if (!outcome.ok) return outcome;
  const reply: PollReply = outcome.data;
  const serverTime = reply.server_time;

  const measuredOffset = Math.round(serverTime - askedAt - halfTrip);
  if (Math.abs(measuredOffset - clockOffset) > halfTrip + CLOCK_TOLERANCE_MS) {
    await store.write((db) => writeServerState(db, { clockOffset: measuredOffset }));
  }
  if (!reply.students) return { ok: true, data: { serverTime, target: null } };
  // A deleted account's token works until it expires. Its empty list must not pass for a real one.
  if (!reply.profile) return { ok: false, reason: 'signed_out' };

  const reader = profileFrom(reply.profile);
  const others = reply.people.filter(({ id }) => id !== reader.id);
  const hasRefusal = await store.write(async (db) => {
    await storeProfile(db, reader);
    await db.delete(people);
    await upsertAll(
      db,
      people,
      others.map(({ id, display_name }) => ({ id, displayName: display_name })),
    );
    return purgeUnlisted(
      db,
      reply.students.map(({ id }) => id),
    );
  });
  if (hasRefusal) emit('refused');
  return {
    ok: true,
    data: { serverTime, target: { digest: reply.digest, reader, students: reply.students } },
  };
}
