import fc from 'fast-check';
import { isValidRange, wholeSurah } from '@/domain/range';
import { sizes } from '@/lib/theme/tokens';
import {
  ayahFromOrdinal,
  firstWordOrdinal,
  lastWordOrdinal,
  pageOfWord,
  TOTAL_AYAHS,
  TOTAL_WORDS,
  wordFromOrdinal,
} from '@/quran/ayahs';
import { ayahNumberShape, fontMetrics, inkOf, wordShape } from '@/quran/shapes';
import { createBookmark } from './bookmark';
import { pointsPerUnit } from './line';
import { pageMetrics } from './metrics';
import { layOutPassage } from './passage';
import { touchAreas } from './touchAreas';

fc.configureGlobal({ seed: 114, numRuns: 60 });

const WHOLE_TEXT = { start: wholeSurah(1).start, end: wholeSurah(114).end };

const ranges = fc
  .tuple(fc.nat(TOTAL_AYAHS - 1), fc.nat(40))
  .map(([first, more]) => ({
    start: ayahFromOrdinal(first),
    end: ayahFromOrdinal(Math.min(first + more, TOTAL_AYAHS - 1)),
  }))
  .filter(isValidRange);
const pages = fc
  .tuple(fc.integer({ min: 1, max: 5 }), fc.integer({ min: 320, max: 640 }))
  .map(([textSize, width]) => pageMetrics(textSize, width));
const passages = fc.tuple(ranges, pages).map(([range, metrics]) => layOutPassage(range, metrics));

const rowsOf = (passage) => passage.rows(0, Infinity).map(({ row }) => row);
const linesOf = (passage) => rowsOf(passage).flatMap(({ kind, pieces }) => (kind === 'line' ? [pieces] : []));
const run = (first, last) => Array.from({ length: last - first + 1 }, (_, step) => first + step);
const rightOf = ({ left, width }) => left + width;
const gapOf = ([first, second]) => (second ? first.left - rightOf(second) : Infinity);
const endsAyah = (word) => lastWordOrdinal(wordFromOrdinal(word)) === word;

describe('any passage, at any size and width', () => {
  it('shows every word once, in order, and each ayah’s number after its last word', () => {
    fc.assert(
      fc.property(passages, (passage) => {
        const { start, end } = passage.range;
        const shown = linesOf(passage)
          .flat()
          .filter(({ kind }) => kind !== 'ornament');
        expect(shown.map(({ shape }) => shape)).toEqual(
          run(firstWordOrdinal(start), lastWordOrdinal(end)).flatMap((word) =>
            endsAyah(word)
              ? [wordShape(word), ayahNumberShape(wordFromOrdinal(word).ayah)]
              : [wordShape(word)],
          ),
        );
      }),
    );
  });

  it('runs right to left with at least a space between words, and justifies running lines', () => {
    fc.assert(
      fc.property(passages, (passage) => {
        const { width } = passage.metrics;
        const space = fontMetrics().spaceAdvance * pointsPerUnit(passage.metrics);
        rowsOf(passage).forEach(({ kind, pieces }, index, rows) => {
          if (kind !== 'line') return;
          const margin = pieces.at(-1).left;
          expect(gapOf(pieces)).toBeGreaterThan(space - 1e-6);
          expect(width - rightOf(pieces[0])).toBeCloseTo(margin);
          expect(margin).toBeGreaterThan(sizes.gutter - 1e-6);
          if (rows[index + 1]?.kind === 'line' && pieces.length > 1) expect(margin).toBeCloseTo(sizes.gutter);
        });
      }),
    );
  });

  it('gives a tap to the ayah number under it, or else to the nearest word', () => {
    fc.assert(
      fc.property(passages, fc.integer({ min: 1, max: 996 }), (passage, share) => {
        const { width } = passage.metrics;
        const x = (width * share) / 997;
        const distance = (piece) => Math.max(piece.left - x, x - rightOf(piece), 0);
        for (const line of linesOf(passage)) {
          let right = width;
          const area = touchAreas(line, width).find((it) => (right -= it.width) < x);
          const number = line.find((piece) => piece.kind === 'ayahNumber' && distance(piece) === 0);
          // The ۞ that opens an ayah counts as its first word.
          const [nearest] = line
            .filter(({ kind }, index) => kind === 'word' || line[index - 1]?.kind === 'ayahNumber')
            .sort((a, b) => distance(a) - distance(b));
          expect([area.kind === 'ayahNumber', area.word]).toEqual([!!number, (number ?? nearest).word]);
        }
      }),
    );
  });

  it('keeps the reader’s word on top through any changes of size and width', () => {
    fc.assert(
      fc.property(passages, fc.nat(), fc.array(pages, { minLength: 1 }), (first, somewhere, changes) => {
        const bookmark = createBookmark(null);
        const word = bookmark.moveTo(first, somewhere % first.rowCount) ?? first.wordAtRow(0);
        for (const metrics of changes) {
          const passage = layOutPassage(first.range, metrics);
          const top = bookmark.rowIn(passage);
          const line = passage.rows(top, top + 3).find(({ row }) => row.kind === 'line');
          expect(line.row.pieces.map((piece) => piece.word)).toContain(word);
          expect(passage.rowOfWord(word)).toBe(line.index);
          expect(bookmark.moveTo(passage, top)).toBeNull();
        }
      }),
    );
  });
});

