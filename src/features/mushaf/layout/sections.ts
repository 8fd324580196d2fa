import { splitBySurah } from '@/domain/range';
import { endOfPage, firstWordOrdinal, lastWordOrdinal, nextAyah, pageOfWord } from '@/quran/ayahs';
import { basmalaShapes, fontMetrics, surahHeadingShape } from '@/quran/shapes';
import { hasBasmala } from '@/quran/surahs';
import type { AyahRange, AyahRef } from '@/quran/types';
import { piecesOf, placeLine, pointsPerUnit, type PlacedPiece } from './line';
import { breakEvenly, countLines, type Paragraph } from './lineBreaks';
import type { PageMetrics } from './metrics';
import { wordWidths } from './wordWidths';

/** The words of one surah on one printed page. Each section breaks into lines by itself. */
export interface Section {
  surah: number;
  firstWord: number;
  lastWord: number;
  opensSurah: boolean;
  /** The surah or the passage ends here. */
  closesText: boolean;
  /** The printed page that ends here, if the passage goes on. */
  closesPage: number | null;
}

/** `word` is the first word at or after the row. */
export type Row = { word: number; pieces: PlacedPiece[] } & (
  | { kind: 'heading'; surah: number }
  | { kind: 'basmala' }
  | { kind: 'line' }
  | { kind: 'pageEnd'; page: number }
);

const CENTRED = 0;
const JUSTIFIED = Infinity;
/** A page's last line is justified, as in print, unless the passage leaves too few words for it. */
const PAGE_END_GAP_EM = 1.25;

export function sectionsOf(range: AyahRange): Section[] {
  const sections: Section[] = [];
  const endOfPassage = lastWordOrdinal(range.end);
  for (const { start, end } of splitBySurah(range)) {
    const endOfText = lastWordOrdinal(end);
    let firstWord = firstWordOrdinal(start);
    let ayah: AyahRef | null = start;
    while (ayah && firstWord <= endOfText) {
      const page = pageOfWord(firstWord);
      const lastAyah = endOfPage(ayah);
      let lastWord = Math.min(lastWordOrdinal(lastAyah), endOfText);
      // Four ayahs run on to the next page.
      while (pageOfWord(lastWord) > page) lastWord -= 1;
      sections.push({
        surah: start.surah,
        firstWord,
        lastWord,
        opensSurah: ayah === start && start.ayah === 1,
        closesText: lastWord === endOfText,
        closesPage: lastWord < endOfPassage && pageOfWord(lastWord + 1) > page ? page : null,
      });
      firstWord = lastWord + 1;
      ayah = nextAyah(lastAyah);
    }
  }
  return sections;
}

const paragraphOf = ({ surah, firstWord, lastWord }: Section, metrics: PageMetrics): Paragraph => ({
  widths: wordWidths(surah, firstWord, lastWord),
  lineWidth: Math.floor(metrics.lineWidth / pointsPerUnit(metrics)),
  leastGap: fontMetrics().spaceAdvance,
});

function openingRows({ opensSurah, surah, firstWord: word }: Section, metrics: PageMetrics): Row[] {
  if (!opensSurah) return [];
  const centred = (kind: PlacedPiece['kind'], shapes: readonly number[]) =>
    placeLine(
      shapes.map((shape) => ({ kind, shape, word })),
      metrics,
      CENTRED,
    );
  const heading: Row = {
    kind: 'heading',
    surah,
    word,
    pieces: centred('ornament', [surahHeadingShape(surah)]),
  };
  if (!hasBasmala(surah)) return [heading];
  return [heading, { kind: 'basmala', word, pieces: centred('word', basmalaShapes()) }];
}

function lineRows(section: Section, metrics: PageMetrics): Row[] {
  const lastGapEm = section.closesText ? CENTRED : PAGE_END_GAP_EM;
  const ends = breakEvenly(paragraphOf(section, metrics), lastGapEm * fontMetrics().unitsPerEm);
  return ends.map((end, index) => {
    const word = section.firstWord + (ends[index - 1] ?? 0);
    const pieces = piecesOf(word, section.firstWord + end - 1);
    const widestGapEm = index === ends.length - 1 ? lastGapEm : JUSTIFIED;
    return { kind: 'line', word, pieces: placeLine(pieces, metrics, widestGapEm) };
  });
}

const closingRows = ({ closesPage: page, lastWord }: Section): Row[] =>
  page ? [{ kind: 'pageEnd', page, word: lastWord + 1, pieces: [] }] : [];

export const rowsOf = (section: Section, metrics: PageMetrics): Row[] => [
  ...openingRows(section, metrics),
  ...lineRows(section, metrics),
  ...closingRows(section),
];

/** The length of `rowsOf`, without setting any line. */
export const countRows = (section: Section, metrics: PageMetrics) =>
  openingRows(section, metrics).length +
  countLines(paragraphOf(section, metrics)) +
  closingRows(section).length;
