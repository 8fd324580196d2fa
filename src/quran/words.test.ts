import { readFileSync, statSync } from 'node:fs';
import { ayahFromOrdinal, TOTAL_AYAHS, wordOrdinal } from './ayahs';
import { wordAt, wordsOfAyah } from './words';
import { FONT, obtain, TEXT } from '../../tools/quran/sources';

test('all 77,425 words are the publisher’s, character for character and in place', async () => {
  const published = JSON.parse((await obtain(TEXT)).toString()).flatMap((row) =>
    row.aya_text
      .match(/[^\s\u200F\u06DE\uFC00-\uFDFF]+/g)
      .map((text, index) => `${row.sura_no}:${row.aya_no}:${index} ${text}`),
  );
  const words = Array.from({ length: TOTAL_AYAHS }, (_, ordinal) =>
    wordsOfAyah(ayahFromOrdinal(ordinal)),
  ).flat();

  expect(words).toHaveLength(77_425);
  expect(words.map(({ surah, ayah, wordIndex, text }) => `${surah}:${ayah}:${wordIndex} ${text}`)).toEqual(
    published,
  );
  expect(words.filter((word, ordinal) => wordOrdinal(word) !== ordinal)).toEqual([]);
});

test('a position that does not exist is refused, never read as its neighbour', () => {
  for (const [surah, ayah, wordIndex] of [
    [1, 1, 4],
    [1, 2, -1],
    [1, 1, 0.5],
    [1, 8, 0],
    [2, 0, 0],
    [115, 1, 0],
    [1, NaN, 0],
  ]) {
    expect(() => wordAt({ surah, ayah, wordIndex })).toThrow(RangeError);
  }
});

test('the font ships byte for byte, and the data within 3 MB', async () => {
  expect(readFileSync('assets/quran/qaloon.ttf').equals(await obtain(FONT))).toBe(true);
  const sizes = ['index', 'words', 'shapes'].map((name) => statSync(`assets/quran/${name}.json`).size);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(3_000_000);
});

test('words and glyphs are loaded on first use, not on import', () => {
  const loaded = [];
  jest.isolateModules(() => {
    for (const name of ['words', 'shapes']) {
      const file = `../../assets/quran/${name}.json`;
      jest.doMock(file, () => {
        loaded.push(name);
        return jest.requireActual(file);
      });
    }
    const { wordText } = jest.requireActual('./words');
    const { fontMetrics } = jest.requireActual('./shapes');
    expect(loaded).toEqual([]);
    wordText(0);
    expect(loaded).toEqual(['words']);
    fontMetrics();
    expect(loaded).toEqual(['words', 'shapes']);
  });
});
