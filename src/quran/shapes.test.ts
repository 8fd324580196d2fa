// The stored glyphs are checked against Skia's own text shaper and rasteriser, which the build never uses.
import { readFileSync } from 'node:fs';
import initCanvasKit from 'canvaskit-wasm';
import { ayahFromOrdinal, TOTAL_AYAHS, wordOrdinal } from './ayahs';
import {
  advanceOf,
  ayahNumberShape,
  basmalaShapes,
  followsThumnSign,
  fontMetrics,
  glyphsOf,
  inkOf,
  surahHeadingShape,
  thumnSignShape,
  wordShape,
} from './shapes';
import { SURAHS } from './surahs';
import { wordsOfAyah } from './words';
import { obtain, TEXT } from '../../tools/quran/sources';

const ayahs = Array.from({ length: TOTAL_AYAHS }, (_, ordinal) => wordsOfAyah(ayahFromOrdinal(ordinal)));
const shapeOf = (word) => wordShape(wordOrdinal(word));
const distinctWords = [...new Map(ayahs.flat().map((word) => [shapeOf(word), word])).values()];
const colouredSpans = (word) => word.tajweedSpans.filter(({ rule }) => rule !== 'qalqala');
const nameOf = ({ surah, ayah, wordIndex }) => `${surah}:${ayah}:${wordIndex}`;

let Skia, fonts, style, rows;

beforeAll(async () => {
  Skia = await initCanvasKit();
  fonts = Skia.FontMgr.FromData(new Uint8Array(readFileSync('assets/quran/qaloon.ttf')).buffer);
  style = new Skia.ParagraphStyle({
    textDirection: Skia.TextDirection.RTL,
    textAlign: Skia.TextAlign.Left,
    textStyle: { fontFamilies: [fonts.getFamilyName(0)], fontSize: fontMetrics().unitsPerEm },
  });
  rows = JSON.parse((await obtain(TEXT)).toString());
});

function shapeWithSkia(text) {
  const builder = Skia.ParagraphBuilder.Make(style, fonts);
  builder.addText(text);
  const paragraph = builder.build();
  paragraph.layout(2 ** 20);
  const [{ runs, baseline }] = paragraph.getShapedLines();
  const glyphs = runs.flatMap(({ glyphs: ids, positions }) =>
    Array.from(ids, (id, index) => ({ id, x: positions[2 * index], y: positions[2 * index + 1] - baseline })),
  );
  paragraph.delete();
  builder.delete();
  return glyphs;
}

/** Whether the shapes, set right to left a space apart, are the glyphs of the text in the same places. */
function draws(shapes, text, spaceId) {
  let pen = 0;
  const stored = shapes.toReversed().flatMap((shape) => {
    const left = pen;
    pen += advanceOf(shape) + fontMetrics().spaceAdvance;
    return glyphsOf(shape).map(({ id, x, y }) => ({ id, x: left + x, y }));
  });
  const [ours, fresh] = [stored, shapeWithSkia(text)].map((glyphs) =>
    glyphs.filter(({ id }) => id !== spaceId),
  );
  const same = (a, b) => a.id === b.id && (a.x - b.x) ** 2 + (a.y - b.y) ** 2 <= 1;
  return ours.length === fresh.length && ours.every((glyph, index) => same(glyph, fresh[index]));
}

test('every ayah, with its ۞ and number, is drawn as the font shapes the publisher’s row', () => {
  const [space] = shapeWithSkia('\u00A0');
  const wrong = rows.filter((row, ordinal) => {
    const shapes = ayahs[ordinal].flatMap((word) =>
      followsThumnSign(wordOrdinal(word)) ? [thumnSignShape(), shapeOf(word)] : shapeOf(word),
    );
    const text = row.aya_text.replaceAll('\u200F', '').replace(/\s+/g, ' ');
    return !draws([...shapes, ayahNumberShape(row.aya_no)], text, space.id);
  });
  expect(rows).toHaveLength(6214);
  expect(wrong.map((row) => `${row.sura_no}:${row.aya_no}`)).toEqual([]);
});

