import { indexFile } from './files';
import type { Surah } from './types';

export const SURAHS: readonly Surah[] = indexFile.surahs;

export const isSurah = (number: number) => SURAHS[number - 1] !== undefined;

export function surahOf(number: number): Surah {
  const surah = SURAHS[number - 1];
  if (!surah) throw new RangeError(`There is no surah ${number}.`);
  return surah;
}

/** The basmala heads every surah but at-Taubah. It is never an ayah, in al-Fatihah either. */
export const hasBasmala = (surah: number) => surah !== 9;
