import { createAccount, newEmail, readCode, serviceClient, signIn as signInElsewhere } from '../dev/logins';
import { linkParent, loadSampleClass } from '../dev/sample-data';
import { askToSignOut, expectOnDevice, openAccount, openTab, syncNow, tab } from './support/accounts';
import { button, expect, field, shown, test } from './support/app';
import { auditScreen } from './support/audit';

const rowsOf = async (table, match) =>
  (await serviceClient().from(table).select().match(match).throwOnError()).data;

const inEasternDigits = (code) => code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);

async function linkedParent() {
  const [teacher, parent] = await Promise.all([
    createAccount({ role: 'teacher' }),
    createAccount({ role: 'parent' }),
  ]);
  const { students, sessions } = await loadSampleClass(teacher.id, { students: 1, sessionsPerStudent: 2 });
  await linkParent(parent.id, students[0].id);
  return { parent, child: students[0], sessions };
}

test('acceptance 01: a first sign-in as a teacher ends on the empty roster', async ({ page, context, t }) => {
  const email = newEmail();
  const address = field(page, t('auth:email.label'));
  const code = field(page, t('auth:code.label'));
  const send = button(page, t('auth:email.send'));
  await page.goto('/');
  await expect(button(page, t('auth:continueWithEmail'))).toBeVisible();
  await auditScreen(page, 'welcome');
  await button(page, t('auth:continueWithEmail')).tap();

  await test.step('half an address, then no connection', async () => {
    await address.fill(email.split('.')[0]);
    await send.tap();
    await expect(shown(page, t('auth:invalid.email'))).toBeVisible();
    await context.setOffline(true);
    await address.fill(email.toUpperCase().replace('@', ' @'));
    await send.tap();
    await expect(shown(page, t('auth:problem.offline'))).toBeVisible();
    await auditScreen(page, 'sign-in-offline');
    await context.setOffline(false);
    await send.tap();
  });
  const mailed = await readCode(email);

  await test.step('killed while fetching the code, then a wrong code', async () => {
    await expect(code).toBeVisible();
    await page.reload();
    await code.pressSequentially(mailed.replace(/\d/, (digit) => String((Number(digit) + 1) % 10)));
    await button(page, t('auth:signIn')).tap();
    await expect(shown(page, t('auth:problem.wrongCode'))).toBeVisible();
    await auditScreen(page, 'sign-in-wrong-code');
    await code.fill(inEasternDigits(`${mailed.slice(0, 3)} ${mailed.slice(3)}`));
  });

  await test.step('killed before choosing a role', async () => {
    await expect(button(page, t('auth:profile.start'))).toBeVisible();
    await page.reload();
    await button(page, t('auth:profile.start')).tap();
    await expect(shown(page, t('auth:invalid.role'))).toBeVisible();
    await expect(shown(page, t('auth:invalid.name'))).toBeVisible();
    await field(page, t('auth:profile.name')).fill(' Sample Teacher ');
    await page.getByRole('radio', { name: t('role.teacher') }).tap();
    await auditScreen(page, 'sign-in-role');
    await button(page, t('auth:profile.start')).tap();
  });

  await expect(shown(page, t('students:empty.title'))).toBeVisible();
  const { data } = await (await signInElsewhere(email)).from('profiles').select();
  expect(data).toMatchObject([
    { role: 'teacher', display_name: 'Sample Teacher', language: test.info().project.name },
  ]);
});

