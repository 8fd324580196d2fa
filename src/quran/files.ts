import type { IndexFile, ShapesFile, WordsFile } from './format';

export const indexFile: IndexFile = require('../../assets/quran/index.json');

// Required on first use, so that launching the app loads no words or glyphs.
let words: WordsFile | undefined;
let shapes: ShapesFile | undefined;

export const wordsFile = (): WordsFile => (words ??= require('../../assets/quran/words.json'));
export const shapesFile = (): ShapesFile => (shapes ??= require('../../assets/quran/shapes.json'));
