import { isWord, wordOrdinal } from '@/quran/ayahs';
import type { WordRef } from '@/quran/types';
import type { Passage } from './passage';

/** Holds the reader's place as a word, which outlives any one setting of the lines. */
export function createBookmark(initial: WordRef | null | undefined) {
  let word = initial && isWord(initial) ? wordOrdinal(initial) : 0;
  return {
    rowIn: (passage: Passage) => passage.rowToReadFrom(word),
    /** Returns the new word, or null if the row holds the old one: changing sizes must not make it drift. */
    moveTo(passage: Passage, row: number): number | null {
      if (passage.rowToReadFrom(word) === row) return null;
      word = passage.wordAtRow(row);
      return word;
    },
  };
}

export type Bookmark = ReturnType<typeof createBookmark>;
