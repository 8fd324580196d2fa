import { isToday } from 'date-fns/isToday';
import { and, desc, eq, gte, sql, type SQL } from 'drizzle-orm';
import type { SessionType } from '@/domain/kinds';
import { STARTING_POSITION } from '@/domain/position';
import { PASS_SCORE } from '@/domain/score';
import type { History } from '@/domain/suggestHistory';
import type { Database } from '@/lib/database/localStore';
import { sessions, type Student } from '@/lib/database/schema';
import { SURAHS } from '@/quran/surahs';
import { RANGE_COLUMNS, rangeOf } from '@/lib/database/sessionRange';

const RECENT_PASSES = 2;
const RECENT_REVIEWS = 3;
const SURAH_NUMBERS = JSON.stringify(SURAHS.map(({ number }) => number));

export const NO_HISTORY: History = {
  position: STARTING_POSITION,
  toRepeat: null,
  recentPasses: [],
  recentReviews: [],
  furthestPassed: [],
  memorizedToday: false,
};

const latest = (db: Database, condition: SQL | undefined, limit = 1) =>
  db
    .select({ ...RANGE_COLUMNS, score: sessions.score, createdAt: sessions.createdAt })
    .from(sessions)
    .where(condition)
    .orderBy(desc(sessions.createdAt))
    .limit(limit);

/** One index seek for each surah, where grouping would read every session. */
function furthestFromEachSurah(db: Database, condition: SQL | undefined) {
  const furthest = db
    .select({ row: sql`rowid` })
    .from(sessions)
    .where(and(condition, eq(sessions.startSurah, sql`surah.value`)))
    .orderBy(desc(sessions.endSurah), desc(sessions.endAyah))
    .limit(1);
  return db
    .select(RANGE_COLUMNS)
    .from(sessions)
    .where(sql`rowid in (select ${furthest} from json_each(${SURAH_NUMBERS}) as surah)`);
}

export async function readHistory(db: Database, { id, position, stamps }: Student): Promise<History> {
  const ofType = (type: SessionType) => and(eq(sessions.studentId, id), eq(sessions.type, type));
  const passed = and(ofType('memorization'), gte(sessions.score, PASS_SCORE));
  const [last] = await latest(db, ofType('memorization'));
  const failed = last && last.score < PASS_SCORE ? last : null;
  const typedAt = position.setBy === 'teacher' ? (stamps.position ?? 0) : 0;
  return {
    position,
    toRepeat: failed && failed.createdAt >= typedAt ? rangeOf(failed) : null,
    recentPasses: (await latest(db, passed, RECENT_PASSES)).map(rangeOf),
    recentReviews: (await latest(db, ofType('review'), RECENT_REVIEWS)).map(rangeOf),
    furthestPassed: (await furthestFromEachSurah(db, passed)).map(rangeOf),
    memorizedToday: !!last && isToday(last.createdAt),
  };
}
