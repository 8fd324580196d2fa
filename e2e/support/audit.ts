import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './app';

const VIEWPORTS = {
  390: { width: 390, height: 844 },
  320: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
  // A browser's fontScale is always 1, so this width selects the narrow layout that a large font scale would.
  largest: { width: 348, height: 740 },
};
const LAYOUT_DELAY_MS = 400;

/** Runs in the page. react-native-web ignores maxFontSizeMultiplier, so this reads it from the React tree. */
function applyMaxFontScale() {
  for (const element of document.querySelectorAll('[style*="ReadexPro"]')) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    while (!fiber.memoizedProps.maxFontSizeMultiplier) fiber = fiber.return;
    element.style.setProperty('--max-font-scale', `${100 * fiber.memoizedProps.maxFontSizeMultiplier}%`);
  }
}

/** Selects the largest mushaf size and simulates the largest system font. Returns a function that reverts both. */
async function enlargeText(page) {
  const originalTextSize = await page.evaluate('settings.getState().textSize');
  await page.evaluate('settings.setState({ textSize: 5 })');
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.evaluate(applyMaxFontScale);
  const style = await page.addStyleTag({
    content: '[style*="ReadexPro"] { text-size-adjust: var(--max-font-scale) }',
  });
  return async () => {
    await style.evaluate((tag) => tag.remove());
    await page.evaluate(`settings.setState({ textSize: ${originalTextSize} })`);
  };
}

/** Runs in the page. Returns the words that wrap in their middle, email addresses excluded. */
function findSplitWords() {
  const splitWords = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (node.data.includes('@')) continue;
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\p{M}\p{N}]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lineTops = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
      if (lineTops.size > 1) splitWords.push(word);
    }
  }
  return splitWords;
}

async function checkAccessibility(page, name) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(serious, `accessibility of ${name}`).toEqual([]);
}

async function captureViewports(page, name, sizes) {
  const originalViewport = page.viewportSize();
  for (const size of sizes) {
    await page.setViewportSize(VIEWPORTS[size]);
    const restoreText = size === 'largest' ? await enlargeText(page) : null;
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({
      path: `.cache/results/screenshots/${size}/${name}-${test.info().project.name}.png`,
    });
    expect.soft(await page.evaluate(findSplitWords), `split words in ${name} at ${size}`).toEqual([]);
    await restoreText?.();
  }
  await page.setViewportSize(originalViewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** Runs axe on the current screen, then captures and checks it at each size listed in SCREENSHOTS. */
export async function auditScreen(page, name) {
  await checkAccessibility(page, name);
  if (process.env.SCREENSHOTS) await captureViewports(page, name, process.env.SCREENSHOTS.split(','));
}
