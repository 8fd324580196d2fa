import { chromium } from '@playwright/test';
import { execSync } from 'node:child_process';
import which from 'which';

const installed = () => process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });

/** The system's Chromium where there is one or it can be had, else Playwright's. */
export function ensureChromium(): string {
  const found = installed();
  if (found) return found;
  const canUseApt = process.getuid?.() === 0 && which.sync('apt-get', { nothrow: true });
  execSync(
    canUseApt ? 'apt-get update -qq && apt-get install -y -qq chromium' : 'playwright install chromium',
    {
      stdio: 'inherit',
    },
  );
  return installed() ?? chromium.executablePath();
}

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
