import type { TajweedColour, TajweedSpan } from '@/quran/types';
import type { ShapedGlyph } from './shaper';

/** A character with no glyph of its own was joined into a ligature that starts before it. */
function carriersOf(text: string, offset: number, glyphs: ShapedGlyph[]): ShapedGlyph[] {
  const isMark = /\p{Mn}/u.test(text.charAt(offset));
  const candidates = glyphs.filter(
    (glyph) => glyph.offset === offset || (glyph.offset < offset && (isMark || !glyph.isMark)),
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
