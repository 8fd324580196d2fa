import { createClient, type Session, type SupportedStorage } from '@supabase/supabase-js';
import type { Failure } from './outcome';

export const SIGN_IN_STORAGE_KEY = 'midad-sign-in';

export interface ServerSettings {
  url: string;
  key: string;
  storage: SupportedStorage;
  fetch: typeof fetch;
}

/**
 * The client that stores and refreshes the sign-in. Once a refresh fails, the SDK retries it for half a minute
 * and then repeats that failure for another minute, even when the network is back. So a keeper reports its
 * first failed refresh at once, and is then replaced by a new one on the same storage.
 */
export function createSignInKeeper(
  { url, key, storage, fetch }: ServerSettings,
  onSession: (session: Session | null) => void,
) {
  let isSpent = false;
  let isRetired = false;
  let report: (failure: Failure) => void;
  const refreshFailure = new Promise<Failure>((resolve) => (report = resolve));

  function failRefresh(failure: Failure): never {
    isSpent = true;
    report(failure);
    throw new Error('The sign-in could not be refreshed');
  }

  const watchedFetch: typeof fetch = async (input, init) => {
    // A retired client's late retry would spend a refresh token that its successor has already used.
    if (isRetired) throw new Error('This client has been replaced');
    if (!String(input).includes('grant_type=refresh_token')) return fetch(input, init);
    const response = await fetch(input, init).catch(() => failRefresh({ ok: false, reason: 'offline' }));
    const { status } = response;
    // The SDK would take a rate limit for a refusal, and sign the user out.
    const isBusy = status === 429 || status >= 500;
    return isBusy ? failRefresh({ ok: false, reason: 'refused', status, code: null }) : response;
  };

  const sharedStorage: SupportedStorage = {
    getItem: (name) => storage.getItem(name),
    setItem: (name, value) => storage.setItem(name, value),
    // A sign-out that was stuck behind those retries must not erase whoever has signed in since.
    removeItem: (name) => (isRetired ? undefined : storage.removeItem(name)),
  };

  const client = createClient(url, key, {
    auth: {
      storage: sharedStorage,
      storageKey: SIGN_IN_STORAGE_KEY,
      autoRefreshToken: false,
      detectSessionInUrl: false,
    },
    global: { fetch: watchedFetch },
  });
  client.auth.onAuthStateChange((event, session) => {
    if (event !== 'INITIAL_SESSION') onSession(session);
  });

  return {
    client,
    refreshFailure,
    isSpent: () => isSpent,
    retire() {
      isSpent = isRetired = true;
      return client.auth.dispose();
    },
  };
}
