import { invoke, saveSession, stored } from '../supabase/tests/records';
import { openAccount, openTab, syncNow } from './support/accounts';
import { button, expect, shown, test } from './support/app';
import { finishAndSave, startAssessment } from './support/assessment';
import { auditScreen } from './support/audit';
import {
  createFamily,
  deliverPushes,
  expectRegistered,
  phoneOf,
  profileOnServer,
  setUpPhone,
  tapNotification,
  unreadBadge,
} from './support/parents';
import { assessFromRoster, goBack } from './support/students';

const POLL = '**/rpc/poll';

const notify = async (teacher, session) =>
  (await invoke(teacher, 'notify-session', { session_id: session.id })).body.sent;

const sessionsIn = async (page, list) => (await phoneOf(page))[list].map(({ data }) => data.sessionId);

test('acceptance 09: saving a session notifies the parent, and the notification opens it', async ({
  page,
  t,
  locale,
  anotherPhone,
}) => {
  const family = await createFamily(locale);
  const { child } = family;
  const teacher = await anotherPhone();
  await Promise.all([openAccount(page, t, family.parent), openAccount(teacher, t, family.teacher)]);
  await expectRegistered(page, family.parent);
  // With no pull, only the push can bring the news.
  await page.route(POLL, (route) => route.abort());

  await assessFromRoster(teacher, t, child.name);
  await startAssessment(teacher, t);
  await finishAndSave(teacher, t, 'A clear recitation');
  await expect.poll(() => deliverPushes(page)).toHaveLength(1);
  const [session] = await stored('sessions', { student_id: child.id });
  expect((await phoneOf(page)).tray).toMatchObject([
    {
      title: t('notifications:evaluation.memorization', { name: child.name }),
      data: { sessionId: session.id, studentId: child.id },
    },
  ]);

  await tapNotification(page);
  await expect(shown(page, t('notifications:unreached.title'))).toBeVisible();
  await auditScreen(page, 'session-not-pulled');
  await page.unroute(POLL);
  await syncNow(page);
  await expect(page.getByTestId('session-detail')).toContainText('A clear recitation');
  await goBack(page, t);
  await expect(page.getByTestId('last-score')).toContainText('100');
  await expect(unreadBadge(page)).toHaveCount(0);
  expect(await sessionsIn(page, 'shown')).toEqual([session.id]);
});

test('each session is announced once, however it arrives, and a tap opens it from a cold start @ar', async ({
  page,
  t,
  locale,
}) => {
  const { teacher, parent, child } = await createFamily(locale);
  const save = (feedback) => saveSession(teacher, child.id, { feedback });
  await openAccount(page, t, parent);
  await expectRegistered(page, parent);

  const pulledFirst = await save('Pulled first');
  await syncNow(page);
  await expect
    .poll(() => phoneOf(page))
    .toMatchObject({ shown: [{ title: `تقييم مراجعة جديد: ${child.name}` }] });
  await notify(teacher, pulledFirst);
  const pushedFirst = await save('Pushed first');
  await notify(teacher, pushedFirst);
  expect(await deliverPushes(page)).toHaveLength(2);
  await page.getByText('Pushed first').tap();
  await expect.poll(() => sessionsIn(page, 'tray')).toEqual([pulledFirst.id]);
  expect(await sessionsIn(page, 'shown')).toEqual([pulledFirst.id, pushedFirst.id]);

  await page.goto('about:blank');
  const tapped = await save('Tapped while closed');
  await notify(teacher, tapped);
  await notify(teacher, await save('Swiped away while closed'));
  const neverPushed = await save('Never pushed');
  await setUpPhone(page, { launchedBy: { data: { sessionId: tapped.id, studentId: child.id } } });
  await page.goto('/');
  await expect(page.getByTestId('session-detail')).toContainText('Tapped while closed');
  await expect.poll(() => sessionsIn(page, 'shown')).toEqual([neverPushed.id]);
  await tapNotification(page);
  await expect(page.getByTestId('session-detail').filter({ visible: true })).toContainText('Never pushed');
});

test('badges work with notifications denied or switched off', async ({ page, t, locale }) => {
  const { teacher, parent, child } = await createFamily(locale);
  await setUpPhone(page, { answer: 'blocked' });
  await openAccount(page, t, parent);
  await expect.poll(() => phoneOf(page)).toMatchObject({ permission: 'blocked' });

  async function expectBadgeAlone(count) {
    expect(await notify(teacher, await saveSession(teacher, child.id))).toBe(0);
    await syncNow(page);
    await expect(unreadBadge(page)).toHaveText(t('comments:unread', { count }));
    await openTab(page, t, 'settings');
    expect((await phoneOf(page)).shown).toEqual([]);
  }

  await expectBadgeAlone(1);
  await expect(button(page, t('notifications:openSettings'))).toBeVisible();
  await button(page, t('notifications:openSettings')).scrollIntoViewIfNeeded();
  await auditScreen(page, 'notifications-denied');

  // Allowed in the phone's settings, and back to the app.
  await page.evaluate(() => (globalThis.fakePush.permission = 'granted'));
  await syncNow(page);
  await expect(shown(page, t('notifications:notAllowed'))).toBeHidden();
  await expectRegistered(page, parent);
  await page.getByRole('switch', { name: t('notifications:title') }).tap();
  await expect.poll(() => profileOnServer(parent)).toMatchObject({ notifications_enabled: false });
  await openTab(page, t, 'children');
  await expectBadgeAlone(2);
});
