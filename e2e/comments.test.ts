import { addComment, saveSession, stored } from '../supabase/tests/records';
import { openAccount, syncNow } from './support/accounts';
import { button, expect, field, shown, test } from './support/app';
import { auditScreen } from './support/audit';
import { createFamily, doubleTap, phoneOf, postComment, setUpPhone, unreadBadge } from './support/parents';
import {
  goBack,
  openSession,
  openSessionTab,
  openStudent,
  sessionRows,
  studentRow,
} from './support/students';

test('acceptance 10: a parent’s comment, written offline, leads the teacher to it by unread badges', async ({
  page,
  t,
  locale,
  anotherPhone,
}) => {
  const family = await createFamily(locale);
  const { child, names } = family;
  const session = await saveSession(family.teacher, child.id);
  const teacher = await anotherPhone();
  await setUpPhone(teacher, { permission: 'granted' });
  await Promise.all([openAccount(page, t, family.parent), openAccount(teacher, t, family.teacher)]);
  const onServer = () => stored('comments', { session_id: session.id });
  const one = t('comments:unread', { count: 1 });
  const body = `جزاكم الله خيرًا. We practised <b>100%</b> of "it" 🌙`;
  const typed = field(page, t('comments:write'));
  const send = button(page, t('comments:send'));

  await page.getByTestId('latest-feedback').tap();
  await expect(page.getByTestId('session-detail')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  await openSessionTab(page, t, 'comments');
  await expect(shown(page, t('comments:empty.parent'))).toBeVisible();
  await auditScreen(page, 'comments-empty');
  await typed.fill(' \n ');
  await expect(send).toBeDisabled();
  await typed.fill('ab '.repeat(166) + 'xyz');
  await expect(shown(page, t('tooLong', { length: 501, limit: 500 }))).toBeVisible();
  await expect(send).toBeDisabled();
  await auditScreen(page, 'comment-too-long');
  await typed.fill(body);
  await goBack(page, t);
  await button(page, t('unsaved.stay')).tap();
  await doubleTap(send);
  await expect(page.getByTestId('comment').getByTestId('sync-pending')).toBeVisible();
  await auditScreen(page, 'comment-pending');
  await page.context().setOffline(false);
  await expect(page.getByTestId('comment').getByTestId('sync-pending')).toBeHidden();
  expect(await onServer()).toMatchObject([{ body, author_id: family.parent.id }]);

  await syncNow(teacher);
  await expect(unreadBadge(studentRow(teacher, child.name))).toHaveText(one);
  await expect
    .poll(() => phoneOf(teacher))
    .toMatchObject({ tray: [{ title: t('notifications:comment', { name: child.name }) }] });
  await openStudent(teacher, child.name);
  await expect(unreadBadge(sessionRows(teacher))).toHaveText(one);
  await openSession(teacher);
  const comment = teacher.getByTestId('comment').filter({ hasText: body });
  await expect(comment).toContainText(names.parent);
  await expect(button(comment, t('comments:remove.label'))).toHaveCount(0);
  await expect.poll(async () => (await onServer())[0].read_by).toContain(family.teacher.id);
  await postComment(
    teacher,
    t,
    locale.startsWith('ar') ? 'وإياكم. سنسمّعها غدًا.' : 'Thank you. We will hear it tomorrow.',
  );
  await expect.poll(onServer).toHaveLength(2);
  await expect(comment.getByTestId('new-comment')).toBeVisible();
  await auditScreen(teacher, 'comment-thread');
  await goBack(teacher, t);
  await expect(sessionRows(teacher)).toBeVisible();
  await expect(unreadBadge(teacher)).toHaveCount(0);
  await goBack(teacher, t);
  await expect(studentRow(teacher, child.name)).toBeVisible();
  await expect(unreadBadge(teacher)).toHaveCount(0);
  expect((await phoneOf(teacher)).tray).toEqual([]);

  await button(page, t('comments:remove.label')).tap();
  await button(page, t('delete')).tap();
  await expect(page.getByTestId('comment')).toHaveText([new RegExp(names.teacher)]);
  await expect.poll(onServer).toMatchObject([{ author_id: family.teacher.id }]);
});

test('comments that were never on screen stay unread @en', async ({ page, t, locale }) => {
  const { teacher, parent, child } = await createFamily(locale);
  const session = await saveSession(teacher, child.id);
  for (let number = 1; number <= 12; number += 1)
    await addComment(teacher, session, { body: `Remark ${number}.` });
  const read = async () =>
    (await stored('comments', { session_id: session.id }))
      .filter(({ read_by }) => read_by.includes(parent.id))
      .map(({ body }) => body);

  await openAccount(page, t, parent);
  await expect(unreadBadge(page)).toHaveText('13 new');
  await page.getByTestId('latest-feedback').tap();
  await expect.poll(() => stored('sessions', { id: session.id })).toMatchObject([{ read_by: [parent.id] }]);
  await goBack(page, t);
  await expect(unreadBadge(page)).toHaveText('12 new');

  await page.getByTestId('latest-feedback').tap();
  await expect.poll(read).toContain('Remark 12.');
  expect(await read()).not.toContain('Remark 1.');
  await page.getByText('Remark 1.').scrollIntoViewIfNeeded();
  await expect.poll(read).toContain('Remark 1.');
  await expect(page.getByTestId('new-comment')).toHaveCount(12);
});
