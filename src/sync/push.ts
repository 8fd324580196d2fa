import { and, eq, gt, inArray, isNotNull, isNull, lte, not } from 'drizzle-orm';
import { cappedAt } from '@/domain/merge';
import type { Change, FailureReason } from '@/lib/database/changes';
import type { Database } from '@/lib/database/localStore';
import { outbox, type OutboxEntry } from '@/lib/database/schema';
import type { Failure, Outcome } from '@/lib/supabase/outcome';
import type { SyncContext } from './context';
import { dropEntries, entriesWhere, failEntry, isCreation, isKind, isRemoval, lineageOf } from './outbox';
import { purgeDeleted } from './purge';
import { requestFor } from './requests';
import { pullAgain } from './serverState';

type Verdict = 'accepted' | 'deleted' | FailureReason;

/** Null when the server has not decided, so the change stays pending. */
function verdictOf(outcome: Outcome<unknown>): Verdict | null {
  if (outcome.ok) return Array.isArray(outcome.data) && outcome.data.length === 0 ? 'gone' : 'accepted';
  if (outcome.reason !== 'refused') return null;
  const { status, code } = outcome;
  if (code === 'PT410') return 'deleted';
  if (code === '23503') return 'gone';
  if (code === '42501' && status === 403) return 'not_allowed';
  return status === 413 || /^2[23]/.test(code ?? '') ? 'invalid' : null;
}

function noLaterThan(time: number, change: Change): Change {
  if (change.kind === 'addComment') {
    return { ...change, comment: { ...change.comment, createdAt: Math.min(change.comment.createdAt, time) } };
  }
  return 'edit' in change && change.edit ? { ...change, edit: cappedAt<object>(change.edit, time) } : change;
}

/** The cap is stored before the change is sent, or each resend would be capped later and beat newer edits. */
async function takeNext(db: Database, after: number, upTo: number, serverTime: number) {
  const isInRange = and(gt(outbox.sequence, after), lte(outbox.sequence, upTo));
  const [entry] = await db
    .select()
    .from(outbox)
    .where(and(isInRange, isNull(outbox.failure), not(isKind('notifyParents'))))
    .orderBy(outbox.sequence)
    .limit(1);
  if (!entry) return null;
  const change = noLaterThan(serverTime, entry.change);
  if (JSON.stringify(change) !== JSON.stringify(entry.change)) {
    await db.update(outbox).set({ change }).where(eq(outbox.sequence, entry.sequence));
  }
  return { ...entry, change };
}

/** Work on a record that the server refused fails with it, and so is still there when that record is retried. */
async function inheritedFailure(db: Database, entry: OutboxEntry) {
  if (isRemoval(entry.change)) return null;
  const failed = await entriesWhere(
    db,
    and(inArray(outbox.recordId, lineageOf(entry)), isNotNull(outbox.failure)),
  );
  return failed.find(({ change }) => isCreation(change))?.failure ?? null;
}

/** Resolves to whether any work was marked failed. */
async function settle(db: Database, entry: OutboxEntry, verdict: Verdict) {
  // The digest is always forgotten: a student added here and deleted elsewhere would leave it unchanged.
  // A removal that matched nothing may have been refused, and then its record has to come back.
  await pullAgain(db, verdict === 'gone' && isRemoval(entry.change) ? entry.studentId : null);
  if (verdict !== 'accepted' && verdict !== 'deleted') return failEntry(db, entry, verdict);
  await dropEntries(db, [entry]);
  return verdict === 'deleted' && entry.recordId !== null && purgeDeleted(db, [entry.recordId]);
}

/** Such a fault would meet any other request too. */
export const endsRound = (failure: Failure) => failure.reason !== 'refused' || failure.status === 429;

/**
 * Sends the outbox in order, as far as the entry `upTo`, which was queued before the server told its time.
 * A server error holds back only the same student's later changes.
 */
export async function push({ store, call, emit }: SyncContext, upTo: number, serverTime: number) {
  const heldBack = new Set<string | null>();
  let failure: Failure | null = null;
  let hasRefusal = false;
  let settled = 0;
  let after = 0;

  while (!failure || !endsRound(failure)) {
    // A millisecond more for each request keeps capped edits in their order.
    const entry = await store.write((db) => takeNext(db, after, upTo, serverTime + settled));
    if (!entry) break;
    after = entry.sequence;
    if (heldBack.has(entry.studentId)) continue;

    let verdict: Verdict | null = await store.read((db) => inheritedFailure(db, entry));
    if (!verdict) {
      const outcome = await call((client) => requestFor(client, entry.change));
      verdict = verdictOf(outcome);
      if (!verdict && !outcome.ok) failure = outcome;
    }
    if (verdict) {
      if (await store.write((db) => settle(db, entry, verdict))) hasRefusal = true;
      settled += 1;
    } else {
      heldBack.add(entry.studentId);
    }
  }
  if (hasRefusal) emit('refused');
  return { settled, failure };
}
