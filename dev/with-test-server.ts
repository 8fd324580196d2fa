// Runs its arguments as a command beside a fresh, empty local Supabase and a fake push gateway of its own.
import { checkPort } from 'get-port-please';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { localSupabase, PORT_COUNT } from './local-supabase';
import { targetServer } from './logins';
import { startPushGateway } from './push-gateway';
import { foregroundRunner, runScript } from './script';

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

async function main([command, ...args]: string[]) {
  if (!command) throw new Error('Usage: tsx dev/with-test-server.ts <command…>');
  const run = foregroundRunner();
  const workdir = path.join(tmpdir(), `midad-server-${randomUUID()}`);
  const { supabase, gateway } = await reserveInstance(workdir);
  try {
    targetServer(await supabase.start({ fresh: true }));
    process.exitCode = await run(command, args, {
      TEST_PUSH_GATEWAY_URL: `http://127.0.0.1:${supabase.gateway.port}`,
    });
  } finally {
    await supabase.stop({ erase: true }).finally(gateway.stop);
    await rm(workdir, { recursive: true, force: true });
  }
}

runScript(main);
