// Text shaped at build time, ready for Skia's drawGlyphs. Lengths are in font units. A shape's origin is
// its left end on the baseline; x grows to the right and y downwards, as on a canvas.
import { shapesFile, wordsFile } from './files';
import { COLOUR_CODES } from './format';
import { listAt, valueAt, type Column } from './packed';
import type { TajweedColour } from './types';

/** Words that look the same, colours included, share an id. */
export type ShapeId = number;

export interface Glyph {
  id: number;
  x: number;
  y: number;
  colour: TajweedColour | null;
}

export const fontMetrics = () => shapesFile().metrics;

export const wordShape = (ordinal: number): ShapeId => valueAt(wordsFile().formOfWord, ordinal);
export const ayahNumberShape = (ayah: number): ShapeId => valueAt(shapesFile().ayahNumbers, ayah - 1);
export const surahHeadingShape = (surah: number): ShapeId => valueAt(shapesFile().surahHeadings, surah - 1);
export const thumnSignShape = (): ShapeId => shapesFile().thumnSign;
/** Its four words, in reading order. */
export const basmalaShapes = (): readonly ShapeId[] => shapesFile().basmala;

const valuesOf = (column: Column) => Array.from({ length: column.length }, (_, at) => valueAt(column, at));

let signedWords: Set<number> | undefined;

/** Whether ۞ is printed before the word. */
export function followsThumnSign(ordinal: number): boolean {
  signedWords ??= new Set(valuesOf(shapesFile().wordsAfterThumnSign));
  return signedWords.has(ordinal);
}

export const advanceOf = (shape: ShapeId) => valueAt(shapesFile().boxes.advance, shape);

/** Ink can reach left of 0 and right of the advance. */
export function inkOf(shape: ShapeId) {
  const { left, right, top, bottom } = shapesFile().boxes;
  return {
    left: valueAt(left, shape),
    right: valueAt(right, shape),
    top: valueAt(top, shape),
    bottom: valueAt(bottom, shape),
  };
}

/** From left to right. */
export function glyphsOf(shape: ShapeId): Glyph[] {
  const { glyphsOfShape, glyphs } = shapesFile();
  let pen = 0;
  return listAt(glyphsOfShape, shape).map((glyph) => {
    const x = pen + valueAt(glyphs.dx, glyph);
    pen += valueAt(glyphs.advance, glyph);
    return {
      id: valueAt(glyphs.id, glyph),
      x,
      y: valueAt(glyphs.dy, glyph),
      colour: COLOUR_CODES[valueAt(glyphs.colour, glyph)] ?? null,
    };
  });
}
