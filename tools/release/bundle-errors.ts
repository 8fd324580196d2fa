import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { holdsSecretKey } from './secret-key';

const DEVELOPMENT_SOURCE = /^\/(dev|bench|e2e|tools)\/|^\/src\/.*\.test\./;

/** Metro writes an index source map, with one section per module. */
interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

function parseSourcePaths(sourceMapJson: string): string[] {
  const { sections }: IndexSourceMap = JSON.parse(sourceMapJson);
  return sections.flatMap(({ map }) => map.sources);
}

/** Lists the development modules and secret keys in `outputDirectory`, an export made with source maps. */
export function findBundleErrors(outputDirectory: string): string[] {
  const readOutputFile = (file: string) => readFileSync(path.join(outputDirectory, file), 'utf8');
  const bundles = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith('.js'),
  );
  const sources = bundles.flatMap((bundle) => parseSourcePaths(readOutputFile(`${bundle}.map`)));
  if (!sources.some((source) => source.startsWith('/src/app/')))
    return ['the source maps list no module under /src/app/'];
  return [
    ...sources.filter((source) => DEVELOPMENT_SOURCE.test(source)).map((source) => `${source} is bundled`),
    ...bundles
      .filter((bundle) => holdsSecretKey(readOutputFile(bundle)))
      .map((bundle) => `${bundle} contains a secret key`),
  ];
}