test('the basmala is the end of 27:30, stop included, and each surah has a heading of its own', () => {
  expect(basmalaShapes()).toEqual(wordsOfAyah({ surah: 27, ayah: 30 }).slice(-4).map(shapeOf));
  expect(glyphsOf(basmalaShapes()[3]).map(({ colour }) => colour)).toContain('madd');
  expect(new Set(SURAHS.map(({ number }) => surahHeadingShape(number))).size).toBe(114);
});

test('every span colours a glyph that draws it, and no other glyph is coloured', () => {
  const countOf = (glyphs, id) => glyphs.filter((glyph) => glyph.id === id).length;
  const wrong = distinctWords.filter((word) => {
    const glyphs = glyphsOf(shapeOf(word));
    // A glyph draws a span if the word has one fewer of it once the span is blanked out, its letters by tatweels.
    const carriers = colouredSpans(word).map(({ start, end, rule }) => {
      const blank = word.text.slice(start, end).replace(/\p{M}/gu, '').replace(/./g, '\u0640');
      const without = shapeWithSkia(word.text.slice(0, start) + blank + word.text.slice(end));
      return glyphs.filter(({ id, colour }) => colour === rule && countOf(without, id) < countOf(glyphs, id));
    });
    const strays = glyphs.filter((glyph) => glyph.colour && !carriers.flat().includes(glyph));
    return carriers.some((found) => found.length === 0) || strays.length > 0;
  });
  expect(wrong.map(nameOf)).toEqual([]);
});

test('every rule of every word shows in painted pixels, and all ink is inside the stated box', () => {
  const [size, width, height, originX, originY] = [32, 160, 64, 10, 40];
  const { unitsPerEm, inkTop, inkBottom } = fontMetrics();
  const scale = size / unitsPerEm;
  const slack = 1.5 / scale;
  // Red, green and blue as three bits, which survive anti-aliasing.
  const bitsOf = { madd: 0b100, idgham: 0b010, ghunna: 0b110, ikhfa: 0b001 };
  const surface = Skia.MakeSurface(width, height);
  const canvas = surface.getCanvas();
  const font = new Skia.Font(fonts.matchFamilyStyle(fonts.getFamilyName(0), {}), size);
  font.setHinting(Skia.FontHinting.None);
  const paint = new Skia.Paint();

  const wrong = distinctWords.filter((word) => {
    canvas.clear(Skia.TRANSPARENT);
    for (const { id, x, y, colour } of glyphsOf(shapeOf(word))) {
      const bits = bitsOf[colour] ?? 0;
      paint.setColorComponents(bits >> 2, (bits >> 1) & 1, bits & 1, 1);
      canvas.drawGlyphs([id], [x * scale, y * scale], originX, originY, font, paint);
    }
    const pixels = canvas.readPixels(0, 0, surface.imageInfo());
    const { left, right, top, bottom } = inkOf(shapeOf(word));
    const painted = Array(8).fill(0);
    for (let at = 0; at < width * height * 4; at += 4) {
      if (pixels[at + 3] < 128) continue;
      painted[((pixels[at] >> 7) << 2) | ((pixels[at + 1] >> 7) << 1) | (pixels[at + 2] >> 7)]++;
      const x = (((at / 4) % width) + 0.5 - originX) / scale;
      const y = (((at / 4 / width) | 0) + 0.5 - originY) / scale;
      if (x < left - slack || x > right + slack || y < top - slack || y > bottom + slack) return true;
    }
    return (
      top < inkTop || bottom > inkBottom || colouredSpans(word).some(({ rule }) => painted[bitsOf[rule]] < 5)
    );
  });
  expect(wrong.map(nameOf)).toEqual([]);
});
