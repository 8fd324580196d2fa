// Writes assets/quran from the publisher's text and font. It runs before every command, so when nothing
// has changed it only hashes a few files.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { FONT, obtain, PROJECT_ROOT, TEXT } from './sources';
import { writeAtomically } from './write-atomically';

const inProject = (file: string) => path.join(PROJECT_ROOT, file);
const contentOf = (file: string) => (existsSync(file) ? readFileSync(file) : '');

const DATA_FILES = ['index', 'words', 'shapes'] as const;
const dataPath = (name: string) => inProject(`assets/quran/${name}.json`);
const FONT_PATH = inProject('assets/quran/qaloon.ttf');
const STAMP_PATH = inProject('assets/quran/.stamp');

/** Covers the build's code, which pins its sources, and its output, so that damaged data is rebuilt. */
function fingerprint(): string {
  const files = [
    ...readdirSync(__dirname)
      .filter((name) => name.endsWith('.ts') && !name.endsWith('.test.ts'))
      .map((name) => path.join(__dirname, name)),
    ...['src/quran/format.ts', 'src/quran/packed.ts'].map(inProject),
    ...['harfbuzzjs', 'quran-meta'].map((name) => inProject(`node_modules/${name}/package.json`)),
    ...DATA_FILES.map(dataPath),
    FONT_PATH,
  ];
  return files.reduce((hash, file) => hash.update(contentOf(file)), createHash('sha256')).digest('hex');
}

async function build() {
  if (contentOf(STAMP_PATH).toString() === fingerprint()) return;

  console.error('Building the Quran data…');
  const [text, font, { generate }] = await Promise.all([obtain(TEXT), obtain(FONT), import('./generate')]);
  const data = await generate(text, font);
  for (const name of DATA_FILES) writeAtomically(dataPath(name), JSON.stringify(data[name]));
  writeAtomically(FONT_PATH, font);
  writeAtomically(STAMP_PATH, fingerprint());
}

build().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
