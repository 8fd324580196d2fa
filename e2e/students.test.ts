import { format, startOfToday, subDays, subMinutes } from 'date-fns';
import { createAccount } from '../dev/logins';
import { linkParent } from '../dev/sample-data';
import { openAccount, openAs, syncNow } from './support/accounts';
import { button, expect, field, shown, test } from './support/app';
import { answer, chooseAyah } from './support/assessment';
import { auditScreen } from './support/audit';
import {
  addStudent,
  goBack,
  openStudent,
  openTab,
  sampleTeacher,
  sessionRows,
  studentRow,
} from './support/students';

const HOSTILE = `<b>"Ali"</b> 100% a_b '); --{{x}} $t(save) 🌙 علي`;
const LONGEST = 'عبد الرحمن بن عبد السلام بن محمد الأمين الطرابلسي الزليتني';

const serverStudents = async ({ client }) => (await client.from('students').select().throwOnError()).data;

test('acceptance 02: a new student appears at 1:1 with no score', async ({ page, t }) => {
  const teacher = await openAs(page, t, 'teacher');
  await expect(shown(page, t('students:empty.title'))).toBeVisible();
  await auditScreen(page, 'roster-empty');

  await button(page.getByTestId('roster'), t('students:add')).tap();
  const name = field(page, t('students:profile.name'));
  await expect(page.getByRole('dialog').getByRole('textbox')).toHaveCount(1);
  await name.fill('   ');
  await button(page, t('save')).tap();
  await expect(shown(page, t('students:profile.nameMissing'))).toBeVisible();
  await auditScreen(page, 'add-student');
  await name.fill(' Sample Student A ');
  await button(page, t('save')).evaluate((save) => [save.click(), save.click()]);

  await expect(page.getByTestId('student-detail')).toContainText('Sample Student A');
  await expect(shown(page, t('students:history.empty'))).toBeVisible();
  await auditScreen(page, 'history-empty');
  await goBack(page, t);
  const row = studentRow(page, 'Sample Student A');
  await expect(row).toHaveCount(1);
  await expect(row).toContainText('1:1');
  await expect(row).toContainText(t('students:notHeardYet'));
  await expect(row.getByTestId('last-score')).toHaveCount(0);
  await expect
    .poll(() => serverStudents(teacher))
    .toMatchObject([{ name: 'Sample Student A', current_surah: 1, current_ayah: 1 }]);
});

test('a class is added offline in one sitting, and found by any usual spelling', async ({
  page,
  context,
  t,
}) => {
  const teacher = await openAs(page, t, 'teacher');
  await addStudent(page, t, HOSTILE);
  await expect(page.getByRole('heading', { name: HOSTILE, exact: true })).toBeVisible();
  await button(page, t('students:more')).tap();
  await button(page, t('students:remove.action')).tap();
  await expect(page.getByTestId('dialog')).toContainText(HOSTILE);
  await answer(page, t('cancel'));
  await goBack(page, t);
  await context.setOffline(true);

  await button(page, t('students:add')).tap();
  const name = field(page, t('students:profile.name'));
  await name.fill('أَحْمَد سالم');
  await button(page, t('students:addAnother')).tap();
  for (const next of ['فاطمة', LONGEST]) {
    await expect(name).toHaveValue('');
    await expect(name).toBeFocused();
    await page.keyboard.insertText(next);
    await page.keyboard.press('Enter');
  }
  await expect(page.getByRole('dialog')).toContainText(LONGEST);
  await expect(page.getByTestId('heard-today')).toContainText('4');
  await name.fill('فاطمه');
  await expect(shown(page, t('students:nameTaken'))).toBeVisible();
  await auditScreen(page, 'add-another-student');
  await name.clear();
  await button(page, t('done')).tap();
  await expect(studentRow(page)).toHaveCount(4);
  await auditScreen(page, 'roster-long-names-offline');

  const search = field(page, t('students:search'));
  const matches = { 'سالم احمد': 'أَحْمَد', '%': HOSTILE, فاطمه: 'فاطمة', _: HOSTILE, عبدالرحمن: LONGEST };
  for (const [typed, found] of Object.entries(matches)) {
    await search.fill(typed);
    await expect(studentRow(page, found)).toBeVisible();
    await expect(studentRow(page)).toHaveCount(1);
  }
  await search.fill('.*');
  await expect(shown(page, t('students:noMatch.title'))).toBeVisible();
  await expect(search).toBeFocused();
  await auditScreen(page, 'roster-no-match');
  await button(page, t('clearSearch')).tap();
  await expect(studentRow(page)).toHaveCount(4);

  await context.setOffline(false);
  await expect
    .poll(async () => (await serverStudents(teacher)).map((student) => student.name).sort())
    .toEqual([HOSTILE, 'أَحْمَد سالم', LONGEST, 'فاطمة']);
});

