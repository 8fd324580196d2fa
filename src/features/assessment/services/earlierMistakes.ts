import { and, desc, eq, sql } from 'drizzle-orm';
import { rangeContains } from '@/domain/range';
import { isAmong } from '@/lib/database/bulk';
import type { Database } from '@/lib/database/localStore';
import { marks, sessions } from '@/lib/database/schema';
import type { AyahRange, AyahRef, WordRef } from '@/quran/types';
import { RANGE_COLUMNS, rangeOf } from '@/lib/database/sessionRange';

const FIRST_PAGE = 16;

const pair = ({ surah, ayah }: AyahRef) => sql`(${surah}, ${ayah})`;
const ayahKey = ({ surah, ayah }: AyahRef) => `${surah}:${ayah}`;

/** The latest session that covered each of these ayahs, given in order. It reads no further back than that. */
async function lastHearings(db: Database, studentId: string, ayahs: AyahRef[]) {
  const heardIn = new Map<string, string>();
  const [first, last] = [ayahs[0], ayahs.at(-1)];
  if (!first || !last) return heardIn;
  const overlaps = and(
    eq(sessions.studentId, studentId),
    sql`(${sessions.startSurah}, ${sessions.startAyah}) <= ${pair(last)}`,
    sql`(${sessions.endSurah}, ${sessions.endAyah}) >= ${pair(first)}`,
  );
  const unheard = new Set(ayahs);
  for (let offset = 0, limit = FIRST_PAGE; unheard.size > 0; offset += limit, limit *= 4) {
    const page = await db
      .select({ id: sessions.id, ...RANGE_COLUMNS })
      .from(sessions)
      .where(overlaps)
      .orderBy(desc(sessions.createdAt))
      .limit(limit)
      .offset(offset);
    for (const session of page) {
      const range = rangeOf(session);
      for (const ayah of unheard) {
        if (!rangeContains(range, ayah)) continue;
        heardIn.set(ayahKey(ayah), session.id);
        unheard.delete(ayah);
      }
    }
    if (page.length < limit) break;
  }
  return heardIn;
}

/** The words of a range that the student got wrong the last time that those words were heard. */
export async function readEarlierMistakes(
  db: Database,
  studentId: string,
  { start, end }: AyahRange,
): Promise<WordRef[]> {
  const { sessionId, surah, ayah, wordIndex } = marks;
  const everMarked = await db
    .selectDistinct({ surah, ayah })
    .from(marks)
    .where(
      and(eq(marks.studentId, studentId), sql`(${surah}, ${ayah}) between ${pair(start)} and ${pair(end)}`),
    )
    .orderBy(surah, ayah);
  const heardIn = await lastHearings(db, studentId, everMarked);
  if (heardIn.size === 0) return [];
  const found = await db
    .select({ sessionId, word: { surah, ayah, wordIndex } })
    .from(marks)
    .where(isAmong(sessionId, [...new Set(heardIn.values())]));
  return found.filter((mark) => heardIn.get(ayahKey(mark.word)) === mark.sessionId).map(({ word }) => word);
}
