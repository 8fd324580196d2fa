import { countWords } from '@/domain/range';
import { firstWordOrdinal } from '@/quran/ayahs';
import type { AyahRange } from '@/quran/types';
import type { PageMetrics } from './metrics';
import { countRows, rowsOf, sectionsOf, type Row, type Section } from './sections';

/** More than can be on and around the screen at once. */
const SECTIONS_KEPT = 16;
const BOX_MARGIN = 3;

/** Counts the passage's rows at once, and sets a section's lines only when they are asked for. */
export function layOutPassage(range: AyahRange, metrics: PageMetrics) {
  let rowCount = 0;
  const placed = sectionsOf(range).map((section) => {
    const firstRow = rowCount;
    rowCount += countRows(section, metrics);
    return { section, firstRow };
  });

  const kept = new Map<Section, Row[]>();
  function rowsIn(section: Section): Row[] {
    const rows = kept.get(section) ?? rowsOf(section, metrics);
    kept.set(section, rows);
    if (kept.size > SECTIONS_KEPT) kept.delete(kept.keys().next().value!);
    return rows;
  }

  const placedAtRow = (index: number) => placed.findLast((it) => it.firstRow <= index) ?? placed[0]!;

  function rowAt(index: number): Row {
    const { section, firstRow } = placedAtRow(index);
    return rowsIn(section)[index - firstRow]!;
  }

  const placedAt = (word: number) => placed.findLast((it) => it.section.firstWord <= word) ?? placed[0]!;

  /** A word outside the passage gets the nearest row. */
  function rowOfWord(word: number): number {
    const { section, firstRow } = placedAt(word);
    const index = rowsIn(section).findLastIndex((row) => row.kind === 'line' && row.word <= word);
    return firstRow + Math.max(index, 0);
  }

  /** The row to put on top to read on from a word: a surah's first word brings its heading. */
  function rowToReadFrom(word: number): number {
    const { section, firstRow } = placedAt(word);
    return word <= section.firstWord ? firstRow : rowOfWord(word);
  }

  function boxOfWord(word: number) {
    const index = rowOfWord(word);
    const { left, width } = rowAt(index).pieces.find((it) => it.kind === 'word' && it.word === word)!;
    return {
      left: left - BOX_MARGIN,
      width: width + 2 * BOX_MARGIN,
      top: index * metrics.rowHeight + BOX_MARGIN,
      height: metrics.rowHeight - 2 * BOX_MARGIN,
    };
  }

  return {
    range,
    metrics,
    rowCount,
    height: rowCount * metrics.rowHeight,
    wordCount: countWords(range),
    rowOfWord,
    boxOfWord,
    rowToReadFrom,
    rowOfSurah: (surah: number) => rowToReadFrom(firstWordOrdinal({ surah, ayah: 1 })),
    wordAtRow: (index: number) => rowAt(Math.min(index, rowCount - 1)).word,
    /** The words of the sections that these rows touch, found without setting them. */
    wordsAround: (firstRow: number, lastRow: number) => ({
      firstWord: placedAtRow(firstRow).section.firstWord,
      lastWord: placedAtRow(lastRow).section.lastWord,
    }),
    /** The rows from `first` up to `end` that exist. */
    rows(first: number, end: number) {
      const from = Math.max(first, 0);
      return Array.from({ length: Math.min(end, rowCount) - from }, (_, step) => ({
        index: from + step,
        row: rowAt(from + step),
      }));
    },
  };
}

export type Passage = ReturnType<typeof layOutPassage>;
