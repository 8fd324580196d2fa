import type { Failure, Outcome } from '@/lib/supabase/outcome';
import { changeSettings } from '@/lib/settings';
import { requiredServer } from './requiredServer';

export interface SentCode {
  email: string;
  sentAt: number;
}

/** Hosted Supabase sends one address at most one code a minute. */
const RESEND_AFTER_SECONDS = 60;

export function secondsUntilResend({ sentAt }: SentCode, now = Date.now()): number {
  const waited = Math.floor(Math.abs(now - sentAt) / 1000);
  return Math.max(0, RESEND_AFTER_SECONDS - waited);
}

export async function sendCode(email: string): Promise<Outcome<unknown>> {
  const outcome = await requiredServer().call((client) => client.auth.signInWithOtp({ email }));
  if (outcome.ok) changeSettings({ signingIn: { email, sentAt: Date.now() } });
  return outcome;
}

export async function verifyCode(sent: SentCode, token: string): Promise<Outcome<unknown>> {
  const { email } = sent;
  const outcome = await requiredServer().call((client) =>
    client.auth.verifyOtp({ email, token, type: 'email' }),
  );
  if (outcome.ok) changeSettings({ signingIn: { ...sent, verifiedId: outcome.data.user?.id } });
  return outcome;
}

/** The key of the message that tells the user about a failed step. */
export function problemOf(failure: Failure) {
  if (failure.reason !== 'refused') return failure.reason;
  if (failure.status === 429) return 'tooMany';
  if (failure.code === 'otp_expired') return 'wrongCode';
  return failure.code === 'email_address_invalid' || failure.code === 'validation_failed'
    ? 'badEmail'
    : 'server';
}
