import type { Server } from '@/lib/supabase/createServer';
import { server } from '@/lib/supabase/server';

/** For all that lies past Welcome, which offers no sign-in when no server is set. */
export function requiredServer(): Server {
  if (!server) throw new Error('No server is set.');
  return server;
}
