import { subDays } from 'date-fns/subDays';
import { createAccount } from '../dev/logins';
import { linkParent } from '../dev/sample-data';
import { addStudent, invoke, saveSession, service, stored } from '../supabase/tests/records';
import { openAccount, syncNow } from './support/accounts';
import { button, expect, field, shown, test } from './support/app';
import { auditScreen } from './support/audit';
import {
  childCard,
  createFamily,
  doubleTap,
  expectRegistered,
  phoneOf,
  submitCode,
  unreadBadge,
} from './support/parents';
import { goBack, openStudent, openTab } from './support/students';

async function openLinks(page, t, { teacher, child }) {
  await openAccount(page, t, teacher);
  await openStudent(page, child.name);
  await openTab(page, t, 'profile');
}

test('acceptance 08: a code links a child, once', async ({ page, t, locale, anotherPhone }) => {
  const family = await createFamily(locale, { linked: false });
  const teacher = await anotherPhone({ permissions: ['clipboard-read', 'clipboard-write'] });
  await teacher.addInitScript(
    () => (navigator.share = async ({ text }) => void (globalThis.sharedText = text)),
  );
  await Promise.all([openLinks(teacher, t, family), openAccount(page, t, family.parent)]);
  const invite = button(teacher, t('parents:invite.action'));
  const typed = field(page, t('parents:invite.code'));

  await teacher.context().setOffline(true);
  await invite.tap();
  await expect(shown(teacher, t('parents:invite.offline'))).toBeVisible();
  await auditScreen(teacher, 'invite-offline');
  await teacher.context().setOffline(false);
  await doubleTap(invite);
  await button(teacher, t('parents:invite.copy')).tap();
  const code = await teacher.getByTestId('invite-code').textContent();
  expect(code).toMatch(/^[A-Z2-9]{6}$/);
  await expect.poll(() => teacher.evaluate(() => navigator.clipboard.readText())).toBe(code);
  const lefts = await teacher
    .getByTestId('invite-code')
    .evaluate((row) => [...row.children].map((tile) => tile.getBoundingClientRect().left));
  expect(lefts).toEqual(lefts.toSorted((a, b) => a - b));

  await expect(shown(page, t('parents:home.empty.hint'))).toBeVisible();
  await auditScreen(page, 'parent-home-empty');
  expect((await phoneOf(page)).timesAsked).toBe(0);
  await button(page, t('parents:link.action')).tap();
  await page.context().setOffline(true);
  const careless = ` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase();
  await submitCode(page, t, careless);
  await expect(shown(page, t('parents:link.offline'))).toBeVisible();
  await expect(typed).toHaveValue(careless);
  await auditScreen(page, 'link-child-offline');
  await page.context().setOffline(false);
  await button(page, t('parents:link.submit')).tap();
  await expect(childCard(page, family.child.name)).toContainText(family.names.teacher);
  await expectRegistered(page, family.parent);
  expect((await phoneOf(page)).timesAsked).toBe(1);

  await button(page, t('parents:link.action')).tap();
  await submitCode(page, t, code);
  await expect(shown(page, t('parents:link.invalid'))).toBeVisible();
  await auditScreen(page, 'link-child-refused');

  await invite.tap();
  await expect(teacher.getByTestId('parent-link')).toContainText(family.names.parent);
  await auditScreen(teacher, 'invite-code');
  await button(teacher, t('parents:invite.share')).tap();
  await submitCode(page, t, await teacher.evaluate(() => globalThis.sharedText));
  await expect(typed).toHaveValue(await teacher.getByTestId('invite-code').textContent());
  await expect(shown(page, t('parents:link.alreadyLinked'))).toBeVisible();

  await teacher.getByTestId('invite').getByTestId('revoke').tap();
  await button(teacher, t('parents:revokeCode.action')).tap();
  await expect
    .poll(() => stored('parent_links', { student_id: family.child.id, status: 'pending' }))
    .toEqual([]);
  await button(page, t('parents:link.submit')).tap();
  await expect(shown(page, t('parents:link.invalid'))).toBeVisible();

  await Promise.all([1, 2, 3].map(() => invoke(family.parent, 'redeem-invite', { code })));
  await button(page, t('parents:link.submit')).tap();
  await expect(shown(page, t('parents:link.tooManyTries'))).toBeVisible();
});

test('a parent of three under two teachers loses one child from an open screen when revoked', async ({
  page,
  t,
  locale,
  anotherPhone,
}) => {
  const family = await createFamily(locale);
  const { parent, child } = family;
  const other = await createAccount({ role: 'teacher', displayName: 'الأستاذة خديجة' });
  const second = await addStudent(other, { name: 'عبد الرحمن بن محمد بن عبد السلام التجريبي' });
  const third = await addStudent(other, { name: 'Yusuf Sample' });
  await Promise.all([linkParent(parent.id, second.id), linkParent(parent.id, third.id)]);
  const daysAgo = (days) => subDays(new Date(), days).toISOString();
  const feedback = locale.startsWith('ar')
    ? 'أحسنتِ. راجعي الآية السادسة قبل حلقة الغد.'
    : 'Well done. Go over ayah 6 before tomorrow.';
  await saveSession(family.teacher, child.id, { score: 75, grade: 'good', feedback });
  await saveSession(other, second.id, {
    score: 58,
    grade: 'weak',
    feedback: 'يحتاج إلى تثبيت.',
    created_at: daysAgo(3),
  });
  await saveSession(other, second.id, { created_at: daysAgo(1) });
  const { data: stale } = await family.teacher.client.functions.invoke('create-invite', {
    body: { student_id: child.id },
  });
  await service
    .from('parent_links')
    .update({ expires_at: daysAgo(1) })
    .eq('id', stale.id)
    .throwOnError();

  const teacher = await anotherPhone();
  await page.route('**/rpc/pull_changes', (route) => route.abort());
  await Promise.all([openAccount(page, t, parent), openLinks(teacher, t, family)]);
  await expect(shown(page, t('parents:home.unreached.title'))).toBeVisible();
  await auditScreen(page, 'parent-home-not-pulled');
  await page.unrouteAll();
  await syncNow(page);
  const card = childCard(page, child.name);
  await expect(page.getByTestId('child')).toHaveCount(3);
  await expect(card.getByTestId('last-score')).toContainText('75');
  await expect(card).toContainText(family.names.teacher);
  await expect(unreadBadge(card)).toHaveText(t('comments:unread', { count: 1 }));
  await expect(childCard(page, second.name).getByTestId('last-score')).toContainText('94');
  await expect(childCard(page, second.name)).toContainText('يحتاج إلى تثبيت.');
  await expect(unreadBadge(childCard(page, second.name))).toHaveText(t('comments:unread', { count: 2 }));
  await childCard(page, second.name).getByTestId('latest-feedback').tap();
  await expect(page.getByTestId('session-detail')).toContainText('58');
  await goBack(page, t);
  await expect(unreadBadge(page.getByTestId('child-summary'))).toHaveText(t('comments:unread', { count: 1 }));
  await expectRegistered(page, parent);
  await auditScreen(page, 'parent-home');
  expect((await phoneOf(page)).shown).toEqual([]);

  await card.getByText(feedback).tap();
  await expect(page.getByTestId('session-detail')).toContainText(feedback);

  const link = teacher.getByTestId('parent-link').filter({ hasText: family.names.parent });
  await expect(teacher.getByTestId('parent-link').filter({ hasText: stale.code })).toContainText(
    t('parents:invite.expired'),
  );
  await teacher.context().setOffline(true);
  await link.getByTestId('revoke').tap();
  await auditScreen(teacher, 'revoke-question');
  await button(teacher, t('parents:revokeParent.action')).tap();
  await expect(link.getByTestId('sync-pending')).toBeVisible();
  await auditScreen(teacher, 'revoke-queued');
  await teacher.context().setOffline(false);
  await expect(link).toBeHidden();

  await syncNow(page);
  await expect(shown(page, t('notifications:gone.title'))).toBeVisible();
  await auditScreen(page, 'session-revoked');
  await goBack(page, t);
  await expect(page.getByTestId('child')).toHaveCount(2);
  await expect(page.getByText(child.name)).toHaveCount(0);
});
