import { isSameDay } from 'date-fns/isSameDay';
import { and, desc, eq, exists } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { searchKey } from '@/domain/typedText';
import type { Database } from '@/lib/database/localStore';
import { comments, drafts, sessions, students } from '@/lib/database/schema';

export type RosterEntry = Awaited<ReturnType<typeof listRoster>>[number];

// One order for both languages, so that a child stays where the teacher's thumb expects.
const alphabet = new Intl.Collator('ar', { numeric: true });

/** Every student by name. Each costs a few index look-ups, however long their history. */
export async function listRoster(db: Database) {
  const last = alias(sessions, 'last');
  const lastId = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.studentId, students.id))
    .orderBy(desc(sessions.createdAt))
    .limit(1);
  const rows = await db
    .select({
      id: students.id,
      name: students.name,
      position: students.position,
      lastHeardAt: last.createdAt,
      lastScore: last.score,
      hasDraft: exists(db.select().from(drafts).where(eq(drafts.studentId, students.id))).mapWith(Boolean),
      unread: db.$count(comments, and(eq(comments.unread, true), eq(comments.studentId, students.id))),
    })
    .from(students)
    .leftJoin(last, eq(last.id, lastId))
    .orderBy(students.createdAt, students.id);
  return rows
    .map((row) => ({ ...row, nameKey: searchKey(row.name) }))
    .sort((a, b) => alphabet.compare(a.name, b.name));
}

/** The students whose name holds every typed word, in any order and any usual spelling. */
export function searchRoster(roster: RosterEntry[], typed: string): RosterEntry[] {
  const words = typed.split(/\s+/).map(searchKey);
  return roster.filter(({ nameKey }) => words.every((word) => nameKey.includes(word)));
}

export const wasHeardOn = ({ lastHeardAt }: RosterEntry, day: number) =>
  lastHeardAt !== null && isSameDay(lastHeardAt, day);

const SEEN_AT_A_GLANCE = 4;

/** The whole class, then each part of it that is worth showing alone. */
export function groupsOf(roster: RosterEntry[], today: number) {
  const parts = [
    { name: 'waiting', students: roster.filter((student) => !wasHeardOn(student, today)) },
    { name: 'unread', students: roster.filter(({ unread }) => unread > 0) },
  ] as const;
  const narrows = ({ length }: RosterEntry[]) =>
    roster.length > SEEN_AT_A_GLANCE && length > 0 && length < roster.length;
  return [{ name: 'all', students: roster } as const, ...parts.filter(({ students }) => narrows(students))];
}
