import { button, expect, field, test } from './support/app';
import {
  answer,
  expectScore,
  finish,
  markWord,
  openTrial,
  pickSurah,
  startAssessment,
} from './support/assessment';
import { auditScreen } from './support/audit';
import { drift, finger, mushaf, offsetOf, photograph, rulesIn } from './support/mushaf';

const marks = (page) => page.getByTestId(/^mark-\d/);
const inksOnScreen = async (page) => rulesIn(await photograph(mushaf(page)));
const tool = (page, t, name) => button(page.getByTestId('toolbar'), t(`assessment:${name}`));

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('acceptance 04: one forgetting and two tajweed marks on 40 words score 75, with no server or network', async ({
  page,
  context,
  t,
}) => {
  await openTrial(page, t, process.env.APP_WITHOUT_SERVER_URL);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await startAssessment(page, t);
  await expect(page.getByTestId(/^word-\d/)).toHaveCount(40);
  await expectScore(page, t, 100, 'excellent');

  await markWord(page, t, '93-6-2', 'forgetting', 'وقف هنا');
  await markWord(page, t, '93-3-1', 'tajweed');
  await markWord(page, t, '93-8-1', 'tajweed');
  await expectScore(page, t, 75, 'good');
  await auditScreen(page, 'assessment');

  await finish(page, t);
  await expectScore(page, t, 75, 'good', 'result-score');
  await expect(page.getByTestId('word-count')).toHaveText('40');
  await expect(page.getByTestId(/^count-/)).toHaveText(['1', '0', '2', '0']);
  await auditScreen(page, 'result-trial');

  await page.getByTestId('mark-list').evaluate((list) => list.firstElementChild.scrollBy(0, 1000));
  await auditScreen(page, 'result-marks');
  await page.getByTestId('marked-93-6-2').tap();
  await expect(field(page, t('assessment:mark.note'))).toHaveValue('وقف هنا');
  await page.getByTestId('type-hesitation').tap();
  await finish(page, t);
  await expectScore(page, t, 84, 'very_good', 'result-score');
  await button(page, t('done')).tap();
  await button(page, t('auth:tryAssessment')).tap();
  await expect(page.getByTestId('setup')).toBeVisible();
  await expect(page.getByTestId('draft-card')).toHaveCount(0);
});

test('acceptance 05: marking a word again replaces its mark and keeps the note', async ({ page, t }) => {
  await openTrial(page, t);
  await startAssessment(page, t);
  const word = page.getByTestId('word-93-3-1');
  const note = field(page, t('assessment:mark.note'));
  await markWord(page, t, '93-3-1', 'tajweed', 'الشدّة');
  await expectScore(page, t, 94, 'excellent');
  await markWord(page, t, '93-3-1', 'forgetting');
  await expectScore(page, t, 88, 'very_good');
  await expect(marks(page)).toHaveCount(1);
  await expect(word).toHaveAccessibleName(new RegExp(t('errorType.forgetting')));

  const touch = await finger(page);
  await touch.down(await centreOf(word));
  await expect(note).toHaveValue('الشدّة');
  await touch.up();
  await auditScreen(page, 'mark-sheet-edit');
  await button(page, t('assessment:mark.remove')).tap();
  await expect(marks(page)).toHaveCount(0);

  const undo = tool(page, t, 'tools.undo');
  await undo.tap();
  await expectScore(page, t, 88, 'very_good');
  await undo.tap();
  await expectScore(page, t, 94, 'excellent');
  await undo.tap();
  await expect(page.getByTestId('dialog')).toContainText('الشدّة');
  await answer(page, t('assessment:tools.undo'));
  await expectScore(page, t, 100, 'excellent');
  await expect(undo).toBeDisabled();
});

