import { checkPort } from 'get-port-please';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { localSupabase, PORT_COUNT } from './local-supabase';
import { targetServer } from './logins';
import { startPushGateway } from './push-gateway';

// Below the range from which the system gives ports to outgoing connections.
const FIRST_PORT = 24000;
const LAST_PORT = 24500;

/** Only one process can listen on a block's gateway port, so holding it reserves the block against other runs. */
async function reserveInstance(workdir: string) {
  for (let port = FIRST_PORT; port < LAST_PORT; port += PORT_COUNT) {
    const supabase = await localSupabase({ workdir, port });
    const gateway = await startPushGateway(supabase.gateway);
    if (!gateway) continue;
    const others = Array.from({ length: PORT_COUNT - 1 }, (_, offset) =>
      checkPort(port + offset, '127.0.0.1'),
    );
    if ((await Promise.all(others)).every(Boolean)) return { supabase, gateway };
    gateway.stop();
  }
  throw new Error(`No ports are free between ${FIRST_PORT} and ${LAST_PORT}.`);
}

/** While `work` runs, logins and sample data go to a fresh, empty local Supabase with a fake push gateway. */
export async function withTestServer<Result>(work: () => Promise<Result>): Promise<Result> {
  const workdir = path.join(tmpdir(), `midad-server-${randomUUID()}`);
  const { supabase, gateway } = await reserveInstance(workdir);
  const outerEnv = { ...process.env };
  try {
    targetServer(await supabase.start({ fresh: true }));
    process.env.TEST_PUSH_GATEWAY_URL = `http://127.0.0.1:${supabase.gateway.port}`;
    return await work();
  } finally {
    Object.assign(process.env, outerEnv);
    await supabase.stop({ erase: true }).finally(gateway.stop);
    await rm(workdir, { recursive: true, force: true });
  }
}
