import { useIsFocused } from '@react-navigation/native';
import {
  QueryClient,
  QueryClientProvider,
  useQuery,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import type { Database, LocalStore } from './database/localStore';

const StoreContext = createContext<LocalStore | null>(null);

/** True around a screen that has lost the focus to a sheet, and is still in view. */
export const SeenBehindSheet = createContext(false);

// Long enough that the roster keeps its rows and its place under the longest assessment.
const KEPT_MS = 3 * 60 * 60 * 1000;

const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // The default mode would pause even local reads and writes while offline.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: KEPT_MS, retry: false },
      mutations: { networkMode: 'always' },
    },
  });

export function LocalDataProvider({ store, children }: { store: LocalStore; children: ReactNode }) {
  const [client] = useState(createQueryClient);
  useEffect(() => store.onChange(() => void client.invalidateQueries()), [store, client]);
  useEffect(() => () => client.clear(), [client]);
  return (
    <StoreContext value={store}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </StoreContext>
  );
}

export function useLocalStore(): LocalStore {
  const store = use(StoreContext);
  if (!store) throw new Error('No local store is open.');
  return store;
}

/** Reads SQLite, and again after every change. A covered screen waits until it is shown. */
export function useLocalQuery<T>(
  queryKey: QueryKey,
  query: (db: Database) => PromiseLike<T>,
  options?: Pick<UseQueryOptions<T>, 'enabled' | 'gcTime' | 'staleTime' | 'placeholderData'>,
) {
  const store = useLocalStore();
  const seenBehindSheet = use(SeenBehindSheet);
  const subscribed = useIsFocused() || seenBehindSheet;
  return useQuery({ queryKey, queryFn: () => store.read(query), subscribed, ...options });
}
