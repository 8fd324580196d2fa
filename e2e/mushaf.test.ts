import { wordAt } from '@/quran/words';
import { darkestAt } from '../dev/pixels';
import { button, expect, shown, test } from './support/app';
import { markWord, openTrial, pickSurah, startAssessment } from './support/assessment';
import { auditScreen } from './support/audit';
import { drift, finger, mushaf, offsetOf, photograph, rulesIn } from './support/mushaf';

const INK = 128;
const PAPER = 235;

const scrollTo = (page, top) =>
  mushaf(page).evaluate((scroller, to) => scroller.scrollTo({ y: to, animated: false }), top);

function placesWhere({ width, height }, holds) {
  const places = [];
  for (let y = 0; y < height; y++) for (let x = 0; x < width; x++) if (holds(x, y)) places.push({ x, y });
  return places;
}

const inkIn = (pixels) => placesWhere(pixels, (x, y) => darkestAt(pixels, x, y) < INK);

const expectInk = (element) =>
  expect.poll(async () => inkIn(await photograph(element)).length).toBeGreaterThan(30);

const wordsOnTop = (page) =>
  mushaf(page).evaluate((scroller) => {
    const { top } = scroller.getBoundingClientRect();
    return [...scroller.querySelectorAll('[data-testid^="word-"]')]
      .filter((word) => Math.abs(word.getBoundingClientRect().top - top) < 2)
      .map((word) => word.dataset.testid);
  });

const expectStill = async (page) => expect(await drift(page)).toBe(0);

async function chooseTextSize(page, t, size) {
  await button(page, t('assessment:tools.textSize')).tap();
  await page.getByRole('tab', { name: String(size), exact: true }).tap();
  await page.getByTestId('scrim').tap({ position: { x: 20, y: 20 } });
  await expect(page.getByTestId('scrim')).toBeHidden();
}

test('colours change no glyph and move none @ar', async ({ page, t }) => {
  await openTrial(page, t);
  await startAssessment(page, t, { from: '2:2', to: '2:7' });
  await expect
    .poll(async () => rulesIn(await photograph(mushaf(page))))
    .toEqual(['ghunna', 'idgham', 'ikhfa', 'madd']);
  const coloured = await photograph(mushaf(page));

  await page.getByRole('switch', { name: t('mushaf:tajweedColors') }).tap();
  await expect.poll(async () => rulesIn(await photograph(mushaf(page)))).toEqual([]);
  const plain = await photograph(mushaf(page));

  const onBarePaper = (one, other) => inkIn(one).filter(({ x, y }) => darkestAt(other, x, y) > PAPER);
  expect(inkIn(plain).length).toBeGreaterThan(5000);
  expect([...onBarePaper(coloured, plain), ...onBarePaper(plain, coloured)]).toEqual([]);
});

test('keeps the place through sizes and widths, and clips nothing at the largest on the narrowest @en', async ({
  page,
  t,
}) => {
  await openTrial(page, t);
  await startAssessment(page, t, { from: '2:1', to: '2:285' });
  await scrollTo(page, 60 * 300);
  await expect.poll(() => wordsOnTop(page)).not.toEqual([]);
  const [word] = await wordsOnTop(page);

  for (const change of [
    () => chooseTextSize(page, t, 1),
    () => page.setViewportSize({ width: 820, height: 1180 }),
    () => chooseTextSize(page, t, 5),
    () => page.setViewportSize({ width: 320, height: 568 }),
  ]) {
    const before = await offsetOf(page);
    await change();
    await expect.poll(() => offsetOf(page)).not.toBe(before);
    await expect.poll(() => wordsOnTop(page)).toContain(word);
    await expectInk(page.getByTestId(word));
  }

  // Ink that is cut off reaches the side of the page, or the edge of its row, where canvases meet.
  const { height: rowHeight } = await page.getByTestId(word).boundingBox();
  const ink = inkIn(await photograph(mushaf(page)));
  expect(ink.filter(({ x, y }) => x < 4 || x >= 316 || (y + 1) % rowHeight < 2)).toEqual([]);
});

