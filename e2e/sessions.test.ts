import { randomUUID } from 'node:crypto';
import { createAccount } from '../dev/logins';
import { linkParent } from '../dev/sample-data';
import { openAccount, syncNow } from './support/accounts';
import { button, expect, field, shown, test } from './support/app';
import { answer, expectScore, finishAndSave, markWord, startAssessment } from './support/assessment';
import { auditScreen } from './support/audit';
import {
  assessFromRoster,
  goBack,
  openSession,
  openSessionTab,
  openStudent,
  sampleTeacher,
  sessionRows,
  studentRow,
} from './support/students';

const NOTE = '<i>قف</i> "here" 100% {{x}} 🌙';

test('a parent reads the feedback and finds each marked word in the mushaf', async ({ page, t, locale }) => {
  const { teacher, students } = await sampleTeacher(locale, { students: 1, sessionsPerStudent: 0 });
  const [{ id: student_id, name }] = students;
  const feedback = t('assessment:feedback.placeholder');
  const alMulk = {
    start_surah: 67,
    start_ayah: 1,
    end_surah: 67,
    end_ayah: 31,
    ayah_count: 31,
    word_count: 333,
  };
  const result = { type: 'review', score: 97, grade: 'excellent', feedback, session_note: 'After Maghrib' };
  const marks = [
    { surah: 67, ayah: 31, word_index: 1, type: 'forgetting', note: NOTE },
    { surah: 67, ayah: 2, word_index: 2, type: 'tajweed' },
    { surah: 67, ayah: 1, word_index: 2, type: 'wrong_word' },
  ];
  const session = { id: randomUUID(), student_id, created_at: new Date(), ...alMulk, ...result };
  await teacher.client.rpc('save_session', { session, marks }).throwOnError();
  const parent = await createAccount({ role: 'parent', language: locale.slice(0, 2) });
  await linkParent(parent.id, student_id);

  await openAccount(page, t, parent);
  await shown(page, name).tap();
  await expect(sessionRows(page).getByTestId('unread-badge')).toBeVisible();
  await openSession(page);
  await expectScore(page, t, 97, 'excellent', 'result-score');
  await expect(shown(page, feedback)).toBeInViewport();
  await expect(page.getByTestId('marked-67-1-2')).toBeInViewport();
  await expect(shown(page, 'After Maghrib')).toBeVisible();
  await expect(button(page, t('sessions:feedback.edit'))).toHaveCount(0);
  await expect(button(page, t('sessions:remove.action'))).toHaveCount(0);
  await auditScreen(page, 'session-parent');

  const composer = field(page, t('comments:write'));
  await composer.fill('Half a thought');
  await page.getByTestId('marked-67-31-1').tap();
  const selected = page.getByTestId('selected-mark');
  await expect(page.getByTestId('mark-67-31-1')).toBeInViewport();
  await expect(selected).toContainText(t('errorType.forgetting'));
  await expect(selected).toContainText(NOTE);
  await auditScreen(page, 'session-mushaf');

  await button(page, t('sessions:marks.previous')).tap();
  await expect(page.getByTestId('mark-67-2-2')).toBeInViewport();
  await expect(selected).toContainText(t('errorType.tajweed'));
  await page.getByTestId('word-67-1-2').tap();
  await expect(selected).toContainText(t('errorType.wrong_word'));

  await openSessionTab(page, t, 'comments');
  await expect(composer).toHaveValue('Half a thought');
  await composer.clear();
  await goBack(page, t);
  await expect(sessionRows(page)).toHaveCount(1);
  await expect(sessionRows(page).getByTestId('unread-badge')).toHaveCount(0);
});

test('a teacher edits the feedback, and deleting the session puts the position back on both phones', async ({
  page,
  t,
  locale,
  anotherPhone,
}) => {
  const { teacher, students } = await sampleTeacher(locale, { students: 1, sessionsPerStudent: 2 });
  const [{ name, current_surah, current_ayah }] = students;
  const positionBefore = `${current_surah}:${current_ayah}`;
  const serverFeedback = async () =>
    (await teacher.client.from('sessions').select().throwOnError()).data.map(({ feedback }) => feedback);

  await openAccount(page, t, teacher);
  await assessFromRoster(page, t, name);
  await startAssessment(page, t, { from: '93:1', to: '93:11' });
  await markWord(page, t, '93-3-1', 'tajweed');
  await finishAndSave(page, t);
  await expect(studentRow(page, name)).toContainText('93:11');
  await openStudent(page, name);
  await openSession(page);

  await button(page, t('sessions:feedback.add')).tap();
  const feedback = field(page, t('assessment:feedback.title'));
  await feedback.fill('ا'.repeat(2001));
  await expect(shown(page, t('tooLong', { length: 2001, limit: 2000 }))).toBeVisible();
  await feedback.fill(NOTE);
  await auditScreen(page, 'edit-feedback');
  await page.getByTestId('scrim').tap({ position: { x: 10, y: 10 } });
  await answer(page, t('unsaved.stay'));
  await button(page, t('save')).tap();
  await expect(feedback).toBeHidden();
  await expect(shown(page, NOTE)).toBeVisible();
  await auditScreen(page, 'session-teacher');
  await expect.poll(serverFeedback).toContain(NOTE);

  const second = await anotherPhone();
  await openAccount(second, t, teacher);
  await openStudent(second, name);
  await openSession(second);
  await expect(shown(second, NOTE)).toBeVisible();

  await field(page, t('comments:write')).fill('Never sent');
  await button(page, t('sessions:remove.action')).tap();
  await expect(page.getByTestId('dialog')).toContainText(positionBefore);
  await auditScreen(page, 'delete-session');
  await answer(page, t('sessions:remove.action'));
  await expect.poll(serverFeedback).toHaveLength(2);

  await syncNow(second);
  await expect(shown(second, t('notifications:gone.title'))).toBeVisible();
  await expect(shown(second, NOTE)).toHaveCount(0);
  await goBack(second, t);
  for (const phone of [page, second]) {
    await expect(sessionRows(phone)).toHaveCount(2);
    await expect(shown(phone, positionBefore)).toBeVisible();
  }
});
