import fc from 'fast-check';
import { breakEvenly, countLines } from './lineBreaks';

const paragraph = (widths, lineWidth) => ({ widths: Uint16Array.from(widths), lineWidth, leastGap: 1 });

it('breaks into exactly as many lines as it counted, even around a word wider than the line', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1, maxLength: 80, size: 'max' }),
      fc.integer({ min: 30, max: 150 }),
      fc.nat(20),
      (widths, lineWidth, lastLineStretch) => {
        const text = paragraph(widths, lineWidth);
        const ends = breakEvenly(text, lastLineStretch);
        expect(ends).toHaveLength(countLines(text));
        expect(ends.at(-1)).toBe(widths.length);
      },
    ),
    { seed: 604, numRuns: 300 },
  );
});

it('shares the slack between lines, unless the last one is to be centred', () => {
  const twelveWords = paragraph(Array(12).fill(10), 54);
  expect(breakEvenly(twelveWords, Infinity)).toEqual([4, 8, 12]);
  expect(breakEvenly(twelveWords, 0)).toEqual([5, 10, 12]);
});