test('a profile keeps what is typed, refuses what is wrong and sends only what changed', async ({
  page,
  t,
  locale,
}) => {
  const { teacher, students } = await sampleTeacher(locale, { students: 1, sessionsPerStudent: 0 });
  const [{ id, name }] = students;
  const editElsewhere = (column, value) =>
    teacher.client
      .from('students')
      .update({ [column]: value, stamps: { [column]: Date.now() } })
      .eq('id', id)
      .throwOnError();
  const [year, halaqa, notes] = ['birthYear', 'halaqa', 'notes'].map((key) =>
    field(page, t(`students:profile.${key}`)),
  );
  await openAccount(page, t, teacher);
  await openStudent(page, name);
  await openTab(page, t, 'profile');
  await expect(year).toHaveValue(String(students[0].birth_year));
  await auditScreen(page, 'profile');

  await notes.fill(HOSTILE);
  await year.fill('15');
  await openTab(page, t, 'history');
  await goBack(page, t);
  await answer(page, t('unsaved.stay'));
  await openTab(page, t, 'profile');
  await editElsewhere('halaqa', 'Fajr');
  await syncNow(page);
  await expect(halaqa).toHaveValue('Fajr');
  await expect(notes).toHaveValue(HOSTILE);

  await chooseAyah(page, t, 'position', '2:286');
  await button(page, t('save')).tap();
  await expect(page.getByRole('alert').filter({ hasText: '285' })).toBeVisible();
  await expect(page.getByRole('alert').filter({ hasText: '1900' })).toBeVisible();
  await auditScreen(page, 'profile-errors');

  await year.fill('٢٠٠٥');
  await page.getByTestId('position-ayah').fill('٢٠');
  await editElsewhere('name', 'Renamed');
  await button(page, t('save')).tap();
  await expect(shown(page, '2:20')).toBeVisible();
  await expect(year).toHaveValue('2005');
  await expect
    .poll(() => serverStudents(teacher))
    .toMatchObject([
      {
        name: 'Renamed',
        halaqa: 'Fajr',
        notes: HOSTILE,
        birth_year: 2005,
        current_surah: 2,
        current_ayah: 20,
      },
    ]);
  await expect(field(page, t('students:profile.name'))).toHaveValue('Renamed');
  await goBack(page, t);
  await expect(studentRow(page, 'Renamed')).toContainText('2:20');
});

