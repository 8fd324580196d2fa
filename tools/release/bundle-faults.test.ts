import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { bundleFaults } from './bundle-faults';

const APP = ['/src/app/App.tsx', '/node_modules/some-library/dev/index.js'];
const tokenOf = (role) => `header.${Buffer.from(JSON.stringify({ role })).toString('base64url')}.signature`;

test.each([
  [APP, `sb_publishable_abcdefgh ${tokenOf('anon')}`, []],
  [[...APP, '/dev/entry.tsx'], '', ['/dev/entry.tsx is bundled']],
  [[...APP, '/bench/baseline/Mushaf.tsx'], '', ['/bench/baseline/Mushaf.tsx is bundled']],
  [APP, 'sb_secret_abcdefgh', ['app.js holds a secret key']],
  [APP, tokenOf('service_role'), ['app.js holds a secret key']],
  [[], '', ['the app is not in the source maps']],
])('sources %j with code %j', (sources, code, faults) => {
  const folder = mkdtempSync(path.join(tmpdir(), 'midad-bundle-'));
  writeFileSync(path.join(folder, 'app.js'), code);
  writeFileSync(path.join(folder, 'app.js.map'), JSON.stringify({ sources }));
  expect(bundleFaults(folder)).toEqual(faults);
  rmSync(folder, { recursive: true });
});
