import { findBundleErrors } from '../tools/release/bundle-errors';
import { foregroundRunner, runScript } from './script';
import { exportApp } from './web-build';

const runInForeground = foregroundRunner();

async function check(command: string, ...args: string[]) {
  const line = [command, ...args].join(' ');
  console.log(`\n$ ${line}`);
  if ((await runInForeground(command, args)) !== 0) throw new Error(`Failed: ${line}`);
}

runScript(async () => {
  await check('eslint', '--max-warnings=0');
  await check('tsc');
  await check('knip');
  const bundleErrors = findBundleErrors(await exportApp('phones', ['android', 'ios']));
  if (bundleErrors.length > 0) throw new Error(`Invalid production bundles:\n${bundleErrors.join('\n')}`);
  await check('tsx', 'dev/with-test-server.ts', 'jest', '--maxWorkers=100%');
  await check('tsx', 'dev/with-test-server.ts', 'tsx', 'dev/e2e.ts');
});
