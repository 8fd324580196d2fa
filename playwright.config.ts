import { defineConfig } from '@playwright/test';
import { PHONE } from './dev/chromium';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '.cache/results/e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 150_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL: process.env.APP_URL,
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH,
      // Chromium otherwise preloads its address bar popups, at over a second of CPU time per browser context.
      args: ['--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup'],
    },
  },
  projects: [
    { name: 'ar', use: { locale: 'ar-LY' }, grepInvert: /@en\b/ },
    { name: 'en', use: { locale: 'en-GB' }, grepInvert: /@ar\b/ },
  ],
});
