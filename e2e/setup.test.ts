import { button, expect, field, shown, test } from './support/app';
import { chooseAyah, openTrial, pickSurah } from './support/assessment';
import { auditScreen } from './support/audit';

const baqarah = () => (test.info().project.name === 'ar' ? 'البقرة' : 'Al-Baqarah');

test('acceptance 03: 2:300–2:5 gets inline errors, and Start stays disabled', async ({ page, t }) => {
  await openTrial(page, t);
  const start = button(page, t('assessment:setup.begin'));
  await expect(start).toBeEnabled();
  await auditScreen(page, 'setup');

  await chooseAyah(page, t, 'start', '2:300');
  await chooseAyah(page, t, 'end', '2:5');
  const outside = t('assessment:problem.ayahOutsideSurah', { surah: baqarah(), ayahCount: 285 });
  await expect(page.getByTestId('setup').getByRole('alert')).toHaveText([
    outside,
    t('assessment:problem.startAfterEnd'),
  ]);
  await expect(start).toBeDisabled();
  await auditScreen(page, 'setup-refused');

  // Typed digit by digit, the start passes through 3 and 30, and the chosen end is still 5 afterwards.
  await page.getByTestId('start-ayah').clear();
  await page.getByTestId('start-ayah').pressSequentially('300');
  await expect(page.getByTestId('end-ayah')).toHaveValue('5');
  await expect(start).toBeDisabled();

  await page.getByTestId('start-ayah').fill(' ٣ ');
  await expect(page.getByTestId('setup').getByRole('alert')).toHaveCount(0);
  await expect(start).toBeEnabled();
});

test('a passage is chosen by search, carried ends and one-tap ends', async ({ page, t }) => {
  await openTrial(page, t);
  const summary = page.getByTestId('range-summary');
  const endAyah = page.getByTestId('end-ayah');
  await expect(summary).toContainText(`${t('ayahs', { count: 11 })} · ${t('words', { count: 40 })}`);

  await page.getByTestId('start-surah').tap();
  await expect(page.getByTestId('surah-93')).toBeInViewport();
  await auditScreen(page, 'surah-picker');
  await field(page, t('assessment:surahs.search')).fill('xxx');
  await expect(shown(page, t('assessment:surahs.none'))).toBeVisible();
  await auditScreen(page, 'surah-picker-empty');
  await pickSurah(page, t, 2, 'البقره');
  await expect(page.getByTestId('end-surah')).toContainText(baqarah());

  await page.getByTestId('start-ayah').fill('٢٠');
  await expect(endAyah).toHaveValue('21');
  for (const [end, ayah] of [
    ['page', '23'],
    ['thumn', '24'],
    ['surah', '285'],
  ]) {
    const chip = page.getByRole('radio', { name: t(`assessment:setup.ends.${end}`) });
    await chip.tap();
    await expect(endAyah).toHaveValue(ayah);
    await expect(chip).toBeChecked();
  }

  await endAyah.fill('286');
  await expect(page.getByTestId('end').getByRole('alert')).toContainText('285');
  await chooseAyah(page, t, 'end', '12:1');
  await expect(
    shown(page, t('assessment:problem.tooManySurahs', { limit: 10, surahCount: 11 })),
  ).toBeVisible();
  await expect(button(page, t('assessment:setup.begin'))).toBeDisabled();

  await chooseAyah(page, t, 'start', '67:31');
  await expect(summary).toContainText(t('ayahs', { count: 1 }));
});
