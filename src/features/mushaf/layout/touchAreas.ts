import { sizes } from '@/lib/theme/tokens';
import type { PlacedPiece } from './line';

export interface TouchArea {
  /** A margin is the blank beside a centred line; it stands for the nearest word. */
  kind: 'word' | 'ayahNumber' | 'margin';
  word: number;
  width: number;
}

/** Shares a line's whole width, from right to left, between its ayah numbers and the nearest words. */
export function touchAreas(line: readonly PlacedPiece[], pageWidth: number): TouchArea[] {
  const pieces = line.filter(({ kind }) => kind !== 'ornament');
  const areas: TouchArea[] = [];
  let right = pageWidth;
  function reach(left: number, kind: TouchArea['kind'], word: number) {
    areas.push({ kind, word, width: right - left });
    right = left;
  }

  pieces.forEach(({ kind, word, left, width }, index) => {
    const next = pieces[index + 1];
    const nextRight = next ? next.left + next.width : 0;
    if (index === 0 && pageWidth - (left + width) > sizes.gutter + 1) reach(left + width, 'margin', word);
    if (kind === 'ayahNumber') reach(left, kind, word);
    else if (next) reach(next.kind === 'ayahNumber' ? nextRight : (left + nextRight) / 2, 'word', word);
    else reach(left > sizes.gutter + 1 ? left : 0, 'word', word);
    if (!next && right > 0) reach(0, 'margin', word);
  });
  return areas;
}
