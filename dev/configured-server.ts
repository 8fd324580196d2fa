import { existsSync } from 'node:fs';

// The files that Expo reads in development. The first to set a variable wins.
const ENV_FILES = ['.env.development.local', '.env.local', '.env.development', '.env'];

/** The URL of the server that the settings name, or null when they name none. */
export function configuredServerUrl(): string | null {
  for (const file of ENV_FILES.filter(existsSync)) process.loadEnvFile(file);
  const url = process.env.EXPO_PUBLIC_SUPABASE_URL;
  const key = process.env.EXPO_PUBLIC_SUPABASE_KEY;
  if (!url && !key) return null;
  if (!url || !key)
    throw new Error('Set both EXPO_PUBLIC_SUPABASE_URL and EXPO_PUBLIC_SUPABASE_KEY, or neither.');
  if (!/^https?:$/.test(URL.parse(url)?.protocol ?? '')) {
    throw new Error(`EXPO_PUBLIC_SUPABASE_URL must start with https:// or http://, and it is "${url}".`);
  }
  return url;
}
