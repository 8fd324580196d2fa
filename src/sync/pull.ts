import type { Database } from '@/lib/database/localStore';
import type { Outcome } from '@/lib/supabase/outcome';
import type { SyncContext } from './context';
import { isKind } from './outbox';
import type { PullTarget } from './poll';
import { queuedStudentIds } from './purge';
import { writeServerState } from './serverState';
import { readCursors, storePage } from './storePage';
import type { Page, Revision } from './wire';

// A page is one transaction, and a Save waits for at most one.
const LARGEST_PAGE = 500;
const SMALLEST_PAGE = 20;

const sumOf = (list: Revision[]) => list.reduce((sum, { revision }) => sum + revision, 0);

/** Finds the students whose rows are behind the server's. When there are none, records the pull as whole. */
async function takeStock(db: Database, target: PullTarget) {
  const cursors = await readCursors(db);
  const deletedHere = new Set(await queuedStudentIds(db, isKind('deleteStudent')));
  const wanted = target.students.filter(({ id }) => !deletedHere.has(id));
  const cursorOf = ({ id }: Revision) => ({ id, revision: cursors.get(id)?.revision ?? 0 });
  const behind = wanted.filter((student) => cursorOf(student).revision < student.revision).map(cursorOf);
  if (behind.length === 0) await writeServerState(db, { digest: target.digest, hasPulled: true });
  return {
    behind,
    progress: Math.min(1, sumOf(wanted.map(cursorOf)) / sumOf(wanted)),
    isHistory: behind.some(({ id }) => !cursors.get(id)?.caughtUp),
  };
}

export function createPuller({ store, call, report, emit }: SyncContext) {
  let pageSize = LARGEST_PAGE;

  /** Pulls pages up to the target. It is cut short when `shouldYield` says so, or the target is out of date. */
  return async function pull(
    target: PullTarget,
    shouldYield: () => Promise<boolean>,
  ): Promise<Outcome<'whole' | 'cut_short'>> {
    for (let pages = 0; ; pages += 1) {
      const { behind, progress, isHistory } = await store.write((db) => takeStock(db, target));
      if (behind.length === 0) return { ok: true, data: 'whole' };
      if (pages > 0 && isHistory) report({ firstPull: progress });
      if (pages > 0 && (await shouldYield())) return { ok: true, data: 'cut_short' };

      const outcome = await call((client) =>
        client.rpc('pull_changes', { cursors: behind, with_roster: pages === 0, page_size: pageSize }),
      );
      if (!outcome.ok) {
        // On a slow line a large page would time out for ever.
        if (outcome.reason === 'timeout') pageSize = Math.max(SMALLEST_PAGE, Math.floor(pageSize / 4));
        return outcome;
      }
      pageSize = Math.min(LARGEST_PAGE, pageSize + SMALLEST_PAGE);

      const page: Page = outcome.data;
      if (page.cursors.length === 0) return { ok: true, data: 'cut_short' };
      const stored = await store.write((db) => storePage(db, page, behind, target));
      if (stored?.newSessions.length) emit('newSessions', stored.newSessions);
      if (stored?.newComments.length) emit('newComments', stored.newComments);
      if (stored?.hasRefusal) emit('refused');
    }
  };
}