describe('the whole text', () => {
  it.each([
    [5, 320],
    [3, 390],
    [1, 640],
  ])(
    'keeps all ink inside its row and no sign at a line’s wrong end, at size %i and %i wide',
    (size, width) => {
      const metrics = pageMetrics(size, width);
      const passage = layOutPassage(WHOLE_TEXT, metrics);
      const scale = pointsPerUnit(metrics);
      const clipped = rowsOf(passage).flatMap(({ kind, pieces }) =>
        pieces.filter(({ shape, left }) => {
          const ink = inkOf(shape);
          const baseline = kind === 'heading' ? metrics.headingBaseline : metrics.baseline;
          const across = left + ink.left * scale >= 0 && left + ink.right * scale <= width;
          return (
            !across || baseline + ink.top * scale < 0 || baseline + ink.bottom * scale > metrics.rowHeight
          );
        }),
      );
      expect(clipped).toEqual([]);

      const lines = linesOf(passage);
      expect(
        lines.filter((line) => line[0].kind === 'ayahNumber' || line.at(-1).kind === 'ornament'),
      ).toEqual([]);
      const count = (kind) => lines.flat().filter((piece) => piece.kind === kind).length;
      expect([count('word'), count('ayahNumber'), count('ornament')]).toEqual([
        TOTAL_WORDS,
        TOTAL_AYAHS,
        428,
      ]);
    },
  );

  it('marks the end of each printed page, also inside an ayah', () => {
    const ends = rowsOf(layOutPassage(WHOLE_TEXT, pageMetrics(3, 390))).filter(
      ({ kind }) => kind === 'pageEnd',
    );
    expect(ends.map(({ page, word }) => [page, pageOfWord(word - 1), pageOfWord(word)])).toEqual(
      run(1, 603).map((page) => [page, page, page + 1]),
    );
  });
});

it.each([
  ['a heading and the basmala', 1, 1, ['heading', 'basmala', 'line']],
  ['no basmala', 9, 1, ['heading', 'line', 'line']],
  ['neither', 2, 2, ['line', 'line', 'line']],
])('opens with %s at %i:%i', (_, surah, ayah, kinds) => {
  const passage = layOutPassage({ start: { surah, ayah }, end: { surah, ayah: 4 } }, pageMetrics(3, 390));
  expect(passage.rows(0, 3).map(({ row }) => row.kind)).toEqual(kinds);
});

it('centres a surah’s last line, and finds each surah’s heading', () => {
  const passage = layOutPassage(
    { start: { surah: 93, ayah: 3 }, end: wholeSurah(95).end },
    pageMetrics(3, 390),
  );
  const heading = passage.rowOfSurah(94);
  const [lastLine, next] = passage.rows(heading - 1, heading + 1).map(({ row }) => row);
  expect(next).toMatchObject({ kind: 'heading', surah: 94 });
  expect(gapOf(lastLine.pieces)).toBeLessThan(9);
  expect(lastLine.pieces.at(-1).left).toBeGreaterThan(sizes.gutter);
  expect(passage.rowOfSurah(93)).toBe(0);
});
