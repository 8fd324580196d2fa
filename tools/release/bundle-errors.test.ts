import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findBundleErrors } from './bundle-errors';

const APP_SOURCES = ['/src/app/App.tsx', '/node_modules/some-library/dev/index.js'];

const createToken = (role) =>
  `header.${Buffer.from(JSON.stringify({ role })).toString('base64url')}.signature`;

test.each([
  [APP_SOURCES, `sb_publishable_abcdefgh ${createToken('anon')}`, []],
  [[...APP_SOURCES, '/dev/entry.tsx'], '', ['/dev/entry.tsx is bundled']],
  [[...APP_SOURCES, '/bench/baseline/Mushaf.tsx'], '', ['/bench/baseline/Mushaf.tsx is bundled']],
  [APP_SOURCES, 'sb_secret_abcdefgh', ['app.js contains a secret key']],
  [APP_SOURCES, createToken('service_role'), ['app.js contains a secret key']],
  [[], '', ['the source maps list no module under /src/app/']],
])('sources %j with code %j', (sources, code, expectedErrors) => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'midad-bundle-'));
  const sections = sources.map((source) => ({ map: { sources: [source] } }));
  writeFileSync(path.join(outputDirectory, 'app.js'), code);
  writeFileSync(path.join(outputDirectory, 'app.js.map'), JSON.stringify({ sections }));
  expect(findBundleErrors(outputDirectory)).toEqual(expectedErrors);
  rmSync(outputDirectory, { recursive: true });
});
