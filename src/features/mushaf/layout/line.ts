import { lastWordOrdinal, wordFromOrdinal } from '@/quran/ayahs';
import {
  advanceOf,
  ayahNumberShape,
  followsThumnSign,
  fontMetrics,
  thumnSignShape,
  wordShape,
  type ShapeId,
} from '@/quran/shapes';
import type { PageMetrics } from './metrics';

interface Piece {
  kind: 'word' | 'ayahNumber' | 'ornament';
  shape: ShapeId;
  /** The ordinal of the word that the piece is, or stands beside. */
  word: number;
}

export interface PlacedPiece extends Piece {
  left: number;
  width: number;
}

const CENTRED_GAP_EM = 0.3;

export const pointsPerUnit = ({ fontSize }: PageMetrics) => fontSize / fontMetrics().unitsPerEm;

/** A run of words with its ayah numbers and thumn signs, in reading order. */
export function piecesOf(firstWord: number, lastWord: number): Piece[] {
  const pieces: Piece[] = [];
  for (let word = firstWord; word <= lastWord;) {
    const ref = wordFromOrdinal(word);
    const endOfAyah = lastWordOrdinal(ref);
    for (; word <= Math.min(endOfAyah, lastWord); word++) {
      if (followsThumnSign(word)) pieces.push({ kind: 'ornament', shape: thumnSignShape(), word });
      pieces.push({ kind: 'word', shape: wordShape(word), word });
      if (word === endOfAyah) pieces.push({ kind: 'ayahNumber', shape: ayahNumberShape(ref.ayah), word });
    }
  }
  return pieces;
}

/** Sets pieces from right to left: justified, or centred if that would take gaps over `widestGapEm`. */
export function placeLine(pieces: Piece[], metrics: PageMetrics, widestGapEm: number): PlacedPiece[] {
  const { fontSize, lineWidth } = metrics;
  const scale = pointsPerUnit(metrics);
  const gaps = pieces.length - 1;
  const filled = pieces.reduce((sum, { shape }) => sum + advanceOf(shape) * scale, 0);
  const justified = (lineWidth - filled) / Math.max(gaps, 1);
  const gap = justified > widestGapEm * fontSize ? Math.min(justified, CENTRED_GAP_EM * fontSize) : justified;
  let right = (metrics.width + filled + gap * gaps) / 2;
  return pieces.map(({ kind, shape, word }) => {
    const width = advanceOf(shape) * scale;
    const left = right - width;
    right = left - gap;
    return { kind, shape, word, left, width };
  });
}