test('auto-scroll stops under a finger and a sheet, goes on from there, and says when it ends @ar', async ({
  page,
  t,
}) => {
  await openTrial(page, t);
  await startAssessment(page, t, { from: '67:1', to: '67:31' });
  await button(page, t('assessment:tools.startScroll')).tap();
  await page.getByRole('slider').tap();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '3');
  await expect.poll(() => offsetOf(page)).toBeGreaterThan(2);
  const steps = await mushaf(page).evaluateHandle((scroller) => {
    const offsets = [];
    scroller.addEventListener('scroll', () => offsets.push(scroller.scrollTop));
    return offsets;
  });
  const expectMoving = async () =>
    expect.poll(() => offsetOf(page)).toBeGreaterThan((await offsetOf(page)) + 2);

  const touch = await finger(page);
  const heading = await page.getByTestId('surah-heading-67').boundingBox();
  const onBasmala = { x: 195, y: heading.y + 2 * heading.height - 24 };
  await touch.down(onBasmala);
  await expectStill(page);
  await touch.cancel();
  await expectMoving();

  const word = await page.getByTestId('word-67-3-1').boundingBox();
  await page.touchscreen.tap(word.x + word.width / 2, word.y + word.height / 4);
  await expect(page.getByTestId('type-tajweed')).toBeVisible();
  await expectStill(page);
  await page.getByTestId('type-tajweed').tap();
  await expect(page.getByTestId('mark-67-3-1')).toBeVisible();
  await expectMoving();
  const offsets = await steps.jsonValue();
  expect(offsets.slice(1).filter((offset, n) => offset < offsets[n] || offset > offsets[n] + 4)).toEqual([]);

  await scrollTo(page, 1e6);
  await expect(page.getByTestId('toast')).toContainText(t('mushaf:endOfPassage'));
  await expect(button(page, t('assessment:tools.startScroll'))).toBeVisible();
  await expect(page.getByTestId('ayah-67-31')).toBeInViewport({ ratio: 1 });
});

test('lands on a short last surah, and lifts a low word above its sheet', async ({ page, t }) => {
  await openTrial(page, t);
  await startAssessment(page, t, { from: '105:1', to: '114:6' });
  const low = page.getByTestId('word-106-2-0');
  await low.tap();
  await expect(async () => {
    const { y, height } = await low.boundingBox();
    expect(y + height).toBeLessThan(
      (await page.getByRole('dialog').getByRole('textbox').boundingBox()).y - 80,
    );
  }).toPass();
  await page.getByTestId('type-hesitation').tap();
  await expect(low).toHaveAccessibleName(new RegExp(t('errorType.hesitation')));

  await button(page, t('assessment:surahs.title')).tap();
  await pickSurah(page, t, 114);
  await expect(page.getByTestId('surah-drawer')).toBeHidden();
  expect((await page.getByTestId('surah-heading-114').boundingBox()).y).toBe(
    (await mushaf(page).boundingBox()).y,
  );
  await expectInk(page.getByTestId('word-114-6-0'));
});

test('waits for its engine, and retries a failed download', async ({ page, t }) => {
  const download = new Promise((resolve) => void page.route('**/canvaskit*.wasm', resolve, { times: 1 }));
  await openTrial(page, t);
  await button(page, t('assessment:setup.begin')).tap();
  await expect(page.getByRole('progressbar', { name: t('mushaf:opening') })).toBeVisible();
  await auditScreen(page, 'mushaf-loading');

  await (await download).abort();
  await expect(shown(page, t('mushaf:failed.title'))).toBeVisible();
  await auditScreen(page, 'mushaf-failed');
  await button(page, t('retry')).tap();
  await expectInk(page.getByTestId('word-93-1-0'));
});

test('opens with the network off, once the app has loaded @en', async ({ page, t, context }) => {
  await page.goto('/', { waitUntil: 'networkidle' });
  // The font is fetched for plain text first, and for Skia last of all.
  await expect
    .poll(() =>
      page.evaluate(
        () => performance.getEntriesByType('resource').filter(({ name }) => name.includes('qaloon')).length,
      ),
    )
    .toBe(2);
  await context.setOffline(true);

  await button(page, t('auth:tryAssessment')).tap();
  await expect(shown(page, wordAt({ surah: 93, ayah: 1, wordIndex: 0 }).text)).toHaveCSS(
    'font-family',
    'Qaloon',
  );
  await startAssessment(page, t);
  await expectInk(page.getByTestId('word-93-3-1'));
  await markWord(page, t, '93-3-1', 'wrong_word');
  await expect(page.getByTestId('mark-93-3-1')).toBeVisible();
});
