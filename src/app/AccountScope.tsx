import { useEffect, useState, type ReactNode } from 'react';
import { Failure } from '@/components/Failure';
import { openLocalStore, type LocalStore } from '@/lib/database/localStore';
import { LocalDataProvider } from '@/lib/localData';
import { useSettings } from '@/lib/settings';

/** Opens the signed-in account's database. Everything below starts afresh when the account changes. */
export function AccountScope({ children }: { children: ReactNode }) {
  const fileName = useSettings(({ account }) => `${account?.id ?? 'trial'}.db`);
  return (
    <OpenStore key={fileName} fileName={fileName}>
      {children}
    </OpenStore>
  );
}

function OpenStore({ fileName, children }: { fileName: string; children: ReactNode }) {
  const [store, setStore] = useState<LocalStore | null>(null);
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (failed) return;
    const opening = openLocalStore(fileName);
    opening.then(setStore, () => setFailed(true));
    return () =>
      void opening.then(
        (opened) => opened.close(),
        () => undefined,
      );
  }, [fileName, failed]);
  if (failed) return <Failure kind="storeFailed" onRetry={() => setFailed(false)} />;
  return store && <LocalDataProvider store={store}>{children}</LocalDataProvider>;
}