test('acceptance 12: with tajweed colours off the text has one colour, also after a reload', async ({
  page,
  t,
}) => {
  await openTrial(page, t);
  await startAssessment(page, t, { from: '2:5', to: '2:16' });
  const toggle = page.getByRole('switch', { name: t('mushaf:tajweedColors') });
  await expect.poll(() => inksOnScreen(page)).toEqual(['ghunna', 'idgham', 'ikhfa', 'madd']);
  await toggle.tap();
  await expect.poll(() => inksOnScreen(page)).toEqual([]);

  await button(page, t('close')).tap();
  await answer(page, t('assessment:leave.keep'));
  await expect(page.getByTestId('assessment')).toBeHidden();
  await page.reload();
  await answer(page, t('assessment:draft.resume'));
  await expect(page.getByTestId('word-2-5-0')).toBeVisible();
  await expect(toggle).not.toBeChecked();
  expect(await inksOnScreen(page)).toEqual([]);
  await toggle.tap();
  await expect.poll(() => inksOnScreen(page)).toHaveLength(4);
});

test('the word stays above its sheet, and a typed note is not lost', async ({ page, t }) => {
  await openTrial(page, t);
  await startAssessment(page, t);
  const word = page.getByTestId('word-93-11-3');
  const note = field(page, t('assessment:mark.note'));
  const tapOutside = () => page.getByTestId('scrim').tap({ position: { x: 100, y: 20 } });
  await word.tap();
  await expect(page.getByTestId('type-hesitation')).toBeInViewport({ ratio: 1 });
  await expect.poll(async () => (await centreOf(note)).y - (await centreOf(word)).y).toBeGreaterThan(130);
  await auditScreen(page, 'mark-sheet');

  await note.fill('x'.repeat(501));
  await expect(page.getByTestId('type-tajweed')).toBeDisabled();
  await note.fill('first');
  await tapOutside();
  await answer(page, t('unsaved.stay'));
  await page.getByTestId('type-tajweed').tap();

  await word.tap();
  await expect(note).toHaveValue('first');
  await note.fill('second');
  await tapOutside();
  await word.tap();
  await expect(note).toHaveValue('second');
});

test('a marked word stays above its edit sheet on the smallest screen @en', async ({ page, t }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openTrial(page, t);
  await startAssessment(page, t);
  await markWord(page, t, '93-3-1', 'tajweed');

  await page.getByTestId('word-93-3-1').tap();
  await expect(button(page, t('assessment:mark.remove'))).toBeInViewport({ ratio: 1 });

  await expect(async () => {
    const wordBox = await page.getByTestId('selected-word').boundingBox();
    const sheetBox = await page.getByTestId('sheet-handle').boundingBox();
    expect(wordBox.y + wordBox.height).toBeLessThanOrEqual(sheetBox.y);
  }).toPass({ timeout: 10_000 });
  await expect(page.getByTestId('selected-word')).toBeInViewport({ ratio: 1 });
});

test('"End here" shrinks the passage, and says which marks it drops', async ({ page, t }) => {
  await openTrial(page, t);
  await startAssessment(page, t);
  await markWord(page, t, '93-3-1', 'forgetting');
  await markWord(page, t, '93-8-1', 'tajweed');
  await page.getByTestId('ayah-93-5').tap();
  await expect(page.getByTestId('dialog')).toContainText(t('assessment:endHere.drops', { count: 1 }));
  await auditScreen(page, 'end-here');
  await answer(page, t('assessment:endHere.action'));
  await expect(page.getByTestId(/^word-\d/)).toHaveCount(18);
  await expectScore(page, t, 72, 'good');

  await tool(page, t, 'tools.undo').tap();
  await expect(marks(page)).toHaveCount(2);
  await expectScore(page, t, 81, 'very_good');
});

