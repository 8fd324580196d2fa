import { inArray } from 'drizzle-orm';
import { t } from 'i18next';
import { LANGUAGES } from '@/domain/kinds';
import { searchKey } from '@/domain/typedText';
import { leaveDeletedAccount } from '@/features/auth/services/deviceAccount';
import { requiredServer } from '@/features/auth/services/requiredServer';
import type { Database } from '@/lib/database/localStore';
import { comments, profile, sessions, students } from '@/lib/database/schema';
import { deleteAccount } from '@/sync/account';

/** Either language's word will do, for a phone that has only one keyboard. Some add a full stop. */
export const isConfirmation = (typed: string) =>
  LANGUAGES.some(
    (lng) =>
      searchKey(typed).replace(/["“”«».]/g, '') === searchKey(t('deletion.word', { ns: 'settings', lng })),
  );

export const countOwnRecords = async (db: Database) => ({
  students: await db.$count(students),
  sessions: await db.$count(sessions),
  comments: await db.$count(
    comments,
    inArray(comments.authorId, db.select({ id: profile.id }).from(profile)),
  ),
});

export async function deleteEverywhere(accountId: string) {
  const outcome = await deleteAccount(requiredServer(), accountId);
  if (outcome.ok) await leaveDeletedAccount(accountId);
  return outcome;
}
