import { useEffect } from 'react';
import { changeSettings, useSettings } from '@/lib/settings';
import { server } from '@/lib/supabase/server';
import { eraseKeptIfDeleted } from '../services/deviceAccount';

const serverUrl = (server && process.env.EXPO_PUBLIC_SUPABASE_URL) ?? '';

/**
 * True once the stored accounts are this server's. Another server would call them all deleted, and have their
 * unsent work erased, so they are forgotten and their databases left for a later sign-in.
 */
export function useSameServer(): boolean {
  const storedUrl = useSettings((settings) => settings.serverUrl);
  useEffect(() => {
    if (storedUrl === serverUrl) void eraseKeptIfDeleted();
    else if (storedUrl === null) changeSettings({ serverUrl });
    else changeSettings({ serverUrl, account: null, signingIn: null, keptAccounts: [] });
  }, [storedUrl]);
  return storedUrl === serverUrl;
}
