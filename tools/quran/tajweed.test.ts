import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ayahFromOrdinal, TOTAL_AYAHS } from '@/quran/ayahs';
import { wordAt, wordsOfAyah } from '@/quran/words';
import { FOLDERS } from './sources';
import { tajweedOfAyah } from './tajweed';

const nameOf = ({ surah, ayah, wordIndex }) => `${surah}:${ayah}:${wordIndex}`;
const spanAt = (word, offset) => word.tajweedSpans.find(({ start, end }) => start <= offset && offset < end);

test.each([
  ['2:5:3', 'muttasil covers the alif and its sign', 'madd 4-6'],
  ['2:4:0', 'a dagger alif is coloured without its consonant', 'madd 6-8'],
  ['98:6:15', 'madd stops short of a hamza seated on the same ya', 'madd 9-11'],
  ['1:7:4', 'lazim and arid in one word', 'madd 7-9, madd 12-13'],
  ['2:3:2', 'munfasil is short', ''],
  ['2:3:9', 'the sign after a hamza on alif is no madd', ''],
  ['2:1:0', 'opening letters have madd alone', 'madd 2-5, madd 5-9'],
  ['36:1:1', 'opening letters merge into nothing', ''],
  ['106:3:3', 'a leen letter at the stop', 'madd 7-9'],
  ['26:94:3', 'a small waw at the stop', 'madd 10-11'],
  ['2:165:11', 'a dagger alif and qalqala at the stop', 'madd 11-12, qalqala 12-14'],
  ['4:1:27', 'a stop on fath tanwin has no arid or qalqala', ''],
  ['69:24:4', 'a final small ya is dropped at the stop', ''],
  ['2:7:2', 'a noon merging into ya keeps its sukun', 'idgham 2-4'],
  ['2:7:3', 'the letter merged into is coloured too', 'idgham 0-3'],
  ['2:1:6', 'a tanwin on a final alif is coloured alone', 'idgham 4-5'],
  ['2:4:3', 'a shadda that comes from idgham is no ghunna', 'idgham 0-3, idgham 3-4'],
  ['2:9:1', 'meem before meem', 'idgham 9-10'],
  ['2:15:6', 'another consonant before a shadda', 'idgham 6-7'],
  ['2:50:6', 'merging within a word', 'idgham 8-9, idgham 9-12'],
  ['27:22:4', 'a merged letter has no qalqala', 'idgham 4-6, idgham 6-9'],
  ['2:60:56', 'a leen waw merges across an unsounded alif', 'idgham 4-5'],
  ['53:49:3', 'a tanwin merges across a connecting alif', 'idgham 3-6'],
  ['44:32:5', 'a tanwin merges across an unsounded alif', 'madd 4-6, idgham 7-8'],
  ['7:176:19', 'a letter merges through a pause sign', 'idgham 6-7'],
  ['17:80:0', 'a lam that keeps its sukun still merges', 'idgham 4-6'],
  ['36:48:7', 'a light vowel keeps a letter from merging', 'madd 9-10'],
  ['1:2:0', 'the article’s lam stays plain', ''],
  ['20:71:18', 'noon before ya within a word is clear', ''],
  ['68:6:0', 'a doubled ya spelt in full is no idgham', ''],
  ['7:196:1', 'a tatweel is no letter', ''],
  ['2:3:3', 'ikhfa within a word', 'ikhfa 2-3'],
  ['2:40:14', 'ikhfa of a tanwin', 'ikhfa 6-7'],
  ['2:26:4', 'iqlab of a noon', 'ikhfa 2-4'],
  ['2:17:0', 'ghunna and iqlab share a letter', 'ghunna 2-4, ikhfa 4-6'],
  ['21:87:6', 'the small noon', 'ikhfa 2-3'],
  ['2:7:9', 'meem before ba', 'ikhfa 2-3'],
  ['4:175:7', 'a tanwin before a throat letter is clear', ''],
  ['2:7:1', 'ghunna after the article', 'ghunna 4-7'],
  ['2:270:3', 'a light vowel is a vowel', 'ghunna 6-9'],
  ['81:21:0', 'a shadda on the first letter of an ayah stays plain', 'ikhfa 7-8'],
  ['96:20:4', 'qalqala with a sukun and at the stop', 'qalqala 3-5, qalqala 9-10'],
])('%s: %s', (position, _, expected) => {
  const [surah, ayah, wordIndex] = position.split(':').map(Number);
  const spans = tajweedOfAyah(wordsOfAyah({ surah, ayah }).map(({ text }) => text))[wordIndex];

  expect(spans.map(({ rule, start, end }) => `${rule} ${start}-${end}`).join(', ')).toBe(expected);
  expect(wordAt({ surah, ayah, wordIndex }).tajweedSpans).toEqual(spans);
});

