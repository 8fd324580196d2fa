import { SIGN_IN_STORAGE_KEY } from '@/lib/supabase/signInKeeper';
import { createAccount, readCode, signIn as signInElsewhere } from '../../dev/logins';
import { button, expect, field } from './app';

export const tab = (page, t, name) => page.getByRole('tab', { name: t(`tabs.${name}`), exact: true });

export const openTab = (page, t, name) => tab(page, t, name).tap();

/** Syncs as a return to the foreground does, without waiting for the next poll. */
export const syncNow = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

/** From the email step. A code that arrives whole is sent without a tap. */
export async function enterEmailAndCode(page, t, email) {
  await field(page, t('auth:email.label')).fill(email);
  await button(page, t('auth:email.send')).tap();
  await field(page, t('auth:code.label')).fill(await readCode(email));
}

async function reachHome(page, t, steps) {
  await Promise.all([page.waitForResponse('**/rpc/poll', { timeout: 90_000 }), steps()]);
  await expect(tab(page, t, 'settings')).toBeVisible();
}

/** Signs in to an existing account through the screens. */
export const signIn = (page, t, email) =>
  reachHome(page, t, async () => {
    if (page.url() === 'about:blank') await page.goto('/');
    await button(page, t('auth:continueWithEmail')).tap();
    await enterEmailAndCode(page, t, email);
  });

/** Opens the app already signed in, which is quicker than the screens. */
export async function openAccount(page, t, { id, email }) {
  const client = await signInElsewhere(email);
  const { session } = (await client.auth.getSession()).data;
  const { role } = (await client.from('profiles').select('role').single().throwOnError()).data;
  const stored = {
    [SIGN_IN_STORAGE_KEY]: session,
    settings: { version: 1, state: { account: { id, role, email } } },
  };
  await page.addInitScript((entries) => {
    if (location.protocol !== 'http:' || localStorage.getItem('settings')) return;
    for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value));
  }, Object.entries(stored));
  await reachHome(page, t, () => page.goto('/'));
}

/** Opens the app in a new account, whose language is that of the run. */
export async function openAs(page, t, role, displayName) {
  const language = await page.evaluate(() => navigator.language.slice(0, 2));
  const account = await createAccount({ role, displayName, language });
  await openAccount(page, t, account);
  return account;
}

/** Opens the question that signing out asks, and returns a function that agrees to it. */
export async function askToSignOut(page, t) {
  await openTab(page, t, 'settings');
  await button(page, t('settings:signOut.action')).tap();
  await expect(page.getByTestId('dialog')).toBeVisible();
  return async () => {
    await button(page.getByTestId('dialog'), t('settings:signOut.action')).tap();
    await expect(button(page, t('auth:continueWithEmail'))).toBeVisible();
  };
}

/** Searches every byte that the app has stored in this browser. */
const deviceHolds = (page, text) =>
  page.evaluate(async (wanted) => {
    async function holds(entry) {
      if (entry.kind === 'file') return (await (await entry.getFile()).text()).includes(wanted);
      for await (const child of entry.values()) if (await holds(child)) return true;
      return false;
    }
    return JSON.stringify(localStorage).includes(wanted) || holds(await navigator.storage.getDirectory());
  }, text);

/** Retried, because a file cannot be read in the instant that SQLite writes to it. */
export const expectOnDevice = (page, text, isThere = true) =>
  expect(async () => expect(await deviceHolds(page, text), text).toBe(isThere)).toPass({ timeout: 20_000 });
