import { FunctionsHttpError } from '@supabase/supabase-js';

export type Failure =
  | { ok: false; reason: 'offline' | 'timeout' | 'signed_out' }
  | { ok: false; reason: 'refused'; status: number; code: string | null };

export type Outcome<Data> = { ok: true; data: Data } | Failure;

/** What the SDK's auth, database and function calls have in common. */
export interface Reply {
  data?: unknown;
  error: { status?: number; code?: string } | null;
  status?: number;
}

export type DataOf<Result extends Reply> = Exclude<Result, { error: Error; data: null }>['data'];

export function outcomeOf<Result extends Reply>(reply: Result): Outcome<DataOf<Result>> {
  const { error } = reply;
  if (!error) return { ok: true, data: reply.data };
  const code = error.code || null;
  const status = error instanceof FunctionsHttpError ? error.context.status : (reply.status ?? error.status);
  return status ? { ok: false, reason: 'refused', status, code } : { ok: false, reason: 'offline' };
}

export const isUnreachable = (outcome: Outcome<unknown>) =>
  !outcome.ok && (outcome.reason === 'offline' || outcome.reason === 'timeout');
