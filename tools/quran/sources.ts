import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { writeAtomically } from './write-atomically';

export interface Source {
  name: string;
  url: string;
  sha256: string;
}

interface Folders {
  provided: string;
  downloads: string;
}

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export const FOLDERS: Folders = {
  provided: path.resolve(PROJECT_ROOT, process.env.QURAN_SOURCE_DIR || '../shared/quran'),
  downloads: path.join(PROJECT_ROOT, '.cache/quran'),
};

export const TEXT: Source = {
  name: 'QalounData_v2-1.json',
  url: 'https://raw.githubusercontent.com/quran-center/quran-meta/682fa9d28607e8a8ec514e5eb33e73ead3b7f909/examples/data-check/data/QalounData_v2-1.json',
  sha256: '743f815e042036304f0c82befe42f9c9ae0ca8dbf8e4814c2c2052ceceae886b',
};

export const FONT: Source = {
  name: 'uthmanic_qaloun_v21.ttf',
  url: 'https://raw.githubusercontent.com/fajr-dev/yahtaz/350445ee6f33a7d1733dcd7211f550ff53aec0a7/components/quran/qaloun/uthmanic_qaloun_v21.ttf',
  sha256: '67b5c938383b6382f3cc10d01829db5a87aed05f56bd0216521b8654ab318f9a',
};

const PUBLISHER_PAGE = 'https://qurancomplex.gov.sa/en/techquran/dev/';
const DOWNLOAD_TIMEOUT_MS = 180_000;

function verified(bytes: Buffer, source: Source, origin: string): Buffer {
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  if (sha256 !== source.sha256) throw new Error(`${origin} has the SHA-256 ${sha256}, not ${source.sha256}`);
  return bytes;
}

async function readOrDownload(source: Source, folders: Folders): Promise<Buffer> {
  const downloaded = path.join(folders.downloads, source.name);
  const local = [path.join(folders.provided, source.name), downloaded].find((file) => existsSync(file));
  if (local) return verified(readFileSync(local), source, local);

  const response = await fetch(source.url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`${source.url} answered ${response.status}`);
  const bytes = verified(Buffer.from(await response.arrayBuffer()), source, source.url);
  writeAtomically(downloaded, bytes);
  return bytes;
}

/** The publisher's file, exactly: from the provided folder, else downloaded once. */
export async function obtain(source: Source, folders = FOLDERS): Promise<Buffer> {
  return readOrDownload(source, folders).catch((cause: Error) => {
    throw new Error(
      `Could not get ${source.name}: ${cause.message}.\n` +
        `Midad needs ${TEXT.name} and ${FONT.name} (Uthmanic Qaloun 2.1). Get them from ${PUBLISHER_PAGE} ` +
        `and put them in ${folders.provided}, or set QURAN_SOURCE_DIR to their folder.`,
      { cause },
    );
  });
}
