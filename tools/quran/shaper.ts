/** In font units, with y growing downwards. */
export interface ShapedGlyph {
  id: number;
  advance: number;
  dx: number;
  dy: number;
  /** The offset of the first character that the glyph draws. A ligature draws later ones too. */
  offset: number;
  isMark: boolean;
}

interface ShapedText {
  /** From left to right. */
  glyphs: ShapedGlyph[];
  box: Record<'advance' | 'left' | 'right' | 'top' | 'bottom', number>;
}

export interface Shaper {
  unitsPerEm: number;
  shape(text: string): ShapedText;
}

// HarfBuzz normalises what it shapes, but the font is made for the marks in the publisher's order. Sorted
// and composed, they lose the ya of 2:47:7 and the damma of 21:87:6. So each mark goes in under an alias,
// a mark that Unicode neither sorts nor composes, and the alias is given the real mark's glyph.
const FIRST_ALIAS = 0x1da00;
const MARKS = Array.from({ length: 0x100 }, (_, low) => String.fromCharCode(0x600 + low)).filter((char) =>
  /\p{Mn}/u.test(char),
);

const withAliases = (text: string) =>
  Array.from(text, (char) => (MARKS.includes(char) ? FIRST_ALIAS + MARKS.indexOf(char) : char.charCodeAt(0)));
const withoutAlias = (codePoint: number) => MARKS[codePoint - FIRST_ALIAS]?.charCodeAt(0) ?? codePoint;

export async function createShaper(fontBytes: Uint8Array): Promise<Shaper> {
  // An ES module with a top-level await, which only import() can load from CommonJS.
  const harfbuzz = await import('harfbuzzjs');
  const face = new harfbuzz.Face(new harfbuzz.Blob(fontBytes));
  const font = new harfbuzz.Font(face);
  const aliases = new harfbuzz.FontFuncs();
  aliases.setNominalGlyphFunc((_, codePoint) => font.nominalGlyph(withoutAlias(codePoint)));
  const fontWithAliases = font.subFont();
  fontWithAliases.setFuncs(aliases);
  const buffer = new harfbuzz.Buffer();

  function measure(glyphs: ShapedGlyph[]): ShapedText['box'] {
    const box = { advance: 0, left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
    for (const { id, advance, dx, dy } of glyphs) {
      const { xBearing, yBearing, width, height } = font.glyphExtents(id)!;
      box.left = Math.min(box.left, box.advance + dx + xBearing);
      box.right = Math.max(box.right, box.advance + dx + xBearing + width);
      box.top = Math.min(box.top, dy - yBearing);
      box.bottom = Math.max(box.bottom, dy - yBearing - height);
      box.advance += advance;
    }
    return box;
  }

  function shape(text: string): ShapedText {
    buffer.reset();
    buffer.addCodePoints(withAliases(text));
    buffer.setDirection(harfbuzz.Direction.RTL);
    buffer.setScript('Arab');
    buffer.setClusterLevel(harfbuzz.ClusterLevel.CHARACTERS);
    harfbuzz.shape(fontWithAliases, buffer);

    const positions = buffer.getGlyphPositions();
    const glyphs = buffer.getGlyphInfos().map(({ codepoint: id, cluster }, index) => {
      if (id === 0) throw new Error(`The font has no glyph for character ${cluster} of ${text}`);
      const { xAdvance, xOffset, yOffset } = positions[index]!;
      const isMark = face.getGlyphClass(id) === harfbuzz.GlyphClass.MARK;
      return { id, advance: xAdvance, dx: xOffset, dy: -yOffset, offset: cluster, isMark };
    });
    return { glyphs, box: measure(glyphs) };
  }

  return { unitsPerEm: face.upem, shape };
}
