// The account's own record, at the two moments when sync is not running: signing in and deleting.
import type { Language, Role } from '@/domain/kinds';
import type { LocalStore } from '@/lib/database/localStore';
import type { Server } from '@/lib/supabase/createServer';
import { isUnreachable, type Outcome } from '@/lib/supabase/outcome';
import { storeProfile } from './poll';
import { profileFrom, type PulledProfile, type WireProfile } from './wire';

/** Null on a first sign-in. */
export async function fetchProfile(
  server: Server,
  accountId: string,
): Promise<Outcome<PulledProfile | null>> {
  const outcome = await server.callAs(accountId, (client) =>
    client.from('profiles').select().eq('id', accountId).maybeSingle<WireProfile>(),
  );
  return outcome.ok ? { ok: true, data: outcome.data && profileFrom(outcome.data) } : outcome;
}

/** Resolves to the profile that the server holds, which is an earlier one if another device was first. */
export async function createProfile(
  server: Server,
  { id, role, displayName, language }: { id: string; role: Role; displayName: string; language: Language },
): Promise<Outcome<PulledProfile>> {
  const created = await server.callAs(id, (client) =>
    client
      .from('profiles')
      .upsert({ id, role, display_name: displayName, language }, { ignoreDuplicates: true }),
  );
  const fetched = created.ok ? await fetchProfile(server, id) : created;
  if (!fetched.ok) return fetched;
  return fetched.data ? { ok: true, data: fetched.data } : { ok: false, reason: 'signed_out' };
}

export const keepProfile = (store: LocalStore, profile: PulledProfile) =>
  store.write((db) => storeProfile(db, profile));

export const askIfDeleted = (server: Server, accountId: string): Promise<Outcome<boolean>> =>
  server.callSignedOut((client) => client.rpc('account_is_deleted', { account_id: accountId }));

export async function deleteAccount(server: Server, accountId: string): Promise<Outcome<null>> {
  const outcome = await server.callAs(accountId, (client) =>
    client.functions.invoke('notify-session', { body: { action: 'delete-account' } }),
  );
  if (outcome.ok) return { ok: true, data: null };
  if (isUnreachable(outcome)) return outcome;
  // When an earlier try worked and only its reply was lost, this one is refused.
  const deleted = await askIfDeleted(server, accountId);
  return deleted.ok && deleted.data ? { ok: true, data: null } : outcome;
}
