import { firstWordOrdinal, lastWordOrdinal, TOTAL_WORDS } from '@/quran/ayahs';
import {
  advanceOf,
  ayahNumberShape,
  followsThumnSign,
  fontMetrics,
  thumnSignShape,
  wordShape,
} from '@/quran/shapes';
import { surahOf } from '@/quran/surahs';

const widths = new Uint16Array(TOTAL_WORDS);

function measure(surah: number): void {
  const { spaceAdvance } = fontMetrics();
  let word = firstWordOrdinal({ surah, ayah: 1 });
  for (let ayah = 1; ayah <= surahOf(surah).ayahCount; ayah++) {
    const last = lastWordOrdinal({ surah, ayah });
    for (; word <= last; word++) {
      widths[word] = advanceOf(wordShape(word));
      if (followsThumnSign(word)) widths[word]! += spaceAdvance + advanceOf(thumnSignShape());
    }
    widths[last]! += spaceAdvance + advanceOf(ayahNumberShape(ayah));
  }
}

/**
 * The widths of a run of one surah's words, in font units. Each includes the ۞ before the word and the
 * ayah number after it, so that no line can break between them.
 */
export function wordWidths(surah: number, firstWord: number, lastWord: number): Uint16Array {
  if (widths[firstWord] === 0) measure(surah);
  return widths.subarray(firstWord, lastWord + 1);
}
