import type { TajweedColour, TajweedSpan } from '@/quran/types';
import type { ShapedGlyph } from './shaper';

/**
 * The glyphs that draw one character. A character with none of its own was joined into a ligature: one
 * that starts at its own letter or that letter's marks, or else at an earlier letter.
 */
function carriersOf(text: string, offset: number, glyphs: ShapedGlyph[]): ShapedGlyph[] {
  const letterOffset = text.slice(0, offset + 1).search(/\p{L}\P{L}*$/u);
  const candidates = glyphs.filter(
    (glyph) => glyph.offset <= offset && (glyph.offset >= letterOffset || !glyph.isMark),
  );
  const nearest = Math.max(...candidates.map((glyph) => glyph.offset));
  return candidates.filter((glyph) => glyph.offset === nearest);
}

export function colourGlyphs(text: string, spans: TajweedSpan[], glyphs: ShapedGlyph[]) {
  const colours = new Map<ShapedGlyph, TajweedColour>();
  for (const { start, end, rule } of spans) {
    if (rule === 'qalqala') continue;
    for (let offset = start; offset < end; offset++) {
      for (const glyph of carriersOf(text, offset, glyphs)) colours.set(glyph, rule);
    }
  }
  return glyphs.map((glyph) => ({ ...glyph, colour: colours.get(glyph) ?? null }));
}
