import { and, asc, desc, eq, sql } from 'drizzle-orm';
import type { SessionType } from '@/domain/kinds';
import type { Database } from '@/lib/database/localStore';
import { sessions } from '@/lib/database/schema';

export type ScoreFilter = SessionType | 'both';

/** As many points as a thumb can tell apart on a phone. */
export const POINTS_PER_PAGE = 10;
const TREND_POINTS = 40;

const matching = (studentId: string, filter: ScoreFilter) =>
  and(eq(sessions.studentId, studentId), filter === 'both' ? undefined : eq(sessions.type, filter));

/** Page 0 holds the latest sessions. Points come oldest first. */
export async function readScorePage(
  db: Database,
  studentId: string,
  filter: ScoreFilter,
  wantedPage: number,
) {
  const total = await db.$count(sessions, matching(studentId, filter));
  const page = Math.max(0, Math.min(wantedPage, Math.ceil(total / POINTS_PER_PAGE) - 1));
  const latestFirst = await db
    .select({ id: sessions.id, type: sessions.type, score: sessions.score, createdAt: sessions.createdAt })
    .from(sessions)
    .where(matching(studentId, filter))
    .orderBy(desc(sessions.createdAt))
    .limit(POINTS_PER_PAGE)
    .offset(page * POINTS_PER_PAGE);
  const earlier = total - page * POINTS_PER_PAGE - latestFirst.length;
  return { points: latestFirst.reverse(), filter, page, earlier, total };
}

export type ScorePage = Awaited<ReturnType<typeof readScorePage>>;

/** The whole history, oldest first, as the averages of equal runs of sessions. */
export async function readScoreTrend(
  db: Database,
  studentId: string,
  filter: ScoreFilter,
): Promise<number[]> {
  const runs = db
    .select({
      score: sessions.score,
      run: sql<number>`ntile(${TREND_POINTS}) over (order by ${sessions.createdAt})`.as('run'),
    })
    .from(sessions)
    .where(matching(studentId, filter))
    .as('runs');
  const rows = await db
    .select({ average: sql<number>`avg(${runs.score})` })
    .from(runs)
    .groupBy(sql`${runs.run}`)
    .orderBy(asc(runs.run));
  return rows.map(({ average }) => average);
}