test('the drawer opens beside its button, jumps, extends and replaces', async ({ page, t }) => {
  await openTrial(page, t);
  await startAssessment(page, t);
  const drawer = page.getByTestId('surah-drawer');
  const opener = tool(page, t, 'surahs.title');
  const onRight = test.info().project.name === 'ar';
  expect((await centreOf(opener)).x > 195).toBe(onRight);

  await opener.tap();
  await expect(page.getByTestId('surah-93')).toBeInViewport({ ratio: 1 });
  await expect.poll(async () => (await drawer.boundingBox()).x).toBe(onRight ? 56 : 0);
  await pickSurah(page, t, 2, 'baqara');
  await page.getByTestId('dialog').getByRole('button').first().tap();
  await markWord(page, t, '2-1-1', 'tajweed');

  await opener.tap();
  await page.getByTestId('surah-5').tap();
  await auditScreen(page, 'extend-passage');
  await answer(page, t('assessment:surahs.extend'));
  await expect(page.getByTestId('word-5-1-0')).toBeInViewport();

  await opener.tap();
  await page.getByTestId('surah-2').scrollIntoViewIfNeeded();
  await expect(page.getByTestId('surah-2')).toHaveAccessibleName(new RegExp(t('mistakes', { count: 1 })));
  await auditScreen(page, 'surah-drawer');
  await pickSurah(page, t, 36, 'yaseen');
  await expect(page.getByTestId('dialog')).toContainText(t('assessment:surahs.finishFirst'));
  await answer(page, t('close'));
  await pickSurah(page, t, 3, '٣');
  await expect(page.getByTestId('word-3-1-0')).toBeInViewport();
  await expect(drawer).toHaveCount(0);

  await finish(page, t);
  await button(page, t('back')).tap();
  await expect(page.getByTestId('word-3-1-0')).toBeInViewport();
});

test('auto-scroll follows its slider and waits under whatever covers it, with the screen awake', async ({
  page,
  t,
}) => {
  await page.addInitScript(() => {
    window.wakeLocks = 0;
    navigator.wakeLock.request = async () => (window.wakeLocks++, { release: () => window.wakeLocks-- });
  });
  const expectAwake = (count) => expect.poll(() => page.evaluate('wakeLocks')).toBe(count);
  await openTrial(page, t);
  await expectAwake(0);
  await startAssessment(page, t, { from: '2:1', to: '2:285' });
  await expectAwake(1);
  await tool(page, t, 'tools.startScroll').tap();

  const slider = page.getByRole('slider');
  const { x, y, width, height } = await slider.boundingBox();
  const along = (part) => ({
    x: x + 16 + (width - 32) * (test.info().project.name === 'ar' ? 1 - part : part),
    y: y + height / 2,
  });
  const touch = await finger(page);
  await touch.down(along(0));
  await expect(slider).toHaveAttribute('aria-valuenow', '1');
  for (const part of [0.3, 0.6, 1]) {
    await touch.move(along(part));
    await expect
      .poll(async () => Math.abs((await centreOf(page.getByTestId('speed-thumb'))).x - along(part).x))
      .toBeLessThan(2);
  }
  await touch.up();
  await expect(slider).toHaveAttribute('aria-valuenow', '5');
  await auditScreen(page, 'auto-scroll');

  for (const [name, opener, closer] of [
    ['text-size', tool(page, t, 'tools.textSize'), button(page, t('done'))],
    ['session-note', tool(page, t, 'sessionNote.title'), button(page, t('done'))],
    ['leave-assessment', button(page, t('close')), button(page, t('assessment:leave.stay'))],
    [null, tool(page, t, 'surahs.title'), button(page.getByTestId('surah-drawer'), t('close'))],
  ]) {
    await expect.poll(() => drift(page)).toBeGreaterThan(0);
    await opener.tap();
    await expect(closer).toBeInViewport({ ratio: 1 });
    expect(await drift(page)).toBe(0);
    if (name) await auditScreen(page, name);
    await closer.tap();
  }

  await finish(page, t);
  await expectAwake(0);
  await button(page, t('back')).tap();
  await expectAwake(1);
  await tool(page, t, 'tools.stopScroll').tap();
  await expect.poll(() => drift(page)).toBe(0);
  expect(await offsetOf(page)).toBeGreaterThan(0);
});
