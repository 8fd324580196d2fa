import fc from 'fast-check';
import { ayahFromOrdinal, ayahOrdinal, TOTAL_AYAHS } from '@/quran/ayahs';
import { STARTING_POSITION } from './position';
import { countWords, isValidRange, splitBySurah } from './range';
import { portionFrom } from './suggestEnd';
import { memorizedEnds } from './suggestHistory';
import { suggestMemorization } from './suggestMemorization';
import { suggestReview } from './suggestReview';

const at = (text) => ({ surah: Number(text.split(':')[0]), ayah: Number(text.split(':')[1]) });
const range = (text) => ({ start: at(text.split('-')[0]), end: at(text.split('-')[1]) });
const written = ({ start, end }) => `${start.surah}:${start.ayah}-${end.surah}:${end.ayah}`;

/** `passed` is oldest first, and `reviews` newest first. */
function history({ passed = [], reviews = [], typed, failed }) {
  const ranges = passed.map(range);
  const lastPassed = ranges.at(-1) ?? null;
  const earned = lastPassed ? { ...lastPassed.end, setBy: 'a session' } : STARTING_POSITION;
  return {
    position: typed ? { ...at(typed), setBy: 'teacher' } : earned,
    toRepeat: failed ? range(failed) : null,
    recentPasses: ranges.slice(-2).reverse(),
    recentReviews: reviews.map(range),
    furthestPassed: ranges,
    memorizedToday: false,
  };
}

test.each([
  ['a new student starts at 1:1', {}, '1:1-1:7'],
  ['a typed 1:1 counts as reached', { typed: '1:1' }, '1:2-1:7'],
  ['the first portion is about 40 words', { typed: '92:21' }, '93:1-93:11'],
  ['a portion is as long as the last one passed', { passed: ['93:1-93:3'] }, '93:4-93:5'],
  ['it stops at the end of the surah', { passed: ['93:1-93:9'] }, '93:10-93:11'],
  ['a long ayah is taken whole', { passed: ['2:280-2:280'] }, '2:281-2:281'],
  ['a finished surah leads to the next', { passed: ['93:1-93:11'] }, '94:1-94:8'],
  ['the last surah leads backwards', { passed: ['114:1-114:6'] }, '113:1-113:5'],
  [
    'a surah’s last ayah does not shrink the next portion',
    { passed: ['114:1-114:6', '113:1-113:4', '113:5-113:5'] },
    '112:1-112:4',
  ],
  ['and on backwards', { passed: ['114:1-114:6', '113:1-113:5'] }, '112:1-112:4'],
  ['over surahs passed in one sitting', { passed: ['112:1-114:6'] }, '111:1-111:5'],
  ['a half-learnt next surah is not passed', { passed: ['114:1-114:3', '113:1-113:5'] }, '114:1-114:6'],
  ['a failed portion comes again', { passed: ['2:1-2:5'], failed: '2:6-2:20' }, '2:6-2:20'],
])('memorization: %s', (_, past, expected) => {
  expect(written(suggestMemorization(history(past)))).toBe(expected);
});

const lastFive = ['114:1-114:6', '113:1-113:5', '112:1-112:4', '111:1-111:5', '110:1-110:3'];

test.each([
  ['nothing memorized', {}, '1:1-1:7'],
  ['only a typed position', { typed: '67:12' }, '67:1-67:12'],
  ['the latest passed passage', { passed: ['2:1-2:5', '2:6-2:9'] }, '2:6-2:9'],
  ['the latest passed surah', { passed: ['93:1-93:5', '93:6-93:11'] }, '93:1-93:11'],
  ['goes on inside a surah', { typed: '78:40', reviews: ['78:1-78:10'] }, '78:11-78:17'],
  ['never past what is memorized', { typed: '2:25', reviews: ['2:1-2:20'] }, '2:21-2:25'],
  ['goes on by whole short surahs', { passed: lastFive, reviews: ['112:1-112:4'] }, '113:1-113:5'],
  ['goes round again', { passed: lastFive, reviews: ['113:1-114:6'] }, '110:1-111:5'],
  ['skips what is not memorized', { passed: ['1:1-1:7', ...lastFive], reviews: ['1:1-1:7'] }, '110:1-110:3'],
  ['a short tail does not shrink it', { typed: '2:41', reviews: ['2:41-2:41', '2:1-2:20'] }, '2:1-2:20'],
  ['reviews alone repeat the last', { reviews: ['36:1-36:20'] }, '36:1-36:20'],
])('review: %s', (_, past, expected) => {
  expect(written(suggestReview(history(past)))).toBe(expected);
});

const anyAyah = fc.integer({ min: 0, max: TOTAL_AYAHS - 1 }).map(ayahFromOrdinal);
const anyRange = fc
  .tuple(anyAyah, fc.nat(60))
  .map(([start, more]) => ({
    start,
    end: ayahFromOrdinal(Math.min(ayahOrdinal(start) + more, TOTAL_AYAHS - 1)),
  }))
  .filter(isValidRange)
  .map(written);

test('no other end in the surah comes nearer to the wanted length', () => {
  fc.assert(
    fc.property(anyAyah, fc.integer({ min: 1, max: 400 }), fc.nat(40), (start, words, more) => {
      const other = ayahFromOrdinal(Math.min(ayahOrdinal(start) + more, TOTAL_AYAHS - 1));
      fc.pre(other.surah === start.surah);
      const portion = portionFrom(start, words);
      expect(portion.end.surah).toBe(start.surah);
      expect(Math.abs(countWords(portion) - words)).toBeLessThanOrEqual(
        Math.abs(countWords({ start, end: other }) - words),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('any history gives valid ranges, and a review of memorized ayahs only', () => {
  const anyPast = fc.record({ passed: fc.array(anyRange, { minLength: 1 }), reviews: fc.array(anyRange) });
  fc.assert(
    fc.property(anyPast.map(history), (past) => {
      expect(isValidRange(suggestMemorization(past))).toBe(true);
      const review = suggestReview(past);
      expect(isValidRange(review)).toBe(true);
      for (const { end } of splitBySurah(review))
        expect(end.ayah).toBeLessThanOrEqual(memorizedEnds(past).get(end.surah).ayah);
    }),
    { seed: 1, numRuns: 300 },
  );
});
