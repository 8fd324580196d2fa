import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { holdsSecretKey } from './secret-key';

const NOT_FOR_RELEASE = /^\/?(dev|bench|e2e|tools)\/|^\/?src\/.*\.test\./;

/** What an export, made with source maps, holds that a release must not. */
export function bundleFaults(folder: string): string[] {
  const read = (file: string) => readFileSync(path.join(folder, file), 'utf8');
  const bundles = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith('.js'),
  );
  const sources = bundles.flatMap((bundle): string[] => JSON.parse(read(`${bundle}.map`)).sources);
  if (!sources.some((source) => /^\/?src\/app\//.test(source))) return ['the app is not in the source maps'];
  return [
    ...sources.filter((source) => NOT_FOR_RELEASE.test(source)).map((source) => `${source} is bundled`),
    ...bundles
      .filter((bundle) => holdsSecretKey(read(bundle)))
      .map((bundle) => `${bundle} holds a secret key`),
  ];
}
