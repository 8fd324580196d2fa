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
import { withMarksInPlace, wordsOfAyah } from './words';
import { obtain, TEXT } from '../../tools/quran/sources';

const ayahs = Array.from({ length: TOTAL_AYAHS }, (_, ordinal) => wordsOfAyah(ayahFromOrdinal(ordinal)));
const shapeOf = (word) => wordShape(wordOrdinal(word));
const distinctWords = [...new Map(ayahs.flat().map((word) => [shapeOf(word), word])).values()];
const colouredSpans = (word) => word.tajweedSpans.filter(({ rule }) => rule !== 'qalqala');
const nameOf = ({ surah, ayah, wordIndex }) => `${surah}:${ayah}:${wordIndex}`;

let Skia, typeface, fonts, style, spaceId, rows;

beforeAll(async () => {
  Skia = await initCanvasKit();
  const provider = Skia.TypefaceFontProvider.Make();
  provider.registerFont(new Uint8Array(readFileSync('assets/quran/qaloon.ttf')).buffer, 'Qaloon');
  typeface = provider.matchFamilyStyle('Qaloon', {});
  [spaceId] = typeface.getGlyphIDs(' ');
  fonts = Skia.FontCollection.Make();
  fonts.setDefaultFontManager(provider);
  style = new Skia.ParagraphStyle({
    textDirection: Skia.TextDirection.RTL,
    textAlign: Skia.TextAlign.Left,
    textStyle: { fontFamilies: ['Qaloon'], fontSize: fontMetrics().unitsPerEm },
  });
  rows = JSON.parse((await obtain(TEXT)).toString());
});

/** The glyphs that are not spaces, from left to right, each with the UTF-8 offset of its text. */
function shapeWithSkia(text) {
  const builder = Skia.ParagraphBuilder.MakeFromFontCollection(style, fonts);
  builder.addText(withMarksInPlace(text));
  const paragraph = builder.build();
  paragraph.layout(2 ** 20);
  const [{ runs, baseline }] = paragraph.getShapedLines();
  paragraph.delete();
  builder.delete();

  return runs
    .flatMap(({ glyphs, positions, offsets }) =>
      [...glyphs].map((id, index) => ({
        id,
        x: positions[2 * index],
        y: positions[2 * index + 1] - baseline,
        byte: offsets[index],
      })),
    )
    .filter(({ id }) => id !== spaceId);
}

/** Whether the shapes, set right to left a space apart, are the glyphs of the text in the same places. */
function draws(shapes, text) {
  let pen = 0;
  const stored = shapes.toReversed().flatMap((shape) => {
    const left = pen;
    pen += advanceOf(shape) + fontMetrics().spaceAdvance;
    return glyphsOf(shape).map(({ id, x, y }) => ({ id, x: left + x, y }));
  });
  const fresh = shapeWithSkia(text);
  const same = (a, b) => a.id === b.id && (a.x - b.x) ** 2 + (a.y - b.y) ** 2 <= 1;
  return stored.length === fresh.length && stored.every((glyph, index) => same(glyph, fresh[index]));
}

test('every ayah, with its ۞ and number, is drawn as the font shapes the publisher’s row', () => {
  const wrong = rows.filter((row, ordinal) => {
    const shapes = ayahs[ordinal].flatMap((word) =>
      followsThumnSign(wordOrdinal(word)) ? [thumnSignShape(), shapeOf(word)] : shapeOf(word),
    );
    const text = row.aya_text.replaceAll('\u200F', '').replace(/\s+/g, ' ');
    return !draws([...shapes, ayahNumberShape(row.aya_no)], text);
  });
  expect(rows).toHaveLength(6214);
  expect(wrong.map((row) => `${row.sura_no}:${row.aya_no}`)).toEqual([]);
});

test('the basmala is the end of 27:30, stop included, and each surah has a heading of its own', () => {
  expect(basmalaShapes()).toEqual(wordsOfAyah({ surah: 27, ayah: 30 }).slice(-4).map(shapeOf));
  expect(glyphsOf(basmalaShapes()[3]).map(({ colour }) => colour)).toContain('madd');
  expect(new Set(SURAHS.map(({ number }) => surahHeadingShape(number))).size).toBe(114);
});

/** Each glyph with the stretch of text that it draws. A ligature and the marks on it share one stretch. */
function stretchesOf(text) {
  const bytes = Buffer.from(withMarksInPlace(text));
  const offsetOf = (byte) => bytes.toString('utf8', 0, byte).replaceAll('\uFEFF', '').length;
  const glyphs = shapeWithSkia(text).map(({ id, byte }) => ({ id, from: offsetOf(byte) }));
  return glyphs.map(({ id, from }) => ({
    id,
    from,
    to: glyphs.findLast((next) => next.from > from)?.from ?? text.length,
  }));
}

