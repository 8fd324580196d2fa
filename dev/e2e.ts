import { ensureChromium } from './chromium';
import { foregroundRunner, runScript } from './script';
import { exportApp, serveWeb } from './web-build';

runScript(async (args) => {
  const build = await exportApp('web', ['web'], { 'src/app/entry.tsx': 'dev/entry.tsx' });
  process.exitCode = await foregroundRunner()('playwright', ['test', ...args], {
    CHROMIUM_PATH: ensureChromium(),
    APP_URL: await serveWeb(build),
    APP_WITHOUT_SERVER_URL: await serveWeb(build, {}),
  });
});
