import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './app';

const SIZES = {
  390: { width: 390, height: 844 },
  320: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
};
const SETTLE_MS = 400;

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
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({
      path: `.cache/results/screenshots/${size}/${name}-${test.info().project.name}.png`,
    });
  }
  await page.setViewportSize(before);
  await page.waitForTimeout(SETTLE_MS);
}
