import { subDays } from 'date-fns';
import { createAccount } from '../dev/logins';
import { loadSampleClass } from '../dev/sample-data';
import { addStudent, markRow, saveSession } from '../supabase/tests/records';
import { openAccount, syncNow } from './support/accounts';
import { button, expect, shown, test } from './support/app';
import { auditScreen } from './support/audit';
import { goBack, openStudent, openTab } from './support/students';

const ago = (days) => subDays(new Date(), days).toISOString();
const marksOf = (surah, ...types) => types.map((type, index) => markRow({ surah, ayah: index + 1, type }));

async function openProgress(page, t, teacher, student) {
  await openAccount(page, t, teacher);
  await openStudent(page, student.name);
  await openTab(page, t, 'progress');
}

test('acceptance 11: three sessions give three points, and bars that match the marks', async ({
  page,
  t,
  locale,
}) => {
  const teacher = await createAccount({ role: 'teacher', language: locale.slice(0, 2) });
  const student = await addStudent(teacher);
  const dots = page.getByTestId('score-chart').locator('circle');
  await openProgress(page, t, teacher, student);
  await expect(shown(page, t('progress:empty.title'))).toBeVisible();
  await auditScreen(page, 'progress-empty');

  const first = { type: 'memorization', score: 75, grade: 'good', created_at: ago(20) };
  await saveSession(teacher, student.id, first, marksOf(93, 'forgetting', 'tajweed', 'tajweed'));
  await syncNow(page);
  await expect(dots).toHaveCount(1);
  await auditScreen(page, 'progress-one');

  const overTwoSurahs = {
    end_surah: 94,
    end_ayah: 8,
    ayah_count: 19,
    word_count: 67,
    score: 98,
    created_at: ago(5),
  };
  await saveSession(teacher, student.id, overTwoSurahs, marksOf(94, 'hesitation'));
  await saveSession(teacher, student.id, { score: 94 }, marksOf(93, 'tajweed'));
  await syncNow(page);
  await expect(dots).toHaveCount(3);
  for (const [type, count] of Object.entries({ forgetting: 1, wrong_word: 0, tajweed: 3, hesitation: 1 })) {
    const bar = page.getByTestId(`error-bar-${type}`);
    await expect(bar).toHaveText(`${t(`errorType.${type}`)}${count}`);
    const widthOf = async (index) => Number(await bar.locator('rect').nth(index).getAttribute('width'));
    await expect.poll(async () => (await widthOf(1)) / (await widthOf(0))).toBeCloseTo(count / 3);
  }
  await expect(page.getByTestId('weakest-surah')).toContainText(t('progress:rate', { rate: 0.13 }));
  await expect(page.getByTestId('strongest-surah')).toContainText(t('progress:rate', { rate: 0.12 }));
  await auditScreen(page, 'progress-three');

  const { x, y } = await dots.first().boundingBox();
  await page.touchscreen.tap(x + 6, y + 6);
  await expect(page.getByTestId('session-detail')).toContainText('75');
  await goBack(page, t);

  await page.getByRole('radio', { name: t('sessionType.review') }).tap();
  await expect(dots).toHaveCount(2);

  await page.getByTestId('strongest-surah').scrollIntoViewIfNeeded();
  await auditScreen(page, 'progress-surahs');
  await page.getByTestId('weakest-surah').tap();
  await expect(page.getByRole('tab', { name: t('sessionType.review'), selected: true })).toBeVisible();
  await expect(shown(page, t('words', { count: 27 }))).toBeVisible();
});

test('400 sessions are charted a page at a time, over their whole trend', async ({ page, t, locale }) => {
  const language = locale.slice(0, 2);
  const teacher = await createAccount({ role: 'teacher', language });
  const { students, sessions } = await loadSampleClass(teacher.id, {
    students: 1,
    sessionsPerStudent: 400,
    language,
  });
  const lastPoint = page.getByTestId('score-point').last();
  await openProgress(page, t, teacher, students[0]);
  await expect(shown(page, '391–\u2060400')).toBeVisible();
  await expect(lastPoint).toHaveAccessibleName(new RegExp(` ${sessions[399].score}$`));

  await button(page, t('progress:earlier')).tap();
  await expect(shown(page, '381–\u2060390')).toBeVisible();
  await expect(lastPoint).toHaveAccessibleName(new RegExp(` ${sessions[389].score}$`));
  await auditScreen(page, 'progress-long');
});
