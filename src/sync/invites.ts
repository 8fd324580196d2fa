import { and, eq } from 'drizzle-orm';
import { outbox, parentLinks, type ParentLink } from '@/lib/database/schema';
import type { Outcome } from '@/lib/supabase/outcome';
import type { EngineParts, SyncOutcome } from './engine';
import { isKind } from './outbox';
import { linkFrom } from './wire';

/** The two changes that only the server can make. */
export function createInvites(
  { server, store, accountId }: EngineParts,
  syncNow: () => Promise<SyncOutcome>,
) {
  const invoke = (name: string, body: Record<string, string>) =>
    server.callAs(accountId, (client) => client.functions.invoke(name, { body }));

  const isUnsent = async (studentId: string) =>
    (await store.read((db) => db.$count(outbox, and(eq(outbox.recordId, studentId), isKind('addStudent'))))) >
    0;

  return {
    async createInvite(studentId: string): Promise<Outcome<ParentLink>> {
      if (await isUnsent(studentId)) {
        const sent = await syncNow();
        if (!sent.ok && sent.reason !== 'interrupted' && (await isUnsent(studentId))) return sent;
      }
      const outcome = await invoke('create-invite', { student_id: studentId });
      if (!outcome.ok) return outcome;
      const link = linkFrom(outcome.data);
      // The code is good even if this write fails, and the pull brings it anyway.
      await store
        .write((db) => db.insert(parentLinks).values(link).onConflictDoNothing())
        .catch(() => undefined);
      void syncNow();
      return { ok: true, data: link };
    },

    /** Pulls before it resolves, so the child is on the device unless the connection has just been lost. */
    async redeemInvite(code: string): Promise<Outcome<{ studentId: string }>> {
      const outcome = await invoke('redeem-invite', { code });
      // Also after a failure: an earlier try may have used the code and lost only its reply.
      const pulling = syncNow();
      if (!outcome.ok) return outcome;
      await pulling;
      return { ok: true, data: { studentId: outcome.data.student_id } };
    },
  };
}
