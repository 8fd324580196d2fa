import { useTranslation } from 'react-i18next';
import { ask } from '@/components/Dialog';
import { useLocalWrite } from '@/components/useLocalWrite';
import { leaveAccount } from '@/features/auth/services/deviceAccount';
import { useSettings } from '@/lib/settings';
import { useSync } from '@/sync/SyncProvider';
import { countUnsentWork } from '@/sync/unsentWork';
import { setPushToken } from '@/sync/writes';

const LAST_SYNC_WAIT_MS = 4000;

export function useSignOut() {
  const { t } = useTranslation('settings');
  const accountId = useSettings(({ account }) => account?.id);
  const { syncNow, stop } = useSync();

  function confirm({ records, drafts }: { records: number; drafts: number }) {
    const unsent = [
      records > 0 && t('signOut.changes', { count: records }),
      drafts > 0 && t('signOut.drafts', { count: drafts }),
    ].filter(Boolean);
    const isKept = unsent.length > 0;
    return ask({
      icon: isKept ? 'cloud-upload-outline' : 'log-out-outline',
      tone: isKept ? 'warning' : 'brand',
      title: t('signOut.title'),
      hint: [...unsent, t(isKept ? 'signOut.kept' : 'signOut.erased')].join(' '),
      choices: [{ value: 'signOut', label: t('signOut.action') }],
    });
  }

  const leaving = useLocalWrite(async (store, id: string) => {
    // Neither a full disk nor a stalled server may keep someone signed in.
    await new Promise((goOn) => {
      const timer = setTimeout(goOn, LAST_SYNC_WAIT_MS);
      setPushToken(store, null)
        .then(syncNow)
        .then(stop)
        .then(goOn, goOn)
        .finally(() => clearTimeout(timer));
    });
    await leaveAccount(store, id);
  });

  const asking = useLocalWrite(async (store) => {
    if (accountId && (await confirm(await store.read(countUnsentWork)))) leaving.mutate(accountId);
  });

  return { signOut: asking.mutate, isSigningOut: leaving.isPending };
}
