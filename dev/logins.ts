// Jest loads this file as CommonJS, so it imports no ESM-only package.
import { createClient, type SupabaseClient } from '@supabase/supabase-js';
import { randomUUID } from 'node:crypto';
import { env } from 'node:process';

import type { Language, Role } from '@/domain/kinds';

import { sentCodes } from './mailbox';
import { waitFor } from './wait-for';

export interface LocalServer {
  url: string;
  key: string;
  secretKey: string;
  databaseUrl: string;
  mailbox: string;
}

export interface Account {
  email: string;
  id: string;
  client: SupabaseClient;
}

const VARIABLES: Record<keyof LocalServer, string> = {
  url: 'TEST_SUPABASE_URL',
  key: 'TEST_SUPABASE_KEY',
  secretKey: 'TEST_SUPABASE_SECRET_KEY',
  databaseUrl: 'TEST_SUPABASE_DB_URL',
  mailbox: 'TEST_SUPABASE_MAILBOX',
};

export function requireLocal(url: string) {
  if (!['127.0.0.1', 'localhost'].includes(new URL(url).hostname)) {
    throw new Error(`Test logins and sample data are for a local server only, and ${url} is not one.`);
  }
}

/** Makes `server` the one that logins and sample data go to, in this process and in those that it starts. */
export function targetServer(server: LocalServer) {
  requireLocal(server.url);
  for (const field of Object.keys(VARIABLES) as (keyof LocalServer)[]) {
    env[VARIABLES[field]] = server[field];
  }
}

export function serverSetting(field: keyof LocalServer): string {
  const value = env[VARIABLES[field]];
  if (!value) throw new Error(`${VARIABLES[field]} is not set. Run this through dev/with-test-server.ts.`);
  return value;
}

const clientWith = (key: string) =>
  createClient(serverSetting('url'), key, { auth: { persistSession: false, autoRefreshToken: false } });

/** A signed-out client. */
export const newClient = () => clientWith(serverSetting('key'));

/** A client that bypasses the row rules. */
export const serviceClient = () => clientWith(serverSetting('secretKey'));

export const newEmail = () => `test-${randomUUID().slice(-12)}@midad.test`;

const codesRead = new Map<string, number>();

/** Waits for a mail to `email` that this process has not read yet, and gives the newest code. */
export function readCode(email: string): Promise<string> {
  const address = email.trim().toLowerCase();
  return waitFor(`a new sign-in code for ${address}`, 30_000, async () => {
    const codes = (await sentCodes(serverSetting('mailbox'))).filter((sent) => sent.email === address);
    if (codes.length === (codesRead.get(address) ?? 0)) return false;
    codesRead.set(address, codes.length);
    return codes.at(-1)?.code;
  });
}

async function signInAs(email: string): Promise<Account> {
  const client = newClient();
  const request = await client.auth.signInWithOtp({ email });
  if (request.error) throw request.error;
  const { data, error } = await client.auth.verifyOtp({ email, token: await readCode(email), type: 'email' });
  if (!data.user) throw error;
  return { email, id: data.user.id, client };
}

/** Signs in by mailed code, as another device would. */
export const signIn = async (email: string) => (await signInAs(email)).client;

interface NewAccount {
  role: Role;
  displayName?: string;
  language?: Language;
  email?: string;
}

export async function createAccount({
  role,
  displayName = `Sample ${role}`,
  language = 'en',
  email = newEmail(),
}: NewAccount): Promise<Account> {
  const account = await signInAs(email);
  await account.client
    .from('profiles')
    .upsert({ id: account.id, role, display_name: displayName, language }, { ignoreDuplicates: true })
    .throwOnError();
  return account;
}
