import { nextAyah } from '@/quran/ayahs';
import type { AyahRange, AyahRef } from '@/quran/types';
import { countWords } from './range';
import { FIRST_PORTION_WORDS, roundedPortionFrom } from './suggestEnd';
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

function portionWords({ recentPasses }: History): number {
  const [last] = recentPasses;
  if (!last) return FIRST_PORTION_WORDS;
  // What was left of a surah says nothing of the child's pace, and would shrink every later portion.
  const wasRemainder = last.start.ayah > 1 && endsSurah(last.end);
  return wasRemainder ? Math.max(...recentPasses.map(countWords)) : countWords(last);
}

export function memorizationFrom(start: AyahRef, history: History): AyahRange {
  const words = portionWords(history);
  return roundedPortionFrom(start, words, words / 4);
}

export const suggestMemorization = (history: History): AyahRange =>
  history.toRepeat ?? memorizationFrom(nextStart(history), history);