/** Where a stretch reaches outside the span, the span's glyphs are those that go when it is blanked out. */
function carriersOf({ start, end }, text, glyphs) {
  const touching = glyphs.filter(({ from, to }) => from < end && to > start);
  const [from, to] = [touching.at(-1).from, touching[0].to];
  if (from === start && to === end) return touching;

  const tatweels = text.slice(start, end).replace(/\p{M}/gu, '').replace(/./g, '\u0640');
  const staying = stretchesOf(text.slice(0, start) + tatweels + text.slice(end))
    .filter((glyph) => glyph.from >= from && glyph.from < to - (end - start) + tatweels.length)
    .map(({ id }) => id);
  return touching.filter(({ id }) => {
    const stays = staying.includes(id);
    if (stays) staying.splice(staying.indexOf(id), 1);
    return !stays;
  });
}

test('every span colours the glyphs that draw it, and no other glyph is coloured', () => {
  const wrong = distinctWords.filter((word) => {
    const [spans, stored] = [colouredSpans(word), glyphsOf(shapeOf(word))];
    if (spans.length === 0) return stored.some(({ colour }) => colour);

    const glyphs = stretchesOf(word.text);
    const carriers = spans.map((span) => carriersOf(span, word.text, glyphs));
    // A glyph that two spans share takes the later colour, so the earlier span must have another.
    const spanOfGlyph = glyphs.map(
      (glyph) => spans[carriers.findLastIndex((found) => found.includes(glyph))],
    );
    const colouring = (colourAt) =>
      glyphs
        .map(({ id, from }, index) => `${from} ${id} ${colourAt(index) ?? ''}`)
        .sort()
        .join();
    return (
      spans.some((span) => !spanOfGlyph.includes(span)) ||
      colouring((index) => stored[index].colour) !== colouring((index) => spanOfGlyph[index]?.rule)
    );
  });
  expect(wrong.map(nameOf)).toEqual([]);
});

describe('painted at 48 pixels', () => {
  const [size, width, height, originX, originY] = [48, 512, 128, 32, 80];
  const { unitsPerEm, inkTop, inkBottom } = fontMetrics();
  const scale = size / unitsPerEm;
  const { round } = Math;
  let font;

  beforeAll(() => {
    font = new Skia.Font(typeface, size);
    font.setHinting(Skia.FontHinting.None);
  });

  test('every glyph is in the font and mostly uncovered, so no mark or colour is lost', () => {
    const surface = Skia.MakeSurface(width, height);
    const canvas = surface.getCanvas();
    const paint = new Skia.Paint();
    const pixelsOfGlyph = [];
    function rasterise(id) {
      canvas.clear(Skia.TRANSPARENT);
      canvas.drawGlyphs([id], [0, 0], originX, originY, font, paint);
      const rgba = canvas.readPixels(0, 0, surface.imageInfo());
      const inked = [];
      for (let at = 0; at < width * height; at++) if (rgba[4 * at + 3] >= 128) inked.push(at);
      return inked;
    }

    const layers = new Uint8Array(width * height);
    const wrong = distinctWords.filter((word) => {
      const glyphs = glyphsOf(shapeOf(word));
      const inks = glyphs.map(({ id, x, y }) => {
        const shift = round(y * scale) * width + round(x * scale);
        return (pixelsOfGlyph[id] ??= rasterise(id)).map((at) => at + shift);
      });
      layers.fill(0);
      for (const ink of inks) for (const at of ink) layers[at]++;
      const shows = (ink) => ink.length >= 10 && ink.filter((at) => layers[at] === 1).length > ink.length / 2;
      return glyphs.some(({ id }) => id === 0) || !inks.every(shows);
    });
    expect(wrong.map(nameOf)).toEqual([]);
  });

  test('all ink is inside the stated box', () => {
    const boundsOfGlyph = [];
    // Skia rounds a glyph's bounds outwards to whole pixels.
    const slack = 1.5 / scale;
    const wrong = distinctWords.filter((word) => {
      const box = inkOf(shapeOf(word));
      const spills = ({ id, x, y }) => {
        const [left, top, right, bottom] = (boundsOfGlyph[id] ??= font
          .getGlyphBounds([id])
          .map((edge) => edge / scale));
        const beyond = [
          box.left - x - left,
          box.top - y - top,
          x + right - box.right,
          y + bottom - box.bottom,
        ];
        return beyond.some((distance) => distance > slack);
      };
      return box.top < inkTop || box.bottom > inkBottom || glyphsOf(shapeOf(word)).some(spills);
    });
    expect(wrong.map(nameOf)).toEqual([]);
  });
});
