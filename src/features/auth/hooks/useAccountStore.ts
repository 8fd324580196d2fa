import { useEffect, useState } from 'react';
import type { LocalStore } from '@/lib/database/localStore';
import { useSettings } from '@/lib/settings';
import { eraseLeftFiles, holdAccountFile } from '../services/accountFiles';

/** Keeps an account's database open while mounted, having first erased those of accounts that left. */
export function useAccountStore(accountId: string | null) {
  const [store, setStore] = useState<LocalStore | null>(null);
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (failed) return;
    void eraseLeftFiles();
    const file = holdAccountFile(accountId);
    file.opened.then(setStore, () => setFailed(true));
    return () => void file.release();
  }, [accountId, failed]);

  async function retry() {
    // The tab that held the database may have changed accounts since.
    await useSettings.persist.rehydrate();
    setFailed(false);
  }

  return { store, failed, retry };
}
