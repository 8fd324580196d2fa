import { and, notInArray } from 'drizzle-orm';
import type { Database } from '@/lib/database/localStore';
import { outbox } from '@/lib/database/schema';
import { backoffMs } from './backoff';
import type { SyncContext } from './context';
import { dropEntries, entriesWhere, isKind } from './outbox';
import { requestFor } from './requests';

const LONGEST_WAIT_MS = 15 * 60 * 1000;
const STALE_AFTER_MS = 7 * 24 * 60 * 60 * 1000;

function readOwed(db: Database) {
  const unsentSessions = db.select({ id: outbox.sessionId }).from(outbox).where(isKind('saveSession'));
  return entriesWhere(db, and(isKind('notifyParents'), notInArray(outbox.sessionId, unsentSessions)));
}

/** Has the server tell parents of the sessions that it holds. It runs beside the rounds, so it delays none. */
export function createNotifier({ store, call, now }: Pick<SyncContext, 'store' | 'call' | 'now'>) {
  const retries = new Map<number, { failures: number; dueAt: number }>();

  return async function notifyParents() {
    for (const entry of await store.read(readOwed)) {
      const { failures = 0, dueAt = 0 } = retries.get(entry.sequence) ?? {};
      if (now() < dueAt) continue;
      const outcome = await call((client) => requestFor(client, entry.change));
      if (!outcome.ok && outcome.reason !== 'refused') return;

      const isStale = failures > 0 && now() - entry.queuedAt > STALE_AFTER_MS;
      if (outcome.ok || outcome.status === 400 || outcome.status === 403 || isStale) {
        await store.write((db) => dropEntries(db, [entry]));
        retries.delete(entry.sequence);
      } else {
        retries.set(entry.sequence, {
          failures: failures + 1,
          dueAt: now() + backoffMs(failures + 1, LONGEST_WAIT_MS),
        });
      }
    }
  };
}
