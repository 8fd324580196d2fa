// Ordinals count ayahs or words from 0 through the whole text. Pages and hizbs count from 1.
import { indexFile } from './files';
import { countUpTo, valueAt, type Column } from './packed';
import { isSurah, surahOf } from './surahs';
import type { AyahRef, WordRef } from './types';

const {
  firstAyahOfSurah,
  firstAyahOfPage,
  firstAyahOfHizb,
  firstAyahOfThumn,
  firstWordOfAyah,
  firstWordOfPage,
} = indexFile;

export const TOTAL_AYAHS = firstWordOfAyah.length - 1;
export const TOTAL_WORDS = valueAt(firstWordOfAyah, TOTAL_AYAHS);

export const isAyah = ({ surah, ayah }: AyahRef) =>
  isSurah(surah) && Number.isInteger(ayah) && ayah >= 1 && ayah <= surahOf(surah).ayahCount;

export const compareAyahs = (a: AyahRef, b: AyahRef) => a.surah - b.surah || a.ayah - b.ayah;

export function ayahOrdinal(ref: AyahRef): number {
  if (!isAyah(ref)) throw new RangeError(`There is no ayah ${ref.surah}:${ref.ayah}.`);
  return valueAt(firstAyahOfSurah, ref.surah - 1) + ref.ayah - 1;
}

export function ayahFromOrdinal(ordinal: number): AyahRef {
  const surah = countUpTo(firstAyahOfSurah, ordinal);
  if (!isSurah(surah)) throw new RangeError(`There is no ayah with the ordinal ${ordinal}.`);
  return { surah, ayah: ordinal - valueAt(firstAyahOfSurah, surah - 1) + 1 };
}

/** Crosses into the next surah; null after the last ayah of the text. */
export function nextAyah(ref: AyahRef): AyahRef | null {
  const next = ayahOrdinal(ref) + 1;
  return next < TOTAL_AYAHS ? ayahFromOrdinal(next) : null;
}

export const firstWordOrdinal = (ref: AyahRef) => valueAt(firstWordOfAyah, ayahOrdinal(ref));
export const lastWordOrdinal = (ref: AyahRef) => valueAt(firstWordOfAyah, ayahOrdinal(ref) + 1) - 1;
export const wordCountOf = (ref: AyahRef) => lastWordOrdinal(ref) - firstWordOrdinal(ref) + 1;

export const isWord = (ref: WordRef) =>
  isAyah(ref) && Number.isInteger(ref.wordIndex) && ref.wordIndex >= 0 && ref.wordIndex < wordCountOf(ref);

export function wordOrdinal(ref: WordRef): number {
  if (!isWord(ref)) throw new RangeError(`There is no word ${ref.wordIndex} in ${ref.surah}:${ref.ayah}.`);
  return firstWordOrdinal(ref) + ref.wordIndex;
}

export function wordFromOrdinal(ordinal: number): WordRef {
  const ofAyah = countUpTo(firstWordOfAyah, ordinal) - 1;
  const { surah, ayah } = ayahFromOrdinal(ofAyah);
  return { surah, ayah, wordIndex: ordinal - valueAt(firstWordOfAyah, ofAyah) };
}

/** The page on which the ayah begins: four ayahs run on to the next. */
export const pageOf = (ref: AyahRef) => countUpTo(firstAyahOfPage, ayahOrdinal(ref));
export const pageOfWord = (ordinal: number) => countUpTo(firstWordOfPage, ordinal);
export const hizbOf = (ref: AyahRef) => countUpTo(firstAyahOfHizb, ayahOrdinal(ref));

const endOfPart = (firstAyahs: Column, ref: AyahRef) =>
  ayahFromOrdinal(valueAt(firstAyahs, countUpTo(firstAyahs, ayahOrdinal(ref))) - 1);

export const endOfSurah = ({ surah }: AyahRef): AyahRef => ({ surah, ayah: surahOf(surah).ayahCount });
export const endOfPage = (ref: AyahRef) => endOfPart(firstAyahOfPage, ref);
export const endOfThumn = (ref: AyahRef) => endOfPart(firstAyahOfThumn, ref);
