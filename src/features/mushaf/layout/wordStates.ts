import type { ErrorType, Mark } from '@/domain/marks';
import { isWord, wordOrdinal } from '@/quran/ayahs';
import type { WordRef } from '@/quran/types';

export interface WordState {
  type?: ErrorType;
  note?: string | null;
  earlier?: boolean;
  selected?: boolean;
}

/** By word ordinal; plain words are left out. */
export type WordStates = ReadonlyMap<number, WordState>;

export function wordStates(
  marks: readonly Mark[],
  earlierMistakes: readonly WordRef[] = [],
  selectedWord: WordRef | null = null,
): WordStates {
  const states = new Map<number, WordState>();
  function add(ref: WordRef, state: WordState) {
    if (!isWord(ref)) return;
    const word = wordOrdinal(ref);
    states.set(word, Object.assign(state, states.get(word)));
  }
  for (const mark of marks) add(mark, { type: mark.type, note: mark.note });
  for (const ref of earlierMistakes) add(ref, { earlier: true });
  if (selectedWord) add(selectedWord, { selected: true });
  return states;
}
