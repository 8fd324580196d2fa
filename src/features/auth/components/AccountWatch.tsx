import { useEffect } from 'react';
import { useSyncToasts } from '@/features/connection/hooks/useSyncToasts';
import { useSettings } from '@/lib/settings';
import { useSync, useSyncStatus } from '@/sync/SyncProvider';
import { leaveDeletedAccount } from '../services/deviceAccount';

/** Acts on what sync learns about the signed-in account, whichever screen is open. */
export function AccountWatch({ accountId }: { accountId: string }) {
  const { syncNow } = useSync();
  const isDeleted = useSyncStatus((status) => status.signIn === 'deleted');
  useSyncToasts();

  useEffect(() => {
    if (isDeleted) void leaveDeletedAccount(accountId);
  }, [isDeleted, accountId]);

  useEffect(
    () =>
      useSettings.subscribe(({ account }, before) => {
        const signedInAgain = account !== before.account && account?.id === accountId;
        if (signedInAgain) void syncNow();
      }),
    [accountId, syncNow],
  );

  return null;
}
