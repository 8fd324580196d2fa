import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import type { LocalStore } from '@/lib/database/localStore';
import type { Server } from '@/lib/supabase/createServer';
import { isUnreachable, type Outcome } from '@/lib/supabase/outcome';
import { askIfDeleted } from './account';
import type { SyncContext, SyncEvents, SyncStatus } from './context';
import { createNotifier } from './notifier';
import { oneAtATime } from './oneAtATime';
import { summarizeOutbox } from './outbox';
import { poll } from './poll';
import { createPuller } from './pull';
import { endsRound, push } from './push';

/** A round is interrupted when sync is stopped or the device's own store fails. */
export type SyncOutcome = Outcome<null> | { ok: false; reason: 'interrupted'; cause: unknown };

export interface EngineParts {
  server: Server;
  store: LocalStore;
  accountId: string;
  now(): number;
}

export type Engine = ReturnType<typeof createEngine>;

type Listeners = { [Name in keyof SyncEvents]: Set<(...details: SyncEvents[Name]) => void> };

/** Moves one account's rows to and from the server. It has no timers: the scheduler says when. */
export function createEngine({ server, store, accountId, now }: EngineParts) {
  const status = createStore<SyncStatus>(() => ({
    online: true,
    firstPull: null,
    hasPulled: false,
    signIn: 'valid',
  }));
  const listeners: Listeners = {
    savedOffline: new Set(),
    refused: new Set(),
    newSessions: new Set(),
    newComments: new Set(),
  };
  let isHalted = false;
  let abandonCall = () => {};

  function unlessHalted<Result>(call: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      abandonCall = () => reject(new Error('Sync was stopped'));
      if (isHalted) abandonCall();
      else call().then(resolve, reject);
    });
  }

  const context: SyncContext = {
    store,
    now,
    async call(request) {
      const outcome = await unlessHalted(() => server.callAs(accountId, request));
      if (outcome.ok || outcome.reason !== 'signed_out') context.report({ online: !isUnreachable(outcome) });
      return outcome;
    },
    report: (news) => status.setState((old) => (shallow(old, { ...old, ...news }) ? old : news)),
    emit: (name, ...details) => listeners[name].forEach((listener) => listener(...details)),
  };
  const pull = createPuller(context);
  const notifying = oneAtATime(
    createNotifier({ store, now, call: (request) => server.callAs(accountId, request) }),
  );
  const newestEntry = async () => (await store.read(summarizeOutbox)).newest;

  async function exchange(): Promise<Outcome<null>> {
    const upTo = await newestEntry();
    let polled = await poll(context);
    if (!polled.ok) return polled;
    context.report({ signIn: 'valid' });

    const { settled, failure } = await push(context, upTo, polled.data.serverTime);
    if (failure && endsRound(failure)) return failure;
    void notifying.run();
    if (settled > 0) polled = await poll(context);
    if (!polled.ok) return polled;

    const { target } = polled.data;
    // A long pull gives way to new work, so that a session saved during it is sent at once.
    const pulled = target && (await pull(target, async () => (await newestEntry()) > upTo));
    if (pulled && !pulled.ok) return pulled;
    if (pulled?.data === 'cut_short') return exchange();
    context.report({ hasPulled: true, firstPull: null });
    return failure ?? { ok: true, data: null };
  }

  async function explainSignOut() {
    const deleted = await unlessHalted(() => askIfDeleted(server, accountId));
    if (deleted.ok) context.report({ online: true });
    context.report({ signIn: deleted.ok && deleted.data === true ? 'deleted' : 'lapsed' });
  }

  const rounds = oneAtATime(async (): Promise<SyncOutcome> => {
    try {
      const outcome = await exchange();
      if (!outcome.ok && outcome.reason === 'signed_out') await explainSignOut();
      return outcome;
    } catch (cause) {
      return { ok: false, reason: 'interrupted', cause };
    }
  });

  return {
    status,
    report: context.report,
    emit: context.emit,
    on<Name extends keyof SyncEvents>(name: Name, listener: (...details: SyncEvents[Name]) => void) {
      listeners[name].add(listener);
      return () => void listeners[name].delete(listener);
    },
    /** Resolves after a push and a pull that began after this call. */
    sync: rounds.run,
    /** Cuts the round short, lets notifications under way finish, and resolves once the store is left alone. */
    async halt() {
      isHalted = true;
      abandonCall();
      await rounds.idle();
      await notifying.idle();
    },
    resume() {
      isHalted = false;
    },
  };
}
