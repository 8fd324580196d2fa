// The files that tools/quran writes and this folder reads. A "form" is a distinct pair of a word's text
// and its tajweed spans; form n is drawn by shape n.
import type { Column, Lists } from './packed';
import type { Surah, TajweedColour, TajweedRule } from './types';

export const RULE_CODES: readonly TajweedRule[] = ['madd', 'idgham', 'ghunna', 'ikhfa', 'qalqala'];
export const COLOUR_CODES: readonly (TajweedColour | null)[] = [null, 'madd', 'idgham', 'ghunna', 'ikhfa'];

/** Each column of firsts ends with one more entry, the total. */
export interface IndexFile {
  surahs: Surah[];
  firstAyahOfSurah: Column;
  firstAyahOfPage: Column;
  firstAyahOfHizb: Column;
  firstAyahOfThumn: Column;
  firstWordOfAyah: Column;
  firstWordOfPage: Column;
}

export interface WordsFile {
  formOfWord: Column;
  /** The characters that `textOfForm` indexes. */
  alphabet: string;
  textOfForm: Lists;
  spansOfForm: Lists;
  spans: Record<'start' | 'end' | 'rule', Column>;
}

/** In font units, with y growing downwards from the baseline. */
interface FontMetrics {
  unitsPerEm: number;
  spaceAdvance: number;
  /** The highest ink anywhere in the text; negative. */
  inkTop: number;
  /** The lowest ink anywhere in the text. */
  inkBottom: number;
}

export interface ShapesFile {
  metrics: FontMetrics;
  wordsAfterThumnSign: Column;
  thumnSign: number;
  basmala: number[];
  ayahNumbers: Column;
  surahHeadings: Column;
  boxes: Record<'advance' | 'left' | 'right' | 'top' | 'bottom', Column>;
  glyphsOfShape: Lists;
  glyphs: Record<'id' | 'advance' | 'dx' | 'dy' | 'colour', Column>;
}