describe('over the whole text', () => {
  const ayahs = Array.from({ length: TOTAL_AYAHS }, (_, ordinal) => wordsOfAyah(ayahFromOrdinal(ordinal)));
  const words = ayahs.flat();
  const beforeAnother = ayahs.flatMap((ayah) => ayah.slice(0, -1));
  const afterAnother = ayahs.flatMap((ayah) => ayah.slice(1));
  const atTheStop = ayahs.map((ayah) => ayah.at(-1));

  test('spans are in order, inside their word and never overlap', () => {
    const wrong = words.filter(({ text, tajweedSpans: spans }) =>
      spans.some(
        ({ start, end }, index) => start < (spans[index - 1]?.end ?? 0) || end <= start || end > text.length,
      ),
    );
    expect(wrong.map(nameOf)).toEqual([]);
  });

  // The rules mostly look at which letters meet, so the publisher's marks are a second opinion.
  test.each([
    ['a staggered tanwin', 'idgham ikhfa', /[\u0656\u0657\u065E]/g, beforeAnother],
    ['a stacked tanwin', 'plain', /[\u064B-\u064D]/g, words],
    ['a tanwin at the stop', 'plain', /[\u0656\u0657\u065E]|(?<!ن)\u06E2/g, atTheStop],
    ['the iqlab sign', 'ikhfa', /\u06E2/g, beforeAnother],
    ['a bare noon or meem', 'idgham ikhfa', /[نم](?=\u06D6?$|\p{L})(?![اى])/gu, beforeAnother],
    ['a meem with a sukun', 'plain', /م\u0652/g, words],
    ['a noon with a sukun inside a word', 'plain', /ن\u0652\p{L}/gu, words],
    ['a shadda on a word’s first letter', 'idgham', /^.\u0651/g, afterAnother],
    ['a doubled noon or meem inside a word', 'ghunna', /(?<!^)[نم]\u0651(?!.\u0653)/g, words],
    ['the madd sign', 'madd', /(?<!أ)\u0653/g, words],
    ['a pause or prostration sign', 'plain', /[\u06D6\u06E9]/g, words],
  ])('%s is always one of: %s', (_, expected, sign, among) => {
    const found = among
      .filter(({ text }) => text.search(sign) >= 0)
      .flatMap((word) =>
        Array.from(word.text.matchAll(sign), ({ index }) => spanAt(word, index)?.rule ?? 'plain'),
      );
    expect([...new Set(found)].sort().join(' ')).toBe(expected);
  });
});

for (const table of ['tajweed-reference.tsv', 'qaloon-cases.tsv']) {
  const file = path.join(FOLDERS.provided, table);

  (existsSync(file) ? test : test.skip)(`every word of ${table} has its rules and no others`, () => {
    const rows = readFileSync(file, 'utf8').split(/\r?\n/).slice(1).filter(Boolean);
    const wrong = rows.filter((row) => {
      const [surah, ayah, wordIndex, text, rules] = row.split('\t');
      const word = wordAt({ surah: Number(surah), ayah: Number(ayah), wordIndex: Number(wordIndex) });
      const listed = Array.from(rules.matchAll(/(\w+)@(\d+)/g), ([, rule, offset]) => ({
        rule,
        span: spanAt(word, Number(offset)),
      }));
      const unlisted = word.tajweedSpans.filter(
        (span) => span.rule !== 'qalqala' && !listed.some((entry) => entry.span === span),
      );
      return (
        word.text !== text || listed.some(({ rule, span }) => span?.rule !== rule) || unlisted.length > 0
      );
    });
    expect(rows).not.toHaveLength(0);
    expect(wrong).toEqual([]);
  });
}
