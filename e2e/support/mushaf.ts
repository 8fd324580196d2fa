import { tajweedColors } from '@/lib/theme/tokens';
import { decodePixels } from '../../dev/pixels';

export const mushaf = (page) => page.getByTestId('mushaf');
export const offsetOf = (page) => mushaf(page).evaluate((scroller) => scroller.scrollTop);
export const photograph = async (element) => decodePixels(await element.screenshot());

/** The browser shows a canvas's colours a little stronger than they are, so each pixel goes to the nearest. */
export function rulesIn({ data }) {
  const rules = new Set();
  for (let at = 0; at < data.length; at += 4) {
    const pixel = [data[at], data[at + 1], data[at + 2]];
    if (Math.min(...pixel) > 60 || Math.max(...pixel) - Math.min(...pixel) < 90) continue;
    const distance = ([, hex]) =>
      Math.hypot(...pixel.map((it, n) => it - Buffer.from(hex.slice(1), 'hex')[n]));
    rules.add(Object.entries(tajweedColors).sort((a, b) => distance(a) - distance(b))[0][0]);
  }
  return [...rules].sort();
}

/** How far the text moves in forty frames. A busy machine may draw none in a given time. */
export const drift = (page) =>
  mushaf(page).evaluate(async (scroller) => {
    const offsets = [];
    while (offsets.length < 45)
      offsets.push(await new Promise(requestAnimationFrame).then(() => scroller.scrollTop));
    return offsets.at(-1) - offsets[5];
  });

export async function finger(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type) => (point) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: point ? [point] : [] });
  return {
    down: send('touchStart'),
    move: send('touchMove'),
    up: send('touchEnd'),
    cancel: send('touchCancel'),
  };
}
