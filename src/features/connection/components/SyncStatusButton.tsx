import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/Toast';
import type { Database } from '@/lib/database/localStore';
import { useLocalQuery, useLocalStore } from '@/lib/localData';
import { summarizeOutbox } from '@/sync/outbox';
import { useSync, useSyncStatus } from '@/sync/SyncProvider';
import { countUnsentWork, type SyncState } from '@/sync/unsentWork';

const LOOKS = {
  synced: { icon: 'cloud-done-outline', tone: 'brand' },
  syncing: { icon: 'sync-outline', tone: 'neutral' },
  pending: { icon: 'cloud-upload-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  stalled: { icon: 'cloud-offline-outline', tone: 'warning' },
} as const;

async function overallState(db: Database): Promise<SyncState> {
  if ((await summarizeOutbox(db)).failed > 0) return 'failed';
  return (await countUnsentWork(db)).records > 0 ? 'pending' : 'synced';
}

/** Shows whether the server has everything. A tap syncs now, and says how that went. */
export function SyncStatusButton() {
  const { t } = useTranslation('sync');
  const store = useLocalStore();
  const { syncNow } = useSync();
  const canSync = useSyncStatus(({ online, signIn }) => online && signIn === 'valid');
  const isCaughtUp = useSyncStatus(({ hasPulled, firstPull }) => hasPulled && firstPull === null);
  const { data: stored } = useLocalQuery(['overallSyncState'], overallState);
  const round = useMutation({
    mutationFn: async () => ((await syncNow()).ok ? store.read(overallState) : ('stalled' as const)),
    onSuccess: (result) => showToast(t(`overall.${result}`), LOOKS[result].icon),
  });

  function currentState() {
    if (round.isPending || !stored) return 'syncing';
    if (!canSync) return 'stalled';
    return isCaughtUp ? stored : 'syncing';
  }

  const state = currentState();
  return (
    <IconButton
      {...LOOKS[state]}
      testID="sync-status"
      label={`${t(`overall.${state}`)}. ${t('syncNow')}`}
      onPress={round.mutate}
    />
  );
}
