import { useEffect, useState } from 'react';
import type { LocalStore } from '@/lib/database/localStore';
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
  return { store, failed, retry: () => setFailed(false) };
}
