import { and, desc, eq, ne, or } from 'drizzle-orm';
import type { Database } from '@/lib/database/localStore';
import { parentLinks, people, students } from '@/lib/database/schema';
import { estimateServerTime } from '@/sync/serverState';
import { failureOf, syncStateOf } from '@/sync/unsentWork';

export type Link = Awaited<ReturnType<typeof listLinks>>[number];

/** Newest first. A revoked link stays listed until the server knows, since until then it still works. */
export async function listLinks(db: Database, studentId: string) {
  const state = syncStateOf(parentLinks.id);
  const links = await db
    .select({
      id: parentLinks.id,
      status: parentLinks.status,
      code: parentLinks.code,
      expiresAt: parentLinks.expiresAt,
      parentId: parentLinks.parentId,
      parentName: people.displayName,
      studentName: students.name,
      state,
      failure: failureOf(parentLinks.id),
    })
    .from(parentLinks)
    .innerJoin(students, eq(students.id, parentLinks.studentId))
    .leftJoin(people, eq(people.id, parentLinks.parentId))
    .where(
      and(eq(parentLinks.studentId, studentId), or(ne(parentLinks.status, 'revoked'), ne(state, 'synced'))),
    )
    .orderBy(desc(parentLinks.expiresAt));
  const now = await estimateServerTime(db);
  return links.map((link) => ({ ...link, isOpenInvite: link.status === 'pending' && link.expiresAt > now }));
}
