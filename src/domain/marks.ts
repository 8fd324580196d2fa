import type { WordRef } from '@/quran/types';

export const ERROR_TYPES = ['forgetting', 'wrong_word', 'tajweed', 'hesitation'] as const;
export type ErrorType = (typeof ERROR_TYPES)[number];
export type ErrorCounts = Record<ErrorType, number>;

export interface Mark extends WordRef {
  type: ErrorType;
  note: string | null;
}

export const wordKey = ({ surah, ayah, wordIndex }: WordRef) => `${surah}-${ayah}-${wordIndex}`;

export function countByType(marks: Iterable<Pick<Mark, 'type'>>): ErrorCounts {
  const counts = { forgetting: 0, wrong_word: 0, tajweed: 0, hesitation: 0 };
  for (const { type } of marks) counts[type] += 1;
  return counts;
}
