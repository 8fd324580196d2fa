import { SIGN_IN_STORAGE_KEY } from '@/lib/supabase/signInKeeper';
import { createAccount, serverSetting, serviceClient, signIn as signInElsewhere } from '../dev/logins';
import { loadSampleClass } from '../dev/sample-data';
import {
  askToSignOut,
  enterEmailAndCode,
  expectOnDevice,
  openAccount,
  openTab,
  signIn,
  syncNow,
} from './support/accounts';
import { button, expect, field, shown, test } from './support/app';
import { answer, finishAndSave, markWord, startAssessment } from './support/assessment';
import { auditScreen } from './support/audit';
import { addStudent, goBack, openStudent, sessionRows, studentRow } from './support/students';

const rowsOf = async (table, teacher, columns = '*') =>
  (await serviceClient().from(table).select(columns).eq('teacher_id', teacher.id).throwOnError()).data;

const badge = (page, state) => sessionRows(page).getByTestId(`sync-${state}`);

const expectOverall = (page, t, state) =>
  expect(page.getByTestId('sync-status')).toHaveAccessibleName(
    `${t(`sync:overall.${state}`)}. ${t('sync:syncNow')}`,
  );

async function openTeacherOfOne(page, t) {
  const language = test.info().project.name;
  const teacher = await createAccount({ role: 'teacher', language });
  const { students } = await loadSampleClass(teacher.id, { students: 1, sessionsPerStudent: 0, language });
  await openAccount(page, t, teacher);
  await expectOverall(page, t, 'synced');
  return { teacher, student: students[0] };
}

