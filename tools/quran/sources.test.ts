import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { obtain } from './sources';

const CONTENT = 'the published bytes';
let server, respond, source, folders;

beforeEach(async () => {
  respond = jest.fn((response) => response.end(CONTENT));
  server = createServer((_, response) => respond(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  source = {
    name: 'text.json',
    url: `http://127.0.0.1:${server.address().port}/text.json`,
    sha256: createHash('sha256').update(CONTENT).digest('hex'),
  };
  const provided = mkdtempSync(path.join(tmpdir(), 'midad-quran-'));
  folders = { provided, downloads: path.join(provided, 'downloads') };
});

afterEach(() => {
  server.close().closeAllConnections();
  rmSync(folders.provided, { recursive: true });
});

test('a provided file is used without the network, and refused if it was changed', async () => {
  const file = path.join(folders.provided, source.name);
  writeFileSync(file, CONTENT);
  expect((await obtain(source, folders)).toString()).toBe(CONTENT);

  writeFileSync(file, `${CONTENT}\n`);
  await expect(obtain(source, folders)).rejects.toThrow(`${file} has the SHA-256`);
  expect(respond).not.toHaveBeenCalled();
});

test('a missing file is downloaded once', async () => {
  expect((await obtain(source, folders)).toString()).toBe(CONTENT);
  expect((await obtain(source, folders)).toString()).toBe(CONTENT);
  expect(respond).toHaveBeenCalledTimes(1);
});

test.each([
  ['other bytes', (response) => response.end('something else'), 'has the SHA-256'],
  ['a refusal', (response) => response.writeHead(404).end(), 'answered 404'],
  ['a dropped connection', (response) => response.destroy(), 'Could not get text.json'],
])('a download that meets %s keeps nothing and says where to get both files', async (_, answer, cause) => {
  respond.mockImplementation(answer);
  const { message } = await obtain(source, folders).catch((error) => error);

  for (const part of [
    cause,
    'QalounData_v2-1.json',
    'uthmanic_qaloun_v21.ttf',
    'https://qurancomplex.gov.sa/en/techquran/dev/',
    'QURAN_SOURCE_DIR',
  ]) {
    expect(message).toContain(part);
  }
  expect(existsSync(folders.downloads)).toBe(false);
});
