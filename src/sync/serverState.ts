import { eq } from 'drizzle-orm';
import type { Database } from '@/lib/database/localStore';
import { cursors, serverState } from '@/lib/database/schema';

type ServerState = Omit<typeof serverState.$inferSelect, 'id'>;

export async function readServerState(db: Database): Promise<ServerState> {
  const [state] = await db.select().from(serverState);
  return state ?? { clockOffset: 0, digest: null, hasPulled: false };
}

export const writeServerState = (db: Database, state: Partial<ServerState>) =>
  db
    .insert(serverState)
    .values({ id: 1, ...state })
    .onConflictDoUpdate({ target: serverState.id, set: state });

export const estimateServerTime = async (db: Database) =>
  (await readServerState(db)).clockOffset + Date.now();

/** Makes the next poll fetch the whole directory, and the next pull all of this student's rows. */
export async function pullAgain(db: Database, studentId: string | null) {
  await db.update(serverState).set({ digest: null });
  if (studentId) await db.update(cursors).set({ revision: 0 }).where(eq(cursors.studentId, studentId));
}
