import fc from 'fast-check';
import { wholeSurah } from '@/domain/range';
import { pageMetrics } from './metrics';
import { glide, restingAt, scrollPace } from './pace';
import { layOutPassage } from './passage';

it.each([
  [1, 20],
  [3, 55],
  [5, 110],
])('at speed %i passes about %i words a minute, whatever the size and width', (speed, wordsAMinute) => {
  const between = (min, max) => fc.integer({ min, max });
  fc.assert(
    fc.property(between(2, 12), between(1, 5), between(320, 640), (surah, textSize, width) => {
      const passage = layOutPassage(wholeSurah(surah), pageMetrics(textSize, width));
      const minutes = 1200 / wordsAMinute;
      const row = Math.round((scrollPace(passage, speed) * 60 * minutes) / passage.metrics.rowHeight);
      const passed = passage.wordAtRow(row) - passage.wordAtRow(0);
      expect(Math.abs(passed / minutes / wordsAMinute - 1)).toBeLessThan(0.1);
    }),
    { seed: 60, numRuns: 40 },
  );
});

describe('gliding', () => {
  const PACE = 30;

  /** The scroller reports whole points, a frame late. */
  function after(state, ms, elapsed = 10) {
    let offset = state.seen;
    for (let passed = 0; passed < ms; passed += elapsed) {
      const asked = state.waitMs ? offset : Math.round(state.position);
      state = glide(state, { offset, elapsed, pace: PACE });
      offset = asked;
    }
    return state;
  }

  it.each([8, 20, 50])('keeps its pace with frames of %i ms', (elapsed) => {
    const moving = after(restingAt(0), 1000);
    expect(after(moving, 10_000, elapsed).position - moving.position).toBeCloseTo(10 * PACE);
  });

  it.each([0, 5000])('gives way when the text is moved to %i, and goes on from there', (offset) => {
    const moved = glide(after(restingAt(600), 2000), { offset, elapsed: 10, pace: PACE });
    expect(after(moved, 100).position).toBe(offset);
    expect(after(moved, 1190).position).toBeCloseTo(offset + PACE);
  });

  it('does not leap after a minute in the background', () => {
    const moving = after(restingAt(0), 1000);
    const back = glide(moving, { offset: moving.seen, elapsed: 60_000, pace: PACE });
    expect(back.position - moving.position).toBeLessThan(5);
  });
});
