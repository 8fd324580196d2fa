import { userClient } from '../_shared/clients.ts';
import type { Caller } from '../_shared/endpoint.ts';

/** Runs with the caller's own token, and the database function takes no id, so it can reach no other account. */
export async function deleteAccount(caller: Caller) {
  await userClient(caller.accessToken).rpc('delete_account').throwOnError();
  return { deleted: true };
}
