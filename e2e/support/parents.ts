import { createAccount } from '../../dev/logins';
import { linkParent } from '../../dev/sample-data';
import { addStudent, stored } from '../../supabase/tests/records';
import { button, expect, field } from './app';

const NAMES = {
  en: { teacher: 'Shaykh Idris', parent: 'Salma Sample', child: 'Maryam Sample' },
  ar: { teacher: 'الشيخ إدريس', parent: 'سلمى التجريبي', child: 'مريم التجريبي' },
};

/** A teacher, their student and a parent on the server, who is linked unless `linked` is false. */
export async function createFamily(locale, { linked = true } = {}) {
  const language = locale.slice(0, 2);
  const names = NAMES[language];
  const [teacher, parent] = await Promise.all(
    ['teacher', 'parent'].map((role) => createAccount({ role, displayName: names[role], language })),
  );
  const child = await addStudent(teacher, { name: names.child });
  if (linked) await linkParent(parent.id, child.id);
  return { teacher, parent, child, names };
}

export const childCard = (page, name) => page.getByTestId('child').filter({ hasText: name });

export const unreadBadge = (scope) => scope.getByTestId('unread-badge').filter({ visible: true });

/** Both taps land before the app can draw or hear from the server. */
export const doubleTap = (control) => control.evaluate((element) => [element.click(), element.click()]);

/** In the open "Link child" sheet. */
export async function submitCode(page, t, typed) {
  await field(page, t('parents:invite.code')).fill(typed);
  await button(page, t('parents:link.submit')).tap();
}

export async function postComment(page, t, body) {
  await field(page, t('comments:write')).fill(body);
  await button(page, t('comments:send')).tap();
  await expect(field(page, t('comments:write'))).toHaveValue('');
}

/** Applies from the page's next load. See FakePhone in dev/fake-push-gateway.ts. */
export const setUpPhone = (page, setUp) => page.addInitScript((it) => (globalThis.fakePushSetUp = it), setUp);

/** The fake phone's token, permission, timesAsked, shown and tray. */
export const phoneOf = (page) => page.evaluate(() => JSON.parse(JSON.stringify(globalThis.fakePush)));

/** Hands the phone the pushes that have reached the gateway since the last call, and returns them. */
export const deliverPushes = (page) => page.evaluate(() => globalThis.fakePush.deliver());

export const tapNotification = (page) => page.evaluate(() => globalThis.fakePush.open());

export const profileOnServer = async ({ id }) => (await stored('profiles', { id }))[0];

export async function expectRegistered(page, account) {
  const { token } = await phoneOf(page);
  await expect.poll(() => profileOnServer(account)).toMatchObject({ push_token: token });
}
