import { useEffect, type ReactNode } from 'react';
import { Failure } from '@/components/Failure';
import { AccountWatch } from '@/features/auth/components/AccountWatch';
import { useAccountStore } from '@/features/auth/hooks/useAccountStore';
import { useSameServer } from '@/features/auth/hooks/useSameServer';
import { LocalDataProvider } from '@/lib/localData';
import { useSettings } from '@/lib/settings';
import { server } from '@/lib/supabase/server';
import { SyncProvider } from '@/sync/SyncProvider';
import { hideSplash } from './useStartup';

/** Opens and syncs the signed-in account's database. Everything below starts afresh when the account changes. */
export function AccountScope({ children }: { children: ReactNode }) {
  const accountId = useSettings(({ account }) => account?.id ?? null);
  if (!useSameServer()) return null;
  return (
    <OpenAccount key={accountId} accountId={accountId}>
      {children}
    </OpenAccount>
  );
}

function OpenAccount({ accountId, children }: { accountId: string | null; children: ReactNode }) {
  const { store, failed, retry } = useAccountStore(accountId);
  useEffect(() => {
    if (failed) hideSplash();
  }, [failed]);

  if (failed) return <Failure kind="storeFailed" onRetry={retry} />;
  if (!store) return null;
  return (
    <LocalDataProvider store={store}>
      {server && accountId ? (
        <SyncProvider server={server} store={store} accountId={accountId}>
          <AccountWatch accountId={accountId} />
          {children}
        </SyncProvider>
      ) : (
        children
      )}
    </LocalDataProvider>
  );
}
