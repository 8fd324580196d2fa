import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';

// Each run's test server has a new address. Building with these names and filling them in
// while serving keeps Metro's cache warm.
const PLACEHOLDERS = {
  EXPO_PUBLIC_SUPABASE_URL: '__TEST_SUPABASE_URL__',
  EXPO_PUBLIC_SUPABASE_KEY: '__TEST_SUPABASE_KEY__',
  EXPO_PUBLIC_DEV_PUSH_GATEWAY_URL: '__TEST_PUSH_GATEWAY_URL__',
};

/** Makes a production build and returns its output directory. `swaps` maps a module's path to its replacement. */
export async function exportApp(name: string, platforms: string[], swaps: Record<string, string> = {}) {
  const outputDirectory = path.join('.cache/builds', name);
  const env = { ...process.env, ...PLACEHOLDERS, EXPO_NO_DOTENV: '1', MODULE_SWAPS: JSON.stringify(swaps) };
  const targets = platforms.flatMap((platform) => ['--platform', platform]);
  // The release check reads the phones' source maps.
  const maps = platforms.includes('web') ? [] : ['--source-maps'];
  // Metro's default is a single worker on two cores.
  const workers = ['--max-workers', String(availableParallelism())];
  console.log(`Building ${name}`);
  await promisify(execFile)(
    'expo',
    ['export', ...targets, '--no-bytecode', ...maps, ...workers, '--output-dir', outputDirectory],
    { env },
  );
  return outputDirectory;
}

/** Serves a web build on loopback, pointed at the test server. With `settings` empty it has no server. */
export async function serveWeb(folder: string, settings: Record<string, string | undefined> = process.env) {
  const files = sirv(folder, { single: true });
  const server = createServer(async (request, response) => {
    const script = /^\/_expo\/static\/js\/web\/[\w-]+\.js/.exec(request.url ?? '')?.[0];
    if (!script) return files(request, response);
    const code = await readFile(path.join(folder, script), 'utf8');
    response.writeHead(200, {
      'Content-Type': 'text/javascript; charset=utf-8',
      'Cache-Control': 'max-age=3600',
    });
    response.end(code.replace(/__(TEST_[A-Z_]+?)__/g, (_, name: string) => settings[name] ?? ''));
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
