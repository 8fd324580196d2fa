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

export interface ShapedText {
  /** From left to right. */
  glyphs: ShapedGlyph[];
  box: Record<'advance' | 'left' | 'right' | 'top' | 'bottom', number>;
}

export interface Shaper {
  unitsPerEm: number;
  shape(text: string): ShapedText;
}

export async function createShaper(fontBytes: Uint8Array): Promise<Shaper> {
  // An ES module with a top-level await, which only import() can load from CommonJS.
  const harfbuzz = await import('harfbuzzjs');
  const face = new harfbuzz.Face(new harfbuzz.Blob(fontBytes));
  const font = new harfbuzz.Font(face);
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
    buffer.addText(text);
    buffer.setDirection(harfbuzz.Direction.RTL);
    buffer.setScript('Arab');
    buffer.setClusterLevel(harfbuzz.ClusterLevel.CHARACTERS);
    harfbuzz.shape(font, buffer);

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
