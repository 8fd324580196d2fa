import { eq, sql } from 'drizzle-orm';
import type { Role } from '@/domain/kinds';
import type { Database } from '@/lib/database/localStore';
import { comments, people, profile, sessions } from '@/lib/database/schema';
import { failureOf, syncStateOf } from '@/sync/unsentWork';

export const listComments = (db: Database, sessionId: string) =>
  db
    .select({
      id: comments.id,
      body: comments.body,
      createdAt: comments.createdAt,
      unread: comments.unread,
      isOwn: sql`${profile.id} is not null`.mapWith(Boolean),
      authorName: sql<string | null>`coalesce(${profile.displayName}, ${people.displayName})`,
      authorRole: sql<Role>`iif(${eq(comments.authorId, sessions.teacherId)}, 'teacher', 'parent')`,
      state: syncStateOf(comments.id),
      failure: failureOf(comments.id),
    })
    .from(comments)
    .innerJoin(sessions, eq(sessions.id, comments.sessionId))
    .leftJoin(profile, eq(profile.id, comments.authorId))
    .leftJoin(people, eq(people.id, comments.authorId))
    .where(eq(comments.sessionId, sessionId))
    .orderBy(comments.createdAt, comments.id);

export type ThreadComment = Awaited<ReturnType<typeof listComments>>[number];
