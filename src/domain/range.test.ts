import fc from 'fast-check';
import { SURAHS } from '@/quran/surahs';
import { wordsOfAyah } from '@/quran/words';
import {
  countAyahs,
  countWords,
  isValidRange,
  rangeContains,
  rangeProblems,
  splitBySurah,
  wholeSurah,
} from './range';

const range = (startSurah, startAyah, endSurah, endAyah) => ({
  start: { surah: startSurah, ayah: startAyah },
  end: { surah: endSurah, ayah: endAyah },
});
const everyAyah = SURAHS.flatMap(({ number, ayahCount }) =>
  Array.from({ length: ayahCount }, (_, index) => ({ surah: number, ayah: index + 1 })),
);
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const outside = (end, surah, ayahCount) => ({ kind: 'ayahOutsideSurah', end, surah, ayahCount });

test.each([
  ['one ayah', range(1, 1, 1, 1), []],
  ['67:31, which Hafs lacks', range(67, 1, 67, 31), []],
  ['ten surahs', range(2, 1, 11, 1), []],
  ['2:286, which only Hafs has', range(2, 1, 2, 286), [outside('end', 2, 285)]],
  ['2:300 to 2:5', range(2, 300, 2, 5), [outside('start', 2, 285), { kind: 'startAfterEnd' }]],
  ['an empty ayah and ayah 0', range(1, NaN, 1, 0), [outside('start', 1, 7), outside('end', 1, 7)]],
  ['an earlier surah', range(3, 1, 2, 5), [{ kind: 'startAfterEnd' }]],
  ['eleven surahs', range(104, 9, 114, 1), [{ kind: 'tooManySurahs', surahCount: 11 }]],
  ['surah 115', range(114, 1, 115, 1), [{ kind: 'unknownSurah', end: 'end' }]],
])('the problems of %s', (_, given, problems) => {
  expect(rangeProblems(given)).toEqual(problems);
});

test('only the words of the ayahs are counted', () => {
  expect([countAyahs(wholeSurah(93)), countWords(wholeSurah(93))]).toEqual([11, 40]);
  expect(countWords({ start: wholeSurah(2).start, end: wholeSurah(11).end })).toBe(30_001);
});

test('a range is valid exactly when both ends exist, in order, within ten surahs', () => {
  const ayahs = fc.oneof(fc.integer({ min: -1, max: 12 }), fc.nat(300), fc.constantFrom(NaN, 1.5));
  const placeOf = (ref) => everyAyah.findIndex(({ surah, ayah }) => surah === ref.surah && ayah === ref.ayah);
  fc.assert(
    fc.property(
      fc.nat(115),
      fc.integer({ min: -1, max: 11 }),
      ayahs,
      ayahs,
      (surah, further, first, last) => {
        const given = range(surah, first, surah + further, last);
        const [start, end] = [placeOf(given.start), placeOf(given.end)];
        expect(isValidRange(given)).toBe(start >= 0 && start <= end && further < 10);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test('counts, membership and the split by surah agree with walking the range', () => {
  const wordCounts = everyAyah.map((ref) => wordsOfAyah(ref).length);
  fc.assert(
    fc.property(fc.nat(everyAyah.length - 1), fc.integer({ min: 1, max: 400 }), (first, length) => {
      const walked = everyAyah.slice(first, first + length);
      const given = { start: walked[0], end: walked.at(-1) };
      expect(countAyahs(given)).toBe(walked.length);
      expect(countWords(given)).toBe(sum(wordCounts.slice(first, first + length)));
      expect(everyAyah.filter((ref) => rangeContains(given, ref))).toEqual(walked);
      expect(splitBySurah(given)).toEqual(
        Object.values(Object.groupBy(walked, ({ surah }) => surah)).map((part) => ({
          start: part[0],
          end: part.at(-1),
        })),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});
