import { createClient } from '@supabase/supabase-js';
import { env } from 'node:process';

function setting(name: string): string {
  const value = env[name];
  if (!value) throw new Error(`${name} is not set`);
  return value;
}

function clientWith(keysSetting: string, headers: Record<string, string> = {}) {
  const keys: { default: string } = JSON.parse(setting(keysSetting));
  return createClient(setting('SUPABASE_URL'), keys.default, {
    auth: { persistSession: false, autoRefreshToken: false },
    global: { headers },
  });
}

/** Bypasses the row rules. */
export const serviceClient = clientWith('SUPABASE_SECRET_KEYS');

export const userClient = (accessToken: string) =>
  clientWith('SUPABASE_PUBLISHABLE_KEYS', { Authorization: `Bearer ${accessToken}` });