/** A phone has the mushaf installed. A browser fetches it, so airplane mode must not cut off the app's own files. */
async function enterAirplaneMode(page) {
  await page.route(`${process.env.APP_URL}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
}

async function saveSessionOffline(page, t, student) {
  await enterAirplaneMode(page);
  await openStudent(page, student.name);
  await button(page, t('students:newAssessment')).tap();
  await startAssessment(page, t, { from: '93:1', to: '93:11' });
  await markWord(page, t, '93-3-1', 'forgetting');
  await Promise.all([
    expect(shown(page, t('sync:savedOffline'))).toBeVisible(),
    finishAndSave(page, t, 'أحسنت'),
  ]);
  await expect(badge(page, 'pending')).toBeVisible();
}

async function expectSessionOnServer(teacher) {
  expect(
    await rowsOf('sessions', teacher, 'score, feedback, error_marks(surah, ayah, word_index, type)'),
  ).toEqual([
    {
      score: 88,
      feedback: 'أحسنت',
      error_marks: [{ surah: 93, ayah: 3, word_index: 1, type: 'forgetting' }],
    },
  ]);
}

/** An hour passes for the sign-in alone: the device knows that its token is old, and the server rejects it. */
async function expireToken(page) {
  const token = await page.evaluate((key) => {
    const session = JSON.parse(localStorage.getItem(key));
    localStorage.setItem(key, JSON.stringify({ ...session, expires_at: Math.floor(Date.now() / 1000) - 60 }));
    return session.access_token;
  }, SIGN_IN_STORAGE_KEY);
  return () =>
    page.route('**/rest/v1/**', (route) =>
      route.request().headers().authorization === `Bearer ${token}`
        ? route.fulfill({ status: 401, json: { code: 'PGRST303', message: 'JWT expired' } })
        : route.continue(),
    );
}

test('acceptance 07: a session saved offline is pending, then synced after reconnecting', async ({
  page,
  context,
  t,
}) => {
  const { teacher, student } = await openTeacherOfOne(page, t);
  await saveSessionOffline(page, t, student);
  await expect(shown(page, t('sync:offline'))).toBeVisible();
  await auditScreen(page, 'session-pending');
  expect(await rowsOf('sessions', teacher)).toEqual([]);

  await context.setOffline(false);
  await expect(badge(page, 'synced')).toBeVisible({ timeout: 30_000 });
  await expect(shown(page, t('sync:offline'))).toBeHidden();
  await expectSessionOnServer(teacher);
});

test('acceptance 07 with a token that expired while offline', async ({ page, context, t }) => {
  const { teacher, student } = await openTeacherOfOne(page, t);
  await saveSessionOffline(page, t, student);
  const rejectOldToken = await expireToken(page);
  await Promise.all([
    page.waitForEvent('requestfailed', (it) => it.url().includes('refresh_token')),
    syncNow(page),
  ]);

  await rejectOldToken();
  await context.setOffline(false);
  await expect(badge(page, 'synced')).toBeVisible({ timeout: 30_000 });
  await expectSessionOnServer(teacher);
});

test('with an expired token and a server that never answers, the roster opens and sign-out ends', async ({
  page,
  t,
}) => {
  const { student } = await openTeacherOfOne(page, t);
  await expireToken(page);
  await page.route(`${serverSetting('url')}/**`, () => {});
  await page.reload();

  await expect(studentRow(page, student.name)).toBeVisible();
  // The banner comes when the first request times out, so the roster did not wait for that.
  expect(await shown(page, t('sync:offline')).count()).toBe(0);

  await (
    await askToSignOut(page, t)
  )();
  await expectOnDevice(page, SIGN_IN_STORAGE_KEY, false);
});

test('a pending session outlasts signing out, and another account sees none of it', async ({
  page,
  context,
  t,
}) => {
  const colleague = await createAccount({ role: 'teacher' });
  const { teacher, student } = await openTeacherOfOne(page, t);
  await saveSessionOffline(page, t, student);
  await goBack(page, t);
  const signOut = await askToSignOut(page, t);
  await expect(page.getByTestId('dialog')).toContainText(t('settings:signOut.changes', { count: 1 }));
  await auditScreen(page, 'sign-out-unsent');
  await signOut();

  await context.setOffline(false);
  await signIn(page, t, colleague.email);
  await expect(shown(page, t('students:empty.title'))).toBeVisible();
  await expectOverall(page, t, 'synced');
  await (
    await askToSignOut(page, t)
  )();
  expect(await rowsOf('sessions', teacher)).toEqual([]);

  await signIn(page, t, teacher.email);
  await openStudent(page, student.name);
  await expect(badge(page, 'synced')).toBeVisible();
  await expectSessionOnServer(teacher);
});

test('a lapsed sign-in keeps the work, which syncs after signing in again', async ({ page, t }) => {
  const colleague = await createAccount({ role: 'teacher' });
  const { teacher, student } = await openTeacherOfOne(page, t);
  async function lapse() {
    await (await signInElsewhere(teacher.email)).auth.signOut({ scope: 'global' });
    await expireToken(page);
    await page.reload();
    await expect(shown(page, t('sync:lapsed'))).toBeVisible();
  }

  await lapse();
  await auditScreen(page, 'sign-in-lapsed');
  await addStudent(page, t, 'Sample Student B');
  await goBack(page, t);
  await button(page, t('sync:signInAgain')).tap();
  await expect(field(page, t('auth:email.label'))).toHaveValue(teacher.email);
  await auditScreen(page, 'sign-in-again');
  await enterEmailAndCode(page, t, teacher.email);
  await expect(studentRow(page, student.name)).toBeVisible();
  await expectOverall(page, t, 'synced');
  expect(await rowsOf('students', teacher)).toHaveLength(2);

  await lapse();
  await button(page, t('sync:signInAgain')).tap();
  await enterEmailAndCode(page, t, colleague.email);
  await expect(shown(page, t('students:empty.title'))).toBeVisible();
  await expectOnDevice(page, student.name, false);
});

test('a second phone shows the roster while the history arrives, and gets all of it', async ({ page, t }) => {
  const language = test.info().project.name;
  const teacher = await createAccount({ role: 'teacher', language });
  await loadSampleClass(teacher.id, { students: 3, sessionsPerStudent: 220, language });
  const secondPage = Promise.withResolvers();
  await page.route('**/rpc/pull_changes', async (route) => {
    if (!route.request().postDataJSON().with_roster) await secondPage.promise;
    await route.continue();
  });

  await signIn(page, t, teacher.email);
  await expect(page.getByTestId('last-score')).toHaveCount(3);
  await expect(page.getByTestId('first-pull')).toHaveAttribute('aria-valuenow', /^[1-9]\d?$/);
  await auditScreen(page, 'first-pull');
  secondPage.resolve();
  await expectOverall(page, t, 'synced');
  await expect(page.getByTestId('first-pull')).toBeHidden();

  // The deletion screen counts what the device holds.
  await openTab(page, t, 'settings');
  await button(page, t('settings:deletion.action')).tap();
  await expect(page.getByTestId('lost-sessions')).toHaveText('660');
});

test('a session for a student deleted elsewhere is explained, blocks nothing, and can be retried or discarded', async ({
  page,
  context,
  t,
}) => {
  const { teacher, student } = await openTeacherOfOne(page, t);
  await saveSessionOffline(page, t, student);
  await goBack(page, t);
  await addStudent(page, t, 'Sample Student B');
  await goBack(page, t);
  await teacher.client.from('students').delete().eq('id', student.id).throwOnError();
  await context.setOffline(false);

  const failed = page.getByTestId('failed-work');
  for (const text of [student.name, 'أحسنت', '88', t('sync:reason.gone')])
    await expect(failed).toContainText(text);
  await expectOverall(page, t, 'failed');
  await expect.poll(() => rowsOf('students', teacher, 'name')).toEqual([{ name: 'Sample Student B' }]);
  await auditScreen(page, 'failed-work');

  const [refusal] = await Promise.all([
    page.waitForResponse('**/rpc/save_session'),
    button(failed, t('retry')).tap(),
  ]);
  expect(refusal.status()).toBe(403);
  await button(failed, t('discard')).tap();
  await auditScreen(page, 'failed-work-discard');
  await answer(page, t('discard'));
  await expect(failed).toBeHidden();
  await expectOverall(page, t, 'synced');
});