test('sign-in outlasts a stalled server, a rate limit, a mistyped address and a lost mail', async ({
  page,
  t,
}) => {
  const { email } = await createAccount({ role: 'parent' });
  const mistyped = newEmail();
  const address = field(page, t('auth:email.label'));
  const send = button(page, t('auth:email.send'));
  await page.clock.install();
  await page.goto('/');
  await button(page, t('auth:continueWithEmail')).tap();
  await address.fill(mistyped);

  await page.route('**/auth/v1/otp', () => {});
  await Promise.all([page.waitForRequest('**/auth/v1/otp'), send.tap()]);
  await expect(send.getByRole('progressbar')).toBeVisible();
  await page.clock.runFor(15_000);
  await expect(shown(page, t('auth:problem.timeout'))).toBeVisible();

  await page.route('**/auth/v1/otp', (route) =>
    route.fulfill({ status: 429, json: { error_code: 'over_email_send_rate_limit' } }),
  );
  await send.tap();
  await expect(shown(page, t('auth:problem.tooMany'))).toBeVisible();
  await page.route('**/auth/v1/otp', (route) => route.continue());
  await send.tap();

  await button(page, t('auth:changeEmail')).tap();
  await expect(address).toHaveValue(mistyped);
  await address.fill(email);
  await send.tap();
  await readCode(email);
  await expect(page.getByTestId('resend-wait')).toBeVisible();
  await page.clock.fastForward(60_000);
  await button(page, t('auth:code.resend')).tap();
  await expect(page.getByTestId('resend-wait')).toBeVisible();

  // The signal goes just after the code is spent.
  await page.route('**/rest/v1/profiles*', (route) => route.abort(), { times: 1 });
  await field(page, t('auth:code.label')).fill(`Your code is: ${await readCode(email)}`);
  await expect(shown(page, t('auth:problem.offline'))).toBeVisible();
  await button(page, t('auth:continue')).tap();
  await expect(tab(page, t, 'children')).toBeVisible();
});

test('with no server, Welcome says so and offers a trial; a second tab waits for the first', async ({
  page,
  context,
  t,
}) => {
  const otherLanguage = test.info().project.name === 'ar' ? 'en' : 'ar';
  await page.goto(process.env.APP_WITHOUT_SERVER_URL);
  await expect(shown(page, t('auth:noServer'))).toBeVisible();
  await expect(button(page, t('auth:continueWithEmail'))).toBeHidden();
  await auditScreen(page, 'welcome-no-server');

  const second = await context.newPage();
  await second.goto(process.env.APP_WITHOUT_SERVER_URL);
  await expect(shown(second, t('storeFailed.title'))).toBeVisible();
  await auditScreen(second, 'second-tab');
  await page.close();
  await expect(async () => {
    const retry = button(second, t('retry'));
    if (await retry.isVisible()) await retry.tap();
    await expect(shown(second, t('auth:noServer'))).toBeVisible({ timeout: 2000 });
  }).toPass();

  await button(second, t('auth:languageName', { lng: otherLanguage })).tap();
  await second.reload();
  await button(second, t('auth:tryAssessment', { lng: otherLanguage })).tap();
  await expect(second.getByTestId('setup')).toBeVisible();
});

test('name and language reach the profile, and signing out leaves no data or push token', async ({
  page,
  t,
}) => {
  const language = test.info().project.name;
  const otherLanguage = language === 'ar' ? 'en' : 'ar';
  const { parent, child } = await linkedParent();
  const expectProfile = (values) =>
    expect.poll(() => rowsOf('profiles', { id: parent.id })).toMatchObject([values]);
  const chooseLanguage = (lng) => page.getByRole('tab', { name: t('auth:languageName', { lng }) }).tap();
  await page.addInitScript(() => (globalThis.fakePushSetUp = { permission: 'granted' }));
  await openAccount(page, t, parent);
  await expectOnDevice(page, child.name);
  await openTab(page, t, 'settings');
  await expect(page.getByTestId('settings')).toContainText(t('role.parent'));
  await auditScreen(page, 'settings');

  const name = `أم "مريم" <b>100%</b> 🌙`;
  await button(page, t('settings:editName')).tap();
  await field(page, t('auth:profile.name')).fill('م'.repeat(61));
  await button(page, t('save')).tap();
  await expect(shown(page, t('tooLong', { length: 61, limit: 60 }))).toBeVisible();
  await auditScreen(page, 'settings-name');
  await field(page, t('auth:profile.name')).fill(name);
  await button(page, t('save')).tap();
  await expect(shown(page, name)).toBeVisible();

  await chooseLanguage(otherLanguage);
  await expect(button(page, t('settings:editName', { lng: otherLanguage }))).toBeVisible();
  await expectProfile({ display_name: name, language: otherLanguage, push_token: expect.any(String) });
  await chooseLanguage(language);
  await expectProfile({ language });

  await shown(page, /\d+\.\d+\.\d+$/).scrollIntoViewIfNeeded();
  await auditScreen(page, 'settings-credits');
  const signOut = await askToSignOut(page, t);
  await auditScreen(page, 'sign-out');
  await signOut();
  await expectProfile({ push_token: null });
  for (const trace of [child.name, parent.id, parent.email]) await expectOnDevice(page, trace, false);
});

