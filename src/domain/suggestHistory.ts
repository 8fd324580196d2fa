import { compareAyahs, endOfSurah } from '@/quran/ayahs';
import type { AyahRange, AyahRef } from '@/quran/types';
import type { Position } from './position';
import { splitBySurah } from './range';

/** What the suggestions need to know of a student. Its size does not grow with their sessions. */
export interface History {
  position: Position;
  /** The latest memorization, if it failed and no position has been typed in since. */
  toRepeat: AyahRange | null;
  /** Newest first, like the reviews. */
  recentPasses: AyahRange[];
  recentReviews: AyahRange[];
  /** For each surah in which a passed memorization starts, the one that reaches furthest. */
  furthestPassed: AyahRange[];
  memorizedToday: boolean;
}

/** The last memorized ayah of each begun surah, in mushaf order. A surah is learnt from its first ayah. */
export function memorizedEnds({ position, furthestPassed }: History): Map<number, AyahRef> {
  const ends = furthestPassed.flatMap(splitBySurah).map(({ end }) => end);
  if (position.setBy !== null) ends.push({ surah: position.surah, ayah: position.ayah });
  return new Map(ends.sort(compareAyahs).map((end) => [end.surah, end]));
}

export const endsSurah = (ref: AyahRef | undefined) => !!ref && ref.ayah === endOfSurah(ref).ayah;
