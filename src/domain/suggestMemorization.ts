import { nextAyah } from '@/quran/ayahs';
import type { AyahRange, AyahRef } from '@/quran/types';
import { countWords } from './range';
import { FIRST_PORTION_WORDS, portionFrom } from './suggestEnd';
import { endsSurah, memorizedEnds, type History } from './suggestHistory';

const FIRST_AYAH = { surah: 1, ayah: 1 };

function nextStart(history: History): AyahRef {
  const { position } = history;
  if (position.setBy === null) return FIRST_AYAH;
  const memorized = memorizedEnds(history);
  const isPassed = (surah: number) => endsSurah(memorized.get(surah));
  const next = nextAyah(position);
  if (next && (next.surah === position.surah || !isPassed(next.surah))) return next;
  // Most children begin at the last surah and go backwards.
  for (let surah = position.surah - 1; surah >= 1; surah--) if (!isPassed(surah)) return { surah, ayah: 1 };
  return next ?? FIRST_AYAH;
}

export const memorizationFrom = (start: AyahRef, { lastPassed }: History): AyahRange =>
  portionFrom(start, lastPassed ? countWords(lastPassed) : FIRST_PORTION_WORDS);

export const suggestMemorization = (history: History): AyahRange =>
  history.toRepeat ?? memorizationFrom(nextStart(history), history);
