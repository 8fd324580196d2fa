// Runs its arguments as a command once Node, the packages and the Quran data are in place.
// It starts on any Node and before any install, so it imports only built-in modules.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OLDEST_NODE = '22.13.0';

function fail(message) {
  console.error(message);
  process.exit(1);
}

function run([command, ...args], stdio) {
  return spawnSync(command, args, { stdio, shell: process.platform === 'win32' }).status ?? 1;
}

// Set-up writes to stderr, so that the command's own output can be piped.
function prepare(command, advice) {
  if (run(command, ['ignore', process.stderr, process.stderr]) !== 0) fail(advice);
}

function putFirstOnPath(folder) {
  process.env.PATH = path.resolve(folder) + path.delimiter + process.env.PATH;
}

if (process.versions.node.localeCompare(OLDEST_NODE, 'en', { numeric: true }) < 0) {
  const prefix = path.resolve('.cache/node');
  if (!existsSync(`${prefix}/bin/node`)) {
    prepare(
      ['micromamba', 'create', '--yes', '--quiet', '--prefix', prefix, '-c', 'conda-forge', 'nodejs=24'],
      `Midad needs Node ${OLDEST_NODE} or newer, and this is ${process.versions.node}. Install it from https://nodejs.org.`,
    );
  }
  putFirstOnPath(`${prefix}/bin`);
}
putFirstOnPath('node_modules/.bin');

const installStamp = 'node_modules/.lockfile-hash';
const lockfileHash = createHash('sha256').update(readFileSync('package-lock.json')).digest('hex');
if (!existsSync(installStamp) || readFileSync(installStamp, 'utf8') !== lockfileHash) {
  const install = existsSync(installStamp) ? ['install', '--no-save'] : ['ci'];
  prepare(['npm', ...install, '--no-audit', '--no-fund'], 'The packages could not be installed.');
  writeFileSync(installStamp, lockfileHash);
}

prepare(['tsx', 'tools/quran/build.ts'], 'The Quran data could not be built.');

process.env.EXPO_NO_TELEMETRY = '1';
process.env.EXPO_OFFLINE ??= '1';

// Ctrl+C reaches the command too; wait while it stops what it started.
process.on('SIGINT', () => {});
process.exit(run(process.argv.slice(2), 'inherit'));
