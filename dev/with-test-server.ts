// Runs its arguments as a command beside a test server of its own, named in the TEST_* variables.
import { foregroundRunner, runScript } from './script';
import { withTestServer } from './test-server';

runScript(async ([command, ...args]) => {
  if (!command) throw new Error('Usage: tsx dev/with-test-server.ts <command…>');
  const run = foregroundRunner();
  process.exitCode = await withTestServer(() => run(command, args));
});
