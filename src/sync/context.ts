import type { LocalStore } from '@/lib/database/localStore';
import type { ServerRequest } from '@/lib/supabase/createServer';
import type { DataOf, Outcome, Reply } from '@/lib/supabase/outcome';

export interface SyncStatus {
  /** False while the device has no connection, or the server cannot be reached over it. */
  online: boolean;
  /** From 0 to 1 while a student's history is arriving for the first time. */
  firstPull: number | null;
  /** Until the first whole pull, an empty roster only means that it is not known yet. */
  hasPulled: boolean;
  signIn: 'valid' | 'lapsed' | 'deleted';
}

interface NewSession {
  sessionId: string;
  studentId: string;
}

export interface SyncEvents {
  /** A change that was just made could not be sent. */
  savedOffline: [];
  /** A record has just been marked failed. */
  refused: [];
  /** Unread sessions have arrived, other than as a student's history. */
  newSessions: [sessions: NewSession[]];
  /** Likewise for other people's comments. */
  newComments: [comments: (NewSession & { authorId: string })[]];
}

/** What each step of a round works with. */
export interface SyncContext {
  store: LocalStore;
  now(): number;
  call<Result extends Reply>(request: ServerRequest<Result>): Promise<Outcome<DataOf<Result>>>;
  report(status: Partial<SyncStatus>): void;
  emit<Name extends keyof SyncEvents>(name: Name, ...details: SyncEvents[Name]): void;
}
