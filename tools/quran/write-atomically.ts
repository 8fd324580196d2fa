import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Neither an interrupted build nor two at once can leave half a file behind. */
export function writeAtomically(file: string, content: string | Buffer) {
  const partial = `${file}.${process.pid}.partial`;
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(partial, content);
  renameSync(partial, file);
}
