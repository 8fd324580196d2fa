import { openAs } from './support/accounts';
import { button, expect, field, test } from './support/app';
import { expectScore, finish, finishAndSave, markWord, startAssessment } from './support/assessment';
import { auditScreen } from './support/audit';
import { addStudent, assessFromRoster, goBack, sessionRows, studentRow } from './support/students';

const NAME = 'Sample Student A';

// Whole, so that a time of day such as 12:20 is not taken for it.
const position = (text) => new RegExp(`(?<!\\d)${text}(?!\\d)`);

test('acceptance 06: a memorization ending at 2:20 moves the position at 80, and not at 40', async ({
  page,
  t,
}) => {
  const { client } = await openAs(page, t, 'teacher');
  await addStudent(page, t, NAME);
  const detail = page.getByTestId('student-detail');

  await button(page, t('students:newAssessment')).tap();
  await startAssessment(page, t, { from: '2:15', to: '2:20' });
  for (let word = 0; word < 10; word++) await markWord(page, t, `2-15-${word}`, 'forgetting');
  await markWord(page, t, '2-16-1', 'wrong_word');
  await finish(page, t);
  await expectScore(page, t, 40, 'repeat', 'result-score');
  await expect(page.getByTestId('outcome')).toContainText(position('1:1'));
  await auditScreen(page, 'result-repeat');
  await button(page, t('save')).tap();
  await expect(sessionRows(page)).toHaveCount(1);
  await expect(detail).toContainText(position('1:1'));

  // The failed passage comes again, with its mistakes outlined and not counted.
  await button(page, t('students:newAssessment')).tap();
  await page.getByRole('tab', { name: t('assessment:setup.memorization') }).tap();
  await expect(page.getByTestId('range-summary')).toContainText(t('assessment:setup.repeat'));
  await startAssessment(page, t);
  await expect(page.getByTestId(/^earlier-/)).toHaveCount(11);
  await expectScore(page, t, 100, 'excellent');
  for (const word of ['2-15-1', '2-16-4', '2-17-0']) await markWord(page, t, word, 'forgetting');
  await markWord(page, t, '2-17-1', 'tajweed');
  await auditScreen(page, 'assessment-earlier-mistakes');
  await finish(page, t);
  await expectScore(page, t, 80, 'very_good', 'result-score');
  await expect(page.getByTestId('outcome')).toContainText(position('2:20'));

  const feedback = field(page, t('assessment:feedback.title'));
  await feedback.fill('x'.repeat(2001));
  await expect(button(page, t('save'))).toBeDisabled();
  await feedback.fill('أحسنت');
  await auditScreen(page, 'result');
  await button(page, t('save')).evaluate((save) => [save.click(), save.click()]);
  await expect(sessionRows(page)).toHaveCount(2);
  await expect(detail).toContainText(position('2:20'));

  const onServer = async () => (await client.from('sessions').select('score, feedback').order('score')).data;
  await expect.poll(onServer).toEqual([
    { score: 40, feedback: null },
    { score: 80, feedback: 'أحسنت' },
  ]);
});

test('memorization then review, three marks each, take 20 taps from roster to roster @ar', async ({
  page,
  t,
}) => {
  await openAs(page, t, 'teacher');
  await addStudent(page, t, NAME);
  await goBack(page, t);
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('touchstart', () => window.taps++, true);
  });

  for (const type of ['memorization', 'review']) {
    await assessFromRoster(page, t, NAME);
    await expect(page.getByRole('tab', { selected: true })).toHaveText(t(`assessment:setup.${type}`));
    await startAssessment(page, t);
    for (const ayah of [1, 2, 3]) await markWord(page, t, `1-${ayah}-1`, 'tajweed');
    await finishAndSave(page, t);
    await expect(studentRow(page, NAME)).toContainText('1:7');
  }
  expect(await page.evaluate('taps')).toBe(20);
});
