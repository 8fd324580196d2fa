import { and, desc, eq, sql } from 'drizzle-orm';
import { RANGE_COLUMNS } from '@/lib/database/sessionRange';
import type { Database } from '@/lib/database/localStore';
import { comments, sessions, type Session } from '@/lib/database/schema';
import { failureOf, syncStateOf } from '@/sync/unsentWork';

const PAGE_SIZE = 40;

export type HistoryEntry = Awaited<ReturnType<typeof readHistoryPage>>['entries'][number];
export type HistoryCursor = Pick<Session, 'createdAt' | 'id'> | null;

/** Newest first. A page starts from the last row of the one before, so the hundredth is as quick as the first. */
export async function readHistoryPage(db: Database, studentId: string, after: HistoryCursor) {
  const older = after
    ? sql`(${sessions.createdAt}, ${sessions.id}) < (${after.createdAt}, ${after.id})`
    : undefined;
  const { id, type, score, createdAt, unread } = sessions;
  const entries = await db
    .select({
      ...{ id, type, score, createdAt, unread },
      ...RANGE_COLUMNS,
      unreadComments: db.$count(comments, and(eq(comments.sessionId, id), eq(comments.unread, true))),
      state: syncStateOf(id),
      failure: failureOf(id),
    })
    .from(sessions)
    .where(and(eq(sessions.studentId, studentId), older))
    .orderBy(desc(createdAt), desc(id))
    .limit(PAGE_SIZE);
  const next: HistoryCursor = entries[PAGE_SIZE - 1] ?? null;
  return { entries, next };
}
