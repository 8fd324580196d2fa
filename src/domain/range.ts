import { ayahOrdinal, compareAyahs, firstWordOrdinal, isAyah, lastWordOrdinal } from '@/quran/ayahs';
import { isSurah, surahOf } from '@/quran/surahs';
import type { AyahRange, AyahRef } from '@/quran/types';

export const MAX_SURAHS = 10;

export type RangeProblem =
  | { kind: 'unknownSurah'; end: keyof AyahRange }
  | { kind: 'ayahOutsideSurah'; end: keyof AyahRange; surah: number; ayahCount: number }
  | { kind: 'startAfterEnd' }
  | { kind: 'tooManySurahs'; surahCount: number };

const countSurahs = ({ start, end }: AyahRange) => end.surah - start.surah + 1;

/** Every rule that the range breaks. An ayah that was left empty (NaN) is outside its surah. */
export function rangeProblems(range: AyahRange): RangeProblem[] {
  const problems: RangeProblem[] = [];
  for (const end of ['start', 'end'] as const) {
    const { surah } = range[end];
    if (!isSurah(surah)) {
      problems.push({ kind: 'unknownSurah', end });
    } else if (!isAyah(range[end])) {
      problems.push({ kind: 'ayahOutsideSurah', end, surah, ayahCount: surahOf(surah).ayahCount });
    }
  }
  if (compareAyahs(range.start, range.end) > 0) problems.push({ kind: 'startAfterEnd' });
  const surahCount = countSurahs(range);
  if (surahCount > MAX_SURAHS) problems.push({ kind: 'tooManySurahs', surahCount });
  return problems;
}

export const isValidRange = (range: AyahRange) => rangeProblems(range).length === 0;

export const countAyahs = ({ start, end }: AyahRange) => ayahOrdinal(end) - ayahOrdinal(start) + 1;

export const countWords = ({ start, end }: AyahRange) => lastWordOrdinal(end) - firstWordOrdinal(start) + 1;

export const rangeContains = ({ start, end }: AyahRange, ref: AyahRef) =>
  compareAyahs(start, ref) <= 0 && compareAyahs(ref, end) <= 0;

export const wholeSurah = (surah: number): AyahRange => ({
  start: { surah, ayah: 1 },
  end: { surah, ayah: surahOf(surah).ayahCount },
});

/** The range's part of each surah that it touches, in order. */
export function splitBySurah(range: AyahRange): AyahRange[] {
  return Array.from({ length: countSurahs(range) }, (_, index) => {
    const surah = range.start.surah + index;
    const whole = wholeSurah(surah);
    return {
      start: surah === range.start.surah ? range.start : whole.start,
      end: surah === range.end.surah ? range.end : whole.end,
    };
  });
}
