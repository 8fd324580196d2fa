import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { wordAt } from '@/quran/words';
import { FONT, obtain, TEXT } from './sources';

const withTsx = (script) => [process.execPath, ['--import', 'tsx', `tools/quran/${script}`]];
const run = (script, options) => promisify(execFile)(...withTsx(script), { maxBuffer: 2 ** 25, ...options });

describe('the build, in a copy of the project', () => {
  let root;
  const build = () => run('build.ts', { cwd: root, env: { ...process.env, QURAN_SOURCE_DIR: root } });

  beforeEach(async () => {
    root = mkdtempSync(path.join(tmpdir(), 'midad-quran-'));
    for (const part of ['tools/quran', 'src/quran', 'assets/quran', 'tsconfig.json']) {
      cpSync(part, path.join(root, part), { recursive: true });
    }
    symlinkSync(path.resolve('node_modules'), path.join(root, 'node_modules'), 'junction');
    for (const source of [TEXT, FONT]) writeFileSync(path.join(root, source.name), await obtain(source));
    writeFileSync(path.join(root, 'assets/quran/words.json'), '{}');
  });

  afterEach(() => rmSync(root, { recursive: true }));

  test('rebuilds damaged data to the same bytes, and then has nothing to do', async () => {
    expect(await build()).toEqual({ stdout: '', stderr: expect.stringContaining('Building') });
    for (const name of ['index', 'words', 'shapes']) {
      const file = `assets/quran/${name}.json`;
      expect(readFileSync(path.join(root, file)).equals(readFileSync(file))).toBe(true);
    }
    expect((await build()).stderr).not.toContain('Building');
  });

  test('fails on a text that is not the publisher’s', async () => {
    writeFileSync(path.join(root, TEXT.name), '[]');
    await expect(build()).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining('SHA-256') });
  });
});

test('the dump prints every word as a line of JSON', async () => {
  const lines = (await run('dump.ts')).stdout.trimEnd().split('\n');
  expect(lines).toHaveLength(77_425);
  expect(JSON.parse(lines.at(-1))).toEqual(wordAt({ surah: 114, ayah: 6, wordIndex: 2 }));
});

test('the dump ends quietly when its reader stops early', async () => {
  const dump = spawn(...withTsx('dump.ts'));
  dump.stdout.once('data', () => dump.stdout.destroy());
  expect((await once(dump, 'exit'))[0]).toBe(0);
});
