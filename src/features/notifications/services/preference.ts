import { eq } from 'drizzle-orm';
import type { Database } from '@/lib/database/localStore';
import { profile } from '@/lib/database/schema';

/** The Settings toggle, which follows the account across devices. */
export const wantsNotifications = async (db: Database) =>
  (await db.$count(profile, eq(profile.notificationsEnabled, true))) > 0;
