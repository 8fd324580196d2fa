import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './app';

const SIZES = {
  390: { width: 390, height: 844 },
  320: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
  largest: { width: 360, height: 740 },
};
const SETTLE_MS = 400;

/** The mushaf's largest size, and the interface as a phone's largest font setting shows it. Returns the undo. */
async function enlargeText(page) {
  const before = await page.evaluate('settings.getState().textSize');
  await page.evaluate('settings.setState({ textSize: 5 })');
  const style = await page.addStyleTag({ content: '[style*="ReadexPro"] { text-size-adjust: 150% }' });
  return async () => {
    await style.evaluate((tag) => tag.remove());
    await page.evaluate(`settings.setState({ textSize: ${before} })`);
  };
}

/**
 * Marks a state worth looking at. axe checks it on every run, and it is photographed
 * at each of the sizes that SCREENSHOTS lists.
 */
export async function look(page, name) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(serious, `accessibility of ${name}`).toEqual([]);

  if (!process.env.SCREENSHOTS) return;
  const before = page.viewportSize();
  for (const size of process.env.SCREENSHOTS.split(',')) {
    await page.setViewportSize(SIZES[size]);
    const restoreText = size === 'largest' ? await enlargeText(page) : null;
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({
      path: `.cache/results/screenshots/${size}/${name}-${test.info().project.name}.png`,
    });
    await restoreText?.();
  }
  await page.setViewportSize(before);
  await page.waitForTimeout(SETTLE_MS);
}
