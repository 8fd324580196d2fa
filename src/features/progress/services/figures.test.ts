import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { ERROR_TYPES } from '@/domain/marks';
import { countAyahs, countWords } from '@/domain/range';
import { rankSurahs } from '@/domain/statistics';
import { openLocalStore } from '@/lib/database/localStore';
import { profile } from '@/lib/database/schema';
import { ayahFromOrdinal, ayahOrdinal } from '@/quran/ayahs';
import { addStudent, saveSession } from '@/sync/writes';
import { readRecentErrors, readSurahRecords } from './errors';
import { readScorePage, readScoreTrend } from './scores';

let store;

beforeAll(async () => {
  store = await openLocalStore('progress.db');
  await store.write((db) =>
    db.insert(profile).values({ id: randomUUID(), role: 'teacher', displayName: 'T', language: 'en' }),
  );
});

async function save(studentId, { ayahs, marks = [], type = 'review', at = new Date() }) {
  const range = { start: ayahs[0], end: ayahs.at(-1) };
  const id = randomUUID();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(at.getTime());
  const counts = { ayahCount: countAyahs(range), wordCount: countWords(range) };
  await saveSession(store, {
    id,
    studentId,
    type,
    range,
    ...counts,
    marks,
    feedback: null,
    sessionNote: null,
  });
  clock.mockRestore();
  return id;
}

const run = (from, length) => Array.from({ length }, (_, index) => ayahFromOrdinal(from + index));
const DUHA = run(ayahOrdinal({ surah: 93, ayah: 1 }), 11);
const markOn = (ayah, type) => ({ ...ayah, wordIndex: 0, type, note: null });

test('the last 30 days start at the local midnight 29 days before today', async () => {
  const [student, other] = [await addStudent(store, 'A'), await addStudent(store, 'B')];
  const heard = (id, at, type) => save(id, { ayahs: DUHA, marks: [markOn(DUHA[0], type)], at });
  await heard(student, new Date(2027, 2, 1, 23, 59, 59, 999), 'forgetting');
  await heard(student, new Date(2027, 2, 2), 'wrong_word');
  await heard(student, new Date(2027, 2, 2, 23, 59, 59, 999), 'tajweed');
  await heard(student, new Date(2027, 2, 31, 23, 59), 'tajweed');
  await heard(other, new Date(2027, 2, 31), 'hesitation');

  const on = (day) => store.read((db) => readRecentErrors(db, student, day.getTime()));
  expect(await on(new Date(2027, 2, 31))).toEqual({
    forgetting: 0,
    wrong_word: 1,
    tajweed: 2,
    hesitation: 0,
  });
  expect(await on(new Date(2027, 3, 1))).toEqual({ forgetting: 0, wrong_word: 0, tajweed: 1, hesitation: 0 });
});

test('surah figures equal an ayah-by-ayah count, with ranges across surahs', async () => {
  const session = fc.record({
    from: fc.integer({ min: ayahOrdinal({ surah: 93, ayah: 1 }), max: ayahOrdinal({ surah: 101, ayah: 1 }) }),
    errors: fc.array(fc.option(fc.constantFrom(...ERROR_TYPES), { freq: 2 }), {
      minLength: 1,
      maxLength: 30,
      size: 'max',
    }),
  });
  const matchesCount = async (history) => {
    const student = await addStudent(store, 'A');
    const counted = {};
    for (const { from, errors } of history) {
      const ayahs = run(from, errors.length);
      await save(student, {
        ayahs,
        marks: ayahs.flatMap((ayah, i) => (errors[i] ? markOn(ayah, errors[i]) : [])),
      });
      ayahs.forEach(({ surah, ayah }, i) =>
        (counted[surah] ??= []).push({ ayah, wrong: errors[i] !== null }),
      );
    }

    const records = await store.read((db) => readSurahRecords(db, student));
    expect(records).toHaveLength(Object.keys(counted).length);
    for (const { surah, range, errorsPerAyah } of records) {
      const heard = counted[surah];
      const numbers = heard.map(({ ayah }) => ayah);
      expect(errorsPerAyah).toBe(heard.filter(({ wrong }) => wrong).length / heard.length);
      expect([range.start.ayah, range.end.ayah]).toEqual([Math.min(...numbers), Math.max(...numbers)]);
    }

    const { weakest, strongest } = rankSurahs(records);
    const rates = (list) => list.map(({ errorsPerAyah }) => errorsPerAyah);
    const rising = rates(records).sort((a, b) => a - b);
    expect(rates(strongest)).toEqual(rising.slice(0, strongest.length));
    expect(rates(weakest)).toEqual(rising.reverse().slice(0, weakest.length));
    expect(weakest.filter((record) => strongest.includes(record) || record.errorsPerAyah === 0)).toEqual([]);
  };
  await fc.assert(fc.asyncProperty(fc.array(session, { maxLength: 6 }), matchesCount), {
    seed: 30,
    numRuns: 40,
  });
});

test.each([
  [[0], [], [1]],
  [[0.5], [1], []],
  [[0.1, 0.9], [2], [1]],
  [[0, 0, 0, 0.2], [4], [1, 2, 3]],
  [
    [0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7],
    [7, 6, 5],
    [1, 2, 3],
  ],
])('rates %j give weakest %j and strongest %j', (rates, weak, strong) => {
  const { weakest, strongest } = rankSurahs(
    rates.map((errorsPerAyah, i) => ({ surah: i + 1, ayahs: 10, errorsPerAyah })),
  );
  expect([weakest, strongest].map((list) => list.map(({ surah }) => surah))).toEqual([weak, strong]);
});

test('score pages cover each session of the filter once, in order, and the trend follows them', async () => {
  const student = await addStudent(store, 'A');
  const reviews = [];
  for (let day = 1; day <= 80; day++) {
    const type = day % 3 === 0 ? 'review' : 'memorization';
    const marks = day <= 3 ? DUHA.slice(0, 2).map((ayah) => markOn(ayah, 'forgetting')) : [];
    const id = await save(student, { ayahs: DUHA, type, marks, at: new Date(2026, 0, day) });
    if (type === 'review') reviews.push(id);
  }
  const page = (number) => store.read((db) => readScorePage(db, student, 'review', number));
  const pages = [await page(2), await page(1), await page(0)];
  expect(pages.flatMap(({ points }) => points.map(({ id }) => id))).toEqual(reviews);
  expect(pages.map(({ earlier }) => earlier)).toEqual([0, 6, 16]);
  expect(await page(9)).toEqual(pages[0]);
  expect(await store.read((db) => readScoreTrend(db, student, 'both'))).toEqual([
    75,
    87.5,
    ...Array(38).fill(100),
  ]);
});
