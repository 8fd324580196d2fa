import { newEmail } from '../dev/logins';
import { enterEmailAndCode, openAs, signIn, tab } from './support/accounts';
import { button, expect, field, test } from './support/app';

test('first sign-in', async ({ page, t, anotherPhone }) => {
  const email = newEmail();
  await page.goto('/');
  await button(page, t('auth:continueWithEmail')).tap();
  await enterEmailAndCode(page, t, email);
  await field(page, t('auth:profile.name')).fill('Sample Teacher');
  await page.getByRole('radio', { name: t('role.teacher') }).tap();
  await button(page, t('auth:profile.start')).tap();
  await expect(tab(page, t, 'students')).toBeVisible();
  await signIn(await anotherPhone(), t, email);
  await openAs(await anotherPhone(), t, 'parent');
});