test('a deleted student leaves the open screens of a second phone and of a parent', async ({
  page,
  t,
  locale,
  anotherPhone,
}) => {
  const { teacher, students } = await sampleTeacher(locale, { students: 5, sessionsPerStudent: 6 });
  const [{ id, name }] = students;
  const parent = await createAccount({ role: 'parent', language: locale.slice(0, 2) });
  await linkParent(parent.id, id);
  const [second, home] = [await anotherPhone(), await anotherPhone()];
  await Promise.all([openAccount(page, t, teacher), openAccount(home, t, parent)]);
  await openAccount(second, t, teacher);
  await openStudent(second, name);

  await shown(home, name).tap();
  await expect(sessionRows(home)).toHaveCount(6);
  await auditScreen(home, 'history-parent');
  await openTab(home, t, 'profile');
  await expect(shown(home, students[0].halaqa)).toBeVisible();
  await expect(home.getByRole('textbox')).toHaveCount(0);
  await expect(home.getByRole('button')).toHaveAccessibleName(t('back'));
  await auditScreen(home, 'profile-parent');

  await expect(studentRow(page, name)).toContainText(t('yesterday'));
  await auditScreen(page, 'roster');
  await openStudent(page, name);
  await expect(sessionRows(page)).toHaveCount(6);
  await auditScreen(page, 'history');
  await button(page, t('students:more')).tap();
  await auditScreen(page, 'student-menu');
  await button(page, t('students:editProfile')).tap();
  await field(page, t('students:profile.halaqa')).fill('Never saved');
  await button(page, t('students:remove.action')).tap();
  await auditScreen(page, 'delete-student');
  await answer(page, t('students:remove.action'));
  await expect(studentRow(page)).toHaveCount(4);
  await expect(studentRow(page, name)).toHaveCount(0);

  await expect.poll(() => serverStudents(teacher)).toHaveLength(4);
  for (const phone of [second, home]) {
    await syncNow(phone);
    await expect(shown(phone, t('students:gone.title'))).toBeVisible();
    await expect(shown(phone, name)).toHaveCount(0);
  }
  await auditScreen(home, 'student-gone');
});

test('a class that has not arrived is not called empty, and can then be searched and scrolled @en', async ({
  page,
  t,
  locale,
}) => {
  const { teacher } = await sampleTeacher(locale, { students: 12, sessionsPerStudent: 90 });
  const serverAnswers = Promise.withResolvers();
  await page.route('**/rpc/pull_changes', (route) => serverAnswers.promise.then(() => route.continue()));
  await openAccount(page, t, teacher);
  await expect(page.getByRole('progressbar', { name: t('loading') })).toBeVisible();
  await auditScreen(page, 'roster-loading');
  await expect(shown(page, t('students:empty.title'))).toHaveCount(0);
  serverAnswers.resolve();
  await expect(page.getByTestId('heard-today')).toHaveText('0 of 12');

  // The list shrinks and grows faster than it can be drawn.
  const search = field(page, t('students:search'));
  await search.focus();
  for (const delay of [0, 10, 30, 60])
    for (const key of ['z', 'Backspace', 'y', 'Backspace']) await page.keyboard.press(key, { delay });
  await search.fill('zaynab');
  await openStudent(page, 'Zaynab');
  await goBack(page, t);
  await expect(search).toHaveValue('');

  async function scrollUntilInView(target) {
    await page.mouse.move(195, 500);
    await expect(async () => {
      await page.mouse.wheel(0, 5000);
      await expect(target).toBeInViewport({ ratio: 1, timeout: 300 });
    }).toPass({ intervals: [0], timeout: 40_000 });
  }

  const last = studentRow(page, 'Zaynab');
  await scrollUntilInView(last);
  await expect(async () => {
    const { y, height } = await last.boundingBox();
    expect(y + height).toBeLessThan((await button(page, t('students:add')).boundingBox()).y);
  }).toPass();

  await openStudent(page, 'Zaynab');
  const firstDay = format(subDays(Date.now(), 45), 'd MMM');
  await scrollUntilInView(
    sessionRows(page)
      .filter({ hasText: `· ${firstDay}` })
      .first(),
  );
});

test('"heard today" starts again at midnight @en', async ({ page, t, locale }) => {
  const { teacher, students } = await sampleTeacher(locale, { students: 2, sessionsPerStudent: 2 });
  await page.clock.install({ time: subMinutes(startOfToday(), 5) });
  await openAccount(page, t, teacher);
  await expect(page.getByTestId('heard-today')).toHaveText('2 of 2');
  await expect(studentRow(page, students[0].name)).toContainText('Today');
  await page.clock.fastForward('05:00');
  await expect(page.getByTestId('heard-today')).toHaveText('0 of 2');
  await expect(studentRow(page, students[0].name)).toContainText('Yesterday');
  await expect(shown(page, format(Date.now(), 'EEEE d MMMM'))).toBeVisible();
});
