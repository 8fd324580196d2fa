import { subDays } from 'date-fns/subDays';
import { and, count, eq, gte, ne, sql } from 'drizzle-orm';
import { countByType, type ErrorCounts } from '@/domain/marks';
import { countAyahs, isValidRange, splitBySurah } from '@/domain/range';
import { surahRecords, type HeardSpan } from '@/domain/statistics';
import type { Database } from '@/lib/database/localStore';
import { marks, sessions } from '@/lib/database/schema';

const RECENT_DAYS = 30;

/** Marks of the last 30 calendar days, of which `today`, given by its first moment, is one. */
export async function readRecentErrors(db: Database, studentId: string, today: number): Promise<ErrorCounts> {
  const since = subDays(today, RECENT_DAYS - 1).getTime();
  const recent = await db
    .select({ type: marks.type, errors: count() })
    .from(sessions)
    .innerJoin(marks, eq(marks.sessionId, sessions.id))
    .where(and(eq(sessions.studentId, studentId), gte(sessions.createdAt, since)))
    .groupBy(marks.type);
  const counts = countByType([]);
  for (const { type, errors } of recent) counts[type] = errors;
  return counts;
}

async function spansWithinSurahs(db: Database, studentId: string): Promise<HeardSpan[]> {
  const rows = await db
    .select({
      surah: sessions.startSurah,
      first: sql<number>`min(${sessions.startAyah})`,
      last: sql<number>`max(${sessions.endAyah})`,
      ayahs: sql<number>`sum(${sessions.ayahCount})`,
    })
    .from(sessions)
    .where(and(eq(sessions.studentId, studentId), eq(sessions.startSurah, sessions.endSurah)))
    .groupBy(sessions.startSurah);
  return rows.map(({ surah, first, last, ayahs }) => ({
    range: { start: { surah, ayah: first }, end: { surah, ayah: last } },
    ayahs,
  }));
}

async function spansAcrossSurahs(db: Database, studentId: string): Promise<HeardSpan[]> {
  const { startSurah, startAyah, endSurah, endAyah } = sessions;
  const rows = await db
    .select({
      start: { surah: startSurah, ayah: startAyah },
      end: { surah: endSurah, ayah: endAyah },
      times: count(),
    })
    .from(sessions)
    .where(and(eq(sessions.studentId, studentId), ne(startSurah, endSurah)))
    .groupBy(startSurah, startAyah, endSurah, endAyah);
  return rows
    .filter(isValidRange)
    .flatMap((row) => splitBySurah(row).map((range) => ({ range, ayahs: countAyahs(range) * row.times })));
}

export async function readSurahRecords(db: Database, studentId: string) {
  const errors = await db
    .select({ surah: marks.surah, errors: count() })
    .from(marks)
    .where(eq(marks.studentId, studentId))
    .groupBy(marks.surah);
  const spans = [...(await spansWithinSurahs(db, studentId)), ...(await spansAcrossSurahs(db, studentId))];
  return surahRecords(spans, new Map(errors.map((row) => [row.surah, row.errors])));
}