async function openDeletion(page, t) {
  await openTab(page, t, 'settings');
  await button(page, t('settings:deletion.action')).tap();
  return field(page, t('settings:deletion.confirm', { word: t('settings:deletion.word') }));
}

test('a deleted teacher leaves nothing on the server or on either phone', async ({
  page,
  context,
  t,
  anotherPhone,
}) => {
  const teacher = await createAccount({ role: 'teacher' });
  const { students } = await loadSampleClass(teacher.id, { students: 3, sessionsPerStudent: 4 });
  const otherPhone = await anotherPhone();
  await openAccount(otherPhone, t, teacher);
  await expectOnDevice(otherPhone, students[0].name);
  await openAccount(page, t, teacher);

  await openDeletion(page, t);
  await expect(page.getByTestId('lost-students')).toHaveText('3');
  await expect(page.getByTestId('lost-sessions')).toHaveText('12');
  await expect(button(page, t('delete'))).toBeDisabled();
  await auditScreen(page, 'delete-teacher');
  await button(page, t('settings:deletion.keepStudents')).tap();

  await context.setOffline(true);
  const confirmation = await openDeletion(page, t);
  await confirmation.fill({ ar: ' حَذْف ', en: ' DELETE ' }[test.info().project.name]);
  await Promise.all([
    page.waitForEvent('requestfailed', (it) => it.url().includes('/functions/')),
    button(page, t('delete')).tap(),
  ]);
  await expect(shown(page, t('settings:deletion.problem.offline'))).toBeVisible();
  await auditScreen(page, 'delete-offline');
  expect(await rowsOf('students', { teacher_id: teacher.id })).toHaveLength(3);

  await context.setOffline(false);
  await button(page, t('delete')).tap();
  await expect(shown(page, t('auth:accountDeleted'))).toBeVisible();
  expect(await rowsOf('profiles', { id: teacher.id })).toEqual([]);
  expect(await rowsOf('students', { teacher_id: teacher.id })).toEqual([]);
  expect(await rowsOf('sessions', { teacher_id: teacher.id })).toEqual([]);

  await syncNow(otherPhone);
  for (const phone of [page, otherPhone]) {
    await expect(button(phone, t('auth:continueWithEmail'))).toBeVisible();
    for (const trace of [students[0].name, teacher.id, teacher.email])
      await expectOnDevice(phone, trace, false);
  }
});

test('a deleted parent takes their link and comments, and the child’s sessions stay', async ({ page, t }) => {
  const { parent, child, sessions } = await linkedParent();
  const ofChild = { student_id: child.id };
  await parent.client
    .from('comments')
    .insert({
      id: crypto.randomUUID(),
      ...ofChild,
      session_id: sessions[0].id,
      author_id: parent.id,
      body: 'جزاك الله خيرًا',
    })
    .throwOnError();
  await openAccount(page, t, parent);

  const confirmation = await openDeletion(page, t);
  await expect(page.getByTestId('lost-links')).toHaveText('1');
  await expect(page.getByTestId('lost-comments')).toHaveText('1');
  await confirmation.fill(t('settings:deletion.word'));
  await auditScreen(page, 'delete-parent');
  await button(page, t('delete')).tap();

  await expect(button(page, t('auth:continueWithEmail'))).toBeVisible();
  await expectOnDevice(page, child.name, false);
  expect(await rowsOf('parent_links', ofChild)).toEqual([]);
  expect(await rowsOf('comments', ofChild)).toEqual([]);
  expect(await rowsOf('sessions', ofChild)).toHaveLength(2);
});
