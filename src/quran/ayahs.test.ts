import {
  ayahFromOrdinal,
  ayahOrdinal,
  endOfPage,
  endOfSurah,
  endOfThumn,
  firstWordOrdinal,
  hizbOf,
  lastWordOrdinal,
  nextAyah,
  pageOf,
  pageOfWord,
  TOTAL_AYAHS,
  TOTAL_WORDS,
  wordCountOf,
  wordFromOrdinal,
} from './ayahs';
import { SURAHS, surahOf } from './surahs';
import { obtain, TEXT } from '../../tools/quran/sources';

const at = (surah, ayah) => ({ surah, ayah });
const nameOf = ({ surah, ayah }) => `${surah}:${ayah}`;
const refs = Array.from({ length: TOTAL_AYAHS }, (_, ordinal) => ayahFromOrdinal(ordinal));
let rows;

beforeAll(async () => {
  rows = JSON.parse((await obtain(TEXT)).toString());
});

test('every ayah has the publisher’s number and pages, and a hizb of its juz', () => {
  const juzOf = (ref) => Math.ceil(hizbOf(ref) / 2);
  const pagesOf = (ref) =>
    [...new Set([pageOf(ref), pageOfWord(firstWordOrdinal(ref)), pageOfWord(lastWordOrdinal(ref))])].join(
      '-',
    );
  expect(refs.map((ref) => `${nameOf(ref)} ${juzOf(ref)} ${pagesOf(ref)}`)).toEqual(
    rows.map((row) => `${row.sura_no}:${row.aya_no} ${row.jozz} ${row.page}`),
  );
});

test('ordinals run through the text both ways, and stop at its ends', () => {
  expect(refs.map(ayahOrdinal)).toEqual([...refs.keys()]);
  expect(refs.map(nextAyah)).toEqual([...refs.slice(1), null]);
  expect(refs.map((ref) => wordFromOrdinal(lastWordOrdinal(ref)))).toEqual(
    refs.map((ref) => ({ ...ref, wordIndex: wordCountOf(ref) - 1 })),
  );
  expect(wordFromOrdinal(0)).toEqual({ ...at(1, 1), wordIndex: 0 });
  for (const outside of [-1, TOTAL_WORDS, NaN]) expect(() => wordFromOrdinal(outside)).toThrow(RangeError);
});

test('there are 480 thumns, and one ends before every ayah that opens with ۞', () => {
  const ends = new Set(refs.map((ref) => ayahOrdinal(endOfThumn(ref))));
  expect(ends.size).toBe(480);
  const signed = refs.filter((_, ordinal) => rows[ordinal].aya_text.startsWith('\u06DE'));
  expect(signed).toHaveLength(427);
  expect(signed.filter((ref) => !ends.has(ayahOrdinal(ref) - 1)).map(nameOf)).toEqual([]);
  expect([at(1, 1), at(87, 1), at(114, 6)].map(hizbOf)).toEqual([1, 60, 60]);
});

test('a surah or page ends at or after any of its ayahs', () => {
  expect(endOfSurah(at(2, 10))).toEqual(at(2, 285));
  expect(endOfPage(at(2, 1))).toEqual(at(2, 4));
  expect(endOfPage(at(4, 44))).toEqual(at(4, 44));
  expect(endOfPage(at(112, 1))).toEqual(at(114, 6));
});

test('surah names are plain, trimmed and correctly spelt', () => {
  expect(SURAHS).toHaveLength(114);
  expect(SURAHS.filter(({ nameAr }) => !/^[ء-ي]+( [ء-ي]+)?$/.test(nameAr))).toEqual([]);
  expect(surahOf(2)).toEqual({ number: 2, nameAr: 'البقرة', nameEn: 'Al-Baqarah', ayahCount: 285 });
  expect([3, 34, 36, 42, 55].map((number) => surahOf(number).nameAr)).toEqual([
    'آل عمران',
    'سبأ',
    'يس',
    'الشورى',
    'الرحمن',
  ]);
});
