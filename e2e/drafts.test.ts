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

/** Waits until SQLite's files hold the text and its transaction has ended, without the app's help. */
async function onDisk(page, text) {
  const read = () =>
    page.evaluate(async () => {
      async function contents(handle) {
        if (handle.kind === 'file') return (await handle.getFile()).text().catch(() => '-journal');
        return (await Array.fromAsync(handle.values(), contents)).join();
      }
      return contents(await navigator.storage.getDirectory());
    });
  await expect
    .poll(() => read().then((files) => files.includes(text) && !files.includes('-journal')))
    .toBe(true);
}

test('an assessment survives being killed at each step @ar', async ({ page, t }) => {
  async function killOnce(written) {
    await onDisk(page, written);
    await page.reload();
    await answer(page, t('assessment:draft.resume'));
  }
  await openTrial(page, t);
  await startAssessment(page, t, { from: '67:1', to: '69:52' });
  await button(page, t('assessment:surahs.title')).tap();
  await pickSurah(page, t, 69);
  await killOnce('"place":{"surah":69');
  await expect(page.getByTestId('word-69-2-1')).toBeInViewport();

  await page.getByTestId('word-69-2-1').tap();
  await field(page, t('assessment:mark.note')).fill('half a note');
  await killOnce('half a note');
  await expect(field(page, t('assessment:mark.note'))).toHaveValue('half a note');

  await page.getByTestId('type-forgetting').tap();
  await button(page, t('assessment:sessionNote.title')).tap();
  await field(page, t('assessment:sessionNote.title')).fill('tired today');
  await button(page, t('done')).tap();
  await finish(page, t);
  await field(page, t('assessment:feedback.title')).fill('well done');
  await killOnce('well done');
  await expect(page.getByTestId('mark-69-2-1')).toBeInViewport();
  await finish(page, t);
  await expect(field(page, t('assessment:feedback.title'))).toHaveValue('well done');
  await expect(field(page, t('assessment:sessionNote.title'))).toHaveValue('tired today');
});

test('leaving asks, a kept draft is offered, and a discarded one is gone', async ({ page, t }) => {
  const leave = async (choice) => {
    await button(page, t('close')).tap();
    await answer(page, t(`assessment:${choice}`));
  };
  await openTrial(page, t);
  await startAssessment(page, t);
  await markWord(page, t, '93-3-1', 'forgetting');
  await leave('leave.stay');
  await leave('leave.keep');
  await expect(page.getByTestId('assessment')).toBeHidden();

  await page.reload();
  await expect(page.getByTestId('dialog')).toContainText(t('mistakes', { count: 1 }));
  await auditScreen(page, 'resume-draft');
  await answer(page, t('assessment:draft.later'));
  await button(page, t('auth:tryAssessment')).tap();
  await expect(page.getByTestId('draft-card')).toBeVisible();
  await auditScreen(page, 'setup-with-draft');
  await button(page, t('assessment:setup.begin')).tap();
  await auditScreen(page, 'replace-draft');
  await answer(page, t('assessment:draft.resume'));
  await expectScore(page, t, 88, 'very_good');
  await leave('leave.keep');

  await button(page, t('auth:tryAssessment')).tap();
  await button(page, t('assessment:setup.begin')).tap();
  await answer(page, t('assessment:draft.replace'));
  await expectScore(page, t, 100, 'excellent');
  await finish(page, t);
  await button(page, t('assessment:result.discard')).tap();
  await auditScreen(page, 'discard-assessment');
  await answer(page, t('assessment:result.discard'));
  await expect(page.getByTestId('result')).toBeHidden();

  await openTrial(page, t);
  await expect(page.getByTestId('draft-card')).toHaveCount(0);
});
