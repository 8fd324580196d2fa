import { createAccount } from '../../dev/logins';
import { loadSampleClass } from '../../dev/sample-data';
import { button, expect, field } from './app';

export const studentRow = (page, name) =>
  page.getByTestId('student-row').filter({ hasText: name, visible: true });

/** Newest first, until the list has been scrolled or a row added: then it reuses its rows in any order. */
export const sessionRows = (page) => page.getByTestId('session-row').filter({ visible: true });

export const goBack = (page, t) => button(page, t('back')).tap();

export const openTab = (page, t, name) => page.getByRole('tab', { name: t(`students:tabs.${name}`) }).tap();

export const openSessionTab = (page, t, name) =>
  page.getByRole('tab', { name: t(`sessions:tabs.${name}`) }).tap();

/** From the roster to the new student's screen. */
export async function addStudent(page, t, name) {
  await page.getByTestId('add-student').tap();
  await field(page, t('students:profile.name')).fill(name);
  await button(page, t('save')).tap();
  await expect(page.getByTestId('student-detail')).toBeVisible();
}

export async function openStudent(page, name) {
  await studentRow(page, name).getByRole('button').first().tap();
  await expect(page.getByTestId('student-detail')).toBeVisible();
}

export const assessFromRoster = (page, t, name) =>
  button(page, t('students:assess', { name }))
    .or(button(page, t('students:resume', { name })))
    .tap();

export async function openSession(page, index = 0) {
  await sessionRows(page).nth(index).tap();
  await expect(page.getByTestId('session-detail')).toBeVisible();
}

/** A teacher on the server, with a class in the language of the run. */
export async function sampleTeacher(locale, size) {
  const language = locale.slice(0, 2);
  const teacher = await createAccount({ role: 'teacher', language });
  return { teacher, ...(await loadSampleClass(teacher.id, { ...size, language })) };
}
