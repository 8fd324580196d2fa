import { compareAyahs, endOfSurah } from '@/quran/ayahs';
import type { AyahRange, AyahRef } from '@/quran/types';
import { countWords, MAX_SURAHS, wholeSurah } from './range';
import { FIRST_PORTION_WORDS, roundedPortionFrom } from './suggestEnd';
import { endsSurah, memorizedEnds, type History } from './suggestHistory';

/** How far the memorized text runs on from `start` without a gap. Outside it, to the surah's end. */
function limitFrom(start: AyahRef, history: History): AyahRef {
  const memorized = memorizedEnds(history);
  let limit = memorized.get(start.surah);
  if (!limit || limit.ayah < start.ayah) return endOfSurah(start);
  for (let surah = start.surah + 1; surah < start.surah + MAX_SURAHS; surah++) {
    const next = memorized.get(surah);
    if (!next || !endsSurah(limit)) break;
    limit = next;
  }
  return limit;
}

export function reviewFrom(start: AyahRef, history: History): AyahRange {
  // The longest, since the last one may have been cut short where the memorized text ran out.
  const words = Math.max(0, ...history.recentReviews.map(countWords)) || FIRST_PORTION_WORDS;
  const slack = Math.max(words / 3, FIRST_PORTION_WORDS / 2);
  return roundedPortionFrom(start, words, slack, limitFrom(start, history));
}

function firstReview({ recentPasses: [lastPassed], position: { surah, ayah, setBy } }: History): AyahRange {
  if (!lastPassed)
    return setBy === null ? wholeSurah(1) : { start: { surah, ayah: 1 }, end: { surah, ayah } };
  const { start, end } = lastPassed;
  return endsSurah(end) ? { start: { surah: start.surah, ayah: 1 }, end } : lastPassed;
}

/** Goes on from the last review through what is memorized, and round again from its beginning. */
export function suggestReview(history: History): AyahRange {
  const [last] = history.recentReviews;
  if (!last) return firstReview(history);
  const ends = [...memorizedEnds(history).values()];
  const ahead = ends.find((end) => compareAyahs(end, last.end) > 0);
  const surah = (ahead ?? ends[0])?.surah;
  if (!surah) return last;
  return reviewFrom({ surah, ayah: ahead?.surah === last.end.surah ? last.end.ayah + 1 : 1 }, history);
}
