import { useEffect } from 'react';
import type { Session } from '@/lib/database/schema';
import { useLocalStore } from '@/lib/localData';
import { markSessionRead } from '@/sync/writes';

/** Clears a parent's badge for the session. Its comments stay unread until they are seen. */
export function useMarkOpened({ id, unread }: Session): void {
  const store = useLocalStore();
  useEffect(() => {
    // A failure only leaves the badge in place.
    if (unread) markSessionRead(store, id, []).catch(() => undefined);
  }, [store, id, unread]);
}
