import type { LocalStore } from '@/lib/database/localStore';
import { backoffMs } from './backoff';
import type { Engine } from './engine';
import { oneAtATime } from './oneAtATime';
import { hasPendingRecord, summarizeOutbox } from './outbox';
import { readServerState } from './serverState';

const POLL_INTERVAL_MS = 30_000;

/** Runs a round on start, after a local write, on reconnection and every 30 seconds; sooner after a failure. */
export function createScheduler(engine: Engine, store: LocalStore) {
  let stopWatching: (() => void) | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let isConnected = true;
  let seen: { newest: number; failed: number } | null = null;

  const rounds = oneAtATime(async () => {
    clearTimeout(timer);
    const wasConnected = isConnected;
    const outcome = await engine.sync();
    // A reply that was already on its way proves nothing about a connection lost since.
    if (wasConnected && !isConnected) engine.report({ online: false });
    failures = outcome.ok ? 0 : failures + 1;
    // The poll goes on with no connection too, because the device can be wrong about that.
    const retriesSoon = !outcome.ok && outcome.reason !== 'signed_out' && isConnected;
    const wait = retriesSoon ? backoffMs(failures, POLL_INTERVAL_MS) : POLL_INTERVAL_MS;
    if (stopWatching) timer = setTimeout(() => void rounds.run(), wait);
    return outcome;
  });

  async function sendNewWork(after: number, upTo: number) {
    if (engine.status.getState().online) await rounds.run();
    else if (isConnected) void rounds.run();
    if (stopWatching && (await store.read((db) => hasPendingRecord(db, after, upTo))))
      engine.emit('savedOffline');
  }

  const outboxChecks = oneAtATime(async () => {
    if (!stopWatching) return;
    const before = seen;
    const { newest, failed } = await store.read(summarizeOutbox);
    seen = { newest: Math.max(newest, before?.newest ?? 0), failed };
    if (!before) return;
    if (newest > before.newest) sendNewWork(before.newest, newest).catch(() => undefined);
    else if (failed < before.failed) void rounds.run(); // Failed work was retried or discarded.
  });

  return {
    syncNow: rounds.run,

    start() {
      engine.resume();
      stopWatching = store.onChange(() => void outboxChecks.run());
      store.read(readServerState).then(
        ({ hasPulled }) => engine.report({ hasPulled }),
        () => undefined,
      );
      void outboxChecks.run();
      void rounds.run();
    },

    setConnected(connected: boolean) {
      if (connected === isConnected) return;
      isConnected = connected;
      failures = 0;
      if (connected) void rounds.run();
      else engine.report({ online: false });
    },

    /** Resolves once sync no longer uses the store. */
    async stop() {
      stopWatching?.();
      stopWatching = null;
      clearTimeout(timer);
      await Promise.all([engine.halt(), outboxChecks.idle().then(rounds.idle)]);
    },
  };
}
