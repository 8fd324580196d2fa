// Two commands go by the name `supabase`. The official CLI runs in Docker, takes its ports from config.toml and
// shows mail in Mailpit. The Docker-free one takes `--port`, keeps one database per port and writes mail to a log.
import { createClient } from '@supabase/supabase-js';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import which from 'which';

import type { LocalServer } from './logins';
import { outputOf } from './script';
import { waitFor } from './wait-for';

const SOURCE = path.resolve(__dirname, '../supabase');
const CONFIGURED_PORT = 54321;

/** An instance takes this many ports in a row, from its API's on. Its push gateway has the last. */
export const PORT_COUNT = 5;

interface Instance {
  /** A folder for its own copy of supabase/. */
  workdir: string;
  port: number;
}

export const DEVELOPMENT: Instance = {
  workdir: path.resolve(__dirname, '../.cache/server'),
  port: CONFIGURED_PORT,
};

export async function localSupabase({ workdir, port }: Instance) {
  if (!which.sync('supabase', { nothrow: true })) {
    throw new Error(
      'No `supabase` command is on PATH. See https://supabase.com/docs/guides/local-development.',
    );
  }
  const inDocker = !(await outputOf('supabase', ['--help'])).includes('--port');
  const gateway = { port: port + PORT_COUNT - 1, host: inDocker ? '0.0.0.0' : '127.0.0.1' };

  const supabase = (...args: string[]) =>
    outputOf('supabase', [...args, '--workdir', workdir, ...(inDocker ? [] : ['--port', String(port)])]);

  async function copyDefinition() {
    const copy = path.join(workdir, 'supabase');
    await rm(copy, { recursive: true, force: true });
    for (const folder of ['migrations', 'functions', 'templates']) {
      await cp(path.join(SOURCE, folder), path.join(copy, folder), { recursive: true });
    }
    const config = (await readFile(path.join(SOURCE, 'config.toml'), 'utf8'))
      .replace(/(?<=^project_id = ")[^"]+/m, (id) => (port === CONFIGURED_PORT ? id : `${id}-${port}`))
      .replace(/(?<=^port = )\d+/gm, (configured) => String(Number(configured) - CONFIGURED_PORT + port));
    await writeFile(path.join(copy, 'config.toml'), config);
    const gatewayUrl = `http://${inDocker ? 'host.docker.internal' : gateway.host}:${gateway.port}`;
    await writeFile(path.join(copy, 'functions/.env'), `PUSH_GATEWAY_URL=${gatewayUrl}\n`);
  }

  const isRunning = () =>
    fetch(`http://127.0.0.1:${port}/functions/v1/notify-session`, { method: 'OPTIONS' }).then(
      (response) => response.ok,
      () => false,
    );

  async function status(): Promise<LocalServer> {
    const values = JSON.parse(await supabase('status', '-o', 'json'));
    return {
      url: values.API_URL,
      key: values.PUBLISHABLE_KEY,
      secretKey: values.SECRET_KEY,
      databaseUrl: values.DB_URL,
      mailbox: values.MAILPIT_URL ?? /^Log.*: (.+)$/m.exec(await supabase('status'))?.[1],
    };
  }

  /** With `fresh`, whatever an earlier instance on this port stored is erased. */
  async function start({ fresh }: { fresh: boolean }): Promise<LocalServer> {
    await copyDefinition();
    if (fresh && inDocker) await stop({ erase: true });
    await (fresh && !inDocker ? supabase('db', 'reset') : supabase('start'));
    await waitFor('the Edge Functions to start', 120_000, isRunning);
    const server = await status();
    // The Docker-free server finishes its set-up in its first data request, and fails any that overlap it.
    await createClient(server.url, server.secretKey).from('profiles').select('id').limit(1).throwOnError();
    return server;
  }

  async function stop({ erase }: { erase: boolean }) {
    await supabase('stop', ...(erase && inDocker ? ['--no-backup'] : []));
  }

  /** `release` stops the server only if this call started it. Its data is kept either way. */
  async function joinOrStart() {
    if (await isRunning()) return { server: await status(), release: async () => {} };
    const release = () => stop({ erase: false });
    try {
      return { server: await start({ fresh: false }), release };
    } catch (error) {
      await release();
      throw error;
    }
  }

  return { gateway, start, stop, joinOrStart };
}
