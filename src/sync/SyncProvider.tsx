import { createContext, use, useEffect, useEffectEvent, useMemo, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { watchConnection } from './connection';
import type { SyncEvents, SyncStatus } from './context';
import { createEngine, type EngineParts } from './engine';
import { createInvites } from './invites';
import { createScheduler } from './scheduler';

function createSync(account: Omit<EngineParts, 'now'>) {
  const parts = { ...account, now: () => Date.now() };
  const engine = createEngine(parts);
  const scheduler = createScheduler(engine, parts.store);
  const { syncNow, stop } = scheduler;
  return { engine, scheduler, actions: { syncNow, stop, ...createInvites(parts, syncNow) } };
}

const RunningSync = createContext<ReturnType<typeof createSync> | null>(null);

/** Keeps the account's store in step with the server for as long as it is mounted. */
export function SyncProvider({
  server,
  store,
  accountId,
  children,
}: Omit<EngineParts, 'now'> & { children: ReactNode }) {
  const sync = useMemo(() => createSync({ server, store, accountId }), [server, store, accountId]);

  useEffect(() => {
    const { scheduler } = sync;
    scheduler.start();
    const stopWatching = watchConnection(scheduler.setConnected);
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void scheduler.syncNow();
    });
    return () => {
      foreground.remove();
      stopWatching();
      void scheduler.stop();
    };
  }, [sync]);

  return <RunningSync value={sync}>{children}</RunningSync>;
}

function useRunningSync() {
  const sync = use(RunningSync);
  if (!sync) throw new Error('No account is signed in.');
  return sync;
}

export const useSync = () => useRunningSync().actions;

export const useSyncStatus = <Part,>(select: (status: SyncStatus) => Part) =>
  useStore(useRunningSync().engine.status, select);

export function useSyncEvent<Name extends keyof SyncEvents>(
  name: Name,
  listener: (...details: SyncEvents[Name]) => void,
) {
  const { engine } = useRunningSync();
  const onEvent = useEffectEvent(listener);
  useEffect(() => engine.on(name, (...details) => onEvent(...details)), [engine, name]);
}
