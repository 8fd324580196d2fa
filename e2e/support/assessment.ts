import { button, expect, field } from './app';

export async function openTrial(page, t, url = '/') {
  await page.goto(url);
  await button(page, t('auth:tryAssessment')).tap();
  await expect(page.getByTestId('setup')).toBeVisible();
}

/** In the open picker or drawer. */
export async function pickSurah(page, t, surah, search = String(surah)) {
  await field(page, t('assessment:surahs.search')).fill(search);
  await page.getByTestId(`surah-${surah}`).tap();
}

/** `picker` is an AyahPicker's test id, and `position` is like "2:17". */
export async function chooseAyah(page, t, picker, position) {
  const [surah, ayah] = position.split(':');
  const surahButton = page.getByTestId(`${picker}-surah`);
  if (!(await surahButton.textContent()).startsWith(`${surah} ·`)) {
    await surahButton.tap();
    await pickSurah(page, t, surah);
  }
  await page.getByTestId(`${picker}-ayah`).fill(ayah);
}

/** From Setup to the text. Whatever is not given keeps its default. */
export async function startAssessment(page, t, { type, from, to } = {}) {
  if (type) await page.getByRole('tab', { name: t(`assessment:setup.${type}`), exact: true }).tap();
  if (from) await chooseAyah(page, t, 'start', from);
  if (to) await chooseAyah(page, t, 'end', to);
  await button(page, t('assessment:setup.begin')).tap();
  await expect(page.getByTestId(/^word-\d/).first()).toBeVisible();
}

/** `word` is like "93-3-1". */
export async function markWord(page, t, word, type, note) {
  await page.getByTestId(`word-${word}`).tap();
  if (note) await field(page, t('assessment:mark.note')).fill(note);
  await page.getByTestId(`type-${type}`).tap();
  await expect(page.getByTestId(`type-${type}`)).toBeHidden();
}

export async function finish(page, t) {
  await button(page, t('assessment:tools.finish')).tap();
  await expect(page.getByTestId('result')).toBeVisible();
}

export async function finishAndSave(page, t, feedback) {
  await finish(page, t);
  if (feedback) await field(page, t('assessment:feedback.title')).fill(feedback);
  await button(page, t('save')).tap();
  await expect(page.getByTestId('result')).toBeHidden();
}

export const answer = (page, label) => button(page.getByTestId('dialog'), label).tap();

export const expectScore = (page, t, score, grade, testId = 'live-score') =>
  expect(page.getByTestId(testId)).toHaveAttribute(
    'aria-label',
    t('scoreAndGrade', { score, grade: t(`grade.${grade}`) }),
  );
