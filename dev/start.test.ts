import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const settings = (url, key) => `EXPO_PUBLIC_SUPABASE_URL=${url}\nEXPO_PUBLIC_SUPABASE_KEY=${key}\n`;
const HOSTED = settings('https://midad.invalid', 'publishable');

/** Runs a script in a folder with this .env, on a PATH that holds a stand-in for Expo and no `supabase`. */
function run(script, envFile, ...args) {
  const folder = mkdtempSync(path.join(tmpdir(), 'midad-start-'));
  writeFileSync(path.join(folder, '.env'), envFile);
  writeFileSync(path.join(folder, 'expo'), '#!/bin/sh\necho "$@" "[$EXPO_PUBLIC_SUPABASE_URL]"\nexit 7\n', {
    mode: 0o755,
  });
  const tsx = [require.resolve('tsx/cli'), '--tsconfig', path.resolve('tsconfig.json')];
  const result = spawnSync(process.execPath, [...tsx, path.join(__dirname, script), ...args], {
    cwd: folder,
    env: { PATH: folder },
    encoding: 'utf8',
  });
  rmSync(folder, { recursive: true });
  return result;
}

test('Expo gets the server in .env and the extra arguments, and its status is passed back', () => {
  expect(run('start.ts', HOSTED, '--dev-client', '--clear')).toMatchObject({
    status: 7,
    stdout: 'start --dev-client --clear [https://midad.invalid]\n',
  });
});

test('with an unedited .env.example and no `supabase`, Expo starts with no server', () => {
  expect(run('start.ts', readFileSync('.env.example'))).toMatchObject({
    stdout: 'start --go []\n',
    stderr: expect.stringContaining('Starting with no server'),
  });
});

test.each([
  ['Set both', settings('https://midad.invalid', '')],
  ['must start with https://', settings('midad.invalid', 'publishable')],
])('bad settings stop the start with "%s"', (message, envFile) => {
  expect(run('start.ts', envFile)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(message),
  });
});

test('sample data refuses a server that is not local', () => {
  expect(run('sample-class.ts', HOSTED)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('local server only'),
  });
});
