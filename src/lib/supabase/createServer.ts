import {
  createClient,
  isAuthApiError,
  isAuthSessionMissingError,
  type Session,
  type SupabaseClient,
} from '@supabase/supabase-js';
import { outcomeOf, type DataOf, type Failure, type Outcome, type Reply } from './outcome';
import { createSignInKeeper, SIGN_IN_STORAGE_KEY, type ServerSettings } from './signInKeeper';

const TIMEOUT_MS = 15_000;
const SIGN_OUT_WAIT_MS = 3_000;
const SIGNED_OUT: Failure = { ok: false, reason: 'signed_out' };

export type ServerRequest<Result extends Reply> = (client: SupabaseClient) => PromiseLike<Result>;

export type Server = ReturnType<typeof createServer>;

function within<Result>(milliseconds: number, work: Promise<Result>): Promise<Result | Failure> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve({ ok: false, reason: 'timeout' }), milliseconds);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** A fetch resolves at the headers, and Android would wait for good on a body that then stalls. */
async function withWholeBody(response: Response): Promise<Response> {
  const { status, statusText, headers } = response;
  return new Response((await response.text()) || null, { status, statusText, headers });
}

const guarded =
  (send: typeof fetch): typeof fetch =>
  async (input, init) => {
    const abandon = new AbortController();
    // After the call's own deadline, or a stalled server would be reported as no connection.
    const timer = setTimeout(() => abandon.abort(), TIMEOUT_MS + 500);
    const response = await send(input, { ...init, signal: abandon.signal })
      .then(withWholeBody)
      .finally(() => clearTimeout(timer));
    // The SDK reports a proxy's empty 404 as a success, which would take unsent work off the queue.
    if (response.status === 404 && !response.headers.get('content-type')?.includes('json')) {
      throw new Error('Something other than the server answered');
    }
    return response;
  };

const ask = async <Result extends Reply>(client: SupabaseClient, request: ServerRequest<Result>) =>
  outcomeOf(await request(client));

/** The app's one way to Supabase. Every call ends within 15 seconds, in data or a sorted failure. */
export function createServer(given: ServerSettings) {
  const settings = { ...given, fetch: guarded(given.fetch) };
  let keeper: ReturnType<typeof createSignInKeeper> | null = null;
  let refreshesItself = false;
  // Used until the server rejects it: by a wrong device clock, the SDK would refresh before every call.
  let signedIn: { accountId: string; token: string; client: SupabaseClient } | null = null;

  // Bound to one token, so a request cannot go out under whoever signs in while it waits.
  const clientWith = (token: string | null) =>
    createClient(settings.url, settings.key, {
      accessToken: async () => token,
      db: { retry: false },
      global: { fetch: settings.fetch },
    });

  function hold(session: Session | null) {
    if (session?.access_token === signedIn?.token) return;
    signedIn = session && {
      accountId: session.user.id,
      token: session.access_token,
      client: clientWith(session.access_token),
    };
  }

  function workingKeeper() {
    if (keeper && !keeper.isSpent()) return keeper;
    void keeper?.retire();
    keeper = createSignInKeeper(settings, hold);
    if (refreshesItself) void keeper.client.auth.startAutoRefresh();
    return keeper;
  }

  function renewSignIn(rejectedToken?: string): Promise<Outcome<null>> {
    const { client, refreshFailure, retire } = workingKeeper();
    async function renew(): Promise<Outcome<null>> {
      const stored = await client.auth.getSession();
      const isRejected = rejectedToken && stored.data.session?.access_token === rejectedToken;
      const { data, error } = isRejected ? await client.auth.refreshSession() : stored;
      if (error && !isAuthApiError(error) && !isAuthSessionMissingError(error)) {
        await retire();
        return { ok: false, reason: 'offline' };
      }
      hold(data.session);
      return { ok: true, data: null };
    }
    return Promise.race([renew(), refreshFailure]);
  }

  async function askAs<Result extends Reply>(
    accountId: string,
    request: ServerRequest<Result>,
    rejectedToken?: string,
  ): Promise<Outcome<DataOf<Result>>> {
    if (!signedIn || rejectedToken) {
      const renewal = await renewSignIn(rejectedToken);
      if (!renewal.ok) return renewal;
    }
    if (signedIn?.accountId !== accountId) return SIGNED_OUT;
    const { client, token } = signedIn;
    const outcome = await ask(client, request);
    const isRejected = !outcome.ok && outcome.reason === 'refused' && outcome.status === 401;
    return isRejected && !rejectedToken ? askAs(accountId, request, token) : outcome;
  }

  return {
    /** For `client.auth` calls. */
    call: <Result extends Reply>(request: ServerRequest<Result>) =>
      within(TIMEOUT_MS, ask(workingKeeper().client, request)),

    /** For data and function calls, made under this account's token or not at all. */
    callAs: <Result extends Reply>(accountId: string, request: ServerRequest<Result>) =>
      within(TIMEOUT_MS, askAs(accountId, request)),

    callSignedOut: <Result extends Reply>(request: ServerRequest<Result>) =>
      within(TIMEOUT_MS, ask(clientWith(null), request)),

    async setAutoRefresh(isOn: boolean) {
      refreshesItself = isOn;
      if (!keeper || keeper.isSpent()) return keeper?.retire();
      return isOn ? keeper.client.auth.startAutoRefresh() : keeper.client.auth.stopAutoRefresh();
    },

    /** Tells the server if it can, and forgets the sign-in on this device either way. */
    async signOut() {
      const { client, refreshFailure } = workingKeeper();
      await within(SIGN_OUT_WAIT_MS, Promise.race([client.auth.signOut({ scope: 'local' }), refreshFailure]));
      await keeper?.retire();
      await settings.storage.removeItem(SIGN_IN_STORAGE_KEY);
      hold(null);
    },
  };
}
