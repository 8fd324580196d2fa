import fc from 'fast-check';
import { countByType, ERROR_TYPES } from './marks';
import { gradeOf, GRADES, scoreOf } from './score';

const none = countByType([]);
const counts = fc.record(Object.fromEntries(ERROR_TYPES.map((type) => [type, fc.nat(40)])));
const words = fc.oneof(fc.nat(400), fc.nat(30_001));
const seeded = { seed: 93, numRuns: 2000 };

test('one forgetting and two tajweed marks in 40 words score 75', () => {
  const marks = [{ type: 'forgetting' }, { type: 'tajweed' }, { type: 'tajweed' }];
  expect(scoreOf(countByType(marks), 40)).toBe(75);
});

test.each([
  [{ forgetting: 1 }, 40, 88],
  [{ hesitation: 1 }, 250, 100],
  [{ forgetting: 7 }, 200, 83],
  [{ forgetting: 11 }, 200, 73],
])('an exact half rounds up: %j in %i words', (some, wordCount, score) => {
  expect(scoreOf({ ...none, ...some }, wordCount)).toBe(score);
});

test('the score is the whole number nearest to the formula', () => {
  fc.assert(
    fc.property(counts, words, (c, wordCount) => {
      const weight = c.forgetting + 0.75 * c.wrong_word + 0.5 * c.tajweed + 0.25 * c.hesitation;
      const exact = Math.max(0, 100 - ((100 * weight) / Math.max(wordCount, 1)) * 5);
      expect(scoreOf(c, wordCount)).toBe(Math.round(exact + 1e-9));
    }),
    seeded,
  );
});

test('another mark never raises the score or the grade', () => {
  fc.assert(
    fc.property(counts, words, fc.constantFrom(...ERROR_TYPES), (c, wordCount, type) => {
      const before = scoreOf(c, wordCount);
      const after = scoreOf({ ...c, [type]: c[type] + 1 }, wordCount);
      expect(after).toBeLessThanOrEqual(before);
      expect(GRADES.indexOf(gradeOf(after))).toBeGreaterThanOrEqual(GRADES.indexOf(gradeOf(before)));
    }),
    seeded,
  );
});

test.each([
  ['excellent', 90, 100],
  ['very_good', 80, 89],
  ['good', 65, 79],
  ['weak', 50, 64],
  ['repeat', 0, 49],
])('%s runs from %i to %i', (grade, lowest, highest) => {
  for (let score = lowest; score <= highest; score++) expect(gradeOf(score)).toBe(grade);
});
