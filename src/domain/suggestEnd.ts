import { compareAyahs, endOfSurah, nextAyah } from '@/quran/ayahs';
import type { AyahRange, AyahRef } from '@/quran/types';
import { countWords, splitBySurah } from './range';

export const FIRST_PORTION_WORDS = 40;

/** How many words a range is too long or too short. */
const misfit = (range: AyahRange, words: number) => Math.abs(countWords(range) - words);

/** The whole ayahs from `start` that come nearest to a number of words: at least one, and none past `limit`. */
export function portionFrom(start: AyahRef, words: number, limit = endOfSurah(start)): AyahRange {
  let portion = { start, end: start };
  for (let end = nextAyah(start); end && compareAyahs(end, limit) <= 0; end = nextAyah(end)) {
    if (misfit({ start, end }, words) > misfit(portion, words)) break;
    portion = { start, end };
  }
  return portion;
}

/** The same, but it stops at a surah's end when one is within `slack` words. */
export function roundedPortionFrom(
  start: AyahRef,
  words: number,
  slack: number,
  limit = endOfSurah(start),
): AyahRange {
  const nearest = splitBySurah({ start, end: limit })
    .map(({ end }) => ({ start, end }))
    .reduce((best, range) => (misfit(range, words) < misfit(best, words) ? range : best));
  return misfit(nearest, words) <= slack ? nearest : portionFrom(start, words, limit);
}
