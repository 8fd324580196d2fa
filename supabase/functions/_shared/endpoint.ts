import { isAuthRetryableFetchError } from '@supabase/supabase-js';
import { corsHeaders } from '@supabase/supabase-js/cors';
import { type Schema, ValidationError } from 'yup';

import { serviceClient } from './clients.ts';
import { Refusal } from './refusal.ts';

const TOO_MANY_REQUESTS = 429;

export interface Caller {
  id: string;
  accessToken: string;
}

async function verifyCaller(request: Request): Promise<Caller> {
  const accessToken = request.headers.get('Authorization')?.replace(/^Bearer /i, '') ?? '';
  const { data, error } = await serviceClient.auth.getUser(accessToken);
  if (error?.status === TOO_MANY_REQUESTS || isAuthRetryableFetchError(error)) throw error;
  if (!data.user) throw new Refusal('signed_out');
  return { id: data.user.id, accessToken };
}

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ValidationError) return new Refusal('bad_request', error.message);
  console.error(error);
  return new Refusal('server_error');
}

/** An Edge Function that takes JSON from a signed-in caller and answers with JSON. */
export function endpoint<Body>(
  schema: Schema<Body>,
  handle: (body: Body, caller: Caller) => Promise<object>,
) {
  return {
    async fetch(request: Request): Promise<Response> {
      if (request.method === 'OPTIONS') return new Response(null, { status: 204, headers: corsHeaders });
      try {
        const caller = await verifyCaller(request);
        const body = await schema.label('The JSON body').validate(await request.json().catch(() => null));
        return Response.json(await handle(body, caller), { headers: corsHeaders });
      } catch (error) {
        const { code, message, status } = refusalFor(error);
        return Response.json({ error: code, message }, { status, headers: corsHeaders });
      }
    },
  };
}
